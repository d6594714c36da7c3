import { startCrashReporter } from './crash-reporter';

const mockInit = jest.fn();

jest.mock('@sentry/react-native', () => ({ init: (options: object) => mockInit(options) }));

function startWithDsn() {
  const subscribe = jest.fn();
  startCrashReporter('https://key@sentry.example.com/1', { subscribe });
  return { options: mockInit.mock.lastCall[0], reportConnection: subscribe.mock.lastCall[0] };
}

beforeEach(() => mockInit.mockClear());

it('stays off without a DSN', () => {
  startCrashReporter(undefined, { subscribe: jest.fn() });

  expect(mockInit).not.toHaveBeenCalled();
});

it('drops an event while offline', () => {
  const { options, reportConnection } = startWithDsn();

  reportConnection(false);

  expect(options.beforeSend({ message: 'Render failed' })).toBeNull();
});

it('sends events again once the network returns', () => {
  const { options, reportConnection } = startWithDsn();

  reportConnection(false);
  reportConnection(true);

  expect(options.beforeSend({ message: 'Render failed' })).toEqual({ message: 'Render failed' });
});

it.each(['beforeSend', 'beforeBreadcrumb'])('scrubs personal data in %s', hookName => {
  const { options } = startWithDsn();

  expect(options[hookName]({ message: 'maya@example.com' })).toEqual({ message: '[Filtered]' });
});
