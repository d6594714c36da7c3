import type { Schema } from '../../types/api';
import { sendRequest } from '../http/send-request';

export function fetchFailedEmails(cursor?: string): Promise<Schema<'FailedEmailPage'>> {
  return sendRequest('get', '/admin/emails/failed', { query: { cursor } });
}
