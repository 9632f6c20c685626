import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PDFDocument, rgb, StandardFonts } from 'pdf-lib';
import { PNG } from 'pngjs';

import { A4 } from './pdfFixtures';
import { popplerPicture } from './pdfJudges';

// A page on which everything has a colour of its own, so that it can be found after any turn or resize.

export const OLD_WORD = 'SECRET-42';

/** A red frame around "Rent 900" at [100, 100] from the top left, and `OLD_WORD` in magenta at [100, 160]. */
export async function framedPdf() {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.HelveticaBold);
  const page = pdf.addPage(A4);
  page.drawRectangle({ x: 20, y: 20, width: 555, height: 802, borderColor: rgb(1, 0, 0), borderWidth: 8 });
  page.drawText('Rent 900', { x: 100, y: 742, size: 24, font });
  page.drawText(OLD_WORD, { x: 100, y: 682, size: 24, font, color: rgb(1, 0, 1) });
  pdf.addPage(A4).drawText('Second page', { x: 100, y: 742, size: 24, font });
  return Buffer.from(await pdf.save());
}

/** A cyan block on the left and a green one on the right, with clear space between them. */
export function twoTonePng() {
  const png = new PNG({ width: 240, height: 80 });
  for (let index = 0; index < 240 * 80; index++) {
    const x = index % 240;
    if (x < 80 || x >= 160) png.data.set([0, 255, x < 80 ? 255 : 0, 255], index * 4);
  }
  return PNG.sync.write(png);
}

const COLOURS = {
  frame: [255, 0, 0],
  pen: [29, 78, 216],
  // Drawn twice, it would be too dark to count.
  highlight: [253, 235, 161],
  note: [250, 204, 21],
  signatureLeft: [0, 255, 255],
  signatureRight: [0, 255, 0],
};

/** `[left, top, right, bottom]` in pixels, or null. Lone pixels at the edges of other things are passed over. */
function boundsOfColour({ width, height, data }, colour, tolerance) {
  const has = (x, y) =>
    colour.every((level, channel) => Math.abs(data[(y * width + x) * 4 + channel] - level) <= tolerance);
  let bounds = null;
  for (let y = 0; y < height - 1; y++)
    for (let x = 0; x < width - 1; x++) {
      if (!(has(x, y) && has(x + 1, y) && has(x, y + 1) && has(x + 1, y + 1))) continue;
      const [left, top, right] = bounds ?? [x, y, x];
      bounds = [Math.min(left, x), top, Math.max(right, x + 2), y + 2];
    }
  return bounds;
}

/** The middle of each coloured thing, in hundredths of the frame, with the page turned back by `rotation`. */
export function landmarksOf(pdf, pageNumber, rotation) {
  const picture = popplerPicture(pdf, pageNumber, 900);
  const [left, top, right, bottom] = boundsOfColour(picture, COLOURS.frame, 60);
  return Object.entries(COLOURS)
    .slice(1)
    .flatMap(([name, colour]) => {
      const found = boundsOfColour(picture, colour, 12);
      if (!found) throw new Error(`Page ${pageNumber} shows no ${name}`);
      const x = (50 * (found[0] + found[2] - 2 * left)) / (right - left);
      const y = (50 * (found[1] + found[3] - 2 * top)) / (bottom - top);
      return { 0: [x, y], 90: [y, 100 - x], 180: [100 - x, 100 - y], 270: [100 - y, x] }[rotation];
    });
}

/** Whether any image in the file shows the old word's colour, even under a white box. */
export function picturesHoldOldWord(pdf) {
  const directory = mkdtempSync(join(tmpdir(), 'images-'));
  try {
    execFileSync('pdfimages', ['-png', '-', join(directory, 'image')], { input: pdf });
    return readdirSync(directory).some((name) =>
      boundsOfColour(PNG.sync.read(readFileSync(join(directory, name))), [255, 0, 255], 90),
    );
  } finally {
    rmSync(directory, { recursive: true });
  }
}
