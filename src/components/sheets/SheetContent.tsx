import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../themes/dimensions';
import { MAX_COMPACT_FONT_SCALE } from '../../themes/typography';
import { Typography } from '../typography/Typography';

// The handle, and a strip of backdrop to tap.
const TOP_CLEARANCE = 56;

export interface SheetContentProps {
  children: ReactNode;
  title?: string;
  subtitle?: string;
  /** Buttons that stay visible while the body scrolls. */
  footer?: ReactNode;
  /** Pass `false` when `children` scroll by themselves. */
  isScrollable?: boolean;
}

export function SheetContent({
  children,
  title,
  subtitle,
  footer,
  isScrollable = true,
}: SheetContentProps): ReactElement {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(keyboard => keyboard.height);
  const maxHeight = frame.height - insets.top - TOP_CLEARANCE;
  const paddingBottom = Math.max(keyboardHeight, insets.bottom) + spacing.md;

  return (
    <View style={[styles.content, { maxHeight, paddingBottom }]}>
      {title !== undefined && (
        <View>
          <Typography maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} role="heading" variant="title">
            {title}
          </Typography>
          {subtitle !== undefined && (
            <Typography
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              variant="detail"
              color="textMuted"
            >
              {subtitle}
            </Typography>
          )}
        </View>
      )}
      {isScrollable ? (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.section}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer && <View style={styles.section}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  section: { gap: spacing.md },
});
