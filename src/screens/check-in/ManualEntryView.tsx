import { joiResolver } from '@hookform/resolvers/joi';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { FormTextField } from '../../components/inputs/FormTextField';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { CameraAccess } from '../../platform/platform';
import { spacing } from '../../themes/dimensions';
import type { Schema } from '../../types/api';
import { CameraStatusMessage } from './CameraStatusMessage';
import { ScanNotice } from './ScanNotice';
import { deskCodeSchema } from './desk-code-schema';
import type { DeskScan } from './useDeskScan';

interface ManualEntryViewProps {
  scan: DeskScan;
  cameraStatus: CameraAccess['status'];
  onStartCamera(): void;
}

export function ManualEntryView({
  scan,
  cameraStatus,
  onStartCamera,
}: ManualEntryViewProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { control, handleSubmit } = useForm<Schema<'CheckInRequest'>>({
    defaultValues: { qrToken: '' },
    resolver: joiResolver(deskCodeSchema),
  });
  const needsPermission = cameraStatus === 'undetermined' || cameraStatus === 'denied';

  const submitForm = handleSubmit(({ qrToken }) => {
    Keyboard.dismiss();
    scan.submitCode(qrToken);
  });

  return (
    <Screen hasOfflineBanner={false}>
      <ScreenHeader title={t('checkIn.title')} dismissVariant="close" />
      <ScrollContent
        footer={
          <>
            <ScanNotice scan={scan} />
            <Button
              variant={cameraStatus === 'undetermined' ? 'secondary' : 'primary'}
              label={t('checkIn.action')}
              isDisabled={!isOnline}
              isLoading={scan.isPending}
              onPress={submitForm}
            />
          </>
        }
      >
        <View style={styles.cameraStatus}>
          <CameraStatusMessage status={cameraStatus} onStartCamera={onStartCamera} />
        </View>
        <FormTextField
          control={control}
          name="qrToken"
          icon={KeyboardIcon}
          label={t(`checkIn.deskCode.${needsPermission ? 'alternativeLabel' : 'label'}`)}
          placeholder={t('checkIn.deskCode.placeholder')}
          hint={t('checkIn.deskCode.hint')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          autoFocus={cameraStatus === 'granted'}
          returnKeyType="go"
          onSubmitEditing={isOnline && !scan.isPending ? submitForm : undefined}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cameraStatus: { paddingVertical: '6%', paddingHorizontal: spacing.sm },
});
