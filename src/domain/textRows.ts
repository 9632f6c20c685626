import { nearest } from './distances';
import { stretchOf } from './runStretches';
import { partOfLine, placeOnLine, pointOnLine, type TextLine, type TextRun } from './textRuns';

/** As fractions of the type size. A wider gap between runs is a gutter between columns. */
const WIDEST_SPACE = 0.9;
const BASELINE_TOLERANCE = 0.5;

/** Neighbouring runs that read as one line of one column. */
export interface TextRow extends TextLine {
  runs: readonly TextRun[];
}

export function isParallel(one: TextLine, other: TextLine): boolean {
  return Math.cos(one.angle - other.angle) > 0.999;
}

/** The row with the run added, or null when the run is no part of it. */
function joined(row: TextRow, run: TextRun): TextRow | null {
  const { along, above } = placeOnLine(row, run.origin);
  const gap = Math.max(along - row.length, -along - run.length);
  const height = Math.max(row.ascent + row.descent, run.fontSize);
  if (!isParallel(row, run) || Math.abs(above) > BASELINE_TOLERANCE * height) return null;
  if (gap > WIDEST_SPACE * run.fontSize) return null;
  // The larger type sets the baseline, so that a footnote mark does not lift an underline.
  const lift = run.ascent > row.ascent ? above : 0;
  const start = Math.min(0, along);
  return {
    origin: pointOnLine(row, start, lift),
    angle: row.angle,
    length: Math.max(row.length, along + run.length) - start,
    ascent: Math.max(row.ascent, run.ascent),
    descent: Math.max(row.descent, run.descent),
    runs: [...row.runs, run],
  };
}

/** In the order of the page's content. */
export function rowsOf(runs: readonly TextRun[]): TextRow[] {
  const rows: TextRow[] = [];
  for (const run of runs) {
    if (run.text.trim() === '' || !(run.length > 0)) continue;
    const last = rows[rows.length - 1];
    const longer = last && joined(last, run);
    if (longer) rows[rows.length - 1] = longer;
    else rows.push({ ...partOfLine(run, 0, run.length), runs: [run] });
  }
  return rows;
}

interface Letter {
  start: number;
  end: number;
  isSpace: boolean;
}

/** The row's characters, as they lie along it. */
function lettersOf(row: TextRow): Letter[] {
  const letters = row.runs.flatMap((run) =>
    run.text.split('').map((character, index) => {
      const { origin, length } = stretchOf(run, index, index + 1);
      const start = placeOnLine(row, origin).along;
      return { start, end: start + length, isSpace: character.trim() === '' };
    }),
  );
  return letters.sort((one, other) => one.start - other.start);
}

/** The edge of a character that is nearest to a distance along the row. */
export function snapped(row: TextRow, along: number): number {
  if (along <= 0) return 0;
  if (along >= row.length) return row.length;
  const edges = lettersOf(row).flatMap(({ start, end, isSpace }) => (isSpace ? [] : [start, end]));
  return nearest(edges, (edge) => Math.abs(edge - along)) ?? along;
}

/** The word that is nearest to a distance along the row. */
export function wordAt(row: TextRow, along: number): TextLine {
  const words: { start: number; end: number }[] = [];
  for (const { start, end, isSpace } of lettersOf(row)) {
    if (isSpace) continue;
    const word = words[words.length - 1];
    // Some files leave a gap where others draw a space.
    if (word && start - word.end < row.ascent / 8) word.end = Math.max(word.end, end);
    else words.push({ start, end });
  }
  const word = nearest(words, ({ start, end }) => Math.max(start - along, along - end));
  return partOfLine(row, word?.start ?? 0, word?.end ?? row.length);
}
