import type { PagePicture } from '@/domain/editPlan';

import { host, readRange } from './host';

/** A page's tiles come one after another, so a picture is decoded once for all of them. Each takes 15 MB or more. */
const MAX_DECODED = 2;
const KEPT_MS = 3000;

/** By path, the longest unused first. */
const decoded = new Map<string, Promise<ImageBitmap>>();
let emptying: ReturnType<typeof setTimeout> | undefined;

async function decode(path: string): Promise<ImageBitmap> {
  const size = await host.call('sizeOf', { path });
  // Other tiles may be waiting for it, so one that is cancelled does not stop the reading.
  const bytes = await readRange(path, 0, size, new AbortController().signal);
  return createImageBitmap(new Blob([bytes as Uint8Array<ArrayBuffer>]));
}

/** Whatever waits for the bitmap already has its turn before it is closed. */
function forget(path: string): void {
  decoded.get(path)?.then(
    (bitmap) => bitmap.close(),
    () => undefined,
  );
  decoded.delete(path);
}

/** `context` must be in page space. */
export async function paintPicture(
  context: CanvasRenderingContext2D,
  { path, rect }: PagePicture,
): Promise<void> {
  const decoding = decoded.get(path) ?? decode(path);
  decoded.delete(path);
  decoded.set(path, decoding);
  [...decoded.keys()].slice(0, -MAX_DECODED).forEach(forget);
  clearTimeout(emptying);
  emptying = setTimeout(() => [...decoded.keys()].forEach(forget), KEPT_MS);
  try {
    const bitmap = await decoding;
    context.save();
    context.transform(rect.width, 0, 0, -rect.height, rect.x, rect.y + rect.height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, 1, 1);
    context.restore();
  } catch (error) {
    forget(path);
    throw error;
  }
}
