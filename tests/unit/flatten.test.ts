import { PDFDocument, PDFName } from 'pdf-lib';
import { PNG } from 'pngjs';

import { pagesOf } from '@/domain/editPlan';
import { Refusal } from '@/domain/errors';
import { mapPoint, mapRect, viewSize, viewToPage } from '@/domain/pageGeometry';

import { pdfOfContent } from '../support/contentFixtures';
import { performJob } from '../support/nodeEngine';
import { corpusPdfs } from '../support/pdfCorpus';
import { popplerPicture } from '../support/pdfJudges';
import { bytesOf, damageOf, holdsText, pageTexts, runOn } from '../support/pdfReaders';

const RED = '#FF0000';
const placed = (annotation) => ({ id: 'a', pageId: '0', color: RED, createdAt: 0, ...annotation });
const stroke = (pageId = '0') =>
  placed({
    pageId,
    type: 'shape',
    shape: 'line',
    from: { x: 100, y: 300 },
    to: { x: 200, y: 300 },
    strokeWidth: 10,
  });

/** Red in its top left quarter, and transparent black elsewhere. */
const signature = new PNG({ width: 40, height: 40 });
for (let y = 0; y < 20; y++)
  for (let x = 0; x < 20; x++) signature.data.set([255, 0, 0, 255], (y * 40 + x) * 4);

async function saved(bytes, pageCount, annotations) {
  const main = { path: 'in', pageCount };
  const request = { plan: { main, pages: pagesOf(main), annotations }, outputPath: 'out' };
  return (await performJob('compose', request, { in: bytes, signature: PNG.sync.write(signature) })).written
    .out;
}

const colorAt = ({ width, data }, x, y) => [...data.subarray((y * width + x) * 4, (y * width + x) * 4 + 3)];

/** The left, top, right and bottom of the ink within `area`, which has the same form. */
function inkIn(picture, scale, area) {
  const [left, top, right, bottom] = area.map((edge) => edge * scale);
  let bounds = [Infinity, Infinity, -Infinity, -Infinity];
  const { width, data } = picture;
  for (let y = top; y < bottom; y++)
    for (let x = left; x < right; x++) {
      if (data[(y * width + x) * 4 + 1] > 200) continue;
      bounds = [
        Math.min(bounds[0], x),
        Math.min(bounds[1], y),
        Math.max(bounds[2], x + 1),
        Math.max(bounds[3], y + 1),
      ];
    }
  return bounds.map((edge) => edge / scale);
}

