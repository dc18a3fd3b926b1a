import type { Photo } from '@freguesia/core/api/photos';
import { MINUTE_MS } from '@freguesia/core/durations';
import { useIsMutating, useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ImagePickerAsset } from 'expo-image-picker';
import { api } from '@/lib/api';
import { createFileForm } from '@/lib/file-form';
import { resizePhoto } from '@/lib/pick-photo';

const MUTATION_KEY = ['photo-upload'];

async function uploadPhoto(asset: ImagePickerAsset): Promise<Photo> {
  const form = await createFileForm({
    uri: await resizePhoto(asset),
    name: 'photo.webp',
    mimeType: 'image/webp',
  });
  return (await api.postForm<Photo>('/photos', form, { timeout: MINUTE_MS })).data;
}

export function usePhotoUpload(): UseMutationResult<Photo, Error, ImagePickerAsset> {
  return useMutation({ mutationKey: MUTATION_KEY, mutationFn: uploadPhoto });
}

/** A form saved during an upload would lose the photo. */
export function useIsUploadingPhoto(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}
