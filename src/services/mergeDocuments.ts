import type { Bookmark } from '@/domain/editPlan';
import { Refusal, refusalAbout } from '@/domain/errors';
import type { LibraryDocument } from '@/domain/items';
import { acceptName } from '@/domain/names';
import { REMOVE_PASSWORD, requireWorkableSize } from '@/domain/pdfLimits';
import { requireDestination } from '@/domain/placement';
import { stopIfCancelled, type Task } from '@/domain/task';

import { requirePageCount } from './editing/writePlan';
import { runJob } from './engine';
import type { Library } from './library';
import { requireStoredFile } from './requireStoredFile';

interface MergeRequest {
  /** In the order of their pages in the result. */
  documentIds: readonly string[];
  folderId: string;
  /** As typed. */
  name: string;
}

export function totalsOf(sources: readonly LibraryDocument[]): { pageCount: number; sizeBytes: number } {
  return {
    pageCount: sources.reduce((total, { pageCount }) => total + (pageCount ?? 0), 0),
    sizeBytes: sources.reduce((total, { sizeBytes }) => total + sizeBytes, 0),
  };
}

/** The documents in the order given, or a Refusal with the reason why they cannot be merged. It opens no file. */
export async function mergeSourcesOf(
  library: Library,
  documentIds: readonly string[],
): Promise<LibraryDocument[]> {
  const found = new Map((await library.documentsById(documentIds)).map((item) => [item.id, item]));
  const sources = documentIds.map((id) => {
    const item = found.get(id);
    if (!item || !library.tree.isLive(item.parentId))
      throw new Refusal('One of these documents has been deleted');
    if (item.kind !== 'pdf') throw refusalAbout(item.name, 'Only PDFs can be merged');
    if (item.isProtected) throw refusalAbout(item.name, REMOVE_PASSWORD);
    return item;
  });
  if (sources.length < 2) throw new Refusal('Select 2 or more PDFs');
  requireWorkableSize(totalsOf(sources).sizeBytes);
  return sources;
}

async function mergedBookmarks(library: Library, sources: readonly LibraryDocument[]): Promise<Bookmark[]> {
  const merged: Bookmark[] = [];
  let pagesBefore = 0;
  for (const { id, pageCount } of sources) {
    for (const bookmark of (await library.pageRecordsOf(id)).bookmarks)
      merged.push({ ...bookmark, pageId: String(pagesBefore + Number(bookmark.pageId)) });
    pagesBefore += pageCount ?? 0;
  }
  return merged;
}

/** Adds the new document whole or not at all. It reads the flattened files, so annotations become part of the pages. */
export async function mergeDocuments(
  library: Library,
  { documentIds, folderId, name }: MergeRequest,
  task: Task,
): Promise<LibraryDocument> {
  const details = {
    parentId: folderId,
    name: acceptName(name, 'pdf', '.pdf'),
    kind: 'pdf',
    source: 'merge',
  } as const;
  requireDestination(library.tree, folderId);
  const sources = await mergeSourcesOf(library, documentIds);
  for (const source of sources) await requireStoredFile(library, source);
  const { pageCount, sizeBytes } = totalsOf(sources);

  return library.addDocument({ ...details, estimatedBytes: sizeBytes }, async (outputPath) => {
    const inputs = sources.map((source) => ({ path: source.filePath, name: source.name }));
    const counts = await runJob('merge', { sources: inputs, outputPath }, [outputPath], task);
    // The records hold what the viewer shows. A writer that finds other pages would lose some, or add hidden ones.
    const misread = sources.find((source, index) => source.pageCount !== counts[index]);
    if (misread) throw refusalAbout(misread.name, "The file is damaged, so its pages can't be copied");
    await requirePageCount(outputPath, pageCount);
    const records = { annotations: [], bookmarks: await mergedBookmarks(library, sources) };
    stopIfCancelled(task.signal);
    return { pageCount, isProtected: false, records };
  });
}
