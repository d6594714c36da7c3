import { fireEvent, screen } from '@testing-library/react-native';
import { addBooking } from '../../../../../test/builders';
import {
  EMPTY_POINT,
  findPin,
  findSavedDesk,
  FIRST_DESK_POINT,
  renderFloorEditor,
} from '../../../../../test/floor-editor';
import {
  advanceTime,
  enterText,
  flushUpdates,
  pressButton,
  pressControl,
} from '../../../../../test/interactions';
import { tapPlan } from '../../../../../test/plan-interactions';

async function renderSelectedDesk() {
  const app = await renderFloorEditor();
  await tapPlan(FIRST_DESK_POINT);
  return app;
}

async function renameDesk(label: string) {
  await enterText('Desk label', label);
  fireEvent(screen.getByLabelText('Desk label'), 'blur');
  await flushUpdates();
}

describe('the tray', () => {
  it('opens for a desk found by its label', async () => {
    await renderFloorEditor();
    await pressButton('Find a desk');
    await enterText('Search by label', 'a05');

    await pressButton(/^Desk /);

    expect(screen.getByLabelText('Desk label')).toHaveDisplayValue('A-05');
  });

  it('closes on a tap on the plan without adding a desk', async () => {
    const { api } = await renderSelectedDesk();

    await tapPlan(EMPTY_POINT);

    expect(screen.queryByLabelText('Desk label')).toBeNull();
    expect(api.state.desks).toHaveLength(6);
  });

  it('saves a new label when its field loses focus', async () => {
    const { api } = await renderSelectedDesk();

    await renameDesk(' Window 1 ');

    expect(findSavedDesk(api, 'Window 1')).toMatchObject(FIRST_DESK_POINT);
  });

  it.each([
    ['a-02', 'Another desk on this floor has that label.'],
    [' ', 'Enter a label.'],
  ])('refuses the label "%s" at its field', async (label, expectedMessage) => {
    await renderSelectedDesk();

    await renameDesk(label);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('saves a label that is still being typed when the editor is left', async () => {
    const { api } = await renderSelectedDesk();
    await enterText('Desk label', 'Window 1');

    await pressButton('Back');

    expect(findSavedDesk(api, 'Window 1')).toMatchObject(FIRST_DESK_POINT);
  });

  it('restores the label after a failed save', async () => {
    const { api } = await renderSelectedDesk();
    Object.assign(api.switches, { failure: 'server', delayMs: 100 });

    await renameDesk('Window 1');
    await advanceTime(100);

    expect(screen.getByLabelText('Desk label')).toHaveDisplayValue('A-01');
  });

  it('saves the ticked amenities', async () => {
    const { api } = await renderSelectedDesk();

    await pressControl('checkbox', 'Window');
    await pressControl('checkbox', 'Quiet zone');

    expect(new Set(findSavedDesk(api, 'A-01')?.amenities)).toEqual(
      new Set(['dualMonitor', 'dockingStation', 'quietZone']),
    );
  });
});

describe('disabling', () => {
  it('applies at once to a desk without bookings', async () => {
    await renderSelectedDesk();

    await pressControl('switch', 'Enabled');

    expect(findPin('A-01')?.variant).toBe('disabled');
  });

  it('first says how many bookings it cancels', async () => {
    const { api } = await renderSelectedDesk();
    addBooking(api);
    addBooking(api, { date: '2027-03-02' });

    await pressControl('switch', 'Enabled');

    expect(screen.getByText(/^This cancels 2 bookings\./)).toBeOnTheScreen();
    expect(findSavedDesk(api, 'A-01')?.enabled).toBe(true);
  });

  it('applies to a booked desk after confirmation', async () => {
    const { api } = await renderSelectedDesk();
    addBooking(api);
    await pressControl('switch', 'Enabled');

    await pressButton('Disable desk');

    expect(findSavedDesk(api, 'A-01')?.enabled).toBe(false);
  });
});

describe('deleting', () => {
  it('removes the pin after confirmation', async () => {
    await renderSelectedDesk();
    await pressButton('Delete');

    await pressButton('Delete desk');

    expect(findPin('A-01')).toBeUndefined();
  });

  it('says why a booked desk stays', async () => {
    const { api } = await renderSelectedDesk();
    addBooking(api);
    await pressButton('Delete');

    await pressButton('Delete desk');

    expect(screen.getByRole('alert')).toHaveTextContent(/^There’s still 1 booking here\./);
  });
});

describe('the desk code', () => {
  it('is shown in groups of four', async () => {
    await renderSelectedDesk();

    await pressButton('QR code');

    expect(screen.getByText('A01F 0XXX XXXX XXXX')).toBeOnTheScreen();
  });

  it('is replaced after confirmation', async () => {
    await renderSelectedDesk();
    await pressButton('QR code');
    await pressButton('Replace this code');

    await pressButton('Replace code');

    expect(screen.getByText('NEWC ODE0 0000 0001')).toBeOnTheScreen();
  });

  it.each([
    ['Share or print', 'Desk 2-14 sticker.pdf'],
    ['Print all 6 on this floor', 'Floor 2 desk stickers.pdf'],
  ])('is shared by "%s" under a valid file name', async (buttonName, fileName) => {
    const { platform } = await renderSelectedDesk();
    await renameDesk('2/14');
    await pressButton('QR code');

    await pressButton(buttonName);

    expect(platform.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName, mimeType: 'application/pdf' }),
    );
  });
});
