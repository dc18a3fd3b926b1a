import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useFormField } from '@/hooks/useFormField';

export interface FieldProps extends Omit<TextFieldProps, 'value' | 'error'> {
  name: string;
  /** Applied to the initial value and to every edit, such as a mask. */
  formatText?: (text: string) => string;
  submitOnEnter?: boolean;
}

/** A text field bound to the string `name` of the surrounding form. */
export function Field({
  name,
  formatText = String,
  submitOnEnter = false,
  onChangeText,
  ...props
}: FieldProps): ReactNode {
  const { value, error, setValue, submitForm } = useFormField<string | null | undefined>(name);
  return (
    <TextField
      value={formatText(value ?? '')}
      error={error}
      onChangeText={(text) => {
        setValue(formatText(text));
        onChangeText?.(formatText(text));
      }}
      {...(submitOnEnter && { enterKeyHint: 'done', onSubmitEditing: submitForm })}
      {...props}
    />
  );
}
