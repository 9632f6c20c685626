import { v4 as uuid } from 'uuid';

import { isStored, pagesOf, type PlanPage } from '@/domain/editPlan';
import { Refusal, refusalAbout } from '@/domain/errors';
import type { LibraryDocument } from '@/domain/items';
import { blankLike, insertPages } from '@/domain/pageEdits';
import { rotated } from '@/domain/pageGeometry';
import { readOnlyReason, requireWorkableSize } from '@/domain/pdfLimits';
import { stopIfCancelled, type Task } from '@/domain/task';
import type { PickedFile } from '@/platform/pickedFile';

import type { EditSession } from './editing';
import { inputBytesOf, requirePageCount } from './editing/writePlan';
import { measurePage } from './engine';
import { writeImagesAsPdf } from './imagesToPdf';
import { discardPickedFile, readPickedFile, storeBytes } from './importFiles';
import { newScratchPath } from './library/paths';
import { requireStoredFile } from './requireStoredFile';

// Each insertion is one step for Undo, and resolves with the new pages.

/** A file's pages, under ids that no plan has. */
function newPagesOf(path: string, pageCount: number): PlanPage[] {
  const prefix = uuid();
  return pagesOf({ path, pageCount }).map((page) => ({ ...page, id: `${prefix}/${page.id}` }));
}

/** Refuses now what Save would refuse later. */
async function requireRoomFor({ library, plan }: EditSession, pages: readonly PlanPage[]): Promise<void> {
  await inputBytesOf(library, insertPages(plan, pages, 0));
}

export async function insertAt(
  session: EditSession,
  gap: number,
  pages: readonly PlanPage[],
  task: Task,
): Promise<readonly PlanPage[]> {
  await requireRoomFor(session, pages);
  stopIfCancelled(task.signal);
  session.apply((plan) => insertPages(plan, pages, gap));
  return pages;
}

export async function insertBlankPage(
  session: EditSession,
  gap: number,
  { source, rotation }: PlanPage,
  task: Task,
): Promise<readonly PlanPage[]> {
  const neighbour = isStored(source) ? await measurePage(source, { signal: task.signal }) : source.blank;
  const blank = blankLike(rotated(neighbour, rotation));
  return insertAt(session, gap, [{ id: uuid(), source: { blank }, rotation: 0 }], task);
}

/** The pages that a library PDF can give, with its saved annotations as part of them, or a Refusal that names it. */
export async function insertablePagesOf(session: EditSession, item: LibraryDocument): Promise<PlanPage[]> {
  const reason = readOnlyReason(item);
  if (reason !== null) throw refusalAbout(item.name, reason);
  await requireStoredFile(session.library, item);
  const origin = { name: item.name, pageCount: item.pageCount ?? 1 };
  const pages = newPagesOf(item.filePath, origin.pageCount).map((page) => ({ ...page, origin }));
  await requireRoomFor(session, pages);
  return pages;
}

/** The images become a PDF of the session's own, so the pages do not depend on the images staying where they are. */
function insertImages(
  session: EditSession,
  gap: number,
  imagePaths: readonly string[],
  imageBytes: number,
  task: Task,
): Promise<readonly PlanPage[]> {
  const path = newScratchPath('pdf');
  return session.library.withNewFiles([path], imageBytes, async () => {
    await writeImagesAsPdf(imagePaths, path, task);
    await requirePageCount(path, imagePaths.length);
    return insertAt(session, gap, newPagesOf(path, imagePaths.length), task);
  });
}

export async function insertLibraryImage(
  session: EditSession,
  gap: number,
  image: LibraryDocument,
  task: Task,
): Promise<readonly PlanPage[]> {
  requireWorkableSize((await inputBytesOf(session.library, session.plan)) + image.sizeBytes);
  await requireStoredFile(session.library, image);
  return insertImages(session, gap, [image.filePath], image.sizeBytes, task);
}

/** Inserts all of the files or, when one is refused, none. No copy of them outlasts the call. */
export async function insertPickedImages(
  session: EditSession,
  gap: number,
  pickedFiles: readonly PickedFile[],
  task: Task,
): Promise<readonly PlanPage[]> {
  const { library } = session;
  // The writer goes by a file's content, not its extension.
  const copies = pickedFiles.map((picked) => ({ picked, path: newScratchPath('jpg') }));
  const paths = copies.map(({ path }) => path);
  const statedBytes = pickedFiles.reduce((total, { size }) => total + (size ?? 0), 0);
  try {
    const planBytes = await inputBytesOf(library, session.plan);
    requireWorkableSize(planBytes + statedBytes);
    return await library.withNewFiles(paths, statedBytes, async () => {
      let storedBytes = 0;
      for (const [index, { picked, path }] of copies.entries()) {
        const { type, content } = await readPickedFile(library, picked).catch((error: unknown) => {
          throw error instanceof Refusal ? refusalAbout(picked.name, error.message) : error;
        });
        if (type === 'pdf')
          throw refusalAbout(picked.name, 'This is a PDF. Import it, then insert its pages');
        storedBytes += content.size;
        requireWorkableSize(planBytes + storedBytes);
        const report = (fraction: number): void => task.report((index + fraction) / copies.length / 2);
        await storeBytes(content, library.files, path, { ...task, report });
      }
      const report = (fraction: number): void => task.report((1 + fraction) / 2);
      return insertImages(session, gap, paths, storedBytes, { ...task, report });
    });
  } finally {
    pickedFiles.forEach(discardPickedFile);
  }
}
