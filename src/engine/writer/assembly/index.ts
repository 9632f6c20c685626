import { ParseSpeeds, PDFDocument, type PDFPage } from 'pdf-lib';

import { type EditPlan, hasMainPages } from '@/domain/editPlan';

import type { JobIo } from '../io';

export function parse(bytes: Uint8Array): Promise<PDFDocument> {
  return PDFDocument.load(bytes, { parseSpeed: ParseSpeeds.Fastest, updateMetadata: false });
}

export function createPdf(): Promise<PDFDocument> {
  return PDFDocument.create({ updateMetadata: false });
}

/** Leaves out whatever nothing refers to. The document can be changed and serialized again. */
export function serialize(pdf: PDFDocument): Promise<Uint8Array> {
  return pdf.save({ objectsPerTick: Infinity, updateFieldAppearances: false });
}

/** The main file with the plan's pages, which come back by id, in order. */
export async function assemble(
  plan: Pick<EditPlan, 'main' | 'pages'>,
  io: JobIo,
): Promise<{ pdf: PDFDocument; pages: Map<string, PDFPage> }> {
  if (!hasMainPages(plan)) throw new Error('Not built');
  const pdf = await parse(await io.read(plan.main.path));
  return { pdf, pages: new Map(plan.pages.map(({ id }, index) => [id, pdf.getPage(index)])) };
}
