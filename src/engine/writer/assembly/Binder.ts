import { PDFDict, type PDFDocument, type PDFObject, type PDFRef } from 'pdf-lib';

import { namedDestinations, pinJumps } from './destinations';
import { dropXfa } from './forms';
import { importPages } from './importing';
import { namesOf, setNames } from './keyedTrees';
import { dictAt, ensureDict, freeName } from './objects';
import { entriesUnder, type OutlineEntry, setOutline } from './outline';
import { setPages } from './pageTree';

/** Joins whole documents, one after another, in an empty one. */
export class Binder {
  private pages: PDFRef[] = [];
  private outline: OutlineEntry[] = [];
  private readonly trees = {
    Dests: new Map<string, PDFObject>(),
    EmbeddedFiles: new Map<string, PDFObject>(),
  };

  constructor(private readonly target: PDFDocument) {}

  /** Gives the source's page count. The source is of no use afterwards. */
  add(source: PDFDocument): number {
    dropXfa(source);
    const { pages, copier } = importPages(source, pinJumps(source), this.target);
    this.pages = this.pages.concat(pages);

    const copyEntry = (entry: OutlineEntry): OutlineEntry => {
      const ref = copier.copy(entry.ref);
      return { ref, dict: this.target.context.lookup(ref, PDFDict), children: entry.children.map(copyEntry) };
    };
    this.outline = this.outline.concat(entriesUnder(dictAt(source.catalog, 'Outlines')).map(copyEntry));

    const addNames = (tree: Map<string, PDFObject>, values: ReadonlyMap<string, PDFObject>): void => {
      for (const [name, value] of values)
        tree.set(
          freeName(name, (each) => tree.has(each)),
          copier.copy(value),
        );
    };
    addNames(this.trees.Dests, namedDestinations(source));
    addNames(this.trees.EmbeddedFiles, namesOf(dictAt(dictAt(source.catalog, 'Names'), 'EmbeddedFiles')));
    return pages.length;
  }

  finish(): void {
    setPages(this.target, this.pages);
    setOutline(this.target, this.outline);
    for (const [key, values] of Object.entries(this.trees))
      if (values.size > 0) setNames(ensureDict(ensureDict(this.target.catalog, 'Names'), key), values);
  }
}
