import { expect, test } from '../support/app';
import { exported, leave } from '../support/editing';
import { centreOf } from '../support/finger';
import {
  BLUE,
  GREEN,
  quadrantPng,
  RED,
  segment,
  withExifOrientation,
  YELLOW,
} from '../support/imageFixtures';
import { withSegments } from '../support/jpegFixtures';
import { holdsText } from '../support/pdfReaders';
import { Viewer } from '../support/pdfViewer';
import {
  coloursAt,
  downloaded,
  importAll,
  quadrantJpeg,
  QUARTERS,
  storedFiles,
  upload,
} from '../support/transfers';

test('a photo opens upright and fitted, zooms by double-tap and pinch, and exports', async ({
  app,
  page,
}) => {
  const jpeg = withExifOrientation(await quadrantJpeg(page, 900, 600), 6);
  await importAll(app, [upload('photo.jpg', jpeg)]);
  await app.item('photo.jpg').tap();
  const picture = page.getByRole('img', { name: 'photo.jpg' });
  await expect
    .poll(async () => coloursAt(page, await picture.boundingBox(), QUARTERS))
    .toEqual([BLUE, RED, YELLOW, GREEN]);
  const fitted = await picture.boundingBox();
  expect(fitted.width / fitted.height).toBeCloseTo(2 / 3);
  expect(fitted.y + fitted.height).toBeCloseTo(820, 0);

  const { finger } = app;
  const centre = await centreOf(picture);
  const scale = async () => (await picture.boundingBox()).width / fitted.width;
  // Sent together, so that a busy machine cannot stretch the pause between the taps.
  const doubleTap = () =>
    Promise.all([0, 1].flatMap(() => [finger.send('touchStart', [centre]), finger.up()]));
  await doubleTap();
  await expect.poll(scale).toBeCloseTo(2.5);
  await finger.swipe({ x: centre.x, y: 100 }, { x: centre.x, y: 810 });
  await expect.poll(async () => (await picture.boundingBox()).y).toBeCloseTo(fitted.y, 0);
  await doubleTap();
  await expect.poll(scale).toBeCloseTo(1);

  const apart = (distance) => [-distance, distance].map((offset) => ({ x: centre.x + offset, y: centre.y }));
  await finger.send('touchStart', apart(50));
  for (let distance = 60; distance <= 250; distance += 10) await finger.send('touchMove', apart(distance));
  await finger.up();
  await expect.poll(scale).toBeGreaterThan(3);

  expect(await downloaded(page, () => app.button('Export').tap())).toEqual({
    name: 'photo.jpg',
    bytes: jpeg,
  });
  await app.button('Back').tap();
  await expect(app.item('photo.jpg')).toBeVisible();
});

test('an image whose file is gone says so', async ({ app, page }) => {
  await importAll(app, [upload('photo.jpg', await quadrantJpeg(page, 64, 64))]);
  await app.item('photo.jpg').locator('img').waitFor();
  await page.evaluate(
    async ([name]) =>
      (await (await navigator.storage.getDirectory()).getDirectoryHandle('documents')).removeEntry(name),
    await storedFiles(page, 'documents'),
  );
  await app.item('photo.jpg').tap();
  await expect(page.getByText("This image can't be shown")).toBeVisible();
  await expect(app.button('Retry')).toBeVisible();
});

test('Convert to PDF adds an upright PDF without the location, and the toast opens it', async ({
  app,
  page,
}) => {
  const photo = withExifOrientation(
    withSegments(await quadrantJpeg(page, 900, 600), segment(0xe1, 'GPS-51N')),
    6,
  );
  await importAll(app, [upload('photo.jpg', photo), upload('photo.png', quadrantPng(600, 400, 200))]);
  const viewer = new Viewer(app);
  for (const [image, pdf, colours] of [
    ['photo.jpg', 'photo.pdf', [BLUE, RED, YELLOW, GREEN]],
    ['photo.png', 'photo (2).pdf', [RED, GREEN, BLUE, YELLOW]],
  ]) {
    await app.item(image).tap();
    await app.button('Convert to PDF').tap();
    await expect(app.status).toContainText(`Created "${pdf}"`);
    await app.button('Open').tap();
    await viewer.drawn(1);
    await app.button('Fit page').tap();
    await expect
      .poll(async () => coloursAt(page, await viewer.sheet(1).boundingBox(), QUARTERS))
      .toEqual(colours);
    await leave(app);
    expect(holdsText(await exported(app, pdf), 'GPS-51N')).toBe(false);
  }
});
