import {
  arrayAsString,
  PDFArray,
  type PDFContext,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNumber,
  type PDFObject,
  PDFRawStream,
  PDFRef,
  PDFStream,
  PDFString,
} from 'pdf-lib';

// pdf-lib's typed look-ups throw on a value of the wrong type. Readers ignore such a value, and so do these.

export function valueAt(dict: PDFDict | undefined, key: string): PDFObject | undefined {
  return dict?.lookup(PDFName.of(key));
}

export function dictAt(dict: PDFDict | undefined, key: string): PDFDict | undefined {
  const value = valueAt(dict, key);
  return value instanceof PDFDict ? value : undefined;
}

export function numberAt(dict: PDFDict | undefined, key: string): number | undefined {
  const value = valueAt(dict, key);
  return value instanceof PDFNumber ? value.asNumber() : undefined;
}

export function hasName(dict: PDFDict | undefined, key: string, name: string): boolean {
  return valueAt(dict, key) === PDFName.of(name);
}

/** An array's items as they are stored, so references stay references. */
export function itemsAt(dict: PDFDict | undefined, key: string): PDFObject[] {
  const value = valueAt(dict, key);
  return value instanceof PDFArray ? value.asArray() : [];
}

/** An array's items with their references looked up. Anything else has none. */
export function itemsOf(array: PDFObject | undefined): (PDFObject | undefined)[] {
  return array instanceof PDFArray ? array.asArray().map((_, index) => array.lookup(index)) : [];
}

export function numberOf(object: PDFObject | undefined): number {
  return object instanceof PDFNumber ? object.asNumber() : 0;
}

/** An item that is not a number counts as 0. */
export function numbersAt(dict: PDFDict | undefined, key: string): number[] {
  return itemsOf(valueAt(dict, key)).map(numberOf);
}

export function dictsAt(dict: PDFDict | undefined, key: string): PDFDict[] {
  return itemsAt(dict, key)
    .map((item) => dict?.context.lookup(item))
    .filter((item) => item instanceof PDFDict);
}

/** Sets the entry, or deletes it when there is no value. */
export function put(dict: PDFDict, key: string, value: PDFObject | PDFObject[] | undefined): void {
  if (value) dict.set(PDFName.of(key), Array.isArray(value) ? dict.context.obj(value) : value);
  else dict.delete(PDFName.of(key));
}

export function drop(dict: PDFDict | undefined, ...keys: string[]): void {
  for (const key of keys) dict?.delete(PDFName.of(key));
}

export function append(dict: PDFDict, key: string, items: readonly PDFObject[]): void {
  if (items.length > 0) put(dict, key, [...itemsAt(dict, key), ...items]);
}

export function ensureDict(dict: PDFDict, key: string): PDFDict {
  const found = dictAt(dict, key);
  if (found) return found;
  const made = dict.context.obj({});
  put(dict, key, dict.context.register(made));
  return made;
}

export function refTo(context: PDFContext, object: PDFObject): PDFRef {
  return object instanceof PDFRef ? object : context.register(object);
}

export function isString(object: PDFObject | undefined): object is PDFString | PDFHexString {
  return object instanceof PDFString || object instanceof PDFHexString;
}

/** A string's or a name's bytes, one to a character, so that every way of writing them compares equal. */
export function byteTextOf(object: PDFObject | undefined): string | undefined {
  return isString(object) || object instanceof PDFName ? arrayAsString(object.asBytes()) : undefined;
}

export function stringOfBytes(byteText: string): PDFString {
  return PDFString.of(byteText.replace(/[\\()]/g, '\\$&').replaceAll('\r', '\\r'));
}

/** `name`, or else the first of "name-2", "name-3" and so on that is free. */
export function freeName(name: string, isTaken: (name: string) => boolean): string {
  // The bytes of a UTF-16 string come in pairs.
  const encoded = (suffix: string): string =>
    name.startsWith('\xfe\xff') ? suffix.replace(/./g, '\0$&') : suffix;
  let candidate = name;
  for (let number = 2; isTaken(candidate); number++) candidate = name + encoded(`-${number}`);
  return candidate;
}

/** What the trailer points at. All that belongs to the file can be reached from here. */
export function rootsOf({ trailerInfo }: PDFContext): PDFObject[] {
  return [trailerInfo.Root, trailerInfo.Info, trailerInfo.ID].filter((root) => root !== undefined);
}

/** Adds what a dictionary, an array or a stream holds, as far as it may lead further. */
export function addContentsTo(list: PDFObject[], object: PDFObject): void {
  if (object instanceof PDFStream) list.push(object.dict);
  else if (object instanceof PDFDict || object instanceof PDFArray)
    for (const child of object instanceof PDFDict ? object.values() : object.asArray())
      if (!(child instanceof PDFName || child instanceof PDFNumber)) list.push(child);
}

/**
 * Gives every reference that can be reached from `roots`. On the way, `visit` sees each dictionary and array
 * before its contents are followed, so it may change them, or say that they are to be skipped.
 */
export function walk(
  context: PDFContext,
  roots: readonly PDFObject[],
  visit: (container: PDFDict | PDFArray) => 'skip' | void,
): Set<PDFRef> {
  const refs = new Set<PDFRef>();
  const waiting = [...roots];
  for (let item = waiting.pop(); item; item = waiting.pop()) {
    if (item instanceof PDFRef) {
      const target = refs.has(item) ? undefined : context.lookup(item);
      refs.add(item);
      if (target) waiting.push(target);
      continue;
    }
    if ((item instanceof PDFDict || item instanceof PDFArray) && visit(item) === 'skip') continue;
    addContentsTo(waiting, item);
  }
  return refs;
}

/** A deep copy for `context` that stops at references, which `mapRef` translates. Stream data is shared. */
export function copyOf(
  object: PDFObject,
  context: PDFContext,
  mapRef: (ref: PDFRef) => PDFObject,
): PDFObject {
  if (object instanceof PDFRef) return mapRef(object);
  if (object instanceof PDFArray)
    return context.obj(object.asArray().map((item) => copyOf(item, context, mapRef)));
  if (object instanceof PDFStream)
    return PDFRawStream.of(copyOf(object.dict, context, mapRef) as PDFDict, object.getContents());
  if (!(object instanceof PDFDict)) return object;
  const entries = object.asMap();
  for (const [key, value] of entries) entries.set(key, copyOf(value, context, mapRef));
  // A page, a page tree and a catalog keep their class.
  return (object.constructor as typeof PDFDict).fromMapWithContext(entries, context);
}
