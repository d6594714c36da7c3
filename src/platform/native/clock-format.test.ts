import { AppState } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import { createClockFormatGetter } from './clock-format';

jest.mock('react-native-localize', () => ({ uses24HourClock: jest.fn() }));

beforeEach(() => uses24HourClock.mockReset().mockReturnValue(true));

it('reads the setting once for repeated calls', () => {
  const getIs24Hour = createClockFormatGetter();

  getIs24Hour();
  getIs24Hour();

  expect(uses24HourClock).toHaveBeenCalledTimes(1);
});

it('follows a change that was made while the app was in the background', () => {
  const getIs24Hour = createClockFormatGetter();
  const [, notifyAppState] = AppState.addEventListener.mock.lastCall;

  uses24HourClock.mockReturnValue(false);
  notifyAppState('active');

  expect(getIs24Hour()).toBe(false);
});
