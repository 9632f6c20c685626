// Which annotations a finger touches. Points and reaches are in page space.
import { type Annotation, runOf, type TextEdit } from './annotations';
import {
  distanceBetween,
  distanceToLine,
  distanceToRect,
  distanceToSegment,
  nearest,
  pointBetween,
} from './distances';
import { extentOf, grown, overlaps } from './extents';
import { marksOf, type PathMark } from './marks';
import { boundsOf, type Point } from './pageGeometry';
import type { TextLine, TextRun } from './textRuns';

const CURVE_SHARES = Array.from({ length: 12 }, (_, step) => (step + 1) / 12);

function pointOnCurve(controls: readonly Point[], share: number): Point {
  const inner = controls.slice(1).map((point, index) => pointBetween(controls[index]!, point, share));
  return inner.length === 1 ? inner[0]! : pointOnCurve(inner, share);
}

function outlineOf({ start, steps, isClosed }: PathMark): Point[] {
  const points = [start];
  for (const step of steps) {
    const controls = [points[points.length - 1]!, ...step];
    points.push(...(step.length === 1 ? step : CURVE_SHARES.map((share) => pointOnCurve(controls, share))));
  }
  return isClosed ? [...points, start] : points;
}

/** Measures from a point to what the annotation paints. The inside of a rectangle or an ellipse is not painted. */
function distanceFrom(annotation: Annotation): (point: Point) => number {
  const toLines = (lines: readonly TextLine[]) => (point: Point) =>
    Math.min(...lines.map((line) => distanceToLine(point, line)));
  if ('rect' in annotation) return (point) => distanceToRect(point, annotation.rect);
  if (annotation.type === 'highlight') return toLines(annotation.lines);
  if (annotation.type === 'textEdit') return toLines([annotation.replaced, runOf(annotation)]);
  const strokes = marksOf(annotation).flatMap((mark) =>
    mark.kind === 'path' ? { points: outlineOf(mark), radius: (mark.strokeWidth ?? 0) / 2 } : [],
  );
  return (point) => {
    let least = Infinity;
    for (const { points, radius } of strokes)
      for (let index = 1; index < points.length; index++)
        least = Math.min(least, distanceToSegment(point, points[index - 1]!, points[index]!) - radius);
    return Math.max(0, least);
  };
}

/** The nearest annotation, and of equally near ones the topmost. Failing that, a shape around the point. */
export function annotationAt<Kind extends Annotation>(
  annotations: readonly Kind[],
  point: Point,
  reach: number,
): Kind | undefined {
  const near = annotations.filter((each) => distanceToRect(point, extentOf(each)) <= reach).reverse();
  const distanceTo = (annotation: Kind): number => distanceFrom(annotation)(point);
  const isHollow = (each: Annotation): boolean =>
    each.type === 'shape' && (each.shape === 'rectangle' || each.shape === 'ellipse');
  return nearest(near, distanceTo, reach) ?? nearest(near.filter(isHollow), distanceTo);
}

/** All that a finger passes over on its way between two points, however far apart they are. */
export function annotationsAlong(
  annotations: readonly Annotation[],
  from: Point,
  to: Point,
  reach: number,
): Annotation[] {
  const area = grown(boundsOf([from, to]), reach);
  const stepCount = Math.max(1, Math.ceil(distanceBetween(from, to) / (reach / 2)));
  const way = Array.from({ length: stepCount + 1 }, (_, step) => pointBetween(from, to, step / stepCount));
  return annotations.filter((annotation) => {
    if (!overlaps(extentOf(annotation), area)) return false;
    const distanceTo = distanceFrom(annotation);
    return way.some((point) => distanceTo(point) <= reach);
  });
}

/** The run under a finger, or the edit that has replaced it. `runs` have the edits applied. */
export function textAt(
  runs: readonly TextRun[],
  edits: readonly TextEdit[],
  point: Point,
  reach: number,
): TextRun | TextEdit | undefined {
  // An edit comes first, so that it wins over its own new text.
  return nearest(
    [...edits, ...runs.filter(({ text }) => text.trim() !== '')],
    (each) => ('type' in each ? distanceFrom(each)(point) : distanceToLine(point, each)),
    reach,
  );
}
