import { CODE_LENGTH } from '@freguesia/core/codes';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { FieldError } from '@/components/ui/TextField';
import { useFormField } from '@/hooks/useFormField';

const DIGIT_INDEXES = Array.from({ length: CODE_LENGTH }, (_, index) => index);

interface CodeFieldProps {
  name: string;
  submitOnComplete?: boolean;
}

/** One invisible input lies over the boxes, so that pasting, SMS autofill and screen readers all work. */
export function CodeField({ name, submitOnComplete = false }: CodeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value, error, setValue, submitForm } = useFormField<string>(name);
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : undefined;

  // Submits from an effect, because Formik validates the values of the last render.
  const previousValue = useRef(value);
  useEffect(() => {
    const isNewCode = value !== previousValue.current && value.length === CODE_LENGTH;
    previousValue.current = value;
    if (isNewCode && submitOnComplete) submitForm();
  }, [value, submitOnComplete, submitForm]);

  return (
    <View className="gap-1.5">
      <View>
        <View aria-hidden className="flex-row gap-2">
          {DIGIT_INDEXES.map((index) => (
            <View
              key={index}
              className={`h-14 flex-1 items-center justify-center rounded-field ${error ? 'bg-brand-soft' : 'bg-field'} ${index === activeIndex ? 'border-2 border-brand' : 'border border-outline'}`}
            >
              <Text variant="title" maxFontSizeMultiplier={1.4}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          autoFocus
          caretHidden
          aria-label={t('auth.code.label')}
          aria-invalid={Boolean(error)}
          inputMode="numeric"
          autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
          value={value}
          onChangeText={(text) => setValue(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          // iOS sends no touches to a fully transparent view.
          className="absolute inset-0 text-[16px] text-transparent opacity-[0.02]"
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}
