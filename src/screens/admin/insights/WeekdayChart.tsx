import moment from 'moment-timezone';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Typography } from '../../../components/typography/Typography';
import { radius, spacing } from '../../../themes/dimensions';
import { createThemedStyles } from '../../../themes/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../../themes/typography';
import type { Schema } from '../../../types/api';
import { formatRate } from './rates';

const MAX_BAR_HEIGHT = 84;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_WIDTH = 72;
// The axis ends at the highest rate, but no lower than this, so that an empty office looks empty.
const MIN_AXIS_RATE = 0.5;

interface WeekdayChartProps {
  weekdays: Schema<'WeekdayOccupancy'>[];
}

export function WeekdayChart({ weekdays }: WeekdayChartProps): ReactElement {
  const styles = useStyles();
  const axisRate = Math.max(MIN_AXIS_RATE, ...weekdays.map(entry => entry.occupiedRate));

  return (
    <View style={styles.chart}>
      {weekdays.map(({ weekday, occupiedRate }) => {
        const day = moment.utc().isoWeekday(weekday);
        return (
          <View
            key={weekday}
            accessible
            role="img"
            aria-label={`${day.format('dddd')}: ${formatRate(occupiedRate)}`}
            style={styles.column}
          >
            <Typography variant="captionStrong" numberOfLines={1} adjustsFontSizeToFit>
              {formatRate(occupiedRate)}
            </Typography>
            <View style={[styles.bar, { height: (occupiedRate / axisRate) * MAX_BAR_HEIGHT }]} />
            <Typography
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {day.format('ddd')}
            </Typography>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  chart: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginHorizontal: -spacing.xs,
    paddingBottom: spacing.lg,
  },
  column: { flex: 1, maxWidth: MAX_BAR_WIDTH + spacing.sm, alignItems: 'center', gap: spacing.xs },
  bar: {
    alignSelf: 'stretch',
    minHeight: MIN_BAR_HEIGHT,
    marginHorizontal: spacing.xs,
    borderRadius: radius.badge,
    backgroundColor: colors.primary,
  },
}));
