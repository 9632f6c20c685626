import { Refusal } from './errors';
import type { FolderTree } from './folderTree';
import { isFolder, type Item, TRASH_ID } from './items';
import { fitsAtDepth, relocate, type Relocation, requireLive, TOO_DEEP } from './placement';

/**
 * Puts each item back in its old place under its old name, or refuses because of what has changed since.
 * `items` are those of `done` as they are now. The old names are checked by `requireFreeNames`.
 */
export function planUndo(
  tree: FolderTree,
  done: readonly Relocation[],
  items: readonly Item[],
): Relocation[] {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const inverse = done.map(({ id, from, to }) => {
    const item = itemsById.get(id);
    if (!item) throw new Refusal(`"${to.name}" was deleted forever`);
    if (to.parentId !== TRASH_ID) requireLive(tree, [item]);
    if (item.parentId !== to.parentId || item.name !== to.name || item.deletedAt !== to.deletedAt) {
      throw new Refusal(`"${item.name}" has been moved or renamed since`);
    }
    if (!tree.isLive(from.parentId))
      throw new Refusal(`the folder that held "${from.name}" has been deleted`);
    return relocate(item, from);
  });
  requireSoundTree(tree, inverse.filter(isFolder));
  return inverse;
}

/** Folders that go to different places can form a cycle together that none of them forms alone. */
function requireSoundTree(tree: FolderTree, relocations: readonly Relocation[]): void {
  const newParents = new Map(relocations.map(({ id, to }) => [id, to.parentId]));
  for (const folder of relocations) {
    const ancestors = new Set<string>();
    for (
      let id = folder.to.parentId;
      tree.find(id);
      id = newParents.get(id) ?? tree.node(id).folder.parentId
    ) {
      if (ancestors.has(id)) throw new Refusal(`"${folder.to.name}" would end up inside itself`);
      ancestors.add(id);
    }
    if (!fitsAtDepth(tree, folder, ancestors.size - 1)) throw new Refusal(TOO_DEEP);
  }
}
