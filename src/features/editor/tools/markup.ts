import { showError } from '@/components/overlay/Toast';
import type { Markup } from '@/domain/annotations';
import { nearestPointIn } from '@/domain/distances';
import { rowsOf, type TextRow } from '@/domain/textRows';
import { draggedBox, draggedText, tappedText } from '@/domain/textSelection';
import { runsOf } from '@/services/pageText';

import {
  annotationsOn,
  FINGER_REACH,
  isUnchanged,
  type Landing,
  newRecord,
  putAnnotation,
  type Stroke,
} from './stroke';
import { currentPen, useTools } from './toolState';

export function markupStroke(type: Markup['type'], { page, geometry, point, pixel }: Landing): Stroke {
  const record = newRecord(
    page,
    type === 'highlight' ? useTools.getState().markerColor : currentPen().penColor,
  );
  const reach = FINGER_REACH * pixel;
  const from = nearestPointIn(geometry.box, point);
  let to = from;
  const dragged = (rows: readonly TextRow[]): Markup['lines'] =>
    draggedText(rows, from, to, reach) ?? draggedBox(from, to, geometry);

  // A quick finger can lift before the page's text has arrived, so the end waits for it and the preview does not.
  let knownRows: TextRow[] | undefined;
  const reading = runsOf(page, annotationsOn(page)).then((runs) => (knownRows = rowsOf(runs)));
  reading.catch(showError);

  return {
    move(next) {
      to = nearestPointIn(geometry.box, next);
      const lines = knownRows ? dragged(knownRows) : [];
      useTools.setState({ draft: lines.length > 0 ? { ...record, type, lines } : null });
    },
    end(isTap) {
      const finish = (rows: readonly TextRow[]): void => {
        const lines = isTap ? tappedText(rows, from, reach) : dragged(rows);
        if (lines.length > 0 && isUnchanged(page)) putAnnotation({ ...record, type, lines });
      };
      if (knownRows) finish(knownRows);
      else reading.then(finish).catch(showError);
    },
  };
}
