import { findMarker } from '@/domain/bytes';

import { type Operand, valueIn } from './operands';

/** Image data can hold "EI" by chance. After the real one come this many bytes of plain text, or a string. */
const TEXT_AFTER_IMAGE = 10;
const PLAIN_TEXT = /^[\0\s -~]*(\(|$)/;

/** An offset before which the data cannot end. */
function earliestEnd(bytes: Uint8Array, start: number, pairs: readonly Operand[]): number {
  const entry = (short: string, long: string): Operand | undefined =>
    valueIn(pairs, short) ?? valueIn(pairs, long);
  const [filter] = [entry('F', 'Filter') ?? []].flat();
  if (filter)
    return /^\/A(SCII)?85/.test(String(filter)) ? Math.max(findMarker(bytes, '~>', start), start) : start;
  const space = String(entry('CS', 'ColorSpace'));
  const channels = /^\/(Device)?RGB$/.test(space) ? 3 : /^\/(Device)?CMYK$/.test(space) ? 4 : 1;
  const rowBits = Number(entry('W', 'Width')) * channels * Number(entry('BPC', 'BitsPerComponent') ?? 1);
  const end = start + Math.ceil(rowBits / 8) * Number(entry('H', 'Height'));
  return end > start && end < bytes.length ? end : start;
}

/** The offset after the "EI" of an image whose data begins at `start`, or -1 when it never ends. */
export function endOfInlineImage(bytes: Uint8Array, start: number, pairs: readonly Operand[]): number {
  let end = -1;
  for (let at = earliestEnd(bytes, start, pairs); (at = findMarker(bytes, 'EI', at)) >= 0; at++) {
    const following = String.fromCharCode(...bytes.subarray(at + 2, at + 2 + TEXT_AFTER_IMAGE));
    if (/^[^\0\t\n\f\r /]/.test(following)) continue;
    end = at + 2;
    if (PLAIN_TEXT.test(following)) break;
  }
  return end;
}
