import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId, useLayoutEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useAdjustModalCount } from './SheetHost';
import { SHEET_ANIMATION, SheetPanel, type SheetPanelProps } from './SheetPanel';

/**
 * A bottom sheet above the navigator. Its children mount afresh each time it opens. They render
 * through a portal, one commit after their parent, so keep an input's state inside a child.
 */
export function Sheet({
  isOpen,
  isModal = true,
  ...panelProps
}: SheetPanelProps): ReactElement | null {
  const sheetId = useId();
  const isVisible = useIsFocused() && isOpen;
  const [phase, setPhase] = useState<'closed' | 'open' | 'closing'>('closed');
  const [openCount, setOpenCount] = useState(0);
  useHardwareBack(isVisible, panelProps.onClose);
  useModalFocus(isVisible && isModal);

  if (isVisible && phase !== 'open') {
    setPhase('open');
    setOpenCount(openCount + 1);
  }
  if (!isVisible && phase === 'open') {
    setPhase('closing');
  }

  useEffect(() => {
    if (phase !== 'closing') {
      return;
    }
    const timer = setTimeout(() => setPhase('closed'), SHEET_ANIMATION.duration);
    return () => clearTimeout(timer);
  }, [phase]);

  if (phase === 'closed') {
    return null;
  }
  // The portal host renders all sheets in one array, so each needs a key of its own.
  return (
    <Portal>
      <SheetPanel
        key={`${sheetId}-${openCount}`}
        isOpen={isVisible}
        isModal={isModal}
        {...panelProps}
      />
    </Portal>
  );
}

/** Takes the keyboard and screen reader focus from the screen behind a modal sheet. */
function useModalFocus(isEnabled: boolean): void {
  const adjustModalCount = useAdjustModalCount();

  // A layout effect runs before the portal mounts an input with `autoFocus`.
  useLayoutEffect(() => {
    if (!isEnabled) {
      return;
    }
    Keyboard.dismiss();
    adjustModalCount(1);
    return () => adjustModalCount(-1);
  }, [adjustModalCount, isEnabled]);
}
