import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../themes/dimensions';
import { MAX_COMPACT_FONT_SCALE } from '../../themes/typography';
import { IconButton } from '../buttons/IconButton';
import { Typography } from '../typography/Typography';

const DISMISS_ICONS = { back: ChevronLeft, close: X };

interface ScreenHeaderProps {
  title: string;
  dismissVariant?: keyof typeof DISMISS_ICONS;
  /** Defaults to going back. */
  onDismiss?(): void;
  actions?: ReactNode;
}

/** The header of a pushed screen. */
export function ScreenHeader({
  title,
  dismissVariant = 'back',
  onDismiss,
  actions,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Equal sides keep the title centred. There is room for two actions.
  const sideWidth = actions ? 2 * sizes.touchTarget : sizes.touchTarget;

  return (
    <View style={styles.header}>
      <View style={[styles.side, { flexBasis: sideWidth }]}>
        <IconButton
          icon={DISMISS_ICONS[dismissVariant]}
          accessibilityLabel={t(`common.${dismissVariant}`)}
          onPress={onDismiss ?? navigation.goBack}
        />
      </View>
      <Typography
        role="heading"
        variant="bodyStrong"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Typography>
      <View style={[styles.side, styles.actions, { flexBasis: sideWidth }]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  side: { flexDirection: 'row', flexGrow: 1 },
  actions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
