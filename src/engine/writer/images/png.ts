import { joinBytes, numberAt } from '@/domain/bytes';
import { Refusal } from '@/domain/errors';
import { MEGABYTE } from '@/domain/format';
import { DAMAGED_IMAGE } from '@/domain/imageHeader';
import { pngChunksOf } from '@/domain/pngChunks';

import type { PdfImage } from './pdfImage';
import { filterPlane, planesOf, type PngPixels, readRows } from './pngPixels';
import { deflate, inflater } from './zlib';

/** The bit depths that each colour type allows. A type adds 1 for a palette, 2 for colour and 4 for alpha. */
const DEPTHS: Partial<Record<number, number[]>> = {
  0: [1, 2, 4, 8, 16],
  2: [8, 16],
  3: [1, 2, 4, 8],
  4: [8, 16],
  6: [8, 16],
};
/** A PNG that must be decoded takes four bytes a pixel. */
const MAX_DECODED_MEGAPIXELS = 50;
const MAX_PROFILE_BYTES = 4 * MEGABYTE;

/** The chunk holds a name, a zero, the compression method and the data. A profile starts with its length. */
async function profileIn(chunk: Uint8Array): Promise<Uint8Array | undefined> {
  const fill = inflater(chunk.subarray(chunk.indexOf(0) + 2));
  const head = new Uint8Array(4);
  const length = (await fill(head)) ? numberAt(head, 0, 4) : 0;
  if (length < head.length || length > MAX_PROFILE_BYTES) return undefined;
  const rest = new Uint8Array(length - head.length);
  return (await fill(rest)) ? joinBytes([head, rest]) : undefined;
}

/** PDF's Flate filter knows PNG's row filters. */
function withRows({ width, height }: PngPixels, data: Uint8Array, colors: 1 | 3, depth: number): PdfImage {
  return {
    width,
    height,
    data,
    filter: 'FlateDecode',
    decodeParameters: { Predictor: 15, Colors: colors, BitsPerComponent: depth, Columns: width },
    bitsPerComponent: depth,
    channels: colors,
  };
}

async function recompressed(png: PngPixels): Promise<PdfImage> {
  if (png.width * png.height > MAX_DECODED_MEGAPIXELS * 1e6)
    throw new Refusal(
      `A transparent or interlaced PNG can have at most ${MAX_DECODED_MEGAPIXELS} megapixels. Save it as a JPEG, and import that`,
    );
  const imageOf = async (plane: Uint8Array, colors: 1 | 3): Promise<PdfImage> => {
    if (!png.isIndexed) filterPlane(plane, png.height);
    return withRows(png, await deflate(plane), colors, 8);
  };
  const { color, alpha } = await planesOf(png);
  return { ...(await imageOf(color, png.colors)), alpha: alpha ? await imageOf(alpha, 1) : undefined };
}

/** Opaque pixels that are not interlaced stay as they are, and are decompressed only to `verify` them. */
export async function readPng(bytes: Uint8Array, verify: boolean): Promise<PdfImage> {
  const chunks = pngChunksOf(bytes);
  const dataOf = (wanted: string): Uint8Array | undefined => chunks.find(({ type }) => type === wanted)?.data;
  const header = dataOf('IHDR') ?? new Uint8Array();
  const [depth = 0, colorType = 0, , , interlace] = header.subarray(8);
  const isIndexed = colorType === 3;
  const palette = isIndexed ? dataOf('PLTE') : undefined;
  if (!DEPTHS[colorType]?.includes(depth) || (isIndexed && !palette)) throw new Refusal(DAMAGED_IMAGE);
  const png: PngPixels = {
    width: numberAt(header, 0, 4),
    height: numberAt(header, 4, 4),
    compressed: joinBytes(chunks.filter(({ type }) => type === 'IDAT').map(({ data }) => data)),
    depth,
    colors: colorType & 2 && !isIndexed ? 3 : 1,
    hasAlpha: colorType >= 4,
    isIndexed,
    isInterlaced: interlace === 1,
    transparency: dataOf('tRNS'),
  };
  const fitsAsItIs = !png.hasAlpha && !png.transparency && !png.isInterlaced;
  if (fitsAsItIs && verify) await readRows(png);
  const profile = dataOf('iCCP');
  return {
    ...(fitsAsItIs ? withRows(png, png.compressed, png.colors, depth) : await recompressed(png)),
    channels: isIndexed ? 3 : png.colors,
    palette,
    iccProfile: profile && (await profileIn(profile)),
    exif: dataOf('eXIf'),
  };
}
