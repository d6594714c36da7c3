import { AccessibilityInfo } from 'react-native';
import { renderApp } from '../../../test/render-app';

it('tells screen readers when the app goes offline', async () => {
  const { setOnline } = await renderApp();

  await setOnline(false);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Offline — showing saved data',
  );
});
