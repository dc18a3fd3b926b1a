/** What precedes the route in a web link, an Expo Go link and a link with the app's own scheme. */
const LINK_PREFIX = /^(https?:\/\/[^/]+(\/app\b)?|exps?:\/\/[^/]+(\/--)?|freguesia:)\/*/;
/** Home and the screens that lead to it. */
const ENTRY_PATH = /^\/(sign-in|sign-up|reset-password|city|legal\/\w+)?\/?([?#]|$)/;

/** The route of `url`, if it is worth opening after sign-in and the choice of a city. */
export function getResumablePath(url: string): string | undefined {
  const path = url.replace(LINK_PREFIX, '/');
  return path.startsWith('/') && !ENTRY_PATH.test(path) ? path : undefined;
}
