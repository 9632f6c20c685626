import { PDFDocument, PDFString, degrees, rgb, StandardFonts } from 'pdf-lib';

import { expect } from './app';
import { popplerPicture } from './pdfJudges';

export const PAGE_TEXT = 'SECRET-42';
/** Left to right, and then the file's own annotation, which is half-transparent green. */
export const SWATCHES = [
  [200, 40, 40],
  [40, 90, 200],
  [100, 100, 100],
  [160, 160, 160],
];

/**
 * Pages of 300 by 200 points with text along the top, swatches across the middle, and below them an annotation
 * and a link. Each spec is `{ rotation, origin }`, where `origin` is the corner of the crop box.
 */
export async function swatchPdf(specs) {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const { context } = pdf;
  for (const { rotation = 0, origin: [x, y] = [0, 0] } of specs) {
    const page = pdf.addPage([300 + 2 * x, 200 + 2 * y]);
    page.setCropBox(x, y, 300, 200);
    page.setRotation(degrees(rotation));
    page.drawText(PAGE_TEXT, { x: x + 20, y: y + 160, size: 24, font });
    SWATCHES.forEach((levels, index) => {
      const color = rgb(...levels.map((level) => level / 255));
      page.drawRectangle({ x: x + index * 75, y: y + 70, width: 75, height: 60, color });
    });
    const appearance = context.stream('/Half gs 0 1 0 rg 0 0 1 1 re f', {
      Subtype: 'Form',
      BBox: [0, 0, 1, 1],
      Resources: { ExtGState: { Half: { ca: 0.5 } } },
    });
    const annotations = [
      { Subtype: 'Stamp', F: 4, Rect: [x, y, x + 75, y + 50], AP: { N: context.register(appearance) } },
      {
        Subtype: 'Link',
        Rect: [x + 200, y, x + 300, y + 50],
        Border: [0, 0, 0],
        A: { S: 'URI', URI: PDFString.of('https://example.com/kept') },
      },
    ];
    for (const entries of annotations)
      page.node.addAnnot(context.register(context.obj({ Type: 'Annot', ...entries })));
  }
  return Buffer.from(await pdf.save());
}

/** The colour at fractions of the unturned page, in a picture of it turned by `rotation`. */
export function colourAt({ width, height, data }, [across, down], rotation = 0) {
  const [x, y] = {
    0: [across, down],
    90: [1 - down, across],
    180: [1 - across, 1 - down],
    270: [down, 1 - across],
  }[rotation];
  const at = (Math.floor(y * height) * width + Math.floor(x * width)) * 4;
  return [...data.subarray(at, at + 3)];
}

const SPOTS = [
  [0.125, 0.5],
  [0.375, 0.5],
  [0.625, 0.5],
  [0.875, 0.5],
  [0.125, 0.85],
];
/** The annotation over white paper, drawn once. */
const ANNOTATION = [128, 255, 128];

/** How far a picture of a page is from showing `swatches` and the annotation, in levels. */
export function swatchError(picture, swatches, rotation = 0) {
  const wanted = [...swatches, ANNOTATION].flat();
  const found = SPOTS.flatMap((spot) => colourAt(picture, spot, rotation));
  return Math.max(...found.map((level, index) => Math.abs(level - wanted[index])));
}

export function expectSwatches(pdf, pageNumber, swatches, rotation = 0) {
  expect(swatchError(popplerPicture(pdf, pageNumber, 300), swatches, rotation)).toBeLessThan(5);
}

/** Opens Filters from the editor, and chooses. */
export async function chooseFilter(app, name, pages = 'This page') {
  await app.button('Filters').tap();
  for (const option of [name, pages]) await app.page.getByRole('radio', { name: option, exact: true }).tap();
}

export async function applyChosenFilter(app, timeout = undefined) {
  await app.button('Apply').tap();
  await expect(app.status).toContainText(/^(Applied|Took)/, { timeout });
  await app.button('Dismiss').tap();
}
