import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { toneColors, type Tone } from '../../themes/colors';
import { radius, sizes, spacing } from '../../themes/dimensions';
import { useColors } from '../../themes/theme';
import { Typography } from '../typography/Typography';

interface NoticeProps {
  tone: Tone;
  message: string;
  detail?: string;
  icon?: LucideIcon;
  /** Rendered below the text, such as a link. */
  children?: ReactNode;
}

export function Notice({
  tone,
  message,
  detail,
  icon: Icon = CircleAlert,
  children,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = toneColors[tone];
  const isError = tone === 'danger';
  useAnnouncement(isError ? message : undefined);

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon size={sizes.icon} color={colors[foreground]} />
      <View style={styles.content}>
        <Typography
          role={isError ? 'alert' : undefined}
          variant={detail === undefined ? 'label' : 'bodyStrong'}
          color={foreground}
        >
          {message}
        </Typography>
        {detail !== undefined && (
          <Typography variant="label" color={foreground}>
            {detail}
          </Typography>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  content: { flex: 1, alignItems: 'flex-start' },
});
