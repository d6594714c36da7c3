import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { FakeApi } from '../../../dev/fake-api/fake-api';
import { advanceTime, enterText, pressButton } from '../../../test/interactions';
import { renderWithBooking } from '../../../test/render-booking';
import { DESK_CODES, getScanner, scanCode } from '../../../test/scanner-interactions';

/** Maya has desk A-01 from 09:00, and it is 08:50 by default. */
function renderScanner(options: Parameters<typeof renderWithBooking>[0] = {}) {
  return renderWithBooking({
    now: '2027-03-01T08:50:00Z',
    route: { name: 'DeskScan' },
    ...options,
  });
}

function countCheckInRequests({ requests }: FakeApi) {
  return requests.filter(({ url }) => url.endsWith('/checkin')).length;
}

afterEach(() => focusManager.setFocused(undefined));

describe.each([
  ['the tab bar', { name: 'DeskScan' }],
  ['a booking', { name: 'DeskScan', params: { bookingId: 'own' } }],
])('opened from %s', (_, route) => {
  it('acceptance check 9: checks in with the code of the booked desk', async () => {
    await renderScanner({ route });

    await scanCode(DESK_CODES['A-01']);

    expect(screen.getByText('Desk A-01 is yours until 17:00.')).toBeOnTheScreen();
  });

  it.each([
    ['08:50', DESK_CODES['A-02'], 'This is not your booked desk', 'Yours is A-01.'],
    ['08:50', 'https://example.com', 'We don’t recognise this code', /Pindesk sticker/],
    ['08:40', DESK_CODES['A-01'], 'Check-in isn’t open yet', 'It opens at 08:45 for desk A-01.'],
    ['09:31', DESK_CODES['A-01'], 'Check-in has closed', 'Desk A-01 was released at 09:30.'],
  ])('at %s answers %s with "%s"', async (time, content, message, detail) => {
    await renderScanner({ route, now: `2027-03-01T${time}:00Z` });

    await scanCode(content);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByText(detail)).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  it.each([
    ['A-01', 'playSuccess'],
    ['A-02', 'playError'],
  ] as const)('answers desk %s with the haptic %s', async (label, haptic) => {
    const { platform } = await renderScanner();

    await scanCode(DESK_CODES[label]);

    expect(platform.haptics[haptic]).toHaveBeenCalledTimes(1);
  });

  it('sends one request for a code that stays in view', async () => {
    const { api } = await renderScanner();

    for (let frameIndex = 0; frameIndex < 5; frameIndex += 1) {
      await scanCode(DESK_CODES['A-02']);
      await advanceTime(1_000);
    }

    expect(countCheckInRequests(api)).toBe(1);
  });

  it('sends another request for a code that returns into view', async () => {
    const { api } = await renderScanner();
    await scanCode(DESK_CODES['A-02']);
    await advanceTime(3_000);

    await scanCode(DESK_CODES['A-02']);

    expect(countCheckInRequests(api)).toBe(2);
  });

  it('shows a spinner while the request is in flight', async () => {
    const { api } = await renderScanner();
    api.switches.delayMs = 1_000;

    await scanCode(DESK_CODES['A-01']);

    expect(screen.getByLabelText('Checking the code')).toBeOnTheScreen();
  });

  it('checks in through Retry after a lost reply', async () => {
    const { api } = await renderScanner();
    api.switches.failure = 'lostReply';
    await scanCode(DESK_CODES['A-01']);
    api.switches.failure = 'none';

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Checked in' })).toBeOnTheScreen();
  });

  it('turns the torch on', async () => {
    await renderScanner();

    await pressButton('Turn the torch on');

    expect(getScanner()).toHaveProp('isTorchOn', true);
  });

  it('stops while another screen covers it', async () => {
    await renderScanner();
    await scanCode(DESK_CODES['A-02']);

    await pressButton('Show it on the plan');

    expect(getScanner()).toHaveProp('isActive', false);
  });

  it('stops while the app is in the background', async () => {
    await renderScanner();
    expect(getScanner()).toHaveProp('isActive', true);

    act(() => focusManager.setFocused(false));

    expect(getScanner()).toHaveProp('isActive', false);
  });

  it('sends nothing offline', async () => {
    const { api, setOnline } = await renderScanner();
    await setOnline(false);

    await scanCode(DESK_CODES['A-01']);

    expect(screen.getByText('You need a connection to check in.')).toBeOnTheScreen();
    expect(countCheckInRequests(api)).toBe(0);
  });

  it('starts once the permission is granted', async () => {
    await renderScanner({ cameraStatus: 'undetermined' });

    await pressButton('Use the camera');

    expect(getScanner()).toHaveProp('isActive', true);
  });

  it('offers Settings when the permission is denied', async () => {
    const { platform } = await renderScanner({ cameraStatus: 'denied' });

    await pressButton('Open Settings');

    expect(platform.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('is reported as unavailable after a failure', async () => {
    await renderScanner();

    fireEvent(getScanner(), 'error', new Error('session failed'));

    expect(screen.getByText('No camera available')).toBeOnTheScreen();
  });
});

describe('manual entry', () => {
  it.each([
    ['undetermined', 'Or type the desk code'],
    ['denied', 'Or type the desk code'],
    ['unavailable', 'Desk code'],
  ] as const)('checks in while the camera is %s', async (cameraStatus, fieldLabel) => {
    await renderScanner({ cameraStatus });

    await enterText(fieldLabel, DESK_CODES['A-01']);
    await pressButton('Check in');

    expect(screen.getByRole('heading', { name: 'Checked in' })).toBeOnTheScreen();
  });

  it('ignores case, spaces and hyphens', async () => {
    await renderScanner();
    await pressButton('Enter the code instead');

    await enterText('Desk code', 'a01f 0xxx-xxxx xxxx ');
    await pressButton('Check in');

    expect(screen.getByRole('heading', { name: 'Checked in' })).toBeOnTheScreen();
  });

  it.each(['', 'A01F 0XXX'])('reports the incomplete code "%s" at the field', async text => {
    await renderScanner({ cameraStatus: 'denied' });

    await enterText('Or type the desk code', text);
    await pressButton('Check in');

    expect(screen.getByRole('alert')).toHaveTextContent('A desk code has 16 letters and digits.');
  });

  it('is disabled offline', async () => {
    const { setOnline } = await renderScanner({ cameraStatus: 'denied' });

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();
  });
});
