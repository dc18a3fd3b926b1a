import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { confirmDiscard } from '@/lib/confirm';
import { createStore } from '@/lib/store';

/** Set while the focused screen has unsaved changes. Drawers ask through it, since they remove no screen. */
export const unsavedChangesStore = createStore<{ discard: () => void } | null>(null);

function preventUnload(event: Event): void {
  event.preventDefault();
}

/**
 * Asks before leaving while `isDirty`. `onDiscard` resets a form that stays mounted, as in a drawer.
 * Returns `allowLeaving`, to call between a successful save and the navigation that follows it.
 */
export function useUnsavedChangesGuard(isDirty: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!isDirty || !isFocused) return undefined;
    unsavedChangesStore.set({ discard: () => onDiscard?.() });
    return () => unsavedChangesStore.set(null);
  }, [isDirty, isFocused, onDiscard]);

  useEffect(() => {
    if (!isDirty) return undefined;
    isLeavingAllowed.current = false;
    if (Platform.OS !== 'web') return undefined;
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [isDirty]);

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
}
