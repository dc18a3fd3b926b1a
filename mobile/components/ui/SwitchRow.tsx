import type { ReactNode } from 'react';
import { ROW_CLASSES, RowContent, type RowContentProps } from './ListRow';
import { SwitchIndicator, type SwitchIndicatorProps } from './SwitchIndicator';
import { Touchable } from './Touchable';

export interface SwitchRowProps extends RowContentProps, SwitchIndicatorProps {
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

/** The whole row is the switch. */
export function SwitchRow({
  value,
  tone,
  onChange,
  disabled,
  accessibilityLabel,
  className = '',
  ...content
}: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      accessibilityLabel={accessibilityLabel ?? content.label}
      accessibilityHint={content.description}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={`${ROW_CLASSES} ${disabled ? 'opacity-60' : ''} ${className}`}
    >
      <RowContent {...content} />
      <SwitchIndicator value={value} tone={tone} />
    </Touchable>
  );
}
