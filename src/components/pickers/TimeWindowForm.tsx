import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTimeFormats } from '../../hooks/useTimeFormats';
import { spacing } from '../../themes/dimensions';
import type { TimeRange } from '../../utils/time-ranges';
import {
  addSlots,
  correctEnd,
  getEarliestEnd,
  getLatestStart,
  listSlots,
  listTimePresets,
  type TimeLimits,
} from '../../utils/time-windows';
import { getLaterTime } from '../../utils/times-of-day';
import { Button } from '../buttons/Button';
import { Chip } from '../buttons/Chip';
import { Notice } from '../feedback/Notice';
import { TimeSlotList } from './TimeSlotList';

// Slots outside the booking hours are shown, disabled, to make the limit visible.
const OUTSIDE_SLOT_COUNT = 2;

export interface TimeWindowFormProps {
  /** Its start stays selectable even when it is before `limits.earliestStart`. */
  initialWindow: TimeRange;
  limits: TimeLimits;
  isStartLocked?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  errorMessage?: string;
  getSubmitLabel(formattedWindow: string): string;
  onSubmit(timeWindow: TimeRange): void;
}

export function TimeWindowForm({
  initialWindow,
  limits,
  isStartLocked = false,
  isLoading,
  isDisabled,
  errorMessage,
  getSubmitLabel,
  onSubmit,
}: TimeWindowFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimeRange } = useTimeFormats();
  const [{ start, end }, setTimeWindow] = useState(initialWindow);
  const slots = listSlots({
    start: addSlots(limits.openTime, -OUTSIDE_SLOT_COUNT),
    end: addSlots(limits.closeTime, OUTSIDE_SLOT_COUNT),
  });
  const newStarts = isStartLocked
    ? []
    : listSlots({ start: limits.earliestStart, end: getLatestStart(limits) });
  const earliestEnd = getLaterTime(getEarliestEnd(start, limits), limits.earliestStart);

  return (
    <>
      {!isStartLocked && (
        <View style={styles.presets}>
          {listTimePresets(limits).map(preset => (
            <Chip
              key={preset.name}
              role="radio"
              label={t(`deskSelection.time.${preset.name}`)}
              isSelected={preset.start === start && preset.end === end}
              onPress={() => setTimeWindow(preset)}
            />
          ))}
        </View>
      )}
      <View style={styles.lists}>
        <TimeSlotList
          label={t('deskSelection.time.from')}
          slots={slots}
          enabledSlots={[initialWindow.start, ...newStarts]}
          value={start}
          onChange={time => setTimeWindow(correctEnd({ start: time, end }, limits))}
        />
        <TimeSlotList
          label={t('deskSelection.time.until')}
          slots={slots}
          enabledSlots={listSlots({ start: earliestEnd, end: limits.closeTime })}
          value={end}
          onChange={time => setTimeWindow({ start, end: time })}
        />
      </View>
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      <Button
        label={getSubmitLabel(formatTimeRange({ start, end }))}
        isLoading={isLoading}
        isDisabled={isDisabled}
        onPress={() => onSubmit({ start, end })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  lists: { flexDirection: 'row', flexShrink: 1, gap: spacing.lg, height: 248 },
});
