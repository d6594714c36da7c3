import { StackActions, useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Typography } from '../../components/typography/Typography';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBookingTextValues } from '../../hooks/useBookingTextValues';
import { useTimeFormats } from '../../hooks/useTimeFormats';
import { spacing } from '../../themes/dimensions';
import type { Schema } from '../../types/api';
import { AnimatedTick } from './AnimatedTick';

interface CheckedInViewProps {
  booking: Schema<'Booking'>;
}

export function CheckedInView({ booking }: CheckedInViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getTextValues = useBookingTextValues();
  const { formatInstant } = useTimeFormats();
  useAnnouncement(t('checkIn.success.title'));

  return (
    <Screen hasOfflineBanner={false}>
      <ScrollContent
        footer={
          <Button
            label={t('common.done')}
            onPress={() => navigation.dispatch(StackActions.popToTop())}
          />
        }
      >
        <View style={styles.content}>
          <AnimatedTick />
          <View style={styles.message}>
            <Typography role="heading" variant="display" align="center">
              {t('checkIn.success.title')}
            </Typography>
            <Typography color="textMuted" align="center">
              {t('checkIn.success.description', getTextValues(booking))}
            </Typography>
          </View>
          <ListGroup>
            <ListRow icon={MapPin} title={`${booking.locationName}, ${booking.floorName}`} />
            {booking.checkedInAt !== null && (
              <ListRow
                icon={Clock}
                title={t('bookings.detail.checkedInAt', {
                  time: formatInstant(booking.checkedInAt),
                })}
              />
            )}
          </ListGroup>
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, paddingTop: spacing.lg },
  message: { gap: spacing.sm, marginBottom: spacing.sm },
});
