import { BoundedCache } from '@/domain/BoundedCache';
import { pagesOf } from '@/domain/editPlan';
import { Cancelled } from '@/domain/errors';
import { patternOf } from '@/domain/textSearch';
import { searchPages } from '@/services/documentSearch';
import { extractText } from '@/services/engine';

import { runAt } from '../support/textRuns';

jest.mock('@/services/engine', () => ({ extractText: jest.fn() }));

let documents = 0;

/** The pages of a new file, each with one line of text. */
function documentOf(texts) {
  extractText.mockReset().mockImplementation(async ({ pageIndex }) => [runAt(texts[pageIndex], 0, 0)]);
  return pagesOf({ path: `${++documents}.pdf`, pageCount: texts.length });
}

async function search(pages, query, edits = [], reports = []) {
  await searchPages(pages, edits, patternOf(query), new AbortController().signal, (each) =>
    reports.push(each),
  );
  return reports.at(-1);
}

const pagesFound = async (...input) => (await search(...input)).hits.map(({ pageNumber }) => pageNumber);

const editOf = (page, oldText, text) => ({
  type: 'textEdit',
  pageId: page.id,
  replaced: runAt(oldText, 0, 0),
  text,
  length: 6 * text.length,
  font: { family: 'monospace' },
});

test('1,000 pages are read once, several at a time, and their results stream in', async () => {
  const pages = documentOf(Array(1000).fill(''));
  let [running, most] = [0, 0];
  extractText.mockImplementation(async () => {
    most = Math.max(most, ++running);
    await new Promise(setImmediate);
    running--;
    return Array.from({ length: 40 }, (_, line) => runAt('the fee', 0, -12 * line));
  });
  const reports = [];
  expect(await search(pages, 'e', [], reports)).toMatchObject({ matchCount: 120_000, pagesSearched: 1000 });
  expect(reports[0]).toMatchObject({ matchCount: 120, pagesSearched: 1 });
  expect(most).toBe(8);
  expect((await search(pages, 'fee')).matchCount).toBe(40_000);
  expect(extractText).toHaveBeenCalledTimes(1000);
});

test('results follow pages that move, go or are filtered', async () => {
  const [rent, gas, tax] = documentOf(['rent', 'gas', 'tax']);
  const filtered = { ...tax, source: { ...tax.source, picture: { path: 'a.jpg' } } };
  const blank = { id: 'blank', source: { blank: {} }, rotation: 0 };
  expect(await pagesFound([rent, gas, tax], 'tax')).toEqual([3]);
  expect(await pagesFound([blank, tax, rent, { ...tax, id: 'copy' }], 'tax')).toEqual([2, 4]);
  expect(await search([rent, gas], 'tax')).toMatchObject({ matchCount: 0, hasText: true });
  expect(await search([filtered, blank], 'tax')).toMatchObject({ matchCount: 0, hasText: false });
  expect(await pagesFound([filtered], 'levy', [editOf(tax, 'tax', 'levy')])).toEqual([1]);
});

test('an edited page has only its new text, and its unedited copy the old', async () => {
  const [page] = documentOf(['Rent 900']);
  const pages = [page, { ...page, id: 'copy' }];
  const edits = [editOf(page, 'Rent 900', 'Rent 950')];
  expect(await pagesFound(pages, '900')).toEqual([1, 2]);
  expect(await pagesFound(pages, '900', edits)).toEqual([2]);
  expect(await pagesFound(pages, '950', edits)).toEqual([1]);
  expect(await pagesFound(pages, '950')).toEqual([]);
});

test('a failure keeps the results before it, and the next search reads what is missing', async () => {
  const pages = documentOf(['tax', 'tax']);
  extractText.mockResolvedValueOnce([runAt('tax', 0, 0)]).mockRejectedValueOnce(new Error('stopped'));
  const reports = [];
  await expect(search(pages, 'tax', [], reports)).rejects.toThrow('stopped');
  expect(reports.at(-1)).toMatchObject({ matchCount: 1, pagesSearched: 1 });
  expect(await pagesFound(pages, 'tax')).toEqual([1, 2]);
  expect(extractText).toHaveBeenCalledTimes(3);
});

test('a cancelled search reads no further and reports no more', async () => {
  const work = new AbortController();
  const report = jest.fn(() => work.abort());
  const pages = documentOf(Array(100).fill('tax'));
  await expect(searchPages(pages, [], patternOf('tax'), work.signal, report)).rejects.toThrow(Cancelled);
  expect(report).toHaveBeenCalledTimes(1);
  expect(extractText).toHaveBeenCalledTimes(9);
});

test('a full cache drops what has been unused the longest', () => {
  const cache = new BoundedCache(4, (value) => value.length);
  cache.set('a', 'aa');
  cache.set('b', 'bb');
  cache.get('a');
  cache.set('c', 'c');
  expect(['a', 'b', 'c'].map((key) => cache.get(key))).toEqual(['aa', undefined, 'c']);
});
