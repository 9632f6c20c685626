import { rmSync, statSync } from 'node:fs';

import { expect, test } from '../support/app';
import { makePdf, pdfFile, writeScan } from '../support/pdfFixtures';
import { sharpness } from '../support/pdfJudges';
import { Viewer } from '../support/pdfViewer';

/** With the side panel hidden, so that the pages have all but the tools' width. */
const open = async (app, pages) => {
  const pdf = await makePdf(pages);
  const viewer = await Viewer.open(app, pdfFile('report.pdf', pdf));
  await app.button('Thumbnails').tap();
  await expect.poll(async () => (await viewer.area.boundingBox()).x).toBe(0);
  return { pdf, viewer };
};
const engineFrame = (page) => page.frames().find((frame) => frame.url().includes('engine'));

test('a PDF opens at the width of the screen, follows a finger and glides on', async ({ app, page }) => {
  // The engine is there before anything needs it.
  await expect(page.locator('iframe')).toHaveCount(1);
  const { pdf, viewer } = await open(app, 3);
  await expect(viewer.indicator).toHaveText('1 of 3');
  const start = await viewer.restingBox(1);
  expect(start.width).toBeGreaterThan(1040);
  expect(start.width).toBeLessThan(1096);

  await app.finger.down({ x: 600, y: 700 });
  await app.finger.moveTo({ x: 500, y: 400 });
  const held = await viewer.restingBox(1);
  expect([held.x, Math.round(start.y - held.y)]).toEqual([start.x, 300]);
  await app.finger.up();

  // The events carry their own times, so the speed of the flick does not depend on the machine's.
  const released = await viewer.restingBox(1);
  const now = Date.now() / 1000;
  for (const [step, type] of ['touchStart', ...Array(8).fill('touchMove'), 'touchEnd'].entries())
    await app.finger.session.send('Input.dispatchTouchEvent', {
      type,
      timestamp: now + step * 0.016,
      touchPoints: type === 'touchEnd' ? [] : [{ x: 600, y: 700 - step * 20 }],
    });
  expect(released.y - (await viewer.restingBox(1)).y).toBeGreaterThan(160 + 100);

  await viewer.area.press('End');
  await expect(viewer.indicator).toHaveText('3 of 3');
  await viewer.expectToShow(pdf, 3);
  await app.button('Back').tap();
  await expect(app.item('report.pdf')).toBeVisible();
});

test('a pinch zooms around the fingers, and stops at 25% and 400%', async ({ app }) => {
  const { viewer } = await open(app, 3);
  const before = await viewer.restingBox(1);
  await viewer.pinch({ x: 400, y: 500, apart: 200 }, { x: 450, y: 420, apart: 300 });
  const after = await viewer.restingBox(1);
  expect(after.width / before.width).toBeCloseTo(1.5, 2);
  expect(Math.abs(after.x + (400 - before.x) * 1.5 - 450)).toBeLessThan(2);
  expect(Math.abs(after.y + (500 - before.y) * 1.5 - 420)).toBeLessThan(2);

  await viewer.pinch({ x: 600, y: 400, apart: 100 }, { x: 600, y: 400, apart: 800 });
  await expect(viewer.zoom).toHaveText('400%');
  await expect(app.button('Zoom in')).toBeDisabled();
  const widest = await viewer.restingBox(1);
  expect(widest.width).toBeCloseTo(595 * 4, 0);
  await app.finger.down({ x: 700, y: 500 });
  await app.finger.moveTo({ x: 500, y: 400 });
  const dragged = await viewer.restingBox(1);
  await app.finger.up();
  expect([widest.x - dragged.x, widest.y - dragged.y].map(Math.round)).toEqual([200, 100]);

  await viewer.pinch({ x: 540, y: 400, apart: 1000 }, { x: 540, y: 400, apart: 40 });
  await expect(viewer.zoom).toHaveText('25%');
  await expect(app.button('Zoom out')).toBeDisabled();
  await expect(viewer.pages).toHaveCount(3);
});

test('the buttons zoom and fit, text is sharp at 400%, and a fit survives turning the tablet', async ({
  app,
  page,
}) => {
  const { viewer } = await open(app, 3);
  for (const zoom of ['200%', '300%', '400%']) {
    await app.button('Zoom in').tap();
    await expect(viewer.zoom).toHaveText(zoom);
  }
  const smallText = { x: 100, y: 620, width: 800, height: 190 };
  await expect.poll(async () => sharpness(await viewer.screenshot(smallText))).toBeGreaterThan(0.5);
  const sides = await viewer.area
    .locator('img')
    .evaluateAll((all) => all.flatMap((image) => [image.naturalWidth, image.naturalHeight]));
  expect(Math.max(...sides)).toBe(1024);

  await app.button('Fit page').tap();
  const [whole, area] = [await viewer.restingBox(1), await viewer.area.boundingBox()];
  expect(whole.y).toBeGreaterThan(area.y);
  expect(whole.height / area.height).toBeCloseTo(0.97, 2);
  await app.button('Zoom out').tap();
  await expect(viewer.zoom).toHaveText('75%');

  await app.button('Fit width').tap();
  await expect(viewer.zoom).toHaveText('177%');
  await page.setViewportSize({ width: 820, height: 1180 });
  await expect(viewer.zoom).toHaveText('119%');
});

