// What a finger marks with Highlight, Underline or Strikeout. Points and reaches are in page space.
import { distanceToLine, nearest } from './distances';
import { grown, overlaps } from './extents';
import { uprightMatrix } from './marks';
import { boundsOf, type PageGeometry, type Point } from './pageGeometry';
import { isParallel, snapped, type TextRow, wordAt } from './textRows';
import { cornersOf, partOfLine, placeOnLine, pointOnLine, type TextLine } from './textRuns';

/** In points: a level drag over a scan marks a line of ordinary type. */
const LEAST_BOX_HEIGHT = 12;
/** A finger takes in the next line once it is this near to its middle, as a fraction of its height. */
const ENTRY = 0.35;

/** The part of a row that is read after one point and before another. Either may be left open. */
function partBetween(row: TextRow, after?: Point, before?: Point): TextLine[] {
  const [left, right] = row.runs[0]?.isRightToLeft ? [before, after] : [after, before];
  const edges = [
    left ? snapped(row, placeOnLine(row, left).along) : 0,
    right ? snapped(row, placeOnLine(row, right).along) : row.length,
  ];
  const [start, end] = [Math.min(...edges), Math.max(...edges)];
  return end > start ? [partOfLine(row, start, end)] : [];
}

/** From one column into another, in the order of the page's content. */
function acrossColumns(rows: readonly TextRow[], ends: { row: TextRow; point: Point }[]): TextLine[] {
  const [first, last] = ends.sort((one, other) => rows.indexOf(one.row) - rows.indexOf(other.row));
  if (!first || !last) return [];
  return rows
    .slice(rows.indexOf(first.row), rows.indexOf(last.row) + 1)
    .flatMap((row) =>
      partBetween(
        row,
        row === first.row ? first.point : undefined,
        row === last.row ? last.point : undefined,
      ),
    );
}

/** The lines from the one where a drag starts to the one where it ends, or null when it touches no text. */
export function draggedText(
  all: readonly TextRow[],
  from: Point,
  to: Point,
  reach: number,
): TextLine[] | null {
  const area = grown(boundsOf([from, to]), reach);
  const touched = all.filter((row) => overlaps(boundsOf(cornersOf(row)), area));
  const start = nearest(touched, (row) => distanceToLine(from, row));
  if (!start) return null;

  // From here on, places are measured along the first row and above its baseline, so any direction of text works.
  const rows = all.filter((row) => isParallel(row, start));
  const heightOf = (row: TextRow): number => row.ascent + row.descent;
  const levelOf = (row: TextRow): number =>
    placeOnLine(start, row.origin).above + (row.ascent - row.descent) / 2;
  const isBeside = (one: TextRow, other: TextRow): boolean =>
    Math.abs(levelOf(one) - levelOf(other)) < Math.min(heightOf(one), heightOf(other)) / 2;
  const reachesInto = (row: TextRow, left: number, right: number): boolean => {
    const { along } = placeOnLine(start, row.origin);
    return along < right && along + row.length > left;
  };

  const end = nearest(rows, (row) => distanceToLine(to, row), reach / 2);
  if (end && !isBeside(start, end) && !reachesInto(end, 0, start.length))
    return acrossColumns(rows, [
      { row: start, point: from },
      { row: end, point: to },
    ]);

  const finger = placeOnLine(start, to);
  const sides = [0, start.length, placeOnLine(start, from).along, finger.along];
  const direction = finger.above < levelOf(start) ? -1 : 1;
  const depthOf = (row: TextRow): number => (levelOf(row) - levelOf(start)) * direction;
  const depth = Math.abs(finger.above - levelOf(start));
  const taken = rows
    .filter((row) => reachesInto(row, Math.min(...sides), Math.max(...sides)))
    .filter(
      (row) => isBeside(row, start) || (depthOf(row) > 0 && depthOf(row) - ENTRY * heightOf(row) < depth),
    )
    .sort((one, other) => levelOf(other) - levelOf(one));
  const [top = start, bottom = start] = [taken[0], taken[taken.length - 1]];
  const [upper, lower] = direction < 0 ? [from, to] : [to, from];
  return taken.flatMap((row) =>
    partBetween(row, isBeside(row, top) ? upper : undefined, isBeside(row, bottom) ? lower : undefined),
  );
}

/** The word under a finger, if there is one. */
export function tappedText(rows: readonly TextRow[], point: Point, reach: number): TextLine[] {
  const row = nearest(rows, (each) => distanceToLine(point, each), reach);
  return row ? [wordAt(row, placeOnLine(row, point).along)] : [];
}

/** A dragged box, as one line that is upright as the page is shown. */
export function draggedBox(from: Point, to: Point, { rotation, userUnit }: PageGeometry): TextLine[] {
  const [a, b, c, d, x, y] = uprightMatrix({ rect: boundsOf([from, to]), rotation });
  const [length, height] = [Math.hypot(a, b), Math.hypot(c, d)];
  const line = { origin: { x, y }, angle: (rotation * Math.PI) / 180, length, ascent: height, descent: 0 };
  const missing = Math.max(0, LEAST_BOX_HEIGHT / userUnit - height);
  const origin = pointOnLine(line, 0, -missing / 2);
  return length * userUnit < 1 ? [] : [{ ...line, origin, ascent: height + missing }];
}
