import { typedArrayFor } from 'pdf-lib';

import { operation, operationsIn, type Splice } from '../content';
import type { Drawing, Glyph, Show } from './GlyphReader';

/** The same operation, which moves over the removed glyphs without showing them. */
function withoutGlyphs({ operation: { operator }, state, parts }: Show, removed: ReadonlySet<Glyph>): string {
  const { characterSpacing, wordSpacing } = state;
  let text = operator === '"' ? operation('Tw', wordSpacing) + operation('Tc', characterSpacing) : '';
  if (operator === '"' || operator === "'") text += operation('T*');
  // Neighbouring moves become one, so that the widths of the removed letters do not spell them out.
  const items: (number[] | number)[] = [];
  for (const part of parts) {
    const last = items.at(-1);
    if (typeof part !== 'number' && !removed.has(part)) {
      if (Array.isArray(last)) last.push(...part.code);
      else items.push([...part.code]);
    } else {
      const adjustment = typeof part === 'number' ? part : part.adjustment;
      if (typeof last === 'number') items[items.length - 1] = last + adjustment;
      else items.push(adjustment);
    }
  }
  const shown = items.map((item) => (Array.isArray(item) ? new Uint8Array(item) : item));
  if (typeof shown[0] !== 'number' || characterSpacing === 0) return text + operation('TJ', shown);
  // PDF.js would add character spacing to a move that no glyph precedes.
  const move = operation('Tc', 0) + operation('TJ', shown.slice(0, 1)) + operation('Tc', characterSpacing);
  return text + move + operation('TJ', shown.slice(1));
}

/** One move for the Td and Tm operations that make up `content`. Nothing if it has others, or none. */
function summedMoves(content: Uint8Array): string | undefined {
  let [placing, x, y] = ['', 0, 0];
  let sum: string | undefined;
  for (const { operator, operands } of operationsIn(content)) {
    if (operator === 'Tm') [placing, x, y] = [operation('Tm', ...operands), 0, 0];
    else if (operator === 'Td') [x, y] = [x + Number(operands.at(-2) ?? 0), y + Number(operands.at(-1) ?? 0)];
    else return undefined;
    sum = placing + operation('Td', x, y);
  }
  return sum;
}

/**
 * The changes that take the glyphs out of their operations. Some writers place each letter with a move
 * of its own. Those moves would spell the text out too, so they become one.
 */
export function splicesFor(
  shows: Iterable<Show>,
  removed: ReadonlySet<Glyph>,
): (Splice & { drawing: Drawing })[] {
  const isEmptied = ({ operation: { operator }, parts }: Show): boolean =>
    operator.startsWith('T') && parts.every((part) => typeof part === 'number' || removed.has(part));
  const splices: (Splice & { drawing: Drawing })[] = [];
  let previous: Show | undefined;
  /** The moves that the last splice has taken in. */
  let moves = '';
  for (const show of [...shows].sort((first, second) => first.operation.start - second.operation.start)) {
    const {
      drawing,
      operation: { start, end },
    } = show;
    const follows = previous?.drawing === drawing && isEmptied(previous) && isEmptied(show);
    const between = follows ? drawing.content.subarray(previous?.operation.end, start) : undefined;
    const step = between && summedMoves(between);
    moves = (step && summedMoves(typedArrayFor(moves + step))) || '';
    const joined = moves ? splices.pop() : undefined;
    splices.push({ drawing, start: joined?.start ?? start, end, text: moves + withoutGlyphs(show, removed) });
    previous = show;
  }
  return splices;
}
