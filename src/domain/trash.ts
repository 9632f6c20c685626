import { Refusal } from './errors';
import type { FolderTree } from './folderTree';
import {
  type FolderColor,
  type Item,
  type ItemRef,
  type OriginStep,
  type Placement,
  ROOT_ID,
  TRASH_ID,
} from './items';
import { nameKey } from './nameKeys';
import { fitsAtDepth, livePlacement, MAX_DEPTH, relocate, type Relocation } from './placement';

export const TRASH_DAYS = 30;
const DAY_MS = 24 * 60 * 60 * 1000;

export interface NewFolder {
  id: string;
  parentId: string;
  name: string;
  color: FolderColor;
}

/** Entries deleted before this time are purged. */
export function purgeCutoff(now: number): number {
  return now - TRASH_DAYS * DAY_MS;
}

export function daysLeft(deletedAt: number, now: number): number {
  return Math.max(0, Math.min(TRASH_DAYS, Math.ceil((deletedAt - purgeCutoff(now)) / DAY_MS)));
}

function stepsTo(tree: FolderTree, folderId: string): OriginStep[] {
  return tree
    .pathTo(folderId)
    .slice(1)
    .map(({ id, name, color }) => ({ id, name, color }));
}

/** An entry leaves its folder and remembers the path, so it depends on no other entry. */
export function trashPlacement(tree: FolderTree, item: ItemRef, now: number): Placement {
  return { parentId: TRASH_ID, name: item.name, deletedAt: now, origin: stepsTo(tree, item.parentId) };
}

/** The path that an entry returns to: its nearest old ancestor that is still there, wherever that is now, then the missing rest. */
export function returnPath(tree: FolderTree, entry: Pick<Item, 'origin'>): OriginStep[] {
  const origin = entry.origin ?? [];
  const nearest = origin.findLastIndex((step) => tree.isLive(step.id));
  return [...stepsTo(tree, origin[nearest]?.id ?? ROOT_ID), ...origin.slice(nearest + 1)];
}

export function requireTrashEntries(items: readonly Item[]): void {
  const stray = items.find((item) => item.parentId !== TRASH_ID);
  if (stray) throw new Refusal(`"${stray.name}" is not in Trash`);
}

/**
 * Returns each entry to its old path. A missing folder of that path is one of the same name if there is
 * one, and is otherwise made again. Names are settled by `withFreeNames`.
 */
export function planRestore(
  tree: FolderTree,
  entries: readonly Item[],
  newId: () => string,
): { newFolders: NewFolder[]; relocations: Relocation[] } {
  requireTrashEntries(entries);
  const newFolders: NewFolder[] = [];
  const idsByPlace = new Map<string, string>();

  const folderFor = (parentId: string, step: OriginStep): string => {
    if (tree.find(step.id)?.folder.parentId === parentId) return step.id;
    const key = nameKey(step.name);
    const siblings = (): OriginStep[] => (tree.find(parentId) ? tree.childrenOf(parentId) : []);
    let id =
      idsByPlace.get(`${parentId}/${key}`) ?? siblings().find((folder) => nameKey(folder.name) === key)?.id;
    if (id === undefined) {
      id = newId();
      newFolders.push({ ...step, id, parentId });
    }
    idsByPlace.set(`${parentId}/${key}`, id);
    return id;
  };

  const relocations = entries.map((entry) => {
    // Where the old place has since moved too deep, the entry stops at the deepest folder that can hold it.
    const path = returnPath(tree, entry).filter(
      (_, index) => index < MAX_DEPTH && fitsAtDepth(tree, entry, index + 1),
    );
    return relocate(entry, livePlacement(path.reduce(folderFor, ROOT_ID), entry.name));
  });
  return { newFolders, relocations };
}

/**
 * Splits entries into those to restore now and those whose old path runs through one of them, which
 * follow afterwards so that they land in the restored folder and not in a copy of it.
 */
export function nextToRestore(tree: FolderTree, entries: readonly Item[]): { now: Item[]; later: Item[] } {
  const ids = new Set(entries.map((entry) => entry.id));
  const waits = (entry: Item): boolean =>
    (entry.origin ?? []).some((step) => (tree.nearestOf(ids, step.id)?.id ?? entry.id) !== entry.id);
  const later = new Set(entries.filter(waits));
  return later.size === entries.length
    ? { now: [...entries], later: [] }
    : { now: entries.filter((entry) => !later.has(entry)), later: [...later] };
}

/** A deleted folder is one entry, whatever it holds. */
export function countTrashEntries(tree: FolderTree): number {
  const { childIds, folder } = tree.node(TRASH_ID);
  return childIds.length + folder.documentCount;
}
