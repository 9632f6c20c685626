import { toByteArray } from 'base64-js';

import { Refusal } from '@/domain/errors';
import { type Size, withLongSide } from '@/domain/pageGeometry';
import { isolateInk } from '@/domain/signatureInk';

const LONG_SIDE_PIXELS = 900;

/** A fresh canvas holds only pixels, so nothing of the image's metadata reaches the result. */
export async function cutOutInk({ image }: { image: string }): Promise<Size & { png: string }> {
  const canvases: HTMLCanvasElement[] = [];
  const newCanvas = ({ width, height }: Size): CanvasRenderingContext2D => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    canvases.push(canvas);
    const context = canvas.getContext('2d', { willReadFrequently: true });
    if (!context) throw new Error('Not enough memory to read the image');
    return context;
  };
  const bitmap = await createImageBitmap(new Blob([toByteArray(image) as Uint8Array<ArrayBuffer>]));
  try {
    const whole = newCanvas(bitmap);
    whole.drawImage(bitmap, 0, 0);
    const pixels = whole.getImageData(0, 0, bitmap.width, bitmap.height);
    const ink = isolateInk(pixels);
    if (!ink) throw new Refusal('No signature was found in the image. Use dark ink on light paper');
    whole.putImageData(pixels, 0, 0);

    const size = withLongSide(ink, Math.min(LONG_SIDE_PIXELS, Math.max(ink.width, ink.height)));
    const cropped = newCanvas(size);
    cropped.imageSmoothingQuality = 'high';
    cropped.drawImage(whole.canvas, ink.x, ink.y, ink.width, ink.height, 0, 0, size.width, size.height);
    const [, png = ''] = cropped.canvas.toDataURL('image/png').split(',');
    return { ...size, png };
  } finally {
    bitmap.close();
    // WebKit counts a canvas against its limit until it is collected, unless it is emptied.
    for (const canvas of canvases) canvas.width = canvas.height = 0;
  }
}
