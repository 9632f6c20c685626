import { PDFName } from 'pdf-lib';

/** A string is its bytes. A dictionary keeps its keys and values in turn. */
export type Operand = number | boolean | null | Uint8Array | PDFName | Operand[] | { pairs: Operand[] };

/** The value for a key, in a list of keys and values in turn. */
export function valueIn(pairs: readonly Operand[], key: string): Operand | undefined {
  const index = pairs.findIndex((entry, place) => place % 2 === 0 && entry === PDFName.of(key));
  return index < 0 ? undefined : pairs[index + 1];
}
