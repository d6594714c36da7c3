import type { Schema } from '../../types/api';
import type { Operation, QueryParameters } from '../http/operation-types';
import { sendRequest } from '../http/send-request';

export type UserQuery = NonNullable<QueryParameters<Operation<'get', '/admin/users'>>>;

export function fetchUsers(query: UserQuery): Promise<Schema<'UserPage'>> {
  return sendRequest('get', '/admin/users', { query });
}

export function updateUserAccess(
  userId: string,
  body: Schema<'UserAccessUpdate'>,
): Promise<Schema<'UserSummary'>> {
  return sendRequest('patch', '/admin/users/{user_id}', { path: { user_id: userId }, body });
}
