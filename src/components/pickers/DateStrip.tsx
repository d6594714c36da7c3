import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { CONTROL_GAP, spacing } from '../../themes/dimensions';
import type { BookingDay } from '../../utils/booking-days';
import { DATE_CELL_SIZE, DateCell } from './DateCell';

// Covers the default horizon in the first render.
const INITIAL_DAY_COUNT = 15;
const CELL_STRIDE = DATE_CELL_SIZE.width + CONTROL_GAP;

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
  const listRef = useRef<FlatList<BookingDay>>(null);
  const scrollOffset = useRef(0);
  const [width, setWidth] = useState(0);
  const selectionOffset = days.findIndex(day => day.date === selectedDates[0]) * CELL_STRIDE;

  // The app can select a day that is out of view, such as a colleague's day or one after a closure.
  useEffect(() => {
    const left = selectionOffset - scrollOffset.current;
    if (width > 0 && (left < 0 || left + CELL_STRIDE > width)) {
      const offset = Math.max(0, selectionOffset - CELL_STRIDE);
      listRef.current?.scrollToOffset({ offset, animated: false });
    }
  }, [selectionOffset, width]);

  return (
    <FlatList
      ref={listRef}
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
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onScroll={event => {
        scrollOffset.current = event.nativeEvent.contentOffset.x;
      }}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { gap: CONTROL_GAP, paddingHorizontal: spacing.lg },
});
