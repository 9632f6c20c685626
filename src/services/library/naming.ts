import type { ItemKind } from '@/domain/items';
import { type NamesIn, type Relocation, withFreeNames } from '@/domain/placement';
import type { Database } from '@/platform/database';

import { readNamesNear } from './reads';
import type { Transaction } from './Transaction';

export function namesAtDestinations(
  database: Database,
  relocations: readonly Relocation[],
): Promise<NamesIn> {
  const arrivals = relocations.filter(({ to }) => to.deletedAt === null);
  return readNamesNear(
    database,
    arrivals.map(({ kind, to }) => ({ ...to, kind })),
  );
}

/** The name that a new item will get in this folder. */
export async function freeNameIn(
  database: Database,
  parentId: string,
  name: string,
  kind: ItemKind,
): Promise<string> {
  return (await readNamesNear(database, [{ parentId, name, kind }]))(parentId, kind).freeName(name, kind);
}

/** Carries the relocations out, numbering the names that are taken, and returns them as they were done. */
export async function relocateUnderFreeNames(
  transaction: Transaction,
  wanted: readonly Relocation[],
): Promise<Relocation[]> {
  const relocations = withFreeNames(wanted, await namesAtDestinations(transaction.database, wanted));
  await transaction.relocate(relocations);
  return relocations;
}