test.each([0, 90, 180, 270].flatMap((rotation) => [1, 2.5].map((userUnit) => ({ rotation, userUnit }))))(
  'every annotation is upright and in place on a cropped page turned by $rotation with a unit of $userUnit',
  async ({ rotation, userUnit }) => {
    const geometry = {
      box: { x: 37, y: 61, width: 250 / userUnit, height: 300 / userUnit },
      rotation,
      userUnit,
    };
    const blank = await pdfOfContent([''], ({ pages: [page], set }) => {
      page.setCropBox(...Object.values(geometry.box));
      set(page.node, 'Rotate', rotation);
      set(page.node, 'UserUnit', userUnit);
    });
    // Each annotation has a cell of 80 by 60 points in the page as shown, and is described within that cell.
    const toPage = viewToPage(geometry);
    const cornerOf = (index) => [(index % 3) * 80, Math.floor(index / 3) * 60];
    const kinds = ([left, top]) => {
      const at = (x, y) => mapPoint(toPage, { x: left + x, y: top + y });
      const box = { rect: mapRect(toPage, { x: left + 10, y: top + 10, width: 60, height: 40 }), rotation };
      const [length, ascent, descent, strokeWidth, fontSize] = [60, 21, 7, 2, 25].map(
        (size) => size / userUnit,
      );
      const line = { origin: at(10, 40), angle: (rotation * Math.PI) / 180, length, ascent, descent };
      const shape = (shape, to = at(70, 50)) => ({ type: 'shape', shape, from: at(10, 10), to, strokeWidth });
      const font = { family: 'monospace', isBold: false, isItalic: false };
      return [
        [{ type: 'highlight', lines: [line] }, [10, 19, 70, 47]],
        [{ type: 'underline', lines: [line] }, [9, 43.2, 71, 45.2]],
        [{ type: 'strikeout', lines: [line] }, [9, 32.6, 71, 34.6]],
        [shape('rectangle'), [9, 9, 71, 51]],
        [shape('ellipse'), [9, 9, 71, 51]],
        [shape('line'), [9, 9, 71, 51]],
        [shape('arrow', at(70, 10)), [9, 3.2, 71, 16.8]],
        [{ type: 'ink', points: [at(10, 10), at(30, 45), at(50, 20)], strokeWidth }, [9, 9, 51, 46]],
        [{ type: 'ink', points: [at(20, 30)], strokeWidth: strokeWidth * 4 }, [16, 26, 24, 34]],
        [{ type: 'signature', imagePath: 'signature', ...box }, [10, 10, 40, 30]],
        // Capitals of Courier stand on the baseline, 0.56 of the size high.
        [{ type: 'textEdit', replaced: { ...line, fontSize }, text: 'HHHH', font, length }, [11, 26, 69, 40]],
        [{ type: 'note', text: 'Hello', ...box }, [10.6, 10, 69.4, 50]],
      ];
    };
    const cases = kinds([0, 0]).map((_, index) => kinds(cornerOf(index))[index]);
    const output = await saved(
      blank,
      1,
      cases.map(([annotation]) => placed(annotation)),
    );

    const { width, height } = viewSize(geometry);
    const picture = popplerPicture(output, 1, Math.max(width, height) * 3);
    cases.forEach(([{ type, shape }, expected], index) => {
      const [left, top] = cornerOf(index);
      const found = inkIn(picture, 3, [left, top, left + 80, top + 60]);
      const errors = found.map((edge, side) => Math.abs(edge - [left, top][side % 2] - expected[side]));
      expect([shape ?? type, Math.max(...errors)]).toEqual([
        shape ?? type,
        expect.closeTo(0, -Math.log10(2)),
      ]);
    });
    // The bubble's tail is at its bottom left, and no viewer's icon stands beside it.
    const [left, top] = cornerOf(cases.length - 1);
    expect(inkIn(picture, 3, [left, top + 43, left + 80, top + 60])[2] - left).toBeLessThan(25);
    expect(damageOf(output)).toBe(0);
  },
);

test.each([
  ['leaves a scale and a clip in force', '0.5 0 0 0.5 0 0 cm 0 0 9 9 re W n [1 9] 0 d'],
  ['never restores', '0.5 0 0 0.5 0 0 cm q q 0 0 9 9 re W n q'],
  ['restores too often', 'q Q Q Q 0.5 0 0 0.5 0 0 cm'],
  ['ends inside hidden content', '/OC /Hidden BDC BT'],
  ['ends inside a path', '0 0 m 400 400 l'],
  ['ends inside a string', '0.5 0 0 0.5 0 0 cm BT (cut'],
])('a mark is unharmed by content that %s', async (_, content) => {
  const input = await pdfOfContent([content], ({ pdf, add, set }) => {
    const Hidden = add({ Type: 'OCG' });
    set(pdf.catalog, 'OCProperties', { OCGs: [Hidden], D: { OFF: [Hidden] } });
    return { Properties: { Hidden } };
  });
  const picture = popplerPicture(await saved(input, 1, [stroke()]), 1, 400);
  expect(inkIn(picture, 1, [0, 0, 400, 400])).toEqual([95, 95, 205, 105]);
});

test('a highlight tints the paper and leaves the ink black, on its own page only', async () => {
  const content = '0 0 200 400 re f';
  const input = await pdfOfContent([content, content]);
  const lines = [{ origin: { x: 100, y: 190 }, angle: 0, length: 200, ascent: 20, descent: 0 }];
  const output = await saved(input, 2, [placed({ type: 'highlight', lines, color: '#FFFF00' })]);
  const picture = popplerPicture(output, 1, 400);
  expect([colorAt(picture, 150, 200), colorAt(picture, 250, 200)]).toEqual([
    [0, 0, 0],
    [255, 255, 153],
  ]);
  expect(popplerPicture(output, 2, 100).data.equals(popplerPicture(input, 2, 100).data)).toBe(true);
  const untouched = (await PDFDocument.load(output)).getPage(1).node;
  expect(untouched.Resources().has(PDFName.ExtGState)).toBe(false);
});

