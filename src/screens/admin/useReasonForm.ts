import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { TextFieldProps } from '../../components/inputs/TextField';
import { MAX_REASON_LENGTH } from '../../constants/text-limits';
import { t } from '../../i18n/i18n';
import { buildTextSchema } from './text-schema';

/** The reason that an administrator gives for a closure or a cancellation. */
export const REASON_INPUT: TextFieldProps = {
  label: t('adminOffice.reason.label'),
  icon: MessageSquareText,
  maxLength: MAX_REASON_LENGTH,
  returnKeyType: 'done',
};

const reasonSchema = buildTextSchema(t('adminOffice.reason.required'));

export function useReasonForm(): UseFormReturn<{ reason: string }> {
  return useForm<{ reason: string }>({
    defaultValues: { reason: '' },
    resolver: joiResolver(Joi.object({ reason: reasonSchema })),
  });
}
