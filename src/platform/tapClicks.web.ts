import type { View } from 'react-native';

export function suppressTapClicks(view: View | null): () => void {
  const element = view as unknown as HTMLElement | null;
  const suppress = (event: TouchEvent): void => {
    const isOnButton = event.target instanceof Element && event.target.closest('[role="button"]') !== null;
    if (event.cancelable && !isOnButton) event.preventDefault();
  };
  element?.addEventListener('touchend', suppress);
  return () => element?.removeEventListener('touchend', suppress);
}
