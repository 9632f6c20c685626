import { joinRuns } from './readingOrder';
import { stretchOf } from './runStretches';
import { type FoldedText, foldText, OPTIONAL_HYPHEN, sourceOf } from './textFolding';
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

/** A hyphen with its space, or one character. */
const QUERY_PIECES = /- ?|[^]/gu;

function patternFor(piece: string): string {
  if (piece.startsWith('-')) return `(?:${piece}|${OPTIONAL_HYPHEN})`;
  return piece === ' ' ? ' +' : piece.replace(/[.*+?^${}()|[\]\\]/, '\\$&');
}

/** What finds the typed text in folded text. Null when there is nothing to look for. */
export function patternOf(typed: string): RegExp | null {
  const line = typed.replaceAll(OPTIONAL_HYPHEN, '').replace(/\s+/g, ' ');
  const query = foldText(line).folded.replace(/ +/g, ' ').trim();
  const pieces = query.match(QUERY_PIECES)?.map(patternFor);
  return pieces ? new RegExp(pieces.join(`${OPTIONAL_HYPHEN}?`), 'gi') : null;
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
    .replaceAll(OPTIONAL_HYPHEN, '-')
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
