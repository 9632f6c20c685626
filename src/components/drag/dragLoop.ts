import { AppState, Dimensions } from 'react-native';

import { listenToBack, listenToKeys } from '@/platform/input';

import type { Point, Rect } from '../measure';

/** A hold that wanders less than this has no target yet, so letting go changes nothing. */
const MOVED_AFTER = 10;
const EDGE = 72;
const TOP_SPEED = 900;
/** A late frame scrolls no further than this much time allows, so that a stall never makes the list jump. */
const LONGEST_FRAME_MS = 50;

export interface Drag {
  /** Called on each frame, and on each move with no time elapsed. */
  hover(point: Point, elapsedSeconds: number): void;
  /** Called once. A drag that is not dropped was cancelled. */
  end(isDropped: boolean): void;
}

/** There is one drag at a time. The pointer can still be held after its drag was cancelled. */
let current: { move(point: Point): void; end(isDropped: boolean): void } | undefined;
let isHeld = false;

export function isPointerHeld(): boolean {
  return isHeld;
}

export function movePointer(point: Point): void {
  current?.move(point);
}

export function releasePointer(isDropped: boolean): void {
  isHeld = false;
  current?.end(isDropped);
}

export function cancelDrag(): void {
  current?.end(false);
}

/** Runs a drag until the pointer is released. Escape, Back, rotation and leaving the app cancel it. */
export function startDrag(origin: Point, begin: () => Drag): void {
  cancelDrag();
  const drag = begin();
  let point: Point | undefined;
  let lastTime: number | undefined;

  let frame = requestAnimationFrame(function onFrame(time) {
    frame = requestAnimationFrame(onFrame);
    if (point) drag.hover(point, Math.min(time - (lastTime ?? time), LONGEST_FRAME_MS) / 1000);
    lastTime = time;
  });

  const cancel = (): boolean => {
    cancelDrag();
    return true;
  };
  const { width } = Dimensions.get('window');
  const subscriptions = [
    AppState.addEventListener('change', (state) => state !== 'active' && cancel()),
    // Only the width: the keyboard closing changes the height on some tablets.
    Dimensions.addEventListener('change', (next) => next.window.width !== width && cancel()),
    { remove: listenToKeys(({ key }) => key === 'Escape' && cancel()) },
    { remove: listenToBack(cancel) },
  ];

  isHeld = true;
  current = {
    move(to) {
      if (!point && Math.hypot(to.x - origin.x, to.y - origin.y) < MOVED_AFTER) return;
      point = to;
      drag.hover(to, 0);
    },
    end(isDropped) {
      current = undefined;
      cancelAnimationFrame(frame);
      for (const subscription of subscriptions) subscription.remove();
      drag.end(isDropped);
    },
  };
}

/** How fast a pane should scroll under a pointer at this height, in points a second: faster nearer its edge. */
export function edgeScrollSpeed(pane: Rect, y: number): number {
  const edge = Math.min(EDGE, pane.height / 3);
  const nearness = (distance: number): number => Math.max(0, Math.min(1, 1 - distance / edge)) ** 2;
  return TOP_SPEED * (nearness(pane.y + pane.height - y) - nearness(y - pane.y));
}
