import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, shadows } from '@/constants/theme';
import { useStore } from '@/hooks/useStore';
import { toastStore } from '@/lib/toast';
import { Text } from './Text';

const ICONS = { success: CircleCheck, info: Info, danger: CircleAlert };

/** Shows the message of `showToast` at the top, clear of the keyboard, tab bar and pinned buttons. */
export function Toast(): ReactNode {
  const toast = useStore(toastStore);
  const insets = useSafeAreaInsets();
  if (!toast) return null;
  const Icon = ICONS[toast.tone];
  return (
    <View className="pointer-events-none absolute inset-x-4 items-center" style={{ top: insets.top + 8 }}>
      <View
        role={toast.tone === 'danger' ? 'alert' : 'status'}
        className={`w-full max-w-form flex-row items-center gap-3 rounded-panel px-4 py-3.5 ${toast.tone === 'danger' ? 'bg-danger-soft' : 'bg-ink'}`}
        style={shadows.raised}
      >
        <Icon size={20} color={toast.tone === 'danger' ? colors.danger : colors.white} />
        <Text variant="label" tone={toast.tone === 'danger' ? 'danger' : 'white'} className="flex-1">
          {toast.message}
        </Text>
      </View>
    </View>
  );
}
