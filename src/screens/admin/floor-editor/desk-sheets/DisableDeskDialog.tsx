import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../../components/sheets/ConfirmDialog';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import type { DeskDisabling } from './useDeskDisabling';

interface DisableDeskDialogProps {
  disabling: DeskDisabling;
}

export function DisableDeskDialog({ disabling }: DisableDeskDialogProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { desk, cancellableCount = 0 } = disabling.confirmation ?? {};

  return (
    <ConfirmDialog
      isOpen={desk !== undefined}
      icon={Ban}
      title={t('floorEditor.desk.disableTitle', { label: desk?.label ?? '' })}
      description={t('floorEditor.desk.disableDescription', { count: cancellableCount })}
      confirmLabel={t('floorEditor.desk.disable')}
      isDisabled={!isOnline}
      onConfirm={disabling.confirmDisabling}
      onClose={disabling.dismissConfirmation}
    />
  );
}