test('pages of mixed size, rotation, crop and unit each keep their own shape', async ({ app, page }) => {
  const { pdf, viewer } = await open(app, [
    {},
    { rotation: 90 },
    { cropBox: [50, 400, 500, 420], rotation: 270 },
    { size: [500, 500], userUnit: 2, rotation: 180 },
  ]);
  await page.mouse.move(600, 400);
  for (const number of [1, 2, 3, 4]) {
    await expect(viewer.indicator).toHaveText(`${number} of 4`);
    await viewer.expectToShow(pdf, number);
    await page.mouse.wheel(0, 700);
  }
  await expect(viewer.zoom).toHaveText('69%');
});

test('a dead engine shows Retry, which draws the page with a new one', async ({ app, page }) => {
  const { pdf, viewer } = await open(app, 12);
  // The engine stops hearing the app, so that calls are pending when it dies.
  await engineFrame(page).evaluate(() => {
    JSON.parse = () => ({});
  });
  await viewer.area.press('End');
  await viewer.sheet(12).waitFor();
  await page.locator('iframe').evaluate((frame) => frame.setAttribute('src', 'about:blank'));
  await expect(app.alert).toContainText("Page 12 couldn't be drawn");
  await app.button('Retry').tap();
  await viewer.expectToShow(pdf, 12);
  await expect(app.button('Retry')).toBeHidden();
});

test('the engine can reach neither the network nor the library, and evaluates no text', async ({
  app,
  page,
}) => {
  await open(app, 1);
  await expect(page.locator('iframe')).toHaveAttribute('sandbox', 'allow-scripts');
  const policy = await engineFrame(page).locator('meta[http-equiv]').getAttribute('content');
  expect(policy).toContain("default-src 'none'");
  expect(policy).not.toMatch(/connect-src|http|\*|'unsafe-eval'/);
  expect(await engineFrame(page).evaluate(() => window.origin)).toBe('null');
});

test('a 1,000-page file over 200 MB opens read-only, and only what is shown is read', async ({
  app,
  page,
}, info) => {
  test.slow();
  const path = info.outputPath('scan.pdf');
  writeScan(path, 1000, 460);
  expect(statSync(path).size).toBeGreaterThan(200 * 2 ** 20);
  await page.evaluate(() => {
    window.bytesRead = 0;
    window.addEventListener('message', ({ data }) => {
      if (data.includes?.('"name":"read"')) window.bytesRead += JSON.parse(data.slice(1)).input.length;
    });
  });
  const viewer = await Viewer.open(app, path, 'scan.pdf');
  await expect(page.getByText('This file is over 200 MB, so it opens read-only.')).toBeVisible();
  await expect(viewer.indicator).toHaveText('1 of 1,000');
  await app.button('Highlight').tap();
  await expect(app.alert).toContainText('Files over 200 MB are read-only');
  await app.button('Dismiss').tap();
  await viewer.expectToShow(path, 1);

  await app.finger.down(page.getByRole('slider', { name: 'Scroll position' }));
  await app.finger.moveTo({ x: 1076, y: 815 }, 3);
  await app.finger.up();
  await expect(viewer.indicator).toHaveText('1,000 of 1,000');
  await viewer.expectToShow(path, 1000);
  expect(await viewer.pages.count()).toBeLessThan(6);
  const bytesRead = await page.evaluate(() => window.bytesRead);
  expect(bytesRead).toBeGreaterThan(0);
  expect(bytesRead).toBeLessThan(10 * 2 ** 20);
  rmSync(path);
});

test('a poster too large for 25% zooms out until it is seen whole', async ({ app }) => {
  const { pdf, viewer } = await open(app, [{ size: [600, 900], userUnit: 20 }]);
  await expect(viewer.zoom).toHaveText('9%');
  await viewer.pinch({ x: 540, y: 400, apart: 1000 }, { x: 540, y: 400, apart: 40 });
  await expect(viewer.zoom).toHaveText('4%');
  await expect(app.button('Zoom out')).toBeDisabled();
  await app.button('Zoom in').tap();
  await expect(viewer.zoom).toHaveText('8%');
  await viewer.expectToShow(pdf, 1);
});

test('in a narrow window, a toast that stays leaves the controls free', async ({ app, page }) => {
  await app.pick([pdfFile('report.pdf', await makePdf(3)), pdfFile('empty.pdf', Buffer.alloc(0))]);
  await expect(app.alert).toContainText('Skipped 1 file');
  await app.item('report.pdf').tap();
  const viewer = new Viewer(app);
  await viewer.drawn(1);
  await page.setViewportSize({ width: 500, height: 820 });
  await expect(viewer.zoom).toHaveText('67%');
  await app.button('Zoom in').tap();
  await expect(viewer.zoom).toHaveText('75%');
  await app.button('Fit page').tap();
  await expect(viewer.zoom).toHaveText('67%');
  await expect(app.alert).toBeVisible();
});
