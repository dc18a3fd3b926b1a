import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { statusColors, type StatusTone } from '@/constants/theme';
import { Text } from './Text';

interface FigureCardProps {
  label: string;
  value: string;
  hint?: string;
  icon?: LucideIcon;
  tone?: StatusTone;
  /** Fits two cards across a phone. By default the second is cropped, which shows that the row scrolls. */
  isCompact?: boolean;
}

export function FigureCard({
  label,
  value,
  hint,
  icon: Icon,
  tone = 'brand',
  isCompact = false,
}: FigureCardProps): ReactNode {
  const { foreground, background } = statusColors[tone];
  return (
    <View
      role="group"
      aria-label={label}
      className={`grow gap-1 overflow-hidden rounded-panel border border-divider bg-white p-4 ${isCompact ? 'min-w-36' : 'min-w-48 wide:min-w-40'}`}
    >
      <View
        className="absolute right-0 top-0 h-12 w-12 items-end rounded-bl-[48px] p-2.5"
        style={{ backgroundColor: background }}
      >
        {Icon && <Icon size={18} color={foreground} />}
      </View>
      <Text variant="label" tone="muted" className="pr-10">
        {label}
      </Text>
      <Text variant="title">{value}</Text>
      {hint ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

/** Scrolls figure cards sideways on a phone and stretches them on a wide screen. */
export function FigureRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="grow gap-3 px-4"
    >
      {children}
    </ScrollView>
  );
}
