import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ColorName } from '../../themes/colors';
import { sizes, spacing } from '../../themes/dimensions';
import { useColors } from '../../themes/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../themes/typography';
import { Touchable } from '../buttons/Touchable';
import { Typography } from '../typography/Typography';

interface ListRowProps {
  title: string;
  titleVariant?: 'body' | 'bodyStrong';
  subtitle?: string;
  value?: string;
  icon?: LucideIcon;
  /** The colour of `title` and `icon`. */
  color?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDisabled?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  titleVariant = 'body',
  subtitle,
  value,
  icon: Icon,
  color,
  leading,
  trailing,
  hasChevron = false,
  isDisabled = false,
  onPress,
}: ListRowProps): ReactElement {
  const colors = useColors();
  const hasLargeText = useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;

  const content = (
    <View style={[styles.row, isDisabled && styles.disabled]}>
      {Icon && <Icon size={sizes.icon} color={colors[color ?? 'textMuted']} />}
      {leading}
      <View style={styles.titles}>
        <Typography variant={titleVariant} color={color}>
          {title}
        </Typography>
        {subtitle !== undefined && (
          <Typography variant="detail" color="textMuted">
            {subtitle}
          </Typography>
        )}
        {value !== undefined && hasLargeText && (
          <Typography variant="detail" color="textMuted">
            {value}
          </Typography>
        )}
      </View>
      {value !== undefined && !hasLargeText && (
        <Typography variant="detail" color="textMuted" align="right" style={styles.value}>
          {value}
        </Typography>
      )}
      {trailing}
      {hasChevron && <ChevronRight size={sizes.icon} color={colors.textMuted} />}
    </View>
  );

  if (!onPress) {
    return content;
  }
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: spacing.sm,
  },
  disabled: { opacity: 0.45 },
  titles: { flex: 1 },
  value: { maxWidth: '55%' },
});
