import type { Annotation } from './annotations';
import { type Mark, marksOf } from './marks';
import { boundsOf, mapRect, type Point, type Rect } from './pageGeometry';
import { cornersOf } from './textRuns';

export function grown({ x, y, width, height }: Rect, margin: number): Rect {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

export function overlaps(one: Rect, other: Rect): boolean {
  return (
    one.x <= other.x + other.width &&
    other.x <= one.x + one.width &&
    one.y <= other.y + other.height &&
    other.y <= one.y + one.height
  );
}

function farCornersOf(mark: Mark): Point[] {
  if (mark.kind === 'text') return cornersOf(mark.run);
  const rect =
    mark.kind === 'image'
      ? mapRect(mark.matrix, { x: 0, y: 0, width: 1, height: 1 })
      : grown(boundsOf([mark.start, ...mark.steps.flat()]), (mark.strokeWidth ?? 0) / 2);
  return [rect, { x: rect.x + rect.width, y: rect.y + rect.height }];
}

const extents = new WeakMap<Annotation, Rect>();

/** The rectangle of page space that an annotation paints in. Each is worked out once. */
export function extentOf(annotation: Annotation): Rect {
  const extent = extents.get(annotation) ?? boundsOf(marksOf(annotation).flatMap(farCornersOf));
  extents.set(annotation, extent);
  return extent;
}
