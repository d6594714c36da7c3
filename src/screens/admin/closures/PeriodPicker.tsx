import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeRow } from '../../../components/inputs/DateTimeRow';
import { ListGroup } from '../../../components/lists/ListGroup';
import { addDays } from '../../../utils/calendar-dates';
import { formatDate } from '../../../utils/date-formats';
import type { DateRange } from '../../../utils/date-ranges';
import { movePeriodStart } from './closure-periods';

const CLOSURE_HORIZON_DAYS = 730;

interface PeriodPickerProps {
  period: DateRange;
  today: string;
  onChange(period: DateRange): void;
}

export function PeriodPicker({ period, today, onChange }: PeriodPickerProps): ReactElement {
  const { t } = useTranslation();
  const maximumDate = addDays(today, CLOSURE_HORIZON_DAYS);

  return (
    <ListGroup>
      <DateTimeRow
        title={t('adminOffice.closures.startDate')}
        mode="date"
        value={period.startDate}
        formattedValue={formatDate(period.startDate, 'dayMonthYear')}
        minimumDate={today}
        maximumDate={maximumDate}
        onChange={startDate => onChange(movePeriodStart(period, startDate))}
      />
      <DateTimeRow
        title={t('adminOffice.closures.endDate')}
        mode="date"
        value={period.endDate}
        formattedValue={formatDate(period.endDate, 'dayMonthYear')}
        minimumDate={period.startDate}
        maximumDate={maximumDate}
        onChange={endDate => onChange({ ...period, endDate })}
      />
    </ListGroup>
  );
}
