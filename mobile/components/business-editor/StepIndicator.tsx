import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';

interface StepIndicatorProps {
  labels: string[];
  currentIndex: number;
}

/** Decorative: the screen's header states the step in words. */
export function StepIndicator({ labels, currentIndex }: StepIndicatorProps): ReactNode {
  /** Renders half of the line that leads to the step at `index`. */
  function renderConnector(index: number): ReactNode {
    if (index === 0 || index === labels.length) return <View className="flex-1" />;
    return <View className={`h-0.5 flex-1 ${index <= currentIndex ? 'bg-brand' : 'bg-divider'}`} />;
  }

  return (
    <View aria-hidden className="flex-row">
      {labels.map((label, index) => (
        <View key={label} className="flex-1 gap-1">
          <View className="flex-row items-center gap-1.5">
            {renderConnector(index)}
            <View
              className={`h-8 w-8 items-center justify-center rounded-full ${index <= currentIndex ? 'bg-brand' : 'bg-divider'}`}
            >
              {index < currentIndex ? (
                <Check size={16} strokeWidth={3} color={colors.white} />
              ) : (
                <Text
                  variant="label"
                  weight="bold"
                  tone={index === currentIndex ? 'white' : 'muted'}
                  maxFontSizeMultiplier={1.3}
                >
                  {index + 1}
                </Text>
              )}
            </View>
            {renderConnector(index + 1)}
          </View>
          <Text
            variant="caption"
            weight="medium"
            tone={index === currentIndex ? 'brand' : 'muted'}
            className="text-center"
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
