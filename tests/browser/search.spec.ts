import { expect, test } from '../support/app';
import { A4, pdfFile } from '../support/pdfFixtures';
import { Viewer } from '../support/pdfViewer';
import { SidePanel, textPdf } from '../support/sidePanel';
import { bluePdf } from '../support/transfers';

/** The bounds of the match's orange on a page, in points from its bottom left. Null when there is none. */
async function highlightOn(viewer, number) {
  const [sheet, area] = [await viewer.restingBox(number), await viewer.area.boundingBox()];
  const { data, width } = await viewer.screenshot(area);
  const scale = sheet.width / A4[0];
  const [xs, ys] = [[], []];
  for (let at = 0; at < data.length; at += 4) {
    const [red, green, blue] = data.subarray(at, at + 3);
    if (red < 240 || red - green < 25 || green - blue < 20) continue;
    xs.push((area.x + ((at / 4) % width) - sheet.x) / scale);
    ys.push(A4[1] - (area.y + Math.floor(at / 4 / width) - sheet.y) / scale);
  }
  return xs.length === 0
    ? null
    : { left: Math.min(...xs), right: Math.max(...xs), top: ys[0], bottom: ys.at(-1) };
}

test('8: searching "invoice" lists pages and snippets, and a tap shows and highlights the match', async ({
  app,
}) => {
  const pdf = await textPdf([
    [['Invoice 1041 from the plumber', 72, 760]],
    [['Nothing to pay here', 72, 760]],
    [
      ['Keep this in-', 72, 760],
      ['voice for your records', 72, 740],
    ],
    [['Please settle the final INVOICE by Friday', 72, 120]],
  ]);
  const viewer = await Viewer.open(app, pdfFile('bills.pdf', pdf));
  const panel = new SidePanel(app);

  await panel.search('invoice');
  await expect(panel.results).toHaveText([
    /^Page 1 Invoice 1041 from the plumber$/,
    /^Page 3 Keep this in-voice for your records$/,
    /^Page 4 .*final INVOICE by Friday$/,
  ]);
  await panel.results.last().tap();
  await expect(viewer.indicator).toHaveText('4 of 4');
  await expect.poll(() => highlightOn(viewer, 4)).not.toBeNull();
  // By Helvetica's widths the word lies from 229.4 to 294.3, on the baseline at 120.
  const { left, right, top, bottom } = await highlightOn(viewer, 4);
  for (const distance of [left - 229.4, right - 294.3, top - 132.8, bottom - 116.8])
    expect(Math.abs(distance)).toBeLessThan(3);

  await panel.search('receipt');
  await expect(panel.area).toContainText('No matches');
  expect(await highlightOn(viewer, 4)).toBeNull();
});

test('search follows Edit Text and Undo, and offers Retry when the engine dies', async ({ app, page }) => {
  const pdf = await textPdf([[['Rent 900', 72, 760]], ...Array(300).fill([['Rent is due', 72, 760]])]);
  const viewer = await Viewer.open(app, pdfFile('lease.pdf', pdf));
  const panel = new SidePanel(app);

  await app.button('Search').tap();
  // A page that is loaded anew has lost its calls, as after a crash.
  await page
    .frames()[1]
    .evaluate(() =>
      addEventListener('message', ({ data }) => /"pageIndex\\?":200/.test(data) && location.reload(), true),
    );
  await panel.field.fill('rent');
  await expect(panel.area).toContainText('The PDF engine stopped');
  await app.button('Retry', panel.area).tap();
  await expect(panel.area).toContainText('301 results on 301 pages');
  expect(await panel.results.count()).toBeLessThan(20);

  await panel.search('900');
  await app.button('Edit Text').tap();
  const sheet = await viewer.restingBox(1);
  const scale = sheet.width / A4[0];
  await page.touchscreen.tap(sheet.x + 100 * scale, sheet.y + (A4[1] - 765) * scale);
  await page.getByRole('textbox', { name: 'Replacement text' }).fill('Rent 950');
  await app.button('Apply').tap();
  await expect(panel.area).toContainText('No matches');
  await panel.search('950');
  await expect(panel.results).toHaveText(['Page 1 Rent 950']);
  await app.button('Undo').tap();
  await expect(panel.area).toContainText('No matches');
});

test('a PDF without a text layer says so', async ({ app }) => {
  await Viewer.open(app, pdfFile('scan.pdf', await bluePdf(2)));
  const panel = new SidePanel(app);
  await panel.search('a');
  await expect(panel.area).toContainText('No searchable text');
});
