import { numberAt } from './bytes';

export const PNG_SIGNATURE_BYTES = 8;

interface PngChunk {
  type: string;
  data: Uint8Array;
  /** With its length, type and checksum. */
  whole: Uint8Array;
}

/** The chunks up to the end marker, or up to where the file is cut short. They are views of `bytes`. */
export function pngChunksOf(bytes: Uint8Array): PngChunk[] {
  const chunks: PngChunk[] = [];
  for (let offset = PNG_SIGNATURE_BYTES; chunks.at(-1)?.type !== 'IEND';) {
    const end = offset + 12 + numberAt(bytes, offset, 4);
    if (end > bytes.length) break;
    const whole = bytes.subarray(offset, end);
    chunks.push({ type: String.fromCharCode(...whole.subarray(4, 8)), data: whole.subarray(8, -4), whole });
    offset = end;
  }
  return chunks;
}
