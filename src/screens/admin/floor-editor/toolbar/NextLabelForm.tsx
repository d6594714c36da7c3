import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/buttons/Button';
import { FormTextField } from '../../../../components/inputs/FormTextField';
import type { EditorDesk } from '../../../../utils/desk-edits';
import { DESK_LABEL_INPUT, useDeskLabelForm } from '../desk-label-form';

interface NextLabelFormProps {
  initialLabel: string;
  desks: EditorDesk[];
  onSubmit(label: string): void;
}

export function NextLabelForm({ initialLabel, desks, onSubmit }: NextLabelFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useDeskLabelForm(initialLabel, desks);
  const submitForm = handleSubmit(({ label }) => onSubmit(label));

  return (
    <>
      <FormTextField
        {...DESK_LABEL_INPUT}
        control={control}
        name="label"
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
      <Button label={t('common.save')} onPress={submitForm} />
    </>
  );
}
