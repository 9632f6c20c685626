import { isOverlayOpen } from '@/components/overlay/overlays';
import { showError, showToast } from '@/components/overlay/Toast';
import type { TextEdit } from '@/domain/annotations';
import { isStored, type PlanPage } from '@/domain/editPlan';
import { Refusal } from '@/domain/errors';
import { textAt } from '@/domain/hitTesting';
import { stopIfCancelled } from '@/domain/task';
import type { TextRun } from '@/domain/textRuns';
import { getEditSession } from '@/services/editing';
import { checkTextEdit } from '@/services/engine';
import { runsOf } from '@/services/pageText';

import { askForText } from '../dialogs/TextDialog';
import {
  annotationsOn,
  FINGER_REACH,
  isUnchanged,
  type Landing,
  newRecord,
  putAnnotation,
  removeAnnotations,
  type Stroke,
} from './stroke';
import { useTools } from './toolState';

const NO_TEXT = 'This page has no text to edit. A scan or a filtered page is only a picture.';

/** Asks for the text that replaces a run, or for other text for an edit that has already replaced one. */
export function retype(page: PlanPage, target: TextRun | TextEdit): void {
  const [edit, replaced] = 'type' in target ? [target, target.replaced] : [undefined, target];
  getEditSession().expectWriting();
  askForText({
    title: 'Edit text',
    label: 'Replacement text',
    initialText: target.text,
    hint: edit && `It replaces "${replaced.text}"`,
    async submit(typed, signal) {
      if (typed === target.text) return;
      // On a page that has become a picture, the old run is no longer there to come back.
      if (edit && typed === replaced.text && (await runsOf(page, [], { signal })).length > 0)
        return removeAnnotations([edit.id]);
      if (!isStored(page.source)) throw new Refusal(NO_TEXT);
      const text = typed.normalize('NFC');
      const check = await checkTextEdit({ page: page.source, replaced, text, earlier: edit }, signal);
      stopIfCancelled(signal);
      putAnnotation({
        ...(edit ?? newRecord(page, check.color)),
        ...check,
        type: 'textEdit',
        replaced,
        text,
      });
    },
  });
}

async function editTextAt({ page, point, pixel }: Landing): Promise<void> {
  const edits = annotationsOn(page).filter((annotation) => annotation.type === 'textEdit');
  const runs = await runsOf(page, edits);
  if (!isUnchanged(page) || isOverlayOpen() || useTools.getState().tool !== 'editText') return;
  const target = textAt(runs, edits, point, FINGER_REACH * pixel);
  if (target) retype(page, target);
  else if (runs.some(({ text }) => text.trim() !== ''))
    showToast({ message: 'Tap the text that you want to change' });
  else showToast({ message: NO_TEXT });
}

export function textStroke(landing: Landing): Stroke {
  return {
    end(isTap) {
      if (isTap) editTextAt(landing).catch(showError);
    },
  };
}
