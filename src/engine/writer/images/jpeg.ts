import { hasMarkerAt, joinBytes, numberAt } from '@/domain/bytes';
import { Refusal } from '@/domain/errors';
import { DAMAGED_IMAGE, isFrameMarker } from '@/domain/imageHeader';

import type { PdfImage } from './pdfImage';

const END = 0xd9;
const SCAN = 0xda;
/** Huffman tables, quantization tables and the restart interval. */
const TABLES = [0xc4, 0xdb, 0xdd];
/** Baseline, extended and progressive frames, which are all that PDF allows. */
const PDF_FRAMES = [0xc0, 0xc1, 0xc2];
/** A JFIF header without a thumbnail. It tells decoders that the colours are YCbCr. */
const BARE_JFIF = Uint8Array.of(0xff, 0xe0, 0, 16, 0x4a, 0x46, 0x49, 0x46, 0, 1, 1, 0, 0, 1, 0, 1, 0, 0);
const ADOBE_BYTES = 12;

interface Segment {
  marker: number;
  body: Uint8Array;
  /** From its marker on, and for a scan with the coded pixels that follow. */
  whole: Uint8Array;
}

/** Passes over padding, stuffed bytes and restart markers. */
function nextMarker(bytes: Uint8Array, from: number): number {
  for (let at = bytes.indexOf(0xff, from); at >= 0; at = bytes.indexOf(0xff, at + 1)) {
    const marker = bytes[at + 1] ?? 0;
    if (marker > 1 && marker !== 0xff && (marker < 0xd0 || marker > 0xd7)) return at;
  }
  throw new Refusal(DAMAGED_IMAGE);
}

/** Ends with the first picture. Phones append videos and further pictures, each with its own location. */
function segmentsOf(bytes: Uint8Array): Segment[] {
  const segments: Segment[] = [];
  for (let at = nextMarker(bytes, 2); bytes[at + 1] !== END;) {
    const marker = numberAt(bytes, at + 1, 1);
    const end = at + 2 + numberAt(bytes, at + 2, 2);
    const next = nextMarker(bytes, end);
    const whole = bytes.subarray(at, marker === SCAN ? next : end);
    segments.push({ marker, body: bytes.subarray(at + 4, end), whole });
    at = next;
  }
  return segments;
}

/** The coded pixels stay as they are. Only the segments that a decoder needs go with them. */
export function readJpeg(bytes: Uint8Array): PdfImage {
  const segments = segmentsOf(bytes);
  const labelled = (marker: number, label: string): Uint8Array[] =>
    segments
      .filter((segment) => segment.marker === marker && hasMarkerAt(segment.body, 0, label))
      .map(({ body }) => body);

  const frame = segments.find(({ marker }) => isFrameMarker(marker));
  if (!frame || !segments.some(({ marker }) => marker === SCAN)) throw new Refusal(DAMAGED_IMAGE);
  const channels = frame.body[5];
  const isUsual = PDF_FRAMES.includes(frame.marker) && frame.body[0] === 8;
  if (!isUsual || (channels !== 1 && channels !== 3 && channels !== 4))
    throw new Refusal("A PDF can't hold this kind of JPEG. Save it as an ordinary JPEG, and import that");

  const hasJfif = labelled(0xe0, 'JFIF\0').length > 0;
  const adobe = labelled(0xee, 'Adobe').find((body) => body.length >= ADOBE_BYTES);
  const data = joinBytes([
    bytes.subarray(0, 2),
    ...(hasJfif ? [BARE_JFIF] : []),
    ...(adobe ? [Uint8Array.of(0xff, 0xee, 0, ADOBE_BYTES + 2), adobe.subarray(0, ADOBE_BYTES)] : []),
    ...segments
      .filter((segment) => segment === frame || segment.marker === SCAN || TABLES.includes(segment.marker))
      .map(({ whole }) => whole),
    Uint8Array.of(0xff, END),
  ]);
  const componentIds = String.fromCharCode(...[6, 9, 12].map((at) => numberAt(frame.body, at, 1)));
  // A large profile comes in numbered parts.
  const profileParts = labelled(0xe2, 'ICC_PROFILE\0')
    .sort((one, other) => numberAt(one, 12, 1) - numberAt(other, 12, 1))
    .map((body) => body.subarray(14));
  return {
    width: numberAt(frame.body, 3, 2),
    height: numberAt(frame.body, 1, 2),
    data,
    filter: 'DCTDecode',
    decodeParameters: !hasJfif && !adobe && componentIds === 'RGB' ? { ColorTransform: 0 } : undefined,
    bitsPerComponent: 8,
    channels,
    iccProfile: joinBytes(profileParts),
    isInverted: channels === 4 && adobe !== undefined,
    exif: labelled(0xe1, 'Exif\0')[0]?.subarray(6),
  };
}
