import type { Schema } from '../../types/api';
import { sendRequest } from '../http/send-request';

export function fetchAdminSettings(): Promise<Schema<'AdminSettings'>> {
  return sendRequest('get', '/admin/settings');
}

export function updateSettings(body: Schema<'SettingsUpdate'>): Promise<Schema<'AdminSettings'>> {
  return sendRequest('patch', '/admin/settings', { body });
}
