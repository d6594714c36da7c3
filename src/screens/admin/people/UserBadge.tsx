import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/feedback/Badge';
import type { Schema } from '../../../types/api';

interface UserBadgeProps {
  user: Schema<'UserSummary'>;
}

/** An active employee has no badge. */
export function UserBadge({ user }: UserBadgeProps): ReactElement | null {
  const { t } = useTranslation();

  if (user.status === 'disabled') {
    return <Badge tone="danger" label={t('adminOffice.people.badges.disabled')} />;
  }
  if (user.status === 'pending') {
    return <Badge tone="warning" label={t('adminOffice.people.badges.pending')} />;
  }
  if (user.role === 'admin') {
    return <Badge tone="success" icon={ShieldCheck} label={t('adminOffice.people.badges.admin')} />;
  }
  return null;
}
