import type { Size } from './pageGeometry';

const POINTS_PER_MILLIMETRE = 72 / 25.4;

export function sizeInPoints(widthMm: number, heightMm: number): Size {
  return { width: widthMm * POINTS_PER_MILLIMETRE, height: heightMm * POINTS_PER_MILLIMETRE };
}

/** Upright, in points. */
export const PAPER_SIZES = {
  A4: sizeInPoints(210, 297),
  Letter: { width: 612, height: 792 },
  A5: sizeInPoints(148, 210),
} as const satisfies Record<string, Size>;

export type PaperName = keyof typeof PAPER_SIZES;
