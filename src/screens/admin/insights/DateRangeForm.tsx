import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { DateTimeRow } from '../../../components/inputs/DateTimeRow';
import { FieldMessage } from '../../../components/inputs/FieldMessage';
import { ListGroup } from '../../../components/lists/ListGroup';
import { formatDate } from '../../../utils/date-formats';
import type { DateRange } from '../../../utils/date-ranges';
import { validateDateRange } from './report-periods';

const FIELDS = ['startDate', 'endDate'] as const;

interface DateRangeFormProps {
  initialRange: DateRange;
  maximumDate: string;
  onSubmit(range: DateRange): void;
}

export function DateRangeForm({
  initialRange,
  maximumDate,
  onSubmit,
}: DateRangeFormProps): ReactElement {
  const { t } = useTranslation();
  const [range, setRange] = useState(initialRange);
  const errorCode = validateDateRange(range);

  return (
    <>
      <ListGroup>
        {FIELDS.map(field => (
          <DateTimeRow
            key={field}
            title={t(`insights.dates.${field}`)}
            mode="date"
            value={range[field]}
            formattedValue={formatDate(range[field], 'dayMonthYear')}
            maximumDate={maximumDate}
            onChange={date => setRange({ ...range, [field]: date })}
          />
        ))}
      </ListGroup>
      <FieldMessage
        hint={t('insights.dates.hint')}
        errorMessage={errorCode && t(`errors.${errorCode}`)}
      />
      <Button
        label={t('insights.dates.apply')}
        isDisabled={errorCode !== undefined}
        onPress={() => onSubmit(range)}
      />
    </>
  );
}
