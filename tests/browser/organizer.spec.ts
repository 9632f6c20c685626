import { PDFDocument, PDFName } from 'pdf-lib';
import { PNG } from 'pngjs';

import { expect, test } from '../support/app';
import { expectAccessible } from '../support/axe';
import { BLUE, GREEN, quadrantPng, RED, YELLOW } from '../support/imageFixtures';
import { dragged, numbered, scroller, scrollTopOf } from '../support/libraryScreen';
import { Organizer } from '../support/organizer';
import { shapesIn, wordsIn, wordsPdf } from '../support/pageOrder';
import { pictureDifference, popplerPicture } from '../support/pdfJudges';
import { damageOf, holdsText } from '../support/pdfReaders';
import { Viewer } from '../support/pdfViewer';
import { coloursAt, importAll, QUARTERS, storedFiles, upload } from '../support/transfers';

async function organize(app, pdf) {
  await importAll(app, [upload('a.pdf', pdf)]);
  return Organizer.open(app, 'a.pdf');
}

test('9: deleting the only page is blocked', async ({ app, page }) => {
  const organizer = await organize(app, await wordsPdf(['A']));
  await organizer.select(1);
  await app.button('Delete').tap();
  await expect(app.alert).toContainText('A PDF needs at least one page');
  await expect(organizer.cells).toHaveCount(1);
  await expect(app.button('Undo')).toBeDisabled();
  await expectAccessible(page);
});

test('a thumbnail turns with its page, stays in its card, and is not drawn again', async ({ app, page }) => {
  const pdf = await PDFDocument.create();
  pdf.addPage([200, 400]).drawImage(await pdf.embedPng(quadrantPng()), { width: 200, height: 400 });
  const organizer = await organize(app, await pdf.save());
  const picture = organizer.cell(1).locator('img');
  const drawn = await picture.getAttribute('src');
  await organizer.select(1);
  await app.button('Rotate right').tap();
  await expect
    .poll(async () => coloursAt(page, await picture.boundingBox(), QUARTERS))
    .toEqual([BLUE, RED, YELLOW, GREEN]);
  const { width, height } = await picture.boundingBox();
  expect(width / height).toBeCloseTo(2, 1);
  expect(width).toBeLessThan((await organizer.cell(1).boundingBox()).width);
  expect(await picture.getAttribute('src')).toBe(drawn);
});

test('pages are dragged, moved by key, turned, duplicated and deleted, with Undo and Redo', async ({
  app,
  page,
}) => {
  const { finger } = app;
  const organizer = await organize(app, await wordsPdf([...'ABCDE']));
  const mark = page.getByTestId('insertion mark');

  await test.step('a drop in place, a drop outside the grid and Escape change nothing', async () => {
    await finger.drag(organizer.cell(2), await organizer.beside(3, 'before'));
    await finger.drag(organizer.cell(2), app.button('Done'));
    await finger.lift(organizer.cell(2));
    await finger.moveTo(await organizer.beside(4, 'after'));
    await expect(mark).toBeVisible();
    await page.keyboard.press('Escape');
    await finger.up();
    await expect(mark).toBeHidden();
    await expect(app.button('Undo')).toBeDisabled();
    await expect(page.getByText('0 selected')).toBeVisible();
  });

  await organizer.select(1, 3);
  await finger.lift(organizer.cell(3));
  await finger.moveTo(await organizer.beside(4, 'after'));
  await expect(dragged(app)).toContainText('2 pagesMove to position 3');
  await finger.up();
  await expect(organizer.cell(4)).toHaveAccessibleName('Page 4, selected'); // B D A C E
  await app.button('Rotate left').tap();

  await organizer.cell(5).focus();
  await page.keyboard.press('Shift+ArrowLeft');
  await expect(organizer.cell(4)).toBeFocused();
  await page.keyboard.press('Shift+ArrowLeft'); // B D E A C

  await organizer.select(1);
  await app.button('Rotate right').tap();
  await app.button('Duplicate').tap();
  await organizer.select(3);
  await app.button('Delete').tap();
  await app.button('Undo').tap();
  await expect(organizer.cells).toHaveCount(6);
  await app.button('Redo').tap();

  const pdf = await organizer.finish('a.pdf');
  expect(wordsIn(pdf)).toEqual([...'BBEAC']);
  expect(shapesIn(pdf).map(({ rotation }) => rotation)).toEqual([90, 90, 0, 270, 270]);
  expect(damageOf(pdf)).toBe(0);
});

