import { numberAt } from '@/domain/bytes';
import type { Matrix } from '@/domain/pageGeometry';

const ORIENTATION_TAG = 0x112;
const ENTRY_BYTES = 12;
const LONG_TYPE = 4;

const AS_STORED: Matrix = [1, 0, 0, 1, 0, 0];
/** For EXIF orientations 2 to 8. */
const UPRIGHT: Partial<Record<number, Matrix>> = {
  2: [-1, 0, 0, 1, 1, 0],
  3: [-1, 0, 0, -1, 1, 1],
  4: [1, 0, 0, -1, 0, 1],
  5: [0, -1, -1, 0, 1, 1],
  6: [0, -1, 1, 0, 0, 1],
  7: [0, 1, 1, 0, 0, 0],
  8: [0, 1, -1, 0, 1, 0],
};

/** Turns or mirrors the image within PDF's unit square so that it is upright. Damaged EXIF data changes nothing. */
export function uprightingMatrix(exif: Uint8Array | undefined): Matrix {
  if (!exif) return AS_STORED;
  const isLittleEndian = exif[0] === 0x49;
  const read = (offset: number, length: number): number => {
    const bytes = exif.slice(offset, offset + length);
    return numberAt(isLittleEndian ? bytes.reverse() : bytes, 0, length);
  };
  const directory = read(4, 4);
  for (let index = read(directory, 2) - 1; index >= 0; index--) {
    const entry = directory + 2 + index * ENTRY_BYTES;
    if (read(entry, 2) === ORIENTATION_TAG)
      return UPRIGHT[read(entry + 8, read(entry + 2, 2) === LONG_TYPE ? 4 : 2)] ?? AS_STORED;
  }
  return AS_STORED;
}
