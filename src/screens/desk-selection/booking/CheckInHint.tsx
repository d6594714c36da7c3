import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../../../components/typography/Typography';
import { useSettings } from '../../../hooks/useSettings';
import { useTimeFormats } from '../../../hooks/useTimeFormats';
import { sizes, spacing } from '../../../themes/dimensions';
import { useColors } from '../../../themes/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../../themes/typography';
import type { TimeRange } from '../../../utils/time-ranges';
import { convertMinutesToTime, convertTimeToMinutes } from '../../../utils/times-of-day';

interface CheckInHintProps {
  timeWindow: TimeRange;
  bookingCount: number;
}

export function CheckInHint({
  timeWindow: { start, end },
  bookingCount,
}: CheckInHintProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { checkInAfterMin } = useSettings();
  const { formatTime } = useTimeFormats();
  const deadlineMinutes = Math.min(
    convertTimeToMinutes(start) + checkInAfterMin,
    convertTimeToMinutes(end),
  );
  const time = formatTime(convertMinutesToTime(deadlineMinutes));

  return (
    <View style={styles.hint}>
      <ScanLine size={sizes.icon} color={colors.textMuted} />
      <Typography
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        variant="detail"
        color="textMuted"
        style={styles.text}
      >
        {t('deskSelection.confirmation.checkInHint', { count: bookingCount, time })}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
