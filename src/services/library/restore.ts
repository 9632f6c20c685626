import { v4 as uuid } from 'uuid';

import type { FolderTree } from '@/domain/folderTree';
import type { Item } from '@/domain/items';
import type { Relocation } from '@/domain/placement';
import { nextToRestore, planRestore } from '@/domain/trash';

import { relocateUnderFreeNames } from './naming';
import { readFolders } from './reads';
import type { Transaction } from './Transaction';

/** Restores the entries in one transaction, each after those that its old path runs through. */
export async function restoreEntries(
  transaction: Transaction,
  tree: FolderTree,
  entries: readonly Item[],
): Promise<Relocation[]> {
  const { now, later } = nextToRestore(tree, entries);
  const { newFolders, relocations } = planRestore(tree, now, uuid);
  await transaction.addFolders(newFolders);
  const restored = await relocateUnderFreeNames(transaction, relocations);
  if (later.length === 0) return restored;
  // Nothing is committed yet, so the rest are planned on a copy that the screens never see.
  const draft = tree
    .copy()
    .with(await readFolders(transaction.database, [...transaction.touchedFolderIds]), []);
  return restored.concat(await restoreEntries(transaction, draft, later));
}
