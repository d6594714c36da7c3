import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '../../components/buttons/Touchable';
import { useIsOnline } from '../../hooks/useIsOnline';
import { radius, sizes, tabBarSizes } from '../../themes/dimensions';
import { createThemedStyles, useColors } from '../../themes/theme';

const DIAMETER = 2 * tabBarSizes.overhang;

interface ScanButtonProps {
  onPress(): void;
}

export function ScanButton({ onPress }: ScanButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const isOnline = useIsOnline();

  return (
    <Touchable
      aria-label={t('tabs.scan')}
      disabled={!isOnline}
      onPress={onPress}
      style={[styles.button, isOnline ? styles.enabled : styles.disabled]}
    >
      <ScanLine size={sizes.iconLarge} color={isOnline ? colors.onPrimary : colors.textMuted} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  enabled: { backgroundColor: colors.primary, boxShadow: '0 4px 12px rgba(98, 194, 104, 0.4)' },
  disabled: { backgroundColor: colors.border },
}));
