import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { fontFamilies } from '../../src/themes/typography';
import { previewControls } from './preview-controls';

const FONTS = {
  [fontFamilies.regular]: require('../../assets/fonts/NotoSans-Regular.ttf'),
  [fontFamilies.medium]: require('../../assets/fonts/NotoSans-Medium.ttf'),
  [fontFamilies.semiBold]: require('../../assets/fonts/NotoSans-SemiBold.ttf'),
  [fontFamilies.bold]: require('../../assets/fonts/NotoSans-Bold.ttf'),
};

export function registerPreview(content: ReactElement): void {
  function Preview(): ReactElement | null {
    const [areFontsLoaded] = useFonts(FONTS);
    return areFontsLoaded ? content : null;
  }

  // `useWindowDimensions` reads this width, which on a desktop exceeds the phone-wide body.
  Object.defineProperty(window.visualViewport, 'width', { get: () => document.body.clientWidth });
  window.preview = previewControls;
  registerRootComponent(Preview);
}
