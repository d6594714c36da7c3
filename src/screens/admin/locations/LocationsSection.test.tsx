import { screen } from '@testing-library/react-native';
import { createFakeApi, type FakeApi } from '../../../../dev/fake-api/fake-api';
import { addBooking } from '../../../../test/builders';
import { createEditorApi, EMPTY_POINT } from '../../../../test/floor-editor';
import { advanceTime, enterText, pressButton, pressControl } from '../../../../test/interactions';
import { layOutPlan, tapPlan } from '../../../../test/plan-interactions';
import { renderApp } from '../../../../test/render-app';

function renderLocations(api = createEditorApi()) {
  return renderApp({ api, userId: 'ada', route: { name: 'Tabs', params: { screen: 'Admin' } } });
}

async function renderLocationMenu() {
  const app = await renderLocations();
  await pressButton('Options for Riverside House');
  return app;
}

async function renderCompletedLocationForm() {
  const app = await renderLocations();
  await pressButton('Add location');
  await enterText('Name', 'Harbour Point');
  await enterText('City', 'Bristol');
  return app;
}

async function pressWithLostResponse(api: FakeApi, buttonName: string) {
  api.switches.failure = 'lostReply';
  await pressButton(buttonName);
  api.switches.failure = 'none';
}

describe('the list', () => {
  it('prompts for the first location', async () => {
    const api = createFakeApi();
    api.state.locations = [];

    await renderLocations(api);

    expect(screen.getByRole('heading', { name: 'Add your first location' })).toBeOnTheScreen();
  });

  it('counts the disabled desks of a floor', async () => {
    const api = createEditorApi();
    api.state.desks[0]!.enabled = false;

    await renderLocations(api);

    expect(screen.getByText('6 desks · 1 disabled')).toBeOnTheScreen();
  });

  it('counts a desk that was added in the editor', async () => {
    await renderLocations();
    await pressButton(/^Floor 2/);
    await layOutPlan();
    await tapPlan(EMPTY_POINT);

    await pressButton('Back');

    expect(screen.getByText('7 desks')).toBeOnTheScreen();
  });

  it('disables Add location while offline', async () => {
    const { setOnline } = await renderLocations();

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Add location' })).toBeDisabled();
  });
});

describe('a location', () => {
  it('is listed once it is added', async () => {
    await renderCompletedLocationForm();

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Add floor to Harbour Point' })).toBeOnTheScreen();
  });

  it.each(['Retry', 'Save'])('is added once if %s follows a lost response', async buttonName => {
    const { api } = await renderCompletedLocationForm();
    await pressWithLostResponse(api, 'Save');

    await pressButton(buttonName);

    expect(screen.getAllByText('Bristol')).toHaveLength(1);
  });

  it('is added by Retry although the refetch after its failure failed too', async () => {
    const { api } = await renderCompletedLocationForm();
    Object.assign(api.switches, { failure: 'server', delayMs: 100 });
    await pressButton('Save');
    await advanceTime(500);
    Object.assign(api.switches, { failure: 'none', delayMs: 0 });

    await pressButton('Retry');

    expect(api.state.locations.at(-1)?.name).toBe('Harbour Point');
  });

  it('is added beside the one that was added before it', async () => {
    await renderCompletedLocationForm();
    await pressButton('Save');
    await pressButton('Add location');
    await enterText('Name', 'Temple Quay');
    await enterText('City', 'Bristol');

    await pressButton('Save');

    expect(screen.getAllByText('Bristol')).toHaveLength(2);
  });

  it('takes a pasted name on one line', async () => {
    const { api } = await renderCompletedLocationForm();
    await enterText('Name', 'Harbour\tPoint\n');

    await pressButton('Save');

    expect(api.state.locations.at(-1)?.name).toBe('Harbour Point');
  });

  it('needs a city', async () => {
    await renderLocations();
    await pressButton('Add location');
    await enterText('Name', 'Harbour Point');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter the city.');
  });

  it('is renamed', async () => {
    await renderLocationMenu();
    await pressButton('Edit name and city');
    await enterText('Name', 'Thames House');

    await pressButton('Save');

    expect(screen.getByText('Thames House')).toBeOnTheScreen();
  });

  it('is deactivated', async () => {
    const { api } = await renderLocationMenu();

    await pressControl('switch', 'Open for booking');

    expect(api.state.locations[0]?.active).toBe(false);
  });

  it('is deleted after confirmation', async () => {
    await renderLocationMenu();
    await pressButton('Delete location');

    await pressButton('Delete location');

    expect(screen.queryByText('Riverside House')).toBeNull();
    expect(screen.getByText('Riverside House deleted')).toBeOnTheScreen();
  });

  it('is reported as deleted if Retry follows a lost response', async () => {
    const { api } = await renderLocationMenu();
    await pressButton('Delete location');
    await pressWithLostResponse(api, 'Delete location');

    await pressButton('Retry');

    expect(screen.getByText('Riverside House deleted')).toBeOnTheScreen();
  });
});

describe('a floor', () => {
  it('asks for its plan once it is added', async () => {
    await renderLocations();
    await pressButton('Add floor to Riverside House');
    await enterText('Floor name', 'Floor 4');

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Upload the floor plan' })).toBeOnTheScreen();
  });

  it('is added once if Retry follows a lost response', async () => {
    const { api } = await renderLocations();
    await pressButton('Add floor to Canal Works');
    await enterText('Floor name', 'Attic');
    await pressWithLostResponse(api, 'Save');

    await pressButton('Retry');

    expect(api.state.locations[1]?.floors).toMatchObject([{ name: 'Floor 1' }, { name: 'Attic' }]);
  });

  it('moves up the list', async () => {
    await renderLocationMenu();
    await pressButton('Edit and reorder floors');

    await pressButton('Move Floor 3 up');

    expect(screen.getByRole('button', { name: 'Move Floor 2 down' })).toBeDisabled();
  });

  it('is renamed', async () => {
    await renderLocationMenu();
    await pressButton('Edit and reorder floors');
    await pressButton('Edit Floor 2');
    await enterText('Floor name', 'Mezzanine');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Edit Mezzanine' })).toBeOnTheScreen();
  });

  it('is not deleted while it has bookings', async () => {
    const { api } = await renderLocationMenu();
    addBooking(api);
    addBooking(api, { date: '2027-03-02' });
    await pressButton('Edit and reorder floors');
    await pressButton('Edit Floor 2');
    await pressButton('Delete floor');

    await pressButton('Delete floor');

    expect(screen.getByRole('alert')).toHaveTextContent(/^There are still 2 bookings here\./);
  });
});
