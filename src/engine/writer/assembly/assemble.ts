import type { PDFDocument, PDFPage, PDFRef } from 'pdf-lib';

import { type EditPlan, hasMainPages, isStored, type PageSource } from '@/domain/editPlan';
import { Refusal, refusalAbout } from '@/domain/errors';

import { embedImage } from '../images/embedImage';
import type { JobIo } from '../io';
import { type Jump, pinJumps } from './destinations';
import { open } from './files';
import { dropXfa } from './forms';
import { importPages } from './importing';
import { blankPage, duplicatePage, showPicture } from './newPages';
import { drop, numberAt, put } from './objects';
import { movePageLabels } from './pageLabels';
import { pageRefsOf, setPages } from './pageTree';
import { damagedFile } from './refusals';
import { erase } from './removal';

type PagePlan = Pick<EditPlan, 'main' | 'pages'>;

/** The plan counts pages as PDF.js does. If pdf-lib saw others, the wrong ones would be changed. */
export async function openCounted({ path, pageCount }: EditPlan['main'], io: JobIo): Promise<PDFDocument> {
  const pdf = await open(path, io);
  if (pageRefsOf(pdf).length !== pageCount) throw damagedFile();
  return pdf;
}

/** Leaves the document with one page for each of `sources`, in their order. Gives the jumps that it had. */
function keepPages(pdf: PDFDocument, sources: readonly PageSource[]): Jump[] {
  dropXfa(pdf);
  const jumps = pinJumps(pdf);
  const originals = pageRefsOf(pdf);
  const unused = new Set(originals);
  const pages = sources.map(({ pageIndex }) => {
    const original = originals[pageIndex];
    if (!original) throw damagedFile();
    return unused.delete(original) ? original : duplicatePage(pdf, original);
  });
  setPages(pdf, pages);
  const blanked = pages.filter((_, index) => sources[index]?.picture);
  erase(pdf, [...unused], blanked, jumps);
  return jumps;
}

/** Gives `pdf`, which is the main file, the plan's pages, still without their rotations and pictures. */
async function arrange(pdf: PDFDocument, { main, pages }: PagePlan, io: JobIo): Promise<void> {
  const stored = pages.map(({ source }) => source).filter(isStored);
  const sourcesIn = (path: string): PageSource[] => stored.filter((source) => source.path === path);
  keepPages(pdf, sourcesIn(main.path));
  const refsByPath = new Map([[main.path, pageRefsOf(pdf).values()]]);
  for (const { source, origin } of pages) {
    if (!isStored(source) || refsByPath.has(source.path)) continue;
    const { path } = source;
    try {
      const other = await (origin ? openCounted({ path, pageCount: origin.pageCount }, io) : open(path, io));
      // Its tags stay behind, so they need no pruning.
      drop(other.catalog, 'StructTreeRoot');
      refsByPath.set(path, importPages(other, keepPages(other, sourcesIn(path)), pdf).pages.values());
    } catch (error) {
      throw origin && error instanceof Refusal ? refusalAbout(origin.name, error.message) : error;
    }
  }
  setPages(
    pdf,
    pages.map(({ source }) =>
      isStored(source) ? refsByPath.get(source.path)!.next().value! : blankPage(pdf, source.blank),
    ),
  );
  movePageLabels(
    pdf,
    pages.map(({ source }) => (isStored(source) && source.path === main.path ? source.pageIndex : undefined)),
  );
}

/** The main file with the plan's pages, which come back by id, in order. They may share their Resources. */
export async function assemble(
  plan: PagePlan,
  io: JobIo,
): Promise<{ pdf: PDFDocument; pages: Map<string, PDFPage> }> {
  const pdf = await openCounted(plan.main, io);
  const unturned = plan.pages.map((page) => ({ ...page, rotation: 0 as const }));
  if (!hasMainPages({ main: plan.main, pages: unturned })) await arrange(pdf, plan, io);

  const pages = new Map<string, PDFPage>();
  const images = new Map<string, PDFRef>();
  for (const [index, { id, source, rotation }] of plan.pages.entries()) {
    const page = pdf.getPage(index);
    pages.set(id, page);
    if (rotation !== 0) {
      const own = numberAt(page.node, 'Rotate') ?? 0;
      // Readers ignore a rotation that is no right angle.
      const turned = (own % 90 === 0 ? own % 360 : 0) + 360 + rotation;
      put(page.node, 'Rotate', pdf.context.obj(turned % 360));
    }
    if (!isStored(source) || !source.picture) continue;
    const { path, rect } = source.picture;
    if (!images.has(path)) images.set(path, await embedImage(pdf, await io.read(path)));
    showPicture(page.node, images.get(path)!, rect);
  }
  return { pdf, pages };
}
