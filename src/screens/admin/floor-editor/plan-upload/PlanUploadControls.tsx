import FileUp from 'lucide-react-native/icons/file-up';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/buttons/Button';
import { Notice } from '../../../../components/feedback/Notice';
import { ProgressBar } from '../../../../components/feedback/ProgressBar';
import { Card } from '../../../../components/lists/Card';
import { Typography } from '../../../../components/typography/Typography';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { spacing } from '../../../../themes/dimensions';
import type { PlanUpload } from './usePlanUpload';

interface PlanUploadControlsProps {
  upload: PlanUpload;
}

export function PlanUploadControls({ upload }: PlanUploadControlsProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (upload.isUploading) {
    const status = t(`floorEditor.plan.${upload.sentFraction < 1 ? 'uploading' : 'preparing'}`);
    return (
      <Card style={styles.controls}>
        <Typography variant="bodyStrong">{status}</Typography>
        <ProgressBar fraction={upload.sentFraction} accessibilityLabel={status} />
      </Card>
    );
  }
  return (
    <View style={styles.controls}>
      {upload.errorMessage !== undefined && <Notice tone="danger" message={upload.errorMessage} />}
      <Button
        icon={FileUp}
        label={t('floorEditor.plan.chooseFile')}
        isDisabled={!isOnline}
        onPress={() => upload.pickAndUpload('pickDocument')}
      />
      <Button
        variant="secondary"
        icon={Images}
        label={t('floorEditor.plan.choosePhoto')}
        isDisabled={!isOnline}
        onPress={() => upload.pickAndUpload('pickPhoto')}
      />
      <Typography variant="caption" color="textMuted" align="center">
        {t('floorEditor.plan.formats')}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md },
});
