import { PortalProvider } from '@gorhom/portal';
import { useReducer, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createRequiredContext } from '../../utils/required-context';

export const [ModalCountContext, useAdjustModalCount] =
  createRequiredContext<(delta: number) => void>('ModalCountContext');

interface SheetHostProps {
  children: ReactNode;
}

/** Renders sheets above `children`, which a modal sheet hides from screen readers. */
export function SheetHost({ children }: SheetHostProps): ReactElement {
  const [modalCount, adjustModalCount] = useReducer((count, delta: number) => count + delta, 0);

  // VoiceOver skips the siblings of an `aria-modal` view, so the outer view keeps toasts audible.
  // TalkBack ignores `aria-modal`, so the inner view hides the screens explicitly.
  return (
    <View collapsable={false} style={styles.fill}>
      <ModalCountContext value={adjustModalCount}>
        <PortalProvider>
          <View
            collapsable={false}
            importantForAccessibility={modalCount > 0 ? 'no-hide-descendants' : 'auto'}
            style={styles.fill}
          >
            {children}
          </View>
        </PortalProvider>
      </ModalCountContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
