import { useEffect } from 'react';

import { ask } from '@/components/overlay/Dialog';
import { withProgress } from '@/components/overlay/progress';
import { hideToast, showError, showToast } from '@/components/overlay/Toast';
import { getEditSession, useEditState } from '@/services/editing';

/** Resolves with whether the document was saved. If it was not, the reason shows and the work stays on screen. */
export async function saveDocument(): Promise<boolean> {
  // An earlier "Saved" must not pass for this one.
  hideToast();
  try {
    await withProgress('Saving', (task) => getEditSession().save(task));
    showToast({ message: 'Saved' });
    return true;
  } catch (error) {
    showError(error);
    return false;
  }
}

export async function mayLeave(): Promise<boolean> {
  const answer = await ask({
    title: 'Save your changes?',
    message: `"${getEditSession().state.getState().item.name}" has changes that haven't been saved.`,
    answers: [
      { label: 'Discard', variant: 'danger' },
      { label: 'Save', variant: 'primary' },
    ],
  });
  return answer === 'Save' ? saveDocument() : answer === 'Discard';
}

/** Says at the first change, and not only at Save, that the file cannot be rewritten. */
export function useEarlyRefusal(): void {
  const refusal = useEditState((state) => state.writerRefusal);
  useEffect(() => {
    if (refusal === undefined) return;
    showToast({ message: "Changes to this PDF can't be saved", details: [refusal], isError: true });
  }, [refusal]);
}
