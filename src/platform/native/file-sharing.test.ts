import Share from 'react-native-share';
import { shareFile } from './file-sharing';

const mockWrite = jest.fn();

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => ({ uri: `${directory}/${name}`, write: mockWrite })),
}));

const IMAGE = {
  fileName: 'desk.png',
  mimeType: 'image/png',
  content: new Uint8Array([1, 2, 3]).buffer,
};

it('shares the file from the cache directory, without failing on dismissal', async () => {
  await shareFile(IMAGE);

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/desk.png',
    type: 'image/png',
    failOnCancel: false,
  });
});

it('writes the content unchanged', async () => {
  await shareFile(IMAGE);

  expect(mockWrite).toHaveBeenLastCalledWith(new Uint8Array([1, 2, 3]));
});

it('replaces path and URL separators in the file name', async () => {
  await shareFile({ ...IMAGE, fileName: 'A/12#b.png' });

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ url: 'file:///cache/A-12-b.png' }),
  );
});
