import { Cancelled } from '@/domain/errors';
import { MEGABYTE } from '@/domain/format';
import { ROOT_ID, TRASH_ID } from '@/domain/items';
import { readOnlyReason } from '@/domain/pdfLimits';
import { EditSession } from '@/services/editing/EditSession';
import { mergeDocuments } from '@/services/mergeDocuments';

import { nodeEngine } from '../support/nodeEngine';
import { addWordsPdf, bookmarkOn, boxOn, wordsIn } from '../support/pageOrder';
import { pictureDifference, popplerPicture } from '../support/pdfJudges';
import { quietTask, TestLibrary } from '../support/testLibrary';

jest.mock('@/services/engine', () => jest.requireActual('../support/nodeEngine').nodeEngine);

let home, a, b, runJob;

async function setUp() {
  home = await TestLibrary.open();
  nodeEngine.files = home.files;
  const marked = (pageId, label) => ({
    records: { annotations: [], bookmarks: [bookmarkOn(pageId, label)] },
  });
  a = await addWordsPdf(home, 'a.pdf', ['A1', 'A2'], marked('1', 'Rent'));
  b = await addWordsPdf(home, 'b.pdf', ['B1', 'B2', 'B3'], marked('2', 'Total'));
}

beforeEach(async () => {
  jest.restoreAllMocks();
  runJob = jest.spyOn(nodeEngine, 'runJob');
  await setUp();
});

const merge = (sources, { name = 'Both', folderId = ROOT_ID, task = quietTask() } = {}) =>
  mergeDocuments(home.library, { documentIds: sources.map(({ id }) => id), folderId, name }, task);
const bytesOf = ({ filePath }) => home.files.bytesOf(filePath);
const claimSize = ({ id }, megabytes) =>
  home.database.query('UPDATE documents SET size_bytes = ? WHERE id = ?', [megabytes * MEGABYTE, id]);

async function expectOnlySources() {
  expect(await home.paths()).toEqual(['a.pdf', 'b.pdf']);
  expect(home.documentFiles()).toEqual([a.filePath, b.filePath].sort());
}

test('the result has the pages and bookmarks in the order given, and the sources stay as they were', async () => {
  const before = [a, b].map((item) => Buffer.from(bytesOf(item)));
  const folder = await home.folder('Tax');
  const merged = await merge([b, a], { folderId: folder.id });
  expect(merged).toMatchObject({ name: 'Both.pdf', parentId: folder.id, source: 'merge', pageCount: 5 });
  expect(wordsIn(bytesOf(merged))).toEqual(['B1', 'B2', 'B3', 'A1', 'A2']);
  expect((await home.library.pageRecordsOf(merged.id)).bookmarks).toMatchObject([
    { pageId: '2', label: 'Total' },
    { pageId: '4', label: 'Rent' },
  ]);
  expect([a, b].map((item) => Buffer.from(bytesOf(item)))).toEqual(before);
  expect((await home.library.pageRecordsOf(a.id)).bookmarks).toMatchObject([{ pageId: '1' }]);
});

test('saved annotations come as part of the page, and not as records', async () => {
  const session = await EditSession.open(home.library, b.id);
  session.apply((plan) => ({ ...plan, annotations: [boxOn('0')] }));
  const unmarked = popplerPicture(bytesOf(b), 1, 200);
  await session.save(quietTask());
  await session.close();
  const merged = await merge([a, b]);
  const page = popplerPicture(bytesOf(merged), 3, 200);
  expect(
    pictureDifference(page, popplerPicture(bytesOf(await home.library.document(b.id)), 1, 200)),
  ).toBeNull();
  expect(pictureDifference(page, unmarked)).not.toBeNull();
  expect((await home.library.pageRecordsOf(merged.id)).annotations).toEqual([]);
});

test('a taken name is numbered', async () => {
  expect((await merge([a, b], { name: '  A.PDF ' })).name).toBe('A (2).PDF');
});

