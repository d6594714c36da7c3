import { StackActions, useNavigation } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/sheets/ConfirmDialog';
import { useTransferBooking } from '../../../hooks/useBookingChanges';
import { useBookingTextValues } from '../../../hooks/useBookingTextValues';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../services/http/error-messages';
import { showToast } from '../../../services/toast/toast';
import type { Schema } from '../../../types/api';

interface TransferDialogProps {
  booking: Schema<'Booking'>;
  /** `null` closes the dialog. */
  recipient: Schema<'Colleague'> | null;
  onClose(): void;
}

export function TransferDialog({ booking, recipient, onClose }: TransferDialogProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const transferBooking = useTransferBooking(booking.id);
  const getTextValues = useBookingTextValues();
  const values = { ...getTextValues(booking), name: recipient?.name ?? '' };

  function confirmTransfer(colleagueId: string): void {
    transferBooking.mutate(colleagueId, {
      onSuccess() {
        showToast('success', t('bookings.transfer.success', values));
        navigation.dispatch(StackActions.popTo('Tabs'));
      },
      onRefusal(error) {
        showToast('error', getErrorMessage(error));
        onClose();
      },
    });
  }

  return (
    <ConfirmDialog
      isOpen={recipient !== null}
      icon={UsersRound}
      tone="success"
      title={t('bookings.transfer.confirmTitle', values)}
      description={t('bookings.transfer.confirmDescription', values)}
      confirmLabel={t('bookings.transfer.confirm')}
      isLoading={transferBooking.isPending}
      isDisabled={!isOnline}
      onConfirm={() => recipient && confirmTransfer(recipient.id)}
      onClose={onClose}
    />
  );
}
