import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useBottomInset } from '../../hooks/useBottomInset';
import { sizes, spacing } from '../../themes/dimensions';
import { createThemedStyles } from '../../themes/theme';

// Room below the focused input for its message and one button.
const KEYBOARD_CLEARANCE = sizes.button + 2 * spacing.xxl;

interface ScrollContentProps {
  children: ReactNode;
  /** Buttons pinned to the bottom edge, which rise with the keyboard. */
  footer?: ReactNode;
}

/** The scrolling body of a screen, clear of the keyboard, tab bar and home indicator. */
export function ScrollContent({ children, footer }: ScrollContentProps): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={Math.max(KEYBOARD_CLEARANCE, footerHeight + spacing.xxl)}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: footer ? spacing.lg : bottomInset },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset - spacing.md }}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bottomInset }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.background,
  },
}));
