import { compareByName, type FolderTree } from './folderTree';
import type { Folder } from './items';

export const SORT_FIELDS = ['name', 'date', 'size'] as const;
export type SortField = (typeof SORT_FIELDS)[number];

export interface SortOrder {
  field: SortField;
  descending: boolean;
}

/** Sorts in place. A folder's size is that of everything in it. */
export function sortFolders(tree: FolderTree, folders: Folder[], { field, descending }: SortOrder): Folder[] {
  const measure = (folder: Folder): number => {
    if (field === 'name') return 0;
    return field === 'date' ? (folder.deletedAt ?? folder.updatedAt) : tree.node(folder.id).totalBytes;
  };
  folders.sort((a, b) => measure(a) - measure(b) || compareByName(a, b));
  return descending ? folders.reverse() : folders;
}
