import { Keyboard, type View } from 'react-native';
import { create } from 'zustand';

import { gapBeside, type Identified, movedTo } from '@/domain/reorder';
import { tick } from '@/platform/haptics';

import { type Drag, edgeScrollSpeed } from '../drag/dragLoop';
import { contains, measureView, type Rect } from '../measure';
import { hideToast } from '../overlay/Toast';
import type { Gap } from './CellLayout';
import type { ListHandle } from './VirtualList';

/** A finger this far past the list's edge still aims at it. Further out, letting go cancels. */
const SLACK = 24;
/** Scrolling gains its own speed again each second, up to this factor, so that a long list can be crossed. */
const MOST_BOOST = 8;

interface ReorderDrag {
  /** What the dragged card says. */
  title: string | null;
  carriedIds: ReadonlySet<string>;
  /** Null where a drop would change nothing. */
  target: (Gap & { position: number }) | null;
}

export const useReorderDrag = create<ReorderDrag>(() => ({
  title: null,
  carriedIds: new Set(),
  target: null,
}));

interface Lift {
  items: readonly Identified[];
  carriedIds: ReadonlySet<string>;
  title: string;
  surface: View | null;
  list(): ListHandle | null;
  onDrop(gap: number): void;
}

/** The number, from 1, that the first of `ids` has after a move. Null when nothing would move. */
export function positionAfterMove(
  items: readonly Identified[],
  ids: ReadonlySet<string>,
  gap: number,
): number | null {
  const moved = movedTo(items, ids, gap);
  return moved === items ? null : gapBeside(moved, ids, 'before') + 1;
}

function withSlack({ x, y, width, height }: Rect): Rect {
  return { x: x - SLACK, y: y - SLACK, width: width + 2 * SLACK, height: height + 2 * SLACK };
}

export function beginReorderDrag({ items, carriedIds, title, surface, list, onDrop }: Lift): Drag {
  let pane: Rect | undefined;
  let hovered: Gap | undefined;
  let secondsScrolled = 0;

  // Either could cover a target.
  hideToast();
  Keyboard.dismiss();
  void measureView(surface).then((rect) => (pane = rect));
  useReorderDrag.setState({ title, carriedIds, target: null });

  return {
    hover(point, elapsedSeconds) {
      if (!pane) return;
      if (elapsedSeconds > 0) {
        const speed = edgeScrollSpeed(pane, point.y) * Math.min(Math.max(1, secondsScrolled), MOST_BOOST);
        const hasScrolled = speed !== 0 && list()?.scrollBy(speed * elapsedSeconds) === true;
        secondsScrolled = hasScrolled ? secondsScrolled + elapsedSeconds : 0;
      }

      const inPane = { x: point.x - pane.x, y: Math.max(0, Math.min(point.y - pane.y, pane.height)) };
      const gap = contains(withSlack(pane), point) ? list()?.gapAt(inPane) : undefined;
      // The end of a row and the start of the next are one gap with two marks.
      if (gap?.index === hovered?.index && gap?.line.y === hovered?.line.y) return;
      hovered = gap;
      const position = gap ? positionAfterMove(items, carriedIds, gap.index) : null;
      useReorderDrag.setState({ target: gap && position !== null ? { ...gap, position } : null });
      if (position !== null && secondsScrolled === 0) tick();
    },
    // The drop takes the marked gap and does not look again, so the two cannot differ.
    end(isDropped) {
      const { target } = useReorderDrag.getState();
      useReorderDrag.setState(useReorderDrag.getInitialState());
      if (isDropped && target) onDrop(target.index);
    },
  };
}
