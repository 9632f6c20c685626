import type { View } from 'react-native';

/**
 * A browser follows a tap with a click at the same place, which would land on a dialog that the tap has opened.
 * This stops that for taps in `view`, apart from those on its buttons. Tablets send no such click.
 */
export function suppressTapClicks(_view: View | null): () => void {
  return () => undefined;
}
