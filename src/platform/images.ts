import { Directory, File, Paths } from 'expo-file-system';
import { Image, type ImageRef } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { v4 as uuid } from 'uuid';

import { deleteIfPresent } from './localFile';
import { JPEG_QUALITY, type Picture } from './picture';

/** Upright, and downsampled while it is decoded. The manipulator's own loader would decode it whole. */
async function decode(uri: string, longSide: number): Promise<ImageRef> {
  try {
    // iOS gives picked files of the same name the same address, which must never find another's pixels.
    return await Image.loadAsync({ uri, cacheKey: uuid() }, { maxWidth: longSide, maxHeight: longSide });
  } finally {
    // The loader keeps a copy on disk, which would outlive a deleted document.
    await Image.clearDiskCache();
  }
}

/** Rejects when the image cannot be decoded. */
export async function loadPicture(uri: string, longSide: number): Promise<Picture> {
  const image = await decode(uri, longSide);
  return { source: image, aspectRatio: image.width / image.height, release: () => image.release() };
}

/** The image upright and no larger than `longSide` pixels. Rejects when it cannot be decoded. */
export async function reencodeImage(
  uri: string,
  longSide: number,
  format: 'jpeg' | 'png',
): Promise<Uint8Array> {
  // Bitmaps live outside the JavaScript heap, so the collector would be in no hurry to free them.
  const held: { release(): void }[] = [];
  const hold = <Held extends { release(): void }>(object: Held): Held => {
    held.push(object);
    return object;
  };
  try {
    const context = hold(ImageManipulator.manipulate(hold(await decode(uri, longSide))));
    const saved = await hold(await context.renderAsync()).saveAsync({
      format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    const file = new File(saved.uri);
    return await file.bytes().finally(() => file.delete());
  } finally {
    for (const object of held) object.release();
  }
}

/** Removes what an interrupted conversion left. */
export async function clearConvertedImages(): Promise<void> {
  deleteIfPresent(new Directory(Paths.cache, 'ImageManipulator'));
  await Image.clearDiskCache();
}
