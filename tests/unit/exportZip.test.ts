import { closeSync, mkdtempSync, openSync, readFileSync, rmSync, writeSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { entryBytes } from '@/domain/archivePlan';
import { CHUNK_BYTES } from '@/domain/bytes';

import { runUnzip, unzipped } from '../support/unzip';

// A tablet has Expo's streams and React Native's AbortController, and none of these.
for (const name of [
  'Blob',
  'Response',
  'CompressionStream',
  'DecompressionStream',
  'crypto',
  'navigator',
  'Worker',
])
  delete globalThis[name];
Object.assign(globalThis, jest.requireActual('abort-controller/dist/abort-controller'));
(0, eval)(readFileSync(require.resolve('expo/virtual/streams.js'), 'utf8'));
const { writeZip } = jest.requireActual('@/services/exportZip');

const ZEROS = new Uint8Array(CHUNK_BYTES);
const task = { signal: new AbortController().signal, report() {} };
const file = (path, sizeBytes) => ({
  path,
  item: {
    kind: 'pdf',
    name: path,
    filePath: String(sizeBytes),
    sizeBytes,
    updatedAt: Date.UTC(2024, 4, 5, 12),
  },
});
const folder = (path) => ({ path, item: { kind: 'folder', name: path, updatedAt: 0 } });
/** A file's path is its size. Whole chunks are zeros, and the rest is sevens. */
const files = {
  sizeOf: async (path) => Number(path),
  read: async (_path, _offset, length) => (length === CHUNK_BYTES ? ZEROS : new Uint8Array(length).fill(7)),
};

let directory;
beforeEach(() => (directory = mkdtempSync(join(tmpdir(), 'zip-'))));
afterEach(() => rmSync(directory, { recursive: true }));

/** Long runs of zeros become holes, so gigabytes take no disk. */
async function zipToDisk(entries) {
  const path = join(directory, 'out.zip');
  const descriptor = openSync(path, 'w');
  let size = 0;
  const write = async (chunk) => {
    const isHole = chunk.length > 1000 && Buffer.compare(chunk, ZEROS.subarray(0, chunk.length)) === 0;
    if (!isHole) writeSync(descriptor, chunk, 0, chunk.length, size);
    size += chunk.length;
  };
  await writeZip(files, entries, { write }, task);
  closeSync(descriptor);
  expect(size).toBeLessThanOrEqual(entries.reduce((sum, entry) => sum + entryBytes(entry), 0));
  return path;
}

test("a ZIP is written with only what a tablet's runtime has", async () => {
  const path = await zipToDisk([folder('税/'), folder('税/Empty/'), file('税/é.pdf', CHUNK_BYTES + 3)]);
  const { '税/é.pdf': content, ...folders } = unzipped(readFileSync(path));
  expect(folders).toEqual({ '税/': null, '税/Empty/': null });
  expect(content.equals(Buffer.concat([ZEROS, Buffer.from([7, 7, 7])]))).toBe(true);
  expect(runUnzip('-ZT', path)).toMatch(/ 2024050\d\.\d+ 税\/é\.pdf/);
});

test('a failed write or read rejects with its cause', async () => {
  const fail = async () => Promise.reject(new Error('I/O error'));
  const entries = [file('a.pdf', 3 * CHUNK_BYTES)];
  await expect(writeZip(files, entries, { write: fail }, task)).rejects.toThrow('I/O error');
  await expect(writeZip({ ...files, read: fail }, entries, { write: async () => {} }, task)).rejects.toThrow(
    'I/O error',
  );
});

test('more than 65,535 entries are all counted', async () => {
  const folders = Array.from({ length: 65_540 }, (_, index) => folder(`${index}/`));
  const path = await zipToDisk([...folders, file('last.pdf', 3)]);
  expect(runUnzip('-Zh', path)).toContain('number of entries: 65541');
  expect(runUnzip('-p', path, 'last.pdf')).toBe('\x07\x07\x07');
}, 300_000);

// It checksums 4 GB twice, so it runs on request.
(process.env.LARGE_TESTS ? test : test.skip)(
  'entries past 4 GB are whole',
  async () => {
    const large = [1, 2, 3].map((number) => file(`${number}.pdf`, 1400 * CHUNK_BYTES + number));
    const path = await zipToDisk([...large, folder('Empty/'), file('last.pdf', 3)]);
    expect(runUnzip('-tq', path)).toContain('No errors detected');
    expect(runUnzip('-p', path, 'last.pdf')).toBe('\x07\x07\x07');
  },
  1_800_000,
);
