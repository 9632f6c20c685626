import { PDFDocument, PDFName } from 'pdf-lib';

import { runOn } from './pdfReaders';

export const standardFont = (BaseFont, more = {}) => ({ Type: 'Font', Subtype: 'Type1', BaseFont, ...more });

/**
 * A PDF of 400 by 400 pages that share one resource dictionary, in which /F is Helvetica.
 * Each page is a content stream, or a list of them. Pages with equal content share the stream.
 * `furnish` gets the document and its parts, and may give more resources.
 */
export async function pdfOfContent(contents, furnish = () => ({})) {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  const add = (object) => context.register(context.obj(object));
  const stream = (content, dict = {}) => context.register(context.flateStream(content, dict));
  const form = (content, dict = {}) => stream(content, { Subtype: 'Form', BBox: [0, 0, 400, 400], ...dict });
  const set = (dict, key, value) => dict.set(PDFName.of(key), context.obj(value));
  const pages = contents.map(() => pdf.addPage([400, 400]));
  const more = furnish({ pdf, pages, add, stream, form, set });
  const resources = add({ ...more, Font: { F: add(standardFont('Helvetica')), ...more?.Font } });
  const streams = new Map(contents.flat().map((content) => [content, stream(content)]));
  pages.forEach(({ node }, index) => {
    set(node, 'Resources', resources);
    set(
      node,
      'Contents',
      [contents[index]].flat().map((content) => streams.get(content)),
    );
  });
  return Buffer.from(await pdf.save());
}

/** Poppler's words on a page, each with its box in the page as shown. */
export function wordsOn(pdf, pageNumber = 1) {
  const range = ['-f', `${pageNumber}`, '-l', `${pageNumber}`];
  const listing = runOn(pdf, 'pdftotext', (path) => ['-bbox', ...range, path, '-']).output.toString();
  const word = /<word xMin="(.*?)" yMin="(.*?)" xMax="(.*?)" yMax="(.*?)">(.*?)<\/word>/gs;
  return [...listing.matchAll(word)].map((match) => ({ text: match[5], box: match.slice(1, 5).map(Number) }));
}

/** Those of `words` that `others` does not have in the same place. */
export function wordsMissing(words, others) {
  const isNear = (first, second) => first.every((edge, index) => Math.abs(edge - second[index]) < 0.05);
  return words.filter(
    ({ text, box }) => !others.some((other) => other.text === text && isNear(box, other.box)),
  );
}
