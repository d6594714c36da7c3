import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useTimeFormats } from '../../hooks/useTimeFormats';
import { radius, sizes, spacing } from '../../themes/dimensions';
import { createThemedStyles } from '../../themes/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../themes/typography';
import { Touchable } from '../buttons/Touchable';
import { Typography } from '../typography/Typography';

const ROW_HEIGHT = sizes.touchTarget;
const ROWS_ABOVE_SELECTION = 2;

interface TimeSlotListProps {
  label: string;
  slots: string[];
  enabledSlots: string[];
  value: string;
  onChange(time: string): void;
}

export function TimeSlotList({
  label,
  slots,
  enabledSlots,
  value,
  onChange,
}: TimeSlotListProps): ReactElement {
  const styles = useStyles();
  const { formatTime } = useTimeFormats();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const isLaidOut = useRef(false);
  const scrollOffset = Math.max(0, slots.indexOf(value) - ROWS_ABOVE_SELECTION) * ROW_HEIGHT;

  useEffect(() => {
    scrollRef.current?.scrollTo({
      y: scrollOffset,
      animated: isLaidOut.current && !isMotionReduced,
    });
  }, [isMotionReduced, scrollOffset]);

  function jumpToSelection(): void {
    isLaidOut.current = true;
    scrollRef.current?.scrollTo({ y: scrollOffset, animated: false });
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.column}>
      <Typography
        variant="detail"
        color="textMuted"
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Typography>
      <ScrollView ref={scrollRef} snapToInterval={ROW_HEIGHT} onContentSizeChange={jumpToSelection}>
        {slots.map(time => {
          const isSelected = time === value;
          const isDisabled = !enabledSlots.includes(time);
          return (
            <Touchable
              key={time}
              role="radio"
              aria-label={`${label} ${formatTime(time)}`}
              aria-checked={isSelected}
              disabled={isDisabled}
              onPress={() => onChange(time)}
              style={[styles.row, isSelected && styles.selectedRow]}
            >
              <Typography
                variant={isSelected ? 'title' : 'body'}
                color={isSelected ? 'primaryText' : 'text'}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                style={isDisabled && styles.disabledText}
              >
                {formatTime(time)}
              </Typography>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  column: { flex: 1, gap: spacing.sm },
  row: {
    height: ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
  },
  selectedRow: { backgroundColor: colors.primaryTint },
  disabledText: { opacity: 0.3, textDecorationLine: 'line-through' },
}));
