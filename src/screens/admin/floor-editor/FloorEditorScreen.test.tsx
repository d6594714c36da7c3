import { screen } from '@testing-library/react-native';
import { createEditorApi, EDITOR_ROUTE } from '../../../../test/floor-editor';
import { pressButton } from '../../../../test/interactions';
import { renderApp } from '../../../../test/render-app';
import type { Schema } from '../../../types/api';

const PLAN_FILE = { sizeBytes: 1_000, appendTo: jest.fn() };

async function renderFloor(fields: Partial<Schema<'Floor'>>) {
  const api = createEditorApi();
  Object.assign(api.state.locations[0]!.floors[0]!, fields);
  if (fields.planImageUrl === null) {
    api.state.desks = [];
  }
  const app = await renderApp({ api, userId: 'ada', route: EDITOR_ROUTE });
  return { api, filePicker: app.platform.filePicker };
}

it('says when the floor no longer exists', async () => {
  await renderFloor({ id: 'another-floor' });

  expect(screen.getByText('This floor was deleted')).toBeOnTheScreen();
});

describe('the first plan', () => {
  it.each([
    ['Choose a file', 'pickDocument'],
    ['Choose a photo', 'pickPhoto'],
  ] as const)('opens the editor after "%s"', async (buttonName, pickerMethod) => {
    const { filePicker } = await renderFloor({ planImageUrl: null });
    filePicker[pickerMethod].mockResolvedValue(PLAN_FILE);

    await pressButton(buttonName);

    expect(screen.getByRole('button', { name: 'Next label: A-01' })).toBeOnTheScreen();
  });

  it('shows progress during the upload', async () => {
    const { api, filePicker } = await renderFloor({ planImageUrl: null });
    filePicker.pickDocument.mockResolvedValue(PLAN_FILE);
    api.switches.delayMs = 1_000;

    await pressButton('Choose a file');

    expect(screen.getByRole('progressbar', { name: 'Uploading the plan…' })).toBeOnTheScreen();
  });

  it('refuses a file over 25 MB', async () => {
    const { filePicker } = await renderFloor({ planImageUrl: null });
    filePicker.pickDocument.mockResolvedValue({ ...PLAN_FILE, sizeBytes: 30_000_000 });

    await pressButton('Choose a file');

    expect(screen.getByRole('alert')).toHaveTextContent(/^That file is over 25 MB\./);
  });

  it('shows no error when the picker is cancelled', async () => {
    const { filePicker } = await renderFloor({ planImageUrl: null });
    filePicker.pickDocument.mockResolvedValue(null);

    await pressButton('Choose a file');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

it.each([
  [1100, 'Plan replaced'],
  [500, 'This plan is a different shape'],
])('replacing a 1000 × %i plan with a 2000 × 2200 one says "%s"', async (planHeight, message) => {
  const { filePicker } = await renderFloor({ planWidth: 1000, planHeight });
  filePicker.pickDocument.mockResolvedValue(PLAN_FILE);
  await pressButton('Replace the plan');

  await pressButton('Choose a file');

  expect(screen.getByText(message)).toBeOnTheScreen();
});
