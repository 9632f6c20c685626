import { Refusal } from './errors';
import type { FolderTree } from './folderTree';
import { isFolder, type Item, type ItemKind, type ItemRef, type Placement, TRASH_ID } from './items';
import type { SiblingNames } from './names';

export const MAX_DEPTH = 100;
export const TOO_DEEP = `Folders can be nested at most ${MAX_DEPTH} deep`;

/** One item's change of place or name. Swapping `from` and `to` is its inverse. */
export interface Relocation {
  id: string;
  kind: ItemKind;
  from: Placement;
  to: Placement;
}

/** The names that a newcomer of this kind could clash with in this folder. */
export type NamesIn = (parentId: string, kind: ItemKind) => SiblingNames;

export function livePlacement(parentId: string, name: string): Placement {
  return { parentId, name, deletedAt: null, origin: null };
}

export function relocate({ id, kind, parentId, name, deletedAt, origin }: Item, to: Placement): Relocation {
  return { id, kind, from: { parentId, name, deletedAt, origin }, to };
}

/** Whether the item, with all the folders that it holds, stays within the limit under a folder at `depth`. */
export function fitsAtDepth(tree: FolderTree, item: Pick<ItemRef, 'id' | 'kind'>, depth: number): boolean {
  return !isFolder(item) || depth + 1 + (tree.find(item.id)?.height ?? 0) <= MAX_DEPTH;
}

/** Why nothing can be put into this folder, if that is so. */
export function destinationProblem(tree: FolderTree, folderId: string): string | undefined {
  if (tree.isLive(folderId)) return undefined;
  const folder = tree.find(folderId)?.folder;
  return folder ? `"${folder.name}" is in Trash` : 'That folder no longer exists';
}

export function requireDestination(tree: FolderTree, folderId: string): void {
  const problem = destinationProblem(tree, folderId);
  if (problem) throw new Refusal(problem);
}

export function requireRoomForSubfolder(tree: FolderTree, parentId: string): void {
  requireDestination(tree, parentId);
  if (tree.depthOf(parentId) >= MAX_DEPTH) throw new Refusal(TOO_DEEP);
}

export function requireLive(tree: FolderTree, items: readonly ItemRef[]): void {
  for (const item of items) {
    if (tree.isLive(item.parentId)) continue;
    throw new Refusal(
      tree.find(item.parentId) ? `"${item.name}" is in Trash` : `"${item.name}" can't be changed`,
    );
  }
}

/** Gives each newcomer whose name is taken the next free " (n)". Those whose names are free keep them. */
export function withFreeNames(relocations: readonly Relocation[], namesIn: NamesIn): Relocation[] {
  const clashing = new Set<Relocation>();
  for (const relocation of relocations) {
    const { kind, to } = relocation;
    if (to.parentId === TRASH_ID) continue;
    const names = namesIn(to.parentId, kind);
    if (names.holderOf(to.name) === undefined) names.add(to.name);
    else clashing.add(relocation);
  }
  return relocations.map((relocation) => {
    const { kind, to } = relocation;
    return clashing.has(relocation)
      ? { ...relocation, to: { ...to, name: namesIn(to.parentId, kind).claim(to.name, kind) } }
      : relocation;
  });
}
