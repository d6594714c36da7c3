import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { radius } from '../../themes/dimensions';
import { createThemedStyles } from '../../themes/theme';
import { SheetBackdrop } from './SheetBackdrop';
import { SheetContent, type SheetContentProps } from './SheetContent';

export const SHEET_ANIMATION = { duration: 240, easing: Easing.out(Easing.cubic) };

export interface SheetPanelProps extends SheetContentProps {
  isOpen: boolean;
  /** Called when the user drags the sheet down, taps the backdrop or presses Android's back. */
  onClose(): void;
  /** Pass `false` for a tray, which leaves the screen behind it usable. */
  isModal?: boolean;
}

// A closing sheet keeps its last content, so the parent may clear its data at once.
const RetainedContent = memo<SheetContentProps & { isOpen: boolean }>(
  SheetContent,
  (_, nextProps) => !nextProps.isOpen,
);

export function SheetPanel({
  isOpen,
  onClose,
  isModal = true,
  ...contentProps
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const sheetRef = useRef<BottomSheet>(null);

  useEffect(() => {
    if (!isOpen) {
      Keyboard.dismiss();
      sheetRef.current?.forceClose();
    }
  }, [isOpen]);

  return (
    <View
      role="dialog"
      aria-label={contentProps.title}
      aria-modal={isModal && isOpen}
      aria-hidden={!isOpen}
      style={[StyleSheet.absoluteFill, isOpen ? styles.open : styles.closing]}
    >
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        animationConfigs={SHEET_ANIMATION}
        enablePanDownToClose
        enableContentPanningGesture={false}
        backdropComponent={isModal ? SheetBackdrop : undefined}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handle}
        onClose={isOpen ? onClose : undefined}
      >
        <BottomSheetView onAccessibilityEscape={onClose}>
          <RetainedContent isOpen={isOpen} {...contentProps} />
        </BottomSheetView>
      </BottomSheet>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  open: { pointerEvents: 'box-none' },
  closing: { pointerEvents: 'none' },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surfaceRaised,
    boxShadow: '0 -4px 24px rgba(0, 0, 0, 0.14)',
  },
  handle: { width: 36, backgroundColor: colors.border },
}));
