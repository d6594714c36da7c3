import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BookingStatusBadge } from '../../components/feedback/BookingStatusBadge';
import { Typography } from '../../components/typography/Typography';
import { spacing } from '../../themes/dimensions';
import type { TextVariant } from '../../themes/typography';
import type { Schema } from '../../types/api';

interface BookingHeadingProps {
  booking: Schema<'Booking'>;
  variant: TextVariant;
}

export function BookingHeading({ booking, variant }: BookingHeadingProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.heading}>
      <Typography variant={variant} style={styles.deskName}>
        {t('common.deskName', { label: booking.deskLabel })}
      </Typography>
      <BookingStatusBadge status={booking.status} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  deskName: { flex: 1 },
});
