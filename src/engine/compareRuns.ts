import { placeOnLine, pointOnLine, type TextRun } from '@/domain/textRuns';

/** How far text may seem to move, in font sizes. */
const TOLERANCE = 0.02;
/** Fewer letters are found within other text by chance. */
const MIN_TELLING = 3;

function lettersOf({ text }: TextRun): string[] {
  return [...text.replace(/\s/g, '')];
}

/** What is left of `items` when each of `others` has cancelled one that is like it. */
function unmatched<Item>(
  items: readonly Item[],
  others: readonly Item[],
  keyOf: (item: Item) => string,
  isLike: (item: Item, other: Item) => boolean = () => true,
): Item[] {
  const waiting = new Map<string, Item[]>();
  for (const other of others) {
    if (!waiting.has(keyOf(other))) waiting.set(keyOf(other), []);
    waiting.get(keyOf(other))?.push(other);
  }
  return items.filter((item) => {
    const alike = waiting.get(keyOf(item)) ?? [];
    const index = alike.findIndex((other) => isLike(item, other));
    if (index >= 0) alike.splice(index, 1);
    return index < 0;
  });
}

/** The runs start at the same point (`end` 0), or end there (`end` 1). */
function meet(run: TextRun, other: TextRun, end: 0 | 1): boolean {
  const { along, above } = placeOnLine(run, pointOnLine(other, other.length * end));
  return (
    Math.abs(along - run.length * end) <= run.fontSize * TOLERANCE && Math.abs(above) <= run.fontSize / 2
  );
}

function isSame(run: TextRun, other: TextRun): boolean {
  return meet(run, other, 0) && meet(run, other, 1);
}

/** The share of the shorter run that lies along the other, on about the same line. */
function overlap(run: TextRun, other: TextRun): number {
  const start = placeOnLine(run, other.origin);
  if (Math.abs(start.above) > run.fontSize * 0.65 || Math.cos(run.angle - other.angle) < Math.SQRT1_2)
    return 0;
  const shared = Math.min(run.length, start.along + other.length) - Math.max(0, start.along);
  const shorter = Math.min(run.length, other.length);
  // An accent has no length.
  return shorter > 0 ? shared / shorter : Number(shared >= -run.fontSize * TOLERANCE);
}

/**
 * Judges a removal by the page's runs before and after it. PDF.js may join or divide the neighbours
 * of a removed run differently, so the runs that changed are compared by their letters and their ends.
 */
export function judgeRemoval(
  removed: TextRun,
  before: readonly TextRun[],
  after: readonly TextRun[],
): 'clean' | 'remains' | 'disturbs' {
  const [old, now] = [before, after].map((runs) => runs.filter(({ text }) => text.trim() !== '')) as [
    TextRun[],
    TextRun[],
  ];
  const textOf = ({ text }: TextRun): string => text;
  const lost = unmatched(old, now, textOf, isSame);
  const gained = unmatched(now, old, textOf, isSame);
  const otherLost = unmatched(lost, [removed], textOf, isSame);

  const oldText = lettersOf(removed).join('');
  const repeats = (text: string): boolean =>
    text === oldText || (oldText.length >= MIN_TELLING && text.includes(oldText));
  const isRepeated = now.some((run) => repeats(lettersOf(run).join('')) && overlap(removed, run) > 0.5);
  const isLeftOver = unmatched(gained.flatMap(lettersOf), otherLost.flatMap(lettersOf), String).length > 0;
  if (otherLost.length === lost.length || isRepeated || isLeftOver) return 'remains';

  // Copies of the run, and an OCR layer over it, are meant to go with it.
  const bystanders = otherLost.filter((run) => overlap(removed, run) <= 0);
  const isMissing = unmatched(bystanders.flatMap(lettersOf), gained.flatMap(lettersOf), String).length > 0;
  const isMoved = gained.some(
    (run) => !otherLost.some((other) => meet(run, other, 0) || meet(run, other, 1)),
  );
  return isMissing || isMoved ? 'disturbs' : 'clean';
}
