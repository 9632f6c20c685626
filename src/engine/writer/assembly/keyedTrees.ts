import { PDFDict, type PDFObject } from 'pdf-lib';

import { byteTextOf, dictsAt, drop, itemsAt, put, stringOfBytes } from './objects';

/** A name tree keeps its entries under /Names, and a number tree under /Nums. */
type Kind = 'Names' | 'Nums';
export type TreeEntry = [key: PDFObject, value: PDFObject];

export function entriesOf(root: PDFDict | undefined, kind: Kind): TreeEntry[] {
  const entries: TreeEntry[] = [];
  const seen = new Set<PDFDict>();
  function collect(node: PDFDict): void {
    if (seen.has(node)) return;
    seen.add(node);
    const items = itemsAt(node, kind);
    for (let index = 0; index + 1 < items.length; index += 2) {
      const key = node.context.lookup(items[index]);
      if (key) entries.push([key, items[index + 1]!]);
    }
    dictsAt(node, 'Kids').forEach(collect);
  }
  if (root) collect(root);
  return entries;
}

/** The entries must be in the order of their keys. */
export function setEntries(root: PDFDict, kind: Kind, entries: readonly TreeEntry[]): void {
  drop(root, 'Kids', 'Limits');
  put(root, kind, entries.flat());
}

export function removeEntries(
  root: PDFObject | undefined,
  kind: Kind,
  isRemoved: (entry: TreeEntry) => boolean,
): void {
  if (!(root instanceof PDFDict)) return;
  const entries = entriesOf(root, kind);
  const kept = entries.filter((entry) => !isRemoved(entry));
  if (kept.length < entries.length) setEntries(root, kind, kept);
}

/** A name tree by the bytes of its keys. */
export function namesOf(root: PDFDict | undefined): Map<string, PDFObject> {
  return new Map(entriesOf(root, 'Names').map(([key, value]) => [byteTextOf(key) ?? '', value]));
}

export function setNames(root: PDFDict, values: ReadonlyMap<string, PDFObject>): void {
  const entries = [...values.keys()]
    .sort()
    .map((name): TreeEntry => [stringOfBytes(name), values.get(name)!]);
  setEntries(root, 'Names', entries);
}
