import { readFileSync } from 'node:fs';

import { PDFDocument, rgb } from 'pdf-lib';
import { PNG } from 'pngjs';

import { expect } from './app';
import { quadrantPng } from './imageFixtures';

export const upload = (name, content) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

export async function bluePdf(pageCount = 1) {
  const pdf = await PDFDocument.create();
  for (let index = 0; index < pageCount; index++)
    pdf.addPage([300, 400]).drawRectangle({ width: 300, height: 400, color: rgb(0, 0, 1) });
  return Buffer.from(await pdf.save());
}

/** The quadrants as a JPEG, encoded by the browser. */
export async function quadrantJpeg(page, width, height) {
  const base64 = await page.evaluate(
    async (bytes) => {
      const bitmap = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const canvas = Object.assign(document.createElement('canvas'), {
        width: bitmap.width,
        height: bitmap.height,
      });
      canvas.getContext('2d').drawImage(bitmap, 0, 0);
      return canvas.toDataURL('image/jpeg').split(',')[1];
    },
    [...quadrantPng(width, height)],
  );
  return Buffer.from(base64, 'base64');
}

/** The colours on screen at fractions of a box, each channel rounded to 0 or 255. */
export async function coloursAt(page, box, fractions) {
  const { data, width, height } = PNG.sync.read(await page.screenshot({ clip: box }));
  return fractions.map(([x, y]) => {
    const offset = (Math.floor(y * height) * width + Math.floor(x * width)) * 4;
    return [...data.subarray(offset, offset + 3)].map((value) => (value > 127 ? 255 : 0));
  });
}

export const QUARTERS = [
  [0.3, 0.3],
  [0.7, 0.3],
  [0.3, 0.7],
  [0.7, 0.7],
];

export async function importAll(app, files) {
  await app.pick(files);
  await expect(app.status).toContainText('Imported', { timeout: 90_000 });
  await app.button('Dismiss').tap();
}

export async function downloaded(page, start) {
  const [download] = await Promise.all([page.waitForEvent('download'), start()]);
  return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}

/** The names in one directory of the app's private files. */
export function storedFiles(page, directory) {
  return page.evaluate(async (name) => {
    const root = await navigator.storage.getDirectory();
    return Array.fromAsync((await root.getDirectoryHandle(name, { create: true })).keys());
  }, directory);
}
