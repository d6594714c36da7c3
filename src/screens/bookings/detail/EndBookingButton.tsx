import CalendarX from 'lucide-react-native/icons/calendar-x';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { ConfirmDialog } from '../../../components/sheets/ConfirmDialog';
import { useEndBooking, type EndAction } from '../../../hooks/useBookingChanges';
import { useBookingTextValues } from '../../../hooks/useBookingTextValues';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { showToast } from '../../../services/toast/toast';
import type { Schema } from '../../../types/api';

const ACTION_APPEARANCES = {
  cancel: { icon: CalendarX, buttonVariant: 'danger', tone: 'danger' },
  release: { icon: LogOut, buttonVariant: 'secondary', tone: 'warning' },
} as const;

interface EndBookingButtonProps {
  booking: Schema<'Booking'>;
  action: EndAction;
}

/** Cancels or releases the booking, after a confirmation. */
export function EndBookingButton({ booking, action }: EndBookingButtonProps): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const isOnline = useIsOnline();
  const getTextValues = useBookingTextValues();
  const endBooking = useEndBooking(booking.id);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { icon, buttonVariant, tone } = ACTION_APPEARANCES[action];

  function handleSuccess(): void {
    showToast('success', t(`bookings.${action}.success`));
    closeScreen();
  }

  return (
    <>
      <Button
        variant={buttonVariant}
        label={t(`bookings.${action}.action`)}
        isDisabled={!isOnline}
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        icon={icon}
        tone={tone}
        title={t(`bookings.${action}.title`)}
        description={t(`bookings.${action}.description`, getTextValues(booking))}
        confirmLabel={t(`bookings.${action}.confirm`)}
        dismissLabel={t(`bookings.${action}.dismiss`)}
        isLoading={endBooking.isPending}
        isDisabled={!isOnline}
        onConfirm={() => endBooking.mutate(action, { onSuccess: handleSuccess })}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}
