import { ROOT_ID, TRASH_ID } from '@/domain/items';
import { writeFile } from '@/platform/fileStore';
import { EditSession, hasUnsavedChanges } from '@/services/editing/EditSession';
import { addSignature, deleteSignature, useSignatures } from '@/services/signatures';

import { quadrantPng } from '../support/imageFixtures';
import { nodeEngine } from '../support/nodeEngine';
import { makePdf } from '../support/pdfFixtures';
import { holdsText, pageTexts } from '../support/pdfReaders';
import { quietTask, TestLibrary } from '../support/testLibrary';

jest.mock('@/services/engine', () => jest.requireActual('../support/nodeEngine').nodeEngine);
jest.mock('@/platform/images', () => ({}));

const BOX = { rect: { x: 100, y: 100, width: 80, height: 60 }, rotation: 0 };
const placed = (pageId) => ({ id: `on ${pageId}`, pageId, color: '#FACC15', createdAt: 5 });
const note = (pageId, text) => ({ ...placed(pageId), ...BOX, type: 'note', text });
const signed = (pageId, { imagePath }) => ({ ...placed(pageId), ...BOX, type: 'signature', imagePath });
const adding = (annotation) => (plan) => ({ ...plan, annotations: [...plan.annotations, annotation] });
const reversing = (plan) => ({ ...plan, pages: [...plan.pages].reverse() });
const bookmarking = (pageId, label) => (plan) => ({
  ...plan,
  bookmarks: [{ id: 'b', pageId, label, createdAt: 5 }],
});

let app, original, item, session;

async function openLease(facts = {}) {
  app = await TestLibrary.open();
  nodeEngine.files = app.files;
  original ??= new Uint8Array(await makePdf(3));
  const details = { parentId: ROOT_ID, name: 'Lease.pdf', kind: 'pdf', estimatedBytes: 0 };
  item = await app.library.addDocument(details, async (path) => {
    await writeFile(app.files, path, original);
    return { pageCount: 3, isProtected: false, ...facts };
  });
  session = await EditSession.open(app.library, item.id);
}

async function reopen(id = item.id) {
  await session.close();
  session = await EditSession.open(app.library, id);
}

const storedBytes = async (id = item.id) => app.files.bytesOf((await app.library.document(id)).filePath);
const sheetsIn = (pdf) =>
  pageTexts(pdf)
    .map((text) => /Sheet (\d)/.exec(text)[1])
    .join('');
const directories = () =>
  [...app.files.contents.keys()]
    .map((path) => path.split('/')[0])
    .filter((name) => name !== 'reserve')
    .sort();

async function savedSignature() {
  await addSignature(app.library, new Uint8Array(quadrantPng(8, 6)), { width: 8, height: 6 });
  return useSignatures.getState().signatures.at(-1);
}

async function purge(id) {
  await app.library.move([await app.library.document(id)], TRASH_ID);
  await app.library.emptyTrash();
}

beforeEach(() => openLease());

test('a save keeps the records by their new pages, and updates the size, date and thumbnail', async () => {
  const text = `It's "due"; DROP TABLE annotations — Łódź 🙂`;
  session.apply(adding(note('0', text)));
  session.apply(bookmarking('0', '[1]'));
  session.apply(reversing);
  app.time += 1000;
  await session.save(quietTask());

  const saved = await app.library.document(item.id);
  expect(saved).toEqual(session.state.getState().item);
  expect(saved).toMatchObject({ sizeBytes: (await storedBytes()).length, updatedAt: app.time });
  expect(saved.thumbnailPath).not.toBe(item.thumbnailPath);
  expect(app.library.tree.node(ROOT_ID).totalBytes).toBe(saved.sizeBytes);
  expect(sheetsIn(await storedBytes())).toBe('321');

  await reopen();
  expect(session.plan.annotations).toEqual([{ ...note('2', text), id: expect.any(String) }]);
  expect(session.plan.bookmarks).toMatchObject([{ pageId: '2', label: '[1]' }]);
  expect(directories()).toEqual(['bases', 'documents']);
});

test('an annotation deleted after reopening leaves no trace, and no base', async () => {
  session.apply(adding(note('1', 'PRIVATE-7')));
  await session.save(quietTask());
  expect(holdsText(await storedBytes(), 'PRIVATE-7')).toBe(true);
  await reopen();
  session.apply((plan) => ({ ...plan, annotations: [] }));
  await session.save(quietTask());
  await session.close();
  expect(await storedBytes()).toEqual(original);
  expect(directories()).toEqual(['documents']);
});

