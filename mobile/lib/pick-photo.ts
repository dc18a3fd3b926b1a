import { LIMITS } from '@freguesia/core/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { confirm } from './confirm';
import { i18n } from './i18n';

export type PhotoSource = 'camera' | 'gallery';

/** Once the system stops asking, only its settings can grant the permission, so this offers to open them. */
async function requestCameraAccess(): Promise<boolean> {
  const { granted, canAskAgain } = await requestCameraPermissionsAsync();
  if (granted || canAskAgain) return granted;
  const shouldOpenSettings = await confirm({
    title: i18n.t('photos.cameraBlocked.title'),
    message: i18n.t('photos.cameraBlocked.message'),
    confirmLabel: i18n.t('photos.cameraBlocked.confirm'),
  });
  if (shouldOpenSettings) await openSettings();
  return false;
}

/** Returns undefined when the user cancels or refuses. The system's gallery picker needs no permission. */
export async function pickPhoto(source: PhotoSource): Promise<ImagePickerAsset | undefined> {
  if (source === 'camera' && !(await requestCameraAccess())) return undefined;
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  return (await launchPicker({ mediaTypes: ['images'] })).assets?.[0];
}

/** Returns the URI of a WebP copy no larger than the server keeps. Unlike JPEG, it preserves transparency. */
export async function resizePhoto({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const side = LIMITS.photoSidePixels;
  if (Math.max(width, height) > side) context.resize(width >= height ? { width: side } : { height: side });
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.WEBP, compress: 0.9 });
  image.release();
  context.release();
  return result.uri;
}
