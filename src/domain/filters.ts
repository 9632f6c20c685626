import { type EditPlan, isStored, type PlanPage } from './editPlan';
import { type PageGeometry, type Size, viewSize } from './pageGeometry';
import type { TextLine } from './textRuns';

export const FILTER_NAMES = ['Original', 'Grayscale', 'Black & White', 'Enhance'] as const;
export const THRESHOLD = { min: 0, max: 255, usual: 128 };
export const FILTER_DPI = 200;
/** An A2 page fits, and so does the largest canvas of an iPad. */
export const MAX_PICTURE_MEGAPIXELS = 16;
/** No browser draws a longer canvas. */
const MAX_PICTURE_SIDE = 16_000;

export interface Filter {
  name: (typeof FILTER_NAMES)[number];
  /** For Black & White: a pixel that is darker than this turns black. */
  threshold: number;
}

const LUMA = [0.299, 0.587, 0.114];
const CONTRAST = 1.2;
/** So steep that a level is either side of the threshold. */
const THRESHOLD_GAIN = 100_000;

/** Four rows of five, for red, green, blue and alpha from 0 to 1. The fifth column is added. */
export function colorMatrixOf({ name, threshold }: Filter): number[] {
  const rowFor = (channel: number): number[] => {
    const own = (gain: number): number[] => LUMA.map((_, index) => (index === channel ? gain : 0));
    switch (name) {
      case 'Original':
        return [...own(1), 0, 0];
      case 'Grayscale':
        return [...LUMA, 0, 0];
      case 'Black & White':
        return [...LUMA, 0, (0.5 - threshold) / 255].map((value) => value * THRESHOLD_GAIN);
      case 'Enhance':
        return [...own(CONTRAST), 0, (1 - CONTRAST) / 2];
    }
  };
  return [...[0, 1, 2].flatMap(rowFor), 0, 0, 0, 1, 0];
}

/** The pixels of the page as `geometry` shows it: 200 dpi, or as many as the limits allow. */
export function pictureSizeOf(geometry: PageGeometry, megapixels = MAX_PICTURE_MEGAPIXELS): Size {
  const { width, height } = viewSize(geometry, FILTER_DPI / 72);
  const scale = Math.min(
    1,
    Math.sqrt((megapixels * 1e6) / (width * height)),
    MAX_PICTURE_SIDE / Math.max(width, height),
  );
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** The text that edits have replaced on a page. It must not live on in the page's picture. */
export function replacedTextOn({ annotations }: Pick<EditPlan, 'annotations'>, pageId: string): TextLine[] {
  return annotations.flatMap((each) =>
    each.type === 'textEdit' && each.pageId === pageId ? each.replaced : [],
  );
}

/** Whether the filter would change the page. An inserted blank page has no content to filter. */
export function appliesTo({ name }: Filter, { source }: PlanPage): boolean {
  return isStored(source) && (name !== 'Original' || source.picture !== undefined);
}
