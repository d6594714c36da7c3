import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';

const ICONS = { noDesks: CalendarOff, noBookings: ChartColumn };

interface EmptyReportProps {
  availableDeskDays: number;
}

/** Says why a report has no bookings. */
export function EmptyReport({ availableDeskDays }: EmptyReportProps): ReactElement {
  const { t } = useTranslation();
  const reason = availableDeskDays === 0 ? 'noDesks' : 'noBookings';

  return (
    <EmptyState
      icon={ICONS[reason]}
      title={t(`insights.${reason}Title`)}
      description={t(`insights.${reason}Description`)}
    />
  );
}
