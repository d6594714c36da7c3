import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../dev/fake-api/fake-api';
import { renderApp } from '../../../../test/render-app';

const RENDER_OPTIONS = { userId: 'ada', route: { name: 'FailedEmails' } };

it.each([
  ['recipient', 'jonas.lind@example.com'],
  ['type', 'Booking confirmation'],
  ['last error', 'SMTPDataError: (552, Mailbox full)'],
])('shows the %s of a failed email', async (_, expectedText) => {
  await renderApp(RENDER_OPTIONS);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('dates a failed email in the organisation’s timezone', async () => {
  const api = createFakeApi();
  api.state.settings.timezone = 'Pacific/Honolulu';

  await renderApp({ api, ...RENDER_OPTIONS });

  expect(screen.getByText('Sun 3 Jan, 23:12 · 4 attempts')).toBeOnTheScreen();
});
