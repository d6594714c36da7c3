import { screen } from '@testing-library/react-native';
import { createEditorApi, renderFloorEditor } from '../../../../../test/floor-editor';
import { pressButton } from '../../../../../test/interactions';

it('counts a partly filled page', async () => {
  await renderFloorEditor();

  await pressButton('Print desk stickers');

  expect(screen.getByText('1 page')).toBeOnTheScreen();
});

it('warns of a label that the stickers cannot show', async () => {
  const api = createEditorApi();
  api.state.desks[0]!.label = 'โต๊ะ-3';
  await renderFloorEditor(api);

  await pressButton('Print desk stickers');

  expect(screen.getByText(/^Some letters in “โต๊ะ-3” will print as/)).toBeOnTheScreen();
});
