import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonCard } from '../../../components/lists/PersonCard';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import type { Schema } from '../../../types/api';
import { UserBadge } from './UserBadge';

interface UserCardProps {
  user: Schema<'UserSummary'>;
  onPress(): void;
}

export function UserCard({ user, onPress }: UserCardProps): ReactElement {
  const { t } = useTranslation();
  const isCurrentUser = user.id === useCurrentUser().id;

  return (
    <PersonCard
      name={user.name}
      detail={isCurrentUser ? t('adminOffice.people.ownEmail', { email: user.email }) : user.email}
      badge={<UserBadge user={user} />}
      onPress={onPress}
    />
  );
}
