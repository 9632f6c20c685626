import { PNG } from 'pngjs';

import { Cancelled } from '@/domain/errors';
import { pictureSizeOf } from '@/domain/filters';
import { loadSkia } from '@/platform/skia';
import { EditSession } from '@/services/editing/EditSession';
import * as engine from '@/services/engine';
import { applyFilter } from '@/services/filters';
import { paintPicture } from '@/services/filters/painting';

import { pngOf } from '../support/pngFixtures';
import { quietTask, TestLibrary } from '../support/testLibrary';

jest.mock('@/services/engine', () => ({
  measurePage: jest.fn(),
  renderPageAsJpeg: jest.fn(),
  closePdf() {},
  readAhead: async () => {},
}));
jest.mock('@/platform/skia', () => ({ loadSkia: jest.fn() }));

/** One column for each level of grey, and three more so that a row does not fill its last byte. */
const RAMP = new Uint8Array(
  pngOf({ width: 259, height: 70, colorType: 0, depth: 8, samplesAt: (x, y) => [(x + y) % 256] }),
);
const GRAYSCALE = { name: 'Grayscale', threshold: 128 };
const geometryOf = (width, height) => ({ box: { x: 0, y: 0, width, height }, rotation: 0, userUnit: 1 });

let skia;
beforeAll(async () => {
  const root = '@shopify/react-native-skia/lib/commonjs/skia';
  const canvasKit = await jest.requireActual('canvaskit-wasm/bin/full/canvaskit')();
  skia = {
    ...jest.requireActual(`${root}/types`),
    Skia: jest.requireActual(`${root}/web`).JsiSkApi(canvasKit),
  };
  loadSkia.mockResolvedValue(skia);
});

test.each([0, 1, 128, 254, 255])('at threshold %i exactly the darker levels turn black', (threshold) => {
  const png = PNG.sync.read(Buffer.from(paintPicture(skia, RAMP, { name: 'Black & White', threshold })));
  expect(png).toMatchObject({ width: 259, height: 70, depth: 1 });
  const wanted = PNG.sync.read(Buffer.from(RAMP)).data.map((level) => (level < threshold ? 0 : 255));
  expect(Buffer.compare(png.data, wanted)).toBe(0);
});

test('a page has 200 dpi up to A2, and past that its shape within the limits', () => {
  const sizes = [
    [595.28, 841.89],
    [1190.55, 1683.78],
    [14400, 7200],
    [14400, 3],
  ];
  expect(sizes.map((size) => Object.values(pictureSizeOf(geometryOf(...size))))).toEqual([
    [1654, 2339],
    [3307, 4677],
    [5657, 2828],
    [16000, 3],
  ]);
});

describe('applying a filter', () => {
  let shelf, session;
  const scratch = () => shelf.files.list('scratch');
  const withPages = (count) =>
    session.apply((plan) => ({
      ...plan,
      pages: Array.from({ length: count }, (_, index) => ({ ...plan.pages[0], id: `page ${index}` })),
    }));

  beforeEach(async () => {
    shelf = await TestLibrary.open();
    session = await EditSession.open(shelf.library, (await shelf.document('a.pdf')).id);
    engine.measurePage.mockResolvedValue(geometryOf(595, 842));
    engine.renderPageAsJpeg.mockReset().mockResolvedValue(RAMP);
    withPages(3);
  });

  test('is one step that passes over blank pages, and its pictures go when the document closes', async () => {
    const blank = { id: 'blank', source: { blank: geometryOf(595, 842) }, rotation: 0 };
    session.apply((plan) => ({ ...plan, pages: [...plan.pages, blank] }));
    const before = session.plan;
    await applyFilter(session, before.pages, GRAYSCALE, quietTask());
    expect(session.plan.pages.map(({ source }) => source.picture?.path)).toEqual([
      ...(await scratch()),
      undefined,
    ]);
    session.undo();
    expect(session.plan).toBe(before);
    await session.close();
    expect(await scratch()).toEqual([]);
  });

  test('leaves nothing behind when it is cancelled on the last page, or a page fails', async () => {
    const before = session.plan;
    const work = new AbortController();
    const task = { signal: work.signal, report: (_, detail) => detail === 'Page 3 of 3' && work.abort() };
    await expect(applyFilter(session, before.pages, GRAYSCALE, task)).rejects.toBeInstanceOf(Cancelled);
    engine.renderPageAsJpeg
      .mockResolvedValueOnce(RAMP)
      .mockRejectedValueOnce(new Error('The file is damaged'));
    await expect(applyFilter(session, before.pages, GRAYSCALE, quietTask())).rejects.toThrow('damaged');
    expect(session.plan).toBe(before);
    expect(await scratch()).toEqual([]);
  });

  test('is refused before a page is drawn when the result could not be stored or saved', async () => {
    withPages(1000);
    await expect(applyFilter(session, session.plan.pages, GRAYSCALE, quietTask())).rejects.toThrow(/400 MB/);
    withPages(100);
    shelf.files.fill(30 * 1024 ** 2);
    await expect(applyFilter(session, session.plan.pages, GRAYSCALE, quietTask())).rejects.toThrow(
      'Not enough storage',
    );
    expect(engine.renderPageAsJpeg).not.toHaveBeenCalled();
  });
});
