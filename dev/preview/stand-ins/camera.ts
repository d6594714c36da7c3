import { useSyncExternalStore } from 'react';
import type { CameraAccess } from '../../../src/platform/platform';
import { createObservable } from './observable';

export const cameraStatus = createObservable<CameraAccess['status']>('granted');
/** The QR code in front of the camera. Each scan is a new object, so a code can be scanned twice. */
export const visibleCode = createObservable<{ content: string } | null>(null);

async function requestPermission(): Promise<void> {
  if (cameraStatus.getValue() === 'undetermined') {
    cameraStatus.setValue('granted');
  }
}

export function useCameraAccess(): CameraAccess {
  const status = useSyncExternalStore(cameraStatus.subscribe, cameraStatus.getValue);
  return { status, requestPermission };
}
