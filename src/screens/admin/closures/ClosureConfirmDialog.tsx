import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/sheets/ConfirmDialog';
import { useCreateClosure } from '../../../hooks/useClosures';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { showToast } from '../../../services/toast/toast';
import type { Schema } from '../../../types/api';
import { ClosureCard } from './ClosureCard';
import type { Closure } from './closure-periods';

export interface ClosureReview {
  closure: Closure;
  bookingCount: number;
}

interface ClosureConfirmDialogProps {
  locationId: string;
  locationName: string;
  review: ClosureReview | null;
  onSaved(): void;
  onClose(): void;
}

export function ClosureConfirmDialog({
  locationId,
  locationName,
  review,
  onSaved,
  onClose,
}: ClosureConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const createClosure = useCreateClosure(locationId);
  const count = review?.bookingCount ?? 0;

  function reportClosure({ bookingCount }: Schema<'ClosureImpact'>): void {
    showToast('success', t('adminOffice.closures.added', { count: bookingCount }));
    onSaved();
  }

  return (
    <ConfirmDialog
      isOpen={review !== null}
      icon={CalendarOff}
      tone={count > 0 ? 'danger' : 'warning'}
      title={t('adminOffice.closures.confirmTitle', { location: locationName })}
      description={t('adminOffice.closures.impact', { count })}
      confirmLabel={t('adminOffice.closures.confirm')}
      isDisabled={!isOnline}
      isLoading={createClosure.isPending}
      onConfirm={() => review && createClosure.mutate(review.closure, { onSuccess: reportClosure })}
      onClose={onClose}
    >
      {review && <ClosureCard closure={review.closure} />}
    </ConfirmDialog>
  );
}