test('a signature is stored once, and the page shows through it', async () => {
  const input = await pdfOfContent(['0 0 1 rg 0 0 400 400 re f', '']);
  const sign = (pageId) =>
    placed({
      pageId,
      type: 'signature',
      imagePath: 'signature',
      rotation: 0,
      rect: { x: 0, y: 0, width: 400, height: 400 },
    });
  const output = await saved(input, 2, [sign('0'), sign('1'), sign('1')]);
  const picture = popplerPicture(output, 1, 100);
  expect([colorAt(picture, 25, 25), colorAt(picture, 75, 75)]).toEqual([
    [255, 0, 0],
    [0, 0, 255],
  ]);
  const listing = runOn(output, 'pdfimages', (path) => ['-list', path]).output.toString();
  const objects = listing
    .split('\n')
    .filter((row) => /\d image /.test(row))
    .map((row) => row.trim().split(/\s+/)[10]);
  expect(objects).toEqual(Array(3).fill(objects[0]));
});

test("a note is one Text annotation with its words, beside the page's own", async () => {
  const text = 'Zaplatit (Dvořák) \\ 税 🙂\nsecond line';
  const input = await pdfOfContent([''], ({ pages, add, set }) => {
    set(pages[0].node, 'Annots', [add({ Subtype: 'Link', Rect: [0, 0, 9, 9] })]);
  });
  const rect = { x: 10, y: 20, width: 24, height: 24 };
  const output = await saved(input, 1, [placed({ type: 'note', text, rect, rotation: 0 })]);
  const objects = JSON.parse(runOn(output, 'qpdf', (path) => ['--json', path]).output.toString()).qpdf[1];
  const annotations = Object.values(objects).flatMap(({ value }) => (value?.['/Rect'] ? value : []));
  expect(annotations).toMatchObject([
    { '/Subtype': '/Link' },
    {
      '/Subtype': '/Text',
      '/Contents': `u:${text}`,
      '/Rect': [10, 20, 34, 44],
      '/AP': { '/N': expect.any(String) },
    },
  ]);
});

describe('a text edit', () => {
  const input = pdfOfContent(['BT /F 10 Tf 50 300 Td (900) Tj ET']);
  const edit = (text, x = 50) =>
    placed({
      type: 'textEdit',
      replaced: {
        text: '900',
        origin: { x, y: 300 },
        angle: 0,
        length: 16.68,
        fontSize: 10,
        ascent: 8,
        descent: 2,
      },
      text,
      font: { family: 'serif', isBold: true, isItalic: false },
      length: 0,
    });

  test.each([
    ['Café (5 €) \\', 'Café (5 €) \\', 'Times-Bold'],
    [
      'Cafe\u0301\u00a0o\ufb03ce\tsoft\u00adly\r\nnon\u2011stop\u200b',
      'Café office softly non-stop',
      'Times-Bold',
    ],
    ['Dvor\u030ca\u0301k fits Łódź, Привет', 'Dvořák fits Łódź, Привет', 'LiberationSans-Bold'],
    ['', '', ''],
  ])('of %j is saved as %j', async (typed, expected, fontName) => {
    const output = await saved(await input, 1, [edit(typed)]);
    expect(pageTexts(output)[0].trim()).toBe(expected);
    expect(runOn(output, 'pdffonts', (path) => [path]).output.toString()).toContain(fontName);
    expect([holdsText(output, '(900)'), damageOf(output)]).toEqual([false, 0]);
    expect(output.length).toBeLessThan(20_000);
  });

  test('fails the save when its run is not on the page', async () => {
    await expect(saved(await input, 1, [edit('950', 200)])).rejects.toThrow(Refusal);
  });
});

const editable = corpusPdfs.filter(({ encryption }) => encryption === 'none');

(editable.length > 0 ? test : test.skip)(
  'annotating a corpus PDF harms nothing else in it',
  async () => {
    for (const { file, path, pages } of editable) {
      const note = placed({
        type: 'note',
        text: 'Seen',
        rotation: 0,
        rect: { x: 200, y: 200, width: 24, height: 24 },
      });
      const output = await saved(bytesOf(path), pages, [stroke(), note]);
      const firstPages = (pdf) => runOn(pdf, 'pdftotext', (at) => ['-l', '5', at, '-']).output.toString();
      expect([file, firstPages(output)]).toEqual([file, firstPages(path)]);
      const damage = damageOf(output);
      expect([file, damage === 0 || damage <= damageOf(path)]).toEqual([file, true]);
      if (pages === 1) continue;
      const isUnchanged = popplerPicture(output, 2, 100).data.equals(popplerPicture(path, 2, 100).data);
      expect([file, isUnchanged]).toEqual([file, true]);
    }
  },
  240_000,
);
