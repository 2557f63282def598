import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type Mode,
  useForm,
} from 'react-hook-form';
import { z } from 'zod/v3';

import { describeFailure, getFailure, isConnectionError } from '../api/errors';
import { describeValidationIssue } from '../i18n/validation';

z.setErrorMap((issue, { data }) => ({ message: describeValidationIssue(issue, data) }));

interface AppFormOptions<Input extends FieldValues, Output extends FieldValues> {
  schema: z.ZodType<Output, z.ZodTypeDef, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** When a field is first validated. By default that is on submit. */
  mode?: Mode;
  /** A field that can be scrolled out of view. Its error becomes the `errorMessage`. */
  footerErrorField?: FieldPath<NoInfer<Input>>;
  onSubmit(values: Output): Promise<unknown> | void;
}

export interface FormSubmission {
  submit(): Promise<void>;
  isSubmitting: boolean;
  hasUnsavedChanges: boolean;
  /** The reason of a failed submission that no field shows. */
  errorMessage: string | undefined;
  hasLostConnection: boolean;
}

/** A form that validates with `schema`, and shows a refusal at the field that the server names. */
export function useAppForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  mode = 'onSubmit',
  footerErrorField,
  onSubmit,
}: AppFormOptions<Input, Output>) {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
    mode,
  });
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = form.formState;

  async function submitValues(values: Output): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      const failure = getFailure(error);
      const field = failure.params.field as FieldPath<Input> | undefined;
      const isFormField = field && form.getValues(field) !== undefined;
      form.setError(
        isFormField ? field : 'root',
        {
          type: isConnectionError(error) ? 'connection' : 'server',
          message: describeFailure(failure),
        },
        { shouldFocus: true },
      );
    }
  }

  const footerError =
    footerErrorField && form.getFieldState(footerErrorField, form.formState).error;
  const submission: FormSubmission = {
    submit: () => form.handleSubmit(submitValues)(),
    isSubmitting,
    hasUnsavedChanges: isDirty && !isSubmitting && !isSubmitSuccessful,
    errorMessage: (errors.root ?? footerError)?.message,
    hasLostConnection: errors.root?.type === 'connection',
  };
  return { form, control: form.control, submission };
}
