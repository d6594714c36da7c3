import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type { QrScannerProps } from '../platform';

const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** iOS reads codes with AVFoundation, because ML Kit does not build for Arm simulators. */
export function useQrOutput({ onScan }: Pick<QrScannerProps, 'onScan'>): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      const content = objects.filter(isScannedCode).find(code => code.value)?.value;
      if (content) {
        onScan(content);
      }
    },
  });
}
