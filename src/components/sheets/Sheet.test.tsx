import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/render-app';

async function openModalSheet() {
  await renderApp({ route: { name: 'Tabs', params: { screen: 'Profile' } } });
  await pressButton(/Appearance/);
}

function isTabBarHiddenFromTalkBack() {
  return screen
    .UNSAFE_queryAllByProps({ importantForAccessibility: 'no-hide-descendants' })
    .some(view => view.findAllByProps({ role: 'tablist' }).length > 0);
}

it('hides the screen behind a modal sheet from TalkBack', async () => {
  await openModalSheet();

  expect(isTabBarHiddenFromTalkBack()).toBe(true);
});

it('shows the screen to TalkBack again after the sheet closes', async () => {
  await openModalSheet();

  await pressControl('radio', 'Dark');

  expect(isTabBarHiddenFromTalkBack()).toBe(false);
});

it('dismisses the keyboard when a modal sheet opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await openModalSheet();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it('offers screen readers no adjustable control', async () => {
  await openModalSheet();

  expect(screen.queryAllByRole('adjustable')).toEqual([]);
});
