import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { isOverlayOpen } from '@/components/overlay/overlays';
import { listenToKeys } from '@/platform/input';
import type { KeyPress } from '@/platform/keyPress';
import { getEditSession } from '@/services/editing';

function handleKey({ key, command, shift, typing }: KeyPress): boolean {
  const letter = key.toLowerCase();
  if (isOverlayOpen() || typing || !command || !['y', 'z'].includes(letter)) return false;
  if (letter === 'y' || shift) getEditSession().redo();
  else getEditSession().undo();
  return true;
}

/** Undo and Redo by keyboard, while the editor is in front. */
export function useEditorKeys(): void {
  useFocusEffect(useCallback(() => listenToKeys(handleKey), []));
}
