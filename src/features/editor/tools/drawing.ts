import type { Annotation, Ink, Shape } from '@/domain/annotations';
import { distanceBetween, nearestPointIn } from '@/domain/distances';
import { annotationsAlong } from '@/domain/hitTesting';
import type { Point } from '@/domain/pageGeometry';
import { simplified } from '@/domain/simplify';

import {
  annotationsOn,
  FINGER_REACH,
  type Landing,
  newRecord,
  putAnnotation,
  removeAnnotations,
  type Stroke,
} from './stroke';
import { currentPen, useTools } from './toolState';

/** How far a stored stroke may stray from the finger's path, in screen points. */
const INK_TOLERANCE = 0.3;

function penRecord({ page, geometry }: Landing): Omit<Ink, 'type' | 'points'> {
  const { penColor, penWidth } = currentPen();
  return { ...newRecord(page, penColor), strokeWidth: penWidth / geometry.userUnit };
}

export function penStroke(landing: Landing): Stroke {
  const { geometry, pixel } = landing;
  let ink: Ink = {
    ...penRecord(landing),
    type: 'ink',
    points: [nearestPointIn(geometry.box, landing.point)],
  };
  useTools.setState({ draft: ink });
  return {
    exact: true,
    move(point) {
      ink = { ...ink, points: [...ink.points, nearestPointIn(geometry.box, point)] };
      useTools.setState({ draft: ink });
    },
    end: () => putAnnotation({ ...ink, points: simplified(ink.points, INK_TOLERANCE * pixel) }),
  };
}

export function shapeStroke(landing: Landing): Stroke {
  const { box } = landing.geometry;
  const from = nearestPointIn(box, landing.point);
  let shape: Shape = {
    ...penRecord(landing),
    type: 'shape',
    shape: useTools.getState().shape,
    from,
    to: from,
  };
  return {
    move(point) {
      shape = { ...shape, to: nearestPointIn(box, point) };
      useTools.setState({ draft: shape });
    },
    end() {
      if (distanceBetween(from, shape.to) > (FINGER_REACH / 2) * landing.pixel) putAnnotation(shape);
    },
  };
}

/** Takes whole annotations. It spares text edits, since erasing one would bring the old text back. */
export function eraserStroke({ page, point, pixel }: Landing): Stroke {
  let remaining: Annotation[] = annotationsOn(page).filter(({ type }) => type !== 'textEdit');
  let erasedIds = new Set<string>();
  let last = point;
  const move = (to: Point): void => {
    const touched = annotationsAlong(remaining, last, to, FINGER_REACH * pixel);
    last = to;
    if (touched.length === 0) return;
    erasedIds = new Set([...erasedIds, ...touched.map(({ id }) => id)]);
    remaining = remaining.filter(({ id }) => !erasedIds.has(id));
    useTools.setState({ erasedIds });
  };
  move(point);
  return { exact: true, move, end: () => removeAnnotations(erasedIds) };
}
