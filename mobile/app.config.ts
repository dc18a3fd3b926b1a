import type { ExpoConfig } from 'expo/config';
import colors from './constants/colors.json';

const WEB_BASE_PATH = '/app';
const applicationId = process.env.APP_ID ?? 'br.com.freguesia.app';
const linkHost = process.env.APP_LINK_HOST;
const androidMapsKey = process.env.ANDROID_MAPS_API_KEY;

/** Resolves from any Expo project that is a sibling of this directory. */
function getAssetPath(fileName: string): string {
  return `../mobile/assets/${fileName}`;
}

const config: ExpoConfig = {
  name: 'Freguesia',
  slug: 'freguesia',
  description: 'Peça do comércio da sua cidade.',
  version: '1.0.0',
  scheme: 'freguesia',
  userInterfaceStyle: 'light',
  backgroundColor: colors.page,
  primaryColor: colors.brand,
  icon: getAssetPath('icon.png'),
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: 'pt-BR' },
  },
  android: {
    package: applicationId,
    adaptiveIcon: {
      foregroundImage: getAssetPath('adaptive-icon.png'),
      monochromeImage: getAssetPath('adaptive-icon.png'),
      backgroundColor: colors.brand,
    },
    blockedPermissions: [
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost, pathPrefix: `${WEB_BASE_PATH}/` }],
          },
        ]
      : undefined,
  },
  web: { output: 'single', lang: 'pt-BR', themeColor: colors.brand, favicon: getAssetPath('favicon.png') },
  experiments: { baseUrl: WEB_BASE_PATH },
  extra: { hasAndroidMapsKey: Boolean(androidMapsKey) },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: getAssetPath('splash.png'), imageWidth: 180, backgroundColor: colors.brand },
    ],
    ['expo-localization', { supportedLocales: ['pt-BR', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'O Freguesia usa sua localização para encontrar sua cidade e marcar o endereço de entrega.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'O Freguesia acessa suas fotos para você escolher as imagens da sua loja.',
        cameraPermission: 'O Freguesia usa a câmera para você fotografar sua loja e seus produtos.',
        microphonePermission: false,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-notifications', { icon: getAssetPath('notification-icon.png'), color: colors.brand }],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
  ],
};

export default config;
