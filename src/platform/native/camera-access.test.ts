import { renderHookAsync } from '@testing-library/react-native';
import { useCameraAccess } from './camera-access';

const mockGetDevice = jest.fn();
const mockGetStatus = jest.fn();

jest.mock('react-native-vision-camera', () => ({
  getDefaultCameraDevice: () => mockGetDevice(),
  useCameraPermission: () => ({ status: mockGetStatus() }),
}));

async function readStatus() {
  const { result } = await renderHookAsync(useCameraAccess);
  return result.current.status;
}

beforeEach(() => {
  mockGetDevice.mockResolvedValue({ id: 'back' });
  mockGetStatus.mockReturnValue('authorized');
});

it('reports a camera that a device policy restricts as denied', async () => {
  mockGetStatus.mockReturnValue('restricted');

  expect(await readStatus()).toBe('denied');
});

it('reports a phone without a back camera as unavailable', async () => {
  mockGetDevice.mockResolvedValue(undefined);

  expect(await readStatus()).toBe('unavailable');
});

it('reports a failed device look-up as unavailable', async () => {
  mockGetDevice.mockRejectedValue(new Error('CameraX initialization failed'));

  expect(await readStatus()).toBe('unavailable');
});

it('reports the permission while the device list loads', async () => {
  mockGetDevice.mockReturnValue(new Promise(() => {}));

  expect(await readStatus()).toBe('granted');
});
