import PencilOff from 'lucide-react-native/icons/pencil-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  isOpen: boolean;
  onConfirm(): void;
  onClose(): void;
}

export function DiscardDialog(props: DiscardDialogProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ConfirmDialog
      {...props}
      icon={PencilOff}
      title={t('common.discard.title')}
      description={t('common.discard.description')}
      confirmLabel={t('common.discard.confirm')}
      dismissLabel={t('common.discard.dismiss')}
    />
  );
}
