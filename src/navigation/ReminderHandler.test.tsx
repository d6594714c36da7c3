import { act, screen } from '@testing-library/react-native';
import { flushUpdates, pressButton } from '../../test/interactions';
import { renderApp } from '../../test/render-app';
import { renderBookingDetail, renderWithBooking } from '../../test/render-booking';
import { DESK_CODES, scanCode } from '../../test/scanner-interactions';

it('does not ask for permission while there is nothing to remind of', async () => {
  const { device } = await renderApp({ notificationPermission: 'undetermined' });

  expect(device.notificationPermission).toBe('undetermined');
});

it('asks for permission at the first booking, then schedules its reminders', async () => {
  const { device } = await renderWithBooking({ notificationPermission: 'undetermined' });

  expect(device.scheduledNotifications.map(({ title }) => title)).toEqual([
    'Check-in is open',
    'Check in by 09:30',
  ]);
});

it('does not ask again after a refusal that leaves the permission undetermined', async () => {
  const { device, restartApp } = await renderWithBooking({
    notificationPermission: 'undetermined',
    permissionResponse: 'undetermined',
  });

  await restartApp({ permissionResponse: 'granted' });

  expect(device.notificationPermission).toBe('undetermined');
});

it('removes the reminders of a cancelled booking', async () => {
  const { device } = await renderBookingDetail('08:00');
  expect(device.scheduledNotifications).toHaveLength(2);

  await pressButton('Cancel');
  await pressButton('Cancel booking');

  expect(device.scheduledNotifications).toEqual([]);
});

it('removes the deadline reminder at check-in', async () => {
  const { device } = await renderBookingDetail('08:50');
  expect(device.scheduledNotifications).toHaveLength(1);

  await pressButton('Check in');
  await scanCode(DESK_CODES['A-01']);

  expect(device.scheduledNotifications).toEqual([]);
});

it('opens the scanner when a reminder is tapped', async () => {
  const { device } = await renderWithBooking({ now: '2027-03-01T08:45:00Z' });

  act(() => device.notificationTaps.emit());
  await flushUpdates();

  expect(screen.getByText('Scan the code on desk A-01')).toBeOnTheScreen();
});

it('opens a new scanner over the result of an earlier check-in', async () => {
  const { device } = await renderBookingDetail('08:50');
  await pressButton('Check in');
  await scanCode(DESK_CODES['A-01']);

  act(() => device.notificationTaps.emit());
  await flushUpdates();

  expect(screen.getByText('Scan the code on a desk')).toBeOnTheScreen();
});

it('opens the scanner when a reminder launched the app', async () => {
  function reportLaunchTap(listener: () => void) {
    listener();
    return jest.fn();
  }

  await renderWithBooking({
    now: '2027-03-01T08:45:00Z',
    notificationTaps: { emit: jest.fn(), subscribe: reportLaunchTap },
  });

  expect(screen.getByText('Scan the code on desk A-01')).toBeOnTheScreen();
});
