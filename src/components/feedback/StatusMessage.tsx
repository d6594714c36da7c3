import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { toneColors, type Tone } from '../../themes/colors';
import { radius, spacing } from '../../themes/dimensions';
import { useColors } from '../../themes/theme';
import { Typography } from '../typography/Typography';

const REGULAR_ICON = { size: 40, padding: spacing.xl };
const COMPACT_ICON = { size: 28, padding: spacing.lg };

export interface StatusMessageProps {
  icon: LucideIcon;
  title: string;
  /** Text, which may contain nested `Typography`. */
  description: ReactNode;
  tone?: Tone;
  action?: ReactNode;
}

/** A centred icon, title and description, with an optional button. */
export function StatusMessage({
  icon: Icon,
  title,
  description,
  tone = 'success',
  action,
}: StatusMessageProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = toneColors[tone];
  const { size, padding } = useIsShortWindow() ? COMPACT_ICON : REGULAR_ICON;

  return (
    <View style={styles.message}>
      <View style={[styles.circle, { padding, backgroundColor: colors[background] }]}>
        <Icon size={size} strokeWidth={1.75} color={colors[foreground]} />
      </View>
      <Typography role="heading" variant="title" align="center">
        {title}
      </Typography>
      <Typography color="textMuted" align="center">
        {description}
      </Typography>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: spacing.sm },
  circle: {
    alignSelf: 'center',
    marginBottom: spacing.md,
    borderRadius: radius.pill,
  },
  action: { alignItems: 'center', marginTop: spacing.md },
});
