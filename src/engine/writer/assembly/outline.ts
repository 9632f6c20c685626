import { PDFDict, type PDFDocument, PDFName, type PDFObject, type PDFRef } from 'pdf-lib';

import { dictAt, drop, ensureDict, numberAt, put, refTo } from './objects';

export interface OutlineEntry {
  ref: PDFRef;
  dict: PDFDict;
  children: OutlineEntry[];
}

export function entriesUnder(parent: PDFDict | undefined, seen = new Set<PDFObject>()): OutlineEntry[] {
  const entries: OutlineEntry[] = [];
  for (let item = parent?.get(PDFName.of('First')); parent && item;) {
    const dict = parent.context.lookup(item);
    if (!(dict instanceof PDFDict) || seen.has(dict)) break;
    seen.add(dict);
    entries.push({ ref: refTo(parent.context, item), dict, children: entriesUnder(dict, seen) });
    item = dict.get(PDFName.of('Next'));
  }
  return entries;
}

/** Gives the number of entries that show while `parent` is open. */
function link({ ref, dict, children }: OutlineEntry): number {
  let shown = children.length;
  children.forEach((child, index) => {
    put(child.dict, 'Parent', ref);
    put(child.dict, 'Prev', children[index - 1]?.ref);
    put(child.dict, 'Next', children[index + 1]?.ref);
    const isOpen = (numberAt(child.dict, 'Count') ?? 0) > 0;
    const below = link(child);
    put(child.dict, 'Count', below > 0 ? dict.context.obj(isOpen ? below : -below) : undefined);
    if (isOpen) shown += below;
  });
  put(dict, 'First', children[0]?.ref);
  put(dict, 'Last', children.at(-1)?.ref);
  return shown;
}

export function setOutline({ catalog, context }: PDFDocument, children: OutlineEntry[]): void {
  drop(catalog, 'Outlines');
  if (children.length === 0) return;
  const dict = ensureDict(catalog, 'Outlines');
  const ref = refTo(context, catalog.get(PDFName.of('Outlines'))!);
  put(dict, 'Type', PDFName.of('Outlines'));
  put(dict, 'Count', context.obj(link({ ref, dict, children })));
}

/** Removes the entries that lead nowhere now. What remains of their children moves up. */
export function pruneOutline(pdf: PDFDocument, broken: ReadonlySet<PDFObject | undefined>): PDFDict[] {
  const removed: PDFDict[] = [];
  const prune = (entries: OutlineEntry[]): OutlineEntry[] =>
    entries.flatMap((entry) => {
      const { dict } = entry;
      const children = prune(entry.children);
      const isHeading = !dict.has(PDFName.of('Dest')) && !dict.has(PDFName.of('A'));
      const isEmptied = isHeading && entry.children.length > 0 && children.length === 0;
      if (!isEmptied && !broken.has(dict) && !broken.has(dictAt(dict, 'A'))) return { ...entry, children };
      removed.push(dict);
      return children;
    });
  const kept = prune(entriesUnder(dictAt(pdf.catalog, 'Outlines')));
  if (removed.length > 0) setOutline(pdf, kept);
  return removed;
}
