import type { ImageSize } from '@/domain/imageHeader';

import { JPEG_QUALITY, type Picture } from './picture';

/** Loading reads only the header, and applies the EXIF orientation. */
function uprightSize(uri: string): Promise<ImageSize> {
  return new Promise((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve({ width: image.naturalWidth, height: image.naturalHeight });
    image.onerror = () => reject(new Error('The browser cannot decode this image'));
    image.src = uri;
  });
}

/** The browser chooses the scale at which it decodes what it shows. */
export async function loadPicture(uri: string, _longSide: number): Promise<Picture> {
  const { width, height } = await uprightSize(uri);
  return { source: { uri }, aspectRatio: width / height, release: () => undefined };
}

export async function reencodeImage(
  uri: string,
  longSide: number,
  format: 'jpeg' | 'png',
): Promise<Uint8Array> {
  const size = await uprightSize(uri);
  const scale = Math.min(1, longSide / Math.max(size.width, size.height));
  const width = Math.max(1, Math.round(size.width * scale));
  const height = Math.max(1, Math.round(size.height * scale));
  // From a blob, the decoding stays off the main thread.
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob(), {
    resizeWidth: width,
    resizeHeight: height,
    resizeQuality: 'high',
  });
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const encoded = await canvas.convertToBlob({ type: `image/${format}`, quality: JPEG_QUALITY });
  return new Uint8Array(await encoded.arrayBuffer());
}

/** The browser converts in memory. */
export async function clearConvertedImages(): Promise<void> {}
