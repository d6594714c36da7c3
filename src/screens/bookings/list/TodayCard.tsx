import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import { Card } from '../../../components/lists/Card';
import { Typography } from '../../../components/typography/Typography';
import { useBookingTextValues } from '../../../hooks/useBookingTextValues';
import { useServerClock } from '../../../hooks/useServerClock';
import { useTimeFormats } from '../../../hooks/useTimeFormats';
import { sizes, spacing } from '../../../themes/dimensions';
import { useColors } from '../../../themes/theme';
import type { Schema } from '../../../types/api';
import { getCheckInPhase } from '../../../utils/check-in-phase';
import { BookingHeading } from '../BookingHeading';
import { OpenScannerButton } from '../OpenScannerButton';
import { useBookingLink } from './useBookingLink';

interface TodayCardProps {
  booking: Schema<'Booking'>;
}

// The card itself is not a button, because a screen reader could not reach Check in inside one.
export function TodayCard({ booking }: TodayCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const link = useBookingLink(booking);
  const getTextValues = useBookingTextValues();
  const { formatTimeRange } = useTimeFormats();
  const phase = getCheckInPhase(booking, useServerClock());
  const PhaseIcon = phase === 'checkedIn' ? CircleCheck : Hourglass;

  return (
    <Card style={styles.card}>
      <Touchable aria-label={link.accessibilityLabel} onPress={link.onPress} hitSlop={spacing.lg}>
        <BookingHeading booking={booking} variant="title" />
        <Typography variant="detail" color="textMuted">
          {booking.locationName} · {booking.floorName} · {formatTimeRange(booking)}
        </Typography>
      </Touchable>
      <View style={styles.row}>
        <Touchable onPress={link.onPress} hitSlop={spacing.md} style={[styles.row, styles.fill]}>
          <PhaseIcon size={sizes.iconSmall} color={colors.text} />
          <Typography variant="label" style={styles.fill}>
            {t(`bookings.phases.${phase}`, getTextValues(booking))}
          </Typography>
        </Touchable>
        {phase === 'open' && <OpenScannerButton bookingId={booking.id} size="small" />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
