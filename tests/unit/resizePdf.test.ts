import { Cancelled, Refusal } from '@/domain/errors';
import { MEGABYTE } from '@/domain/format';
import { writeFile } from '@/platform/fileStore';
import { EditSession } from '@/services/editing/EditSession';
import { estimateResize, resizeAsNew, resizeInPlace } from '@/services/resizePdf';

import { quadrantPng } from '../support/imageFixtures';
import { nodeEngine } from '../support/nodeEngine';
import { makePdf } from '../support/pdfFixtures';
import { pictureDifference, popplerPicture } from '../support/pdfJudges';
import { holdsText, pageTexts } from '../support/pdfReaders';
import { shownSizes, splitMargins } from '../support/resizing';
import { quietTask, TestLibrary } from '../support/testLibrary';

jest.mock('@/services/engine', () => jest.requireActual('../support/nodeEngine').nodeEngine);

/** Half of the page's 400 by 600, with 50 to spare above and below. */
const HALF = { paper: { width: 200, height: 400 }, quality: null };
const placed = { pageId: '0', color: '#0000FF', createdAt: 1 };
const STROKE = {
  ...placed,
  id: 'ink',
  type: 'ink',
  strokeWidth: 20,
  points: [
    { x: 40, y: 40 },
    { x: 300, y: 200 },
  ],
};

let store, session, original;

beforeEach(async () => {
  store = await TestLibrary.open();
  nodeEngine.files = store.files;
  original = await makePdf([{ size: [400, 600] }]);
  const { id } = await store.document('Tax/lease.pdf', new Uint8Array(original));
  session = await EditSession.open(store.library, id);
});

const bytesOf = async ({ filePath, sizeBytes } = session.state.getState().item) =>
  Buffer.from(await store.files.read(filePath, 0, sizeBytes));
const storedPaths = () => [...store.files.contents.keys()].sort();
const change = (changes) => session.apply((plan) => ({ ...plan, ...changes(plan) }));

function expectSameLook(output, input) {
  const before = popplerPicture(input, 1, 600);
  const { middle, inkedMarginPixels } = splitMargins(popplerPicture(output, 1, 800), before);
  expect([pictureDifference(middle, before), inkedMarginPixels]).toEqual([null, 0]);
}

test('a new file has the unsaved work, still editable, and the original is untouched', async () => {
  change(({ pages }) => ({
    pages: [
      { ...pages[0], rotation: 90 },
      { ...pages[0], id: 'copy' },
    ],
    annotations: [STROKE],
    bookmarks: [{ id: 'mark', pageId: 'copy', label: 'Here', createdAt: 1 }],
  }));
  const { plan } = session;
  const { bytes: estimate } = await estimateResize(session, HALF, quietTask().signal);
  const added = await resizeAsNew(session, HALF, quietTask());
  await resizeAsNew(session, HALF, quietTask());

  expect(await store.paths()).toEqual([
    'Tax/',
    'Tax/lease resized (2).pdf',
    'Tax/lease resized.pdf',
    'Tax/lease.pdf',
  ]);
  expect(shownSizes(await bytesOf(added))).toEqual([
    [141, 71],
    [71, 141],
  ]);
  expect(Math.abs(estimate / added.sizeBytes - 1)).toBeLessThan(0.25);
  expect((await EditSession.open(store.library, added.id)).plan).toMatchObject({
    annotations: [
      {
        strokeWidth: 10,
        points: [
          { x: 20, y: 70 },
          { x: 150, y: 150 },
        ],
      },
    ],
    bookmarks: [{ pageId: '1', label: 'Here' }],
  });
  expect(session.plan).toBe(plan);
  expect(await bytesOf()).toEqual(original);
  expect(storedPaths().filter((path) => path.startsWith('scratch/'))).toEqual([]);
});

test('an overwrite moves the annotations with the page, and can be undone and redone', async () => {
  change(() => ({ annotations: [STROKE] }));
  await session.save(quietTask());
  const before = await bytesOf();
  await resizeInPlace(session, HALF, quietTask());
  expectSameLook(await bytesOf(), before);

  session.undo();
  await session.save(quietTask());
  expect(shownSizes(await bytesOf())).toEqual(shownSizes(original));
  session.redo();
  await session.save(quietTask());
  await session.close();
  expect(shownSizes(await bytesOf())).toEqual([[71, 141]]);
  expect(storedPaths().map((path) => path.split('/')[0])).toEqual(['bases', 'documents']);
});

test('a text edit made before resizing still removes the old words', async () => {
  const line = { origin: { x: 72, y: 510 }, angle: 0, length: 124.1, ascent: 28.8, descent: 7.2 };
  const replaced = { ...line, text: 'Sheet 1', fontSize: 36, fontFamily: 'sans-serif', isRightToLeft: false };
  const font = { family: 'sans-serif', isBold: false, isItalic: false };
  const edit = { ...placed, id: 'edit', type: 'textEdit', replaced, text: 'Cover', font, length: 96 };
  change(() => ({ annotations: [edit] }));
  await resizeInPlace(session, HALF, quietTask());
  const output = await bytesOf();
  expect(pageTexts(output)[0]).toMatch(/Cover[^]*Line 0/);
  expect([holdsText(original, 'Sheet 1'), holdsText(output, 'Sheet 1')]).toEqual([true, false]);
});

test('a filtered page moves its picture, and can go back to its own content after an overwrite', async () => {
  const withPicture = (picture) =>
    change(({ pages: [page] }) => ({ pages: [{ ...page, source: { ...page.source, picture } }] }));
  await writeFile(store.files, 'scratch/picture.png', new Uint8Array(quadrantPng()));
  withPicture({ path: 'scratch/picture.png', rect: { x: 0, y: 0, width: 400, height: 600 } });
  await session.save(quietTask());
  const filtered = await bytesOf();

  await resizeInPlace(session, HALF, quietTask());
  expectSameLook(await bytesOf(), filtered);
  expect(pageTexts(await bytesOf())).toEqual(['']);

  withPicture(undefined);
  await session.save(quietTask());
  expectSameLook(await bytesOf(), original);
  expect(pageTexts(await bytesOf())[0]).toContain('Sheet 1');
});

describe.each([resizeInPlace, resizeAsNew])('%p changes nothing', (resize) => {
  async function expectNoChange(task, error) {
    const [paths, state] = [storedPaths(), session.state.getState()];
    await expect(resize(session, HALF, task)).rejects.toThrow(error);
    expect(storedPaths()).toEqual(paths);
    expect(session.state.getState()).toBe(state);
    expect(await store.paths()).toEqual(['Tax/', 'Tax/lease.pdf']);
  }

  test.each([0.1, 0.8])('when cancelled at %d of the way', async (point) => {
    change(() => ({ annotations: [STROKE] }));
    const controller = new AbortController();
    const report = (fractionDone) => fractionDone >= point && controller.abort();
    await expectNoChange({ signal: controller.signal, report }, Cancelled);
  });

  test('without free space', async () => {
    jest.spyOn(store.files, 'freeBytes').mockResolvedValue(original.length);
    await expectNoChange(quietTask(), Refusal);
  });

  test('with more than 400 MB to work on', async () => {
    jest.spyOn(store.files, 'sizeOf').mockResolvedValue(401 * MEGABYTE);
    await expectNoChange(quietTask(), 'At most 400 MB');
  });
});
