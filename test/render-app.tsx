import { act, render } from '@testing-library/react-native';
import { App } from '../App';
import { createFakeApi, type FakeApi } from '../dev/fake-api/fake-api';
import { buildSessionToken } from '../dev/fake-api/routes/session-routes';
import { navigationRef } from '../src/navigation/navigation-ref';
import { advanceTime, flushUpdates } from './interactions';
import { createTestDevice, createTestPlatform, type TestDevice } from './test-platform';

const PERSIST_THROTTLE_MS = 2_000;

interface Route {
  name: string;
  params?: object;
}

interface RenderOptions extends Partial<TestDevice> {
  /** Defaults to a new fake API: the sample floors in Europe/London, with no bookings. */
  api?: FakeApi;
  /** `maya` and `jonas` are employees, `ada` is an administrator, and `null` is signed out. */
  userId?: string | null;
  /** Defaults to 07:00 on Monday 1 March 2027, when London is on UTC. */
  now?: string;
  /** The screen to open after the start. */
  route?: Route;
}

/** Starts the whole app on the fake API and a simulated phone, under fake timers. */
export async function renderApp({
  api = createFakeApi(),
  userId = 'maya',
  now = '2027-03-01T07:00:00Z',
  route,
  ...deviceState
}: RenderOptions = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  const device = {
    ...createTestDevice(),
    token: userId && buildSessionToken(userId),
    ...deviceState,
  };
  const platform = createTestPlatform(device, api.adapter);

  const unsubscribe = navigationRef.addListener('ready', () => route && openRoute(route));
  let view = render(<App platform={platform} />);
  await flushUpdates();
  unsubscribe();

  async function setOnline(isOnline: boolean) {
    device.isOnline = isOnline;
    act(() => device.connectivityChanges.emit(isOnline));
    await flushUpdates();
  }

  /** A cold start on the same phone, after `changes` were applied to it. */
  async function restartApp(changes: Partial<TestDevice> = {}) {
    await advanceTime(PERSIST_THROTTLE_MS);
    view.unmount();
    Object.assign(device, changes);
    view = render(<App platform={platform} />);
    await flushUpdates();
  }

  return { api, device, platform, restartApp, setOnline };
}

/** Opens `route`. My bookings replaces Book below it, because Book is slow to render. */
function openRoute({ name, params }: Route) {
  if (navigationRef.getCurrentRoute()?.name === 'Book') {
    navigationRef.resetRoot({ routes: [{ name: 'Tabs', params: { screen: 'MyBookings' } }] });
  }
  navigationRef.navigate(name, params);
}
