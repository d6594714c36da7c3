import type { Schema } from '../../types/api';
import { sendRequest } from '../http/send-request';

export function fetchColleaguePage(
  search: string,
  cursor?: string,
): Promise<Schema<'ColleaguePage'>> {
  return sendRequest('get', '/colleagues', { query: { search, cursor } });
}
