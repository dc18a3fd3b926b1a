import { api } from './api';
import { watchConnectivity } from './connectivity';
import { loadFonts } from './fonts';
import { restoreLanguage } from './i18n';
import { restoreSession } from './session';

/** Prepares what the first screen needs. A step that fails leaves its default, such as being signed out. */
export async function startApp(apiUrl: string): Promise<void> {
  api.defaults.baseURL = apiUrl;
  watchConnectivity(apiUrl);
  await Promise.allSettled([loadFonts(), restoreLanguage(), restoreSession()]);
}
