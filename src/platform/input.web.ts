import type { View, ViewProps } from 'react-native';

import type { Point } from '@/domain/pageGeometry';

import type { KeyHandler } from './keyPress';

const FOCUSABLE = 'input, textarea, [tabindex="0"]:not([aria-disabled="true"])';

// A swipe that scrolls nothing would otherwise be the browser's Back or Reload.
document.documentElement.style.overscrollBehavior = 'none';

/** On the web a view's ref is its element. */
function elementOf(view: View | null | undefined): HTMLElement | null {
  return view as unknown as HTMLElement | null;
}

export function listenToKeys(handler: KeyHandler, view?: View | null): () => void {
  const listeners = new AbortController();
  (elementOf(view) ?? document.documentElement).addEventListener(
    'keydown',
    (event) => {
      const typing = event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement;
      const press = {
        key: event.key,
        command: event.ctrlKey || event.metaKey,
        shift: event.shiftKey,
        typing,
      };
      if (event.isComposing || !handler(press)) return;
      event.preventDefault();
      event.stopImmediatePropagation();
    },
    // Text fields stop their keys from bubbling.
    { capture: true, signal: listeners.signal },
  );
  return () => listeners.abort();
}

export function listenToBack(_handler: () => boolean): () => void {
  return () => undefined;
}

export function focusView(view: View | null): void {
  elementOf(view)?.focus({ preventScroll: true });
}

/** The last two elements to have the focus outside overlays. The last may be a new overlay's own field. */
let recentlyFocused: Element[] = [];
document.addEventListener('focusin', ({ target }) => {
  if (target instanceof Element && !target.closest('[data-overlay]'))
    recentlyFocused = [...recentlyFocused.slice(-1), target];
});

export function holdFocus(view: View | null): () => void {
  const element = elementOf(view);
  if (!element) return () => undefined;
  element.dataset.overlay = '';
  const opener = recentlyFocused.findLast(
    (focused) => focused.isConnected && !focused.closest('[data-overlay]'),
  );
  const covered: HTMLElement[] = [];
  for (
    let below = element.previousElementSibling;
    below instanceof HTMLElement;
    below = below.previousElementSibling
  ) {
    below.inert = true;
    covered.push(below);
  }
  const stops = (): HTMLElement[] => [...element.querySelectorAll<HTMLElement>(FOCUSABLE)];
  if (!element.contains(document.activeElement)) stops()[0]?.focus();
  const stopListening = listenToKeys(({ key, shift }) => {
    const inMenu = element.querySelector('[role="menu"]') !== null;
    const step = { Tab: shift ? -1 : 1, ArrowDown: Number(inMenu), ArrowUp: -Number(inMenu) }[key];
    if (!step) return false;
    const all = stops();
    all.at((all.indexOf(document.activeElement as HTMLElement) + step) % all.length)?.focus();
    return true;
  }, view);
  return () => {
    stopListening();
    for (const below of covered) below.inert = false;
    // Later, because the next overlay may be taking the focus.
    setTimeout(() => {
      if (document.activeElement === document.body && opener instanceof HTMLElement)
        opener.focus({ preventScroll: true });
    });
  };
}

/** Toasts are live regions, which the browser reads out by itself. */
export function announce(_message: string): void {}

export function guardDrag(
  view: View | null,
  isDragging: () => boolean,
  onMove: (point: Point) => void,
): () => void {
  const surface = elementOf(view);
  if (!surface) return () => undefined;
  const listeners = new AbortController();
  const options = { capture: true, passive: false, signal: listeners.signal };
  let hasDragged = false;
  const preventWhileDragging = (event: Event): void => {
    if (isDragging() && event.cancelable) event.preventDefault();
  };
  const follow = (event: PointerEvent): void => {
    if (!isDragging()) return;
    hasDragged = true;
    if (event.type !== 'pointermove' || !event.isPrimary) return;
    surface.setPointerCapture(event.pointerId);
    // The gesture handler leaves out the move that crosses the surface's edge.
    onMove({ x: event.clientX, y: event.clientY });
  };

  surface.addEventListener('pointerdown', () => (hasDragged = false), options);
  // A row that scrolls away leaves the document, and takes along the pointer capture and the touch's events.
  surface.addEventListener('pointermove', follow, options);
  surface.addEventListener('pointerup', follow, options);
  // The gesture handler would take the handover of the capture for a cancelled gesture.
  surface.addEventListener('lostpointercapture', (event) => isDragging() && event.stopPropagation(), options);
  surface.addEventListener(
    'touchstart',
    ({ target }) => target?.addEventListener('touchmove', preventWhileDragging, options),
    options,
  );
  surface.addEventListener('touchmove', preventWhileDragging, options);
  surface.addEventListener('contextmenu', preventWhileDragging, options);
  surface.addEventListener('dragstart', (event) => event.preventDefault(), options);
  surface.addEventListener(
    'click',
    (event) => {
      if (hasDragged && event.detail > 0) event.stopPropagation();
    },
    options,
  );
  return () => listeners.abort();
}

export function tabIndexFor(isTabStop: boolean): 0 | -1 {
  return isTabStop ? 0 : -1;
}

export const SLIDER_ROLE: ViewProps = { role: 'slider' };

/** The slider speaks for itself here. */
export function spokenSlider(): ViewProps {
  return {};
}
