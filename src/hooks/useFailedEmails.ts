import { fetchFailedEmails } from '../services/admin/failed-emails-api';
import type { Schema } from '../types/api';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useFailedEmails(): PagedQuery<Schema<'FailedEmailPage'>> {
  return usePagedQuery(['failedEmails'], fetchFailedEmails);
}
