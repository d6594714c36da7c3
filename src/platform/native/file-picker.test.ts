import { launchImageLibrary } from 'react-native-image-picker';
import { filePicker } from './file-picker';

const mockPickFile = jest.fn();

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: { pickFileAsync: () => mockPickFile() } }));

describe('pickPhoto', () => {
  it('appends the photo to a form as a typed file part', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ uri: 'file:///plan.jpg' }] });
    const formData = new FormData();
    const appendSpy = jest.spyOn(formData, 'append').mockImplementation();

    const photo = await filePicker.pickPhoto();
    photo?.appendTo(formData, 'file');

    expect(appendSpy).toHaveBeenCalledWith('file', {
      uri: 'file:///plan.jpg',
      name: 'upload',
      type: 'application/octet-stream',
    });
  });

  it('resolves to null when the user cancels', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

    expect(await filePicker.pickPhoto()).toBeNull();
  });

  it('rejects with the error code when the picker fails', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'permission' });

    await expect(filePicker.pickPhoto()).rejects.toThrow('errorCode=permission');
  });
});

describe('pickDocument', () => {
  it("reports the document's size", async () => {
    mockPickFile.mockResolvedValue({
      canceled: false,
      result: { uri: 'content://plan', size: 2048 },
    });

    expect(await filePicker.pickDocument()).toMatchObject({ sizeBytes: 2048 });
  });

  it('resolves to null when the user cancels', async () => {
    mockPickFile.mockResolvedValue({ canceled: true, result: null });

    expect(await filePicker.pickDocument()).toBeNull();
  });
});
