/**
 * Pages lie one below another in stack space: points, y down, each page centred on x = 0.
 * The stack may start at any y, so that the page being read keeps its place when pages above it change size.
 */
import type { Rect, Size } from './pageGeometry';

/** Between pages, and around the stack. */
export const PAGE_GAP = 12;

export interface PageStack {
  sizes: readonly Size[];
  /** Each page's top edge, measured from `bounds.y`. */
  offsets: readonly number[];
  bounds: Rect;
}

export function stackPages(sizes: readonly Size[]): PageStack {
  let height = PAGE_GAP;
  let widest = 0;
  const offsets = sizes.map((size) => {
    const offset = height;
    height += size.height + PAGE_GAP;
    widest = Math.max(widest, size.width);
    return offset;
  });
  const width = widest + 2 * PAGE_GAP;
  return { sizes, offsets, bounds: { x: -width / 2, y: 0, width, height } };
}

/** The same stack, moved so that one page's top edge is at `top`. */
export function pinned(stack: PageStack, index: number, top: number): PageStack {
  return { ...stack, bounds: { ...stack.bounds, y: top - (stack.offsets[index] ?? 0) } };
}

export function pageRect({ sizes, offsets, bounds }: PageStack, index: number): Rect {
  const { width = 0, height = 0 } = sizes[index] ?? {};
  return { x: -width / 2, y: bounds.y + (offsets[index] ?? 0), width, height };
}

/** The last page that starts at or above `y`, or else the first. */
export function pageAt({ offsets, bounds }: PageStack, y: number): number {
  let [low, high] = [0, offsets.length - 1];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (bounds.y + (offsets[middle] ?? 0) <= y) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The pages that reach into the area's rows, and `extra` more on each side. */
export function pagesIn(stack: PageStack, area: Rect, extra = 0): number[] {
  const first = Math.max(0, pageAt(stack, area.y) - extra);
  const last = Math.min(stack.sizes.length - 1, pageAt(stack, area.y + area.height) + extra);
  return Array.from({ length: last - first + 1 }, (_, step) => first + step);
}

/** The part of a page that lies in the area, measured from the page's top left. */
export function partIn(page: Rect, area: Rect): Rect | null {
  const x = Math.max(0, area.x - page.x);
  const y = Math.max(0, area.y - page.y);
  const width = Math.min(page.width, area.x + area.width - page.x) - x;
  const height = Math.min(page.height, area.y + area.height - page.y) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}

/** The page being read: the one that is most completely in view, or the last one at the end of the scroll. */
export function currentPage(stack: PageStack, area: Rect): number {
  const { y, height } = stack.bounds;
  if (area.y > y + 1 && area.y + area.height > y + height - 1) return stack.sizes.length - 1;
  let best = { index: 0, share: -Infinity };
  for (const index of pagesIn(stack, area)) {
    const page = pageRect(stack, index);
    const shown = Math.min(page.y + page.height, area.y + area.height) - Math.max(page.y, area.y);
    const share = shown / Math.min(page.height, area.height);
    if (share > best.share + 0.001) best = { index, share };
  }
  return best.index;
}

const TILE_PIXELS = 1024;

/** The tiles of a page drawn at `pixels` that cover `part` of it, where `part` is in the units of `page`. */
export function tilesCovering(page: Size, part: Rect, pixels: Size): Rect[] {
  const starts = (from: number, length: number, side: keyof Size): number[] => {
    const scale = pixels[side] / page[side];
    const first = Math.floor((from * scale) / TILE_PIXELS);
    const end = Math.ceil(Math.min((from + length) * scale, pixels[side]) / TILE_PIXELS);
    return Array.from({ length: end - first }, (_, step) => (first + step) * TILE_PIXELS);
  };
  return starts(part.y, part.height, 'height').flatMap((y) =>
    starts(part.x, part.width, 'width').map((x) => ({
      x,
      y,
      width: Math.min(TILE_PIXELS, pixels.width - x),
      height: Math.min(TILE_PIXELS, pixels.height - y),
    })),
  );
}
