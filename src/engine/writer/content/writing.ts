import { mergeIntoTypedArray, PDFName, toHexString } from 'pdf-lib';

import type { Operand } from './operands';

/** Bytes of a content stream, and the text that takes their place. */
export interface Splice {
  start: number;
  end: number;
  text: string;
}

function written(operand: Operand): string {
  // A content stream has no exponents.
  if (typeof operand === 'number') return operand.toFixed(6).replace(/\.?0+$/, '');
  if (operand instanceof Uint8Array) return `<${Array.from(operand, toHexString).join('')}>`;
  if (Array.isArray(operand)) return `[${operand.map(written).join(' ')}]`;
  if (operand === null || typeof operand === 'boolean' || operand instanceof PDFName) return String(operand);
  return `<<${operand.pairs.map(written).join(' ')}>>`;
}

/** One line of a content stream. */
export function operation(operator: string, ...operands: Operand[]): string {
  return `${[...operands.map(written), operator].join(' ')}\n`;
}

/** The splices may come in any order, but must not overlap. */
export function spliced(bytes: Uint8Array, splices: readonly Splice[]): Uint8Array {
  const sorted = [...splices].sort((first, second) => first.start - second.start);
  const parts = sorted.flatMap(({ start, text }, index) => [
    bytes.subarray(sorted[index - 1]?.end ?? 0, start),
    `\n${text}`,
  ]);
  return mergeIntoTypedArray(...parts, bytes.subarray(sorted.at(-1)?.end ?? 0));
}
