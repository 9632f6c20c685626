import type { PDFDocument, PDFPage } from 'pdf-lib';

import type { TextEditJobs } from '../../protocol';
import { open, serialize } from '../assembly';
import { dictAt, dictsAt, drop, itemsAt, put } from '../assembly/objects';
import { Typefaces } from '../flattening/Typefaces';
import type { Jobs } from '../io';
import { findRun } from './findRun';
import { GlyphReader } from './GlyphReader';
import { lookOf, PLAIN_LOOK } from './looks';
import { PageRewrite } from './PageRewrite';

/** What bears on how a page and its annotations are drawn. */
const KEPT_IN_TRIAL = ['Type', 'Pages', 'AcroForm', 'OCProperties'];

/** Cuts the document down to the page, and a copy of it that has only its annotations. */
function trialOf(pdf: PDFDocument, page: PDFPage): Promise<Uint8Array> {
  const { context, catalog } = pdf;
  for (const other of pdf.getPages()) if (other !== page) context.delete(other.ref);
  // Viewers fill in the background of a field that has no appearance, which PDF.js's canvas does not.
  const filled = context.register(context.stream('0 0 1 1 re f', { Subtype: 'Form', BBox: [0, 0, 1, 1] }));
  for (const field of dictsAt(page.node, 'Annots'))
    if (!dictAt(field, 'AP') && itemsAt(dictAt(field, 'MK'), 'BG').length > 0)
      put(field, 'AP', context.obj({ N: filled }));
  const bare = page.node.clone();
  drop(bare, 'Contents');
  // `parse` has made the page tree flat.
  put(catalog.Pages(), 'Kids', [page.ref, context.register(bare)]);
  put(catalog.Pages(), 'Count', context.obj(2));
  for (const key of catalog.keys()) if (!KEPT_IN_TRIAL.includes(key.decodeText())) catalog.delete(key);
  return serialize(pdf);
}

export const textEditJobs: Jobs<keyof TextEditJobs> = {
  tryTextEdit: async ({ page: { path, pageIndex }, replaced, text, earlier }, io) => {
    const pdf = await open(path, io);
    const page = pdf.getPage(pageIndex);
    const all = await new GlyphReader(io).glyphsOf(page.node);
    // A page that has become a picture keeps its edits, and they can be typed again.
    const found = all.length > 0 ? findRun(all, replaced) : undefined;
    const look = found ? lookOf(found) : (earlier ?? PLAIN_LOOK);
    const { font, width } = await new Typefaces(pdf.context, io).set(text, look.font);
    new PageRewrite(page.node).remove(new Set(found?.glyphs));
    return {
      check: { font, length: width * replaced.fontSize, color: look.color },
      trial: await trialOf(pdf, page),
    };
  },
};
