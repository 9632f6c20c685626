import {
  arrayAsString,
  decodePDFRawStream,
  PDFContext,
  PDFDict,
  PDFObjectParser,
  PDFRawStream,
} from 'pdf-lib';

import { unfilter } from '../images/pngPixels';
import { dictAt, numberAt, numbersAt } from './objects';

/** An object is at an offset of the file, or inside the object stream with some number. */
type Place = { offset: number } | { container: number };
type Section = { places: [number, Place][]; trailer: PDFDict };

const OBJECT_HEADER = /^\s*(\d+)\s+\d+\s+obj/;

export function textAt(file: Uint8Array, offset: number, length: number): string {
  return arrayAsString(file.subarray(Math.max(offset, 0), offset + length));
}

function tableAt(rest: Uint8Array): Section {
  const end = rest.indexOf('t'.charCodeAt(0));
  const places: Section['places'] = [];
  let number = 0;
  for (const [, first, kind] of textAt(rest, 0, end).matchAll(/(\d+)[ \t]+\d+[ \t]*([nf])?/g)) {
    if (kind === 'n') places.push([number, { offset: Number(first) }]);
    number = kind ? number + 1 : Number(first);
  }
  const trailer = PDFObjectParser.forBytes(rest.subarray(end + 'trailer'.length), PDFContext.create());
  return { places, trailer: trailer.parseObject() as PDFDict };
}

function streamAt(rest: Uint8Array): Section {
  const body = rest.subarray(OBJECT_HEADER.exec(textAt(rest, 0, 64))![0].length);
  const stream = PDFObjectParser.forBytes(body, PDFContext.create()).parseObject() as PDFRawStream;
  const { dict } = stream;
  const data = decodePDFRawStream(stream).decode();
  const [kindBytes = 0, placeBytes = 0, lastBytes = 0] = numbersAt(dict, 'W');
  const filterBytes = (numberAt(dictAt(dict, 'DecodeParms'), 'Predictor') ?? 1) > 1 ? 1 : 0;
  const rowBytes = filterBytes + kindBytes + placeBytes + lastBytes;
  const index = numbersAt(dict, 'Index');
  const ranges = index.length > 0 ? index : [0, numberAt(dict, 'Size') ?? 0];

  const places: Section['places'] = [];
  let previous: Uint8Array = new Uint8Array(rowBytes);
  let start = 0;
  for (let range = 0; range < ranges.length; range += 2)
    for (let entry = 0; entry < ranges[range + 1]! && rowBytes > 0 && start < data.length; entry++) {
      const row = data.subarray(start, (start += rowBytes));
      if (filterBytes) unfilter(row, previous, 1);
      previous = row;
      const field = (from: number, bytes: number): number =>
        row.subarray(from, from + bytes).reduce((value, byte) => value * 256 + byte, 0);
      const kind = kindBytes === 0 ? 1 : field(filterBytes, kindBytes);
      const value = field(filterBytes + kindBytes, placeBytes);
      if (kind !== 0)
        places.push([ranges[range]! + entry, kind === 1 ? { offset: value } : { container: value }]);
    }
  return { places, trailer: dict };
}

function placesIn(file: Uint8Array): Map<number, Place> {
  const places = new Map<number, Place>();
  const last = [...textAt(file, file.length - 1024, 1024).matchAll(/startxref\s*(\d+)/g)].at(-1);
  // Newest first.
  const offsets = new Set([Number(last![1])]);
  for (const offset of offsets) {
    const rest = file.subarray(offset);
    const section = /^\s*xref/.test(textAt(rest, 0, 64)) ? tableAt(rest) : streamAt(rest);
    for (const [number, place] of section.places) if (!places.has(number)) places.set(number, place);
    for (const key of ['XRefStm', 'Prev']) {
      const next = numberAt(section.trailer, key);
      if (next) offsets.add(next);
    }
  }
  return places;
}

/**
 * Gives a look-up from an object's number to the offset of its current version, or of the object stream that
 * holds it. It knows nothing where the cross-references are broken, and readers then take the last version.
 */
export function readCrossReferences(whole: Uint8Array): (objectNumber: number) => number | undefined {
  // Offsets count from the header, which need not come first.
  const shift = Math.max(textAt(whole, 0, 1024).indexOf('%PDF-'), 0);
  const file = whole.subarray(shift);
  let places: Map<number, Place>;
  try {
    places = placesIn(file);
  } catch {
    return () => undefined;
  }
  return (objectNumber) => {
    const own = places.get(objectNumber);
    const outer = own && 'container' in own ? own.container : objectNumber;
    const place = places.get(outer);
    if (!place || !('offset' in place)) return undefined;
    const isThere = Number(OBJECT_HEADER.exec(textAt(file, place.offset, 64))?.[1]) === outer;
    return isThere ? place.offset + shift : undefined;
  };
}
