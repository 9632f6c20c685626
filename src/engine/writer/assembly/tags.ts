import { PDFArray, PDFDict, type PDFDocument, PDFName, PDFNumber, type PDFObject } from 'pdf-lib';

import { removeEntries } from './keyedTrees';
import { dictAt, drop, hasName, numberAt, put, valueAt } from './objects';

/** Where a structure element repeats or describes its content. */
const WORDING = ['ActualText', 'Alt', 'E', 'T', 'AF'];

/**
 * Removes the structure tags of the pages whose content is `emptied`, and of annotations that are `gone`.
 * The removed elements are added to `gone`.
 */
export function pruneTags(pdf: PDFDocument, emptied: ReadonlySet<PDFDict>, gone: Set<PDFObject>): void {
  const { context } = pdf;
  const root = dictAt(pdf.catalog, 'StructTreeRoot');
  if (!root) return;
  const isGone = (object: PDFObject | undefined): boolean => object !== undefined && gone.has(object);
  const seen = new Set<PDFDict>();
  let removals = 0;

  function stays(item: PDFObject, parentPage: PDFDict | undefined): boolean {
    const node = context.lookup(item);
    const page = (node instanceof PDFDict && dictAt(node, 'Pg')) || parentPage;
    const hasContent = !page || !emptied.has(page);
    if (!(node instanceof PDFDict) || node.has(PDFName.of('MCID'))) return hasContent;
    if (hasName(node, 'Type', 'OBJR')) {
      const object = valueAt(node, 'Obj');
      // What is not an annotation is an XObject, and so part of the content.
      return object instanceof PDFDict ? !isGone(object) && !isGone(page) : hasContent;
    }
    if (seen.has(node)) return !gone.has(node);
    seen.add(node);

    const stored = valueAt(node, 'K');
    const kids = stored instanceof PDFArray ? stored.asArray() : stored ? [node.get(PDFName.of('K'))!] : [];
    const removalsBefore = removals;
    const kept = kids.filter((kid) => stays(kid, page));
    removals += kids.length - kept.length;
    if (kept.length < kids.length) put(node, 'K', kept);
    if (removals > removalsBefore) drop(node, ...WORDING);
    if (node === root || kept.length > 0 || (kids.length === 0 && hasContent)) return true;
    gone.add(node);
    return false;
  }
  stays(root, undefined);

  const pageKeys = new Set([...emptied].map((page) => numberAt(page, 'StructParents')));
  removeEntries(
    valueAt(root, 'ParentTree'),
    'Nums',
    ([key, value]) =>
      (key instanceof PDFNumber && pageKeys.has(key.asNumber())) || isGone(context.lookup(value)),
  );
  removeEntries(valueAt(root, 'IDTree'), 'Names', ([, value]) => isGone(context.lookup(value)));
}
