import { type EditPlan, filesOf, hasMainPages } from '@/domain/editPlan';
import type { DocumentFile } from '@/domain/items';
import { requireWorkableSize } from '@/domain/pdfLimits';
import { stopIfCancelled, type Task } from '@/domain/task';

import { inspectPdf, runJob } from '../engine';
import type { Library } from '../library';
import type { PageRecords } from '../library/pageRecords';
import { newBasePath, newDocumentPaths } from '../library/paths';
import { pageFilesOf } from '../library/Transaction';

/** The plan's records as they are stored: by each page's place in the saved file. */
export function recordsOf({ pages, annotations, bookmarks }: EditPlan): PageRecords {
  const indexOf = new Map(pages.map(({ id }, index) => [id, String(index)]));
  const renumbered = <Placed extends { pageId: string }>(records: readonly Placed[]): Placed[] =>
    records.flatMap((record) => {
      const pageId = indexOf.get(record.pageId);
      return pageId === undefined ? [] : { ...record, pageId };
    });
  return { annotations: renumbered(annotations), bookmarks: renumbered(bookmarks) };
}

/** The size of all the files that the plan draws on. Refuses when they are more than can be worked on. */
export async function inputBytesOf(library: Library, plan: EditPlan): Promise<number> {
  let total = 0;
  for (const path of filesOf(plan)) total += (await library.files.sizeOf(path)) ?? 0;
  requireWorkableSize(total);
  return total;
}

/** The old file is about to be given up, so the new one must prove to a second reader that it opens. */
export async function requirePageCount(path: string, pageCount: number): Promise<void> {
  if ((await inspectPdf(path)).pageCount !== pageCount)
    throw new Error('The new file has the wrong number of pages');
}

/** Writes the plan to new files, and calls `keep` to record them. If that does not happen, they are deleted. */
export async function writePlan<Result>(
  library: Library,
  plan: EditPlan,
  task: Task,
  keep: (file: DocumentFile) => Promise<Result>,
): Promise<Result> {
  const { files } = library;
  const { filePath, thumbnailPath } = newDocumentPaths('.pdf', 'pdf');
  const basePath = plan.annotations.length > 0 ? newBasePath() : null;
  const paths = pageFilesOf({ filePath, basePath });
  const pageCount = plan.pages.length;

  return library.withNewFiles(paths, (await inputBytesOf(library, plan)) * paths.length, async () => {
    const isCopy = hasMainPages(plan);
    const compose = async (): Promise<void> => {
      const composedBase = isCopy ? undefined : (basePath ?? undefined);
      await runJob('compose', { plan, outputPath: filePath, basePath: composedBase }, paths, task);
      await Promise.all((isCopy ? [filePath] : paths).map((path) => requirePageCount(path, pageCount)));
    };
    const writings = [
      isCopy && files.copy(plan.main.path, basePath ?? filePath),
      (basePath || !isCopy) && compose(),
    ];
    // When one fails, the other must have stopped before their files are deleted.
    await Promise.allSettled(writings);
    await Promise.all(writings);
    const sizeBytes = await files.sizeOf(filePath);
    if (!sizeBytes) throw new Error('The file was not written');
    stopIfCancelled(task.signal);
    return keep({ filePath, basePath, thumbnailPath, sizeBytes, pageCount, isProtected: false });
  });
}
