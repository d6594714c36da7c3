import { createConnectivity } from './connectivity';

const mockConfigure = jest.fn();
const mockAddEventListener = jest.fn();

jest.mock('@react-native-community/netinfo', () => ({
  configure: (configuration: object) => mockConfigure(configuration),
  addEventListener: (listener: unknown) => mockAddEventListener(listener),
}));

it.each([
  { isConnected: true, expected: true },
  { isConnected: false, expected: false },
  { isConnected: null, expected: true },
])('reports $expected when isConnected is $isConnected', ({ isConnected, expected }) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);
  const [reportState] = mockAddEventListener.mock.lastCall;

  reportState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expected);
});

it("disables NetInfo's reachability request", () => {
  createConnectivity();

  expect(mockConfigure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
