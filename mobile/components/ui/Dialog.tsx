import type { ReactNode } from 'react';
import { Modal, Platform, ScrollView, View } from 'react-native';
import { KeyboardSafeView } from './KeyboardSafeView';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message?: string;
  /** Called by Android's back button, VoiceOver's escape gesture and the Escape key. */
  onClose: () => void;
  children: ReactNode;
}

/** Rendered by `OverlayHost`, whose parent covers the window. */
export function Dialog({ title, message, onClose, children }: DialogProps): ReactNode {
  const content = (
    <KeyboardSafeView className="flex-1 bg-ink/50">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow items-center justify-center px-6 py-12"
      >
        <View className="w-full max-w-sm gap-2 rounded-sheet bg-white p-6">
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          {message ? <Text tone="body">{message}</Text> : null}
          <View className="mt-4 gap-2">{children}</View>
        </View>
      </ScrollView>
    </KeyboardSafeView>
  );
  // iOS cannot present or dismiss a sheet while another native modal is being dismissed.
  if (Platform.OS === 'ios') {
    return (
      <View aria-modal onAccessibilityEscape={onClose} className="absolute inset-0">
        {content}
      </View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}
