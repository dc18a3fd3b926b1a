import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { StatusTone } from '@/constants/theme';
import { Badge } from './Badge';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const RECORD_ROW_CLASSES =
  'grow flex-row items-center gap-3 rounded-card border border-divider bg-white p-3';

export interface RecordBadge {
  label: string;
  tone: StatusTone;
}

interface RecordRowProps {
  icon: LucideIcon;
  tone?: StatusTone;
  title: string;
  subtitle?: string;
  description: string;
  amount?: string;
  badges?: RecordBadge[];
  onPress?: () => void;
}

/** One record of a list, as a card: an order, a ledger entry or a balance. */
export function RecordRow({
  icon,
  tone,
  title,
  subtitle,
  description,
  amount,
  badges = [],
  onPress,
}: RecordRowProps): ReactNode {
  const label = [title, subtitle, description, amount, ...badges.map((badge) => badge.label)]
    .filter(Boolean)
    .join(', ');
  const content = (
    <>
      <IconDisc icon={icon} tone={tone} />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="subheading" numberOfLines={2} className="shrink">
            {title}
          </Text>
          {amount ? <Text variant="subheading">{amount}</Text> : null}
        </View>
        {subtitle ? (
          <Text variant="small" tone="body" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="small" className="shrink grow">
            {description}
          </Text>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View accessible role="group" aria-label={label} className={RECORD_ROW_CLASSES}>
        {content}
      </View>
    );
  }
  return (
    <Touchable accessibilityLabel={label} onPress={onPress} className={RECORD_ROW_CLASSES}>
      {content}
    </Touchable>
  );
}
