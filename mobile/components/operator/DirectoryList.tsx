import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchPill } from '@/components/ui/SearchPill';
import { useDirectory, type DirectoryRecords } from '@/hooks/useConsole';
import { useSearchParam } from '@/hooks/useSearchParam';
import { ConsoleList } from './ConsoleList';

interface DirectoryListProps<Name extends keyof DirectoryRecords> {
  name: Name;
  renderItem: (record: DirectoryRecords[Name]) => ReactElement;
}

/** A searchable list of accounts or businesses, which can be narrowed to the suspended ones. */
export function DirectoryList<Name extends keyof DirectoryRecords>({
  name,
  renderItem,
}: DirectoryListProps<Name>): ReactNode {
  const { t } = useTranslation();
  const { text, setText, q } = useSearchParam();
  const [suspendedOnly, setSuspendedOnly] = useState(false);
  const query = useDirectory(name, { q, suspendedOnly });
  const keyPrefix: `operator.${keyof DirectoryRecords}` = `operator.${name}`;
  return (
    <ConsoleList
      query={query}
      renderItem={renderItem}
      keyExtractor={(record) => record.id}
      header={
        <>
          <SearchPill accessibilityLabel={t(`${keyPrefix}.search`)} value={text} onChangeText={setText} />
          <ChipRow>
            <Chip
              label={t('operator.all')}
              selected={!suspendedOnly}
              onPress={() => setSuspendedOnly(false)}
            />
            <Chip
              label={t('operator.suspendedOnly')}
              selected={suspendedOnly}
              onPress={() => setSuspendedOnly(true)}
            />
          </ChipRow>
        </>
      }
      empty={
        suspendedOnly && !q ? (
          <EmptyState icon={CircleCheck} tone="success" title={t(`${keyPrefix}.noneSuspended`)} />
        ) : (
          <EmptyState icon={SearchX} title={t(`${keyPrefix}.empty`)} message={t(`${keyPrefix}.emptyHint`)} />
        )
      }
    />
  );
}
