import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import type { ToastAction, ToastType } from '../../services/toast/toast';
import { spacing, tabBarSizes } from '../../themes/dimensions';
import { ThemeContext, useThemeName } from '../../themes/theme';
import { ToastCard } from './ToastCard';

const TOAST_CONFIG: Pick<ToastConfig, ToastType> = {
  success: params => renderToast(CircleCheck, params),
  error: params => renderToast(CircleAlert, params),
  info: params => renderToast(Info, params),
};

/** Shows toasts in the opposite theme, above the tab bar or the keyboard. */
export function ToastHost(): ReactElement {
  const invertedThemeName = useThemeName() === 'dark' ? 'light' : 'dark';
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(keyboard => keyboard.height);
  const bottomOffset =
    Math.max(keyboardHeight, insets.bottom) + tabBarSizes.bar + tabBarSizes.overhang + spacing.md;

  return (
    <ThemeContext value={invertedThemeName}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={bottomOffset}
        avoidKeyboard={false}
      />
    </ThemeContext>
  );
}

function renderToast(
  icon: LucideIcon,
  { text1, isVisible, props }: ToastConfigParams<{ action?: ToastAction }>,
): ReactElement {
  return <ToastCard icon={icon} isVisible={isVisible} message={text1} action={props.action} />;
}
