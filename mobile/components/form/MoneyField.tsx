import { formatDecimal, parseMoney } from '@freguesia/core/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField, type NumberFieldProps } from './NumberField';

function parseCents(text: string): number {
  const result = parseMoney(text);
  return result.ok ? result.cents : NaN;
}

/** Holds integer centavos, or null when blank. */
export function MoneyField(props: NumberFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <NumberField
      prefix="R$"
      placeholder="0,00"
      inputMode="decimal"
      parseText={parseCents}
      formatValue={formatDecimal}
      unreadableMessage={t('validation.money')}
      {...props}
    />
  );
}
