import { PNG } from 'pngjs';

import { expect, test } from '../support/app';
import { expectAccessible } from '../support/axe';
import { withExifOrientation } from '../support/imageFixtures';
import { bluePdf, storedFiles, upload } from '../support/transfers';

const cards = (app) => app.page.getByRole('list', { name: 'Signatures' }).getByRole('listitem');

async function openManager(app) {
  await app.button('Settings').tap();
  await app.page.getByRole('button', { name: /^Signatures/ }).tap();
}

async function importImages(app, files) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.button('Import image').tap();
  await (await chooser).setFiles(files);
}

/** The PNG of a signature in the list. */
async function pictureOf(app, index) {
  const bytes = Buffer.from(
    await cards(app)
      .nth(index)
      .locator('img')
      .evaluate(async ({ src }) => [...new Uint8Array(await (await fetch(src)).arrayBuffer())]),
  );
  const { data, width, height } = PNG.sync.read(bytes);
  const at = (across, down) => {
    const offset = (Math.round(down * (height - 1)) * width + Math.round(across * (width - 1))) * 4;
    return [...data.subarray(offset, offset + 4)];
  };
  return { bytes, width, height, at };
}

/** An L in 30-pixel strokes, 2,000 wide and 1,000 high, on a canvas of 3,000 by 2,000. */
async function letterImage(page, type, ground, ink) {
  const address = await page.evaluate(
    ([type, ground, ink]) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 3000, height: 2000 });
      const context = canvas.getContext('2d');
      context.fillStyle = ground;
      context.fillRect(0, 0, 3000, 2000);
      context.fillStyle = ink;
      context.fillRect(500, 500, 30, 970);
      context.fillRect(500, 1470, 2000, 30);
      return canvas.toDataURL(type);
    },
    [type, ground, ink],
  );
  return Buffer.from(address.split(',')[1], 'base64');
}

test('a drawing is saved in its ink, transparent and cropped, and is never lost unasked', async ({
  app,
  page,
}) => {
  await openManager(app);
  await app.button('Draw signature').tap();
  await app.button('Save signature').tap();
  await expect(app.alert).toContainText('The pad is empty');

  const { x, y } = await page.getByRole('img', { name: 'Signature pad' }).boundingBox();
  await app.finger.swipe({ x: x + 400, y: y + 20 }, { x: x + 600, y: y + 280 });
  await app.button('Clear').tap();
  await app.finger.swipe({ x: x + 100, y: y + 100 }, { x: x + 300, y: y + 200 });
  await page.getByRole('radio', { name: 'Blue' }).tap();
  await expect(page.getByRole('radio')).toHaveCount(3);
  await expectAccessible(page);
  for (const wayOut of ['Cancel', 'Back']) {
    await app.button(wayOut).tap();
    await expect(app.dialog).toContainText('Discard this signature?');
    await app.button('Cancel', app.dialog).tap();
  }
  await page.setViewportSize({ width: 500, height: 820 });
  await app.button('Save signature').tap();
  await expect(cards(app)).toHaveCount(1);

  await app.start();
  await openManager(app);
  const { width, height, at } = await pictureOf(app, 0);
  expect(width / height).toBeCloseTo(2, 0);
  expect(width).toBeLessThan(2 * 210);
  expect(at(0.5, 0.5)).toEqual([0x1d, 0x4e, 0xd8, 255]);
  expect([at(1, 0)[3], at(0, 1)[3]]).toEqual([0, 0]);
  await expectAccessible(page);
});

test('images are imported upright and without their paper, up to ten, and deleted', async ({ app, page }) => {
  await openManager(app);
  const photo = withExifOrientation(await letterImage(page, 'image/jpeg', '#C8C0B0', '#202020'), 6);
  await importImages(app, [
    upload('photo.jpg', photo),
    upload('clear.png', await letterImage(page, 'image/png', 'transparent', 'rgba(255, 0, 0, 0.5)')),
    upload('blank.jpg', await letterImage(page, 'image/jpeg', '#C8C0B0', '#C8C0B0')),
    upload('cut.jpg', photo.subarray(0, 3000)),
    upload('letter.pdf', await bluePdf()),
  ]);
  await expect(app.alert).toContainText('blank.jpg: No signature was found');
  await expect(app.alert).toContainText('cut.jpg: The image is damaged');
  await expect(app.alert).toContainText('letter.pdf: Choose a JPEG, PNG or HEIC image');

  // Turned clockwise, the L has its strokes along the top and the left.
  const turned = await pictureOf(app, 0);
  expect([turned.height, turned.width / turned.height]).toEqual([900, expect.closeTo(0.5, 1)]);
  const opacities = [
    turned.at(0.5, 0.007),
    turned.at(0.014, 0.5),
    turned.at(0.5, 0.5),
    turned.at(0.5, 0.993),
  ];
  expect(opacities.map((pixel) => pixel[3])).toEqual([255, 255, 0, 0]);
  expect(turned.bytes.toString('latin1')).not.toMatch(/exif/i);
  const clear = await pictureOf(app, 1);
  expect([clear.width, clear.at(0.5, 0.986), clear.at(0.5, 0.5)[3]]).toEqual([900, [255, 0, 0, 128], 0]);

  await importImages(app, Array(9).fill(upload('more.png', turned.bytes)));
  await expect(app.alert).toContainText('more.png: You can keep 10 signatures');
  await expect(cards(app)).toHaveCount(10);
  await app.button('Draw signature').tap();
  await expect(app.alert).toHaveText(/^.?You can keep 10 signatures/u);

  await app.button('Delete signature 1').tap();
  await app.button('Delete', app.dialog).tap();
  await expect(cards(app)).toHaveCount(9);
  expect(await storedFiles(page, 'signatures')).toHaveLength(9);
});
