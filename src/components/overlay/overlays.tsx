import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { holdFocus, listenToBack, listenToKeys } from '@/platform/input';

// Dialogs and menus are drawn in the app's own view tree. A native modal would hide toasts, need its own
// gesture root, and on iOS fail to open while another one is closing.

interface Overlay {
  id: number;
  content: ReactNode;
  dismiss(): void;
}

const useOverlays = create<{ stack: Overlay[] }>(() => ({ stack: [] }));
let nextId = 0;

/**
 * Shows `render`'s element above the app until it calls `close`, and resolves with the value given.
 * Escape and Android's back button close it with undefined, or call `onDismiss` instead when there is one.
 */
export function showOverlay<Result = void>(
  render: (close: (result?: Result) => void) => ReactNode,
  onDismiss?: () => void,
): Promise<Result | undefined> {
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const id = nextId++;
    const close = (result?: Result): void => {
      useOverlays.setState(({ stack }) => ({ stack: stack.filter((overlay) => overlay.id !== id) }));
      resolve(result);
    };
    const overlay = { id, content: render(close), dismiss: onDismiss ?? (() => close()) };
    useOverlays.setState(({ stack }) => ({ stack: [...stack, overlay] }));
  });
}

export function isOverlayOpen(): boolean {
  return useOverlays.getState().stack.length > 0;
}

/** Draws the app, and above it the open overlays. Only the top layer can be reached. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const stack = useOverlays((state) => state.stack);
  return (
    <>
      <View aria-hidden={stack.length > 0} collapsable={false} style={styles.app}>
        {children}
      </View>
      {stack.map((overlay, index) => (
        <OverlayLayer key={overlay.id} overlay={overlay} isTop={index === stack.length - 1} />
      ))}
    </>
  );
}

function OverlayLayer({ overlay, isTop }: { overlay: Overlay; isTop: boolean }): ReactElement {
  const view = useRef<View>(null);
  useEffect(() => {
    if (!isTop) return;
    const dismiss = (): boolean => {
      overlay.dismiss();
      return true;
    };
    const stops = [
      holdFocus(view.current),
      listenToBack(dismiss),
      listenToKeys(({ key }) => key === 'Escape' && dismiss()),
    ];
    return () => stops.forEach((stop) => stop());
  }, [overlay, isTop]);
  return (
    <View
      ref={view}
      aria-hidden={!isTop}
      accessibilityViewIsModal={isTop}
      onAccessibilityEscape={overlay.dismiss}
      style={StyleSheet.absoluteFill}
    >
      {overlay.content}
    </View>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
