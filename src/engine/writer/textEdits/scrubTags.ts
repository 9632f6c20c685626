import { PDFArray, PDFDict, type PDFDocument, PDFNumber, type PDFObject } from 'pdf-lib';

import { dictAt, drop, isString, numberAt, put, valueAt } from '../assembly/objects';
import type { PageRewrite } from './PageRewrite';

export interface EditedPage {
  rewrite: PageRewrite;
  oldTexts: readonly string[];
}

function folded(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\0]/g, '');
}

function scrub(element: PDFDict, { oldTexts }: EditedPage): void {
  // It stands for all of the element's content, whatever its wording.
  drop(element, 'ActualText');
  for (const key of ['Alt', 'E', 'T']) {
    const value = valueAt(element, key);
    const told = isString(value) ? folded(value.decodeText()) : '';
    if (told && oldTexts.map(folded).some((old) => told.includes(old) || old.includes(told)))
      drop(element, key);
  }
}

/** Takes the old text out of the tags that lead to it, and points tags at the changed copies of forms. */
export function scrubTags(pdf: PDFDocument, pages: ReadonlyMap<PDFObject | undefined, EditedPage>): void {
  type Ancestry = { element: PDFDict; parent?: Ancestry };
  const seen = new Set<PDFObject>();
  const waiting: { kid?: PDFObject; page?: PDFObject; parent?: Ancestry }[] = [
    { kid: valueAt(dictAt(pdf.catalog, 'StructTreeRoot'), 'K') },
  ];
  for (let next = waiting.pop(); next; next = waiting.pop()) {
    const kid = pdf.context.lookup(next.kid);
    if (!kid || seen.has(kid)) continue;
    seen.add(kid);
    if (kid instanceof PDFArray) for (const each of kid.asArray()) waiting.push({ ...next, kid: each });
    const element = kid instanceof PDFDict ? kid : undefined;
    const page = valueAt(element, 'Pg') ?? next.page;
    if (element) waiting.push({ kid: valueAt(element, 'K'), page, parent: { element, parent: next.parent } });

    const edited = pages.get(page);
    if (!edited) continue;
    const contentId = kid instanceof PDFNumber ? kid.asNumber() : numberAt(element, 'MCID');
    let isAffected = contentId !== undefined && edited.rewrite.contentIds.has(contentId);
    for (const key of ['Stm', 'Obj']) {
      const form = valueAt(element, key);
      const copy = form && edited.rewrite.replacements.get(form);
      if (element && copy) put(element, key, copy);
      if (copy && key === 'Obj') isAffected = true;
    }
    for (let above = next.parent; isAffected && above; above = above.parent) scrub(above.element, edited);
  }
}
