import { ask, askToDiscard } from '@/components/overlay/Dialog';
import { withProgress } from '@/components/overlay/progress';
import { showError, showToast } from '@/components/overlay/Toast';
import { Cancelled, messageOf } from '@/domain/errors';
import { countOf } from '@/domain/format';
import { stopIfCancelled } from '@/domain/task';
import { IMAGE_TYPES } from '@/platform/pickedFile';
import { pickFiles } from '@/platform/picker';
import { discardPickedFile } from '@/services/importFiles';
import { getLibrary } from '@/services/library';
import { addDrawnSignature, addPickedSignature } from '@/services/newSignatures';
import {
  deleteSignature,
  requireRoomForSignature,
  type Signature,
  useSignatures,
} from '@/services/signatures';

const ADDED = 'Signature added';

/** Says so before the person has drawn or picked anything. */
export function requireRoom(): void {
  requireRoomForSignature(useSignatures.getState().signatures ?? []);
}

export async function saveDrawing(drawing: string): Promise<void> {
  await withProgress('Saving', ({ signal }) => addDrawnSignature(getLibrary(), drawing, signal));
  showToast({ message: ADDED });
}

/** Each picked image becomes a signature, or is listed with the reason against it. */
export async function importSignatures(): Promise<void> {
  requireRoom();
  const pickedFiles = await pickFiles(IMAGE_TYPES);
  if (pickedFiles.length === 0) return;
  const details: string[] = [];
  let added = 0;
  await withProgress('Importing', async ({ signal, report }) => {
    for (const [index, picked] of pickedFiles.entries()) {
      try {
        stopIfCancelled(signal);
        report(index / pickedFiles.length, picked.name);
        requireRoom();
        await addPickedSignature(getLibrary(), picked, signal);
        added++;
      } catch (error) {
        if (!(error instanceof Cancelled)) details.push(`${picked.name}: ${messageOf(error)}`);
      }
      discardPickedFile(picked);
    }
  });
  if (details.length > 0)
    showToast({ message: `Skipped ${countOf(details.length, 'file')}`, details, isError: true });
  else if (added > 0) showToast({ message: added === 1 ? ADDED : `${added} signatures added` });
}

export async function askToDelete(signature: Signature): Promise<void> {
  const answer = await ask({
    title: 'Delete this signature?',
    message: "Documents that carry it keep it. This can't be undone.",
    answers: [{ label: 'Delete', variant: 'danger' }],
  });
  if (!answer) return;
  await deleteSignature(getLibrary(), signature).then(
    () => showToast({ message: 'Signature deleted' }),
    showError,
  );
}

export function mayDiscardDrawing(): Promise<boolean> {
  return askToDiscard('Discard this signature?', "It hasn't been saved.");
}
