import type { ReactNode } from 'react';
import { Field, type FieldProps } from './Field';

export function EmailField(props: FieldProps): ReactNode {
  return (
    <Field inputMode="email" autoComplete="email" autoCapitalize="none" autoCorrect={false} {...props} />
  );
}
