import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { toneColors, type Tone } from '../../themes/colors';
import { radius, spacing } from '../../themes/dimensions';
import { useColors } from '../../themes/theme';
import { Typography } from '../typography/Typography';

const CIRCLE_SIZE = 88;
const ICON_SIZE = 40;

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

  return (
    <View style={styles.message}>
      <View style={[styles.circle, { backgroundColor: colors[background] }]}>
        <Icon size={ICON_SIZE} strokeWidth={1.75} color={colors[foreground]} />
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
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radius.pill,
  },
  action: { alignItems: 'center', marginTop: spacing.md },
});
