import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sizes, spacing } from '../../themes/dimensions';
import { createThemedStyles, useColors } from '../../themes/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../themes/typography';
import { Typography } from '../typography/Typography';

export function OfflineBanner(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();

  return (
    <View style={styles.banner}>
      <WifiOff size={sizes.iconSmall} color={colors.warning} />
      <Typography
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        variant="label"
        color="warning"
        style={styles.label}
      >
        {t('common.offlineBanner')}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningTint,
  },
  label: { flexShrink: 1 },
}));
