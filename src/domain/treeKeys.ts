import type { FolderTree } from './folderTree';
import { ROOT_ID } from './items';
import { searchKey } from './nameKeys';

export interface TreeRows {
  tree: FolderTree;
  /** The visible folders, top to bottom. */
  ids: readonly string[];
  openIds: ReadonlySet<string>;
}

type TreeKeyEffect = { focus: string } | { open: readonly string[] } | { close: string };

/** What a navigation key does on the focused row, by the WAI-ARIA tree pattern. Undefined for any other key. */
export function treeKeyEffect(
  { tree, ids, openIds }: TreeRows,
  focusedId: string,
  key: string,
): TreeKeyEffect | undefined {
  const { folder, childIds } = tree.node(focusedId);
  const index = ids.indexOf(focusedId);
  const focus = (id: string | undefined): TreeKeyEffect => ({
    focus: id !== undefined && ids.includes(id) ? id : focusedId,
  });
  const isOpen = childIds.length > 0 && openIds.has(focusedId);
  switch (key) {
    case 'ArrowDown':
      return focus(ids[index + 1]);
    case 'ArrowUp':
      return focus(ids[index - 1]);
    case 'Home':
      return focus(ids[0]);
    case 'End':
      return focus(ids.at(-1));
    case 'ArrowRight':
      return isOpen || childIds.length === 0 ? focus(childIds[0]) : { open: [focusedId] };
    case 'ArrowLeft':
      return isOpen ? { close: focusedId } : focus(folder.parentId);
    case '*':
      return { open: tree.find(folder.parentId)?.childIds ?? [focusedId] };
    default:
      return undefined;
  }
}

/** The next row whose name starts with what was typed. One letter, or the same one again, moves on from the focused row. */
export function typeAheadMatch(
  { tree, ids }: TreeRows,
  focusedId: string,
  typed: string,
): string | undefined {
  const letters = [...searchKey(typed)];
  const isOneLetter = new Set(letters).size === 1 && !/\d/.test(typed);
  const prefix = isOneLetter ? (letters[0] ?? '') : letters.join('');
  const start = ids.indexOf(focusedId) + (isOneLetter || letters.length === 1 ? 1 : 0);
  return [...ids.slice(start), ...ids.slice(0, start)].find((id) => {
    const { folder } = tree.node(id);
    // The root has no stored key.
    return (folder.searchKey || searchKey(folder.name)).startsWith(prefix);
  });
}

export function visibleRows(tree: FolderTree, openIds: ReadonlySet<string>): TreeRows {
  return { tree, openIds, ids: tree.subtreeIds(ROOT_ID, (id) => openIds.has(id)) };
}
