import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Logo } from '../../../../components/brand/Logo';
import { Typography } from '../../../../components/typography/Typography';
import { lightColors } from '../../../../themes/colors';
import { radius, sizes, spacing } from '../../../../themes/dimensions';
import { ThemeContext } from '../../../../themes/theme';

const CODE_TO_WINDOW_HEIGHT_RATIO = 0.2;
// Four modules of a code that is 21 modules wide.
const QUIET_ZONE_RATIO = 4 / 21;

interface QrLabelProps {
  deskLabel: string;
  qrToken: string;
}

/** Dark on white in both themes, so that it can be scanned from the screen. */
export function QrLabel({ deskLabel, qrToken }: QrLabelProps): ReactElement {
  const { t } = useTranslation();
  const codeSize = Math.round(useWindowDimensions().height * CODE_TO_WINDOW_HEIGHT_RATIO);

  return (
    <ThemeContext value="light">
      <View style={styles.card}>
        <View style={styles.heading}>
          <View>
            <Logo size={sizes.iconLarge} />
          </View>
          <Typography variant="title" style={styles.title}>
            {t('common.deskName', { label: deskLabel })}
          </Typography>
        </View>
        <View
          accessible
          role="img"
          aria-label={t('floorEditor.desk.code')}
          style={{ padding: codeSize * QUIET_ZONE_RATIO }}
        >
          <QRCode value={qrToken} size={codeSize} ecl="Q" />
        </View>
        <Typography selectable variant="labelStrong" align="center">
          {formatQrToken(qrToken)}
        </Typography>
      </View>
    </ThemeContext>
  );
}

function formatQrToken(qrToken: string): string {
  return qrToken.replace(/.{4}(?=.)/g, '$& ');
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    alignItems: 'center',
    maxWidth: '100%',
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: lightColors.border,
    borderRadius: radius.card,
    backgroundColor: lightColors.background,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  title: { flexShrink: 1 },
});
