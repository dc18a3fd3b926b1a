import './polyfills';
import { LANGUAGES, type Language } from '@freguesia/core/languages';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import type { en } from '@/locales/en';
import { ptBR } from '@/locales/pt-BR';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const LANGUAGE_KEY = 'freguesia.language';

function getDeviceLanguage(): Language {
  const locale = getLocales().find(({ languageCode }) => languageCode === 'pt' || languageCode === 'en');
  return locale?.languageCode === 'en' ? 'en' : 'pt-BR';
}

export const i18n = createInstance();

if (Platform.OS === 'web') {
  i18n.on('languageChanged', (language) => document.documentElement.setAttribute('lang', language));
}

void i18n.use(initReactI18next).init({
  lng: 'pt-BR',
  fallbackLng: false,
  resources: { 'pt-BR': { translation: ptBR } },
  interpolation: { escapeValue: false },
});

const numberFormatters = new Map<string, Intl.NumberFormat>();

// The built-in format constructs a formatter for each distinct value, and lists format numbers in every row.
i18n.services.formatter?.add(
  'number',
  (value, language, { minimumFractionDigits, maximumFractionDigits }) => {
    const key = [language, minimumFractionDigits, maximumFractionDigits].join();
    const formatter =
      numberFormatters.get(key) ??
      new Intl.NumberFormat(language, { minimumFractionDigits, maximumFractionDigits });
    numberFormatters.set(key, formatter);
    return formatter.format(value);
  },
);

export function getLanguage(): Language {
  return i18n.language === 'en' ? 'en' : 'pt-BR';
}

/** English is loaded on demand, since nearly every user reads Portuguese. */
async function applyLanguage(language: Language): Promise<void> {
  if (language === 'en') i18n.addResourceBundle('en', 'translation', (await import('@/locales/en')).en);
  await i18n.changeLanguage(language);
}

export async function saveLanguage(language: Language): Promise<void> {
  await applyLanguage(language);
  await AsyncStorage.setItem(LANGUAGE_KEY, language);
}

export async function restoreLanguage(): Promise<void> {
  const storedLanguage = await AsyncStorage.getItem(LANGUAGE_KEY);
  await applyLanguage(LANGUAGES.find((language) => language === storedLanguage) ?? getDeviceLanguage());
}
