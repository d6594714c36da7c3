import type { Schema } from '../../types/api';
import { sendRequest } from '../http/send-request';

export function requestPasswordReset(body: Schema<'EmailRequest'>): Promise<void> {
  return sendRequest('post', '/auth/forgot', { body });
}

export function updatePassword(body: Schema<'PasswordUpdateRequest'>): Promise<void> {
  return sendRequest('put', '/auth/password', { body });
}

export function deleteAccount(body: Schema<'AccountDeletionRequest'>): Promise<void> {
  return sendRequest('post', '/me/delete', { body });
}
