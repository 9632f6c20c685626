import { readFileSync } from 'node:fs';

import { shareAsync } from 'expo-sharing';

import { CHUNK_BYTES } from '@/domain/bytes';
import { Cancelled } from '@/domain/errors';
import { MEGABYTE } from '@/domain/format';
import { TRASH_ID } from '@/domain/items';
import { files } from '@/platform/files';
import { KEEP_EXPORT_MS } from '@/platform/outgoingFile';
import { prepareExport } from '@/services/exportItems';

import { disk, diskFiles, File, freshDisk, removeDisk } from '../support/expoFileSystem';
import { quietTask, TestLibrary } from '../support/testLibrary';
import { unzipped } from '../support/unzip';

jest.mock('expo-file-system', () => jest.requireActual('../support/expoFileSystem'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('../support/expoFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

let home;
const temporaryFiles = () => diskFiles().filter((path) => path.startsWith('Caches'));
const textsIn = (zip) =>
  Object.fromEntries(Object.entries(unzipped(zip)).map(([path, bytes]) => [path, bytes && String(bytes)]));

/** What the share sheet's receiver gets. */
async function share(items, task = quietTask()) {
  let received;
  shareAsync.mockImplementation(async (uri, { mimeType }) => {
    const file = new File(uri);
    received = { name: file.name, mimeType, bytes: readFileSync(file.path) };
  });
  const { handOver, missing } = await prepareExport(home.library, items, task);
  await handOver();
  return { ...received, missing };
}

beforeEach(async () => {
  freshDisk();
  jest.useFakeTimers({ advanceTimers: 1, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  home = new TestLibrary();
  home.files = files;
  await home.start();
});
afterEach(() => {
  jest.useRealTimers();
  removeDisk();
});

test.each([
  ['100% [draft] #1 & {2}.pdf', '100% [draft] #1 & {2}.pdf', 'application/pdf'],
  ['what?.JPEG', 'what_.JPEG', 'image/jpeg'],
  [`${'税'.repeat(146)}.png`, `${'税'.repeat(75)}.png`, 'image/png'],
])('one document is shared as its stored bytes (%#)', async (stored, name, mimeType) => {
  const received = await share([await home.document(stored)]);
  expect(received).toEqual({ name, mimeType, bytes: Buffer.from(stored), missing: [] });
});

test('the whole library is one ZIP with its empty folders, and without Trash', async () => {
  for (const path of ['a.pdf', 'Tax/2024/b?.pdf', 'Tax/2024/b*.pdf', '../c.pdf']) await home.document(path);
  await home.folder('A.PDF/Empty');
  await home.library.move([await home.document('Tax/old.pdf')], TRASH_ID);
  const { name, bytes } = await share([await home.folder('')]);
  expect(name).toBe('Library.zip');
  const { 'Library/Tax/2024/b_.pdf': first, 'Library/Tax/2024/b_ (2).pdf': second, ...rest } = textsIn(bytes);
  expect([first, second].sort()).toEqual(['Tax/2024/b*.pdf', 'Tax/2024/b?.pdf']);
  expect(rest).toEqual({
    'Library/': null,
    'Library/_/': null,
    'Library/_/c.pdf': '../c.pdf',
    'Library/A.PDF/': null,
    'Library/A.PDF/Empty/': null,
    'Library/a (2).pdf': 'a.pdf',
    'Library/Tax/': null,
    'Library/Tax/2024/': null,
  });
});

test("a selection does not repeat a selected folder's descendants, and keeps equal names apart", async () => {
  const documents = [
    await home.document('Tax/a.pdf'),
    await home.document('X/b.pdf'),
    await home.document('Y/B.pdf'),
  ];
  const { name, bytes } = await share([...documents, await home.folder('Tax')]);
  const entries = textsIn(bytes);
  expect(name).toBe('3 items.zip');
  expect(Object.keys(entries).filter((path) => path.startsWith('Tax'))).toEqual(['Tax/', 'Tax/a.pdf']);
  expect(Object.values(entries).filter(Boolean).sort()).toEqual(['Tax/a.pdf', 'X/b.pdf', 'Y/B.pdf']);
});

test('a missing file is named, and the rest still get out', async () => {
  const lost = await home.document('Tax/lost.pdf');
  await home.document('Tax/a.pdf');
  await files.remove(lost.filePath);
  const { bytes, missing } = await share([await home.folder('Tax')]);
  expect([textsIn(bytes), missing]).toEqual([{ 'Tax/': null, 'Tax/a.pdf': 'Tax/a.pdf' }, ['Tax/lost.pdf']]);
  await expect(share([lost])).rejects.toThrow('The file of "lost.pdf" is missing');
});

test('a cancelled or refused export leaves no file', async () => {
  const long = await home.document('Tax/long.pdf', new Uint8Array(4 * CHUNK_BYTES));
  const tax = await home.folder('Tax');
  const controller = new AbortController();
  const report = (fraction) => fraction > 0.2 && controller.abort();
  await expect(share([tax], { signal: controller.signal, report })).rejects.toThrow(Cancelled);
  disk.freeBytes = 13 * MEGABYTE;
  for (const item of [tax, long]) await expect(share([item])).rejects.toThrow('Not enough storage');
  expect([temporaryFiles(), disk.openHandles]).toEqual([[], 0]);
});

test('the file outlives the share sheet, for a receiver that reads it later', async () => {
  const item = await home.document('a.pdf');
  await share([item]);
  expect(temporaryFiles()).toHaveLength(1);
  jest.advanceTimersByTime(KEEP_EXPORT_MS);
  expect(temporaryFiles()).toEqual([]);
});
