import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { TextFieldProps } from '../../../components/inputs/TextField';
import { t } from '../../../i18n/i18n';
import type { EditorDesk } from '../../../utils/desk-edits';
import { isLabelUsed } from '../../../utils/desk-labels';
import { buildTextSchema } from '../text-schema';

const MAX_LABEL_LENGTH = 30;

interface DeskLabelValues {
  label: string;
}

export const DESK_LABEL_INPUT: TextFieldProps = {
  icon: MapPin,
  label: t('floorEditor.desk.label'),
  autoCapitalize: 'characters',
  autoCorrect: false,
  maxLength: MAX_LABEL_LENGTH,
  returnKeyType: 'done',
};

/** A form for one label that none of `otherDesks` has. It resets when `currentLabel` changes. */
export function useDeskLabelForm(
  currentLabel: string,
  otherDesks: EditorDesk[],
): UseFormReturn<DeskLabelValues> {
  const labelSchema = buildTextSchema(t('floorEditor.desk.labelRequired'))
    .custom((label, helpers) =>
      isLabelUsed(label, otherDesks) ? helpers.error('any.invalid') : label,
    )
    .messages({ 'any.invalid': t('errors.deskLabelTaken') });

  return useForm<DeskLabelValues>({
    mode: 'onChange',
    values: { label: currentLabel },
    resolver: joiResolver(Joi.object<DeskLabelValues>({ label: labelSchema })),
    // The tray submits on blur, so refocusing an invalid field would trap the keyboard.
    shouldFocusError: false,
  });
}
