import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import type { QrScannerProps } from '../platform';
import { useQrOutput } from './qr-output';

export function QrScanner({
  isActive,
  isTorchOn,
  onScan,
  onError,
}: QrScannerProps): ReactElement | null {
  const device = useCameraDevice('back');
  const qrOutput = useQrOutput({ onScan, onError });
  const [isRunning, setIsRunning] = useState(false);
  if (!device) {
    return null;
  }

  // Android rejects any torch mode, even "off", while the camera is stopped or has no torch.
  const canSetTorch = isActive && isRunning && device.hasTorch;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[qrOutput]}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}
