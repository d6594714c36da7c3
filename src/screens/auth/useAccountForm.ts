import { joiResolver } from '@hookform/resolvers/joi';
import type { ObjectSchema } from 'joi';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { ApiMutation } from '../../hooks/useApiMutation';
import type { ApiError } from '../../services/http/http-errors';
import { getRefusalMessage } from './refusal-messages';

interface AccountFormOptions<Values extends FieldValues> {
  schema: ObjectSchema<Values>;
  defaultValues: DefaultValues<Values>;
  mutation: ApiMutation<unknown, Values>;
  onSuccess?(values: Values): void;
}

export interface FormSubmission {
  submitForm(): void;
  isPending: boolean;
  /** A refusal by the server that belongs to no field. */
  refusalMessage: string | undefined;
}

/** A form that is validated by `schema` and whose values are the request body of `mutation`. */
export function useAccountForm<Values extends FieldValues>({
  schema,
  defaultValues,
  mutation,
  onSuccess,
}: AccountFormOptions<Values>): UseFormReturn<Values> & FormSubmission {
  const form = useForm<Values>({ defaultValues, resolver: joiResolver(schema) });

  function isFormField(name: string): name is Path<Values> {
    return name in defaultValues;
  }

  function showRefusal(error: ApiError): void {
    const field = Object.keys(error.body.fields ?? {}).find(isFormField) ?? 'root';
    form.setError(field, { message: getRefusalMessage(error) }, { shouldFocus: true });
  }

  const submitForm = form.handleSubmit(values => {
    // The return key stays active while the submit button is disabled.
    if (!mutation.isPending) {
      mutation.mutate(values, { onSuccess: () => onSuccess?.(values), onRefusal: showRefusal });
    }
  });

  return {
    ...form,
    submitForm,
    isPending: mutation.isPending,
    refusalMessage: form.formState.errors.root?.message,
  };
}
