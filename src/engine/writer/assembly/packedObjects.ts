import { PDFContext, PDFInvalidObject, PDFObject, PDFObjectParser, PDFRef, type PDFStream } from 'pdf-lib';

import { decoded } from '../content';
import { addContentsTo, copyOf, numberAt, rootsOf } from './objects';
import { damagedFile } from './refusals';

// Most objects of a long file are its tags, links and fonts, which a save never looks at. Parsing them only to
// write them again would be most of its work.

const code = (character: string): number => character.charCodeAt(0);
const [ZERO, NINE, SPACE, R] = [code('0'), code('9'), code(' '), code('R')];
const [OPEN, CLOSE, ESCAPE, COMMENT] = [code('('), code(')'), code('\\'), code('%')];
const [LINE_FEED, RETURN] = [code('\n'), code('\r')];

/** An object as it was stored, in an object stream or in the file. */
export class PackedObject extends PDFObject {
  constructor(
    private readonly data: Uint8Array,
    private readonly start: number,
    private readonly end: number,
  ) {
    super();
  }

  parse(context: PDFContext): PDFObject {
    try {
      return PDFObjectParser.forBytes(this.data.subarray(this.start, this.end), context).parseObject();
    } catch {
      throw damagedFile();
    }
  }

  /** Adds each "12 0 R" outside strings and comments to the list. */
  addReferencesTo(list: PDFObject[]): void {
    const { data, end } = this;
    let [number, generation] = [-1, -1];
    for (let at = this.start; at < end;) {
      const byte = data[at++]!;
      if (byte >= ZERO && byte <= NINE) {
        number = generation;
        generation = byte - ZERO;
        while (at < end && data[at]! >= ZERO && data[at]! <= NINE)
          generation = generation * 10 + data[at++]! - ZERO;
      } else if (byte === COMMENT) {
        while (at < end && data[at] !== LINE_FEED && data[at] !== RETURN) at++;
      } else if (byte > SPACE) {
        if (byte === R && number >= 0) list.push(PDFRef.of(number, generation));
        number = generation = -1;
        for (let depth = byte === OPEN ? 1 : 0; depth > 0 && at < end; at++) {
          if (data[at] === ESCAPE) at++;
          else if (data[at] === OPEN) depth++;
          else if (data[at] === CLOSE) depth--;
        }
      }
    }
  }

  override sizeInBytes(): number {
    return this.end - this.start;
  }

  override copyBytesInto(buffer: Uint8Array, offset: number): number {
    buffer.set(this.data.subarray(this.start, this.end), offset);
    return this.end - this.start;
  }
}

/** Throws when the object stream cannot be read. */
export function unpack(stream: PDFStream, take: (ref: PDFRef, object: PackedObject) => void): void {
  const data = decoded(stream);
  const [first, count] = [numberAt(stream.dict, 'First'), numberAt(stream.dict, 'N')];
  if (!data || first === undefined || count === undefined) throw damagedFile();
  const index = new TextDecoder().decode(data.subarray(0, first)).match(/\d+/g)?.map(Number) ?? [];
  for (let member = 0; member < count; member++) {
    const start = first + index[2 * member + 1]!;
    const end = member + 1 < count ? first + index[2 * member + 3]! : data.length;
    if (!(start < end && end <= data.length)) throw damagedFile();
    take(PDFRef.of(index[2 * member]!), new PackedObject(data, start, end));
  }
}

/** The context's own map, in which objects may still be packed. */
function storeOf(context: PDFContext): Map<PDFRef, PDFObject> {
  return Reflect.get(context, 'indirectObjects');
}

/** From now on, every look-up in the context parses a packed object that it comes upon. */
export function parseOnDemand(context: PDFContext): void {
  const store = storeOf(context);
  store.get = (ref) => {
    let object = Map.prototype.get.call(store, ref);
    if (object instanceof PackedObject) store.set(ref, (object = object.parse(context)));
    return object;
  };
}

/** A context that can be changed while `original` stays as it is. They share what is packed, and streams' data. */
export function copyOfContext(original: PDFContext): PDFContext {
  const context = PDFContext.create();
  const copy = (object: PDFObject): PDFObject =>
    object instanceof PackedObject ? object : copyOf(object, context, (ref) => ref);
  context.header = original.header;
  context.largestObjectNumber = original.largestObjectNumber;
  context.trailerInfo = Object.fromEntries(
    Object.entries(original.trailerInfo).map(([key, value]) => [key, value && copy(value)]),
  );
  const store = storeOf(context);
  storeOf(original).forEach((object, ref) => store.set(ref, copy(object)));
  parseOnDemand(context);
  return context;
}

/** Readers need not accept a higher object number. */
const LAST_NUMBER = 2 ** 23 - 1;

export type Numbered = [PDFRef, PDFObject];

/**
 * All that belongs to the file, in a sparse array by object number, without parsing any of it. The numbers of missing objects
 * are reserved on the way, so that a reference to one does not come to mean an object that is added later.
 */
export function usedObjects(context: PDFContext): Numbered[] {
  const store = storeOf(context);
  const used: Numbered[] = new Array(Math.min(context.largestObjectNumber, LAST_NUMBER) + 1);
  const waiting = rootsOf(context);
  for (let object = waiting.pop(); object; object = waiting.pop()) {
    if (object instanceof PDFRef) {
      const number = object.objectNumber;
      if (used[number]) continue;
      if (number > context.largestObjectNumber && number < LAST_NUMBER) context.largestObjectNumber = number;
      const target: PDFObject | undefined = Map.prototype.get.call(store, object);
      if (!target) continue;
      used[number] = [object, target];
      waiting.push(target);
    } else if (object instanceof PackedObject) object.addReferencesTo(waiting);
    else addContentsTo(waiting, object);
  }
  return used;
}

export function invalidObjects(context: PDFContext): Numbered[] {
  const invalid: Numbered[] = [];
  storeOf(context).forEach(
    (object, ref) => object instanceof PDFInvalidObject && invalid.push([ref, object]),
  );
  return invalid;
}
