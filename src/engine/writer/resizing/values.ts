import { PDFArray, PDFDict, PDFName, PDFNumber, type PDFObject, PDFStream } from 'pdf-lib';

import { boundsOf, type Point, type Rect } from '@/domain/pageGeometry';

import { itemsOf, put, valueAt } from '../assembly/objects';

/** The object itself, or a stream's dictionary. */
export function dictOf(object: PDFObject | undefined): PDFDict | undefined {
  if (object instanceof PDFStream) return object.dict;
  return object instanceof PDFDict ? object : undefined;
}

/** An entry that is either an array or a single value. */
export function listAt(dict: PDFDict, key: string): (PDFObject | undefined)[] {
  const value = valueAt(dict, key);
  if (value instanceof PDFArray) return itemsOf(value);
  return value ? [value] : [];
}

export function nameOf(object: PDFObject | undefined): string {
  return object instanceof PDFName ? object.decodeText() : '';
}

function numbersOf(array: PDFObject | undefined): number[] | undefined {
  if (!(array instanceof PDFArray)) return undefined;
  const items = itemsOf(array);
  return items.every((item) => item instanceof PDFNumber) ? items.map((item) => item.asNumber()) : undefined;
}

/** Undefined unless the entry is an array of nothing but numbers. */
export function soundNumbersAt(dict: PDFDict | undefined, key: string): number[] | undefined {
  return numbersOf(valueAt(dict, key));
}

/** From a flat list of x and y. */
export function pointsOf(array: PDFObject | undefined): Point[] {
  const numbers = numbersOf(array) ?? [];
  return numbers.flatMap((y, index) => (index % 2 === 1 ? { x: numbers[index - 1]!, y } : []));
}

export function rectAt(dict: PDFDict, key: string): Rect | undefined {
  const corners = pointsOf(valueAt(dict, key));
  return corners.length === 2 ? boundsOf(corners) : undefined;
}

/** What pdf-lib makes an object of. A string is a name. */
export type Literal = PDFObject | string | number | undefined | Literal[];

/** Sets each entry, or deletes it when it is undefined. */
export function putAll(dict: PDFDict, entries: Record<string, Literal>): void {
  for (const [key, value] of Object.entries(entries))
    put(dict, key, value === undefined ? undefined : dict.context.obj([value]).get(0));
}
