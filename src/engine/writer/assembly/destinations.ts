import { PDFArray, PDFDict, type PDFDocument, PDFName, PDFNumber, type PDFObject } from 'pdf-lib';

import { namesOf } from './keyedTrees';
import { byteTextOf, dictAt, hasName, put, valueAt, walk } from './objects';
import { pageRefsOf } from './pageTree';

/** A place that leads to a page: a link, an outline entry, a GoTo action or the catalog's OpenAction. */
export interface Jump {
  holder: PDFDict;
  key: string;
  /** Its first item is the page. Missing for a name that the file does not define. */
  destination: PDFArray | undefined;
}

/** From both the name tree and the older dictionary. */
export function namedDestinations({ catalog, context }: PDFDocument): Map<string, PDFArray> {
  const older = (dictAt(catalog, 'Dests')?.entries() ?? []).map(([name, value]): [string, PDFObject] => [
    name.decodeText(),
    value,
  ]);
  const destinations = new Map<string, PDFArray>();
  for (const [name, stored] of [...older, ...namesOf(dictAt(dictAt(catalog, 'Names'), 'Dests'))]) {
    const value = context.lookup(stored);
    const destination = value instanceof PDFDict ? valueAt(value, 'D') : value;
    if (destination instanceof PDFArray) destinations.set(name, destination);
  }
  return destinations;
}

/** Every jump of the file. One that gives its page by number is changed to a reference, so that it follows the page. */
export function pinJumps(pdf: PDFDocument): Jump[] {
  const named = namedDestinations(pdf);
  const jumps: Jump[] = [];
  const add = (holder: PDFDict, key: string): void => {
    const value = valueAt(holder, key);
    const destination = value instanceof PDFArray ? value : named.get(byteTextOf(value) ?? '');
    jumps.push({ holder, key, destination });
  };
  if (valueAt(pdf.catalog, 'OpenAction') instanceof PDFArray) add(pdf.catalog, 'OpenAction');
  // Structure tags hold no jumps, and are often most of the file. Outline entries may lead to them too.
  const roots = pdf.catalog
    .entries()
    .flatMap(([key, value]) => (key === PDFName.of('StructTreeRoot') ? [] : value));
  walk(pdf.context, roots, (holder) => {
    if (!(holder instanceof PDFDict)) return;
    if (hasName(holder, 'Type', 'StructElem')) return 'skip';
    if (hasName(holder, 'S', 'GoTo')) add(holder, 'D');
    else if (holder.has(PDFName.of('Dest')) && (valueAt(holder, 'Rect') || valueAt(holder, 'Title')))
      add(holder, 'Dest');
  });

  const pages = pageRefsOf(pdf);
  for (const destination of [...named.values(), ...jumps.map((jump) => jump.destination)]) {
    const number = destination?.get(0);
    const page = number instanceof PDFNumber && pages[number.asNumber()];
    if (page) destination?.set(0, page);
  }
  return jumps;
}

/** Makes the jumps do without names, which may mean something else in another file. */
export function spellOut(jumps: readonly Jump[]): void {
  for (const { holder, key, destination } of jumps)
    if (valueAt(holder, key)) put(holder, key, destination?.clone());
}
