import type { User } from '@freguesia/core/api/users';
import { addEventListener, getLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { getResumablePath } from '@/lib/links';

/** Stores a link that the guards blocked, and opens it once the user has a session and a city. */
export function usePendingLink(user: User | undefined): void {
  const isReady = Boolean(user?.cityId);
  const needsCity = user !== undefined && !isReady;
  const [launchPath] = useState(() => (isReady ? undefined : getResumablePath(getLinkingURL() ?? '')));
  const pendingPath = useRef(launchPath);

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
