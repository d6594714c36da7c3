import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/lists/Card';
import { Typography } from '../../../components/typography/Typography';
import { useTimeFormats } from '../../../hooks/useTimeFormats';
import { radius, spacing } from '../../../themes/dimensions';
import { createThemedStyles } from '../../../themes/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../../themes/typography';
import type { Schema } from '../../../types/api';
import { formatDate } from '../../../utils/date-formats';
import { BookingHeading } from '../BookingHeading';
import { useBookingLink } from './useBookingLink';

const DATE_TILE_WIDTH = 48;

interface BookingRowProps {
  booking: Schema<'Booking'>;
}

export function BookingRow({ booking }: BookingRowProps): ReactElement {
  const styles = useStyles();
  const link = useBookingLink(booking);
  const { formatTimeRange } = useTimeFormats();

  return (
    <Card {...link} style={styles.row}>
      <View style={styles.dateTile}>
        <Typography
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {formatDate(booking.date, 'weekday')}
        </Typography>
        <Typography variant="bodyStrong" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {formatDate(booking.date, 'day')}
        </Typography>
      </View>
      <View style={styles.summary}>
        <BookingHeading booking={booking} variant="bodyStrong" />
        <Typography variant="detail" color="textMuted">
          {booking.floorName} · {formatTimeRange(booking)}
        </Typography>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.md,
  },
  dateTile: {
    width: DATE_TILE_WIDTH,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
    backgroundColor: colors.background,
  },
  summary: { flex: 1 },
}));
