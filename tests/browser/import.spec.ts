import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from '../support/app';
import {
  BLUE,
  GREEN,
  heicOutline,
  jpegOutline,
  pngClaiming,
  quadrantPng,
  RED,
  withExifOrientation,
  YELLOW,
} from '../support/imageFixtures';
import {
  bluePdf,
  coloursAt,
  downloaded,
  importAll,
  quadrantJpeg,
  QUARTERS,
  storedFiles,
  upload,
} from '../support/transfers';

const CORPUS = process.env.PDF_CORPUS_DIR;

function encrypted(bytes, userPassword) {
  const path = test.info().outputPath('plain.pdf');
  writeFileSync(path, bytes);
  return execFileSync('qpdf', ['--encrypt', userPassword, 'owner', '256', '--', path, '-']);
}

async function expectThumbnail(app, name, colours) {
  const picture = app.item(name).locator('img');
  await expect
    .poll(async () => coloursAt(app.page, await picture.boundingBox(), QUARTERS), name)
    .toEqual(colours);
}

test('the type comes from the content, and export gives the same bytes back after a restart', async ({
  app,
  page,
}) => {
  const pdf = await bluePdf(2);
  const files = {
    'SCAN.PDF': upload('SCAN.PDF', pdf),
    'statement.pdf': upload('statement', pdf),
    'mailed.pdf': upload('mailed.pdf', Buffer.concat([Buffer.from('X-Header: a\r\n'.repeat(200)), pdf])),
    'owner.pdf': upload('owner.pdf', encrypted(pdf, '')),
    'photo.jpg': upload('photo.png', await quadrantJpeg(page, 64, 64)),
  };
  await importAll(app, Object.values(files));
  await app.start();
  for (const [name, { buffer }] of Object.entries(files)) {
    if (name !== 'photo.jpg') await expect(app.item(name)).toHaveAccessibleName(/2 pages/);
    expect(await downloaded(page, () => app.choose(name, 'Export'))).toEqual({ name, bytes: buffer });
  }
});

test('bad files are listed with their reasons in one toast, and the rest import', async ({ app, page }) => {
  const pdf = await bluePdf();
  const jpeg = await quadrantJpeg(page, 400, 400);
  const refused = [
    [upload('empty.pdf', ''), 'The file is empty'],
    [upload('notes.pdf', 'Dear Sir'), 'Not a PDF, JPEG, PNG or HEIC file'],
    [upload('broken.pdf', pdf.subarray(0, 60)), 'The file is damaged'],
    [upload('locked.pdf', encrypted(pdf, 'secret')), 'Remove the password first'],
    [upload('cut.jpg', jpeg.subarray(0, jpeg.length - 200)), 'The image is damaged'],
    [upload('garbled.jpg', jpegOutline(80, 60)), 'The image is damaged'],
    [upload('phone.heic', heicOutline(3024, 4032)), "This HEIC photo can't be decoded here"],
    [upload('vast.png', pngClaiming(11000, 11000)), 'The image is over 120 megapixels'],
  ];
  await app.pick([...refused.map(([file]) => file), upload('good.pdf', pdf)]);
  await expect(app.alert).toContainText('Imported "good.pdf". Skipped 8 files');
  for (const [{ name }, reason] of refused)
    await expect(app.alert.getByText(new RegExp(`^${name}: ${reason}`))).toBeVisible();
  await expect(app.contents.getByRole('listitem')).toHaveCount(1);
  expect(await storedFiles(page, 'documents')).toHaveLength(1);
});

test('a file over 2 GB is refused', async ({ app }) => {
  const path = test.info().outputPath('huge.pdf');
  writeFileSync(path, await bluePdf());
  truncateSync(path, 2 ** 31 + 1);
  await app.pick([path]);
  await expect(app.alert).toContainText('huge.pdf: The file is over 2 GB');
  rmSync(path);
});

test('Cancel keeps the finished files, and nothing of the others', async ({ app, page }) => {
  // Holds the reading of one file after its first chunk.
  await page.evaluate(() => {
    const gate = new Promise((resolve) => (window.openGate = resolve));
    File.prototype.slice = function (start, end) {
      const part = Blob.prototype.slice.call(this, start, end);
      return this.name === 'slow.pdf' && start > 0
        ? { arrayBuffer: () => gate.then(() => part.arrayBuffer()) }
        : part;
    };
  });
  const pdf = await bluePdf();
  await app.pick([
    upload('first.pdf', pdf),
    upload('slow.pdf', Buffer.concat([pdf, Buffer.alloc(4e6, ' ')])),
    upload('last.pdf', pdf),
  ]);
  await expect(app.dialog).toContainText('2 of 3: slow.pdf');
  await app.button('Cancel', app.dialog).tap();
  await page.evaluate(() => window.openGate());
  await expect(app.status).toContainText('Import cancelled. Imported "first.pdf"');
  await expect(app.contents.getByRole('listitem')).toHaveCount(1);
  expect(await storedFiles(page, 'documents')).toHaveLength(1);
});

test('thumbnails show the page, and photos upright for all eight EXIF orientations', async ({
  app,
  page,
}) => {
  const jpeg = await quadrantJpeg(page, 900, 600);
  const upright = [
    [RED, GREEN, BLUE, YELLOW],
    [GREEN, RED, YELLOW, BLUE],
    [YELLOW, BLUE, GREEN, RED],
    [BLUE, YELLOW, RED, GREEN],
    [RED, BLUE, GREEN, YELLOW],
    [BLUE, RED, YELLOW, GREEN],
    [YELLOW, GREEN, BLUE, RED],
    [GREEN, YELLOW, RED, BLUE],
  ];
  const photos = upright.map((_, index) => upload(`${index + 1}.jpg`, withExifOrientation(jpeg, index + 1)));
  await importAll(app, [
    ...photos,
    upload('page.pdf', await bluePdf()),
    upload('clear.png', quadrantPng(64, 64, 0)),
  ]);
  for (const [index, colours] of upright.entries()) await expectThumbnail(app, `${index + 1}.jpg`, colours);
  await expectThumbnail(app, 'page.pdf', Array(4).fill(BLUE));
  await expectThumbnail(app, 'clear.png', Array(4).fill([255, 255, 255]));
  const sizeOf = (name) =>
    app
      .item(name)
      .locator('img')
      .evaluate((image) => [image.naturalWidth, image.naturalHeight]);
  expect([await sizeOf('1.jpg'), await sizeOf('6.jpg')]).toEqual([
    [480, 320],
    [320, 480],
  ]);
});

test('real photos and scans import and get thumbnails', async ({ app }) => {
  test.skip(!CORPUS, 'PDF_CORPUS_DIR is not set');
  const names = readdirSync(CORPUS).filter((name) => /\.(jpg|png|heic)$/.test(name));
  await app.pick(names.map((name) => upload(name, readFileSync(join(CORPUS, name)))));
  await expect(app.alert).toContainText(`Imported ${names.length - 1} files. Skipped 1 file`);
  await expect(app.alert).toContainText("This HEIC photo can't be decoded here");
  await expect(app.contents.locator('img')).toHaveCount(names.length - 1);
});
