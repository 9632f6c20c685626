import { PDFDict, type PDFDocument, PDFName, PDFNumber } from 'pdf-lib';

import { entriesOf, setEntries, type TreeEntry } from './keyedTrees';
import { byteTextOf, dictAt, hasName, numberAt, put, valueAt } from './objects';

/** Keeps each page's label, such as "iv", on it. `oldIndexes` has a gap for each new page, which gets its position. */
export function movePageLabels(pdf: PDFDocument, oldIndexes: readonly (number | undefined)[]): void {
  const { catalog, context } = pdf;
  const tree = dictAt(catalog, 'PageLabels');
  const ranges = entriesOf(tree, 'Nums').flatMap(([key, value]) => {
    const style = context.lookup(value);
    if (!(key instanceof PDFNumber && style instanceof PDFDict)) return [];
    return { style, first: key.asNumber(), start: numberAt(style, 'St') ?? 1 };
  });
  const countsPages = ranges.every(
    ({ style, first, start }) =>
      hasName(style, 'S', 'D') && !byteTextOf(valueAt(style, 'P')) && start === first + 1,
  );
  if (!tree || countsPages) return;

  const byPosition = context.obj({ S: PDFName.of('D') });
  const entries: TreeEntry[] = [];
  let previous: { style: PDFDict; number: number } | undefined;
  oldIndexes.forEach((oldIndex, index) => {
    const range = oldIndex === undefined ? undefined : ranges.findLast(({ first }) => first <= oldIndex);
    const style = range?.style ?? byPosition;
    const number = range ? range.start + oldIndex! - range.first : index + 1;
    if (previous?.style !== style || previous.number + 1 !== number) {
      const label = style.clone();
      put(label, 'St', context.obj(number));
      entries.push([context.obj(index), label]);
    }
    previous = { style, number };
  });
  setEntries(tree, 'Nums', entries);
}