test('1,000 pages open at the page being read, and a drag at the edge scrolls them', async ({
  app,
  page,
}) => {
  const words = numbered(1000, 'P#');
  const viewer = await Viewer.open(app, upload('a.pdf', await wordsPdf(words)));
  await viewer.area.focus();
  await page.keyboard.press('End');
  await expect(viewer.indicator).toHaveText('1,000 of 1,000');
  const organizer = await Organizer.fromEditor(app);
  await expect(organizer.cell(1000)).toBeInViewport({ ratio: 1 });
  await organizer.cell(1000).locator('img').waitFor();
  expect(await organizer.cells.count()).toBeLessThan(50);

  const [pane, start] = [await scroller(app, 'Pages').boundingBox(), await scrollTopOf(app, 'Pages')];
  await app.finger.lift(organizer.cell(1000));
  await app.finger.moveTo({ x: 400, y: pane.y + 4 });
  await expect.poll(() => scrollTopOf(app, 'Pages')).toBeLessThan(start - 2 * pane.height);
  await app.finger.moveTo({ x: 400, y: pane.y + pane.height / 2 });
  await expect(page.getByTestId('insertion mark')).toBeInViewport();
  const position = Number(/position (\d+)/.exec(await dragged(app).textContent())[1]);
  await app.finger.up();

  expect(position).toBeLessThan(970);
  await page.setViewportSize({ width: 820, height: 1180 });
  await expect.poll(async () => (await scroller(app, 'Pages').boundingBox()).width).toBe(820);
  await expect.poll(() => scrollTopOf(app, 'Pages')).toBeGreaterThan(start);
  await expect(organizer.cell(position)).toBeInViewport();
  expect(wordsIn(await organizer.finish('a.pdf'))).toEqual(
    words.slice(0, -1).toSpliced(position - 1, 0, 'P1000'),
  );
});

test('a blank page, images and pages of another PDF go before or after the selection', async ({
  app,
  page,
}) => {
  const photo = quadrantPng(400, 200);
  await app.createFolder('Tax');
  await app.item('Tax').tap();
  await importAll(app, [
    upload('other.pdf', await wordsPdf(['X', 'UNCHOSEN', 'Z'])),
    upload('photo.png', photo),
  ]);
  await app.treeRow('Library').tap();
  const organizer = await organize(app, await wordsPdf([...'AB']));
  const pickOnDevice = async (file) => {
    const chooser = page.waitForEvent('filechooser');
    await organizer.insert('Image from this device');
    await (await chooser).setFiles([file]);
  };

  await organizer.select(2);
  await app.button('Rotate right').tap();
  await organizer.insert('Blank page', 'Before page 2');
  await expect(organizer.cell(2)).toHaveAccessibleName('Page 2, selected');
  await expect(organizer.cells).toHaveCount(3);

  await organizer.select(1);
  await organizer.insert('Pages from another PDF');
  await organizer.offered('Tax').tap();
  await expect(organizer.offered('photo.png')).toHaveAttribute('aria-disabled', 'true');
  await organizer.offered('other.pdf').tap();
  await organizer.offered('Page 3').tap();
  await organizer.offered('Page 1').tap();
  await app.button('Insert', app.dialog).tap();
  await expect(organizer.cells).toHaveCount(5);

  await organizer.select(1);
  await organizer.insert('Image from the library', 'Before page 1');
  await app.dialog.getByRole('textbox', { name: 'Filter' }).fill('phot');
  await organizer.offered('photo.png').tap();
  await expect(organizer.cells).toHaveCount(6);

  await organizer.select();
  await pickOnDevice(upload('cut.png', photo.subarray(0, 60)));
  await expect(app.alert).toContainText(/"cut.png": .*damaged/);
  await pickOnDevice(upload('tall.png', quadrantPng(200, 400)));
  await expect(organizer.cells).toHaveCount(7);
  await expect(app.alert).toBeHidden();

  const pdf = await organizer.finish('a.pdf');
  expect(wordsIn(pdf)).toEqual(['', 'A', 'X', 'Z', '', 'B', '']);
  expect(shapesIn(pdf).map(({ width, height }) => `${width}x${height}`)).toEqual([
    '144x72',
    '300x400',
    '300x400',
    '300x400',
    '400x300',
    '300x400',
    '72x144',
  ]);
  expect(pictureDifference(popplerPicture(pdf, 1, 400), PNG.sync.read(photo))).toBeNull();
  expect(holdsText(pdf, 'UNCHOSEN')).toBe(false);
  await expect.poll(() => storedFiles(page, 'scratch')).toEqual([]);
});

test('a deleted page is gone from the export, though another page linked to it', async ({ app }) => {
  const linkToSecond = (pdf) => {
    const link = { Type: 'Annot', Subtype: 'Link', Rect: [0, 0, 99, 99], Dest: [pdf.getPage(1).ref, 'Fit'] };
    pdf
      .getPage(0)
      .node.set(PDFName.of('Annots'), pdf.context.obj([pdf.context.register(pdf.context.obj(link))]));
  };
  const original = await wordsPdf(['First', 'SECRET-42', 'Third'], { adjust: linkToSecond });
  expect(holdsText(original, 'SECRET-42')).toBe(true);
  const organizer = await organize(app, original);
  await organizer.select(2);
  await app.button('Delete').tap();
  const pdf = await organizer.finish('a.pdf');
  expect(wordsIn(pdf)).toEqual(['First', 'Third']);
  expect(holdsText(pdf, 'SECRET-42')).toBe(false);
});
