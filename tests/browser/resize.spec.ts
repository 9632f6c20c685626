import { expect, test } from '../support/app';
import { expectAccessible } from '../support/axe';
import { exported, leave, save } from '../support/editing';
import { makePdf, pdfFile } from '../support/pdfFixtures';
import { damageOf, pageTexts } from '../support/pdfReaders';
import { Viewer } from '../support/pdfViewer';
import { imagePages, photoJpeg } from '../support/photographs';
import { shownSizes } from '../support/resizing';
import { storedFiles } from '../support/transfers';

const choose = (app, name) => app.page.getByRole('radio', { name, exact: true }).tap();
const field = (app, name) => app.page.getByRole('textbox', { name });
const estimate = (app) => app.page.getByText(/^Estimated size/);

async function openResize(app, bytes) {
  const viewer = await Viewer.open(app, pdfFile('lease.pdf', bytes));
  await app.button('Resize').tap();
  return viewer;
}

test('a custom size is checked as it is typed, and saved as a new file', async ({ app }) => {
  const original = await makePdf([{}, { rotation: 90 }]);
  await openResize(app, original);
  await choose(app, 'Custom');
  await field(app, 'Width').fill('1001');
  await field(app, 'Height').fill('tall');
  await expect(app.page.getByText('Use 50 to 1000 mm')).toBeVisible();
  await expect(app.page.getByText('Enter a number')).toBeVisible();
  await expect(app.button('Save as new file')).toBeDisabled();

  await field(app, 'Width').fill(' 100,8 ');
  await field(app, 'Height').fill('210.2');
  await choose(app, 'Compress');
  await expect(estimate(app)).toBeVisible();
  await expectAccessible(app.page);
  await app.button('Save as new file').tap();
  await expect(app.status).toContainText('Saved as "lease resized.pdf"');
  await leave(app);

  const output = await exported(app, 'lease resized.pdf');
  expect(shownSizes(output)).toEqual([
    [101, 210],
    [210, 101],
  ]);
  expect(pageTexts(output)[1]).toContain('Sheet 2');
  expect(damageOf(output)).toBe(0);
  expect(await exported(app, 'lease.pdf')).toEqual(original);
  expect(await storedFiles(app.page, 'scratch')).toEqual([]);
});

test('Overwrite saves at once, and Undo then Save brings the old file back', async ({ app }) => {
  const original = await makePdf(2);
  const viewer = await openResize(app, original);
  await choose(app, 'A5');
  await app.button('Overwrite').tap();
  await expect(app.status).toContainText('Saved');
  await app.button('Dismiss').tap();
  await app.button('Undo').tap();
  await save(app);
  await leave(app);
  expect(await exported(app, 'lease.pdf')).toEqual(original);

  await app.item('lease.pdf').tap();
  await app.button('Resize').tap();
  await choose(app, 'Letter');
  await app.button('Overwrite').tap();
  await expect(app.status).toContainText('Saved');
  await viewer.drawn(1);
  await expect
    .poll(async () => viewer.restingBox(1).then(({ width, height }) => width / height))
    .toBeCloseTo(612 / 792);
  await leave(app);
  expect(shownSizes(await exported(app, 'lease.pdf'))).toEqual([
    [216, 279],
    [216, 279],
  ]);
  await expect.poll(() => storedFiles(app.page, 'scratch')).toEqual([]);
});

test('compression alone gives about the size that was shown', async ({ app }) => {
  const original = await imagePages([[await photoJpeg(), { Filter: 'DCTDecode' }]]);
  await openResize(app, original);
  await choose(app, 'Keep size');
  await expect(app.button('Overwrite')).toBeDisabled();
  await choose(app, 'Compress');
  const kilobytes = async () => Number(/(\d+) KB/.exec(await estimate(app).textContent())[1]);
  const usual = await kilobytes();
  const slider = app.page.getByRole('slider', { name: 'Quality' });
  await slider.press('End');
  await expect(slider).toHaveAttribute('aria-valuetext', '90%');
  const shown = await kilobytes();
  expect(shown).toBeGreaterThan(usual);
  await app.button('Overwrite').tap();
  await expect(app.status).toContainText(`Saved. The file is now ${shown} KB`);
  await leave(app);

  const output = await exported(app, 'lease.pdf');
  expect(Math.round(output.length / 1024)).toBe(shown);
  expect(output.length).toBeLessThan(original.length);
  expect(shownSizes(output)).toEqual(shownSizes(original));
});

test('Cancel leaves nothing behind', async ({ app }) => {
  const side = 4000;
  const large = [await photoJpeg({ side, quality: 20 }), { Filter: 'DCTDecode', Width: side, Height: side }];
  const original = await imagePages(Array(40).fill(large));
  await openResize(app, original);
  await choose(app, 'Compress');
  await app.button('Overwrite').tap();
  await app.button('Cancel', app.dialog).tap();
  await expect(app.button('Overwrite')).toBeEnabled();
  expect(await storedFiles(app.page, 'scratch')).toEqual([]);
  expect(await storedFiles(app.page, 'documents')).toHaveLength(1);
  await app.page.getByRole('button', { name: 'Back' }).filter({ visible: true }).tap();
  await leave(app);
  expect((await exported(app, 'lease.pdf')).equals(original)).toBe(true);
});
