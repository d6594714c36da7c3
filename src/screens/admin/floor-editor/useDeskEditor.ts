import { useState } from 'react';
import { useOptimisticDesks } from '../../../hooks/useAdminDesks';
import { usePlatform } from '../../../platform/platform-context';
import type { DeskChanges, DeskEdit, EditorDesk } from '../../../utils/desk-edits';
import { findUnusedLabel } from '../../../utils/desk-labels';
import type { DeskPlacement } from '../../../utils/desk-rows';
import type { Point } from '../../../utils/plan-geometry';
import { useUndoStack } from './useUndoStack';

const DEFAULT_FIRST_LABEL = 'A-01';

export interface DeskEditorState {
  desks: EditorDesk[];
  nextLabel: string;
  canUndo: boolean;
  setNextLabel(label: string): void;
  addDesks(placements: DeskPlacement[]): void;
  moveDesk(desk: EditorDesk, destination: Point): void;
  updateDesk(deskId: string, changes: DeskChanges): void;
  undoLastEdit(): void;
}

export function useDeskEditor(floorId: string, savedDesks: EditorDesk[]): DeskEditorState {
  const platform = usePlatform();
  const { desks, editDesks } = useOptimisticDesks(floorId, savedDesks);
  const { canUndo, saveUndoableEdit, undoLastEdit } = useUndoStack(desks, editDesks);
  const [startLabel, setStartLabel] = useState(savedDesks.at(-1)?.label ?? DEFAULT_FIRST_LABEL);

  function addDesks(placements: DeskPlacement[]): void {
    const newDesks = placements.map(placement => ({
      ...placement,
      id: platform.createUuid(),
      enabled: true,
      amenities: [],
    }));
    platform.haptics.playSelection();
    saveUndoableEdit(
      { type: 'add', desks: newDesks },
      { type: 'delete', deskIds: newDesks.map(desk => desk.id) },
    );
  }

  function moveDesk(desk: EditorDesk, destination: Point): void {
    saveUndoableEdit(buildMoveEdit(desk.id, destination), buildMoveEdit(desk.id, desk));
  }

  function updateDesk(deskId: string, changes: DeskChanges): void {
    editDesks.mutate({ type: 'update', deskId, changes });
    if (changes.label !== undefined) {
      setStartLabel(changes.label);
    }
  }

  return {
    desks,
    nextLabel: findUnusedLabel(startLabel, desks),
    canUndo,
    setNextLabel: setStartLabel,
    addDesks,
    moveDesk,
    updateDesk,
    undoLastEdit,
  };
}

function buildMoveEdit(deskId: string, { x, y }: Point): DeskEdit {
  return { type: 'update', deskId, changes: { x, y } };
}
