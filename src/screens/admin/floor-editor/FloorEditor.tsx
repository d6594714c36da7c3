import type { ReactElement } from 'react';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { DeskEditor, type DeskEditorProps } from './DeskEditor';
import { FirstPlanPrompt } from './plan-upload/FirstPlanPrompt';
import { ReplacePlanButton } from './plan-upload/ReplacePlanButton';
import { PrintLabelsButton } from './qr-labels/PrintLabelsButton';

export function FloorEditor({ floor, savedDesks }: DeskEditorProps): ReactElement {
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
      <PrintLabelsButton floor={floor} deskCount={savedDesks.length} />
    </>
  );

  return (
    <Screen>
      <ScreenHeader title={floor.name} actions={actions} />
      <DeskEditor floor={floor} savedDesks={savedDesks} />
    </Screen>
  );
}
