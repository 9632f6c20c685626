import { PDFRawStream } from 'pdf-lib';

import { readJpeg } from '../images/jpeg';
import type { PdfImage } from '../images/pdfImage';
import type { JobIo } from '../io';
import type { Photograph } from './photographs';
import { pixelsOf } from './pixels';
import { sampleOf } from './sampling';
import { soundNumbersAt, putAll } from './values';

/** A new image must be smaller than this share of the old, to be worth what it loses. */
const WORTHWHILE = 0.95;

/** Null when the image would not get smaller, or cannot be decoded. It then stays as it is. */
export async function smallerJpeg(
  photograph: Photograph,
  quality: number,
  io: JobIo,
): Promise<PdfImage | null> {
  try {
    const pixels = pixelsOf(photograph);
    const encoded = pixels && (await io.encodeJpeg(pixels, quality));
    const jpeg = encoded?.length ? readJpeg(encoded) : null;
    return jpeg && jpeg.data.length < photograph.bytes * WORTHWHILE ? jpeg : null;
  } catch {
    return null;
  }
}

/** The samples keep their meaning, so the image keeps its colour space, Decode array and masks. */
export async function compress(photograph: Photograph, quality: number, io: JobIo): Promise<void> {
  const jpeg = await smallerJpeg(photograph, quality, io);
  if (!jpeg) return;
  const dict = photograph.stream.dict.clone();
  putAll(dict, { Filter: 'DCTDecode', DecodeParms: undefined, DL: undefined });
  putAll(dict, { Width: jpeg.width, Height: jpeg.height });
  if (photograph.channels === 1) {
    const range = soundNumbersAt(dict, 'Decode');
    putAll(dict, { ColorSpace: 'DeviceRGB', Decode: range && [...range, ...range, ...range] });
  }
  dict.context.assign(photograph.ref, PDFRawStream.of(dict, jpeg.data));
}

/** About how many bytes compressing them all would save. */
export async function estimateSaving(
  photographs: readonly Photograph[],
  quality: number,
  io: JobIo,
): Promise<number> {
  let saved = 0;
  for (const [photograph, bytes] of sampleOf(photographs)) {
    const jpeg = await smallerJpeg(photograph, quality, io);
    if (jpeg) saved += bytes * (1 - jpeg.data.length / photograph.bytes);
  }
  return Math.round(saved);
}
