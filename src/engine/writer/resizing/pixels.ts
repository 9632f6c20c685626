import { decodePDFRawStream, PDFRawStream } from 'pdf-lib';

import { numberAt } from '../assembly/objects';
import { readJpeg } from '../images/jpeg';
import { unfilter } from '../images/pngPixels';
import type { Pixels } from '../io';
import type { Photograph } from './photographs';
import { listAt } from './values';

const PREDICTOR = { none: 1, tiff: 2, firstPng: 10 };
const LAST_PNG_FILTER = 4;

/** The stream's data with its lossless filters undone, but not its predictor. */
function unpacked({ stream, isJpeg }: Photograph): Uint8Array {
  const dict = stream.dict.context.obj({
    Filter: listAt(stream.dict, 'Filter').slice(0, isJpeg ? -1 : undefined),
    DecodeParms: listAt(stream.dict, 'DecodeParms'),
  });
  return decodePDFRawStream(PDFRawStream.of(dict, stream.contents)).decode();
}

/** Without its EXIF orientation and ICC profile, which a browser would apply and a PDF reader ignores. */
function bareJpegOf(photograph: Photograph): Pixels | null {
  const { width, height, channels, decodeParameters, data } = readJpeg(unpacked(photograph));
  const isAsStated =
    width === photograph.width && height === photograph.height && channels === photograph.channels;
  return isAsStated && !decodeParameters ? { bytes: data.slice() } : null;
}

function samplesOf(photograph: Photograph): Pixels | null {
  const { width, height, channels, coding } = photograph;
  const predictor = numberAt(coding, 'Predictor') ?? PREDICTOR.none;
  const rowsAreOfPixels =
    (numberAt(coding, 'Columns') ?? 1) === width &&
    (numberAt(coding, 'Colors') ?? 1) === channels &&
    (numberAt(coding, 'BitsPerComponent') ?? 8) === 8;
  if (predictor !== PREDICTOR.none && !rowsAreOfPixels) return null;

  const data = unpacked(photograph);
  const filterBytes = predictor >= PREDICTOR.firstPng ? 1 : 0;
  const rowBytes = filterBytes + width * channels;
  if (data.length < rowBytes * height) return null;

  const rgba = new Uint8Array(width * height * 4).fill(255);
  const step = channels === 3 ? 1 : 0;
  let previous = new Uint8Array(rowBytes);
  for (let y = 0, to = 0; y < height; y++) {
    // A copy, because the data may be the stream's own.
    const row = data.slice(y * rowBytes, (y + 1) * rowBytes);
    if (filterBytes && row[0]! > LAST_PNG_FILTER) return null;
    if (filterBytes) unfilter(row, previous, channels);
    if (predictor === PREDICTOR.tiff)
      for (let at = channels; at < rowBytes; at++) row[at]! += row[at - channels]!;
    for (let at = filterBytes; at < rowBytes; at += channels, to += 4) {
      rgba[to] = row[at]!;
      rgba[to + 1] = row[at + step]!;
      rgba[to + 2] = row[at + 2 * step]!;
    }
    previous = row;
  }
  return { bytes: rgba, size: { width, height } };
}

/** The image's samples, for a canvas. Null, or an error, when they are not as its dictionary says. */
export function pixelsOf(photograph: Photograph): Pixels | null {
  return photograph.isJpeg ? bareJpegOf(photograph) : samplesOf(photograph);
}
