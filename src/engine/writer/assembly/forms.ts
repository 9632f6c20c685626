import { PDFBool, PDFDict, type PDFDocument, PDFHexString, PDFName, type PDFObject, PDFRef } from 'pdf-lib';

import {
  append,
  byteTextOf,
  dictAt,
  dictsAt,
  drop,
  ensureDict,
  freeName,
  hasName,
  isString,
  itemsAt,
  put,
  stringOfBytes,
  valueAt,
} from './objects';
import { dynamicForm } from './refusals';

const VALUES = ['V', 'DV', 'RV'];

const formOf = (pdf: PDFDocument): PDFDict | undefined => dictAt(pdf.catalog, 'AcroForm');
const isWidget = (annotation: PDFDict): boolean => hasName(annotation, 'Subtype', 'Widget');

/** The widget and the fields above it, nearest first. */
function lineOf(widget: PDFDict): PDFDict[] {
  const line = new Set<PDFDict>();
  for (let node: PDFDict | undefined = widget; node && !line.has(node); node = dictAt(node, 'Parent'))
    line.add(node);
  return [...line];
}

/** For each widget of the page, references to it and to the fields above it, nearest first. */
export function fieldLinesOf(page: PDFDict): PDFRef[][] {
  return itemsAt(page, 'Annots').flatMap((ref) => {
    const annotation = page.context.lookup(ref, PDFDict);
    if (!isWidget(annotation)) return [];
    const parents = lineOf(annotation)
      .slice(0, -1)
      .map((node) => node.get(PDFName.Parent));
    return [[ref, ...parents].filter((item) => item instanceof PDFRef)];
  });
}

export function allFieldsOf(pdf: PDFDocument): Set<PDFDict> {
  const fields = new Set(dictsAt(formOf(pdf), 'Fields'));
  for (const field of fields) for (const kid of dictsAt(field, 'Kids')) fields.add(kid);
  return fields;
}

/** XFA is a second copy of the whole form, with its pages and values, which some viewers show instead. */
export function dropXfa(pdf: PDFDocument): void {
  const form = formOf(pdf);
  if (!valueAt(form, 'XFA')) return;
  if (valueAt(pdf.catalog, 'NeedsRendering') === PDFBool.True) throw dynamicForm();
  drop(form, 'XFA');
}

/** Adds to `gone` the fields that only its widgets showed, and clears the values that only they showed. */
export function pruneFields(keptAnnotations: readonly PDFDict[], gone: Set<PDFObject>): void {
  const keptLines = keptAnnotations.filter(isWidget).map(lineOf);
  const needed = new Set(keptLines.flat());
  const thinned = new Set<PDFDict>();
  for (const widget of [...gone]) {
    if (!(widget instanceof PDFDict && isWidget(widget))) continue;
    for (const field of lineOf(widget).slice(1)) {
      if (!needed.has(field) && dictsAt(field, 'Kids').every((kid) => gone.has(kid))) gone.add(field);
      else thinned.add(field);
    }
  }
  for (const field of thinned)
    for (const key of VALUES) {
      const value = valueAt(field, key);
      if (!value) continue;
      const isShown = keptLines.some((line) => {
        if (line.find((node) => valueAt(node, key)) !== field) return false;
        // Of a group of buttons, only the chosen one shows the value.
        const states = dictAt(dictAt(line[0], 'AP'), 'N');
        return !(value instanceof PDFName) || !states || states.has(value);
      });
      if (!isShown) drop(field, key);
    }
}

/** The fields whose names come first in a full name. */
function outermostNamed(fields: readonly PDFDict[]): Map<PDFDict, string> {
  const named = new Map<PDFDict, string>();
  const waiting = new Set(fields);
  for (const field of waiting) {
    const name = valueAt(field, 'T');
    if (isString(name)) named.set(field, name.decodeText());
    else for (const kid of dictsAt(field, 'Kids')) waiting.add(kid);
  }
  return named;
}

/** Fields of one name share one value, so new fields whose names are taken get others. */
export function addFields(pdf: PDFDocument, roots: readonly PDFRef[]): void {
  if (roots.length === 0) return;
  const form = ensureDict(pdf.catalog, 'AcroForm');
  const taken = new Set(outermostNamed(dictsAt(form, 'Fields')).values());
  const added = outermostNamed(roots.map((ref) => pdf.context.lookup(ref, PDFDict)));
  const addedNames = new Set(added.values());
  for (const [field, name] of added) {
    if (!taken.has(name)) continue;
    const free = freeName(name, (candidate) => taken.has(candidate) || addedNames.has(candidate));
    put(field, 'T', PDFHexString.fromText(free));
  }
  append(form, 'Fields', roots);
}

/** Brings the fields of the source's `pages` into the target, with the defaults and fonts that they are drawn with. */
export function importFields(
  source: PDFDocument,
  pages: readonly PDFDict[],
  target: PDFDocument,
  copy: <Copied extends PDFObject>(object: Copied) => Copied,
): void {
  const { context } = target;
  const lines = pages.flatMap(fieldLinesOf).map((line) => line.map(copy));
  if (lines.length === 0) return;
  const [from, to] = [formOf(source), ensureDict(target.catalog, 'AcroForm')];
  if (valueAt(from, 'NeedAppearances') === PDFBool.True) put(to, 'NeedAppearances', PDFBool.True);

  const roots = [...new Set(lines.map((line) => line.at(-1)!))];
  for (const root of roots.map((ref) => context.lookup(ref, PDFDict))) {
    put(root, 'DA', valueAt(root, 'DA') ?? valueAt(from, 'DA'));
    put(root, 'Q', valueAt(root, 'Q') ?? valueAt(from, 'Q') ?? context.obj(0));
  }

  // The target's fonts may be the very dictionary that its pages use.
  const defaults = dictAt(to, 'DR')?.clone() ?? context.obj({});
  const fonts = dictAt(defaults, 'Font')?.clone() ?? context.obj({});
  put(defaults, 'Font', fonts);
  put(to, 'DR', defaults);
  const newNames = new Map<string, string>();
  function importFont(name: string): string {
    const font = dictAt(dictAt(from, 'DR'), 'Font')?.get(PDFName.of(name));
    if (font && !newNames.has(name)) {
      const free = freeName(name, (candidate) => fonts.has(PDFName.of(candidate)));
      put(fonts, free, copy(font));
      newNames.set(name, free);
    }
    return newNames.get(name) ?? name;
  }
  for (const ref of new Set(lines.flat())) {
    const field = context.lookup(ref, PDFDict);
    const style = byteTextOf(valueAt(field, 'DA'));
    const renamed = style?.replace(
      /\/([^\s/]+)(?=\s+\S+\s+Tf)/g,
      (_, name: string) => `/${importFont(name)}`,
    );
    if (renamed !== undefined) put(field, 'DA', stringOfBytes(renamed));
  }
  addFields(target, roots);
}
