import { PNG } from 'pngjs';

import { expect, test } from '../support/app';
import { exported, leave, save } from '../support/editing';
import {
  applyChosenFilter,
  chooseFilter,
  expectSwatches,
  PAGE_TEXT,
  swatchError,
  SWATCHES,
  swatchPdf,
} from '../support/filters';
import { makePdf, pdfFile } from '../support/pdfFixtures';
import { damageOf, holdsText, pageTexts, runOn } from '../support/pdfReaders';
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
const boxesOf = (pdf) => outputOf(pdf, 'pdfinfo', '-box', '-l', '9').match(/^Page .*/gm);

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
