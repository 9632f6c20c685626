import {
  PDFArray,
  PDFCatalog,
  PDFDict,
  type PDFDocument,
  PDFNull,
  type PDFObject,
  PDFPageLeaf,
  PDFPageTree,
  type PDFRef,
  PDFStream,
} from 'pdf-lib';

import { type Jump, spellOut } from './destinations';
import { importFields } from './forms';
import {
  append,
  copyOf,
  dictAt,
  dictsAt,
  drop,
  ensureDict,
  hasName,
  isString,
  itemsAt,
  put,
} from './objects';
import { pageAt, pageRefsOf } from './pageTree';

/** Ties to the source's structure tags, which stay behind. */
const TIES = ['StructParent', 'StructParents', 'SE'];

/** Copies objects into another document with all that they refer to, each only once. */
class Copier {
  private readonly copies = new Map<PDFRef, PDFRef>();
  private readonly pages: Set<PDFRef>;

  constructor(
    private readonly source: PDFDocument,
    private readonly target: PDFDocument,
  ) {
    this.pages = new Set(pageRefsOf(source));
  }

  /** A link may still lead to a page that another program took out of the page tree. */
  private staysBehind(ref: PDFRef): boolean {
    const object = this.source.context.lookup(ref);
    if (object instanceof PDFPageLeaf) return !this.pages.has(ref);
    return !object || object instanceof PDFCatalog || object instanceof PDFPageTree;
  }

  has(object: PDFObject): boolean {
    return this.copies.has(object as PDFRef);
  }

  // pdf-lib's copier recurses, and a long outline is a chain of references that overflows the stack.
  copy = <Copied extends PDFObject>(object: Copied): Copied => {
    const [from, to] = [this.source.context, this.target.context];
    const waiting: PDFRef[] = [];
    const mapRef = (ref: PDFRef): PDFObject => {
      if (!this.copies.has(ref)) {
        if (this.staysBehind(ref)) return PDFNull;
        this.copies.set(ref, to.nextRef());
        waiting.push(ref);
      }
      return this.copies.get(ref)!;
    };
    const result = copyOf(object, to, mapRef);
    for (const ref of waiting) {
      const original = from.lookup(ref)!;
      const dict = original instanceof PDFStream ? original.dict : original;
      if (dict instanceof PDFDict) drop(dict, ...TIES);
      to.assign(this.copies.get(ref)!, copyOf(original, to, mapRef));
    }
    return result as Copied;
  };
}

/** Optional content that the target does not list would always show. */
function importLayers(source: PDFDocument, target: PDFDocument, copier: Copier): void {
  const from = dictAt(source.catalog, 'OCProperties');
  const layers = itemsAt(from, 'OCGs').filter((layer) => copier.has(layer));
  if (layers.length === 0) return;
  const to = ensureDict(target.catalog, 'OCProperties');
  const [fromView, toView] = [dictAt(from, 'D'), ensureDict(to, 'D')];
  const [on, off] = [new Set(itemsAt(fromView, 'ON')), new Set(itemsAt(fromView, 'OFF'))];
  const isOn = (layer: PDFObject): boolean =>
    !off.has(layer) && (on.has(layer) || !hasName(fromView, 'BaseState', 'OFF'));
  append(to, 'OCGs', layers.map(copier.copy));
  append(toView, 'ON', layers.filter(isOn).map(copier.copy));
  append(toView, 'OFF', layers.filter((layer) => !isOn(layer)).map(copier.copy));

  const narrowed = (item: PDFObject): PDFObject[] => {
    const value = source.context.lookup(item);
    if (!(value instanceof PDFArray)) return value instanceof PDFDict && !copier.has(item) ? [] : [item];
    const items = value.asArray().flatMap(narrowed);
    return items.every(isString) ? [] : [source.context.obj(items)];
  };
  for (const key of ['Order', 'RBGroups', 'Locked'])
    append(toView, key, itemsAt(fromView, key).flatMap(narrowed).map(copier.copy));
  for (const usage of dictsAt(fromView, 'AS')) {
    put(usage, 'OCGs', itemsAt(usage, 'OCGs').flatMap(narrowed));
    append(toView, 'AS', [copier.copy(usage)]);
  }
}

/** Copies all of the source's pages, with their fields and layers. They are not yet in the target's page tree. */
export function importPages(
  source: PDFDocument,
  jumps: readonly Jump[],
  target: PDFDocument,
): { pages: PDFRef[]; copier: Copier } {
  spellOut(jumps);
  // The higher PDF version covers both.
  if (String(source.context.header) > String(target.context.header))
    target.context.header = source.context.header;
  const refs = pageRefsOf(source);
  const originals = refs.map((ref) => pageAt(source, ref));
  for (const page of originals) drop(page, 'B', 'DPart');
  const copier = new Copier(source, target);
  const pages = refs.map(copier.copy);
  importFields(source, originals, target, copier.copy);
  importLayers(source, target, copier);
  return { pages, copier };
}
