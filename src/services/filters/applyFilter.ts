import { type EditPlan, isStored, type PagePicture, type PlanPage } from '@/domain/editPlan';
import { Refusal } from '@/domain/errors';
import { appliesTo, type Filter, pictureSizeOf, replacedTextOn } from '@/domain/filters';
import { countOf, formatNumber } from '@/domain/format';
import type { Rotation } from '@/domain/pageGeometry';
import { requireWorkableSize } from '@/domain/pdfLimits';
import { stopIfCancelled, type Task } from '@/domain/task';
import { workingAhead } from '@/domain/workingAhead';
import { writeFile } from '@/platform/fileStore';
import { loadSkia } from '@/platform/skia';

import type { EditSession } from '../editing';
import { inputBytesOf } from '../editing/writePlan';
import { measurePage, renderPageAsJpeg, type RenderRequest } from '../engine';
import { newScratchPath } from '../library/paths';
import { paintPicture, pictureExtensionOf } from './painting';

/** What a full page of text comes to. */
const BYTES_PER_PIXEL = { jpg: 0.15, png: 0.02 };
/** The engine draws these while Skia filters the page before them. */
const PAGES_AHEAD = 2;

interface Drawing {
  request: RenderRequest;
  picture: PagePicture;
}

/** `pictureOf` gives each of those pages its picture, or none. */
function withPictures(
  plan: EditPlan,
  pageIds: ReadonlySet<string>,
  pictureOf: (pageId: string) => PagePicture | undefined,
): EditPlan {
  const pages = plan.pages.map((page): PlanPage => {
    if (!pageIds.has(page.id) || !isStored(page.source)) return page;
    const { path, pageIndex } = page.source;
    const picture = pictureOf(page.id);
    return { ...page, source: picture ? { path, pageIndex, picture } : { path, pageIndex } };
  });
  return { ...plan, pages };
}

/** By page id. Each starts from the file's page, so filters never pile up. */
async function planDrawings(
  plan: EditPlan,
  pages: readonly PlanPage[],
  filter: Filter,
  signal: AbortSignal,
): Promise<Map<string, Drawing>> {
  const drawings = new Map<string, Drawing>();
  for (const { id, source } of pages) {
    if (!isStored(source)) continue;
    const unfiltered = { path: source.path, pageIndex: source.pageIndex };
    const geometry = await measurePage(unfiltered, { signal });
    drawings.set(id, {
      request: {
        ...unfiltered,
        rotation: ((360 - geometry.rotation) % 360) as Rotation,
        size: pictureSizeOf({ ...geometry, rotation: 0 }),
        layer: 'content',
        covered: replacedTextOn(plan, id),
      },
      picture: { path: newScratchPath(pictureExtensionOf(filter)), rect: geometry.box },
    });
  }
  return drawings;
}

/** Filters the pages as one step for Undo, or not at all. */
export async function applyFilter(
  session: EditSession,
  chosenPages: readonly PlanPage[],
  filter: Filter,
  { signal, report }: Task,
): Promise<void> {
  const { library, plan, readOnlyReason } = session;
  if (readOnlyReason !== null) throw new Refusal(readOnlyReason);
  const pages = chosenPages.filter((page) => appliesTo(filter, page));
  if (pages.length === 0) return;
  const pageIds = new Set(pages.map(({ id }) => id));
  const unfiltered = (current: EditPlan): EditPlan => withPictures(current, pageIds, () => undefined);
  if (filter.name === 'Original') return session.apply(unfiltered);

  report(0, `Measuring ${countOf(pages.length, 'page')}`);
  const byPage = await planDrawings(plan, pages, filter, signal);
  const drawings = [...byPage.values()];
  const pixels = drawings.reduce((sum, { request: { size } }) => sum + size.width * size.height, 0);
  const estimatedBytes = pixels * BYTES_PER_PIXEL[pictureExtensionOf(filter)];
  // A plan that draws on more could never be saved.
  let inputBytes = await inputBytesOf(library, unfiltered(plan));
  requireWorkableSize(inputBytes + estimatedBytes);

  const paths = drawings.map(({ picture }) => picture.path);
  await library.withNewFiles(paths, estimatedBytes, async () => {
    const skia = await loadSkia();
    const contents = workingAhead(drawings, PAGES_AHEAD, ({ request }) =>
      renderPageAsJpeg(request, { signal }),
    );
    for (const [index, { picture }, content] of contents) {
      report(index / drawings.length, `Page ${formatNumber(index + 1)} of ${formatNumber(drawings.length)}`);
      const bytes = paintPicture(skia, await content, filter);
      inputBytes += bytes.length;
      requireWorkableSize(inputBytes);
      await writeFile(library.files, picture.path, bytes);
      stopIfCancelled(signal);
    }
    session.apply((current) => withPictures(current, pageIds, (id) => byPage.get(id)?.picture));
  });
}
