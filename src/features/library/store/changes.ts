import { describeMove, describeRestore } from '@/components/items/wording';
import { ask } from '@/components/overlay/Dialog';
import { withProgress } from '@/components/overlay/progress';
import { showError, showToast } from '@/components/overlay/Toast';
import { messageOf } from '@/domain/errors';
import { describeItems } from '@/domain/format';
import { type ItemRef, TRASH_ID } from '@/domain/items';
import type { Relocation } from '@/domain/placement';
import { getLibrary } from '@/services/library';

import { deselect, endSelecting } from './selection';

const UNDO_LIMIT = 50;
const undoable: (readonly Relocation[])[] = [];

/** A selected item that has moved or been deleted is no longer what the person picked. */
function deselectChanged(relocations: readonly Relocation[]): void {
  const ids = new Set(relocations.map(({ id }) => id));
  const { tree } = getLibrary();
  deselect(({ id, parentId }) => ids.has(id) || (parentId !== TRASH_ID && !tree.isLive(parentId)));
}

/** Reports a finished move, rename or delete, and keeps it for Undo. */
export function offerUndo(message: string, done: readonly Relocation[]): void {
  deselectChanged(done);
  undoable.push(done);
  if (undoable.length > UNDO_LIMIT) undoable.shift();
  showToast({ message, onUndo: () => void undoLast() });
}

export async function undoLast(): Promise<void> {
  const done = undoable.pop();
  if (!done) return showToast({ message: 'Nothing to undo' });
  try {
    await getLibrary().undo(done);
    deselectChanged(done);
    showToast({ message: `Put ${describeItems(done.map(({ from }) => from))} back` });
  } catch (error) {
    showToast({ message: `Can't undo: ${messageOf(error)}`, isError: true });
  }
}

/** A move to Trash is a delete. */
export async function moveItems(items: readonly ItemRef[], targetId: string): Promise<void> {
  const library = getLibrary();
  try {
    const done = await library.move(items, targetId);
    if (done.length > 0) offerUndo(describeMove(library.tree, done), done);
  } catch (error) {
    showError(error);
  }
}

export async function restoreItems(entries: readonly ItemRef[]): Promise<void> {
  const library = getLibrary();
  try {
    const done = await library.restore(entries);
    deselectChanged(done);
    showToast({ message: describeRestore(library.tree, done) });
  } catch (error) {
    showError(error);
  }
}

export async function duplicateItem(item: ItemRef): Promise<void> {
  try {
    const copy = await withProgress('Duplicating', (task) => getLibrary().duplicate(item, task));
    showToast({ message: `Created "${copy.name}"` });
  } catch (error) {
    showError(error);
  }
}

export async function deleteForever(entries: readonly ItemRef[]): Promise<void> {
  const answer = await ask({
    title: `Delete ${describeItems(entries)} forever?`,
    message: "This can't be undone.",
    answers: [{ label: 'Delete forever', variant: 'danger' }],
  });
  if (!answer) return;
  try {
    await getLibrary().purge(entries);
    endSelecting();
    showToast({ message: `Deleted ${describeItems(entries)} forever` });
  } catch (error) {
    showError(error);
  }
}
