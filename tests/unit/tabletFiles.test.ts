import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { getDocumentAsync } from 'expo-document-picker';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { files } from '@/platform/files';
import { reencodeImage } from '@/platform/images';
import { clearPickedFiles, pickFiles } from '@/platform/picker';

import { disk, diskFiles, freshDisk, removeDisk } from '../support/expoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('../support/expoFileSystem'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('../support/expoFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('react-native', () => ({ Platform: {} }));

const text = (bytes) => Buffer.from(bytes).toString();

function plant(path, content) {
  mkdirSync(dirname(join(disk.root, path)), { recursive: true });
  writeFileSync(join(disk.root, path), content);
  return pathToFileURL(join(disk.root, path)).href;
}

beforeEach(freshDisk);
afterEach(removeDisk);

describe("a tablet's file store", () => {
  test('removes a write that a force quit interrupted', async () => {
    await (await files.create('documents/a')).write(Buffer.from('half'));
    await files.remove('documents/a');
    expect(diskFiles()).toEqual([]);
  });

  test('lets timers and taps in during a long write', async () => {
    const writer = await files.create('documents/a');
    let hasRun = false;
    setTimeout(() => (hasRun = true));
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 1000);
    await writer.write(Buffer.from('a'));
    clock.mockRestore();
    expect(hasRun).toBe(true);
  });
});

describe.each([
  ['ios', 'tmp/app-Inbox/a b.pdf', undefined, []],
  ['android', 'Provider/42', 'content://provider/42', ['Provider/42']],
])('the picker on %s', (os, path, providerUri, personsFiles) => {
  async function pickOne() {
    Platform.OS = os;
    const uri = plant(path, '%PDF-1.7');
    getDocumentAsync.mockResolvedValue({ assets: [{ name: 'a b.pdf', size: 8, uri: providerUri ?? uri }] });
    return (await pickFiles())[0];
  }

  test("reads the file, and removes only the app's copy", async () => {
    const picked = await pickOne();
    const opened = await picked.open();
    expect([opened.size, text(await opened.read(1, 3))]).toEqual([8, 'PDF']);
    picked.discard();
    expect(diskFiles()).toEqual(personsFiles);
  });

  test('has the copies of an interrupted import removed at the next start', async () => {
    await (await pickOne()).open();
    clearPickedFiles();
    expect(diskFiles()).toEqual(personsFiles);
    for (const kept of personsFiles) expect(text(readFileSync(join(disk.root, kept)))).toBe('%PDF-1.7');
  });
});

test('a converted image is decoded downsampled, and leaves no file or bitmap behind', async () => {
  const held = (members = {}) => ({ ...members, release: jest.fn() });
  const decoded = held();
  const rendered = held({ saveAsync: async () => ({ uri: plant('Caches/ImageManipulator/1.jpg', 'jpeg') }) });
  const context = held({ renderAsync: async () => rendered });
  Image.loadAsync.mockResolvedValue(decoded);
  ImageManipulator.manipulate.mockReturnValue(context);
  expect(text(await reencodeImage('file:///a.heic', 480, 'jpeg'))).toBe('jpeg');
  expect(Image.loadAsync).toHaveBeenCalledWith(
    { uri: 'file:///a.heic', cacheKey: expect.any(String) },
    { maxWidth: 480, maxHeight: 480 },
  );
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(decoded);
  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(diskFiles()).toEqual([]);
  for (const object of [decoded, rendered, context]) expect(object.release).toHaveBeenCalledTimes(1);
});
