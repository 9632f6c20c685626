import { buf as crc32 } from 'crc-32';

import { joinBytes } from './bytes';
import { PNG_SIGNATURE_BYTES, pngChunksOf } from './pngChunks';

// Skia writes no PNG of one bit a pixel. But PNG compresses such rows exactly as it does rows of 8-bit grey,
// so the packed bits are encoded as a grey image an eighth as wide, and the header is then put right.

export function packedRowBytes(width: number): number {
  return Math.ceil(width / 8);
}

/** Packs rows of black and white RGBA pixels into `packed`, from the row `top` on. White is 1. */
export function packRows(rgba: ArrayLike<number>, width: number, packed: Uint8Array, top: number): void {
  let target = top * packedRowBytes(width);
  for (let at = 0; at < rgba.length;) {
    for (let x = 0; x < width; x += 8) {
      let bits = 0;
      for (let bit = 7, last = Math.max(0, x + 8 - width); bit >= last; bit--, at += 4)
        bits |= (rgba[at]! >> 7) << bit;
      packed[target++] = bits;
    }
  }
}

/** `grayPng` holds the packed rows of a picture that is `width` pixels wide. */
export function asBilevelPng(grayPng: Uint8Array, width: number): Uint8Array {
  const chunks = pngChunksOf(grayPng).filter(({ type }) => ['IHDR', 'IDAT', 'IEND'].includes(type));
  const png = joinBytes([grayPng.subarray(0, PNG_SIGNATURE_BYTES), ...chunks.map(({ whole }) => whole)]);
  const header = new DataView(png.buffer, PNG_SIGNATURE_BYTES);
  const [widthAt, depthAt, colorTypeAt, checksumAt] = [8, 16, 17, 21];
  if (header.getUint8(depthAt) !== 8 || header.getUint8(colorTypeAt) !== 0)
    throw new Error('The picture was not encoded as grey');
  header.setUint32(widthAt, width);
  header.setUint8(depthAt, 1);
  header.setInt32(checksumAt, crc32(png.subarray(PNG_SIGNATURE_BYTES + 4, PNG_SIGNATURE_BYTES + checksumAt)));
  return png;
}
