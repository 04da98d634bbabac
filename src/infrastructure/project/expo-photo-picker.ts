import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { PhotoPicker } from '@/application/project/photo-picker';
import { AppError } from '@/domain/errors/app-error';
import { saveReducedJpeg } from '../photo/save-reduced-jpeg';

/** Enough to read an inscription or a page, at about 1 MB a photo. */
const MAX_SIDE_PIXELS = 2560;
const JPEG_QUALITY = 0.8;

/** Decoding applies the EXIF orientation, and the new file has no EXIF data, so no position. */
export async function reencodePhoto(uri: string): Promise<string> {
  try {
    return (await saveReducedJpeg(uri, MAX_SIDE_PIXELS, { compress: JPEG_QUALITY })).uri;
  } catch (cause) {
    throw new AppError('photo-unreadable', 'the picked image could not be re-encoded', { cause });
  }
}

/** One photo at a time, because each is decoded at full size. */
async function reencodePhotos({ assets }: ImagePickerResult): Promise<string[]> {
  const uris: string[] = [];
  for (const { uri } of assets ?? []) {
    uris.push(await reencodePhoto(uri));
  }
  return uris;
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
  pickPhotos: async (source, maxCount) =>
    reencodePhotos(await (source === 'camera' ? takePhoto() : selectFromLibrary(maxCount))),

  async recoverPhotos() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? reencodePhotos(result) : [];
  },
};
