import { placeOnLine, type TextRun } from './textRuns';

// As fractions of the font's size. A superscript stays on its line, and kerning does not part a word.
const NEW_LINE_OFFSET = 0.6;
const WORD_GAP = 0.2;
const LATIN_LETTER = /[a-z]/i;

interface PlacedRun {
  run: TextRun;
  /** Where its text starts in the page's. */
  start: number;
}

function isOnNewLine(previous: TextRun, run: TextRun): boolean {
  const size = Math.max(previous.fontSize, run.fontSize);
  return previous.endsLine || Math.abs(placeOnLine(previous, run.origin).above) > NEW_LINE_OFFSET * size;
}

function linesOf(runs: readonly TextRun[]): TextRun[][] {
  const lines: TextRun[][] = [];
  for (const run of runs) {
    const line = lines.at(-1);
    const previous = line?.at(-1);
    if (line && previous && !isOnNewLine(previous, run)) line.push(run);
    else lines.push([run]);
  }
  return lines;
}

/** Most PDFs draw right-to-left text from the left, so its runs come last to first. */
function inReadingOrder(line: TextRun[]): TextRun[] {
  let first = -1;
  for (const [index, run] of line.entries()) {
    if (!run.isRightToLeft) continue;
    if (first < 0) first = index;
    const next = line.slice(index + 1).find((each) => each.isRightToLeft || LATIN_LETTER.test(each.text));
    if (next?.isRightToLeft) continue;
    const passage = line.slice(first, index + 1);
    const along = (each: TextRun): number => placeOnLine(run, each.origin).along;
    line.splice(first, passage.length, ...passage.sort((one, other) => along(other) - along(one)));
    first = -1;
  }
  return line;
}

function areApart(previous: TextRun, run: TextRun): boolean {
  const { along } = placeOnLine(previous, run.origin);
  return Math.max(along - previous.length, -along - run.length) > WORD_GAP * run.fontSize;
}

/** A page's runs as one text, with a space where two stand apart and a line feed after each line. */
export function joinRuns(runs: readonly TextRun[]): { text: string; placed: PlacedRun[] } {
  const placed: PlacedRun[] = [];
  let text = '';
  for (const line of linesOf(runs.filter((run) => run.text !== '')).map(inReadingOrder)) {
    for (const [index, run] of line.entries()) {
      const previous = line[index - 1];
      if (previous && areApart(previous, run)) text += ' ';
      placed.push({ run, start: text.length });
      text += run.text;
    }
    text += '\n';
  }
  return { text, placed };
}
