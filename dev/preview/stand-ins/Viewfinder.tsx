import type { AxiosInstance } from 'axios';
import {
  useEffect,
  useEffectEvent,
  useSyncExternalStore,
  type CSSProperties,
  type ReactElement,
} from 'react';
import QRCode from 'react-native-qrcode-svg';
import type { QrScannerProps } from '../../../src/platform/platform';
import { DeskChooser } from './DeskChooser';
import { visibleCode } from './camera';

// A camera reports the same code in consecutive frames.
const FRAME_DELAYS_MS = [0, 30, 60];
const QR_CODE_SIZE = 120;

interface ViewfinderProps extends QrScannerProps {
  httpClient: AxiosInstance;
}

export function Viewfinder({
  isActive,
  isTorchOn,
  onScan,
  httpClient,
}: ViewfinderProps): ReactElement {
  const code = useSyncExternalStore(visibleCode.subscribe, visibleCode.getValue);
  const reportFrame = useEffectEvent(() => {
    if (isActive && code) {
      onScan(code.content);
    }
  });

  useEffect(() => {
    const timers = FRAME_DELAYS_MS.map(delayMs => setTimeout(() => reportFrame(), delayMs));
    return () => timers.forEach(clearTimeout);
  }, [code]);

  useEffect(() => () => visibleCode.setValue(null), []);

  return (
    <div style={{ ...viewfinderStyle, filter: isTorchOn ? 'brightness(1.4)' : undefined }}>
      {code && (
        <div style={labelStyle}>
          <QRCode value={code.content} size={QR_CODE_SIZE} />
        </div>
      )}
      {isActive && (
        <DeskChooser
          httpClient={httpClient}
          onChoose={content => visibleCode.setValue({ content })}
        />
      )}
    </div>
  );
}

const viewfinderStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  background: 'radial-gradient(ellipse at 50% 44%, #62553f, #17140f 70%)',
};

const labelStyle: CSSProperties = {
  position: 'absolute',
  top: '44%',
  left: '50%',
  display: 'flex',
  padding: 16,
  borderRadius: 12,
  background: 'white',
  transform: 'translate(-50%, -50%) rotate(-4deg)',
};
