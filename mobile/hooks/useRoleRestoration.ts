import { getLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { getResumablePath } from '@/lib/links';
import { getRoleHref } from '@/lib/navigation';
import { preferencesStore } from '@/lib/preferences';
import { sessionStore } from '@/lib/session';

/** A phone reopens on the merchant's side if it was left there; a browser follows its address bar. Mounted once. */
export function useRoleRestoration(): void {
  useEffect(() => {
    if (Platform.OS === 'web' || getResumablePath(getLinkingURL() ?? '')) return;
    const user = sessionStore.get().session?.user;
    if (user?.cityId && user.memberships.length > 0 && preferencesStore.get().role === 'merchant')
      router.replace(getRoleHref('merchant'));
  }, []);
}
