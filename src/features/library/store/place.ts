import { create } from 'zustand';

import { useTree, useTreeFact } from '@/components/useTree';
import type { FolderTree } from '@/domain/folderTree';
import { ROOT_ID, TRASH_ID } from '@/domain/items';
import { getLibrary } from '@/services/library';
import { useLibraryView } from '@/services/libraryView';

import { endSelecting } from './selection';

interface Browsing {
  filter: string;
  isDrawerOpen: boolean;
  /** A folder that the tree should scroll to. A new object is a new request. */
  revealed: { id: string } | null;
}

export const useBrowsing = create<Browsing>(() => ({ filter: '', isDrawerOpen: false, revealed: null }));

/** When the remembered folder has been deleted, its nearest ancestor stands in, until an Undo brings it back. */
function shownFolderId(tree: FolderTree, rememberedId: string): string {
  if (rememberedId === TRASH_ID || tree.isLive(rememberedId)) return rememberedId;
  return tree.pathTo(rememberedId)[1]?.origin?.findLast((step) => tree.isLive(step.id))?.id ?? ROOT_ID;
}

export function ancestorIds(tree: FolderTree, id: string): string[] {
  return tree
    .pathTo(id)
    .slice(0, -1)
    .map((folder) => folder.id);
}

export function currentFolderId(): string {
  return shownFolderId(getLibrary().tree, useLibraryView.getState().currentFolderId);
}

export function useCurrentFolderId(): string {
  const rememberedId = useLibraryView((view) => view.currentFolderId);
  return useTreeFact((tree) => shownFolderId(tree, rememberedId));
}

/** The folders that the person opened, and those that it takes to show the current one. */
export function useOpenFolderIds(): ReadonlySet<string> {
  const openIds = new Set(useLibraryView((view) => view.openFolderIds));
  const closedAncestors = ancestorIds(useTree(), useCurrentFolderId()).filter((id) => !openIds.has(id));
  return closedAncestors.length === 0 ? openIds : new Set([...openIds, ...closedAncestors]);
}

export function expandFolders(ids: readonly string[]): void {
  const { tree } = getLibrary();
  const { openFolderIds } = useLibraryView.getState();
  const added = new Set(ids.filter((id) => tree.find(id)?.childIds.length && !openFolderIds.includes(id)));
  if (added.size > 0)
    useLibraryView.setState({ openFolderIds: [...openFolderIds.filter((id) => tree.find(id)), ...added] });
}

export function collapseFolder(id: string): void {
  // The current folder is always in the tree, so closing one above it goes there.
  if (ancestorIds(getLibrary().tree, currentFolderId()).includes(id)) showFolder(id);
  useLibraryView.setState(({ openFolderIds }) => ({
    openFolderIds: openFolderIds.filter((openId) => openId !== id),
  }));
}

export function collapseAll(): void {
  useLibraryView.setState({ openFolderIds: [ROOT_ID] });
  useBrowsing.setState({ revealed: { id: currentFolderId() } });
}

export function revealFolder(id: string): void {
  expandFolders(ancestorIds(getLibrary().tree, id));
  useBrowsing.setState({ revealed: { id } });
}

function showFolder(id: string): void {
  const previousId = currentFolderId();
  if ((id === TRASH_ID) !== (previousId === TRASH_ID)) endSelecting();
  expandFolders(ancestorIds(getLibrary().tree, previousId));
  useLibraryView.setState({ currentFolderId: id });
  useBrowsing.setState({ filter: '' });
  revealFolder(id);
}

export function openFolder(id: string): void {
  showFolder(id);
  expandFolders([id]);
  useBrowsing.setState({ isDrawerOpen: false });
}

/** The folder that new things go into. From Trash that is the root, which is then shown. */
export function enterDestination(): string {
  if (currentFolderId() === TRASH_ID) openFolder(ROOT_ID);
  return currentFolderId();
}
