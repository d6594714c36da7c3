import { t } from '../../../i18n/i18n';
import type { Schema } from '../../../types/api';

export function getOwnerName(booking: Schema<'FloorBooking'>): string {
  return booking.userName ?? t('adminOffice.dayBookings.anonymous');
}
