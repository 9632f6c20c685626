// The scripts that tablets inject, run in Chromium on local pages. The app is not involved, nor is its origin.
import { expect, test as base } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { PAPER_SIZES } from '../../src/domain/paper';
import { capturedName, printableHtml, readSnapshot } from '../../src/domain/webSnapshot';
import { popplerPicture } from '../support/pdfJudges';
import { holdsText, pageTexts, runOn } from '../support/pdfReaders';
import { PATCHES, serveWebFixtures } from '../support/webFixtures';

const scripts = JSON.parse(readFileSync('generated/webPage.json', 'utf8'));

const test = base.extend({
  ignoreHTTPSErrors: true,
  site: async ({ context }, provide) => {
    const site = await serveWebFixtures(scripts.guard);
    const hosts = new Set();
    context.on('request', (request) => hosts.add(new URL(request.url()).hostname));
    await provide(site);
    site.close();
    expect([...hosts].filter((host) => host && host !== '127.0.0.1')).toEqual([]);
  },
});

async function capture(page) {
  const message = await page.evaluate(
    `new Promise((postMessage) => {
      window.ReactNativeWebView = { postMessage };
      (function (token) {${scripts.capture}})('token');
    })`,
  );
  return readSnapshot(message.slice('token'.length));
}

/** As expo-print does: in a blank page with scripts on. */
async function print(context, snapshot, paper = PAPER_SIZES.A4) {
  const page = await context.newPage();
  await page.setContent(printableHtml(snapshot, paper, 28));
  return { page, pdf: await page.pdf({ preferCSSPageSize: true }) };
}

function pixelsByPatch(pdf) {
  const counts = Object.fromEntries(Object.keys(PATCHES).map((name) => [name, 0]));
  for (const number of pageTexts(pdf).keys()) {
    const { data } = popplerPicture(pdf, number + 1, 1123);
    for (let index = 0; index < data.length; index += 4) {
      if (data.readUIntBE(index, 3) === 0xffffff) continue;
      // Chromium may store a picture as a JPEG, which shifts its colour a little.
      for (const [name, color] of Object.entries(PATCHES))
        if (color.every((level, channel) => Math.abs(level - data[index + channel]) < 6)) counts[name]++;
    }
  }
  return counts;
}

test('6: the PDF holds the page as it was loaded', async ({ site, page, context }) => {
  await page.goto(`${site.first}/news/article.html`);
  await page.locator('#name').fill('Typed name');
  await page.locator('#secret').fill('hunter2');
  await page.locator('textarea').fill('Typed note');
  await page.locator('select').selectOption('Second option');
  const snapshot = await capture(page);
  expect(await page.evaluate(() => scrollY)).toBe(0);
  expect(snapshot.html).not.toContain('hunter2');
  expect(capturedName(snapshot.title, site.first)).toBe('Q1_ _costs_ _ _income_ _ 50%__.pdf');

  // All that the page could read is in the copy, so its own site is no longer needed.
  site.close(['first']);
  const { pdf } = await print(context, snapshot);
  const text = pageTexts(pdf).join(' ').replace(/\s+/g, ' ');
  for (const words of [
    'Static <heading> url(kept) </style>',
    'Built by script',
    'Shadow words Slotted words',
    'Framed words',
    'Typed name',
    'Typed note',
    'Second option',
    'Last words',
    'Pinned banner',
  ])
    expect.soft(text.split(words), words).toHaveLength(2);
  expect(text).not.toContain('Scripts are off');
  for (const [name, pixels] of Object.entries(pixelsByPatch(pdf)))
    expect.soft(Math.sqrt(pixels) / 60, name).toBeCloseTo(1, 0.8);
  expect(runOn(pdf, 'pdffonts', (path) => [path]).output.toString()).toContain('Inter-Black');
  expect(holdsText(pdf, `${site.first}/news/next.html`)).toBe(true);
});

test('6: a page in another encoding, and one that scrolls in a pane, print whole', async ({
  site,
  page,
  context,
}) => {
  await page.goto(`${site.first}/latin.html`);
  const latin = await capture(page);
  expect(latin).toMatchObject({ title: 'Café', hasDoctype: false });
  const { pdf } = await print(context, latin, { width: 792, height: 612 });
  expect(pageTexts(pdf).map((text) => text.trim())).toEqual(['Crème brûlée, 5 €']);
  expect(runOn(pdf, 'pdfinfo', (path) => [path]).output.toString()).toContain('792 x 612');

  await page.goto(`${site.first}/shell.html`);
  const shell = await print(context, await capture(page));
  expect(
    pageTexts(shell.pdf)
      .join()
      .match(/Paragraph \d+/g),
  ).toHaveLength(120);
});

test('6: a page that forbids reading its files keeps its pictures and styles', async ({
  site,
  page,
  context,
}) => {
  await page.goto(`${site.first}/strict.html`);
  const pixels = pixelsByPatch((await print(context, await capture(page))).pdf);
  for (const name of ['relative image', 'background in an import'])
    expect(pixels[name]).toBeGreaterThan(3000);
});

test('a forged copy runs no script, goes nowhere and loads nothing over http', async ({ site, context }) => {
  const run = 'top.document.title = 1';
  const html = `<META
    http-equiv="refresh" content="0; ${site.plain}/refresh"><meta/http-equiv=refresh content="0; ${site.plain}/b">
    <meta http-equiv="Content-Security-Policy" content="default-src * 'unsafe-inline'">
    <base href="${site.plain}/"><link rel="stylesheet" href="${site.plain}/other.css">
    <script>${run}</script><img src="${site.plain}/green.png" onerror="${run}"><svg onload="${run}"></svg>
    <iframe src="${site.plain}/frame"></iframe><object data="${site.plain}/object"></object>
    <iframe srcdoc="&lt;script>${run}&lt;/script>&lt;meta http-equiv=refresh content='0; ${site.plain}/c'>"></iframe>
    <p style="background: url(${site.plain}/background)">Still here`;
  const { page, pdf } = await print(context, { title: '', html, hasDoctype: true });
  expect(pageTexts(pdf).join()).toContain('Still here');
  expect([await page.title(), page.url(), site.plainRequests]).toEqual(['', 'about:blank', []]);
});

test('an https page keeps working, but loads no http content and opens no file picker', async ({
  site,
  page,
}) => {
  await page.goto(`${site.first}/guarded.html`);
  await expect(page).toHaveTitle('ran');
  await expect(page.locator('#secure')).toHaveJSProperty('naturalWidth', 60);
  expect(site.plainRequests).toEqual([]);
  const opensPicker = (input) => input.dispatchEvent(new MouseEvent('click', { cancelable: true }));
  expect(await page.locator('input').evaluate(opensPicker)).toBe(false);
});

test('a script starts no download, and its other links still work', async ({ site, page }) => {
  const downloads = [];
  page.on('download', (download) => downloads.push(download.url()));
  await page.goto(`${site.first}/guarded.html`);
  const follow = (link) =>
    page.evaluate((to) => Object.assign(document.createElement('a'), to).click(), link);

  await follow({ href: `${site.first}/green.png`, download: 'green.png' });
  await follow({ href: `${site.second}/guarded.html` });
  await expect(page).toHaveURL(`${site.second}/guarded.html`);
  expect(downloads).toEqual([]);
});
