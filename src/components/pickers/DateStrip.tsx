import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../themes/dimensions';
import type { BookingDay } from '../../utils/booking-days';
import { DateCell } from './DateCell';

// Covers the default horizon in the first render.
const INITIAL_DAY_COUNT = 15;

interface DateStripProps {
  days: BookingDay[];
  selectedDates: string[];
  /** `checkbox` where several days can be selected. */
  role: 'checkbox' | 'radio';
  onPressDate(date: string): void;
}

export function DateStrip({
  days,
  selectedDates,
  role,
  onPressDate,
}: DateStripProps): ReactElement {
  return (
    <FlatList
      horizontal
      data={days}
      initialNumToRender={INITIAL_DAY_COUNT}
      keyboardShouldPersistTaps="handled"
      keyExtractor={day => day.date}
      renderItem={({ item: day }) => (
        <DateCell
          day={day}
          role={role}
          isSelected={selectedDates.includes(day.date)}
          onPress={() => onPressDate(day.date)}
        />
      )}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 6, paddingHorizontal: spacing.lg },
});
