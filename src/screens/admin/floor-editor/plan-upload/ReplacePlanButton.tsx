import ImageUp from 'lucide-react-native/icons/image-up';
import Scaling from 'lucide-react-native/icons/scaling';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/buttons/Button';
import { IconButton } from '../../../../components/buttons/IconButton';
import { StatusMessage } from '../../../../components/feedback/StatusMessage';
import { Sheet } from '../../../../components/sheets/Sheet';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { showToast } from '../../../../services/toast/toast';
import type { Schema } from '../../../../types/api';
import { getAspectRatio } from '../../../../utils/plan-geometry';
import { PlanUploadControls } from './PlanUploadControls';
import { usePlanUpload } from './usePlanUpload';

const ASPECT_RATIO_TOLERANCE = 0.01;

interface ReplacePlanButtonProps {
  floor: Schema<'Floor'>;
  hasDesks: boolean;
}

export function ReplacePlanButton({ floor, hasDesks }: ReplacePlanButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [sheet, setSheet] = useState<'upload' | 'shapeWarning' | null>(null);

  const upload = usePlanUpload(floor.id, updatedFloor => {
    const ratioChange = Math.abs(getAspectRatio(updatedFloor) / getAspectRatio(floor) - 1);
    if (hasDesks && ratioChange > ASPECT_RATIO_TOLERANCE) {
      setSheet('shapeWarning');
    } else {
      setSheet(null);
      showToast('success', t('floorEditor.plan.replaced'));
    }
  });

  function closeSheet(): void {
    upload.clearError();
    setSheet(null);
  }

  return (
    <>
      <IconButton
        icon={ImageUp}
        accessibilityLabel={t('floorEditor.plan.replace')}
        isDisabled={!isOnline}
        isLoading={upload.isUploading}
        onPress={() => setSheet('upload')}
      />
      <Sheet
        // An error reopens a sheet that was dismissed during the upload.
        isOpen={sheet === 'upload' || upload.errorMessage !== undefined}
        title={t('floorEditor.plan.replace')}
        subtitle={t('floorEditor.plan.replaceSubtitle')}
        onClose={closeSheet}
      >
        <PlanUploadControls upload={upload} />
      </Sheet>
      <Sheet
        isOpen={sheet === 'shapeWarning'}
        footer={<Button label={t('floorEditor.plan.checkDesks')} onPress={closeSheet} />}
        onClose={closeSheet}
      >
        <StatusMessage
          icon={Scaling}
          tone="warning"
          title={t('floorEditor.plan.shapeChangedTitle')}
          description={t('floorEditor.plan.shapeChangedDescription')}
        />
      </Sheet>
    </>
  );
}
