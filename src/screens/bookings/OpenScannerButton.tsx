import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { useIsOnline } from '../../hooks/useIsOnline';

interface OpenScannerButtonProps {
  bookingId: string;
  size: 'large' | 'small';
}

export function OpenScannerButton({ bookingId, size }: OpenScannerButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  return (
    <Button
      label={t('checkIn.action')}
      icon={ScanLine}
      size={size}
      isDisabled={!isOnline}
      onPress={() => navigation.navigate('DeskScan', { bookingId })}
    />
  );
}
