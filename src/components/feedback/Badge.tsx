import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toneColors, type Tone } from '../../themes/colors';
import { radius, spacing } from '../../themes/dimensions';
import { useColors } from '../../themes/theme';
import { MAX_COMPACT_FONT_SCALE, textStyles } from '../../themes/typography';
import { Typography } from '../typography/Typography';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone, icon: Icon }: BadgeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = toneColors[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {Icon && (
        <Icon size={textStyles.captionStrong.fontSize} strokeWidth={3} color={colors[foreground]} />
      )}
      <Typography
        variant="captionStrong"
        color={foreground}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.badge,
  },
});