test('Undo leads back past a save, and keeps 50 steps', async () => {
  session.apply((plan) => ({ ...plan, pages: plan.pages.slice(1) }));
  await session.save(quietTask());
  expect(hasUnsavedChanges(session.state.getState())).toBe(false);
  session.undo();
  expect(hasUnsavedChanges(session.state.getState())).toBe(true);
  await session.save(quietTask());
  expect(await storedBytes()).toEqual(original);

  for (let step = 0; step < 53; step++) session.apply(adding(note('0', String(step))));
  for (let step = 0; step < 53; step++) session.undo();
  expect(session.plan.annotations).toHaveLength(3);
});

test('a read-only document takes bookmarks and nothing else, and its file stays as it is', async () => {
  await openLease({ isProtected: true });
  expect(() => session.apply(reversing)).toThrow('Remove the password first');
  session.apply(bookmarking('2', 'End'));
  await session.save(quietTask());
  await reopen();
  expect(session.plan.bookmarks).toMatchObject([{ pageId: '2', label: 'End' }]);
  expect(await app.library.document(item.id)).toEqual(item);
});

test('a duplicate has its own records and base, and outlives the original', async () => {
  session.apply(adding(signed('1', await savedSignature())));
  session.apply(bookmarking('1', 'Signed'));
  await session.save(quietTask());
  const copy = await app.library.duplicate(item, quietTask());
  await session.close();
  await deleteSignature(app.library, useSignatures.getState().signatures[0]);
  await purge(item.id);
  expect(directories()).toEqual(['bases', 'documents', 'signatures']);

  await reopen(copy.id);
  expect(session.plan).toMatchObject({
    annotations: [{ ...BOX, pageId: '1' }],
    bookmarks: [{ label: 'Signed' }],
  });
  session.apply(reversing);
  await session.save(quietTask());
  expect(sheetsIn(await storedBytes(copy.id))).toBe('321');

  await session.close();
  await purge(copy.id);
  expect(directories()).toEqual([]);
  expect(await app.library.pageRecordsOf(copy.id)).toEqual({ annotations: [], bookmarks: [] });
});

test.each([
  ['saved', ['bases', 'documents', 'signatures']],
  ['discarded', ['documents']],
])('a signature deleted while it is placed, in work that is then %s', async (outcome, left) => {
  const signature = await savedSignature();
  session.apply(adding(signed('0', signature)));
  await deleteSignature(app.library, signature);
  if (outcome === 'saved') await session.save(quietTask());
  await session.close();
  await app.restart();
  expect(directories()).toEqual(left);
});

test('an eleventh signature is refused and leaves no file', async () => {
  for (let count = 0; count < 10; count++) await savedSignature();
  await expect(savedSignature()).rejects.toThrow('You can keep 10 signatures');
  expect(await app.files.list('signatures')).toHaveLength(10);
});

describe('a save that cannot finish', () => {
  async function expectNothingLost(save, reason) {
    session.apply(adding(note('0', 'Unsaved')));
    const { plan } = session;
    await expect(save()).rejects.toThrow(reason);
    expect(await storedBytes()).toEqual(original);
    expect(directories()).toEqual(['documents']);
    expect(session.plan).toBe(plan);
    expect(hasUnsavedChanges(session.state.getState())).toBe(true);
  }

  test('on a full disk', () => {
    app.files.fill(10 * 1024 * 1024);
    return expectNothingLost(() => session.save(quietTask()), 'Not enough storage');
  });

  test('when it is cancelled', () =>
    expectNothingLost(() => session.save({ signal: AbortSignal.abort(), report() {} }), ''));

  test('when the new file does not have all of the pages', () => {
    jest.spyOn(nodeEngine, 'inspectPdf').mockResolvedValueOnce({ pageCount: 2, isProtected: false });
    return expectNothingLost(() => session.save(quietTask()), 'wrong number of pages');
  });

  test.each([false, true])(
    'leaves the old or the new document whole, whichever write fails (crash: %s)',
    async (crash) => {
      const outcomes = new Set();
      for (let nth = 1; nth === 1 || app.faults.fired; nth++) {
        await openLease();
        session.apply(adding(note('0', 'New')));
        session.apply(reversing);
        app.faults.failWrite(nth, { crash });
        const isSaved = await session.save(quietTask()).then(
          () => true,
          () => false,
        );
        expect(hasUnsavedChanges(session.state.getState())).toBe(!isSaved);
        await app.restart();

        expect(sheetsIn(await storedBytes())).toBe(isSaved ? '321' : '123');
        expect((await app.library.pageRecordsOf(item.id)).annotations).toHaveLength(Number(isSaved));
        expect(directories()).toEqual(isSaved ? ['bases', 'documents'] : ['documents']);
        outcomes.add(isSaved);
      }
      expect(outcomes.size).toBe(2);
    },
  );
});
