import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/buttons/IconButton';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useShareFloorQrLabels } from '../../../hooks/useShareQrLabels';
import { DeskEditor, type DeskEditorProps } from './DeskEditor';
import { FirstPlanPrompt } from './plan-upload/FirstPlanPrompt';
import { ReplacePlanButton } from './plan-upload/ReplacePlanButton';

export function FloorEditor({ floor, savedDesks }: DeskEditorProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const shareQrLabels = useShareFloorQrLabels();
  const hasDesks = savedDesks.length > 0;

  if (floor.planImageUrl === null && !hasDesks) {
    return (
      <Screen>
        <ScreenHeader title={floor.name} />
        <FirstPlanPrompt floorId={floor.id} />
      </Screen>
    );
  }

  const actions = (
    <>
      <ReplacePlanButton floor={floor} hasDesks={hasDesks} />
      <IconButton
        icon={Printer}
        accessibilityLabel={t('floorEditor.code.printFloor')}
        isDisabled={!isOnline || !hasDesks}
        isLoading={shareQrLabels.isPending}
        onPress={() => shareQrLabels.mutate(floor)}
      />
    </>
  );

  return (
    <Screen>
      <ScreenHeader title={floor.name} actions={actions} />
      <DeskEditor floor={floor} savedDesks={savedDesks} />
    </Screen>
  );
}
