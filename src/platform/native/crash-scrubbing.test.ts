import { scrubBreadcrumb, scrubEvent } from './crash-scrubbing';

describe('scrubBreadcrumb', () => {
  it.each([
    ['a password in JSON', '{"newPassword":"a \\"b\\" 1","x":1}', '{"new[Filtered],"x":1}'],
    ['an unquoted password with spaces', 'Sent password=correct horse 1', 'Sent [Filtered]'],
    ['a bearer token', 'Header Bearer abc.def', 'Header [Filtered]'],
    ['a bare session token', `Stored ${'aB3-'.repeat(11)}`, 'Stored [Filtered]'],
    ['a link token', 'Opened pindesk://verify?token=abc', 'Opened pindesk://verify[Filtered]'],
    ['an email', "No user zoë.o'neil@example.com found", 'No user [Filtered] found'],
    ['an E.164 mobile number', 'Sent to +447700900123', 'Sent to [Filtered]'],
    ['a formatted mobile number', 'Sent to +44 (0)7700 900-123', 'Sent to [Filtered]'],
    ['a national mobile number', 'Sent to 07700 900123', 'Sent to [Filtered]'],
    ['an SMS code', 'Entered 481516', 'Entered [Filtered]'],
    ['a scanned desk code', 'Read 7KQ4M2XD9RTB5HWN', 'Read [Filtered]'],
    ['a typed desk code', 'Read 7KQ4 M2XD 9RTB 5HWN', 'Read [Filtered]'],
  ])('removes %s from the message', (_description, message, expected) => {
    expect(scrubBreadcrumb({ message }).message).toBe(expected);
  });

  it('keeps ids, dates and status codes in the message', () => {
    const message = 'Booking 3f2b8c1e-9a4d-4e6f-b7c5-1d2e3f4a5b6c on 2027-01-11 answered 409';

    expect(scrubBreadcrumb({ message }).message).toBe(message);
  });

  it("removes only the query string from a request's data", () => {
    const { data } = scrubBreadcrumb({
      data: { url: '/colleagues?search=Maya', status_code: 200 },
    });

    expect(data).toEqual({ url: '/colleagues[Filtered]', status_code: 200 });
  });

  it('removes the value of a sensitive key', () => {
    expect(scrubBreadcrumb({ data: { qrToken: 'abc' } }).data).toEqual({ qrToken: '[Filtered]' });
  });

  it('removes nested values', () => {
    const { data } = scrubBreadcrumb({ data: { arguments: [{ name: 'Maya Rao' }] } });

    expect(data).toEqual({ arguments: '[Filtered]' });
  });
});

describe('scrubEvent', () => {
  it('removes the user and the request', () => {
    const event = scrubEvent({
      type: undefined,
      user: { email: 'maya@example.com' },
      request: { data: 'secret' },
    });

    expect(event).toEqual({});
  });

  it("scrubs an exception's message and keeps its stack trace", () => {
    const stacktrace = { frames: [{ filename: 'app:///main.jsbundle', colno: 123456 }] };

    const event = scrubEvent({
      type: undefined,
      exception: { values: [{ value: 'Invalid code 481516', stacktrace }] },
    });

    expect(event.exception?.values).toEqual([{ value: 'Invalid code [Filtered]', stacktrace }]);
  });

  it('scrubs extra data', () => {
    const event = scrubEvent({ type: undefined, extra: { password: 'secret' } });

    expect(event.extra).toEqual({ password: '[Filtered]' });
  });

  it('scrubs breadcrumbs that the native SDK added', () => {
    const event = scrubEvent({ type: undefined, breadcrumbs: [{ message: '+447700900123' }] });

    expect(event.breadcrumbs).toEqual([{ message: '[Filtered]' }]);
  });
});
