import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import type { CameraAccess } from '../../platform/platform';
import { usePlatform } from '../../platform/platform-context';

const STATUS_APPEARANCES = {
  granted: { icon: QrCode, tone: 'success' },
  undetermined: { icon: Camera, tone: 'success' },
  denied: { icon: CameraOff, tone: 'warning' },
  unavailable: { icon: CameraOff, tone: 'warning' },
} as const;

interface CameraStatusMessageProps {
  status: CameraAccess['status'];
  onStartCamera(): void;
}

export function CameraStatusMessage({
  status,
  onStartCamera,
}: CameraStatusMessageProps): ReactElement {
  const { t } = useTranslation();
  const { openSystemSettings } = usePlatform();

  return (
    <StatusMessage
      {...STATUS_APPEARANCES[status]}
      title={t(`checkIn.camera.${status}.title`)}
      description={t(`checkIn.camera.${status}.description`)}
      action={
        status !== 'unavailable' && (
          <Button
            variant={status === 'undetermined' ? 'primary' : 'secondary'}
            size="small"
            label={t(`checkIn.camera.${status}.action`)}
            onPress={status === 'denied' ? openSystemSettings : onStartCamera}
          />
        )
      }
    />
  );
}
