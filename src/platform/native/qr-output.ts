import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { QrScannerProps } from '../platform';

// A new array on each render would create a new output and restart the camera.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** Android reads codes with ML Kit, which package.json excludes from the iOS build. */
export function useQrOutput({
  onScan,
  onError,
}: Pick<QrScannerProps, 'onScan' | 'onError'>): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      const content = barcodes.find(barcode => barcode.rawValue)?.rawValue;
      if (content) {
        onScan(content);
      }
    },
    onError,
  });
}
