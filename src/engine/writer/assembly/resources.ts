import {
  arrayAsString,
  PDFArray,
  type PDFContext,
  PDFDict,
  type PDFDocument,
  PDFName,
  type PDFObject,
  PDFStream,
} from 'pdf-lib';

import { decoded } from '../content';
import { allFieldsOf } from './forms';
import { dictAt, dictsAt, hasName, isString, rootsOf, valueAt, walk } from './objects';
import { damagedFile } from './refusals';

/** Colour spaces are left alone: they show nothing of a page, and some apply without being named. */
const KINDS = ['XObject', 'Font', 'Pattern', 'Shading', 'ExtGState', 'Properties'];
const SLASH = 0x2f;
const ENDS_NAME = new Set([...'\0\t\n\f\r ()<>[]{}/%'].map((character) => character.charCodeAt(0)));

type Scopes = readonly (PDFDict | undefined)[];

/** The dictionaries that give names to resources, among all that `roots` lead to. */
function listsUnder(context: PDFContext, roots: readonly PDFObject[]): Set<PDFDict> {
  const lists = new Set<PDFDict>();
  walk(context, roots, (holder) => {
    if (!(holder instanceof PDFDict)) return;
    const resources = dictAt(holder, 'Resources') ?? dictAt(holder, 'DR');
    if (resources) for (const list of listsOf(resources)) lists.add(list);
  });
  return lists;
}

function listsOf(resources: PDFDict | undefined): PDFDict[] {
  return KINDS.flatMap((kind) => dictAt(resources, kind) ?? []);
}

function listedIn(lists: ReadonlySet<PDFDict>): (PDFObject | undefined)[] {
  return [...lists].flatMap((list) => list.values().map((value) => list.context.lookup(value)));
}

/** Whatever looks like a name, even inside a string: one too many only keeps a resource. */
function namesIn(content: Uint8Array): Set<PDFName> {
  const names = new Set<PDFName>();
  for (let start = content.indexOf(SLASH); start >= 0;) {
    let end = start + 1;
    while (end < content.length && !ENDS_NAME.has(content[end]!)) end++;
    names.add(PDFName.of(arrayAsString(content.subarray(start + 1, end))));
    start = content.indexOf(SLASH, end);
  }
  return names;
}

/** Takes out of `unused` what the pages and the form draw with. Gives false if some content could not be read. */
function strikeUsed(
  pdf: PDFDocument,
  pages: readonly PDFDict[],
  unused: Set<PDFObject | undefined>,
): boolean {
  const { context } = pdf;
  const namesByStream = new Map<PDFStream, Set<PDFName>>();
  let followed = new Set<PDFObject>();
  let isAllRead = true;

  /** `scopes` are the Resources in force, innermost first. Readers look further out for a name that is missing. */
  function strike(names: Iterable<PDFName>, scopes: Scopes): void {
    for (const kind of KINDS) {
      const lists = scopes.flatMap((resources) => dictAt(resources, kind) ?? []);
      for (const name of lists.length > 0 ? names : []) {
        const resource = lists.find((list) => list.has(name))?.lookup(name);
        unused.delete(resource);
        follow(resource, scopes);
      }
    }
  }

  /** Finds the content in a page, form, pattern, Type 3 font, soft mask or appearance. */
  function follow(stored: PDFObject | undefined, outer: Scopes): void {
    const object = context.lookup(stored);
    if (!object || followed.has(object)) return;
    followed.add(object);
    if (object instanceof PDFArray) return object.asArray().forEach((item) => follow(item, outer));
    const dict = object instanceof PDFStream ? object.dict : object;
    if (!(dict instanceof PDFDict) || hasName(dict, 'Subtype', 'Image')) return;
    const scopes = [dictAt(dict, 'Resources'), ...outer];
    for (const key of ['Contents', 'Annots', 'SMask', 'G']) follow(valueAt(dict, key), scopes);
    const appearances = dictAt(dict, 'AP');
    const states = ['N', 'R', 'D'].map((key) => dictAt(appearances, key));
    for (const group of [dictAt(dict, 'CharProcs'), dictAt(dict, 'MK'), appearances, ...states])
      for (const value of group?.values() ?? []) follow(value, scopes);
    // A shading's stream holds no operators.
    if (!(object instanceof PDFStream) || valueAt(dict, 'ShadingType')) return;
    if (!namesByStream.has(object)) {
      const content = decoded(object);
      isAllRead &&= content !== undefined;
      namesByStream.set(object, namesIn(content ?? new Uint8Array()));
    }
    strike(namesByStream.get(object)!, scopes);
  }

  const form = dictAt(pdf.catalog, 'AcroForm');
  for (const styled of [form, ...allFieldsOf(pdf), ...pages.flatMap((page) => dictsAt(page, 'Annots'))]) {
    const style = valueAt(styled, 'DA');
    if (isString(style)) strike(namesIn(style.asBytes()), [dictAt(styled, 'DR'), dictAt(form, 'DR')]);
  }
  for (const page of pages) {
    if (unused.size === 0) break;
    followed = new Set();
    follow(page, [dictAt(form, 'DR')]);
  }
  return isAllRead;
}

/**
 * Pages often share one list of all of the file's images and fonts. This takes out of every list what the
 * `removed` content listed and none of the `pages` draws. Content is read only until that is settled.
 */
export function pruneResources(
  pdf: PDFDocument,
  pages: readonly PDFDict[],
  removed: readonly PDFObject[],
): void {
  const { context } = pdf;
  const lists = listsUnder(context, rootsOf(context));
  const suspects = new Set(listedIn(listsUnder(context, removed)));
  const unused = new Set(listedIn(lists).filter((resource) => resource && suspects.has(resource)));
  const isAllRead = strikeUsed(pdf, pages, unused);
  if (unused.size === 0) return;
  // Keeping them might leak a removed page, and dropping them might spoil a remaining one.
  if (!isAllRead) throw damagedFile();
  for (const list of lists)
    for (const name of list.keys()) if (unused.has(list.lookup(name))) list.delete(name);
}
