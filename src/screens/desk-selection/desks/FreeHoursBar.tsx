import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSettings } from '../../../hooks/useSettings';
import { radius } from '../../../themes/dimensions';
import { createThemedStyles } from '../../../themes/theme';
import type { FloorDesk } from '../../../types/floor-desk';
import { getDurationMinutes, subtractRanges, type TimeRange } from '../../../utils/time-ranges';

interface FreeHoursBarProps {
  desk: FloorDesk;
}

/** The booking hours from left to right, green where the desk is free on every selected day. */
export function FreeHoursBar({ desk }: FreeHoursBarProps): ReactElement {
  const styles = useStyles();
  const { openTime, closeTime } = useSettings();
  const hours = { start: openTime, end: closeTime };
  const isBookable = desk.state !== 'disabled' && desk.state !== 'unknown';
  const freeRanges = isBookable ? subtractRanges(hours, desk.bookedRanges) : [];
  const getPercentage = (range: TimeRange): `${number}%` =>
    `${(100 * getDurationMinutes(range)) / getDurationMinutes(hours)}%`;

  return (
    <View style={styles.track}>
      {freeRanges.map(range => (
        <View
          key={range.start}
          style={[
            styles.freeRange,
            {
              left: getPercentage({ start: openTime, end: range.start }),
              width: getPercentage(range),
            },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.border },
  freeRange: {
    position: 'absolute',
    height: '100%',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
