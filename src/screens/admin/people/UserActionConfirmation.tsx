import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { StatusMessage } from '../../../components/feedback/StatusMessage';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useUpdateUserAccess } from '../../../hooks/useUsers';
import { showToast } from '../../../services/toast/toast';
import type { Schema } from '../../../types/api';
import type { UserAction } from './user-actions';

interface UserActionConfirmationProps {
  user: Schema<'UserSummary'>;
  action: UserAction;
  onDone(): void;
  onDismiss(): void;
}

export function UserActionConfirmation({
  user,
  action,
  onDone,
  onDismiss,
}: UserActionConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const updateAccess = useUpdateUserAccess(user.id);
  const textKey = `adminOffice.people.actions.${action.name}` as const;

  function applyAction(): void {
    updateAccess.mutate(action.update, {
      onSuccess: () => {
        showToast('success', t(`${textKey}.done`, { name: user.name }));
        onDone();
      },
    });
  }

  return (
    <>
      <StatusMessage
        icon={action.icon}
        tone={action.isDestructive ? 'danger' : 'success'}
        title={t(`${textKey}.title`, { name: user.name })}
        description={t(`${textKey}.description`)}
      />
      <Button
        variant={action.isDestructive ? 'danger' : 'primary'}
        label={t(`${textKey}.label`)}
        isDisabled={!isOnline}
        isLoading={updateAccess.isPending}
        onPress={applyAction}
      />
      <Button variant="secondary" label={t('common.notNow')} onPress={onDismiss} />
    </>
  );
}
