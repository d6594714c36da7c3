import type { ReactElement } from 'react';
import { FormTextField } from '../../../../components/inputs/FormTextField';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import type { EditorDesk } from '../../../../utils/desk-edits';
import { DESK_LABEL_INPUT, useDeskLabelForm } from '../desk-label-form';
import type { DeskEditorState } from '../useDeskEditor';

interface DeskLabelFieldProps {
  desk: EditorDesk;
  editor: DeskEditorState;
}

/** Saves on blur, which the return key and closing the tray both cause. */
export function DeskLabelField({ desk, editor }: DeskLabelFieldProps): ReactElement {
  const isOnline = useIsOnline();
  const otherDesks = editor.desks.filter(({ id }) => id !== desk.id);
  const { control, handleSubmit } = useDeskLabelForm(desk.label, otherDesks);

  const saveLabel = handleSubmit(({ label }) => {
    if (label !== desk.label) {
      editor.updateDesk(desk.id, { label });
    }
  });

  return (
    <FormTextField
      {...DESK_LABEL_INPUT}
      control={control}
      name="label"
      readOnly={!isOnline}
      onBlur={saveLabel}
    />
  );
}
