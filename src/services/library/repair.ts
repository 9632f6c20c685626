import { FolderTree, strandedFolders } from '@/domain/folderTree';
import { type Item, ROOT_ID, TRASH_ID } from '@/domain/items';
import { livePlacement, relocate } from '@/domain/placement';
import type { Database } from '@/platform/database';

import type { LibraryStorage } from './LibraryStorage';
import { relocateUnderFreeNames } from './naming';
import { readDocuments, readFolders } from './reads';
import { inTransaction } from './schema';
import { Transaction } from './Transaction';

// The app never writes a cycle or a missing parent. If one gets in all the same, what it hides goes to the root.

async function moveToRoot(transaction: Transaction, items: readonly Item[]): Promise<void> {
  await relocateUnderFreeNames(
    transaction,
    items.map((item) => relocate(item, livePlacement(ROOT_ID, item.name))),
  );
}

export async function readRepairedTree(database: Database, now: number): Promise<FolderTree> {
  const folders = await readFolders(database);
  const stranded = strandedFolders(folders);
  if (stranded.length === 0) return FolderTree.of(folders);
  await inTransaction(database, () => moveToRoot(new Transaction(database, now), stranded));
  return FolderTree.of(await readFolders(database));
}

export async function rescueStrandedDocuments(storage: LibraryStorage): Promise<void> {
  // Counting is much quicker than looking for them, and the folders' counts leave them out.
  const isAnyStranded = await storage.read(async (database) => {
    const [row] = await database.query<{ total: number }>('SELECT count(*) AS total FROM documents');
    return (
      row?.total !== storage.tree.node(ROOT_ID).totalDocuments + storage.tree.node(TRASH_ID).totalDocuments
    );
  });
  if (!isAnyStranded) return;
  await storage.changeEvenIfFull(async (transaction) =>
    moveToRoot(
      transaction,
      await readDocuments(transaction.database, 'documents WHERE parent_id NOT IN (SELECT id FROM folders)'),
    ),
  );
}
