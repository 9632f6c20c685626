import { PDFArray, PDFDict, type PDFDocument, PDFName, PDFNull, type PDFObject, type PDFRef } from 'pdf-lib';

import { type Jump, namedDestinations } from './destinations';
import { allFieldsOf, pruneFields } from './forms';
import { removeEntries } from './keyedTrees';
import { byteTextOf, dictAt, dictsAt, drop, itemsAt, put, rootsOf, valueAt, walk } from './objects';
import { pruneOutline } from './outline';
import { pageAt, pageRefsOf } from './pageTree';
import { pruneResources } from './resources';
import { pruneTags } from './tags';

/** A page's content, and the copies of it that other programs keep beside it. */
const CONTENT = ['Contents', 'Resources', 'Group', 'Thumb', 'PieceInfo', 'Metadata', 'StructParents'];
/** Arrays that may close up. In any other, an item's position has a meaning. */
const LISTS = ['Kids', 'Fields', 'CO', 'Annots', 'Threads'];

function pruneJumps(pdf: PDFDocument, jumps: readonly Jump[], gone: Set<PDFObject>): void {
  const { catalog, context } = pdf;
  const isBroken = (destination: PDFArray | undefined): boolean =>
    gone.has(destination?.lookup(0) ?? PDFNull);
  const broken = jumps.filter(({ destination }) => isBroken(destination));
  for (const entry of pruneOutline(pdf, new Set(broken.map(({ holder }) => holder)))) gone.add(entry);
  // A link stays, without a target, since its border is part of how its page looks.
  for (const { holder, key } of broken) {
    if (key === 'D') gone.add(holder);
    drop(holder, key);
  }

  const named = namedDestinations(pdf);
  const older = dictAt(catalog, 'Dests');
  for (const name of older?.keys() ?? []) if (isBroken(named.get(name.decodeText()))) older?.delete(name);
  const trees = dictAt(catalog, 'Names');
  removeEntries(valueAt(trees, 'Dests'), 'Names', ([key]) => isBroken(named.get(byteTextOf(key) ?? '')));
  removeEntries(valueAt(trees, 'Pages'), 'Names', ([, page]) => gone.has(context.lookup(page) ?? PDFNull));
}

/** An article thread is a ring of beads, each on a page. */
function pruneThreads({ catalog, context }: PDFDocument, gone: Set<PDFObject>): void {
  for (const ref of itemsAt(catalog, 'Threads')) {
    const thread = context.lookup(ref);
    if (!(thread instanceof PDFDict)) continue;
    const beads = new Map<PDFDict, PDFObject | undefined>();
    for (let [from, key] = [thread, 'F']; ; key = 'N') {
      const bead = dictAt(from, key);
      if (!bead || beads.has(bead)) break;
      beads.set(bead, from.get(PDFName.of(key)));
      if (gone.has(valueAt(bead, 'P') ?? PDFNull)) gone.add(bead);
      from = bead;
    }
    const kept = [...beads].filter(([bead]) => !gone.has(bead));
    if (kept.length === 0) gone.add(thread);
    put(thread, 'F', kept[0]?.[1]);
    kept.forEach(([bead], index) => {
      put(bead, 'T', ref);
      put(bead, 'V', kept.at(index - 1)?.[1]);
      put(bead, 'N', kept[(index + 1) % kept.length]?.[1]);
    });
  }
}

/** Cuts every remaining reference to what is gone, wherever it is. Serializing then leaves those objects out. */
function cutReferences({ context }: PDFDocument, gone: ReadonlySet<PDFObject>): void {
  const isGone = (value: PDFObject): boolean => gone.has(context.lookup(value) ?? PDFNull);
  walk(context, rootsOf(context), (container) => {
    if (container instanceof PDFArray) {
      container.asArray().forEach((item, index) => isGone(item) && container.set(index, PDFNull));
      return;
    }
    for (const [key, value] of container.entries()) if (isGone(value)) container.delete(key);
    for (const key of LISTS) {
      const items = itemsAt(container, key);
      const kept = items.filter((item) => !isGone(item));
      if (kept.length < items.length) put(container, key, kept);
    }
  });
}

/**
 * Leaves no trace of the `removed` pages, which have left the page tree, nor of the content of the `blanked`
 * ones, which stay with their annotations. `jumps` were found while all pages were there.
 */
export function erase(
  pdf: PDFDocument,
  removed: readonly PDFRef[],
  blanked: readonly PDFRef[],
  jumps: readonly Jump[],
): void {
  if (removed.length + blanked.length === 0) return;
  const pages = pageRefsOf(pdf).map((ref) => pageAt(pdf, ref));
  const removedPages = removed.map((ref) => pageAt(pdf, ref));
  const emptied = new Set([...removedPages, ...blanked.map((ref) => pageAt(pdf, ref))]);
  const annotations = pages.flatMap((page) => dictsAt(page, 'Annots'));
  const removedAnnotations = removedPages.flatMap((page) => dictsAt(page, 'Annots'));

  const gone = new Set<PDFObject>([...removedPages, ...removedAnnotations]);
  const shown = new Set(annotations);
  for (const field of allFieldsOf(pdf))
    if (!shown.has(field) && gone.has(valueAt(field, 'P') ?? PDFNull)) gone.add(field);
  pruneFields(annotations, gone);
  pruneJumps(pdf, jumps, gone);
  pruneThreads(pdf, gone);
  pruneTags(pdf, emptied, gone);

  const oldContent = [
    ...[...emptied].map((page) => pdf.context.obj({ Resources: page.get(PDFName.Resources) })),
    ...removedAnnotations.flatMap((annotation) => valueAt(annotation, 'AP') ?? []),
  ];
  for (const page of emptied) drop(page, ...CONTENT);
  // Where an authoring program keeps its own copy of the document.
  drop(pdf.catalog, 'PieceInfo');
  cutReferences(pdf, gone);
  pruneResources(pdf, pages, oldContent);
}
