import {
  concatTransformationMatrix,
  drawObject,
  type PDFDocument,
  popGraphicsState,
  pushGraphicsState,
} from 'pdf-lib';

import type { ImageJobs } from '../../protocol';
import { createPdf, serialize } from '../assembly';
import type { Jobs } from '../io';
import { addImage, readImage } from './embedImage';
import { uprightingMatrix } from './orientation';
import type { PdfImage } from './pdfImage';

const POINTS_PER_PIXEL = 72 / 200;
const A4 = { shortSide: 595.28, longSide: 841.89 };
/** The smallest page that PDF allows, in points. */
const LEAST_SIDE = 3;

function addImagePage(pdf: PDFDocument, image: PdfImage): void {
  const upright = uprightingMatrix(image.exif);
  const [across, down] = upright[0] === 0 ? [image.height, image.width] : [image.width, image.height];
  const scale = Math.min(
    POINTS_PER_PIXEL,
    A4.shortSide / Math.min(across, down),
    A4.longSide / Math.max(across, down),
  );
  const [width, height] = [across * scale, down * scale];
  const page = pdf.addPage([Math.max(width, LEAST_SIDE), Math.max(height, LEAST_SIDE)]);
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(
      width,
      0,
      0,
      height,
      (page.getWidth() - width) / 2,
      (page.getHeight() - height) / 2,
    ),
    concatTransformationMatrix(...upright),
    drawObject(page.node.newXObject('Image', addImage(pdf.context, image))),
    popGraphicsState(),
  );
}

export const imageJobs: Jobs<keyof ImageJobs> = {
  async imagesToPdf({ imagePaths, outputPath }, io) {
    const pdf = await createPdf();
    for (const [index, path] of imagePaths.entries()) {
      addImagePage(pdf, await readImage(await io.read(path), true));
      // Writing counts as one more step.
      io.report((index + 1) / (imagePaths.length + 1));
    }
    await io.write(outputPath, await serialize(pdf));
  },
};
