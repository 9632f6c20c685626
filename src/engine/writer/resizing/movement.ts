import type { Matrix, Rect } from '@/domain/pageGeometry';

/** What resizing does to one page. */
export interface Movement {
  /** From the old page space to the new one. It only scales and moves. */
  matrix: Matrix;
  /** The new page. */
  sheet: Rect;
  /** The part of it that the old page now takes up. */
  content: Rect;
}

/** Files keep numbers as text, and no reader needs a measure to be finer than this. */
export function rounded(measure: number): number {
  return Math.round(measure * 1e4) / 1e4;
}

/** Null when they do not meet. */
export function overlapOf(one: Rect, other: Rect): Rect | null {
  const [x, y] = [Math.max(one.x, other.x), Math.max(one.y, other.y)];
  const width = Math.min(one.x + one.width, other.x + other.width) - x;
  const height = Math.min(one.y + one.height, other.y + other.height) - y;
  return width >= 0 && height >= 0 ? { x, y, width, height } : null;
}

/** As a file writes a rectangle. */
export function cornersOfRect({ x, y, width, height }: Rect): number[] {
  return [x, y, x + width, y + height].map(rounded);
}
