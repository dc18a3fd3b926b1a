import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useBlockedAuthors, useUnblockAuthor } from '@/hooks/useReviews';

/** Opens the list of blocked authors. Renders nothing for a user who has blocked no one. */
export function BlockedAuthorsButton(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { items: blocks = [], hasNextPage, loadMore } = useBlockedAuthors();
  const unblock = useUnblockAuthor();
  return (
    <>
      {blocks.length > 0 && (
        <Button
          variant="text"
          size="small"
          label={t('reviews.block.manage')}
          onPress={() => setIsOpen(true)}
          className="-mr-3"
        />
      )}
      <Sheet visible={isOpen} title={t('reviews.block.manage')} onClose={() => setIsOpen(false)}>
        <View>
          {blocks.length === 0 && <Text tone="muted">{t('reviews.block.none')}</Text>}
          {blocks.map(({ id, authorName }) => {
            const name = authorName ?? t('reviews.formerCustomer');
            const button = (
              <Button
                variant="outline"
                size="small"
                label={t('reviews.block.unblock')}
                accessibilityLabel={t('reviews.block.unblockNamed', { name })}
                loading={unblock.isPending && unblock.variables === id}
                onPress={() => unblock.mutate(id)}
              />
            );
            return <ListRow key={id} label={name} trailing={button} />;
          })}
          {hasNextPage && <Button variant="text" label={t('common.loadMore')} onPress={loadMore} />}
        </View>
      </Sheet>
    </>
  );
}
