import { AnnotationMode, OPS, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { Refusal } from '@/domain/errors';
import { coverOf } from '@/domain/marks';
import { type PageGeometry, pageToView, rotated, type Rotation, viewSize } from '@/domain/pageGeometry';
import { stopIfCancelled } from '@/domain/task';
import type { TextLine } from '@/domain/textRuns';

import { paintPicture } from './pictures';
import type { RenderRequest } from './protocol';

const JPEG_QUALITY = 0.92;
/** A filter works on this, and a high threshold would turn JPEG's noise into specks. */
const CONTENT_JPEG_QUALITY = 0.98;
/** iOS draws nothing on a larger canvas. */
export const MAX_CANVAS_PIXELS = 4096 * 4096;
const NO_MEMORY = 'Not enough memory to draw the page';

export function geometryOf(page: PDFPageProxy): PageGeometry {
  const [left = 0, bottom = 0, right = 0, top = 0] = page.view;
  return {
    box: { x: left, y: bottom, width: right - left, height: top - bottom },
    rotation: page.rotate as Rotation,
    userUnit: page.userUnit,
  };
}

type OperationsFilter = NonNullable<Parameters<PDFPageProxy['render']>[0]['operationsFilter']>;

/** PDF.js lists a page's annotations after its content. One that belongs to an optional layer opens that first. */
function annotationsOnly(): OperationsFilter {
  let hasBegun = false;
  return (index, { fnArray }) =>
    (hasBegun ||=
      fnArray[fnArray[index] === OPS.beginMarkedContentProps ? index + 1 : index] === OPS.beginAnnotation);
}

function paintCover(context: CanvasRenderingContext2D, line: TextLine): void {
  const { start, steps, color } = coverOf(line);
  context.beginPath();
  for (const { x, y } of [start, ...steps.flat()]) context.lineTo(x, y);
  context.fillStyle = color;
  context.fill();
}

export async function drawPage(
  page: PDFPageProxy,
  request: Omit<RenderRequest, 'path' | 'pageIndex'>,
  signal: AbortSignal,
): Promise<{ jpeg: string }> {
  const { rotation, size, tile = { x: 0, y: 0, ...size }, picture, layer, covered = [] } = request;
  stopIfCancelled(signal);
  if (tile.width * tile.height > MAX_CANVAS_PIXELS)
    throw new Refusal('The page is too large to draw at once');
  const geometry = rotated(geometryOf(page), rotation);
  const scale = size.width / viewSize(geometry).width;
  const viewport = page.getViewport({ rotation: geometry.rotation, scale });
  // The height was rounded to whole pixels, so the page is stretched by a hair to fill it.
  const transform = [1, 0, 0, size.height / viewport.height, -tile.x, -tile.y];
  const canvas = Object.assign(document.createElement('canvas'), { width: tile.width, height: tile.height });
  try {
    // As PDF.js would ask for it.
    const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
    if (!context) throw new Error(NO_MEMORY);
    const enterPageSpace = (): void => {
      context.setTransform(new DOMMatrix(transform));
      context.transform(...pageToView(geometry, scale));
    };
    context.fillStyle = 'white';
    context.fillRect(0, 0, tile.width, tile.height);
    if (picture) {
      enterPageSpace();
      await paintPicture(context, picture);
      context.resetTransform();
      stopIfCancelled(signal);
    }

    const task = page.render({
      canvas,
      viewport,
      transform,
      background: 'transparent',
      annotationMode: layer === 'content' ? AnnotationMode.DISABLE : AnnotationMode.ENABLE,
      operationsFilter: picture || layer === 'annotations' ? annotationsOnly() : undefined,
    });
    const cancel = (): void => task.cancel();
    signal.addEventListener('abort', cancel);
    await task.promise.finally(() => signal.removeEventListener('abort', cancel));

    enterPageSpace();
    for (const line of covered) paintCover(context, line);
    // Not toBlob, which waits for idle time between animation frames.
    const quality = layer === 'content' ? CONTENT_JPEG_QUALITY : JPEG_QUALITY;
    const [, jpeg] = canvas.toDataURL('image/jpeg', quality).split(',');
    if (!jpeg) throw new Error(NO_MEMORY);
    return { jpeg };
  } finally {
    // WebKit counts a canvas against its limit until it is collected, unless it is emptied.
    canvas.width = canvas.height = 0;
    // No further tile follows, so the page's decoded images can go.
    if (layer === 'content') page.cleanup();
  }
}
