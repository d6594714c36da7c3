import type { ReactElement } from 'react';
import type { DateTimePickerProps } from '../../platform/platform';
import { usePlatform } from '../../platform/platform-context';
import { ListRow } from '../lists/ListRow';

interface DateTimeRowProps extends Omit<DateTimePickerProps, 'accessibilityLabel'> {
  title: string;
}

/** A list row that ends in the system's date or time picker. */
export function DateTimeRow({ title, ...pickerProps }: DateTimeRowProps): ReactElement {
  const { DateTimePicker } = usePlatform();

  return (
    <ListRow
      title={title}
      trailing={<DateTimePicker accessibilityLabel={title} {...pickerProps} />}
    />
  );
}
