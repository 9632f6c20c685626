import { ROOT_ID } from '@/domain/items';

import { persistedStore } from './persistedStore';

/** Where the person is in the library. It may name folders that no longer exist. */
interface LibraryView {
  currentFolderId: string;
  openFolderIds: readonly string[];
}

export const { useStore: useLibraryView, load: loadLibraryView } = persistedStore<LibraryView>(
  'library',
  { currentFolderId: ROOT_ID, openFolderIds: [ROOT_ID] },
  { currentFolderId: (value) => typeof value === 'string', openFolderIds: Array.isArray },
);
