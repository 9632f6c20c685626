import type { View } from 'react-native';

/** Keeps the platform from acting on drags in `view`, and on taps too if asked. The gesture handler does that on tablets. */
export function ownTouches(_view: View | null, _includingTaps: boolean): () => void {
  return () => undefined;
}
