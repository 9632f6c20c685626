import { PDFDocument, StandardFonts } from 'pdf-lib';

import { ROOT_ID } from '@/domain/items';
import { writeFile } from '@/platform/fileStore';

import { pageTexts, runOn } from './pdfReaders';

/** A PDF whose pages each say one of `words`. `adjust` gets the document before it is saved. */
export async function wordsPdf(words, { size = [300, 400], adjust = undefined } = {}) {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const word of words) pdf.addPage(size).drawText(word, { x: 30, y: size[1] - 90, size: 40, font });
  adjust?.(pdf);
  return Buffer.from(await pdf.save({ objectsPerTick: Infinity }));
}

export const wordsIn = (pdf) => pageTexts(pdf).map((text) => text.trim());

/** Each page's size in whole points and its rotation, as Poppler reads them. */
export function shapesIn(pdf) {
  const info = runOn(pdf, 'pdfinfo', (path) => ['-l', '9999', path]).output.toString();
  return [...info.matchAll(/size: +([\d.]+) x ([\d.]+).*\nPage +\d+ rot: +(\d+)/g)].map((found) => {
    const [width, height, rotation] = found.slice(1).map((value) => Math.round(Number(value)));
    return { width, height, rotation };
  });
}

/** Adds a `wordsPdf` to a TestLibrary. `facts` go to its record. */
export async function addWordsPdf(home, name, words, facts = {}) {
  const bytes = new Uint8Array(await wordsPdf(words));
  return home.library.addDocument(
    { parentId: ROOT_ID, name, kind: 'pdf', estimatedBytes: 0 },
    async (path) => {
      await writeFile(home.files, path, bytes);
      return { pageCount: words.length, isProtected: false, ...facts };
    },
  );
}

export const boxOn = (pageId) => ({
  id: `box on ${pageId}`,
  pageId,
  type: 'shape',
  shape: 'rectangle',
  from: { x: 100, y: 100 },
  to: { x: 200, y: 200 },
  color: '#FF0000',
  strokeWidth: 20,
  createdAt: 1,
});

export const bookmarkOn = (pageId, label) => ({ id: `bookmark on ${pageId}`, pageId, label, createdAt: 1 });
