import { type PDFContext, PDFDict, PDFName, type PDFObject, PDFParser, PDFRef, PDFStream } from 'pdf-lib';

import { readCrossReferences, textAt } from './crossReferences';
import { hasName } from './objects';
import { PackedObject, parseOnDemand, unpack } from './packedObjects';

/** One version of an object, and where it ends in the file, or the object stream that holds it does. */
interface Version {
  ref: PDFRef;
  object: PDFObject;
  end: number;
}

const END_OF_OBJECT = Uint8Array.from('endobj', (letter) => letter.charCodeAt(0));
const SKIPS = new Uint8Array(256).fill(END_OF_OBJECT.length);
END_OF_OBJECT.subarray(0, -1).forEach((byte, index) => (SKIPS[byte] = END_OF_OBJECT.length - 1 - index));

/** How far to look for a keyword or a number beside a known place. */
const NEARBY = 48;

/** Where the next "endobj" starts, or -1. Horspool's search, which reads about one byte in six. */
function nextObjectEnd(file: Uint8Array, from: number): number {
  const last = END_OF_OBJECT.length - 1;
  for (let at = from; at + last < file.length; at += SKIPS[file[at + last]!]!) {
    let index = last;
    while (index >= 0 && file[at + index] === END_OF_OBJECT[index]) index--;
    if (index < 0) return at;
  }
  return -1;
}

function textBefore(file: Uint8Array, end: number, earliest = 0): string {
  const start = Math.max(earliest, end - NEARBY);
  return textAt(file, start, end - start);
}

/** The objects that are a plain integer, with the value that each has in every revision. */
function integerObjects(file: Uint8Array): Map<PDFRef, number[]> {
  const integers = new Map<PDFRef, number[]>();
  for (let end = nextObjectEnd(file, 0); end >= 0; end = nextObjectEnd(file, end + 1)) {
    const match = /(\d+)\s+(\d+)\s+obj\s*(\d+)\s*$/.exec(textBefore(file, end));
    if (!match) continue;
    const ref = PDFRef.of(Number(match[1]), Number(match[2]));
    integers.set(ref, [...(integers.get(ref) ?? []), Number(match[3])]);
  }
  return integers;
}

/** pdf-lib's parser, without its faults in reading stream ends, trailers and objects with several versions. */
export class FileParser extends PDFParser {
  private lastDict?: { dict: PDFDict; start: number; end: number };
  private integers?: Map<PDFRef, number[]>;

  constructor(private readonly file: Uint8Array) {
    super(file);
    // Streams are views of the file, which is then in memory once.
    this.bytes.slice = (start, end) => file.subarray(start, end);
    parseOnDemand(this.context);
  }

  /** pdf-lib takes the last version of each object, though only the cross-references say which is current. */
  override async parseDocument(): Promise<PDFContext> {
    const { context } = this;
    const assign = context.assign.bind(context);
    const firstVersions: Version[] = [];
    const rivals = new Map<number, Version[]>();
    context.assign = (ref, parsed) => {
      const object = this.compacted(parsed);
      const version = { ref, object, end: this.bytes.offset() };
      const first = (firstVersions[ref.objectNumber] ??= version);
      if (first !== version)
        rivals.set(ref.objectNumber, [...(rivals.get(ref.objectNumber) ?? [first]), version]);
      assign(ref, object);
    };
    await super.parseDocument();
    context.assign = assign;
    if (rivals.size === 0) return context;

    const offsetOf = readCrossReferences(this.file);
    for (const [number, versions] of rivals) {
      const offset = offsetOf(number) ?? Infinity;
      const current = versions.find(({ end }) => end > offset) ?? versions.at(-1)!;
      for (const { ref } of versions) context.delete(ref);
      assign(current.ref, current.object);
    }
    return context;
  }

  protected override parseDictOrStream(): PDFDict | PDFStream {
    const object = super.parseDictOrStream();
    if (!(object instanceof PDFStream)) return object;
    const { context } = this;
    if (hasName(object.dict, 'Type', 'ObjStm')) {
      unpack(object, (ref, member) => context.assign(ref, member));
    } else if (hasName(object.dict, 'Type', 'XRef')) {
      // pdf-lib would forget what an earlier one said, and the last of a linearized file says little.
      for (const key of ['Root', 'Encrypt', 'Info', 'ID'] as const)
        context.trailerInfo[key] = object.dict.get(PDFName.of(key)) ?? context.trailerInfo[key];
    } else return object;
    // It has been dealt with, so pdf-lib gets nothing to read again.
    return context.obj({});
  }

  protected override parseDict(): PDFDict {
    const start = this.bytes.offset();
    const dict = super.parseDict();
    this.lastDict = { dict, start, end: this.bytes.offset() };
    return dict;
  }

  /** A dictionary that has proved readable is kept as its bytes, which take less memory and are quicker to write. */
  private compacted(object: PDFObject): PDFObject {
    const last = this.lastDict;
    // The catalog and the page tree have classes of their own, and are always needed.
    const isPlain = last?.dict === object && object.constructor === PDFDict;
    return isPlain ? new PackedObject(this.file, last.start, last.end) : object;
  }

  /** For a /Length that is indirect or wrong. pdf-lib's own search is slow, and the word "stream" misleads it. */
  protected override findEndOfStreamFallback(): number {
    const start = this.bytes.offset();
    const length = this.lastDict?.dict.get(PDFName.Length);
    const stated = length instanceof PDFRef ? (this.integers ??= integerObjects(this.file)).get(length) : [];
    for (const end of (stated ?? []).map((size) => start + size)) {
      const keyword = /^\s*endstream/.exec(textAt(this.file, end, NEARBY));
      if (!keyword) continue;
      this.bytes.moveTo(end + keyword[0].length);
      return end;
    }
    const objectEnd = nextObjectEnd(this.file, start);
    const keyword = /(\r\n|\r|\n)?endstream\s*$/.exec(textBefore(this.file, objectEnd, start));
    if (objectEnd < 0 || !keyword) throw new Error('A stream has no end');
    this.bytes.moveTo(objectEnd);
    return objectEnd - keyword[0].length;
  }
}
