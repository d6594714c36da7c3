import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { SheetBackdrop } from './SheetBackdrop';
import { SheetBackground } from './SheetBackground';
import { SheetContent, type SheetContentProps } from './SheetContent';
import { SheetHandle } from './SheetHandle';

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
  isModal,
  ...contentProps
}: SheetPanelProps): ReactElement {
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
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={isOpen ? onClose : undefined}
      >
        <BottomSheetView onAccessibilityEscape={onClose}>
          <RetainedContent isOpen={isOpen} {...contentProps} />
        </BottomSheetView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  open: { pointerEvents: 'box-none' },
  closing: { pointerEvents: 'none' },
});
