import { CHUNK_BYTES } from '@/domain/bytes';
import { Refusal } from '@/domain/errors';
import { MEGABYTE } from '@/domain/format';
import { ROOT_ID, TRASH_ID } from '@/domain/items';
import { reencodeImage } from '@/platform/images';
import { inspectPdf } from '@/services/engine';
import { importFiles } from '@/services/importFiles';
import { recoverDocuments } from '@/services/recoverDocuments';

import { heicOutline, jpegOutline, quadrantPng, sourceOf } from '../support/imageFixtures';
import { quietTask, TestLibrary } from '../support/testLibrary';

// The browser tests run the real engine and decoder.
jest.mock('@/services/engine', () => ({ inspectPdf: jest.fn() }));
jest.mock('@/platform/images', () => ({ reencodeImage: jest.fn() }));

/** A file as the picker hands it over. */
function picked(name, content, size = undefined) {
  const bytes = Buffer.from(content);
  return {
    name,
    size: size === undefined ? bytes.length : size,
    open: jest.fn(async () => ({ ...sourceOf(bytes), uri: `picked:///${name}` })),
    discard: jest.fn(),
  };
}

const PDF = '%PDF-1.7 small';
const LONG_PDF = Buffer.concat([Buffer.from(PDF), Buffer.alloc(2.5 * CHUNK_BYTES, 'abcdefg')]);
const CONVERTED = jpegOutline(30, 40);

let home;
const run = (files, task = quietTask()) => importFiles(home.library, ROOT_ID, files, task);
const holds = (item, bytes) => Buffer.compare(home.files.bytesOf(item.filePath), bytes) === 0;

beforeEach(async () => {
  home = await TestLibrary.open();
  inspectPdf.mockImplementation(async (path) => {
    if (Buffer.from(home.files.bytesOf(path)).includes('locked'))
      throw new Refusal('Remove the password first');
    return { pageCount: 3, isProtected: false };
  });
  reencodeImage.mockReset().mockImplementation(async (uri) => {
    if (uri.includes('garbled')) throw new Error('Failed to load an image');
    return new Uint8Array(CONVERTED);
  });
});

