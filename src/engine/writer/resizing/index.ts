import type { PDFDocument } from 'pdf-lib';

import { isStored, type PlanPage } from '@/domain/editPlan';

import type { ResizeJobs } from '../../protocol';
import { assemble, createPdf, serialize } from '../assembly';
import { dropXfa } from '../assembly/forms';
import { valueAt } from '../assembly/objects';
import { flatten } from '../flattening';
import { embedImage } from '../images/embedImage';
import type { JobIo, Jobs } from '../io';
import { compress, estimateSaving, smallerJpeg } from './compression';
import { fitPages } from './fitPages';
import { asPhotograph, photographsIn } from './photographs';

/** What fitting adds to a page: the two short streams around its content. */
const FITTING_BYTES = 250;

type Report = (fractionDone: number) => void;

/** Reports a stage that runs between two points of the whole job, once for each percent. */
function stage(io: JobIo, from: number, to: number): Report {
  let lastPercent = -1;
  return (fractionDone) => {
    const percent = Math.floor((from + (to - from) * fractionDone) * 100);
    if (percent !== lastPercent) io.report((lastPercent = percent) / 100);
  };
}

function withoutPicture(page: PlanPage): PlanPage {
  return isStored(page.source) ? { ...page, source: { ...page.source, picture: undefined } } : page;
}

async function compressImages(pdf: PDFDocument, quality: number, io: JobIo, report: Report): Promise<void> {
  const waiting = photographsIn(pdf);
  const count = waiting.length;
  // Taking each off the list lets go of its old data.
  for (let photograph = waiting.pop(); photograph; photograph = waiting.pop()) {
    await compress(photograph, quality, io);
    report(1 - waiting.length / count);
  }
}

/** Writes a smaller JPEG of the picture where there is one, and says whether it did. */
async function compressPicture(from: string, to: string, quality: number, io: JobIo): Promise<boolean> {
  const holder = await createPdf();
  const photograph = asPhotograph(holder.context, await embedImage(holder, await io.read(from)));
  // A JPEG file has no room for a mask.
  const isOpaque = photograph && !valueAt(photograph.stream.dict, 'SMask');
  const jpeg = isOpaque && (await smallerJpeg(photograph, quality, io));
  if (jpeg) await io.write(to, jpeg.data);
  return Boolean(jpeg);
}

export const resizeJobs: Jobs<keyof ResizeJobs> = {
  async resize({ plan, paper, quality, outputPath, picturePaths }, io) {
    const { pdf, pages } = await assemble({ ...plan, pages: plan.pages.map(withoutPicture) }, io);
    // An XFA copy of a form would keep the old layout.
    if (paper) dropXfa(pdf);
    const matrices = paper ? fitPages(pdf, pages, paper, stage(io, 0.1, quality === null ? 0.9 : 0.2)) : {};

    const pictures: Record<string, string> = {};
    if (quality !== null) {
      const paths = Object.entries(picturePaths);
      const split = 0.9 - (0.35 * paths.length) / pages.size;
      await compressImages(pdf, quality, io, stage(io, 0.2, split));
      const report = stage(io, split, 0.9);
      for (const [index, [from, to]] of paths.entries()) {
        if (await compressPicture(from, to, quality, io)) pictures[from] = to;
        report((index + 1) / paths.length);
      }
    }
    await io.write(outputPath, await serialize(pdf));
    return { matrices, pictures };
  },

  /** Writes the plan as Save would, in memory, and takes off what compressing a sample of its images saves. */
  async estimateResize({ plan, paper, quality }, io) {
    const { pdf, pages } = await assemble(plan, io);
    if (paper) dropXfa(pdf);
    const savedBytes = quality === null ? 0 : await estimateSaving(photographsIn(pdf), quality, io);
    await flatten(pdf, pages, plan.annotations, io);
    const fittingBytes = paper ? FITTING_BYTES * pages.size : 0;
    return { bytes: (await serialize(pdf)).length + fittingBytes - savedBytes, savedBytes };
  },
};
