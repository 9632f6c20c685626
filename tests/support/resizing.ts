import { PDFDocument } from 'pdf-lib';
import { PNG } from 'pngjs';

import { pagesOf } from '@/domain/editPlan';

import { runOn } from './pdfReaders';

export function planOn(path, pageCount) {
  const main = { path, pageCount };
  return { main, pages: pagesOf(main), annotations: [], bookmarks: [] };
}

/** A PDF whose objects `build` writes itself. `addPage` takes a page's entries and its content. */
export async function rawPdf(build) {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  const addPage = (entries, content) => {
    const { node, ref } = pdf.addPage([400, 400]);
    const Contents = context.register(context.stream(content));
    for (const [key, value] of context.obj({ Contents, ...entries }).entries()) node.set(key, value);
    return ref;
  };
  const object = (literal) => context.register(context.obj(literal));
  const stream = (content, entries) => context.register(context.stream(content, entries));
  await build({ pdf, addPage, object, stream });
  return Buffer.from(await pdf.save({ updateFieldAppearances: false }));
}

/** Each page's width and height as Poppler shows it, in whole millimetres. */
export function shownSizes(pdf) {
  const info = runOn(pdf, 'pdfinfo', (path) => ['-l', '99999', path]).output.toString();
  return [...info.matchAll(/size: +([\d.]+) x ([\d.]+) pts.*\n.*rot: +(\d+)/g)].map(([, across, up, turn]) =>
    (turn % 180 === 0 ? [across, up] : [up, across]).map((points) => Math.round((points * 25.4) / 72)),
  );
}

/** The middle part of a picture that has the proportions of `shape`, and the ink that lies outside it. */
export function splitMargins(picture, shape) {
  const scale = Math.min(picture.width / shape.width, picture.height / shape.height);
  const [width, height] = [Math.round(shape.width * scale), Math.round(shape.height * scale)];
  const [left, top] = [(picture.width - width) >> 1, (picture.height - height) >> 1];
  const middle = new PNG({ width, height });
  PNG.bitblt(picture, middle, left, top, width, height, 0, 0);
  let inkedMarginPixels = 0;
  for (let y = 0; y < picture.height; y++)
    for (let x = 0; x < picture.width; x++) {
      const isMargin = x < left - 3 || x > left + width + 3 || y < top - 3 || y > top + height + 3;
      const at = (y * picture.width + x) * 4;
      if (isMargin && Math.min(...picture.data.subarray(at, at + 3)) < 250) inkedMarginPixels++;
    }
  return { middle, inkedMarginPixels };
}

/** The mean difference of a channel, 0 to 255, between two pictures of about one size. */
export function meanDifference(one, other) {
  const [width, height] = [Math.min(one.width, other.width), Math.min(one.height, other.height)];
  let sum = 0;
  for (let y = 0; y < height; y++)
    for (let at = 0; at < width * 4; at++)
      sum += Math.abs(one.data[y * one.width * 4 + at] - other.data[y * other.width * 4 + at]);
  return sum / (width * height * 3);
}
