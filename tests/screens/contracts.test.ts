// The tablet's version of each platform interface, over stand-ins for the native modules.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { PNG } from 'pngjs';
import { Platform } from 'react-native';

import { ROOT_ID } from '@/domain/items';
import { openDatabase } from '@/platform/database';
import { files } from '@/platform/files';
import * as images from '@/platform/images';
import * as picker from '@/platform/picker';
import * as share from '@/platform/share';
import { openLibrary } from '@/services/library';

import { casesOf, CONTRACTS, OFFERED } from '../contracts/cases';
import { disk, diskFiles, File, freshDisk, removeDisk } from '../support/expoFileSystem';
import { heldObjects } from '../support/expoImages';

jest.mock('expo-file-system', () => jest.requireActual('../support/expoFileSystem'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('../support/expoFileSystem'));
jest.mock('expo-image', () => jest.requireActual('../support/expoImages'));
jest.mock('expo-image-manipulator', () => jest.requireActual('../support/expoImages'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock(
  '../../node_modules/expo-sqlite/build/ExpoSQLite',
  () => jest.requireActual('../support/expoSqlite').nativeSqlite,
);
jest.mock('../../node_modules/expo-sqlite/build/SQLiteDevToolsClient', () => ({
  registerDatabaseForDevToolsAsync() {},
}));

/** iOS makes a copy under the file's name. Android gives the address of the person's own file. */
function offer({ name, text }, index) {
  const isIos = Platform.OS === 'ios';
  const directory = join(disk.root, isIos ? 'tmp/app-Inbox' : 'Provider');
  const path = join(directory, isIos ? name : `primary:${index}`);
  mkdirSync(directory, { recursive: true });
  writeFileSync(path, text);
  // Foundation escapes brackets in a path, and Node does not.
  const copy = pathToFileURL(path).href.replace(/[[\]]/g, encodeURIComponent);
  return { name, size: text.length, uri: isIos ? copy : `content://provider/primary%3A${index}` };
}

function received() {
  const file = new File(shareAsync.mock.lastCall[0]);
  return { name: file.name, text: readFileSync(file.path, 'utf8') };
}

beforeEach(() => {
  jest.useFakeTimers({ advanceTimers: 1 });
  freshDisk();
  getDocumentAsync.mockImplementation(async () => ({ canceled: false, assets: OFFERED.map(offer) }));
});
afterEach(() => {
  jest.useRealTimers();
  removeDisk();
});

test.each(casesOf(CONTRACTS).map((each) => [each.title, each]))('%s', async (_title, { run, expected }) => {
  const png = PNG.sync.write(new PNG({ width: 40, height: 20 }));
  const platform = { files, database: await openDatabase(), picker, share, received, images, png };
  expect(await run(platform)).toEqual(expected);

  jest.runOnlyPendingTimers();
  expect(diskFiles().filter((path) => /^(Caches|tmp)\/|\.part$/.test(path))).toEqual([]);
  expect([disk.openHandles, heldObjects.size]).toEqual([0, 0]);
});

test('a cancelled picker gives no files', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await picker.pickFiles()).toEqual([]);
});

test('the library opens through expo-sqlite, and a screen that is made anew gets the same one', async () => {
  const library = await openLibrary();
  expect((await library.createFolder(ROOT_ID, 'Tax', 'indigo')).name).toBe('Tax');
  expect(await openLibrary()).toBe(library);
});
