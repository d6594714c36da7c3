import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { usePlatform } from '../../../platform/platform-context';
import { spacing } from '../../../themes/dimensions';
import { addDays } from '../../../utils/calendar-dates';
import { formatDate } from '../../../utils/date-formats';

interface DayStepperProps {
  date: string;
  onChange(date: string): void;
}

export function DayStepper({ date, onChange }: DayStepperProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = usePlatform();

  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        accessibilityLabel={t('adminOffice.dayBookings.previousDay')}
        onPress={() => onChange(addDays(date, -1))}
      />
      <DateTimePicker
        mode="date"
        value={date}
        formattedValue={formatDate(date, 'short')}
        accessibilityLabel={t('adminOffice.dayBookings.date')}
        onChange={onChange}
      />
      <IconButton
        icon={ChevronRight}
        accessibilityLabel={t('adminOffice.dayBookings.nextDay')}
        onPress={() => onChange(addDays(date, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.md,
    paddingVertical: spacing.sm,
  },
});
