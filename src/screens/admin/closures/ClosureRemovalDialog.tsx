import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/sheets/ConfirmDialog';
import { useDeleteClosure } from '../../../hooks/useClosures';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { showToast } from '../../../services/toast/toast';
import { formatDateRange } from '../../../utils/date-ranges';
import type { Closure } from './closure-periods';

interface ClosureRemovalDialogProps {
  locationId: string;
  closure: Closure | null;
  onClose(): void;
}

export function ClosureRemovalDialog({
  locationId,
  closure,
  onClose,
}: ClosureRemovalDialogProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const deleteClosure = useDeleteClosure(locationId);

  function reportRemoval(): void {
    showToast('success', t('adminOffice.closures.removed'));
    onClose();
  }

  return (
    <ConfirmDialog
      isOpen={closure !== null}
      icon={CalendarCheck}
      tone="success"
      title={t('adminOffice.closures.removeTitle')}
      description={t('adminOffice.closures.removeDescription', {
        dates: closure ? formatDateRange(closure) : '',
      })}
      confirmLabel={t('adminOffice.closures.removeConfirm')}
      isDisabled={!isOnline}
      isLoading={deleteClosure.isPending}
      onConfirm={() => closure && deleteClosure.mutate(closure, { onSuccess: reportRemoval })}
      onClose={onClose}
    />
  );
}
