import { isAxiosError } from 'axios';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { FieldError } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';
import { useFormField } from '@/hooks/useFormField';
import { usePhotoUpload } from '@/hooks/usePhotoUpload';
import { getErrorMessage } from '@/lib/errors';
import type { PhotoValue } from '@/lib/form-values';
import { pickPhoto, type PhotoSource } from '@/lib/pick-photo';
import { showToast } from '@/lib/toast';

interface PhotoFieldProps {
  name: string;
  label: string;
  /** Shown while there is no photo. */
  hint: string;
}

/** Holds a `PhotoValue` or null. The photo is uploaded as soon as it is picked. */
export function PhotoField({ name, label, hint }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value, setValue } = useFormField<PhotoValue | null>(name);
  const { mutate: uploadPhoto, isPending, error } = usePhotoUpload();

  async function choosePhoto(source: PhotoSource): Promise<void> {
    const asset = await pickPhoto(source).catch(() => showToast(t('photos.pickerFailed'), 'danger'));
    if (asset)
      uploadPhoto(asset, { onSuccess: ({ id, thumbnailUrl }) => setValue({ id, url: thumbnailUrl }) });
  }

  const idleHint = value ? t('photos.replaceHint') : hint;
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center gap-1 rounded-card border border-dashed border-outline bg-page pr-2">
        <Touchable
          accessibilityLabel={t('photos.choose', { label })}
          aria-busy={isPending}
          disabled={isPending}
          onPress={() => choosePhoto('gallery')}
          className="flex-1 flex-row items-center gap-3 p-2"
        >
          {isPending ? (
            <ActivityIndicator aria-hidden color={colors.brand} className="h-20 w-20" />
          ) : (
            <Photo
              url={value?.url}
              accessibilityLabel={null}
              fallbackIcon={ImagePlus}
              className="h-20 w-20 rounded-field"
            />
          )}
          <View className="flex-1">
            <Text weight="medium">{label}</Text>
            <Text variant="small">{isPending ? t('photos.uploading') : idleHint}</Text>
          </View>
        </Touchable>
        <View>
          {/* A mobile browser's file chooser already offers the camera. */}
          {Platform.OS !== 'web' && (
            <IconButton
              icon={Camera}
              color={colors.brand}
              accessibilityLabel={t('photos.take', { label })}
              disabled={isPending}
              onPress={() => choosePhoto('camera')}
            />
          )}
          {value && (
            <IconButton
              icon={Trash}
              color={colors.muted}
              accessibilityLabel={t('common.removeNamed', { name: label })}
              disabled={isPending}
              onPress={() => setValue(null)}
            />
          )}
        </View>
      </View>
      {error && (
        <FieldError message={isAxiosError(error) ? getErrorMessage(error) : t('errors.invalid_image')} />
      )}
    </View>
  );
}
