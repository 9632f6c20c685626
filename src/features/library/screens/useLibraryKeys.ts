import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { isPointerHeld } from '@/components/drag/dragLoop';
import { isOverlayOpen } from '@/components/overlay/overlays';
import { ROOT_ID } from '@/domain/items';
import { listenToBack, listenToKeys } from '@/platform/input';
import type { KeyPress } from '@/platform/keyPress';
import { getLibrary } from '@/services/library';

import { undoLast } from '../store/changes';
import { currentFolderId, openFolder, useBrowsing } from '../store/place';
import { endSelecting, useSelection } from '../store/selection';

/** Ends the innermost of the drawer, the filter and select mode. Returns false when none is on. */
function stepOut(): boolean {
  const { isDrawerOpen, filter } = useBrowsing.getState();
  if (isDrawerOpen) useBrowsing.setState({ isDrawerOpen: false });
  else if (filter) useBrowsing.setState({ filter: '' });
  else if (useSelection.getState().isSelecting) endSelecting();
  else return false;
  return true;
}

function goUp(): boolean {
  const id = currentFolderId();
  if (id === ROOT_ID) return false;
  openFolder(getLibrary().tree.node(id).folder.parentId || ROOT_ID);
  return true;
}

function handleKey({ key, command, shift, typing }: KeyPress): boolean {
  if (isOverlayOpen() || isPointerHeld()) return false;
  if (key === 'Escape') return stepOut();
  if (typing || !command || shift || key.toLowerCase() !== 'z') return false;
  void undoLast();
  return true;
}

/** The keys and the back button of the whole screen, while it is in front. */
export function useLibraryKeys(): void {
  useFocusEffect(
    useCallback(() => {
      const stops = [listenToKeys(handleKey), listenToBack(() => stepOut() || goUp())];
      return () => stops.forEach((stop) => stop());
    }, []),
  );
}
