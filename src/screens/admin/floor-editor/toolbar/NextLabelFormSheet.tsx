import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/buttons/Button';
import { FormTextField } from '../../../../components/inputs/FormTextField';
import { FormSheet } from '../../../../components/sheets/FormSheet';
import type { EditorDesk } from '../../../../utils/desk-edits';
import { DESK_LABEL_INPUT, useDeskLabelForm } from '../desk-label-form';

interface NextLabelFormSheetProps {
  isOpen: boolean;
  initialLabel: string;
  desks: EditorDesk[];
  onSubmit(label: string): void;
  onClose(): void;
}

export function NextLabelFormSheet({
  isOpen,
  initialLabel,
  desks,
  onSubmit,
  onClose,
}: NextLabelFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useDeskLabelForm(initialLabel, desks);
  const submitForm = form.handleSubmit(({ label }) => onSubmit(label));

  return (
    <FormSheet
      isOpen={isOpen}
      form={form}
      title={t('floorEditor.nextLabel.title')}
      subtitle={t('floorEditor.nextLabel.subtitle')}
      onClose={onClose}
    >
      <FormTextField
        {...DESK_LABEL_INPUT}
        control={form.control}
        name="label"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
      <Button label={t('common.save')} onPress={submitForm} />
    </FormSheet>
  );
}
