import './tuning';

import {
  arrayAsString,
  PDFCatalog,
  PDFContext,
  PDFDict,
  PDFDocument,
  PDFInvalidObject,
  PDFNull,
  PDFRef,
} from 'pdf-lib';

import { Refusal } from '@/domain/errors';
import { REMOVE_PASSWORD } from '@/domain/pdfLimits';

import { FileParser } from './FileParser';
import { FileWriter } from './FileWriter';
import { rootsOf, walk } from './objects';
import { flattenPageTree } from './pageTree';
import { damagedFile } from './refusals';

/** Refuses a file that needs an object which pdf-lib could not read. */
function requireWhole(context: PDFContext): void {
  const used = walk(context, rootsOf(context));
  for (const [ref, object] of context.enumerateIndirectObjects()) {
    if (!(object instanceof PDFInvalidObject)) continue;
    const bytes = new Uint8Array(object.sizeInBytes());
    object.copyBytesInto(bytes, 0);
    if (bytes.length === 0) context.assign(ref, PDFNull);
    else if (used.has(ref) || arrayAsString(bytes).includes('/ObjStm')) throw damagedFile();
  }
  // A reference to a missing object must not come to mean one that is added later.
  for (const { objectNumber } of used)
    context.largestObjectNumber = Math.max(context.largestObjectNumber, objectNumber);
}

/** The document has a flat page tree, and pages that share no array or annotation. They may share Resources. */
export async function parse(bytes: Uint8Array): Promise<PDFDocument> {
  const context = await new FileParser(bytes).parseDocument().catch(() => {
    throw damagedFile();
  });
  const { Root, Encrypt } = context.trailerInfo;
  if (context.lookup(Encrypt) instanceof PDFDict) throw new Refusal(REMOVE_PASSWORD);
  const catalog = context.lookup(Root);
  if (!(Root instanceof PDFRef && catalog instanceof PDFDict)) throw damagedFile();
  context.assign(Root, PDFCatalog.fromMapWithContext(catalog.asMap(), context));
  requireWhole(context);
  // `load` takes no parser, so this does what it does next: encryption is settled, and metadata stays as it is.
  const pdf: PDFDocument = Reflect.construct(PDFDocument, [context, true, false]);
  flattenPageTree(pdf);
  return pdf;
}

export function createPdf(): Promise<PDFDocument> {
  return PDFDocument.create({ updateMetadata: false });
}

/** Leaves out whatever nothing refers to. The document can be changed and serialized again. */
export async function serialize(pdf: PDFDocument): Promise<Uint8Array> {
  await pdf.flush();
  const { context } = pdf;
  const { Root, Info, ID } = context.trailerInfo;
  const used = PDFContext.create();
  used.header = context.header;
  used.trailerInfo = { Root, Info, ID };
  used.largestObjectNumber = context.largestObjectNumber;
  for (const ref of walk(context, rootsOf(context))) {
    const object = context.lookup(ref);
    if (object) used.assign(ref, object);
  }
  return new FileWriter(used).serializeToBuffer();
}
