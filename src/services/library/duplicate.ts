import { v4 as uuid } from 'uuid';

import { isFolder, type Item, type LibraryDocument } from '@/domain/items';
import { Refusal } from '@/domain/errors';
import { MAX_DEPTH, requireDestination, requireLive, TOO_DEEP } from '@/domain/placement';
import { stopIfCancelled, type Task } from '@/domain/task';
import type { NewFolder } from '@/domain/trash';

import type { LibraryStorage } from './LibraryStorage';
import { freeNameIn } from './naming';
import { copyPageRecords } from './pageRecords';
import { newBasePath, newDocumentPaths } from './paths';
import { readDocumentsWhere, readItem } from './reads';
import { pageFilesOf } from './Transaction';

/** Copies a document, or a folder with all that it holds, next to the original. Returns the copy's id and name. */
export async function duplicateItem(
  storage: LibraryStorage,
  ref: Pick<Item, 'id' | 'kind' | 'name'>,
  task: Task,
): Promise<{ id: string; name: string }> {
  const { item, folders, documents, height } = await storage.read(async (database) => {
    const { tree } = storage;
    const current = await readItem(database, tree, ref);
    requireLive(tree, [current]);
    const folderIds = isFolder(current) ? tree.subtreeIds(current.id) : [];
    return {
      item: current,
      height: isFolder(current) ? tree.node(current.id).height + 1 : 0,
      folders: folderIds.map((id) => tree.node(id).folder),
      documents:
        current.kind === 'folder' ? await readDocumentsWhere(database, 'parent_id', folderIds) : [current],
    };
  });

  const newIds = new Map([...folders, ...documents].map(({ id }) => [id, uuid()]));
  const copyId = (id: string): string => newIds.get(id) ?? id;
  const copies = documents.map((original) => ({
    original,
    paths: {
      ...newDocumentPaths(original.name, original.kind),
      basePath: original.basePath && newBasePath(),
    },
  }));
  // A base is about as large as the file that was made from it.
  const totalBytes = documents.reduce((sum, each) => sum + each.sizeBytes * pageFilesOf(each).length, 0);

  return storage.withNewFiles(
    copies.flatMap(({ paths }) => pageFilesOf(paths)),
    totalBytes,
    async () => {
      // The queue stays free while the files are copied.
      for (const [index, { original, paths }] of copies.entries()) {
        stopIfCancelled(task.signal);
        task.report(index / copies.length, original.name);
        const copyFile = (from: string, to: string): Promise<void> =>
          storage.files.copy(from, to).catch(async (error: unknown) => {
            if ((await storage.files.sizeOf(from)) !== null) throw error;
            throw new Refusal(`"${original.name}" was changed or deleted before it could be copied`);
          });
        await copyFile(original.filePath, paths.filePath);
        if (original.basePath && paths.basePath) await copyFile(original.basePath, paths.basePath);
      }
      stopIfCancelled(task.signal);
      return storage.change(async (transaction) => {
        requireDestination(storage.tree, item.parentId);
        if (storage.tree.depthOf(item.parentId) + height > MAX_DEPTH) throw new Refusal(TOO_DEEP);
        const name = await freeNameIn(transaction.database, item.parentId, item.name, item.kind);
        const placeOf = (original: Item): Pick<NewFolder, 'id' | 'parentId' | 'name'> => ({
          id: copyId(original.id),
          parentId: copyId(original.parentId),
          name: original.id === item.id ? name : original.name,
        });
        await transaction.addFolders(folders.map((folder) => ({ ...placeOf(folder), color: folder.color })));
        await transaction.addDocuments(
          copies.map(({ original, paths }): LibraryDocument => ({
            ...original,
            ...placeOf(original),
            ...paths,
            createdAt: transaction.now,
          })),
        );
        await copyPageRecords(transaction, new Map(documents.map(({ id }) => [id, copyId(id)])));
        return { id: copyId(item.id), name };
      });
    },
  );
}
