import { router, type Href } from 'expo-router';
import type { Role } from './preferences';
import { sessionStore } from './session';

/** The first screen that the guards allow. */
export function getStartHref(): Href {
  const { session } = sessionStore.get();
  if (!session) return '/sign-in';
  return session.user.cityId ? '/' : '/city';
}

/** Goes back, or to `fallbackHref` when a link opened the screen and there is no history. */
export function goBack(fallbackHref: Href = getStartHref()): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}

export function getRoleHref(role: Role): Href {
  return { customer: getStartHref(), merchant: '/merchant/orders', operator: '/operator' }[role];
}
