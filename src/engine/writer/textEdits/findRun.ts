import { Refusal } from '@/domain/errors';
import type { Point } from '@/domain/pageGeometry';
import { placeOnLine, type TextLine, type TextRun } from '@/domain/textRuns';

import { type Glyph, isSpace } from './GlyphReader';
import { product } from './TextState';

// Distances are in font sizes.
/** How far PDF.js's measure of a run may be from the content's own. */
const MAX_MISFIT = 0.3;
/** Stretches of glyphs that fit this nearly as well as the best one cannot be told from it. */
const SAME_FIT = 0.02;
/** A run ends where text steps back this far behind the start of its last letter. */
const MAX_STEP_BACK = 0.25;
/** How far off a glyph is drawn again to look bold, or as its shadow. */
const MAX_COPY_OFFSET = 0.15;

const INVISIBLE = 3;
const FIRST_CLIPPING_MODE = 4;

export interface FoundRun {
  first: Glyph;
  /** The run's glyphs, their copies, and the hidden or visible text that doubles them. */
  glyphs: Glyph[];
  isDrawnTwice: boolean;
}

function distance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

function isHidden({ show }: Glyph): boolean {
  return show.state.renderMode === INVISIBLE;
}

function directionOf({ show: { font, state } }: Glyph): number {
  const [a, b] = product(state.textMatrix, state.toPage);
  const sign = Math.sign(state.fontSize * state.stretch);
  return Math.atan2(b * sign, a * sign) - (font.isVertical ? Math.PI / 2 : 0);
}

/** The glyphs that follow one another from `index` for as nearly the run's length as they can. */
function stretchFrom(
  all: readonly Glyph[],
  index: number,
  line: TextLine,
  size: number,
): { glyphs: Glyph[]; misfit: number } {
  let best = { count: 0, misfit: Infinity };
  let [lastStart, reached] = [0, 0];
  for (let count = 1, glyph = all[index]; glyph; glyph = all[index + count++]) {
    const [start, end] = [placeOnLine(line, glyph.start), placeOnLine(line, glyph.end)];
    // An accent has no width, and may be put anywhere around its letter.
    const isAccent = Math.abs(end.along - start.along) < size * 0.01;
    const stepBack = lastStart - start.along;
    if (Math.abs(start.above) > size || stepBack > size * (isAccent ? 1.5 : MAX_STEP_BACK)) break;
    if (start.along > line.length + size * MAX_MISFIT) break;
    if (!isAccent) reached = end.along;
    if (!isAccent && !isSpace(glyph.code)) lastStart = start.along;
    const misfit = Math.abs(Math.abs(reached) - line.length);
    const isLastAccent = isAccent && best.count === count - 1 && start.along < line.length + size * SAME_FIT;
    if (misfit < best.misfit || isLastAccent) best = { count, misfit };
  }
  return { glyphs: all.slice(index, index + best.count), misfit: best.misfit };
}

/** Within the run's box, widened by `margin`. */
function liesIn(run: TextRun, { start, end }: Glyph, margin: number): boolean {
  const { along, above } = placeOnLine(run, { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 });
  return along > -margin && along < run.length + margin && Math.abs(above) < run.fontSize / 2 + margin;
}

/**
 * A run is glyphs that are drawn one after another, from its origin and for its length.
 * Other text that crosses its box is therefore not taken with it.
 */
export function findRun(all: readonly Glyph[], run: TextRun): FoundRun {
  const size = run.fontSize;
  const candidates = all.flatMap((glyph, index) => {
    const offset = distance(glyph.start, run.origin);
    if (offset > size * MAX_MISFIT) return [];
    // The glyph's own direction, which differs from the run's on a page that was stretched.
    const angle = directionOf(glyph);
    if (Math.cos(angle - run.angle) < Math.SQRT1_2) return [];
    const { glyphs, misfit } = stretchFrom(all, index, { ...run, origin: glyph.start, angle }, size);
    return misfit > size * MAX_MISFIT ? [] : { glyphs, misfit: misfit + offset };
  });
  const least = Math.min(...candidates.map(({ misfit }) => misfit));
  const own = new Set(
    candidates.flatMap(({ glyphs, misfit }) => (misfit <= least + size * SAME_FIT ? glyphs : [])),
  );
  const first = [...own].find((glyph) => !isHidden(glyph)) ?? [...own][0];
  if (!first) throw new Refusal(`“${run.text}” cannot be separated from the text around it`);

  const isCopy = (glyph: Glyph): boolean => {
    const reach = Math.min(size * MAX_COPY_OFFSET, distance(glyph.start, glyph.end) / 2);
    return [...own].some(
      ({ start, code }) => distance(start, glyph.start) <= reach && code.join() === glyph.code.join(),
    );
  };
  const near = all.filter((glyph) => !own.has(glyph) && liesIn(run, glyph, size * MAX_COPY_OFFSET));
  const copies = near.filter(isCopy);
  const doubles = near.filter((glyph) => isHidden(glyph) !== isHidden(first) && liesIn(run, glyph, 0));
  const glyphs = [...own, ...copies, ...doubles];
  // Without its glyphs to clip it, whatever is painted next would cover the page.
  if (glyphs.some(({ show }) => show.state.renderMode >= FIRST_CLIPPING_MODE))
    throw new Refusal(`“${run.text}” is cut out of a picture, so it cannot be removed`);
  // An OCR layer alone: the words that people see are pixels, which would stay under the white box.
  if (glyphs.every(isHidden))
    throw new Refusal(`“${run.text}” is part of a scanned picture, so it cannot be removed`);
  const isDrawnTwice = copies.some((glyph) => !isHidden(glyph));
  return { first: isHidden(first) ? (doubles[0] ?? first) : first, glyphs, isDrawnTwice };
}
