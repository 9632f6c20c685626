import { isFolder, type Item } from '@/domain/items';
import { requireTrashEntries } from '@/domain/trash';
import type { Database } from '@/platform/database';

import { type LibraryStorage, NotEnoughStorage } from './LibraryStorage';
import { readDocumentsWhere, readExistingItems } from './reads';
import type { Transaction } from './Transaction';

/** Few enough documents that the ballast's room holds the log of their removal. */
const SMALL_BATCH = 50;

type ChooseEntries = (database: Database) => Promise<Item[]>;

/**
 * Deletes Trash entries for good, with their files, in one transaction. If the disk is too full for even
 * that transaction's log, their largest documents go first, a few at a time, until it fits.
 */
export async function purgeEntries(storage: LibraryStorage, choose: ChooseEntries): Promise<void> {
  let chosen: Item[] | undefined;
  const remove = async (transaction: Transaction, isWhole: boolean): Promise<string[] | null> => {
    // Chosen once, so that nothing deleted between two attempts is taken along.
    const entries = await (chosen
      ? readExistingItems(transaction.database, storage.tree, chosen)
      : choose(transaction.database));
    chosen = entries;
    if (entries.length === 0) return null;
    requireTrashEntries(entries);
    const folderIds = entries.filter(isFolder).flatMap(({ id }) => storage.tree.subtreeIds(id));
    const documents = entries.filter((entry) => entry.kind !== 'folder');
    if (isWhole) return transaction.remove(folderIds, documents);
    const largest = documents
      .concat(await readDocumentsWhere(transaction.database, 'parent_id', folderIds))
      .sort((a, b) => b.sizeBytes - a.sizeBytes)
      .slice(0, SMALL_BATCH);
    if (largest.length === 0) throw new NotEnoughStorage();
    return transaction.remove([], largest);
  };

  const purge = async (isWhole: boolean): Promise<void> => {
    const paths = await storage.changeEvenIfFull((transaction) => remove(transaction, isWhole));
    if (!paths) return;
    await storage.deleteLooseFiles(paths);
    await storage.emptyLog();
    await storage.read(() => storage.replaceSpentBallast());
  };

  for (;;) {
    try {
      return await purge(true);
    } catch (error) {
      if (!(error instanceof NotEnoughStorage)) throw error;
      await purge(false);
    }
  }
}
