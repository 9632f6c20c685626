import type { NavigationAction, NavigationState } from '@react-navigation/native';
import { useRef } from 'react';

import { hideBriefToast, hideToast } from './Toast';

interface ScreenListeners {
  state(event: { data: { state: NavigationState } }): void;
  beforeRemove(event: { data: { action: NavigationAction } }): void;
}

/**
 * A navigator's listeners that hide the toast when its screen is covered or left.
 * A screen that has finished its work and has news for the library goes there by `popTo`, which keeps the toast.
 */
export function useToastsPerScreen(): ScreenListeners {
  const depth = useRef(0);
  return {
    state({ data: { state } }) {
      if (state.index > depth.current) hideBriefToast();
      depth.current = state.index;
    },
    beforeRemove({ data: { action } }) {
      if (action.type !== 'POP_TO') hideToast();
    },
  };
}
