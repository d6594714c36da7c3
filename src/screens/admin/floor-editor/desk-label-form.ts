import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { TextFieldProps } from '../../../components/inputs/TextField';
import { t } from '../../../i18n/i18n';
import type { EditorDesk } from '../../../utils/desk-edits';
import { isLabelUsed } from '../../../utils/desk-labels';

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

/** A form for one label that none of `otherDesks` has. */
export function useDeskLabelForm(
  initialLabel: string,
  otherDesks: EditorDesk[],
): UseFormReturn<DeskLabelValues> {
  const labelSchema = Joi.string()
    .trim()
    .custom((label, helpers) =>
      isLabelUsed(label, otherDesks) ? helpers.error('any.invalid') : label,
    )
    .messages({
      'string.empty': t('floorEditor.desk.labelRequired'),
      'any.invalid': t('errors.deskLabelTaken'),
    });

  return useForm<DeskLabelValues>({
    mode: 'onChange',
    defaultValues: { label: initialLabel },
    resolver: joiResolver(Joi.object<DeskLabelValues>({ label: labelSchema })),
    // The tray submits on blur, so refocusing an invalid field would trap the keyboard.
    shouldFocusError: false,
  });
}
