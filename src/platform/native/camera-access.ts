import { useEffect, useState } from 'react';
import {
  getDefaultCameraDevice,
  useCameraPermission,
  type PermissionStatus as CameraPermissionStatus,
} from 'react-native-vision-camera';
import type { CameraAccess, PermissionStatus } from '../platform';

const PERMISSION_STATUSES: Record<CameraPermissionStatus, PermissionStatus> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

export function useCameraAccess(): CameraAccess {
  const permission = useCameraPermission();
  // `useCameraDevice` cannot tell a missing camera from a device list that is still loading.
  const [isCameraMissing, setIsCameraMissing] = useState(false);

  useEffect(() => {
    getDefaultCameraDevice('back').then(
      device => setIsCameraMissing(!device),
      () => setIsCameraMissing(true),
    );
  }, []);

  return {
    status: isCameraMissing ? 'unavailable' : PERMISSION_STATUSES[permission.status],
    async requestPermission() {
      await permission.requestPermission();
    },
  };
}
