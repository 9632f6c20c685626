import { AccessibilityInfo, BackHandler, type View, type ViewProps } from 'react-native';

import type { Point } from '@/domain/pageGeometry';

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

/**
 * Keeps the focus inside `view` until the returned function gives it back. On tablets the screen reader is led
 * there, and the hidden layers keep it in. The keyboard is left alone, since the next dialog may have opened it.
 */
export function holdFocus(view: View | null): () => void {
  focusView(view);
  return () => undefined;
}

export function announce(message: string): void {
  // Queued, so that on iOS it does not cut off what VoiceOver is reading.
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** Stops the platform from scrolling or clicking while `isDragging`. The gesture handler does that on tablets. */
export function guardDrag(
  _view: View | null,
  _isDragging: () => boolean,
  _onMove: (point: Point) => void,
): () => void {
  return () => undefined;
}

/** On Android a view outside the Tab order also takes no click from a keyboard, a switch or a screen reader. */
export function tabIndexFor(_isTabStop: boolean): 0 | -1 {
  return 0;
}

/** VoiceOver adjusts a view only under this older name for the role. */
export const SLIDER_ROLE: ViewProps = { accessibilityRole: 'adjustable' };

/** For the view around a slider. On iOS the slider's own view hides it from VoiceOver, and drops its swipes. */
export function spokenSlider(label: string, text: string, onStep: (direction: 1 | -1) => void): ViewProps {
  return {
    accessible: true,
    ...SLIDER_ROLE,
    'aria-label': label,
    'aria-valuetext': text,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
