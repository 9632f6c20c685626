import { type PDFDocument, PDFName, type PDFPage } from 'pdf-lib';

import type { Annotation } from '@/domain/annotations';
import { marksOf } from '@/domain/marks';
import type { TextRun } from '@/domain/textRuns';

import { OwnResources, resourcesOf, wrapContent } from '../content';
import type { JobIo } from '../io';
import { removeRuns } from '../textEdits/removeRuns';
import { attachNote } from './attachNote';
import { Painter } from './Painter';

/** Draws the annotations into their pages, which are given by id, and removes the runs that text edits replace. */
export async function flatten(
  pdf: PDFDocument,
  pages: ReadonlyMap<string, PDFPage>,
  annotations: readonly Annotation[],
  io: JobIo,
): Promise<void> {
  const byPage = new Map<PDFPage, Annotation[]>();
  for (const annotation of annotations) {
    const page = pages.get(annotation.pageId);
    if (!page) continue;
    if (!byPage.has(page)) byPage.set(page, []);
    byPage.get(page)?.push(annotation);
  }

  const replacedIn = (onPage: readonly Annotation[]): TextRun[] =>
    onPage.flatMap((annotation) => (annotation.type === 'textEdit' ? annotation.replaced : []));
  await removeRuns(
    pdf,
    [...byPage].map(([page, onPage]) => [page, replacedIn(onPage)]),
    io,
  );

  const painter = new Painter(pdf, io);
  for (const [page, onPage] of byPage) {
    const resources = new OwnResources(resourcesOf(page.node));
    let drawing = '';
    for (const annotation of onPage) {
      for (const mark of marksOf(annotation)) drawing += await painter.paint(mark, resources);
      if (annotation.type === 'note') attachNote(page, annotation);
    }
    page.node.set(PDFName.Resources, resources.dict);
    wrapContent(page.node, '', drawing);
  }
  await painter.finish();
}
