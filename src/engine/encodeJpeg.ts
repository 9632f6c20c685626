import { toByteArray } from 'base64-js';

import { MAX_CANVAS_PIXELS } from './drawing';
import type { Pixels } from './writer/io';

/**
 * A three-channel JPEG of the same sample values, scaled down only if no canvas can hold them.
 * The page does this for the writer, because in WebKit the workers of a page from a file cannot read any Blob.
 */
export async function encodeJpeg({ bytes, size }: Pixels, quality: number): Promise<Uint8Array> {
  const source = size
    ? new ImageData(new Uint8ClampedArray(bytes.buffer), size.width, size.height)
    : new Blob([bytes], { type: 'image/jpeg' });
  const bitmap = await createImageBitmap(source, { colorSpaceConversion: 'none' });
  const scale = Math.min(1, Math.sqrt(MAX_CANVAS_PIXELS / (bitmap.width * bitmap.height)));
  const [width, height] = [Math.floor(bitmap.width * scale), Math.floor(bitmap.height * scale)];
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  try {
    const context = canvas.getContext('2d', { willReadFrequently: true });
    if (!context) throw new Error('Not enough memory for the image');
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    // A browser that is short of memory, or that stops decoding, leaves pixels undrawn and reports nothing.
    if (context.getImageData(width - 1, height - 1, 1, 1).data[3] !== 255)
      throw new Error('The image was not drawn whole');
    const [, jpeg = ''] = canvas.toDataURL('image/jpeg', quality / 100).split(',');
    return toByteArray(jpeg);
  } finally {
    // Safari counts a canvas against its limit until it is collected or emptied.
    bitmap.close();
    canvas.width = canvas.height = 0;
  }
}
