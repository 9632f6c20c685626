import { expect, test } from '../support/app';
import { exported, leave } from '../support/editing';
import { Editor } from '../support/editorScreen';
import { applyChosenFilter, chooseFilter } from '../support/filters';
import { centreOf } from '../support/finger';
import { quadrantPng } from '../support/imageFixtures';
import { Journey } from '../support/journey';
import { framedPdf } from '../support/landmarks';
import { expectContents } from '../support/libraryScreen';
import { Organizer } from '../support/organizer';
import { makePdf } from '../support/pdfFixtures';
import { pictureDifference, popplerPicture } from '../support/pdfJudges';
import { pageTexts } from '../support/pdfReaders';
import { importAll, storedFiles, upload } from '../support/transfers';

for (const steps of [
  'filter overwrite rotate duplicatePage reopen reorder resizeAsNew merge',
  'deleteSignature rotate duplicatePage overwrite undo save filter duplicateAndTrash overwrite',
  'overwrite reopen reorder filter save undo rotate insertIntoOther overwrite',
])
  test(`an edited and signed page comes through: ${steps}`, async ({ app }) => {
    test.slow();
    const journey = await Journey.start(app);
    for (const step of steps.split(' ')) await test.step(step, () => journey[step]());
    await journey.close();
  });

test('a reload at any moment of a save leaves the old or the new document', async ({ app, page }) => {
  const journey = await Journey.start(app);
  page.on('dialog', (question) => question.accept());
  for (const delay of [0, 100, 300]) {
    const before = journey.pages;
    await journey.duplicatePage();
    await app.button('Save').tap();
    await page.waitForTimeout(delay);
    await app.start();
    if (pageTexts(await exported(app, 'lease.pdf')).length === before.length) journey.pages = before;
    await journey.judge();
    await journey.open('lease.pdf');
  }
  await journey.rotate();
  await journey.close();
  await expect.poll(() => storedFiles(page, 'documents')).toHaveLength(2);
});

test('the old words can be typed again on a page that has become a picture', async ({ app }) => {
  const editor = await Editor.open(app, await framedPdf());
  await editor.face(1);
  await editor.use('Edit Text', [140, 92]);
  await editor.type('Replacement text', 'Rent\n950');
  await expect(editor.marks()).toHaveText('Rent 950');
  await chooseFilter(app, 'Grayscale');
  await applyChosenFilter(app);
  await editor.tap([140, 92]);
  await app.dialog.getByRole('textbox').fill('Rent 900');
  await app.page.keyboard.press('Enter');
  await expect(editor.marks()).toHaveText('Rent 900');
});

test('the page being read stays in view when pages are reordered', async ({ app }) => {
  const { viewer, pdf } = await Editor.open(app, [{}, { rotation: 90 }, { size: [400, 400] }]);
  const organizer = await Organizer.fromEditor(app);
  await app.finger.drag(organizer.cell(1), await organizer.beside(3, 'after'));
  await app.button('Done').tap();
  await expect(viewer.indicator).toHaveText('3 of 3');
  await app.button('Fit page').tap();
  const box = await viewer.restingBox(3);
  const expected = popplerPicture(pdf, 1, 2 * box.height);
  await expect.poll(async () => pictureDifference(await viewer.screenshot(box), expected)).toBeNull();
});

test('a double tap does its work once, and a toast stays with its screen', async ({ app, page }) => {
  const doubleTap = async (name) => {
    const place = await centreOf(app.button(name));
    await page.touchscreen.tap(place.x, place.y);
    await page.touchscreen.tap(place.x, place.y);
  };
  await importAll(app, [upload('a.pdf', await makePdf(1)), upload('b.png', quadrantPng())]);
  await app.item('b.png').tap();
  await doubleTap('Convert to PDF');
  await expect(app.status).toContainText('Created "b.pdf"');
  await leave(app);
  await expect(app.status).toBeEmpty({ timeout: 1000 });

  await app.button('Select').tap();
  for (const name of ['a.pdf', 'b.pdf']) await app.item(name).tap();
  await app.button('Merge').tap();
  await page.getByRole('list', { name: 'PDFs to merge' }).waitFor();
  await doubleTap('Merge');
  await expectContents(app, ['a.pdf', 'a merged.pdf', 'b.pdf', 'b.png']);

  await app.choose('b.png', 'Delete');
  await expect(app.status).toContainText('Undo');
  await app.item('a.pdf').tap();
  await expect(app.status).toBeEmpty({ timeout: 1000 });
  await app.button('Filters').tap();
  await doubleTap('Apply');
  await expect(app.status).toContainText('Applied');
  await doubleTap('Save');
  await expect(app.status).toContainText('Saved');
  await app.button('Undo').tap();
  await expect(app.button('Undo')).toBeDisabled();
});
