import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlatform } from '../../platform/platform-context';
import { ThemeContext } from '../../themes/theme';
import { CameraOverlay } from './CameraOverlay';
import { CameraScrim } from './CameraScrim';
import type { DeskScan } from './useDeskScan';
import { useScanFilter } from './useScanFilter';

interface CameraViewProps {
  scan: DeskScan;
  onManualEntry(): void;
  onError(error: Error): void;
}

export function CameraView({ scan, onManualEntry, onError }: CameraViewProps): ReactElement {
  const { t } = useTranslation();
  const { QrScanner } = usePlatform().camera;
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isPaused = !isOnline || scan.isPending || scan.offeredQrToken !== null;
  const handleFrame = useScanFilter(isPaused, scan.submitCode);

  return (
    <ThemeContext value="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      <Screen hasOfflineBanner={false}>
        <View style={StyleSheet.absoluteFill}>
          <QrScanner
            isActive={isFocused && isAppActive}
            isTorchOn={isTorchOn}
            onScan={handleFrame}
            onError={onError}
          />
          <CameraScrim />
        </View>
        <ScreenHeader
          title={t('checkIn.title')}
          dismissVariant="close"
          actions={
            <IconButton
              icon={Flashlight}
              variant={isTorchOn ? 'active' : 'plain'}
              accessibilityLabel={t(
                isTorchOn ? 'checkIn.scanner.torchOff' : 'checkIn.scanner.torchOn',
              )}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          }
        />
        <CameraOverlay scan={scan} onManualEntry={onManualEntry} />
      </Screen>
    </ThemeContext>
  );
}
