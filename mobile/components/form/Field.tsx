import type { ReactNode, RefObject } from 'react';
import type { TextInput } from 'react-native';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useFormField } from '@/hooks/useFormField';

export interface FieldProps extends Omit<TextFieldProps, 'value' | 'error'> {
  name: string;
  /** Applied to the initial value and to every edit, such as a mask. */
  formatText?: (text: string) => string;
  submitOnEnter?: boolean;
  /** The field that the keyboard's Next key moves to. */
  nextFieldRef?: RefObject<TextInput | null>;
}

/** A text field bound to the string `name` of the surrounding form. */
export function Field({
  name,
  formatText = String,
  submitOnEnter = false,
  nextFieldRef,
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
      {...(nextFieldRef && {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => nextFieldRef.current?.focus(),
      })}
      {...props}
    />
  );
}
