import { joinRuns } from './readingOrder';
import { stretchOf } from './runStretches';
import { type FoldedText, foldText, LINE_END_HYPHEN, sourceOf } from './textFolding';
import type { TextLine, TextRun } from './textRuns';

/** In characters. The match must show on the first line of the narrowest panel. */
const SNIPPET = { before: 18, after: 140 };

/** A part of a page's joined text. */
export interface Match {
  start: number;
  end: number;
}

export function searchableTextOf(runs: readonly TextRun[]): FoldedText {
  return foldText(joinRuns(runs).text);
}

/** A hyphen with its space, a lam with a letter that it forms a ligature with, or one character. */
const QUERY_PIECES = /- ?|\u0644[\u0627\u062c\u062d\u062e\u0645]|[^]/gu;
/** In a shorter query, a lam and an alef in either order would find every Arabic article. */
const LEAST_LENGTH_FOR_SWAPS = 4;

function patternFor(piece: string, queryLength: number): string {
  if (piece.startsWith('-')) return `(?:${piece}|${LINE_END_HYPHEN})`;
  // PDF.js spells a ligature out before it turns right-to-left text round, which swaps the letters.
  if (piece.startsWith('\u0644') && piece.length === 2 && queryLength >= LEAST_LENGTH_FOR_SWAPS)
    return `(?:${piece}|${[...piece].reverse().join('')})`;
  return piece === ' ' ? ' +' : piece.replace(/[.*+?^${}()|[\]\\]/, '\\$&');
}

/** What finds the typed text in folded text. Null when there is nothing to look for. */
export function patternOf(typed: string): RegExp | null {
  const query = foldText(typed.replace(/\s+/g, ' ')).folded.replace(/ +/g, ' ').trim();
  const pieces = query.match(QUERY_PIECES)?.map((piece) => patternFor(piece, query.length));
  return pieces ? new RegExp(pieces.join(`${LINE_END_HYPHEN}?`), 'gi') : null;
}

export function countMatches({ folded }: FoldedText, pattern: RegExp): number {
  return folded.match(pattern)?.length ?? 0;
}

export function matchesIn(text: FoldedText, pattern: RegExp): Match[] {
  return Array.from(text.folded.matchAll(pattern), (found) => ({
    start: sourceOf(text, found.index).start,
    end: sourceOf(text, found.index + found[0].length - 1).end,
  }));
}

function onOneLine(text: string): string {
  // Cutting may have left half of a surrogate pair.
  return text
    .replace(/(\S-) *\n/g, '$1')
    .replace(/\s+/g, ' ')
    .replace(/[\x00-\x1f\ud800-\udfff]/gu, '');
}

/** The match with some of the page's text around it, as the page spells it. */
export function snippetOf(
  { text }: FoldedText,
  { start, end }: Match,
): { before: string; found: string; after: string } {
  const from = Math.max(0, start - SNIPPET.before);
  const lead = onOneLine(text.slice(from, start));
  const rest = text.slice(end, end + SNIPPET.after);
  return {
    before: from === 0 ? lead.trimStart() : `…${lead.replace(/^\S* (?=\S)/, '')}`,
    found: onOneLine(text.slice(start, end)),
    after: onOneLine(rest).trimEnd() + (end + rest.length < text.length ? '…' : ''),
  };
}

/** Where a match lies on the page whose runs these are. */
export function linesOfMatch(runs: readonly TextRun[], match: Match): TextLine[] {
  return joinRuns(runs).placed.flatMap(({ run, start }) => {
    const [from, to] = [Math.max(0, match.start - start), Math.min(run.text.length, match.end - start)];
    return from < to ? stretchOf(run, from, to) : [];
  });
}
