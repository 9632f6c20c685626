import { utf8Length, withPortableNames } from './exportNames';
import type { FolderTree } from './folderTree';
import type { Item, LibraryDocument } from './items';

/** An entry's two headers and its data descriptor, with their ZIP64 and time fields, at most. */
const ENTRY_OVERHEAD_BYTES = 256;

export interface ArchiveEntry {
  /** A folder's ends with a slash. */
  path: string;
  item: Item;
}

/** The entries for `items` and all below them, each folder before its contents. `documents` are those below. */
export function planArchive(
  tree: FolderTree,
  items: readonly Item[],
  documents: readonly LibraryDocument[],
): ArchiveEntry[] {
  const documentsByFolder = new Map<string, LibraryDocument[]>();
  for (const item of documents) {
    const siblings = documentsByFolder.get(item.parentId) ?? [];
    siblings.push(item);
    documentsByFolder.set(item.parentId, siblings);
  }
  const entries: ArchiveEntry[] = [];
  const addAll = (prefix: string, siblings: readonly Item[]): void => {
    for (const { item, name } of withPortableNames(siblings)) {
      const path = prefix + name + (item.kind === 'folder' ? '/' : '');
      entries.push({ path, item });
      if (item.kind === 'folder')
        addAll(path, [...tree.childrenOf(item.id), ...(documentsByFolder.get(item.id) ?? [])]);
    }
  };
  addAll('', items);
  return entries;
}

/** No less than the entry takes in a ZIP. */
export function entryBytes({ path, item }: ArchiveEntry): number {
  return ENTRY_OVERHEAD_BYTES + 2 * utf8Length(path) + (item.kind === 'folder' ? 0 : item.sizeBytes);
}
