import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '@/constants/theme';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  error?: string;
  hint?: string;
  prefix?: string;
  /** Shown inside the field, after the text: a unit or an icon button. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

function getStateClasses(hasError: boolean, isFocused: boolean): string {
  if (hasError) return 'border-b-2 border-danger bg-brand-soft';
  return isFocused ? 'border-b-2 border-brand bg-field' : 'border-b border-brand bg-field pb-px';
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="small" tone="danger">
      {message}
    </Text>
  );
}

/** A labelled input. A multiline one with `maxLength` shows a counter. In a form, use `Field`. */
export function TextField({
  label,
  accessibilityLabel = label,
  error,
  hint,
  prefix,
  trailing,
  className = '',
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const { multiline, maxLength, value } = props;
  return (
    <View className={`gap-1.5 ${className}`}>
      <View className="flex-row items-end gap-2">
        <Text aria-hidden variant="label" className="flex-1">
          {label}
        </Text>
        {multiline && maxLength !== undefined && (
          <Text variant="caption">{`${value.length}/${maxLength}`}</Text>
        )}
      </View>
      <View className={`flex-row items-center rounded-field ${getStateClasses(Boolean(error), isFocused)}`}>
        {prefix ? (
          <Text tone="muted" className="-mr-2 pl-3.5">
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={accessibilityLabel}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.brand}
          maxFontSizeMultiplier={2}
          // iOS scrolls a focused multiline input into view only if the input does not scroll itself.
          scrollEnabled={false}
          textAlignVertical={multiline ? 'top' : 'center'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={`min-w-0 flex-1 px-3.5 py-3 font-normal text-[16px] text-ink web:outline-none ${multiline ? 'min-h-24' : 'min-h-12'}`}
          {...props}
        />
        {trailing ? <View className="min-w-11 items-center pr-1">{trailing}</View> : null}
      </View>
      <FieldError message={error} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
