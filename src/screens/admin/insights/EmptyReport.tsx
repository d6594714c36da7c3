import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import type { Schema } from '../../../types/api';

const ICONS = { noDesks: CalendarOff, noBookings: ChartColumn };

interface EmptyReportProps {
  report: Schema<'OccupancyReport'>;
}

/** Says why `report` has no bookings. */
export function EmptyReport({ report }: EmptyReportProps): ReactElement {
  const { t } = useTranslation();
  const reason = report.availableDeskDays === 0 ? 'noDesks' : 'noBookings';

  return (
    <EmptyState
      icon={ICONS[reason]}
      title={t(`insights.${reason}Title`)}
      description={t(`insights.${reason}Description`)}
    />
  );
}
