import type { Schema } from '../../types/api';
import { sendRequest } from '../http/send-request';

export function fetchLocations(): Promise<Schema<'Location'>[]> {
  return sendRequest('get', '/locations');
}
