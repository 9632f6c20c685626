import { getLibrary } from '@/services/library';

import { ask } from './overlay/Dialog';
import { showError, showToast } from './overlay/Toast';

/** Empties Trash once the person has confirmed it. */
export async function clearTrash(): Promise<void> {
  const answer = await ask({
    title: 'Clear trash?',
    message: "Everything in Trash will be deleted forever. This can't be undone.",
    answers: [{ label: 'Clear trash', variant: 'danger' }],
  });
  if (answer)
    await getLibrary()
      .emptyTrash()
      .then(() => showToast({ message: 'Trash is empty' }), showError);
}
