import type { ReactNode } from 'react';
import { SwitchRow, type SwitchRowProps } from '@/components/ui/SwitchRow';
import { useFormField } from '@/hooks/useFormField';

export function SwitchField({
  name,
  ...props
}: Omit<SwitchRowProps, 'value' | 'onChange'> & { name: string }): ReactNode {
  const { value, setValue } = useFormField<boolean>(name);
  return <SwitchRow value={value} onChange={setValue} {...props} />;
}
