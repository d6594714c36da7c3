import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardChangesDialogProps {
  hasChanges: boolean;
}

/** While `hasChanges`, asks before the screen is left by button, gesture or Android's back. */
export function DiscardChangesDialog({ hasChanges }: DiscardChangesDialogProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  return (
    <ConfirmDialog
      isOpen={blockedAction !== null}
      icon={PencilOff}
      title={t('common.discard.title')}
      description={t('common.discard.description')}
      confirmLabel={t('common.discard.confirm')}
      dismissLabel={t('common.discard.dismiss')}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
