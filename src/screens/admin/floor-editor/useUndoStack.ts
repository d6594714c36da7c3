import { useState } from 'react';
import type { ApiMutation } from '../../../hooks/useApiMutation';
import { getErrorMessage } from '../../../services/http/error-messages';
import { showToast } from '../../../services/toast/toast';
import { affectsDesk, type DeskEdit, type EditorDesk } from '../../../utils/desk-edits';

interface UndoStack {
  canUndo: boolean;
  saveUndoableEdit(edit: DeskEdit, inverseEdit: DeskEdit): void;
  undoLastEdit(): void;
}

export function useUndoStack(
  desks: EditorDesk[],
  editDesks: ApiMutation<DeskEdit, DeskEdit>,
): UndoStack {
  const [inverseEdits, setInverseEdits] = useState<DeskEdit[]>([]);
  // An edit whose desks have since been deleted leaves nothing to undo.
  const lastInverseEdit = inverseEdits.findLast(edit =>
    desks.some(desk => affectsDesk(edit, desk)),
  );

  function saveUndoableEdit(edit: DeskEdit, inverseEdit: DeskEdit): void {
    editDesks.mutate(edit, { onSuccess: () => setInverseEdits(edits => [...edits, inverseEdit]) });
  }

  function removeLastInverseEdit(): void {
    setInverseEdits(edits => edits.filter(edit => edit !== lastInverseEdit));
  }

  function undoLastEdit(): void {
    if (!lastInverseEdit) {
      return;
    }
    editDesks.mutate(lastInverseEdit, {
      onSuccess: removeLastInverseEdit,
      onRefusal: error => {
        // A refused undo must not block the earlier ones.
        removeLastInverseEdit();
        showToast('error', getErrorMessage(error));
      },
    });
  }

  const canUndo = lastInverseEdit !== undefined && !editDesks.isPending;
  return { canUndo, saveUndoableEdit, undoLastEdit };
}
