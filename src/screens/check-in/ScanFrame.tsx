import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { radius, spacing } from '../../themes/dimensions';
import { createThemedStyles, useColors } from '../../themes/theme';

const WINDOW_HEIGHT_FRACTION = 0.33;

interface ScanFrameProps {
  isPending: boolean;
  isRefused: boolean;
}

export function ScanFrame({ isPending, isRefused }: ScanFrameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const size = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;

  return (
    <View
      style={[
        styles.frame,
        { width: size, height: size },
        isPending && styles.pending,
        isRefused && styles.refused,
      ]}
    >
      {isPending && (
        <View style={styles.spinner}>
          <ActivityIndicator
            aria-label={t('checkIn.scanner.pending')}
            size="large"
            color={colors.primary}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: colors.text,
    borderRadius: 2 * radius.card,
  },
  pending: { borderColor: colors.primary },
  refused: { borderColor: colors.danger },
  spinner: { padding: spacing.lg, borderRadius: radius.pill, backgroundColor: colors.surface },
}));
