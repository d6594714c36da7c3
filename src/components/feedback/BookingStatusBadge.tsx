import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../themes/colors';
import type { Schema } from '../../types/api';
import { Badge } from './Badge';

const STATUS_TONES: Record<Schema<'BookingStatus'>, Tone> = {
  booked: 'info',
  checkedIn: 'success',
  completed: 'neutral',
  noShow: 'warning',
  cancelled: 'danger',
};

interface BookingStatusBadgeProps {
  status: Schema<'BookingStatus'>;
}

export function BookingStatusBadge({ status }: BookingStatusBadgeProps): ReactElement {
  const { t } = useTranslation();

  return <Badge label={t(`bookings.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
