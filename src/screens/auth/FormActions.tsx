import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import type { FormSubmission } from './useAccountForm';

interface FormActionsProps {
  form: FormSubmission;
  label: string;
  variant?: 'primary' | 'danger';
  isDisabled?: boolean;
}

/** The submit button, below any refusal that belongs to no field. */
export function FormActions({ form, ...buttonProps }: FormActionsProps): ReactElement {
  return (
    <>
      {form.refusalMessage !== undefined && <Notice tone="danger" message={form.refusalMessage} />}
      <Button {...buttonProps} isLoading={form.isPending} onPress={form.submitForm} />
    </>
  );
}
