import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/render-app';
import * as initials from '../../utils/initials';

const renderError = new Error('render failed');

async function crashProfileScreen() {
  jest.spyOn(console, 'error').mockImplementation();
  const app = await renderApp();
  jest.spyOn(initials, 'getInitials').mockImplementation(() => {
    throw renderError;
  });
  await pressControl('tab', 'Profile');
  return app;
}

afterEach(() => {
  jest.mocked(console.error).mockRestore();
  jest.mocked(initials.getInitials).mockRestore();
});

it('reports an error thrown while rendering', async () => {
  const { platform } = await crashProfileScreen();

  expect(platform.reportError).toHaveBeenCalledWith(renderError);
});

it('returns to Book after a crash', async () => {
  await crashProfileScreen();

  await pressButton('Start again');

  expect(screen.getByRole('tab', { name: 'Book' })).toBeSelected();
});
