import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { PhotoPicker, PickedPhotos } from '@/application/project/photo-picker';
import { AppError } from '@/domain/errors/app-error';
import { saveReducedJpeg } from '../photo/save-reduced-jpeg';

/** Enough to read an inscription or a page, at about 1 MB a photo. */
const MAX_SIDE_PIXELS = 2560;
const JPEG_QUALITY = 0.8;

/** Decoding applies the EXIF orientation, and the new file has no EXIF data, so no position. */
export async function reencodePhoto(uri: string): Promise<string> {
  return (await saveReducedJpeg(uri, MAX_SIDE_PIXELS, { compress: JPEG_QUALITY })).uri;
}

/** One photo at a time, because each is decoded at full size. */
async function reencodePhotos(assets: ImagePickerResult['assets']): Promise<PickedPhotos> {
  const photos: PickedPhotos = { uris: [], unreadableCount: 0 };
  for (const { uri } of assets ?? []) {
    try {
      photos.uris.push(await reencodePhoto(uri));
    } catch {
      photos.unreadableCount += 1;
    }
  }
  return photos;
}

async function takePhoto(): Promise<ImagePickerResult> {
  const { granted, status } = await requestCameraPermissionsAsync();
  if (!granted) {
    throw new AppError('camera-permission-denied', `camera permission has status=${status}`);
  }
  return launchCameraAsync({ mediaTypes: 'images' });
}

function selectFromLibrary(maxCount: number): Promise<ImagePickerResult> {
  return launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
}

export const expoPhotoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    const { assets } = await (source === 'camera' ? takePhoto() : selectFromLibrary(maxCount));
    return reencodePhotos(assets);
  },

  async recoverPhotos() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? (await reencodePhotos(result.assets)).uris : [];
  },
};
