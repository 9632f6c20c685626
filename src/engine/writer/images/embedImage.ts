import {
  type PDFContext,
  type PDFDocument,
  PDFHexString,
  PDFName,
  type PDFObject,
  type PDFRef,
} from 'pdf-lib';

import { hasMarkerAt, numberAt } from '@/domain/bytes';
import { Refusal } from '@/domain/errors';
import { detectFileType, HEAD_BYTES } from '@/domain/fileType';
import { checkImage, DAMAGED_IMAGE } from '@/domain/imageHeader';

import { readJpeg } from './jpeg';
import type { PdfImage } from './pdfImage';
import { readPng } from './png';

const SPACES = {
  1: { device: 'DeviceGray', inProfile: 'GRAY' },
  3: { device: 'DeviceRGB', inProfile: 'RGB ' },
  4: { device: 'DeviceCMYK', inProfile: 'CMYK' },
};

/** Throws a Refusal for a damaged or too large image. `verify` also tries pixels that need no decoding. */
export async function readImage(bytes: Uint8Array, verify: boolean): Promise<PdfImage> {
  const type = detectFileType(bytes.subarray(0, HEAD_BYTES));
  if (type !== 'jpeg' && type !== 'png') throw new Refusal(DAMAGED_IMAGE);
  await checkImage(
    { size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) },
    type,
  );
  return type === 'jpeg' ? readJpeg(bytes) : readPng(bytes, verify);
}

/** Editors leave a profile behind when they change an image's colour mode, and readers reject such an image. */
function fits(profile: Uint8Array, channels: PdfImage['channels']): boolean {
  return (
    hasMarkerAt(profile, 36, 'acsp') &&
    hasMarkerAt(profile, 16, SPACES[channels].inProfile) &&
    numberAt(profile, 0, 4) <= profile.length
  );
}

function colorSpaceOf(context: PDFContext, { channels, iccProfile, palette }: PdfImage): PDFObject {
  const { device } = SPACES[channels];
  const base =
    iccProfile && fits(iccProfile, channels)
      ? context.obj([
          'ICCBased',
          context.register(context.flateStream(iccProfile, { N: channels, Alternate: device })),
        ])
      : PDFName.of(device);
  if (!palette) return base;
  const table = Array.from(palette, (value) => value.toString(16).padStart(2, '0')).join('');
  return context.obj(['Indexed', base, Math.floor(palette.length / 3) - 1, PDFHexString.of(table)]);
}

export function addImage(context: PDFContext, image: PdfImage): PDFRef {
  return context.register(
    context.stream(image.data, {
      Type: 'XObject',
      Subtype: 'Image',
      Width: image.width,
      Height: image.height,
      BitsPerComponent: image.bitsPerComponent,
      ColorSpace: colorSpaceOf(context, image),
      Filter: image.filter,
      DecodeParms: image.decodeParameters,
      Decode: image.isInverted ? [1, 0, 1, 0, 1, 0, 1, 0] : undefined,
      SMask: image.alpha && addImage(context, image.alpha),
    }),
  );
}

/** Adds a JPEG or a PNG as an image XObject, with its pixels as they are stored and without its metadata. */
export async function embedImage(pdf: PDFDocument, bytes: Uint8Array): Promise<PDFRef> {
  return addImage(pdf.context, await readImage(bytes, false));
}
