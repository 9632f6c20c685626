import { Refusal } from './errors';
import type { FolderTree } from './folderTree';
import { isFolder, type Item, type ItemRef, TRASH_ID } from './items';
import {
  destinationProblem,
  fitsAtDepth,
  livePlacement,
  relocate,
  type Relocation,
  requireLive,
  TOO_DEEP,
} from './placement';
import { trashPlacement } from './trash';

export type MoveVerdict =
  | { outcome: 'allowed' }
  /** Everything is there already. */
  | { outcome: 'unchanged' }
  | { outcome: 'refused'; reason: string };

function folderIdsOf(items: readonly ItemRef[]): Set<string> {
  return new Set(items.filter(isFolder).map((folder) => folder.id));
}

/** Leaves out what a folder among the items already carries. */
export function topmostItems<Ref extends ItemRef>(tree: FolderTree, items: readonly Ref[]): Ref[] {
  const folderIds = folderIdsOf(items);
  return items.filter((item) => folderIds.size === 0 || !tree.nearestOf(folderIds, item.parentId));
}

/**
 * The one rule for where items may go, asked by a hover, the Move dialog and the move itself.
 * The work that depends only on the items is done once, so that each answer is quick.
 */
export function moveJudge(tree: FolderTree, items: readonly ItemRef[]): (targetId: string) => MoveVerdict {
  const movers = topmostItems(tree, items);
  const folders = movers.filter(isFolder);
  const folderIds = folderIdsOf(folders);
  const parentIds = new Set(movers.map((item) => item.parentId));
  const refused = (reason: string): MoveVerdict => ({ outcome: 'refused', reason });

  return (targetId) => {
    if (parentIds.size === Number(parentIds.has(targetId))) return { outcome: 'unchanged' };
    if (targetId === TRASH_ID) return { outcome: 'allowed' };
    const problem = destinationProblem(tree, targetId);
    if (problem) return refused(problem);
    const holder = tree.nearestOf(folderIds, targetId);
    if (holder)
      return refused(
        `Can't move "${holder.name}" into ${holder.id === targetId ? 'itself' : 'its own subfolder'}`,
      );
    const depth = tree.depthOf(targetId);
    return folders.every((folder) => fitsAtDepth(tree, folder, depth))
      ? { outcome: 'allowed' }
      : refused(TOO_DEEP);
  };
}

/** All of the items go, or the move is refused. Deleting is a move to Trash. Names are settled by `withFreeNames`. */
export function planMove(
  tree: FolderTree,
  items: readonly Item[],
  targetId: string,
  now: number,
): Relocation[] {
  requireLive(tree, items);
  const verdict = moveJudge(tree, items)(targetId);
  if (verdict.outcome === 'refused') throw new Refusal(verdict.reason);
  return topmostItems(tree, items)
    .filter((item) => item.parentId !== targetId)
    .map((item) =>
      relocate(
        item,
        targetId === TRASH_ID ? trashPlacement(tree, item, now) : livePlacement(targetId, item.name),
      ),
    );
}
