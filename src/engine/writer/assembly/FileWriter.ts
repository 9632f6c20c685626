import {
  type PDFContext,
  PDFCrossRefStream,
  PDFHeader,
  PDFName,
  PDFObjectStream,
  PDFRawStream,
  type PDFRef,
  PDFStream,
  PDFTrailer,
  PDFWriter,
} from 'pdf-lib';

import { deflate } from '../images/zlib';
import { put } from './objects';
import { type Numbered, usedObjects } from './packedObjects';

/** Larger groups compress better, but a reader must unpack a whole group to get at one object. */
const OBJECTS_PER_STREAM = 400;
/** The empty line after the header. */
const HEADER_GAP = 2;

async function compressed(stream: PDFStream): Promise<PDFRawStream> {
  stream.updateDict();
  put(stream.dict, 'Filter', PDFName.FlateDecode);
  return PDFRawStream.of(stream.dict, await deflate(stream.getContents()));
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

    const groups: { ref: PDFRef; members: Numbered[] }[] = [];
    for (const numbered of Object.values(usedObjects(context))) {
      const [ref, object] = numbered;
      if (object instanceof PDFStream || ref.generationNumber !== 0) {
        place(numbered);
        continue;
      }
      if ((groups.at(-1)?.members.length ?? OBJECTS_PER_STREAM) === OBJECTS_PER_STREAM)
        groups.push({ ref: context.nextRef(), members: [] });
      const group = groups.at(-1)!;
      table.addCompressedEntry(ref, group.ref, group.members.push(numbered) - 1);
    }
    for (const { ref, members } of groups)
      place([ref, await compressed(PDFObjectStream.withContextAndObjects(context, members, false))]);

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
