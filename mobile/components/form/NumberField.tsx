import { useState, type ReactNode } from 'react';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useFormField } from '@/hooks/useFormField';
import { getLanguage } from '@/lib/i18n';

/** At most two decimals, since "1.000" could mean one or a thousand. */
const NUMBER_PATTERN = /^\d*([.,]\d{0,2})?$/;

export interface NumberFieldProps extends Omit<
  TextFieldProps,
  'value' | 'error' | 'onChangeText' | 'onBlur'
> {
  name: string;
  parseText?: (text: string) => number;
  formatValue?: (value: number) => string;
  /** Replaces the error message for text that `parseText` cannot read. */
  unreadableMessage?: string;
}

function parseNumber(text: string): number {
  return NUMBER_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN;
}

function formatPlainNumber(value: number): string {
  return getLanguage() === 'en' ? String(value) : String(value).replace('.', ',');
}

/** Holds a number: null when blank, NaN when unreadable. Pass `inputMode="decimal"` for fractions. */
export function NumberField({
  name,
  parseText = parseNumber,
  formatValue = formatPlainNumber,
  unreadableMessage,
  ...props
}: NumberFieldProps): ReactNode {
  const { value = null, error, setValue } = useFormField<number | null | undefined>(name);
  // The typed text is shown for as long as it stands for the form's value.
  const [draft, setDraft] = useState<{ text: string; value: number | null }>();
  const isUnreadable = Number.isNaN(value);
  const formattedValue = value === null || isUnreadable ? '' : formatValue(value);
  return (
    <TextField
      inputMode="numeric"
      value={draft && Object.is(draft.value, value) ? draft.text : formattedValue}
      error={error && isUnreadable ? (unreadableMessage ?? error) : error}
      onChangeText={(text) => {
        const nextValue = text.trim() === '' ? null : parseText(text.trim());
        setDraft({ text, value: nextValue });
        setValue(nextValue);
      }}
      onBlur={() => !isUnreadable && setDraft(undefined)}
      {...props}
    />
  );
}
