import {
  PDFArray,
  type PDFContext,
  type PDFDict,
  type PDFDocument,
  PDFRawStream,
  type PDFRef,
} from 'pdf-lib';

import { hasName, numberAt, rootsOf, valueAt, walk } from '../assembly/objects';
import type { Weighed } from './sampling';
import { dictOf, listAt, nameOf } from './values';

/** A smaller image would lose detail for next to nothing. */
const LEAST_BYTES = 4096;
/** Decoding takes up to 11 bytes a pixel. */
const MOST_PIXELS = 50e6;
const LOSSLESS = ['FlateDecode', 'LZWDecode', 'RunLengthDecode', 'ASCII85Decode', 'ASCIIHexDecode'];

export interface Photograph extends Weighed {
  ref: PDFRef;
  stream: PDFRawStream;
  width: number;
  height: number;
  channels: 1 | 3;
  /** The DecodeParms of the last filter. */
  coding?: PDFDict;
}

/**
 * A canvas writes three channels, so RGB keeps its colour space and plain grey becomes RGB.
 * Null for the spaces that cannot be kept, or whose samples are not amounts of light.
 */
function channelsOf(image: PDFDict): 1 | 3 | null {
  const [family, details] = listAt(image, 'ColorSpace');
  const name = nameOf(family);
  if (name === 'DeviceGray') return 1;
  if (name === 'DeviceRGB' || name === 'CalRGB') return 3;
  return name === 'ICCBased' && numberAt(dictOf(details), 'N') === 3 ? 3 : null;
}

/** Null unless it is an image that JPEG can hold with no change but the loss of detail. */
export function asPhotograph(context: PDFContext, ref: PDFRef): Photograph | null {
  const stream = context.lookup(ref);
  if (!(stream instanceof PDFRawStream) || !hasName(stream.dict, 'Subtype', 'Image')) return null;
  const { dict } = stream;
  const [width = 0, height = 0] = [numberAt(dict, 'Width'), numberAt(dict, 'Height')];
  const [bytes, pixels] = [stream.contents.length, width * height];
  const filters = listAt(dict, 'Filter').map(nameOf);
  const isJpeg = filters.at(-1) === 'DCTDecode';
  const codings = listAt(dict, 'DecodeParms').map(dictOf);
  const coding = codings[filters.length - 1];
  const channels = channelsOf(dict);
  const isSafe =
    numberAt(dict, 'BitsPerComponent') === 8 &&
    filters.slice(0, isJpeg ? -1 : undefined).every((filter) => LOSSLESS.includes(filter)) &&
    codings.every((each) => each === coding || (numberAt(each, 'Predictor') ?? 1) === 1) &&
    // A browser would take these channels for brightness and hue.
    (channels === 1 || numberAt(coding, 'ColorTransform') !== 0) &&
    // A colour key and a matte both depend on exact sample values.
    !(valueAt(dict, 'Mask') instanceof PDFArray) &&
    !valueAt(dictOf(valueAt(dict, 'SMask')), 'Matte');
  if (!channels || !isSafe || bytes < LEAST_BYTES || pixels < 1 || pixels > MOST_PIXELS) return null;
  return { ref, stream, width, height, channels, coding, bytes, pixels, isJpeg };
}

/** The images in use that can be compressed. Masks are left, so that transparency stays exact. */
export function photographsIn({ context }: PDFDocument): Photograph[] {
  const masks = new Set<unknown>();
  const refs = walk(context, rootsOf(context), (holder) => {
    for (const key of ['SMask', 'Mask']) masks.add(valueAt(dictOf(holder), key));
  });
  return [...refs]
    .flatMap((ref) => asPhotograph(context, ref) ?? [])
    .filter(({ stream }) => !masks.has(stream));
}
