import type { View } from 'react-native';

import type { WheelHandlers } from './wheelHandlers';

/** A browser reports a trackpad as a wheel. */
export const TRACKPAD_PANS: boolean = false;

const LINE_HEIGHT = 32;
/** A mouse wheel's notch is far coarser than a trackpad's pinch. */
const MAX_ZOOM_DELTA = 20;

export function listenToWheel(view: View | null, { onScroll, onZoom }: WheelHandlers): () => void {
  const element = view as unknown as HTMLElement | null;
  if (!element) return () => undefined;
  const listener = (event: WheelEvent): void => {
    event.preventDefault();
    const { left, top, height } = element.getBoundingClientRect();
    const unit = [1, LINE_HEIGHT, height][event.deltaMode] ?? 1;
    const [x, y] = [event.deltaX * unit, event.deltaY * unit];
    // A trackpad's pinch also arrives with the control key set.
    if (event.ctrlKey || event.metaKey) {
      const delta = Math.max(-MAX_ZOOM_DELTA, Math.min(MAX_ZOOM_DELTA, y));
      onZoom(Math.exp(-delta / 100), { x: event.clientX - left, y: event.clientY - top });
    } else onScroll(event.shiftKey && x === 0 ? { x: y, y: 0 } : { x, y });
  };
  element.addEventListener('wheel', listener, { passive: false });
  return () => element.removeEventListener('wheel', listener);
}
