import { useStore } from 'zustand';

import { getLibrary } from '../library';
import { EditSession, type SessionState } from './EditSession';

export { type EditSession, hasUnsavedChanges } from './EditSession';

let session: EditSession | undefined;

/** The editor opens the session and closes it. */
export async function openEditSession(documentId: string): Promise<EditSession> {
  session = await EditSession.open(getLibrary(), documentId);
  return session;
}

/** The session that the editor opened last, for its own parts and the screens above it. */
export function getEditSession(): EditSession {
  if (!session) throw new Error('No document is open');
  return session;
}

/** `select` must return a part of the state or a primitive, not a new object. */
export function useEditState<Value>(select: (state: SessionState) => Value): Value {
  return useStore(getEditSession().state, select);
}
