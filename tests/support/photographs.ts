import { runOn } from './pdfReaders';
import { rawPdf } from './resizing';

export const SIDE = 400;

/** Ramps of colour with grain. No turn, flip or inversion gives the same picture. */
export function photoSamples(channels, seed = 0) {
  let random = seed + 1;
  return Buffer.alloc(SIDE * SIDE * channels).map((_, at) => {
    const pixel = Math.floor(at / channels);
    const [x, y] = [(pixel % SIDE) / SIDE, pixel / SIDE ** 2];
    random = (random * 48271) % 2147483647;
    return [0.7 * x + 0.3 * y, y * y, 0.9 - 0.6 * x * y][at % channels] * 220 + (random % 32);
  });
}

/** A green page for each `[data, entries, masks]`, which is an RGB image of `SIDE` unless it says otherwise. */
export function imagePages(images) {
  return rawPdf(({ addPage, stream }) => {
    const usual = {
      Subtype: 'Image',
      Width: SIDE,
      Height: SIDE,
      BitsPerComponent: 8,
      ColorSpace: 'DeviceRGB',
    };
    const add = ([data, entries, masks = {}]) =>
      stream(new Uint8Array(data), {
        ...usual,
        ...entries,
        ...Object.fromEntries(Object.entries(masks).map(([key, mask]) => [key, add(mask)])),
      });
    for (const image of images)
      addPage(
        { Resources: { XObject: { Photo: add(image) } } },
        '0 1 0 rg 0 0 400 400 re f 400 0 0 400 0 0 cm /Photo Do',
      );
  });
}

/** The same picture as a JPEG, written by Poppler. */
export async function photoJpeg({ side = SIDE, quality = 98, format = '-jpeg', isGrey = false } = {}) {
  const settings = [format, '-jpegopt', `quality=${quality}`, '-scale-to', String(side), '-singlefile'];
  const pdf = await imagePages([[photoSamples(3), {}]]);
  // Only the second program writes grey as one channel, and only the first writes CMYK.
  if (!isGrey) return runOn(pdf, 'pdftoppm', (path) => [...settings, path]).output;
  return runOn(pdf, 'pdftocairo', (path) => [...settings, '-gray', path, '-']).output;
}
