import { searchKey } from './nameKeys';

/** Stands for a soft hyphen or one at the end of a line, which may or may not belong to its word. */
export const OPTIONAL_HYPHEN = '\u00ad';

/** Scripts whose lines break anywhere, so that white space beside them means nothing. */
const UNSPACED = '\\u0e00-\\u0e7f\\u2e80-\\u2fdf\\u3001-\\u9fff\\uf900-\\ufaff\\uff01-\\uff9f';
/** What composes with the character before it: accents, Hangul letters and the voicing marks of kana. */
const COMPOSING = '\\u0300-\\u036f\\u064b-\\u065f\\u1160-\\u11ff\\u3099\\u309a\\uff9e\\uff9f';
const HYPHENS = '\\x2d\\u00ad\\u2010-\\u2014';

/** Every piece that folding may change. Plain ASCII, which is most text, is passed over. */
const PIECES = new RegExp(
  [
    `(?<=\\S)([${HYPHENS}] *\\n\\s*)(?=\\S)`,
    `((?<=[${UNSPACED}])\\s+|\\s+(?=[${UNSPACED}]))`,
    '(\\s{2,}|[^\\S ])',
    `[^\\x20-\\x7e][${COMPOSING}]*|\\S[${COMPOSING}]+`,
  ].join('|'),
  'gu',
);

/** Invisible marks, accents that are drawn by themselves as TeX does, and the Arabic stretching stroke. */
const SILENT = /[\x00-\x1f\u200b-\u200f\u202a-\u202e\u2060\ufe00-\ufe0f¨¯´¸\u02c6\u02c7\u02d8-\u02dd\u0640]/g;
/** The marks over and under an alef, which people leave out as they do vowels. */
const ALEF_MARKS = /[\u0653-\u0655\u0670]/g;
const LOOKALIKES: readonly (readonly [RegExp, string])[] = [
  [/[‘’‚‛′ʼ]/g, "'"],
  [/[“”„‟«»]/g, '"'],
  [/[\u2010-\u2015\u2212]/g, '-'],
  // Persian and Arabic forms of yeh and kaf, which share their glyphs in many fonts.
  [/\u06cc/g, '\u064a'],
  [/\u06a9/g, '\u0643'],
];

const keys = new Map<string, string>();

function keyOf(character: string): string {
  let key = keys.get(character);
  if (key === undefined) {
    key = searchKey(character.replace(SILENT, '').normalize('NFKD').replace(ALEF_MARKS, ''));
    for (const [forms, plain] of LOOKALIKES) key = key.replace(forms, plain);
    keys.set(character, key);
  }
  return key;
}

/** A piece whose length folding changed. */
interface Shift {
  foldedStart: number;
  foldedEnd: number;
  start: number;
  end: number;
}

/** Text without the differences that a search ignores, apart from the case of ASCII letters. */
export interface FoldedText {
  text: string;
  folded: string;
  shifts: readonly Shift[];
}

export function foldText(text: string): FoldedText {
  const shifts: Shift[] = [];
  let growth = 0;
  const fold = (
    piece: string,
    hyphen: unknown,
    idleSpace: unknown,
    space: unknown,
    start: number,
  ): string => {
    const key = hyphen ? OPTIONAL_HYPHEN : idleSpace ? '' : space ? ' ' : keyOf(piece);
    if (key.length !== piece.length) {
      const foldedStart = start + growth;
      shifts.push({ foldedStart, foldedEnd: foldedStart + key.length, start, end: start + piece.length });
      growth += key.length - piece.length;
    }
    return key;
  };
  return { text, folded: text.replace(PIECES, fold), shifts };
}

/** The part of the text that one position of the folded text came from. */
export function sourceOf({ shifts }: FoldedText, position: number): { start: number; end: number } {
  const shift = shifts[countUpTo(shifts, ({ foldedStart }) => foldedStart <= position) - 1];
  if (shift && position < shift.foldedEnd) return shift;
  const start = shift ? shift.end + position - shift.foldedEnd : position;
  return { start, end: start + 1 };
}

/** How many items pass the test, where all that do come first. */
export function countUpTo<Item>(items: readonly Item[], passes: (item: Item) => boolean): number {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (passes(items[middle] as Item)) low = middle + 1;
    else high = middle;
  }
  return low;
}
