import { readdirSync, readFileSync } from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { ROOT_ID, TRASH_ID } from '@/domain/items';
import { EditSession } from '@/services/editing/EditSession';
import { loadLibraryView, useLibraryView } from '@/services/libraryView';
import { loadSettings, useSettings } from '@/services/settings';
import { loadSignatures, useSignatures } from '@/services/signatures';

import { nodeEngine } from '../support/nodeEngine';
import { pictureDifference, popplerPicture } from '../support/pdfJudges';
import { pageTexts } from '../support/pdfReaders';
import { quietTask, TestLibrary } from '../support/testLibrary';

// Each folder of tests/fixtures is a library as a release wrote it. They are never edited or written again.

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@/services/engine', () => jest.requireActual('../support/nodeEngine').nodeEngine);

async function openStored(name) {
  const folder = `tests/fixtures/${name}`;
  const app = new TestLibrary();
  for (const directory of readdirSync(`${folder}/files`)) {
    for (const file of readdirSync(`${folder}/files/${directory}`)) {
      const path = `${directory}/${file}`;
      app.files.contents.set(path, new Uint8Array(readFileSync(`${folder}/files/${path}`)));
    }
  }
  const storedFiles = new Map(app.files.contents);
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries(JSON.parse(readFileSync(`${folder}/settings.json`, 'utf8'))));
  await app.start(readFileSync(`${folder}/library.db`));
  await Promise.all([app.library.tidy(), loadSettings(), loadLibraryView(), loadSignatures(app.library)]);
  nodeEngine.files = app.files;
  const [lease] = await app.library.documentsIn([(await app.folder('Contracts')).id]);
  const leaseBytes = async () => app.files.bytesOf((await app.library.document(lease.id)).filePath);
  return { app, storedFiles, leaseBytes, session: await EditSession.open(app.library, lease.id) };
}

describe.each(readdirSync('tests/fixtures'))('%s', (name) => {
  test('opens with all of its folders, documents, files, Trash and settings', async () => {
    const { app, storedFiles } = await openStored(name);
    expect(await app.paths()).toEqual([
      'Contracts/',
      'Contracts/Lease.pdf',
      'Tax/',
      'Tax/2025/',
      'Tax/2026/',
      'Tax/2026/Daňové přiznání.pdf',
      'Tax/2026/Receipt.png',
    ]);
    for (const [path, bytes] of storedFiles) expect(app.files.bytesOf(path)).toEqual(bytes);
    for (const item of await app.library.documentsIn([TRASH_ID, ...app.library.tree.subtreeIds(ROOT_ID)])) {
      const bytes = app.files.bytesOf(item.filePath);
      expect(bytes).toHaveLength(item.sizeBytes);
      if (item.kind === 'pdf') expect(pageTexts(bytes)).toHaveLength(item.pageCount);
    }
    await app.library.restore(await app.library.documentsIn([TRASH_ID]));
    expect(await app.paths()).toContain('Tax/2025/Draft.pdf');

    const tax = await app.folder('Tax');
    expect(tax.color).toBe('green');
    expect(useLibraryView.getState().currentFolderId).toBe(tax.id);
    expect(useSettings.getState()).toMatchObject({
      mirrorLayout: true,
      viewMode: 'list',
      sortOrder: { field: 'date', descending: true },
      sidePanelWidth: 320,
      sidePanelCollapsed: true,
      penWidth: 5,
    });
  });

  test('has a document that looks the same when it is saved again from its records', async () => {
    const { session, leaseBytes } = await openStored(name);
    const before = await leaseBytes();
    session.apply((plan) => ({ ...plan, pages: [...plan.pages].reverse() }));
    await session.save(quietTask());
    const after = await leaseBytes();
    expect(pageTexts(after)).toEqual(pageTexts(before).reverse());
    for (const page of [1, 2, 3])
      expect(
        pictureDifference(popplerPicture(after, 4 - page, 400), popplerPicture(before, page, 400)),
      ).toBeNull();
  });
});

test('library-2 keeps its annotations, its bookmark and its saved signature', async () => {
  const { app, session, leaseBytes } = await openStored('library-2');
  expect(session.plan.annotations).toMatchObject([
    { pageId: '0', type: 'highlight', color: '#FACC15', lines: [{ origin: { x: 72, y: 702 }, length: 120 }] },
    { pageId: '0', type: 'underline' },
    { pageId: '0', type: 'strikeout' },
    { pageId: '0', type: 'note', text: 'Ask about the deposit' },
    { pageId: '1', type: 'shape', shape: 'arrow', to: { x: 200, y: 400 }, strokeWidth: 3 },
    { pageId: '1', type: 'ink', points: { length: 3 } },
    { pageId: '1', type: 'textEdit', replaced: { text: 'Sheet 2' }, text: 'Terms' },
    { pageId: '2', type: 'signature', rect: { x: 100, y: 100, width: 120, height: 90 } },
  ]);
  expect(session.plan.bookmarks).toMatchObject([{ pageId: '2', label: 'Signatures' }]);
  const { signatures } = useSignatures.getState();
  expect(signatures).toMatchObject([{ width: 12, height: 6 }]);
  expect(await app.files.sizeOf(signatures[0].imagePath)).toBeGreaterThan(0);

  session.apply((plan) => ({ ...plan, annotations: [] }));
  await session.save(quietTask());
  expect(pageTexts(await leaseBytes())[1]).toContain('Sheet 2');
});
