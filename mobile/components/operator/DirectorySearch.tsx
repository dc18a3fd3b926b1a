import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { SearchPill } from '@/components/ui/SearchPill';

interface DirectorySearchProps {
  label: string;
  text: string;
  onChangeText: (text: string) => void;
  suspendedOnly: boolean;
  onChangeSuspendedOnly: (suspendedOnly: boolean) => void;
}

export function DirectorySearch({
  label,
  text,
  onChangeText,
  suspendedOnly,
  onChangeSuspendedOnly,
}: DirectorySearchProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SearchPill accessibilityLabel={label} value={text} onChangeText={onChangeText} />
      <ChipRow>
        <Chip
          label={t('operator.all')}
          selected={!suspendedOnly}
          onPress={() => onChangeSuspendedOnly(false)}
        />
        <Chip
          label={t('operator.suspendedOnly')}
          selected={suspendedOnly}
          onPress={() => onChangeSuspendedOnly(true)}
        />
      </ChipRow>
    </>
  );
}
