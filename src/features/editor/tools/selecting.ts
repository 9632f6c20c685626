import { TOUCH_TARGET } from '@/components/theme';
import type { Annotation } from '@/domain/annotations';
import { distanceToRect } from '@/domain/distances';
import { frameOf, handleAt, moved, resized } from '@/domain/frames';
import { annotationAt } from '@/domain/hitTesting';

import { annotationsOn, FINGER_REACH, type Landing, putAnnotation, type Stroke } from './stroke';
import { useTools } from './toolState';

/** A drag that starts on the selection moves or resizes it, whatever else lies there. A tap picks what it touches. */
export function selectStroke({ page, geometry, point, pixel }: Landing): Stroke {
  const annotations = annotationsOn(page);
  const reach = FINGER_REACH * pixel;
  const selected = annotations.find(({ id }) => id === useTools.getState().selectedId);
  const handle = selected && handleAt(selected, point, (TOUCH_TARGET / 2) * pixel);
  const isOnSelection =
    selected && (handle !== undefined || distanceToRect(point, frameOf(selected)) <= reach);
  const touched = annotationAt(annotations, point, reach);
  const held = isOnSelection ? selected : touched;
  let dragged: Annotation | undefined;
  return {
    move({ x, y }) {
      if (!held) return;
      const by = { x: x - point.x, y: y - point.y };
      dragged = handle === undefined ? moved(held, by, geometry) : resized(held, handle, by, geometry);
      useTools.setState({ dragged, selectedId: held.id });
    },
    end(isTap) {
      useTools.setState({ selectedId: (isTap ? (touched ?? held) : held)?.id ?? null });
      // Undo may have taken it away under the finger.
      if (held && dragged && dragged !== held && annotationsOn(page).includes(held)) putAnnotation(dragged);
    },
  };
}
