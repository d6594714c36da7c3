import { useState } from 'react';
import { useCountDeskBookings } from '../../../../hooks/useAdminDesks';
import type { EditorDesk } from '../../../../utils/desk-edits';
import type { DeskEditorState } from '../useDeskEditor';

export interface DeskDisabling {
  isCounting: boolean;
  /** Set while the administrator decides whether to cancel the desk's bookings. */
  confirmation?: { desk: EditorDesk; cancellableCount: number };
  /** Applies at once, unless disabling would cancel bookings. */
  setDeskEnabled(desk: EditorDesk, isEnabled: boolean): void;
  confirmDisabling(): void;
  dismissConfirmation(): void;
}

export function useDeskDisabling({ updateDesk }: DeskEditorState): DeskDisabling {
  const countBookings = useCountDeskBookings();
  const [confirmation, setConfirmation] = useState<DeskDisabling['confirmation']>();
  const dismissConfirmation = (): void => setConfirmation(undefined);

  function setDeskEnabled(desk: EditorDesk, isEnabled: boolean): void {
    if (isEnabled) {
      updateDesk(desk.id, { enabled: true });
      return;
    }
    countBookings.mutate(desk.id, {
      onSuccess: ({ cancellableCount }) =>
        cancellableCount === 0
          ? updateDesk(desk.id, { enabled: false })
          : setConfirmation({ desk, cancellableCount }),
    });
  }

  function confirmDisabling(): void {
    if (confirmation) {
      updateDesk(confirmation.desk.id, { enabled: false });
    }
    dismissConfirmation();
  }

  const isCounting = countBookings.isPending;
  return { isCounting, confirmation, setDeskEnabled, confirmDisabling, dismissConfirmation };
}
