import { useSyncExternalStore, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, type KeyboardAvoidingViewProps } from 'react-native';

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Android's hide event leaves the system bars out of `screenY`, so their height would remain as padding. */
function isPaddingEnabled(): boolean {
  return Platform.OS !== 'android' || Keyboard.isVisible();
}

/** Keeps its children above the keyboard. Android draws edge to edge and does not resize the window. */
export function KeyboardSafeView(props: KeyboardAvoidingViewProps): ReactNode {
  const isEnabled = useSyncExternalStore(subscribeToKeyboard, isPaddingEnabled);
  return <KeyboardAvoidingView behavior="padding" enabled={isEnabled} {...props} />;
}
