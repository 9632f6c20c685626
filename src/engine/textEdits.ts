import { AnnotationType, type PDFDocumentProxy, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { Refusal } from '@/domain/errors';
import { boundsOf, type Rect } from '@/domain/pageGeometry';
import { cornersOf, type TextLine, type TextRun } from '@/domain/textRuns';

import { judgeRemoval } from './compareRuns';
import { keptOpen } from './openFiles';
import { openBytes } from './openPdf';
import type { Handlers, JobOutput, TextEditCalls } from './protocol';
import { runAfterReading } from './readAhead';
import { textRunsOf } from './text';

/** The side, in pixels, of the picture in which annotations over a run are examined. */
const SAMPLE_SIDE = 64;
/** A pixel that differs by less between a black and a white page lets nothing readable through. */
const MIN_SHOWN_THROUGH = 48;
const MAX_HIDDEN_SHARE = 0.4;

async function pixelsOver(
  page: PDFPageProxy,
  { x, y, width, height }: Rect,
  background: string,
): Promise<Uint8ClampedArray> {
  const canvas = Object.assign(document.createElement('canvas'), { width: SAMPLE_SIDE, height: SAMPLE_SIDE });
  const viewport = page.getViewport({ scale: 1, rotation: 0 });
  const [left = 0, top = 0] = viewport.convertToViewportPoint(x, y + height);
  const [across, down] = [SAMPLE_SIDE / width / page.userUnit, SAMPLE_SIDE / height / page.userUnit];
  const transform = [across, 0, 0, down, -left * across, -top * down];
  await page.render({ canvas, viewport, transform, background }).promise;
  return (
    canvas.getContext('2d')?.getImageData(0, 0, SAMPLE_SIDE, SAMPLE_SIDE).data ?? new Uint8ClampedArray()
  );
}

/** `page` has annotations and no content. Viewers draw them over whatever a save adds to the content. */
async function hides(page: PDFPageProxy, line: TextLine): Promise<boolean> {
  const annotations: { annotationType: number }[] = await page.getAnnotations();
  if (line.length === 0 || annotations.every((each) => each.annotationType === AnnotationType.LINK))
    return false;
  const box = boundsOf(cornersOf(line));
  const [onBlack, onWhite] = [await pixelsOver(page, box, '#000000'), await pixelsOver(page, box, '#FFFFFF')];
  let hidden = 0;
  for (let start = 0; start < onWhite.length; start += 4) {
    const shownThrough = onWhite
      .subarray(start, start + 3)
      .map((value, index) => value - (onBlack[start + index] ?? 0));
    if (Math.max(...shownThrough) < MIN_SHOWN_THROUGH) hidden++;
  }
  return hidden / SAMPLE_SIDE ** 2 > MAX_HIDDEN_SHARE;
}

async function requireSound(
  trial: PDFDocumentProxy,
  replaced: TextRun,
  before: readonly TextRun[],
): Promise<void> {
  const after = await textRunsOf(await trial.getPage(1));
  // A page that has become a picture had nothing to remove.
  const verdict = before.length === 0 ? 'clean' : judgeRemoval(replaced, before, after);
  if (verdict === 'remains') throw new Refusal('This text cannot be fully removed from the page');
  if (verdict === 'disturbs') throw new Refusal('This text cannot be removed without changing other text');
  if (await hides(await trial.getPage(2), replaced))
    throw new Refusal('A form field or comment lies over this text, and would hide the change');
}

export const textEditHandlers: Handlers<TextEditCalls> = {
  // The writer tries the removal, and PDF.js, which shares no code with it, reads the outcome.
  checkTextEdit: async (input, { signal }) => {
    const { path, pageIndex } = input.page;
    const [{ check, trial }, before] = await Promise.all([
      runAfterReading({ name: 'tryTextEdit', input }, signal) as Promise<JobOutput<'tryTextEdit'>>,
      keptOpen(path).usePage(pageIndex, textRunsOf),
    ]);
    const loading = openBytes(trial);
    try {
      await requireSound(await loading.promise, input.replaced, before);
    } finally {
      void loading.destroy();
    }
    return check;
  },
};
