import {
  type PDFContext,
  PDFCrossRefStream,
  PDFHeader,
  PDFName,
  type PDFObject,
  PDFObjectStream,
  PDFRawStream,
  type PDFRef,
  PDFStream,
  PDFTrailer,
  PDFWriter,
} from 'pdf-lib';

import { deflate } from '../images/zlib';
import { put } from './objects';
import { type Numbered, PackedObject, usedObjects } from './packedObjects';

/** Larger groups compress better, but a reader must unpack a whole group to get at one object. */
const NUMBERS_PER_GROUP = 400;
/** The empty line after the header. */
const HEADER_GAP = 2;

async function compressed(stream: PDFStream): Promise<PDFRawStream> {
  stream.updateDict();
  put(stream.dict, 'Filter', PDFName.FlateDecode);
  return PDFRawStream.of(stream.dict, await deflate(stream.getContents()));
}

/** By its first member, each group of packed objects that has been compressed. They never change. */
const remembered = new WeakMap<PDFObject, { members: Numbered[]; stream: PDFRawStream }>();

function areTheSame(one: Numbered[], other: Numbered[]): boolean {
  return (
    one.length === other.length &&
    one.every(([ref, object], index) => ref === other[index]![0] && object === other[index]![1])
  );
}

/** Compressing is most of the writing, so a group that has exactly the members that it had is not compressed again. */
async function objectStreamOf(context: PDFContext, members: Numbered[]): Promise<PDFRawStream> {
  const first = members[0]![1];
  const earlier = remembered.get(first);
  if (earlier && areTheSame(earlier.members, members)) return earlier.stream;
  const stream = await compressed(PDFObjectStream.withContextAndObjects(context, members, false));
  if (first instanceof PackedObject) remembered.set(first, { members, stream });
  return stream;
}

/** Lays a file out as PDFStreamWriter does, but leaves out unused objects, and uses the platform's faster zlib. */
export class FileWriter extends PDFWriter {
  constructor(context: PDFContext) {
    super(context, Infinity);
  }

  protected override async computeBufferSize(): ReturnType<PDFWriter['computeBufferSize']> {
    const { context } = this;
    const header = context.header.toString().startsWith('%PDF-2.')
      ? context.header
      : PDFHeader.forVersion(1, 7);
    const table = PDFCrossRefStream.create(this.createTrailerDict(), false);
    const indirectObjects: Numbered[] = [];
    let size = header.sizeInBytes() + HEADER_GAP;
    const place = (numbered: Numbered): void => {
      table.addUncompressedEntry(numbered[0], size);
      indirectObjects.push(numbered);
      size += this.computeIndirectObjectSize(numbered);
    };

    // Objects are grouped by number, and packed ones apart, so that a change leaves the other groups as they were.
    const groups = new Map<number, { ref: PDFRef; members: Numbered[] }>();
    for (const numbered of Object.values(usedObjects(context))) {
      const [ref, object] = numbered;
      if (object instanceof PDFStream || ref.generationNumber !== 0) {
        place(numbered);
        continue;
      }
      const key =
        2 * Math.floor(ref.objectNumber / NUMBERS_PER_GROUP) + Number(object instanceof PackedObject);
      if (!groups.has(key)) groups.set(key, { ref: context.nextRef(), members: [] });
      const group = groups.get(key)!;
      table.addCompressedEntry(ref, group.ref, group.members.push(numbered) - 1);
    }
    for (const { ref, members } of groups.values()) place([ref, await objectStreamOf(context, members)]);

    const tableRef = context.nextRef();
    const trailer = PDFTrailer.forLastCrossRefSectionOffset(size);
    table.addUncompressedEntry(tableRef, size);
    put(table.dict, 'Size', context.obj(tableRef.objectNumber + 1));
    const packedTable: Numbered = [tableRef, await compressed(table)];
    indirectObjects.push(packedTable);
    size += this.computeIndirectObjectSize(packedTable) + trailer.sizeInBytes();
    return { size, header, indirectObjects, trailer };
  }
}
