import { useField, useFormikContext } from 'formik';

interface FormField<Value> {
  value: Value;
  /** Set from the first attempt to submit. An error shown on blur would move the button being pressed. */
  error: string | undefined;
  setValue: (value: Value) => void;
  submitForm: () => void;
}

/** Binds a control to the field `name` of the surrounding form. */
export function useFormField<Value>(name: string): FormField<Value> {
  const { submitCount, isSubmitting, submitForm } = useFormikContext();
  const [, { value, error }, { setValue }] = useField<Value>(name);
  return {
    value,
    error: submitCount > 0 && typeof error === 'string' ? error : undefined,
    setValue: (nextValue) => void setValue(nextValue),
    submitForm: () => {
      if (!isSubmitting) void submitForm();
    },
  };
}
