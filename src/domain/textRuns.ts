import type { Point } from './pageGeometry';

/** A stretch of one baseline, in page space. */
export interface TextLine {
  /** Where the baseline starts. */
  origin: Point;
  /** The direction in which the text advances, in radians anticlockwise. */
  angle: number;
  /** The distance that it advances. */
  length: number;
  /** How far the glyphs reach to the left of that direction (up, for upright text), and to its right. */
  ascent: number;
  descent: number;
}

/** Text on one baseline in one font. */
export interface TextRun extends TextLine {
  text: string;
  fontSize: number;
  /** "serif", "sans-serif" or "monospace". */
  fontFamily: string;
  isRightToLeft: boolean;
  endsLine: boolean;
}

/** The point that lies `along` the baseline from its start, and `above` it. */
export function pointOnLine({ origin, angle }: TextLine, along: number, above = 0): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { x: origin.x + along * cos - above * sin, y: origin.y + along * sin + above * cos };
}

/** The inverse of `pointOnLine`. */
export function placeOnLine({ origin, angle }: TextLine, point: Point): { along: number; above: number } {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const [x, y] = [point.x - origin.x, point.y - origin.y];
  return { along: x * cos + y * sin, above: y * cos - x * sin };
}

export function cornersOf(line: TextLine): Point[] {
  const { length, ascent, descent } = line;
  return [
    pointOnLine(line, 0, -descent),
    pointOnLine(line, length, -descent),
    pointOnLine(line, length, ascent),
    pointOnLine(line, 0, ascent),
  ];
}

/** The stretch between two distances along the baseline. */
export function partOfLine(line: TextLine, from: number, to: number): TextLine {
  const { angle, ascent, descent } = line;
  return { origin: pointOnLine(line, from), angle, length: to - from, ascent, descent };
}
