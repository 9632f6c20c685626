import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import type { FolderTree } from '@/domain/folderTree';
import { getLibrary } from '@/services/library';

/** The folder tree. It is a new value after every change to the library, so it also tells when to read again. */
export function useTree(): FolderTree {
  return useStore(getLibrary().state, (state) => state.tree);
}

/** One fact about the tree, for a component that should not be drawn again when anything else changes. */
export function useTreeFact<Fact>(select: (tree: FolderTree) => Fact): Fact {
  return useStore(
    getLibrary().state,
    useShallow((state) => select(state.tree)),
  );
}
