import type { Schema } from '../../types/api';
import { sendRequest } from '../http/send-request';

export interface SyncedSettings extends Omit<Schema<'Settings'>, 'serverTime'> {
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
  /** The phone's clock when `clockOffsetMs` was measured. */
  syncedAtMs: number;
}

export async function fetchSettings(): Promise<SyncedSettings> {
  const { serverTime, ...settings } = await sendRequest('get', '/settings');
  const syncedAtMs = Date.now();
  return { ...settings, syncedAtMs, clockOffsetMs: Date.parse(serverTime) - syncedAtMs };
}
