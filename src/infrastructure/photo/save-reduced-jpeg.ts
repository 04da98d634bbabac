import {
  ImageManipulator,
  SaveFormat,
  type ImageRef,
  type ImageResult,
  type SaveOptions,
} from 'expo-image-manipulator';

/** Writes a JPEG without EXIF data to the cache. Its longer edge is at most `maxEdgePx`. */
export async function saveReducedJpeg(
  uri: string,
  maxEdgePx: number,
  options: Pick<SaveOptions, 'compress' | 'base64'>,
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    const scale = maxEdgePx / Math.max(image.width, image.height);
    if (scale < 1) {
      const original = image;
      image = await context.resize({ width: Math.ceil(image.width * scale) }).renderAsync();
      original.release();
    }
    return await image.saveAsync({ ...options, format: SaveFormat.JPEG });
  } finally {
    // Native bitmaps would otherwise stay in memory until the next garbage collection.
    image?.release();
    context.release();
  }
}
