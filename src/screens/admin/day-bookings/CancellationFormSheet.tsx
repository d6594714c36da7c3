import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { FormTextField } from '../../../components/inputs/FormTextField';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { useCancelAsAdmin } from '../../../hooks/useFloorBookings';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { showToast } from '../../../services/toast/toast';
import type { Schema } from '../../../types/api';
import { formatDate } from '../../../utils/date-formats';
import { REASON_INPUT, useReasonForm } from '../useReasonForm';
import { getOwnerName } from './owner-name';

interface CancellationFormSheetProps {
  isOpen: boolean;
  booking: Schema<'FloorBooking'>;
  onClose(): void;
}

export function CancellationFormSheet({
  isOpen,
  booking,
  onClose,
}: CancellationFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const cancellation = useCancelAsAdmin();
  const form = useReasonForm();

  function reportCancellation(): void {
    showToast('success', t('adminOffice.dayBookings.cancelled'));
    onClose();
  }

  const submitForm = form.handleSubmit(({ reason }) =>
    cancellation.mutate({ bookingId: booking.id, reason }, { onSuccess: reportCancellation }),
  );

  return (
    <FormSheet
      isOpen={isOpen}
      form={form}
      title={t('adminOffice.dayBookings.cancelTitle')}
      subtitle={t('adminOffice.dayBookings.cancelSubtitle', {
        label: booking.deskLabel,
        date: formatDate(booking.date, 'short'),
      })}
      onClose={onClose}
    >
      <FormTextField
        {...REASON_INPUT}
        control={form.control}
        name="reason"
        placeholder={t('adminOffice.dayBookings.reasonPlaceholder')}
        hint={t('adminOffice.dayBookings.reasonHint', { name: getOwnerName(booking) })}
        autoFocus
      />
      <Button
        variant="danger"
        label={t('adminOffice.dayBookings.cancel')}
        isDisabled={!isOnline}
        isLoading={cancellation.isPending}
        onPress={submitForm}
      />
      <Button variant="secondary" label={t('adminOffice.dayBookings.keep')} onPress={onClose} />
    </FormSheet>
  );
}
