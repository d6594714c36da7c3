import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { DiscardDialog } from './DiscardDialog';

interface DiscardChangesDialogProps {
  hasChanges: boolean;
}

/** While `hasChanges`, asks before the screen is left by button, gesture or Android's back. */
export function DiscardChangesDialog({ hasChanges }: DiscardChangesDialogProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  return (
    <DiscardDialog
      isOpen={blockedAction !== null}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
