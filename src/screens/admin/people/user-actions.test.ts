import type { Schema } from '../../../types/api';
import { listUserActions } from './user-actions';

function listActionNames(fields: Partial<Schema<'UserSummary'>>) {
  const user = {
    id: 'jonas',
    name: 'Jonas',
    email: 'jonas@example.com',
    role: 'employee',
    status: 'active',
  } as const;
  return listUserActions({ ...user, ...fields }, 'ada').map(({ name }) => name);
}

it('does not offer to promote an unverified user', () => {
  expect(listActionNames({ status: 'pending' })).toEqual(['disable']);
});

it('does not offer to disable the current user', () => {
  expect(listActionNames({ id: 'ada', role: 'admin' })).toEqual(['demote']);
});

it('lets a disabled administrator be demoted before being enabled', () => {
  expect(listActionNames({ role: 'admin', status: 'disabled' })).toEqual(['demote', 'enable']);
});
