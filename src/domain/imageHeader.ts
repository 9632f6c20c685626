import { type ByteSource, CHUNK_BYTES, findMarker, hasMarkerAt, numberAt } from './bytes';
import { Refusal } from './errors';
import type { ImageType } from './fileType';

export const DAMAGED_IMAGE = 'The image is damaged or incomplete';

const MAX_MEGAPIXELS = 120;
/** Real files have some hundreds at most, and each costs a read. */
const MAX_SEGMENTS = 5000;

export interface ImageSize {
  width: number;
  height: number;
}

interface Header extends ImageSize {
  isComplete(): Promise<boolean>;
}

/** Looks from the end, because phones append videos and depth maps after the picture. */
async function hasMarkerAfter(source: ByteSource, start: number, marker: string): Promise<boolean> {
  for (let end = source.size; end > start; end -= CHUNK_BYTES) {
    const offset = Math.max(start, end - CHUNK_BYTES);
    if (findMarker(await source.read(offset, end - offset + marker.length), marker) >= 0) return true;
  }
  return false;
}

async function readPng(source: ByteSource): Promise<Header | null> {
  const head = await source.read(0, 24);
  if (!hasMarkerAt(head, 12, 'IHDR')) return null;
  return {
    width: numberAt(head, 16, 4),
    height: numberAt(head, 20, 4),
    isComplete: () => hasMarkerAfter(source, head.length, '\0\0\0\0IEND'),
  };
}

export function isFrameMarker(marker: number): boolean {
  return marker >= 0xc0 && marker <= 0xcf && ![0xc4, 0xc8, 0xcc].includes(marker);
}

/** Steps over whole segments, since the EXIF one holds a small JPEG with markers of its own. */
async function readJpeg(source: ByteSource): Promise<Header | null> {
  let offset = 2;
  for (let count = 0; count < MAX_SEGMENTS && offset < source.size; count++) {
    const segment = await source.read(offset, 9);
    const marker = numberAt(segment, 1, 1);
    // Decoders pass over padding between segments.
    if (segment[0] !== 0xff || marker === 0xff || marker === 0) offset += 1;
    else if (!isFrameMarker(marker)) offset += 2 + numberAt(segment, 2, 2);
    else {
      return {
        width: numberAt(segment, 7, 2),
        height: numberAt(segment, 5, 2),
        isComplete: () => hasMarkerAfter(source, offset, '\xff\xd9'),
      };
    }
  }
  return null;
}

/** A HEIC lists a size for each tile and preview as well. The picture's is the largest. */
function largestExtent(meta: Uint8Array): ImageSize {
  let largest = { width: 0, height: 0 };
  const marker = '\0\0\0\x14ispe';
  for (let at = findMarker(meta, marker); at >= 0; at = findMarker(meta, marker, at + 1)) {
    const size = { width: numberAt(meta, at + 12, 4), height: numberAt(meta, at + 16, 4) };
    if (size.width * size.height > largest.width * largest.height) largest = size;
  }
  return largest;
}

async function readHeic(source: ByteSource): Promise<Header | null> {
  let size: ImageSize | null = null;
  let hasWholeData = false;
  let offset = 0;
  for (let count = 0; count < MAX_SEGMENTS && offset < source.size && !(size && hasWholeData); count++) {
    const box = await source.read(offset, 16);
    // A length of 1 means that a longer number follows, and 0 that the box runs to the end.
    const stated = numberAt(box, 0, 4);
    const length = (stated === 1 ? numberAt(box, 8, 8) : stated) || source.size - offset;
    if (hasMarkerAt(box, 4, 'meta'))
      size = largestExtent(await source.read(offset, Math.min(length, CHUNK_BYTES)));
    offset += length;
    if (hasMarkerAt(box, 4, 'mdat')) hasWholeData = offset <= source.size;
  }
  return size && { ...size, isComplete: async () => hasWholeData };
}

const READERS = { jpeg: readJpeg, png: readPng, heic: readHeic };

/**
 * The size that an image's header states, without decoding it. Refuses one that is too large, or that is
 * cut short: decoders draw the rest of such a file grey, and report nothing.
 */
export async function checkImage(source: ByteSource, type: ImageType): Promise<ImageSize> {
  const header = await READERS[type](source);
  if (!header?.width || !header.height) throw new Refusal(DAMAGED_IMAGE);
  const { width, height } = header;
  if (width * height > MAX_MEGAPIXELS * 1e6)
    throw new Refusal(`The image is over ${MAX_MEGAPIXELS} megapixels`);
  if (!(await header.isComplete())) throw new Refusal(DAMAGED_IMAGE);
  return { width, height };
}
