import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Schema } from '../../../types/api';
import { PersonSummary } from '../PersonSummary';
import { UserActionConfirmation } from './UserActionConfirmation';
import { UserBadge } from './UserBadge';
import { listUserActions, type UserAction } from './user-actions';

interface UserDetailsProps {
  user: Schema<'UserSummary'>;
  onDone(): void;
}

export function UserDetails({ user, onDone }: UserDetailsProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const currentUser = useCurrentUser();
  const [selectedAction, setSelectedAction] = useState<UserAction | null>(null);

  if (selectedAction) {
    return (
      <UserActionConfirmation
        user={user}
        action={selectedAction}
        onDone={onDone}
        onDismiss={() => setSelectedAction(null)}
      />
    );
  }
  return (
    <>
      <PersonSummary name={user.name} detail={user.email} badge={<UserBadge user={user} />} />
      {user.status === 'pending' && (
        <Notice tone="info" message={t('adminOffice.people.pendingNotice')} />
      )}
      <ListGroup>
        {listUserActions(user, currentUser.id).map(action => (
          <ListRow
            key={action.name}
            icon={action.icon}
            title={t(`adminOffice.people.actions.${action.name}.label`)}
            color={action.isDestructive ? 'danger' : undefined}
            isDisabled={!isOnline}
            onPress={() => setSelectedAction(action)}
          />
        ))}
      </ListGroup>
    </>
  );
}
