import { useNavigation } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Notice } from '../../components/feedback/Notice';
import { Typography } from '../../components/typography/Typography';
import { useBookingTextValues } from '../../hooks/useBookingTextValues';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorCodeMessage } from '../../services/http/error-messages';
import { spacing } from '../../themes/dimensions';
import type { DeskScan, ScanRefusal } from './useDeskScan';

interface RefusalHelp {
  detail?: string;
  link?: { label: string; onPress(): void };
}

interface ScanNoticeProps {
  scan: DeskScan;
}

/** Says why the user is not checked in, and what they can do next. */
export function ScanNotice({ scan }: ScanNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const getTextValues = useBookingTextValues();

  function getRefusalHelp({ code, qrToken, booking }: ScanRefusal): RefusalHelp {
    const offerLink = {
      label: t('checkIn.refusals.showOffer'),
      onPress: () => scan.setOfferedQrToken(qrToken),
    };
    if (code === 'unknownDeskCode') {
      return { detail: t('checkIn.refusals.unknownDeskCode') };
    }
    if (code === 'noBooking' || code === 'checkInTooLate') {
      const detail = booking
        ? t('checkIn.refusals.checkInTooLate', getTextValues(booking))
        : undefined;
      return { detail, link: offerLink };
    }
    if (booking && (code === 'wrongDesk' || code === 'checkInTooEarly')) {
      return {
        detail: t(`checkIn.refusals.${code}`, getTextValues(booking)),
        link: {
          label: t(`checkIn.refusals.${code}Link`),
          onPress: () =>
            navigation.navigate('BookingDetail', { bookingId: booking.id }, { pop: true }),
        },
      };
    }
    return {};
  }

  if (!isOnline) {
    return <Notice tone="warning" icon={WifiOff} message={t('checkIn.offline')} />;
  }
  if (scan.refusal === null || scan.offeredQrToken !== null) {
    return null;
  }
  const { detail, link } = getRefusalHelp(scan.refusal);

  return (
    <Notice tone="danger" message={getErrorCodeMessage(scan.refusal.code)} detail={detail}>
      {link && (
        <Touchable onPress={link.onPress} style={styles.link}>
          <Typography variant="labelStrong" color="danger" style={styles.linkLabel}>
            {link.label}
          </Typography>
        </Touchable>
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  // The padding enlarges the touch target, and the margin keeps it from enlarging the notice.
  link: { paddingVertical: spacing.md, marginTop: -spacing.sm, marginBottom: -spacing.md },
  linkLabel: { textDecorationLine: 'underline' },
});
