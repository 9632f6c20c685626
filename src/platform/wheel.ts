import type { View } from 'react-native';

import type { WheelHandlers } from './wheelHandlers';

/** A tablet's trackpad scrolls through the pan gesture. */
export const TRACKPAD_PANS: boolean = true;

export function listenToWheel(_view: View | null, _handlers: WheelHandlers): () => void {
  return () => undefined;
}
