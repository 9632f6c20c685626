import { createHash } from 'node:crypto';

import { performJob } from './nodeEngine';
import { pageTexts, runOn } from './pdfReaders';

/**
 * Saves a plan whose main file is `files.main`. Each of `pages` is an index into that file,
 * or a source with an optional `rotation`, whose `path` is the main file unless it says otherwise.
 */
export async function assembled(files, pages, pageCount = pageTexts(files.main).length) {
  const planPages = pages.map((page, index) => {
    const { rotation = 0, ...source } = typeof page === 'number' ? { pageIndex: page } : page;
    return { id: `page-${index}`, rotation, source: source.blank ? source : { path: 'main', ...source } };
  });
  const plan = { main: { path: 'main', pageCount }, pages: planPages, annotations: [] };
  return (await performJob('compose', { plan, outputPath: 'output' }, files)).written.output;
}

export async function merged(...files) {
  const sources = files.map((_, index) => ({ path: String(index), name: `File ${index + 1}` }));
  return (await performJob('merge', { sources, outputPath: 'output' }, files)).written.output;
}

/** A fingerprint of the pixels that Poppler draws for each of the pages from `first` to `last`, counted from 1. */
export function pagePrints(pdf, first = 1, last = 0) {
  const options = ['-cropbox', '-scale-to', 200, '-f', first, '-l', last].map(String);
  const pictures = runOn(pdf, 'pdftoppm', (path) => [...options, path]).output;
  const prints = [];
  for (let start = 0; start < pictures.length;) {
    const [header, width, height] = /^P6\n(\d+) (\d+)\n255\n/.exec(
      pictures.toString('latin1', start, start + 24),
    );
    const end = start + header.length + width * height * 3;
    prints.push(createHash('sha1').update(pictures.subarray(start, end)).digest('hex'));
    start = end;
  }
  return prints;
}

/** The file's objects as qpdf reads them. `at` follows references, and `pageNumberOf` counts from 1. */
export function objectsOf(pdf) {
  const keys = ['qpdf', 'pages', 'outlines', 'acroform', 'attachments'].map((key) => `--json-key=${key}`);
  const json = JSON.parse(runOn(pdf, 'qpdf', (path) => ['--json', ...keys, path]).output.toString());
  const objects = json.qpdf[1];
  const at = (value) => {
    const object = typeof value === 'string' && objects[`obj:${value}`];
    return object ? (object.value ?? object.stream?.dict) : value;
  };
  const pageRefs = json.pages.map(({ object }) => object);
  return {
    ...json,
    at,
    all: Object.values(objects).map((object) => object.value ?? object.stream?.dict),
    trailer: objects.trailer.value,
    catalog: at(objects.trailer.value['/Root']),
    pageNumberOf: (ref) => pageRefs.indexOf(ref) + 1,
  };
}

/** Gives a function from a link or an outline entry to the number of the page that it leads to, if any. */
function targetFinder({ catalog, at, pageNumberOf }) {
  const named = new Map(Object.entries(at(catalog['/Dests']) ?? {}));
  (function collect(node) {
    at(node?.['/Names'])?.forEach((item, index, items) => index % 2 && named.set(at(items[index - 1]), item));
    at(node?.['/Kids'])?.forEach((kid) => collect(at(kid)));
  })(at(at(catalog['/Names'])?.['/Dests']));
  return (holder) => {
    const action = at(holder['/A']);
    const target = at(holder['/Dest'] ?? (action?.['/S'] === '/GoTo' ? action['/D'] : undefined));
    const destination = typeof target === 'string' ? at(named.get(target)) : target;
    return destination && pageNumberOf((at(destination['/D']) ?? destination)[0]);
  };
}

/** Each outline entry as "title > page number", indented by its depth. */
export function outlineOf(objects) {
  const targetOf = targetFinder(objects);
  const lines = (entries, indent) =>
    entries.flatMap(({ title, object, kids }) => [
      `${indent}${title} > ${targetOf(objects.at(object))}`,
      ...lines(kids, `${indent} `),
    ]);
  return lines(objects.outlines, '');
}

/** For each page, the page numbers that its links lead to. */
export function linksOf(objects) {
  const { pages, at } = objects;
  const targetOf = targetFinder(objects);
  return pages.map(({ object }) =>
    (at(at(object)['/Annots']) ?? []).flatMap((link) => targetOf(at(link)) ?? []),
  );
}

/** Each widget as "page: field name = value". */
export function fieldsOf({ acroform, at }) {
  return acroform.fields.map(
    ({ pageposfrom1, fullname, value }) => `${pageposfrom1}: ${fullname} = ${at(value)}`,
  );
}
