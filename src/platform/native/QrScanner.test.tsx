import { act, render } from '@testing-library/react-native';
import type { QrScannerProps } from '../platform';
import { QrScanner } from './QrScanner';

const mockCamera = jest.fn();
const mockUseDevice = jest.fn();
const mockUseOutput = jest.fn();

jest.mock('react-native-vision-camera', () => ({
  Camera: (props: object) => mockCamera(props),
  useCameraDevice: () => mockUseDevice(),
  useObjectOutput: (options: { onObjectsScanned: unknown }) =>
    mockUseOutput(options.onObjectsScanned),
  isScannedCode: () => true,
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: (options: { onBarcodeScanned: unknown }) =>
    mockUseOutput(options.onBarcodeScanned),
}));

function renderScanner(props: Partial<QrScannerProps>, device = { hasTorch: true }) {
  mockUseDevice.mockReturnValue(device);
  render(
    <QrScanner isActive isTorchOn={false} onScan={jest.fn()} onError={jest.fn()} {...props} />,
  );
}

function getCameraProps() {
  return mockCamera.mock.lastCall[0];
}

/** iOS names the content `value`, and Android `rawValue`. */
function reportFrame(contents: (string | undefined)[]) {
  const [reportCodes] = mockUseOutput.mock.lastCall;
  reportCodes(contents.map(content => ({ value: content, rawValue: content })));
}

it('reports the first readable code of a frame', () => {
  const onScan = jest.fn();
  renderScanner({ onScan });

  reportFrame([undefined, '7KQ4M2XD9RTB5HWN', 'https://example.com']);

  expect(onScan.mock.calls).toEqual([['7KQ4M2XD9RTB5HWN']]);
});

it('ignores a frame without a code', () => {
  const onScan = jest.fn();
  renderScanner({ onScan });

  reportFrame([]);

  expect(onScan).not.toHaveBeenCalled();
});

it('sets no torch mode before the camera starts', () => {
  renderScanner({ isTorchOn: true });

  expect(getCameraProps().torchMode).toBeUndefined();
});

it('turns the torch on once the camera starts', () => {
  renderScanner({ isTorchOn: true });

  act(() => getCameraProps().onStarted());

  expect(getCameraProps().torchMode).toBe('on');
});

it('sets no torch mode on a camera without a torch', () => {
  renderScanner({ isTorchOn: true }, { hasTorch: false });

  act(() => getCameraProps().onStarted());

  expect(getCameraProps().torchMode).toBeUndefined();
});
