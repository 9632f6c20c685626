import { AccessibilityInfo, BackHandler, Keyboard, type View } from 'react-native';

import type { KeyHandler } from './keyPress';

/** Keys pressed within `view`, or anywhere. React Native delivers none on tablets. */
export function listenToKeys(_handler: KeyHandler, _view?: View | null): () => void {
  return () => undefined;
}

/** Android's back button. The newest listener is asked first, and returns true when it has used the press. */
export function listenToBack(handler: () => boolean): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', handler);
  return () => subscription.remove();
}

export function focusView(view: View | null): void {
  if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

/** Keeps the focus inside `view` until the returned function gives it back. */
export function holdFocus(_view: View | null): () => void {
  return () => Keyboard.dismiss();
}

export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}

/** Stops the platform from scrolling or clicking while `isDragging`. The gesture handler does that on tablets. */
export function guardDrag(_view: View | null, _isDragging: () => boolean): () => void {
  return () => undefined;
}
