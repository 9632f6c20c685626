import { partOfLine, type TextLine, type TextRun } from './textRuns';

// A run states only its whole length. It is shared out by the usual widths of characters, in hundredths of an em.
const WIDTH_CLASSES: Record<'serif' | 'sans-serif', readonly (readonly [string, number])[]> = {
  'sans-serif': [
    ["ijl'‘’|", 22],
    [' ftI.,:;!/\\[]', 28],
    ['r()-"“”{}*', 33],
    ['cksvxyzJ', 50],
    ['FTZ', 61],
    ['ABEKPSVXY&', 67],
    ['wCDHNRU', 72],
    ['GOQ', 78],
    ['mM%', 84],
    ['W@—…', 97],
  ],
  serif: [
    [" .,'|", 25],
    ['ijlt:;/\\', 28],
    ['frI!()[]-‘’', 33],
    ['sJ"', 39],
    ['acez?“”', 44],
    ['FPS', 56],
    ['ELTZ', 61],
    ['BCR', 67],
    ['wADGHKNOQUVXY', 72],
    ['m&%', 79],
    ['MW@—…', 92],
  ],
};
const USUAL_WIDTH = { serif: 50, 'sans-serif': 56 };
const CAPITAL_WIDTH = 70;
const FULL_WIDTH = /[\u1100-\u11ff\u2e80-\ud7ff\uf900-\ufaff\uff00-\uff60\ud800-\udbff]/;
/** Marks, invisible characters, and the second half of a surrogate pair. */
const NO_WIDTH =
  /[\u0300-\u036f\u0591-\u05bd\u064b-\u065f\u200b-\u200f\u3099\u309a\ufe00-\ufe0f\udc00-\udfff]/;

const RIGHT_TO_LEFT_LETTERS = '\\u0590-\\u065f\\u066e-\\u06ef\\u06fa-\\u08ff\\ufb1d-\\ufdff\\ufe70-\\ufefc';
const LEFT_TO_RIGHT_LETTERS = 'A-Za-z0-9\\u00c0-\\u052f\\u0660-\\u0669\\u06f0-\\u06f9';

/** From one of `letters` to the last that follows with none of `others` between. */
function passagesOf(letters: string, others: string): RegExp {
  return new RegExp(`[${letters}](?:[^${others}]*[${letters}])?`, 'g');
}

const LEFT_TO_RIGHT_PASSAGES = passagesOf(LEFT_TO_RIGHT_LETTERS, RIGHT_TO_LEFT_LETTERS);
const RIGHT_TO_LEFT_PASSAGES = passagesOf(RIGHT_TO_LEFT_LETTERS, LEFT_TO_RIGHT_LETTERS);

function widthOf(character: string, fontFamily: string): number {
  if (NO_WIDTH.test(character)) return 0;
  if (FULL_WIDTH.test(character)) return 100;
  if (fontFamily === 'monospace') return 60;
  const family = fontFamily === 'serif' ? 'serif' : 'sans-serif';
  const letter = character.normalize('NFD').charAt(0);
  const known = WIDTH_CLASSES[family].find(([members]) => members.includes(letter));
  return known?.[1] ?? (letter === letter.toLowerCase() ? USUAL_WIDTH[family] : CAPITAL_WIDTH);
}

/** The indexes of the run's characters as they lie along its baseline. Its text is in reading order. */
function drawnOrderOf({ text, isRightToLeft }: TextRun): number[] {
  const order = Array.from({ length: text.length }, (_, index) => index);
  for (const passage of text.matchAll(isRightToLeft ? LEFT_TO_RIGHT_PASSAGES : RIGHT_TO_LEFT_PASSAGES)) {
    const last = passage.index + passage[0].length - 1;
    for (let index = passage.index; index <= last; index++) order[index] = last - (index - passage.index);
  }
  return isRightToLeft ? order.reverse() : order;
}

type Span = readonly [start: number, end: number];

const spansByRun = new WeakMap<TextRun, Span[]>();

/** Where along the baseline each character starts and ends. */
function spansOf(run: TextRun): Span[] {
  const known = spansByRun.get(run);
  if (known) return known;
  const widths = run.text.split('').map((character) => widthOf(character, run.fontFamily));
  const scale = run.length / (widths.reduce((sum, width) => sum + width, 0) || 1);
  const spans = new Array<Span>(widths.length);
  let along = 0;
  for (const index of drawnOrderOf(run)) {
    const end = along + (widths[index] ?? 0) * scale;
    spans[index] = [along, end];
    along = end;
  }
  spansByRun.set(run, spans);
  return spans;
}

/** Where `run.text.slice(fromCharacter, toCharacter)` lies. An empty range gives a stretch of no length. */
export function stretchOf(run: TextRun, fromCharacter: number, toCharacter: number): TextLine {
  const spans = spansOf(run);
  if (toCharacter <= fromCharacter || fromCharacter >= spans.length) {
    const edge = spans[fromCharacter]?.[run.isRightToLeft ? 1 : 0] ?? (run.isRightToLeft ? 0 : run.length);
    return partOfLine(run, edge, edge);
  }
  let [from, to] = [Infinity, -Infinity];
  for (const [start, end] of spans.slice(fromCharacter, toCharacter))
    [from, to] = [Math.min(from, start), Math.max(to, end)];
  return partOfLine(run, from, to);
}
