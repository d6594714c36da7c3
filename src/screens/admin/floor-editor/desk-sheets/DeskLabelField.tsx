import { useEffect, useEffectEvent, type ReactElement } from 'react';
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
  const { control, formState, handleSubmit, reset } = useDeskLabelForm(desk.label, otherDesks);
  const { isDirty } = formState;

  const saveLabel = handleSubmit(values => {
    if (isDirty) {
      reset(values);
      editor.updateDesk(desk.id, values);
    }
  });

  // A focused input gets no blur event when it unmounts, such as when the editor is left.
  const saveOnUnmount = useEffectEvent(() => void saveLabel());
  useEffect(() => () => saveOnUnmount(), []);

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
