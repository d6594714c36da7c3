import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatusMessage } from '../../../../components/feedback/StatusMessage';
import { ScrollContent } from '../../../../components/layout/ScrollContent';
import { PlanUploadControls } from './PlanUploadControls';
import { usePlanUpload } from './usePlanUpload';

interface FirstPlanPromptProps {
  floorId: string;
}

export function FirstPlanPrompt({ floorId }: FirstPlanPromptProps): ReactElement {
  const { t } = useTranslation();
  const upload = usePlanUpload(floorId);

  return (
    <ScrollContent>
      <View style={styles.message}>
        <StatusMessage
          icon={MapIcon}
          title={t('floorEditor.plan.emptyTitle')}
          description={t('floorEditor.plan.emptyDescription')}
        />
      </View>
      <PlanUploadControls upload={upload} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, justifyContent: 'center' },
});