test.each([
  ['Enter a name', () => merge([a, b], { name: ' ' })],
  ['Use at most 150 characters', () => merge([a, b], { name: 'x'.repeat(147) })],
  ['Select 2 or more PDFs', () => merge([a])],
  ['"c.png": Only PDFs can be merged', async () => merge([a, await home.document('c.png')])],
  [
    '"c.pdf": Remove the password first',
    async () => merge([a, await addWordsPdf(home, 'c.pdf', ['C'], { isProtected: true })]),
  ],
  ['has been deleted', () => home.library.move([b], TRASH_ID).then(() => merge([a, b]))],
  ['"b.pdf": The file is missing', () => home.files.remove(b.filePath).then(() => merge([a, b]))],
  ['At most 400 MB', () => claimSize(a, 400).then(() => merge([a, b]))],
])('"%s" is said before any work', async (message, attempt) => {
  await expect(attempt()).rejects.toMatchObject({
    name: 'Refusal',
    message: expect.stringContaining(message),
  });
  expect(runJob).not.toHaveBeenCalled();
});

test('free space is checked before any work', async () => {
  home.files.fill(10 * MEGABYTE + a.sizeBytes);
  await expect(merge([a, b])).rejects.toThrow('Not enough storage');
  expect(runJob).not.toHaveBeenCalled();
  await expectOnlySources();
});

test('a result over 200 MB is kept, and is read-only', async () => {
  await claimSize(a, 250);
  const sizeOf = home.files.sizeOf.bind(home.files);
  const isSource = (path) => path === a.filePath || path === b.filePath;
  jest
    .spyOn(home.files, 'sizeOf')
    .mockImplementation(async (path) => (isSource(path) ? sizeOf(path) : 250 * MEGABYTE));
  expect(readOnlyReason(await merge([a, b]))).toBe('Files over 200 MB are read-only');
});

test('a source in which the writer finds other pages than the viewer is refused by name', async () => {
  const odd = await addWordsPdf(home, 'odd.pdf', ['C1'], { pageCount: 2 });
  await expect(merge([a, odd])).rejects.toThrow('"odd.pdf": The file is damaged');
  expect(home.documentFiles()).toHaveLength(3);
});

test('a result that a second reader counts differently is not kept', async () => {
  jest.spyOn(nodeEngine, 'inspectPdf').mockResolvedValue({ pageCount: 4 });
  await expect(merge([a, b])).rejects.toThrow('wrong number of pages');
  await expectOnlySources();
});

test.each(['while merging', 'after the file is written'])('cancelling %s leaves nothing', async (when) => {
  const controller = new AbortController();
  const cancel = () => controller.abort();
  jest.spyOn(nodeEngine, 'inspectPdf').mockImplementation(async () => (cancel(), { pageCount: 5 }));
  const task = { signal: controller.signal, report: when === 'while merging' ? cancel : () => {} };
  await expect(merge([a, b], { task })).rejects.toBeInstanceOf(Cancelled);
  await expectOnlySources();
});

test.each([false, true])(
  'a failed write at any step leaves all of the merge or none (crash: %s)',
  async (crash) => {
    const outcomes = new Set();
    for (let nth = 1; nth === 1 || home.faults.fired; nth++) {
      await setUp();
      home.faults.failWrite(nth, { crash });
      const merged = await merge([a, b]).catch(() => undefined);
      if (crash) await home.restart();
      outcomes.add(Boolean(merged));
      if (!merged) await expectOnlySources();
      else {
        expect(await home.paths()).toEqual(['Both.pdf', 'a.pdf', 'b.pdf']);
        expect(wordsIn(bytesOf(merged))).toHaveLength(5);
        expect((await home.library.pageRecordsOf(merged.id)).bookmarks).toHaveLength(2);
      }
    }
    expect([...outcomes]).toEqual([false, true]);
  },
);
