import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../test/interactions';
import { renderWithBooking } from '../../../test/render-booking';
import type { PermissionStatus } from '../../platform/platform';

async function renderProfile(notificationPermission: PermissionStatus) {
  const app = await renderWithBooking({ notificationPermission });
  await pressControl('tab', 'Profile');
  return app;
}

it('removes the scheduled reminders when switched off', async () => {
  const { device } = await renderProfile('granted');
  expect(device.scheduledNotifications).toHaveLength(2);

  await pressControl('switch', 'Check-in reminders');

  expect(device.scheduledNotifications).toEqual([]);
});

it('is off, with the reason, when the permission is denied', async () => {
  await renderProfile('denied');

  expect(screen.getByRole('switch', { name: 'Check-in reminders' })).not.toBeChecked();
  expect(screen.getByText('Allow notifications in Settings first.')).toBeOnTheScreen();
});

it('opens Settings when switched on without the permission', async () => {
  const { platform } = await renderProfile('denied');

  await pressControl('switch', 'Check-in reminders');

  expect(platform.openSystemSettings).toHaveBeenCalledTimes(1);
});
