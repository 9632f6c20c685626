import {
  PDFArray,
  PDFDict,
  type PDFDocument,
  PDFName,
  type PDFObject,
  PDFPageLeaf,
  PDFPageTree,
  PDFRef,
} from 'pdf-lib';

import { copyOf, hasName, itemsAt, put, refTo, valueAt } from './objects';
import { damagedFile } from './refusals';

const INHERITED = ['Resources', 'MediaBox', 'CropBox', 'Rotate'];
const OWN_ARRAYS = ['MediaBox', 'CropBox', 'BleedBox', 'TrimBox', 'ArtBox', 'Contents', 'Annots'];
/** What readers assume for a page without a size. */
const LETTER = [0, 0, 612, 792];

// pdf-lib caches its page list for good, so assembly works on references and asks for PDFPages last.

export function pageRefsOf(pdf: PDFDocument): PDFRef[] {
  return pdf.catalog.Pages().Kids().asArray() as PDFRef[];
}

export function pageAt(pdf: PDFDocument, ref: PDFRef): PDFDict {
  return pdf.context.lookup(ref, PDFDict);
}

export function setPages(pdf: PDFDocument, pages: readonly PDFRef[]): void {
  const { context, catalog } = pdf;
  const tree = PDFPageTree.withContext(context);
  const oldRef = catalog.get(PDFName.of('Pages'));
  // Some files have a lone page where the tree should be.
  const treeRef = oldRef instanceof PDFRef && !pages.includes(oldRef) ? oldRef : context.nextRef();
  context.assign(treeRef, tree);
  put(catalog, 'Pages', treeRef);
  put(tree, 'Kids', [...pages]);
  put(tree, 'Count', context.obj(pages.length));
  for (const ref of pages) put(pageAt(pdf, ref), 'Parent', treeRef);
}

/** Gives the page its own arrays, and its own copy of each annotation that an earlier page has too. */
function unshare(page: PDFDict, seenAnnotations: Set<PDFObject>): void {
  const { context } = page;
  for (const key of OWN_ARRAYS) {
    const value = valueAt(page, key);
    if (value instanceof PDFArray) put(page, key, value.clone());
  }
  if (!page.has(PDFName.Annots)) return;
  const annotations = itemsAt(page, 'Annots').flatMap((item) => {
    const annotation = context.lookup(item);
    if (!(annotation instanceof PDFDict)) return [];
    const isShared = seenAnnotations.has(annotation);
    seenAnnotations.add(annotation);
    return refTo(context, isShared ? copyOf(annotation, context, (ref) => ref) : item);
  });
  put(page, 'Annots', annotations);
}

/** Puts all pages under the root, each with what it inherited. It finds the untyped pages that pdf-lib skips. */
export function flattenPageTree(pdf: PDFDocument): void {
  const { context } = pdf;
  const pages: PDFRef[] = [];
  const seen = new Set<PDFObject>();

  function collect(item: PDFObject | undefined, inherited: readonly (PDFObject | undefined)[]): void {
    const node = context.lookup(item);
    if (!(node instanceof PDFDict)) throw damagedFile();
    const values = INHERITED.map((key, index) =>
      valueAt(node, key) ? node.get(PDFName.of(key)) : inherited[index],
    );
    const isRepeated = seen.has(node);
    seen.add(node);
    if (valueAt(node, 'Kids') && !hasName(node, 'Type', 'Page')) {
      if (isRepeated) throw damagedFile();
      // Written into each page, the Resources of a whole book would be in the file once for each.
      const shared = values.map((value) => (value instanceof PDFDict ? context.register(value) : value));
      for (const kid of itemsAt(node, 'Kids')) collect(kid, shared);
      return;
    }
    const page = PDFPageLeaf.fromMapWithContext(node.asMap(), context);
    put(page, 'Type', PDFName.Page);
    INHERITED.forEach((key, index) => put(page, key, values[index]));
    if (!page.has(PDFName.MediaBox)) put(page, 'MediaBox', context.obj(LETTER));
    unshare(page, seen);
    const ref = item instanceof PDFRef && !isRepeated ? item : context.nextRef();
    context.assign(ref, page);
    seen.add(page);
    pages.push(ref);
  }

  collect(pdf.catalog.get(PDFName.of('Pages')), []);
  if (pages.length === 0) throw damagedFile();
  setPages(pdf, pages);
}
