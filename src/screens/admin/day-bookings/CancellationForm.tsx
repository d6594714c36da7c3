import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { FormTextField } from '../../../components/inputs/FormTextField';
import { Typography } from '../../../components/typography/Typography';
import { useCancelAsAdmin } from '../../../hooks/useFloorBookings';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { showToast } from '../../../services/toast/toast';
import type { Schema } from '../../../types/api';
import { formatDate } from '../../../utils/date-formats';
import { REASON_INPUT, useReasonForm } from '../useReasonForm';
import { getOwnerName } from './owner-name';

interface CancellationFormProps {
  booking: Schema<'FloorBooking'>;
  onDone(): void;
  onDismiss(): void;
}

export function CancellationForm({
  booking,
  onDone,
  onDismiss,
}: CancellationFormProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const cancellation = useCancelAsAdmin(booking.id);
  const { control, handleSubmit } = useReasonForm();

  function reportCancellation(): void {
    showToast('success', t('adminOffice.dayBookings.cancelled'));
    onDone();
  }

  return (
    <>
      <View>
        <Typography role="heading" variant="title">
          {t('adminOffice.dayBookings.cancelTitle')}
        </Typography>
        <Typography variant="detail" color="textMuted">
          {t('adminOffice.dayBookings.cancelSubtitle', {
            label: booking.deskLabel,
            date: formatDate(booking.date, 'short'),
          })}
        </Typography>
      </View>
      <FormTextField
        {...REASON_INPUT}
        control={control}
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
        onPress={handleSubmit(values =>
          cancellation.mutate(values, { onSuccess: reportCancellation }),
        )}
      />
      <Button variant="secondary" label={t('adminOffice.dayBookings.keep')} onPress={onDismiss} />
    </>
  );
}
