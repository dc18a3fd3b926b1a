import type { ErrorCode } from '@freguesia/core/api/errors';
import { useFormik, type FormikContextType, type FormikHelpers, type FormikValues } from 'formik';
import type { z } from 'zod';
import { getApiError, getErrorMessage } from '@/lib/errors';
import { getFormErrors, PARSE_OPTIONS } from '@/lib/validation';

interface FormOptions<Values, Output> {
  initialValues: Values;
  schema: z.ZodType<Output>;
  /** Converts the form's values to the schema's input. Keep the field names, which locate the errors. */
  toInput?: (values: Values) => unknown;
  /** Receives the schema's output. What it throws is shown by `SubmitButton`. */
  onSubmit: (output: Output, helpers: FormikHelpers<Values>) => unknown;
  /** API errors to show beside a field instead, such as `{ email_taken: 'email' }`. */
  errorFields?: Partial<Record<ErrorCode, string>>;
  enableReinitialize?: boolean;
}

/** A Formik form validated by a zod schema. Pass the result to `FormikProvider`. */
export function useForm<Values extends FormikValues, Output>({
  schema,
  toInput = (values) => values,
  onSubmit,
  errorFields,
  ...options
}: FormOptions<Values, Output>): FormikContextType<Values> {
  return useFormik<Values>({
    ...options,
    validate: (values) => getFormErrors<Values>(schema, toInput(values)),
    onSubmit: async (values, helpers) => {
      helpers.setStatus(undefined);
      try {
        await onSubmit(schema.parse(toInput(values), PARSE_OPTIONS), helpers);
      } catch (error) {
        const code = getApiError(error)?.code;
        const fieldName = code && errorFields?.[code];
        if (fieldName) helpers.setFieldError(fieldName, getErrorMessage(error));
        else helpers.setStatus(getErrorMessage(error));
      }
    },
  });
}
