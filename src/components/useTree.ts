import { useStore } from 'zustand';

import type { FolderTree } from '@/domain/folderTree';
import { getLibrary } from '@/services/library';

/** The folder tree. It is a new value after every change to the library, so it also tells when to read again. */
export function useTree(): FolderTree {
  return useStore(getLibrary().state, (state) => state.tree);
}
