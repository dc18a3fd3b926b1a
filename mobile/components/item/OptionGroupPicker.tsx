import type { Choice, OptionGroup } from '@freguesia/core/api/catalog';
import { formatMoney } from '@freguesia/core/money';
import { calculateGroupExtraCents } from '@freguesia/core/pricing';
import Check from 'lucide-react-native/icons/check';
import { memo, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { ChoiceRow } from '@/components/ui/Choice';
import { Text } from '@/components/ui/Text';
import { i18n } from '@/lib/i18n';

interface OptionGroupPickerProps {
  group: OptionGroup;
  choiceIds: readonly string[];
  /** False when the item costs nothing by itself, so a required choice is its price and not an extra. */
  hasBasePrice: boolean;
  onToggle: (group: OptionGroup, choiceId: string) => void;
}

interface OptionRowProps
  extends
    Omit<ComponentProps<typeof ChoiceRow>, 'onPress'>,
    Pick<OptionGroupPickerProps, 'group' | 'onToggle'> {
  choiceId: string;
}

function describeLimits({ min, max }: OptionGroup): string {
  if (min === max) return i18n.t('business.item.chooseExactly', { count: max });
  return min === 0
    ? i18n.t('business.item.chooseUpTo', { max })
    : i18n.t('business.item.chooseRange', { min, max });
}

const GroupHeading = memo(function GroupHeading({
  group,
  selectedCount,
}: {
  group: OptionGroup;
  selectedCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const countLabel = `${selectedCount}/${group.max}`;
  return (
    <View className="-mx-4 gap-1 bg-field px-4 py-2.5">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text role="heading" aria-level={3} variant="subheading">
            {group.name}
          </Text>
          <Text variant="small">{describeLimits(group)}</Text>
        </View>
        {selectedCount < group.min && <Badge tone="brand" label={t('business.item.required')} />}
        {selectedCount > group.max && <Badge tone="danger" label={countLabel} />}
        {selectedCount >= Math.max(group.min, 1) && selectedCount <= group.max && (
          <Badge tone="success" icon={Check} label={countLabel} />
        )}
      </View>
      {group.pricing !== 'sum' && group.max > 1 && (
        <Text variant="small" tone="maroon">
          {t(`business.item.pricingRules.${group.pricing}`)}
        </Text>
      )}
    </View>
  );
});

const OptionRow = memo(function OptionRow({
  group,
  choiceId,
  onToggle,
  ...props
}: OptionRowProps): ReactNode {
  return <ChoiceRow {...props} onPress={() => onToggle(group, choiceId)} />;
});

export const OptionGroupPicker = memo(function OptionGroupPicker({
  group,
  choiceIds,
  hasBasePrice,
  onToggle,
}: OptionGroupPickerProps): ReactNode {
  const { t } = useTranslation();
  const selectedChoices = group.choices.filter((choice) => choiceIds.includes(choice.id));
  const isRadioGroup = group.min === 1 && group.max === 1;
  const isFull = group.max > 1 && selectedChoices.length >= group.max;

  function describePrice({ available, extraCents }: Choice): string | undefined {
    if (!available) return t('business.soldOut');
    if (extraCents === 0) return undefined;
    return hasBasePrice || group.min === 0 ? `+ ${formatMoney(extraCents)}` : formatMoney(extraCents);
  }

  return (
    <View>
      <GroupHeading group={group} selectedCount={selectedChoices.length} />
      <View role={isRadioGroup ? 'radiogroup' : 'group'} aria-label={group.name}>
        {group.choices.map((choice, index) => {
          const isSelected = selectedChoices.includes(choice);
          return (
            <OptionRow
              key={choice.id}
              role={isRadioGroup ? 'radio' : 'checkbox'}
              label={choice.name}
              detail={describePrice(choice)}
              selected={isSelected}
              disabled={!choice.available || (isFull && !isSelected)}
              group={group}
              choiceId={choice.id}
              onToggle={onToggle}
              className={index > 0 ? 'border-t border-divider' : ''}
            />
          );
        })}
      </View>
      {group.pricing !== 'sum' && selectedChoices.length > 1 && (
        <Text aria-live="polite" variant="label" tone="maroon" className="text-right">
          {t(`business.item.pricingResults.${group.pricing}`, {
            price: formatMoney(
              calculateGroupExtraCents({ pricing: group.pricing, choices: selectedChoices }),
            ),
          })}
        </Text>
      )}
    </View>
  );
});
