import type { Note } from '@/domain/annotations';
import { Refusal } from '@/domain/errors';
import { formatNumber } from '@/domain/format';
import { boxAround } from '@/domain/frames';
import { annotationAt } from '@/domain/hitTesting';

import { askForText } from '../dialogs/TextDialog';
import { annotationsOn, FINGER_REACH, type Landing, newRecord, putAnnotation, type Stroke } from './stroke';
import { useTools } from './toolState';

const NOTE_SIZE = { width: 24, height: 24 };
const MAX_NOTE_LENGTH = 5000;

/** Shows a note's text, to read or change. A new note is added once it has some. */
export function openNote(note: Note): void {
  askForText({
    title: note.text === '' ? 'New note' : 'Note',
    label: 'Note text',
    initialText: note.text,
    multiline: true,
    async submit(typed) {
      const text = typed.trim();
      if (text === '') throw new Refusal('Type the text of the note');
      if (text.length > MAX_NOTE_LENGTH)
        throw new Refusal(`A note holds up to ${formatNumber(MAX_NOTE_LENGTH)} characters`);
      if (text !== note.text) putAnnotation({ ...note, text });
    },
  });
}

export function noteStroke({ page, geometry, point, pixel }: Landing): Stroke {
  return {
    end(isTap) {
      if (!isTap) return;
      const notes = annotationsOn(page).filter((annotation) => annotation.type === 'note');
      openNote(
        annotationAt(notes, point, FINGER_REACH * pixel) ?? {
          ...newRecord(page, useTools.getState().markerColor),
          ...boxAround(point, NOTE_SIZE, geometry),
          type: 'note',
          text: '',
        },
      );
    },
  };
}
