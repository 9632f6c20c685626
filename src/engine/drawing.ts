import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { Refusal } from '@/domain/errors';
import type { PageGeometry, Rotation } from '@/domain/pageGeometry';
import { stopIfCancelled } from '@/domain/task';

import type { RenderRequest } from './protocol';

const JPEG_QUALITY = 0.92;
/** iOS draws nothing on a larger canvas. */
const MAX_CANVAS_PIXELS = 4096 * 4096;

export function geometryOf(page: PDFPageProxy): PageGeometry {
  const [left = 0, bottom = 0, right = 0, top = 0] = page.view;
  return {
    box: { x: left, y: bottom, width: right - left, height: top - bottom },
    rotation: page.rotate as Rotation,
    userUnit: page.userUnit,
  };
}

export async function drawPage(
  page: PDFPageProxy,
  { rotation, size, tile = { x: 0, y: 0, ...size } }: Pick<RenderRequest, 'rotation' | 'size' | 'tile'>,
  signal: AbortSignal,
): Promise<{ jpeg: string }> {
  stopIfCancelled(signal);
  if (tile.width * tile.height > MAX_CANVAS_PIXELS)
    throw new Refusal('The page is too large to draw at once');
  const turned = { rotation: (page.rotate + rotation) % 360 };
  const scale = size.width / page.getViewport({ ...turned, scale: 1 }).width;
  const viewport = page.getViewport({ ...turned, scale });
  const canvas = Object.assign(document.createElement('canvas'), { width: tile.width, height: tile.height });
  try {
    // The height was rounded to whole pixels, so the page is stretched by a hair to fill it.
    const transform = [1, 0, 0, size.height / viewport.height, -tile.x, -tile.y];
    const task = page.render({ canvas, viewport, transform });
    const cancel = (): void => task.cancel();
    signal.addEventListener('abort', cancel);
    await task.promise.finally(() => signal.removeEventListener('abort', cancel));
    // Not toBlob, which waits for idle time between animation frames.
    const [, jpeg] = canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',');
    if (!jpeg) throw new Error('Not enough memory to draw the page');
    return { jpeg };
  } finally {
    // WebKit counts a canvas against its limit until it is collected, unless it is emptied.
    canvas.width = canvas.height = 0;
  }
}
