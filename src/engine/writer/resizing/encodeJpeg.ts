import { readJpeg } from '../images/jpeg';
import type { PdfImage } from '../images/pdfImage';

/** The most pixels that a canvas can have on iOS. */
const CANVAS_PIXELS = 4096 * 4096;

/** A three-channel JPEG of the same sample values, scaled down only if no canvas can hold them. */
export async function encodeJpeg(source: ImageBitmapSource, quality: number): Promise<PdfImage | null> {
  const bitmap = await createImageBitmap(source, { colorSpaceConversion: 'none' });
  const scale = Math.min(1, Math.sqrt(CANVAS_PIXELS / (bitmap.width * bitmap.height)));
  const [width, height] = [Math.floor(bitmap.width * scale), Math.floor(bitmap.height * scale)];
  const canvas = new OffscreenCanvas(width, height);
  try {
    const context = canvas.getContext('2d', { willReadFrequently: true });
    if (!context) return null;
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    // A browser that is short of memory, or that stops decoding, leaves pixels undrawn and reports nothing.
    if (context.getImageData(width - 1, height - 1, 1, 1).data[3] !== 255) return null;
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
    return readJpeg(new Uint8Array(await blob.arrayBuffer()));
  } finally {
    // Safari counts a canvas against its limit until it is collected or emptied.
    bitmap.close();
    canvas.width = canvas.height = 0;
  }
}
