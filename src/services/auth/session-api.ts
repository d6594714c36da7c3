import type { Schema } from '../../types/api';
import { sendRequest } from '../http/send-request';

export function createSession(body: Schema<'SignInRequest'>): Promise<Schema<'SessionResponse'>> {
  return sendRequest('post', '/auth/login', { body });
}

export function deleteSession(): Promise<void> {
  return sendRequest('post', '/auth/logout');
}

export function fetchCurrentUser(): Promise<Schema<'User'>> {
  return sendRequest('get', '/me');
}
