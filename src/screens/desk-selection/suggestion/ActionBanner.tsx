import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../../../components/typography/Typography';
import { toneColors, type Tone } from '../../../themes/colors';
import { radius, sizes, spacing } from '../../../themes/dimensions';
import { useColors } from '../../../themes/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../../themes/typography';

export const BANNER_HEIGHT = 56;

interface ActionBannerProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  detail: string;
  /** A small button. */
  children?: ReactNode;
}

export function ActionBanner({
  tone,
  icon: Icon,
  title,
  detail,
  children,
}: ActionBannerProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = toneColors[tone];
  const textProps = {
    color: foreground,
    maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
    numberOfLines: 2,
  };

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon size={sizes.icon} color={colors[foreground]} />
      <View style={styles.texts}>
        <Typography variant="bodyStrong" {...textProps}>
          {title}
        </Typography>
        <Typography variant="caption" {...textProps}>
          {detail}
        </Typography>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: BANNER_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  texts: { flex: 1 },
});
