import { execFileSync } from 'node:child_process';

import { PNG } from 'pngjs';

import { expect, test } from '../support/app';
import { exported, leave, save } from '../support/editing';
import {
  applyChosenFilter,
  chooseFilter,
  colourAt,
  expectSwatches,
  PAGE_TEXT,
  swatchError,
  SWATCHES,
  swatchPdf,
} from '../support/filters';
import { corpusPdfs } from '../support/pdfCorpus';
import { makePdf, pdfFile } from '../support/pdfFixtures';
import { pictureDifference, popplerPicture } from '../support/pdfJudges';
import { damageOf, holdsText, pageTexts, runOn, structureOf } from '../support/pdfReaders';
import { Viewer } from '../support/pdfViewer';
import { storedFiles } from '../support/transfers';

const grays = (...levels) => levels.map((level) => [level, level, level]);
const GRAYSCALE = grays(88, 88, 100, 160);
const BLACK_AND_WHITE = grays(0, 0, 0, 255);
const ENHANCED = [[214, 22, 22], [22, 82, 214], ...grays(94, 166)];

const outputOf = (pdf, program, ...options) =>
  runOn(pdf, program, (path) => [...options, path]).output.toString();
/** Width, height, bits and dpi of each image. */
const imagesIn = (pdf) =>
  outputOf(pdf, 'pdfimages', '-list')
    .trim()
    .split('\n')
    .slice(2)
    .map((line) => [3, 4, 7, 12].map((column) => Number(line.trim().split(/ +/)[column])));
const boxesOf = (pdf) => outputOf(pdf, 'pdfinfo', '-box', '-l', '99').match(/^Page .*/gm);

async function expectOnScreen(view, swatches, rotation = 0) {
  await expect
    .poll(async () => swatchError(PNG.sync.read(await view.screenshot()), swatches, rotation))
    .toBeLessThan(8);
}

test('each filter shows in the preview, in the editor and in the file, on turned and offset pages', async ({
  app,
  page,
}) => {
  const wasm = [];
  page.on('request', (request) => request.url().includes('canvaskit') && wasm.push(request.url()));
  const rotations = [90, 0, 270, 180];
  const original = await swatchPdf(
    rotations.map((rotation, index) => ({ rotation, origin: [index * 20, 30] })),
  );
  const viewer = await Viewer.open(app, pdfFile('swatches.pdf', original));
  expect(wasm).toEqual([]);

  const preview = page.getByRole('img', { name: /^Preview of page/ });
  await chooseFilter(app, 'Enhance', 'All pages');
  await expect(page.getByText(/The pages become pictures/)).toBeVisible();
  await expect(page.getByText(/limited to 16 megapixels/)).toBeVisible();
  await expectOnScreen(preview, ENHANCED, 90);
  await applyChosenFilter(app);
  await chooseFilter(app, 'Grayscale');
  await expectOnScreen(preview, GRAYSCALE, 90);
  await applyChosenFilter(app);
  await app.button('Fit page').tap();
  await expectOnScreen(viewer.sheet(1), GRAYSCALE, 90);
  await app.button('Undo').tap();
  await expectOnScreen(viewer.sheet(1), ENHANCED, 90);
  await app.button('Redo').tap();
  await save(app);
  await leave(app);

  const pdf = await exported(app, 'swatches.pdf');
  rotations.forEach((rotation, index) =>
    expectSwatches(pdf, index + 1, index === 0 ? GRAYSCALE : ENHANCED, rotation),
  );
  expect(imagesIn(pdf)).toEqual(Array(4).fill([833, 556, 8, 200]));
  expect(boxesOf(pdf)).toEqual(boxesOf(original));
  expect(outputOf(pdf, 'pdfinfo', '-url').match(/example\.com\/kept/g)).toHaveLength(4);
  expect([holdsText(original, PAGE_TEXT), holdsText(pdf, PAGE_TEXT), damageOf(pdf)]).toEqual([
    true,
    false,
    0,
  ]);
  expect(await storedFiles(page, 'scratch')).toEqual([]);
});

