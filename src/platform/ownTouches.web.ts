import type { View } from 'react-native';

export function ownTouches(view: View | null, includingTaps: boolean): () => void {
  const element = view as unknown as HTMLElement | null;
  const listeners = new AbortController();
  const options = { passive: false, signal: listeners.signal };
  const prevent = (event: TouchEvent): void => {
    const isOnButton = event.target instanceof Element && event.target.closest('[role="button"]') !== null;
    if (event.cancelable && !isOnButton) event.preventDefault();
  };
  // Chromium takes a quick stroke for a fling even where nothing scrolls, and spends the next tap on stopping it.
  element?.addEventListener('touchmove', prevent, options);
  // A tap is followed by a click at the same place, which would land on a dialog that the tap has opened.
  if (includingTaps) element?.addEventListener('touchend', prevent, options);
  return () => listeners.abort();
}
