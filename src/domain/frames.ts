// Placing, moving and resizing annotations, in page space. None of these can take one off its page.
import { type Annotation, type Shape, transformed, type UprightBox } from './annotations';
import { centreOf } from './camera';
import { clamp, distanceBetween, nearest, nearestPointIn } from './distances';
import { extentOf } from './extents';
import { boundsOf, type PageGeometry, type Point, type Rect, type Size } from './pageGeometry';

/** In points. Nothing is resized to less, so it can always be found again. */
const LEAST_SIDE = 8;
/** Notes and signatures start larger on pages whose shorter side is longer than this, in points. */
const LARGE_PAGE_SIDE = 842;

function isLine(annotation: Annotation): annotation is Shape & { shape: 'line' | 'arrow' } {
  return annotation.type === 'shape' && (annotation.shape === 'line' || annotation.shape === 'arrow');
}

/** The rectangle that moving and resizing work on. It leaves out the width of a stroke, which never scales. */
export function frameOf(annotation: Annotation): Rect {
  if ('rect' in annotation) return annotation.rect;
  if (annotation.type === 'shape') return boundsOf([annotation.from, annotation.to]);
  return annotation.type === 'ink' ? boundsOf(annotation.points) : extentOf(annotation);
}

/** A line's two ends, or the frame's corners in order around it. A text edit has none. */
export function handlesOf(annotation: Annotation): Point[] {
  if (annotation.type === 'textEdit') return [];
  if (isLine(annotation)) return [annotation.from, annotation.to];
  const { x, y, width, height } = frameOf(annotation);
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

/** The index of the handle that a finger takes. The middle of even a small annotation is left for moving it. */
export function handleAt(annotation: Annotation, point: Point, reach: number): number | undefined {
  const handles = handlesOf(annotation);
  const frame = frameOf(annotation);
  const middle = centreOf(frame);
  const taken = nearest([middle, ...handles], (each) => distanceBetween(each, point), reach);
  const isSpeck = Math.max(frame.width, frame.height) < reach / 2;
  return !taken || taken === middle || isSpeck ? undefined : handles.indexOf(taken);
}

export function moved(annotation: Annotation, by: Point, { box }: PageGeometry): Annotation {
  if (annotation.type === 'textEdit') return annotation;
  const frame = frameOf(annotation);
  // What already reaches past an edge may stay there, but goes no further.
  const along = (axis: keyof Point, side: keyof Size): number =>
    clamp(
      by[axis],
      Math.min(0, box[axis] - frame[axis]),
      Math.max(0, box[axis] + box[side] - frame[axis] - frame[side]),
    );
  return transformed(annotation, [1, 0, 0, 1, along('x', 'width'), along('y', 'height')]);
}

/** Drags one of `handlesOf`, while the opposite one stays. Signatures and notes keep their proportions. */
export function resized(annotation: Annotation, handle: number, by: Point, page: PageGeometry): Annotation {
  const handles = handlesOf(annotation);
  const [held, fixed] = [handles[handle], handles[(handle + handles.length / 2) % handles.length]];
  if (!held || !fixed) return annotation;
  const wanted = { x: held.x + by.x, y: held.y + by.y };
  if (isLine(annotation))
    return { ...annotation, [handle === 0 ? 'from' : 'to']: nearestPointIn(page.box, wanted) };

  const { box } = page;
  const least = LEAST_SIDE / page.userUnit;
  const span = { x: held.x - fixed.x, y: held.y - fixed.y };
  const mostScale = (axis: keyof Point, side: keyof Size): number =>
    Math.max(1, (box[axis] + (span[axis] > 0 ? box[side] : 0) - fixed[axis]) / span[axis]);
  const scaled = (x: number, y: number): Annotation =>
    transformed(annotation, [x, 0, 0, y, fixed.x * (1 - x), fixed.y * (1 - y)]);

  if ('rect' in annotation) {
    const scale = clamp(
      1 + (by.x * span.x + by.y * span.y) / (span.x ** 2 + span.y ** 2),
      Math.min(1, (2 * least) / Math.max(Math.abs(span.x), Math.abs(span.y))),
      Math.min(mostScale('x', 'width'), mostScale('y', 'height')),
    );
    return scaled(scale, scale);
  }
  const scaleAlong = (axis: keyof Point, side: keyof Size): number => {
    const length = Math.abs(span[axis]);
    // A level stroke has no height to stretch.
    if (length < least / 100) return 1;
    return clamp(1 + by[axis] / span[axis], Math.min(1, least / length), mostScale(axis, side));
  };
  return scaled(scaleAlong('x', 'width'), scaleAlong('y', 'height'));
}

/** A box that is upright as the page is shown, around `centre` or as near as it fits. `size` is in points. */
export function boxAround(centre: Point, size: Size, { box, rotation, userUnit }: PageGeometry): UprightBox {
  const [across, up] = rotation % 180 === 0 ? [size.width, size.height] : [size.height, size.width];
  const growth = Math.max(1, (Math.min(box.width, box.height) * userUnit) / LARGE_PAGE_SIDE);
  const scale = Math.min(growth / userUnit, box.width / 2 / across, box.height / 2 / up);
  const [width, height] = [across * scale, up * scale];
  const corners = { ...box, width: box.width - width, height: box.height - height };
  const corner = nearestPointIn(corners, { x: centre.x - width / 2, y: centre.y - height / 2 });
  return { rect: { ...corner, width, height }, rotation };
}
