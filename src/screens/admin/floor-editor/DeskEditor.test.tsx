import { screen } from '@testing-library/react-native';
import {
  EMPTY_POINT,
  findPin,
  findSavedDesk,
  FIRST_DESK_POINT,
  renderFloorEditor,
} from '../../../../test/floor-editor';
import { enterText, pressButton } from '../../../../test/interactions';
import { dragOnPlan, tapPlan } from '../../../../test/plan-interactions';

const AT_EMPTY_POINT = { x: expect.closeTo(0.25), y: expect.closeTo(0.75) };

describe('adding a desk', () => {
  it('saves a desk with the next label where the plan is tapped', async () => {
    const { api } = await renderFloorEditor();

    await tapPlan(EMPTY_POINT);

    expect(findSavedDesk(api, 'A-07')).toMatchObject(AT_EMPTY_POINT);
  });

  it('accepts another desk before the first is saved', async () => {
    const { api } = await renderFloorEditor();
    api.switches.delayMs = 10_000;

    await tapPlan({ x: 0.5, y: 0.5 });
    await tapPlan(EMPTY_POINT);

    expect(findPin('A-08')).toMatchObject(AT_EMPTY_POINT);
  });

  it('counts up from a label that the administrator chose', async () => {
    await renderFloorEditor();
    await pressButton('Next label: A-07');
    await enterText('Desk label', 'B-01 ');
    await pressButton('Save');

    await tapPlan(EMPTY_POINT);

    expect(screen.getByRole('button', { name: 'Next label: B-02' })).toBeOnTheScreen();
  });

  it('reports a failed save and removes the pin', async () => {
    const { api } = await renderFloorEditor();
    api.switches.failure = 'network';

    await tapPlan(EMPTY_POINT);

    expect(screen.getByText('We couldn’t reach Pindesk.')).toBeOnTheScreen();
    expect(findPin('A-07')).toBeUndefined();
  });

  it('adds no second desk on Retry after a lost response', async () => {
    const { api } = await renderFloorEditor();
    api.switches.failure = 'lostReply';
    await tapPlan(EMPTY_POINT);
    api.switches.failure = 'none';

    await pressButton('Retry');

    expect(api.state.desks).toHaveLength(7);
  });

  it('ignores a tap while offline', async () => {
    const { api, setOnline } = await renderFloorEditor();
    await setOnline(false);

    await tapPlan(EMPTY_POINT);

    expect(api.state.desks).toHaveLength(6);
  });
});

describe('moving a desk', () => {
  it('saves the position where it is dropped', async () => {
    const { api } = await renderFloorEditor();

    await dragOnPlan(FIRST_DESK_POINT, EMPTY_POINT);

    expect(findSavedDesk(api, 'A-01')).toMatchObject(AT_EMPTY_POINT);
  });

  it('undoes two moves in reverse order', async () => {
    const { api } = await renderFloorEditor();
    await dragOnPlan(FIRST_DESK_POINT, EMPTY_POINT);
    await dragOnPlan(EMPTY_POINT, { x: 0.5, y: 0.5 });

    await pressButton('Undo');
    await pressButton('Undo');

    expect(findSavedDesk(api, 'A-01')).toMatchObject(FIRST_DESK_POINT);
  });

  it('returns the pin after a failed save', async () => {
    const { api } = await renderFloorEditor();
    api.switches.failure = 'network';

    await dragOnPlan(FIRST_DESK_POINT, EMPTY_POINT);

    expect(findPin('A-01')).toMatchObject(FIRST_DESK_POINT);
  });
});

describe('adding a row', () => {
  async function draftRow() {
    await pressButton('Add a row');
    await tapPlan({ x: 0.1, y: 0.5 });
    await tapPlan({ x: 0.9, y: 0.5 });
  }

  it('previews the range of labels', async () => {
    await renderFloorEditor();

    await draftRow();

    expect(screen.getByText('A-07 to A-10. Drag an end to adjust.')).toBeOnTheScreen();
  });

  it('saves the chosen number of desks between the two taps', async () => {
    const { api } = await renderFloorEditor();
    await draftRow();

    await pressButton('Fewer desks');
    await pressButton('Add row');

    expect(api.state.desks.slice(6)).toMatchObject([
      { label: 'A-07', x: expect.closeTo(0.1) },
      { label: 'A-08', x: expect.closeTo(0.5) },
      { label: 'A-09', x: expect.closeTo(0.9) },
    ]);
  });

  it('moves an end that is dragged', async () => {
    await renderFloorEditor();
    await draftRow();

    await dragOnPlan({ x: 0.9, y: 0.5 }, EMPTY_POINT);

    expect(findPin('A-10')).toMatchObject(AT_EMPTY_POINT);
  });

  it('awaits the next row after one is added', async () => {
    await renderFloorEditor();
    await draftRow();

    await pressButton('Add row');

    expect(screen.getByText('Tap the first desk of the row.')).toBeOnTheScreen();
  });

  it('undoes a whole row at once', async () => {
    const { api } = await renderFloorEditor();
    await draftRow();
    await pressButton('Add row');

    await pressButton('Undo');

    expect(api.state.desks).toHaveLength(6);
  });
});
