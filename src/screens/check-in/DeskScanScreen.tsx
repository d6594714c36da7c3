import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { usePlatform } from '../../platform/platform-context';
import { CameraView } from './CameraView';
import { CheckedInView } from './CheckedInView';
import { ManualEntryView } from './ManualEntryView';
import { ScanOfferSheet } from './ScanOfferSheet';
import { useDeskScan } from './useDeskScan';

type DeskScanScreenProps = StaticScreenProps<{ bookingId?: string } | undefined>;

export function DeskScanScreen({ route }: DeskScanScreenProps): ReactElement {
  const { camera, reportError } = usePlatform();
  const cameraAccess = camera.useCameraAccess();
  const scan = useDeskScan(route.params?.bookingId);
  const [mode, setMode] = useState<'camera' | 'manualEntry' | 'cameraFailed'>('camera');
  const cameraStatus = mode === 'cameraFailed' ? 'unavailable' : cameraAccess.status;

  function startCamera(): void {
    setMode('camera');
    if (cameraStatus === 'undetermined') {
      cameraAccess.requestPermission().catch(handleCameraError);
    }
  }

  function handleCameraError(error: unknown): void {
    reportError(error);
    setMode('cameraFailed');
  }

  if (scan.checkedInBooking) {
    return <CheckedInView booking={scan.checkedInBooking} />;
  }
  return (
    <>
      {mode === 'camera' && cameraStatus === 'granted' ? (
        <CameraView
          scan={scan}
          onManualEntry={() => setMode('manualEntry')}
          onError={handleCameraError}
        />
      ) : (
        <ManualEntryView scan={scan} cameraStatus={cameraStatus} onStartCamera={startCamera} />
      )}
      <ScanOfferSheet
        qrToken={scan.offeredQrToken}
        onBooked={scan.completeCheckIn}
        onClose={() => scan.setOfferedQrToken(null)}
      />
    </>
  );
}
