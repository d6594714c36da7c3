import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FloorPlan } from '../../../components/floor-plan/FloorPlan';
import type { PlanPin } from '../../../components/floor-plan/floor-plan-types';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { spacing } from '../../../themes/dimensions';
import type { Schema } from '../../../types/api';
import type { EditorDesk } from '../../../utils/desk-edits';
import type { Point } from '../../../utils/plan-geometry';
import { EditorHint } from './EditorHint';
import { DeskSheets } from './desk-sheets/DeskSheets';
import { EditorToolbar } from './toolbar/EditorToolbar';
import { useDeskEditor } from './useDeskEditor';
import { useRowDraft } from './useRowDraft';

// The height of the desk tray, less that of the toolbar behind it.
const DESK_TRAY_OVERLAP = 240;

export interface DeskEditorProps {
  floor: Schema<'Floor'>;
  savedDesks: EditorDesk[];
}

export function DeskEditor({ floor, savedDesks }: DeskEditorProps): ReactElement {
  const isOnline = useIsOnline();
  const editor = useDeskEditor(floor.id, savedDesks);
  const row = useRowDraft(editor);
  // The id outlasts the selection, so that the tray keeps its desk while it closes.
  const [trayDeskId, setTrayDeskId] = useState<string>();
  const [isTrayOpen, setIsTrayOpen] = useState(false);

  const trayDesk = editor.desks.find(desk => desk.id === trayDeskId);
  const selectedDeskId = isTrayOpen ? trayDesk?.id : undefined;
  const isAddingRows = row.step !== 'inactive';
  const pins = useMemo(
    () => [...editor.desks.map(buildPin), ...row.previewPins],
    [editor.desks, row.previewPins],
  );

  function selectDesk(deskId: string): void {
    setTrayDeskId(deskId);
    setIsTrayOpen(true);
  }

  function handlePlanPress(point: Point): void {
    if (isAddingRows) {
      row.setEndpoint(point);
    } else if (selectedDeskId) {
      setIsTrayOpen(false);
    } else if (isOnline) {
      editor.addDesks([{ ...point, label: editor.nextLabel }]);
    }
  }

  function handlePinMove(pinId: string, point: Point): void {
    const desk = editor.desks.find(({ id }) => id === pinId);
    if (desk) {
      editor.moveDesk(desk, point);
    } else {
      row.movePin(pinId, point);
    }
  }

  return (
    <>
      <EditorHint row={row} />
      <FloorPlan
        floor={floor}
        pins={pins}
        selectedPinIds={selectedDeskId ? [selectedDeskId] : []}
        focusedPinId={selectedDeskId}
        bottomInset={selectedDeskId ? DESK_TRAY_OVERLAP : 0}
        onPressPin={isAddingRows ? undefined : selectDesk}
        onPressPlan={handlePlanPress}
        onMovePin={isOnline ? handlePinMove : undefined}
        style={styles.plan}
      />
      <EditorToolbar editor={editor} row={row} onSelectDesk={selectDesk} />
      {trayDesk && (
        <DeskSheets
          isOpen={isTrayOpen}
          floor={floor}
          desk={trayDesk}
          editor={editor}
          onClose={() => setIsTrayOpen(false)}
        />
      )}
    </>
  );
}

function buildPin({ id, label, x, y, enabled }: EditorDesk): PlanPin {
  return { id, label, x, y, variant: enabled ? 'free' : 'disabled' };
}

const styles = StyleSheet.create({
  plan: { marginHorizontal: spacing.sm },
});
