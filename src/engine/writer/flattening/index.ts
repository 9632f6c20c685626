import type { PDFDocument, PDFPage } from 'pdf-lib';

import type { Annotation } from '@/domain/annotations';

import type { JobIo } from '../io';

/** Draws the annotations into their pages, which are given by id, and removes the runs that text edits replace. */
export async function flatten(
  pdf: PDFDocument,
  pages: ReadonlyMap<string, PDFPage>,
  annotations: readonly Annotation[],
  io: JobIo,
): Promise<void> {
  if (annotations.length > 0) throw new Error('Not built');
}
