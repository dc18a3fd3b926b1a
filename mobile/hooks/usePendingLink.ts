import type { User } from '@freguesia/core/api/users';
import { addEventListener, getLinkingURL } from 'expo-linking';
import { router, type Href } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { getResumablePath } from '@/lib/links';
import { getRoleHref } from '@/lib/navigation';
import { preferencesStore } from '@/lib/preferences';

/** Where to go once the guards allow it, if the router does not go there by itself. */
function getLaunchHref(user: User | undefined): Href | undefined {
  const linkPath = getResumablePath(getLinkingURL() ?? '');
  if (!user?.cityId) return linkPath;
  // A phone reopens on the merchant's side if it was left there; a browser follows its address bar.
  const isMerchant = preferencesStore.get().role === 'merchant' && user.memberships.length > 0;
  return isMerchant && !linkPath && Platform.OS !== 'web' ? getRoleHref('merchant') : undefined;
}

/** Remembers a link that the guards turned away, and opens it once the user has a session and a city. */
export function usePendingLink(user: User | undefined): void {
  const isReady = Boolean(user?.cityId);
  const needsCity = user !== undefined && !isReady;
  const [launchHref] = useState(() => getLaunchHref(user));
  const pendingPath = useRef(launchHref);

  useEffect(() => {
    // A link reloads a web page, so only a phone receives one while running.
    if (isReady || Platform.OS === 'web') return undefined;
    const subscription = addEventListener('url', ({ url }) => {
      pendingPath.current = getResumablePath(url) ?? pendingPath.current;
    });
    return () => subscription.remove();
  }, [isReady]);

  useEffect(() => {
    // City select stays available afterwards, so no guard leads away from it.
    if (needsCity) pendingPath.current ??= '/';
    if (isReady && pendingPath.current) {
      router.replace(pendingPath.current);
      pendingPath.current = undefined;
    }
  }, [isReady, needsCity]);
}
