import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow } from '@/components/ui/Choice';
import { Text } from '@/components/ui/Text';
import { useMembership } from '@/hooks/useMyBusiness';
import { unsavedChangesStore } from '@/hooks/useUnsavedChangesGuard';
import { useUser } from '@/hooks/useUser';
import { confirmDiscard } from '@/lib/confirm';
import { savePreferences } from '@/lib/preferences';

/** Lets a user who belongs to several businesses select one. */
export function BusinessSwitcher(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const selectedId = useMembership().businessId;
  if (user.memberships.length < 2) return null;

  async function selectBusiness(businessId: string): Promise<void> {
    if (!unsavedChangesStore.get() || (await confirmDiscard()))
      await savePreferences(user.id, { businessId });
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('navigation.businesses')}
      className="mt-3 border-t border-divider px-4 pt-4"
    >
      <Text variant="caption" weight="semibold">
        {t('navigation.businesses')}
      </Text>
      {user.memberships.map(({ businessId, businessName }) => (
        <ChoiceRow
          key={businessId}
          label={businessName}
          selected={businessId === selectedId}
          onPress={() => selectBusiness(businessId)}
        />
      ))}
    </View>
  );
}
