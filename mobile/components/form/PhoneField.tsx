import type { ReactNode } from 'react';
import { maskPhone } from '@/lib/phone-mask';
import { Field, type FieldProps } from './Field';

/** Holds the masked text, which `phoneSchema` normalizes. The initial value may be in E.164. */
export function PhoneField(props: FieldProps): ReactNode {
  return (
    <Field
      inputMode="tel"
      autoComplete="tel"
      placeholder="(00) 00000-0000"
      formatText={maskPhone}
      {...props}
    />
  );
}
