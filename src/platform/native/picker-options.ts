import moment from 'moment-timezone';
import type { DateTimePickerProps } from '../platform';

const MINUTE_INTERVAL = 15;
const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
// A day without a clock change, on which every time exists.
const TIME_REFERENCE_DATE = '2001-01-15';

interface PickerOptions {
  mode: DateTimePickerProps['mode'];
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  minuteInterval: typeof MINUTE_INTERVAL;
  onValueChange(event: unknown, date: Date): void;
}

/** The system picker shows a `Date` in the phone's timezone, so both conversions use that zone. */
export function buildPickerOptions({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps): PickerOptions {
  return {
    mode,
    value: moment(mode === 'date' ? value : `${TIME_REFERENCE_DATE}T${value}`).toDate(),
    minimumDate: minimumDate ? moment(minimumDate).toDate() : undefined,
    maximumDate: maximumDate ? moment(maximumDate).endOf('day').toDate() : undefined,
    minuteInterval: MINUTE_INTERVAL,
    onValueChange: (_event, date) => onChange(moment(date).format(VALUE_FORMATS[mode])),
  };
}
