import type { Item } from '@freguesia/core/api/catalog';
import { isItemOrderable } from '@freguesia/core/options';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useSetAvailability } from '@/hooks/useItemMutations';

export function ChoiceAvailabilitySheet({ item, onClose }: { item: Item; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const setAvailability = useSetAvailability();
  const lacksRequiredChoices = item.available && !isItemOrderable(item);
  return (
    <Sheet visible title={item.name} onClose={onClose}>
      <Notice
        tone={lacksRequiredChoices ? 'warning' : 'neutral'}
        message={t(lacksRequiredChoices ? 'catalogEditor.choices.tooFew' : 'catalogEditor.choices.hint')}
      />
      {item.optionGroups.map((group) => (
        <View key={group.id}>
          <Text role="heading" aria-level={3} variant="label" weight="semibold" tone="maroon">
            {group.name}
          </Text>
          {group.choices.map((choice) => (
            <SwitchRow
              key={choice.id}
              label={choice.name}
              destructive={!choice.available}
              value={choice.available}
              tone="success"
              onChange={(available) => setAvailability({ itemId: item.id, choiceId: choice.id, available })}
              className="border-b border-divider"
            />
          ))}
        </View>
      ))}
    </Sheet>
  );
}
