import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import { expect, test } from '../support/app';
import { expectAccessible } from '../support/axe';
import { leave, save } from '../support/editing';
import { makePdf, pdfFile } from '../support/pdfFixtures';
import { Viewer } from '../support/pdfViewer';
import { SidePanel } from '../support/sidePanel';

test('the panel is dragged within its limits, collapses, is remembered and mirrors', async ({
  app,
  page,
}) => {
  const viewer = await Viewer.open(app, pdfFile('a.pdf', await makePdf(2)));
  const panel = new SidePanel(app);
  const expectPanel = (box) => expect.poll(() => panel.area.boundingBox()).toMatchObject(box);
  const dragTo = (x) => app.finger.swipe(panel.grip, { x, y: 450 });
  const restart = async () => {
    await app.start();
    await app.item('a.pdf').tap();
    await viewer.drawn(1);
  };

  await expectPanel({ x: 0, width: 240 });
  await dragTo(900);
  await expectPanel({ width: 480 });
  await expect.poll(async () => (await viewer.area.boundingBox()).x).toBe(480);
  await dragTo(20);
  await expectPanel({ width: 200 });
  await dragTo(300);
  await expectPanel({ width: 300 });
  await panel.grip.press('ArrowRight');
  await expectPanel({ width: 320 });

  await app.button('Hide panel').tap();
  await restart();
  await expect(panel.area).toBeHidden();
  await app.button('Thumbnails').tap();
  await expectPanel({ x: 0, width: 320 });

  await leave(app);
  await app.button('Settings').tap();
  await page.getByRole('switch', { name: 'Mirror layout' }).tap();
  await restart();
  await expectPanel({ x: 1180 - 320, width: 320 });
  await dragTo(1180 - 400);
  await expectPanel({ x: 1180 - 400, width: 400 });
});

test('thumbnails follow the page being read and jump to theirs, in a drawer too', async ({ app, page }) => {
  const viewer = await Viewer.open(app, pdfFile('a.pdf', await makePdf(60)));
  const panel = new SidePanel(app);

  await panel.row('Page 3').locator('img').waitFor();
  await panel.row('Page 3').tap();
  await expect(viewer.indicator).toHaveText('3 of 60');
  await viewer.area.press('End');
  await expect(panel.row('Page 60')).toHaveAttribute('aria-current', 'true');
  await expect(panel.row('Page 60')).toBeInViewport({ ratio: 1 });
  expect(await panel.rows('Thumbnails').count()).toBeLessThan(10);
  await expectAccessible(page);

  await page.setViewportSize({ width: 599, height: 820 });
  await expect(panel.area).toBeHidden();
  const pagesWidth = (await viewer.area.boundingBox()).width;
  await app.button('Thumbnails').tap();
  await panel.row('Page 58').tap();
  await expect(panel.area).toBeHidden();
  await expect(viewer.indicator).toHaveText('58 of 60');

  await panel.search('sheet 12');
  expect((await viewer.area.boundingBox()).width).toBe(pagesWidth);
  await expectAccessible(page);
  await panel.results.tap();
  await expect(viewer.indicator).toHaveText('12 of 60');
  await app.button('Search').tap();
  await expect(panel.results).toHaveAccessibleName(/^Page 12, .*selected$/);
  await page.touchscreen.tap(420, 500);
  await expect(panel.area).toBeHidden();

  await page.setViewportSize({ width: 600, height: 820 });
  await expect(panel.grip).toBeVisible();
});

for (const hasOwnerPassword of [false, true]) {
  const kind = hasOwnerPassword ? 'a PDF with an owner password' : 'a PDF';
  test(`bookmarks of ${kind} are added, renamed, deleted, undone and saved`, async ({
    app,
    page,
  }, testInfo) => {
    const path = testInfo.outputPath('a.pdf');
    writeFileSync(path, await makePdf(5));
    if (hasOwnerPassword)
      execFileSync('qpdf', [path, '--encrypt', '', 'owner', '256', '--', '--replace-input']);
    const viewer = await Viewer.open(app, pdfFile('a.pdf', readFileSync(path)));
    const panel = new SidePanel(app);
    const name = app.dialog.getByRole('textbox', { name: 'Name' });

    await panel.row('Page 3').tap();
    await expect(viewer.indicator).toHaveText('3 of 5');
    await app.button('Bookmarks').tap();
    await expect(panel.area).toContainText('No bookmarks yet');
    await panel.addBookmark();
    await viewer.area.press('Home');
    await expect(viewer.indicator).toHaveText('1 of 5');
    await panel.addBookmark('Cover');
    await expect(panel.rows('Bookmarks')).toHaveText([/^Cover/, /^Page 3/]);

    await app.choose('Page 3', 'Rename', panel.area);
    await name.fill('x'.repeat(81));
    await app.button('Rename', app.dialog).tap();
    await expect(app.dialog).toContainText('Use at most 80 characters');
    await name.fill(`Łódź's "totals"`);
    await app.button('Rename', app.dialog).tap();
    await app.choose('Cover', 'Delete', panel.area);
    await expect(panel.rows('Bookmarks')).toHaveCount(1);
    await app.button('Undo').tap();
    if (!hasOwnerPassword) await expectAccessible(page);
    await save(app);

    await app.start();
    await app.item('a.pdf').tap();
    await app.button('Bookmarks').tap();
    await expect(panel.rows('Bookmarks')).toHaveCount(2);
    await panel.row(`Łódź's "totals"`).tap();
    await expect(viewer.indicator).toHaveText('3 of 5');
  });
}
