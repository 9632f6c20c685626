import {
  type Annotation,
  type Markup,
  runOf,
  type Shape,
  type TextFont,
  type UprightBox,
} from './annotations';
import { boundsOf, type Matrix, mapPoint, type Point } from './pageGeometry';
import { cornersOf, pointOnLine, type TextLine, type TextRun } from './textRuns';

// What an annotation looks like, in page space. The screen and the saved file both draw these, so they agree.

/** One point continues with a straight line. Three are a cubic curve's two controls and its end. */
export type Step = readonly [Point] | readonly [Point, Point, Point];

export interface PathMark {
  kind: 'path';
  start: Point;
  steps: readonly Step[];
  isClosed: boolean;
  color: string;
  /** Without one, the path is filled. Strokes have round caps and joins. */
  strokeWidth?: number;
  /** Drawn at `MARKER_OPACITY`, and multiplied with the page where the medium can. */
  isMarker?: boolean;
}

export type Mark =
  | PathMark
  /** `matrix` takes the unit square, with the image's top at y = 1, to the page. */
  | { kind: 'image'; path: string; matrix: Matrix }
  | { kind: 'text'; run: TextRun; font: TextFont; color: string };

export const MARKER_OPACITY = 0.4;
/** How far a cubic curve's controls lie from its ends, for a quarter of a unit circle. */
const QUARTER_ARC = 0.5523;
const NOTE_INK = '#1E293B';

function polyline([start = { x: 0, y: 0 }, ...rest]: readonly Point[], color: string): PathMark {
  // A lone point still needs a step to show as a dot.
  const steps = (rest.length > 0 ? rest : [start]).map((point) => [point] as const);
  return { kind: 'path', start, steps, isClosed: false, color };
}

function polygon(points: readonly Point[], color: string): PathMark {
  return { ...polyline(points, color), isClosed: true };
}

export function uprightMatrix({ rect: { x, y, width, height }, rotation }: UprightBox): Matrix {
  switch (rotation) {
    case 0:
      return [width, 0, 0, height, x, y];
    case 90:
      return [0, height, -width, 0, x + width, y];
    case 180:
      return [-width, 0, 0, -height, x + width, y + height];
    case 270:
      return [0, -height, width, 0, x, y + height];
  }
}

/** The white box over a run that Edit Text replaces. */
export function coverOf(run: TextLine): PathMark {
  return polygon(cornersOf(run), '#FFFFFF');
}

function markupMark({ type, color }: Markup, line: TextLine): PathMark {
  if (type === 'highlight') return { ...polygon(cornersOf(line), color), isMarker: true };
  const height = line.ascent + line.descent;
  const above = type === 'underline' ? -line.descent * 0.6 : height * 0.48 - line.descent;
  const ends = [pointOnLine(line, 0, above), pointOnLine(line, line.length, above)];
  return { ...polyline(ends, color), strokeWidth: Math.min(height / 14, 3) };
}

function shapeMarks({ shape, from, to, color, strokeWidth }: Shape): PathMark[] {
  if (shape === 'rectangle') return [polygon([from, { ...from, x: to.x }, to, { ...from, y: to.y }], color)];
  if (shape === 'line') return [polyline([from, to], color)];
  if (shape === 'arrow') {
    const angle = Math.atan2(from.y - to.y, from.x - to.x);
    const reach = Math.min(strokeWidth * 6, Math.hypot(to.x - from.x, to.y - from.y) / 2);
    const barb = (turn: number): Point => ({
      x: to.x + reach * Math.cos(angle + turn),
      y: to.y + reach * Math.sin(angle + turn),
    });
    return [polyline([from, to], color), polyline([barb(0.5), to, barb(-0.5)], color)];
  }
  const { x, y, width, height } = boundsOf([from, to]);
  const at = (across: number, up: number): Point => ({
    x: x + (width * (1 + across)) / 2,
    y: y + (height * (1 + up)) / 2,
  });
  const steps: Step[] = [
    [at(1, QUARTER_ARC), at(QUARTER_ARC, 1), at(0, 1)],
    [at(-QUARTER_ARC, 1), at(-1, QUARTER_ARC), at(-1, 0)],
    [at(-1, -QUARTER_ARC), at(-QUARTER_ARC, -1), at(0, -1)],
    [at(QUARTER_ARC, -1), at(1, -QUARTER_ARC), at(1, 0)],
  ];
  return [{ kind: 'path', start: at(1, 0), steps, isClosed: true, color }];
}

/** A speech bubble with two lines of text. */
function noteMarks(box: UprightBox, color: string): PathMark[] {
  const matrix = uprightMatrix(box);
  const at = (x: number, y: number): Point => mapPoint(matrix, { x, y });
  const bubble = [at(0.03, 0.97), at(0.97, 0.97), at(0.97, 0.25), at(0.25, 0.25), at(0.03, 0.03)];
  const inked = [
    polygon(bubble, NOTE_INK),
    polyline([at(0.22, 0.73), at(0.78, 0.73)], NOTE_INK),
    polyline([at(0.22, 0.5), at(0.58, 0.5)], NOTE_INK),
  ];
  const strokeWidth = Math.min(box.rect.width, box.rect.height) * 0.06;
  return [polygon(bubble, color), ...inked.map((mark) => ({ ...mark, strokeWidth }))];
}

/** In drawing order. */
export function marksOf(annotation: Annotation): Mark[] {
  const { color } = annotation;
  switch (annotation.type) {
    case 'highlight':
    case 'underline':
    case 'strikeout':
      return annotation.lines.map((line) => markupMark(annotation, line));
    case 'note':
      return noteMarks(annotation, color);
    case 'shape':
      return shapeMarks(annotation).map((mark) => ({ ...mark, strokeWidth: annotation.strokeWidth }));
    case 'ink':
      return [{ ...polyline(annotation.points, color), strokeWidth: annotation.strokeWidth }];
    case 'signature':
      return [{ kind: 'image', path: annotation.imagePath, matrix: uprightMatrix(annotation) }];
    case 'textEdit':
      return [
        coverOf(annotation.replaced),
        { kind: 'text', run: runOf(annotation), font: annotation.font, color },
      ];
  }
}
