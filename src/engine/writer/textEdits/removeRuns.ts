import type { PDFDocument, PDFObject, PDFPage } from 'pdf-lib';

import type { TextRun } from '@/domain/textRuns';

import { pruneResources } from '../assembly/resources';
import type { JobIo } from '../io';
import { findRun } from './findRun';
import { GlyphReader } from './GlyphReader';
import { PageRewrite } from './PageRewrite';
import { type EditedPage, scrubTags } from './scrubTags';

/** Takes each page's runs out of the document. Refuses if a page has text but one of its runs is not found. */
export async function removeRuns(
  pdf: PDFDocument,
  runsByPage: readonly (readonly [PDFPage, readonly TextRun[]])[],
  io: JobIo,
): Promise<void> {
  const reader = new GlyphReader(io);
  const edited = new Map<PDFObject, EditedPage>();
  for (const [{ node }, runs] of runsByPage) {
    const all = runs.length > 0 ? await reader.glyphsOf(node) : [];
    // A page that has become a picture has no text left to remove.
    if (all.length === 0) continue;
    const rewrite = new PageRewrite(node);
    rewrite.remove(new Set(runs.flatMap((run) => findRun(all, run).glyphs)));
    edited.set(node, { rewrite, oldTexts: runs.map(({ text }) => text) });
  }
  if (edited.size === 0) return;
  scrubTags(pdf, edited);

  // An old form is still listed, and so would be saved. It may stay only where something draws it.
  const retired = [...edited.values()].flatMap(({ rewrite }) => [...rewrite.replacements.keys()]);
  if (retired.length === 0) return;
  const listing = pdf.context.obj({ Resources: { XObject: Object.fromEntries(retired.entries()) } });
  pruneResources(
    pdf,
    pdf.getPages().map(({ node }) => node),
    [listing],
  );
}
