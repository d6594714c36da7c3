import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/sheets/ConfirmDialog';
import { useUpdateVisibility } from '../../hooks/useColleagues';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOnline } from '../../hooks/useIsOnline';

/** Asks a user who has never answered. Dismissing it declines, so it is not shown again. */
export function VisibilityPrompt(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { visibleToColleagues } = useCurrentUser();
  const updateVisibility = useUpdateVisibility();
  const [isAnswered, setIsAnswered] = useState(false);

  function saveAnswer(isVisible: boolean): void {
    setIsAnswered(true);
    updateVisibility.mutate(isVisible);
  }

  return (
    <ConfirmDialog
      isOpen={visibleToColleagues === null && isOnline && !isAnswered}
      tone="success"
      icon={Eye}
      title={t('colleagues.visibility.promptTitle')}
      description={t('colleagues.visibility.promptDescription')}
      confirmLabel={t('colleagues.visibility.accept')}
      dismissLabel={t('colleagues.visibility.decline')}
      onConfirm={() => saveAnswer(true)}
      onClose={() => saveAnswer(false)}
    />
  );
}
