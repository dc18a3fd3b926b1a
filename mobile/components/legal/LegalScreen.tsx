import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BackHeader } from '@/components/ui/BackHeader';
import { Logo } from '@/components/ui/Logo';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { LEGAL_DOCUMENTS, useLegal } from '@/hooks/useLegal';
import { SendEmailButton } from './SendEmailButton';

const FIELDS = { terms: 'terms', privacy: 'privacyNotice', contact: 'contact' } as const;

function DocumentSkeleton(): ReactNode {
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton className="mb-2 h-20 rounded-card" />
      <Skeleton className="h-3.5 rounded-full" />
      <Skeleton className="h-3.5 rounded-full" />
      <Skeleton className="h-3.5 w-3/5 rounded-full" />
    </SkeletonGroup>
  );
}

export function LegalScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ document: string }>();
  const documentName = LEGAL_DOCUMENTS.find((name) => name === params.document) ?? 'terms';
  const query = useLegal();
  return (
    <Screen background="white" header={<BackHeader title={t(`legal.${documentName}`)} />}>
      <QueryState query={query} skeleton={<DocumentSkeleton />}>
        {(legal) => (
          <>
            <View className="flex-row items-center gap-3 rounded-card bg-page p-4">
              <Logo size={40} />
              <View className="flex-1">
                <Text variant="caption">{t('legal.operatedBy')}</Text>
                <Text variant="subheading">{legal.operatorName}</Text>
              </View>
            </View>
            {documentName === 'contact' && <Text tone="muted">{t('legal.contactHint')}</Text>}
            {legal[FIELDS[documentName]].split(/\n\s*\n/).map((paragraph, index) => (
              <Text key={index} selectable>
                {paragraph.trim()}
              </Text>
            ))}
            {documentName === 'contact' && <SendEmailButton contact={legal.contact} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
