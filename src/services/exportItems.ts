import { entryBytes, planArchive } from '@/domain/archivePlan';
import { Refusal } from '@/domain/errors';
import { portableName } from '@/domain/exportNames';
import { storedTypeOf } from '@/domain/fileType';
import { countOf } from '@/domain/format';
import { isFolder, type Item, type ItemRef, type LibraryDocument } from '@/domain/items';
import { topmostItems } from '@/domain/moves';
import { stopIfCancelled, type Task } from '@/domain/task';
import type { HandOver } from '@/platform/outgoingFile';
import { clearExports, createOutgoingFile, prepareStoredFile, SHARES_BY_COPY } from '@/platform/share';

import { writeZip } from './exportZip';
import type { Library } from './library';

const MIME_TYPES = { pdf: 'application/pdf', jpeg: 'image/jpeg', png: 'image/png' };

interface PreparedExport {
  handOver: HandOver;
  /** The entries left out of a ZIP because their file is missing. One lost file must not lock in the rest. */
  missing: string[];
}

let leftoversCleared: Promise<void> | undefined;

/** Removes the last run's exports: once, and before this run makes any, so that none is taken from its receiver. */
export function clearLeftoverExports(): Promise<void> {
  leftoversCleared ??= clearExports().catch(() => undefined);
  return leftoversCleared;
}

/** Earlier exports are kept a while for their receivers, but never stand in the way of a new one. */
async function makeRoom(library: Library, bytes: number): Promise<void> {
  await clearLeftoverExports();
  try {
    await library.requireSpace(bytes);
  } catch {
    await clearExports();
    await library.requireSpace(bytes);
  }
}

async function prepareDocument(
  library: Library,
  { name, kind, filePath }: LibraryDocument,
): Promise<PreparedExport> {
  const size = await library.files.sizeOf(filePath);
  if (size === null) throw new Refusal(`The file of "${name}" is missing`);
  if (SHARES_BY_COPY) await makeRoom(library, size);
  const handOver = await prepareStoredFile(
    filePath,
    portableName(name, kind),
    MIME_TYPES[storedTypeOf(name)],
  );
  return { handOver, missing: [] };
}

async function prepareArchive(
  library: Library,
  title: string,
  items: readonly Item[],
  task: Task,
): Promise<PreparedExport> {
  const folderIds = items.filter(isFolder).flatMap(({ id }) => library.tree.subtreeIds(id));
  const documents = await library.documentsIn(folderIds);
  const entries = planArchive(library.tree, items, documents);
  await makeRoom(
    library,
    entries.reduce((sum, entry) => sum + entryBytes(entry), 0),
  );
  const output = await createOutgoingFile(portableName(`${title}.zip`, 'pdf'), 'application/zip');
  try {
    const missing = await writeZip(library.files, entries, output, task);
    stopIfCancelled(task.signal);
    await output.finish();
    return { handOver: output.handOver, missing };
  } catch (error) {
    await output.abandon().catch(() => undefined);
    stopIfCancelled(task.signal);
    throw error;
  }
}

/** One document as its stored bytes; a folder or several items as one ZIP. */
export async function prepareExport(
  library: Library,
  selection: readonly ItemRef[],
  task: Task,
): Promise<PreparedExport> {
  const topmost = topmostItems(library.tree, selection);
  const documents = await library.documentsById(
    topmost.filter((item) => !isFolder(item)).map(({ id }) => id),
  );
  const folders = topmost.flatMap(({ id }) => library.tree.find(id)?.folder ?? []);
  const items = [...folders, ...documents];
  const [first] = items;
  if (!first || items.length < topmost.length) throw new Refusal('Some of these items no longer exist');
  if (items.length > 1) return prepareArchive(library, countOf(items.length, 'item'), items, task);
  return first.kind === 'folder'
    ? prepareArchive(library, first.name, items, task)
    : prepareDocument(library, first);
}