test('Black & White follows the threshold, has one bit a pixel, and caps a poster', async ({ app, page }) => {
  const viewer = await Viewer.open(app, pdfFile('swatches.pdf', await swatchPdf([{}])));
  const preview = page.getByRole('img', { name: 'Preview of page 1' });
  const slider = page.getByRole('slider', { name: 'Threshold' });
  await chooseFilter(app, 'Black & White');
  await expect(slider).toHaveAttribute('aria-valuenow', '128');
  await expectOnScreen(preview, BLACK_AND_WHITE);
  const { x, y, width, height } = await slider.boundingBox();
  await app.finger.swipe({ x: x + width / 2, y: y + height / 2 }, { x: x + width - 1, y: y + height / 2 });
  await expect(slider).toHaveAttribute('aria-valuenow', '255');
  await expectOnScreen(preview, grays(0, 0, 0, 0));
  await slider.press('Home');
  await expectOnScreen(preview, grays(255, 255, 255, 255));
  for (let step = 0; step < 10; step++) await slider.press('PageUp');
  await applyChosenFilter(app);
  await expectOnScreen(viewer.sheet(1), grays(0, 0, 255, 255));
  await save(app);
  await leave(app);
  const pdf = await exported(app, 'swatches.pdf');
  expectSwatches(pdf, 1, grays(0, 0, 255, 255));
  expect(imagesIn(pdf)).toEqual([[833, 556, 1, 200]]);
  expect(pdf.length).toBeLessThan(5000);

  await Viewer.open(app, pdfFile('poster.pdf', await makePdf([{ size: [1000, 1000], userUnit: 4 }])));
  await chooseFilter(app, 'Black & White');
  await applyChosenFilter(app);
  await save(app);
  await leave(app);
  expect(imagesIn(await exported(app, 'poster.pdf'))[0].slice(0, 3)).toEqual([4000, 4000, 1]);
});

test('Original brings the text back after a Save, and says when there is nothing to take off', async ({
  app,
  page,
}) => {
  await Viewer.open(app, pdfFile('swatches.pdf', await swatchPdf([{}, {}])));
  await chooseFilter(app, 'Original');
  await expect(page.getByText(/This page has no filter to take off/)).toBeVisible();
  await expect(app.button('Apply')).toBeDisabled();
  for (const name of ['Grayscale', 'All pages']) await page.getByRole('radio', { name }).tap();
  await applyChosenFilter(app);
  await save(app);
  await chooseFilter(app, 'Original');
  await applyChosenFilter(app);
  await save(app);
  await leave(app);

  const pdf = await exported(app, 'swatches.pdf');
  expect(pageTexts(pdf).map((text) => text.trim())).toEqual([PAGE_TEXT, '']);
  expectSwatches(pdf, 1, SWATCHES);
  expectSwatches(pdf, 2, GRAYSCALE);
});

test('Cancel leaves no picture and no change', async ({ app, page }) => {
  await Viewer.open(app, pdfFile('long.pdf', await makePdf(60)));
  await chooseFilter(app, 'Grayscale', 'All pages');
  await app.button('Apply').tap();
  await expect(app.dialog).toContainText(/Page ([2-9]|\d\d) of 60/);
  await app.button('Cancel', app.dialog).tap();
  await expect(app.dialog).toBeHidden();
  expect(await storedFiles(page, 'scratch')).toEqual([]);
  await page.getByRole('radio', { name: 'Original' }).tap();
  await expect(page.getByText(/No page has a filter to take off/)).toBeVisible();
});

