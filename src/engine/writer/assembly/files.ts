import './tuning';

import { arrayAsString, PDFCatalog, type PDFContext, PDFDict, PDFDocument, PDFNull, PDFRef } from 'pdf-lib';

import { Refusal } from '@/domain/errors';
import { REMOVE_PASSWORD } from '@/domain/pdfLimits';

import type { JobIo } from '../io';
import { FileParser } from './FileParser';
import { FileWriter } from './FileWriter';
import { copyOfContext, invalidObjects, usedObjects } from './packedObjects';
import { flattenPageTree } from './pageTree';
import { damagedFile } from './refusals';

/** Refuses a file that needs an object which pdf-lib could not read. */
function requireWhole(context: PDFContext): void {
  const used = usedObjects(context);
  for (const [ref, object] of invalidObjects(context)) {
    const bytes = new Uint8Array(object.sizeInBytes());
    object.copyBytesInto(bytes, 0);
    if (bytes.length === 0) context.assign(ref, PDFNull);
    else if (used[ref.objectNumber] || arrayAsString(bytes).includes('/ObjStm')) throw damagedFile();
  }
}

/** `load` takes no parser, so this does what it does next: encryption is settled, and metadata stays as it is. */
function documentOf(context: PDFContext): PDFDocument {
  return Reflect.construct(PDFDocument, [context, true, false]);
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
  const pdf = documentOf(context);
  flattenPageTree(pdf);
  return pdf;
}

/** The file that was read ahead. Jobs get copies, so it stays as it was parsed. */
let prepared: { path: string; pdf: PDFDocument } | undefined;

/** Parses the file now, so that later jobs of this worker need not. */
export async function prepare(path: string, io: JobIo): Promise<void> {
  if (prepared?.path === path) return;
  prepared = undefined;
  prepared = { path, pdf: await parse(await io.read(path)) };
}

/** A stored file as `parse` gives it, for the job to change. */
export async function open(path: string, io: JobIo): Promise<PDFDocument> {
  const pdf = prepared?.path === path ? prepared.pdf : await parse(await io.read(path));
  // Also when nothing else has the original, so that a job meets the same document either way.
  return documentOf(copyOfContext(pdf.context));
}

export function createPdf(): Promise<PDFDocument> {
  return PDFDocument.create({ updateMetadata: false });
}

/** Leaves out whatever nothing refers to. The document can be changed and serialized again. */
export async function serialize(pdf: PDFDocument): Promise<Uint8Array> {
  await pdf.flush();
  return new FileWriter(pdf.context).serializeToBuffer();
}
