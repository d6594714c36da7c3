import { createNotifications } from './notifications';

const mockSystem = {
  permission: { granted: false, canAskAgain: true },
  scheduledIds: new Set<string>(),
  hasLaunchTap: false,
};

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => mockSystem.permission,
  cancelAllScheduledNotificationsAsync: async () => mockSystem.scheduledIds.clear(),
  scheduleNotificationAsync: async (request: { identifier: string }) =>
    mockSystem.scheduledIds.add(request.identifier),
  getLastNotificationResponse: () => (mockSystem.hasLaunchTap ? {} : null),
  clearLastNotificationResponse: () => {
    mockSystem.hasLaunchTap = false;
  },
  addNotificationResponseReceivedListener: jest.fn(),
}));

function buildNotification(id: string) {
  return { id, title: 'Check in', body: 'Desk A-01', triggerDate: new Date('2027-01-11T09:00Z') };
}

it.each([
  { granted: true, canAskAgain: true, expected: 'granted' },
  { granted: false, canAskAgain: true, expected: 'undetermined' },
  { granted: false, canAskAgain: false, expected: 'denied' },
])(
  'reports $expected for granted=$granted, canAskAgain=$canAskAgain',
  async ({ expected, ...permission }) => {
    mockSystem.permission = permission;

    expect(await createNotifications().getPermission()).toBe(expected);
  },
);

it('replaces the notifications that were scheduled before', async () => {
  const notifications = createNotifications();
  await notifications.replaceScheduled([buildNotification('monday')]);

  await notifications.replaceScheduled([buildNotification('tuesday')]);

  expect([...mockSystem.scheduledIds]).toEqual(['tuesday']);
});

it('applies overlapping replacements in call order', async () => {
  const notifications = createNotifications();

  await Promise.all([
    notifications.replaceScheduled([buildNotification('monday'), buildNotification('tuesday')]),
    notifications.replaceScheduled([]),
  ]);

  expect([...mockSystem.scheduledIds]).toEqual([]);
});

it('reports the tap that launched the app once', () => {
  mockSystem.hasLaunchTap = true;
  const notifications = createNotifications();
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);
  notifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});