test('an edit and a highlight stay over the picture, and the replaced text is not in its pixels', async ({
  app,
}) => {
  const viewer = await Viewer.open(app, pdfFile('swatches.pdf', await swatchPdf([{ origin: [40, 30] }])));
  await app.button('Fit page').tap();
  const spot = async (across, down) => {
    const { x, y, width, height } = await viewer.restingBox(1);
    return { x: x + across * width, y: y + down * height };
  };
  await app.button('Edit Text').tap();
  await app.finger.down(await spot(0.2, 0.16));
  await app.finger.up();
  await app.dialog.getByRole('textbox', { name: 'Replacement text' }).fill('Paid');
  await app.button('Apply', app.dialog).tap();
  await expect(app.dialog).toBeHidden();
  await app.button('Highlight').tap();
  await app.finger.swipe(await spot(0.4, 0.75), await spot(0.6, 0.95));
  await chooseFilter(app, 'Black & White');
  await applyChosenFilter(app);
  await save(app);
  await leave(app);

  const pdf = await exported(app, 'swatches.pdf');
  expect([pageTexts(pdf)[0].trim(), holdsText(pdf, PAGE_TEXT)]).toEqual(['Paid', false]);
  const highlight = colourAt(popplerPicture(pdf, 1, 300), [0.5, 0.85]);
  expect(Math.max(...highlight) - Math.min(...highlight)).toBeGreaterThan(30);
  const objects = Object.entries(structureOf(pdf, 'qpdf').qpdf[1]);
  const [id] = objects.find(([, { stream }]) => stream?.dict['/BitsPerComponent'] === 1)[0].match(/\d+/);
  const bits = runOn(pdf, 'qpdf', (path) => [`--show-object=${id}`, '--filtered-stream-data', path]).output;
  // The last byte of each row of 833 pixels is mostly padding.
  const blackBytesIn = (from, to) =>
    bits.filter(
      (byte, at) => byte !== 255 && at % 105 < 104 && at >= from * bits.length && at < to * bits.length,
    ).length;
  expect(blackBytesIn(0, 0.3)).toBe(0);
  expect(blackBytesIn(0.4, 0.6)).toBeGreaterThan(5000);
});

test('the first page of each corpus PDF looks the same when enhanced, and has no content text', async ({
  app,
}) => {
  // The corrupt image in that one has no right picture.
  const files = corpusPdfs.filter(
    ({ file, encryption }) => encryption === 'none' && file !== 'pdf20-utf8-outline.pdf',
  );
  test.skip(files.length === 0, 'PDF_CORPUS_DIR names no corpus');
  test.slow();
  const pages = files.flatMap(({ path }) => [path, '1']);
  const original = execFileSync(
    'qpdf',
    ['--no-warn', '--warning-exit-0', '--empty', '--pages', ...pages, '--', '-'],
    { maxBuffer: 2 ** 28 },
  );
  await Viewer.open(app, pdfFile('corpus.pdf', original));
  await chooseFilter(app, 'Enhance', 'All pages');
  await applyChosenFilter(app, 300_000);
  await save(app);
  await leave(app);

  const pdf = await exported(app, 'corpus.pdf');
  const faults = files.flatMap(({ file }, index) => {
    // That page is 39 pixels high at 200 dpi, too few for the grid that pictures are compared on.
    if (file === 'ligatures-offset-cropbox.pdf') return [];
    const [drawn, wanted] = [pdf, original].map((each) => popplerPicture(each, index + 1, 1000));
    // Poppler rounds white down when it scales a picture.
    drawn.data = drawn.data.map((level) => (level > 252 ? 255 : level));
    wanted.data = Uint8ClampedArray.from(wanted.data, (level) => (level - 127.5) * 1.2 + 127.5);
    const difference = pictureDifference(drawn, wanted);
    return difference ? `${file}: ${difference}` : [];
  });
  expect(faults).toEqual([]);
  expect(boxesOf(pdf)).toEqual(boxesOf(original));
  expect(damageOf(pdf)).toBeLessThanOrEqual(damageOf(original));
  // What is left is the text of annotations and form fields.
  const texts = pageTexts(pdf);
  expect(files.filter(({ kind }, index) => !/form|annotation/i.test(kind) && texts[index].trim())).toEqual(
    [],
  );
});