describe('import', () => {
  test('stores the good files unchanged, and gives a reason for each of the others', async () => {
    const files = [
      picked('a.pdf', LONG_PDF),
      picked('empty.pdf', ''),
      picked('notes.pdf', 'Dear Sir'),
      picked('A.PDF', PDF, null),
      picked('locked.pdf', `${PDF} locked`),
      picked('cut.png', quadrantPng().subarray(0, 60)),
      picked('garbled.jpg', jpegOutline(8, 8)),
      picked('cloud.pdf', '', 5000),
      picked('map', quadrantPng()),
    ];
    const { imported, skipped } = await run(files);
    expect(imported).toMatchObject([
      { name: 'a.pdf', kind: 'pdf', pageCount: 3, sizeBytes: LONG_PDF.length },
      { name: 'A (2).PDF' },
      { name: 'map.png', kind: 'image', pageCount: null },
    ]);
    expect(holds(imported[0], LONG_PDF)).toBe(true);
    expect(skipped.map(({ name, reason }) => `${name}: ${reason}`)).toEqual([
      'empty.pdf: The file is empty',
      'notes.pdf: Not a PDF, JPEG, PNG or HEIC file',
      'locked.pdf: Remove the password first',
      'cut.png: The image is damaged or incomplete',
      'garbled.jpg: The image is damaged or incomplete',
      expect.stringContaining("cloud.pdf: The file couldn't be read whole"),
    ]);
    expect(await home.files.list('documents')).toHaveLength(3);
    for (const file of files) expect(file.discard).toHaveBeenCalled();
  });

  test('converts a HEIC, keeping every pixel up to 50 megapixels', async () => {
    const { imported } = await run([
      picked('IMG.HEIC', heicOutline(6048, 8064)),
      picked('big', heicOutline(1e4, 1e4)),
    ]);
    expect(imported.map(({ name }) => name)).toEqual(['IMG.jpg', 'big.jpg']);
    expect(holds(imported[0], CONVERTED)).toBe(true);
    expect(reencodeImage.mock.calls.map(([, longSide]) => longSide)).toEqual([8064, 7071]);
  });

  test('refuses what is past a limit before it is copied or decoded', async () => {
    const huge = picked('huge.pdf', PDF, 2048 * MEGABYTE + 1);
    const { skipped } = await run([huge, picked('wide.jpg', jpegOutline(20000, 20000))]);
    expect(skipped.map(({ reason }) => reason)).toEqual([
      'The file is over 2 GB',
      'The image is over 120 megapixels',
    ]);
    expect(huge.open).not.toHaveBeenCalled();
    expect(reencodeImage).not.toHaveBeenCalled();
  });

  test('on a nearly full disk takes only what leaves 10 MB', async () => {
    home.files.fill(11 * MEGABYTE);
    const { skipped } = await run([picked('long.pdf', LONG_PDF), picked('small.pdf', PDF)]);
    expect(skipped).toEqual([{ name: 'long.pdf', reason: expect.stringContaining('Not enough storage') }]);
    expect(await home.paths()).toEqual(['small.pdf']);
  });

  test('cancelled in the middle of a file keeps only those before it', async () => {
    const controller = new AbortController();
    const files = [picked('1.pdf', PDF), picked('2.pdf', LONG_PDF), picked('3.pdf', PDF)];
    const report = (fraction) => fraction > 0.4 && controller.abort();
    expect((await run(files, { signal: controller.signal, report })).skipped).toEqual([]);
    expect(await home.paths()).toEqual(['1.pdf']);
    expect(await home.files.list('documents')).toHaveLength(1);
    expect(files[2].discard).toHaveBeenCalled();
  });

  test.each([false, true])(
    'failing each write in turn leaves the state before or after (crash: %s)',
    async (crash) => {
      let nth = 0;
      do {
        home = await TestLibrary.open();
        home.faults.failWrite(++nth, { crash });
        const { imported, skipped } = await run([picked('a.pdf', LONG_PDF)]);
        await home.restart();
        const stored = await home.library.documentsIn([ROOT_ID]);
        expect([stored.length, skipped.length]).toEqual([imported.length, 1 - imported.length]);
        expect(await home.files.list('documents')).toEqual(stored.map(({ filePath }) => filePath));
        expect(stored.every((item) => holds(item, LONG_PDF))).toBe(true);
      } while (home.faults.fired);
      expect(nth).toBeGreaterThan(6);
    },
  );
});

describe('a lost database', () => {
  async function loseDatabase() {
    home = await TestLibrary.open();
    await home.document('Tax/a.pdf', Buffer.from(PDF));
    await home.document('b.png', quadrantPng());
    await home.document('c.pdf', Buffer.from(`${PDF} locked`));
    await home.start();
  }
  const RECOVERED = ['', 'Recovered 1.pdf', 'Recovered 2.png', 'Recovered 3.pdf'].map(
    (name) => `Recovered/${name}`,
  );

  test('has every file brought back once, wherever the work is interrupted', async () => {
    // The first three writes are the work list's own.
    let nth = 3;
    do {
      await loseDatabase();
      home.faults.failWrite(++nth, { crash: true });
      await recoverDocuments(home.library).catch(() => undefined);
      await home.restart();
      await recoverDocuments(home.library);
      expect(await home.paths()).toEqual(RECOVERED);
      expect(await home.files.list('documents')).toHaveLength(3);
      expect(await home.files.list('recovery')).toEqual([]);
    } while (home.faults.fired);
  });

  test('does not claim the file of an import that is under way on a first start', async () => {
    inspectPdf.mockImplementationOnce(async () => {
      await recoverDocuments(home.library);
      return { pageCount: 1, isProtected: false };
    });
    await run([picked('a.pdf', PDF)]);
    expect(await home.paths()).toEqual(['a.pdf']);
  });

  test('is not suspected on a first or an ordinary start', async () => {
    await recoverDocuments(home.library);
    await home.library.move([await home.document('a.pdf')], TRASH_ID);
    await home.restart();
    await recoverDocuments(home.library);
    expect(await home.paths()).toEqual([]);
  });
});
