import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Typography } from '../../components/typography/Typography';
import { useBookingTextValues } from '../../hooks/useBookingTextValues';
import { useBottomInset } from '../../hooks/useBottomInset';
import { spacing } from '../../themes/dimensions';
import { MAX_COMPACT_FONT_SCALE } from '../../themes/typography';
import { ScanFrame } from './ScanFrame';
import { ScanNotice } from './ScanNotice';
import type { DeskScan } from './useDeskScan';

// Reserved for a notice, so that the frame does not move when one appears.
const NOTICE_AREA_HEIGHT = 112;

interface CameraOverlayProps {
  scan: DeskScan;
  onManualEntry(): void;
}

export function CameraOverlay({ scan, onManualEntry }: CameraOverlayProps): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  const getTextValues = useBookingTextValues();
  const values = scan.expectedBooking && getTextValues(scan.expectedBooking);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <View style={styles.prompt}>
        <Typography
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          role="heading"
          variant="title"
          align="center"
        >
          {values ? t('checkIn.scanner.bookingTitle', values) : t('checkIn.scanner.title')}
        </Typography>
        <Typography maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} variant="label" align="center">
          {values ? t('checkIn.scanner.bookingHint', values) : t('checkIn.scanner.hint')}
        </Typography>
      </View>
      <ScanFrame
        isPending={scan.isPending}
        isRefused={scan.refusal !== null && scan.offeredQrToken === null}
      />
      <View style={styles.noticeArea}>
        <ScanNotice scan={scan} />
      </View>
      <View style={styles.footer}>
        <Button
          variant="secondary"
          icon={Keyboard}
          label={t('checkIn.scanner.enterCode')}
          onPress={onManualEntry}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg },
  prompt: { flexGrow: 1, justifyContent: 'center' },
  noticeArea: { minHeight: NOTICE_AREA_HEIGHT, marginTop: spacing.sm },
  footer: { flexGrow: 1, justifyContent: 'flex-end' },
});
