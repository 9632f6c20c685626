import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../useLayout';
import { dragPointer } from './pointer';

export const SHAKE_MS = 420;
const SHAKE_OFFSETS = [-14, 12, -10, 8, -4, 0];
/** The ghost rides above and beside the finger, which would otherwise hide it, and clear of the lit row. */
const CLEARANCE = { x: 12, y: 28 };

interface DragGhostProps {
  width: number;
  /** The drop was rejected. */
  isShaking?: boolean;
  children: ReactNode;
}

/** What is being dragged. It belongs at the root of a screen, outside any safe area. */
export function DragGhost({ width, isShaking, children }: DragGhostProps): ReactElement {
  const { width: windowWidth, isMirrored } = useLayout();
  const { top } = useSafeAreaInsets();
  const shake = useSharedValue(0);
  const height = useSharedValue(0);

  useEffect(() => {
    if (!isShaking) return;
    const duration = SHAKE_MS / SHAKE_OFFSETS.length;
    shake.set(withSequence(...SHAKE_OFFSETS.map((offset) => withTiming(offset, { duration }))));
  }, [isShaking, shake]);

  const following = useAnimatedStyle(() => {
    const { x, y } = dragPointer.get();
    const left = isMirrored ? x - width - CLEARANCE.x : x + CLEARANCE.x;
    return {
      transform: [
        { translateX: Math.max(8, Math.min(left, windowWidth - width - 8)) + shake.get() },
        { translateY: Math.max(y - CLEARANCE.y, top + height.get()) },
      ],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.anchor, following]}>
      <View
        testID="dragged"
        onLayout={(event) => height.set(event.nativeEvent.layout.height)}
        style={[styles.ghost, { width }]}
      >
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
  ghost: { position: 'absolute', left: 0, bottom: 0, pointerEvents: 'none' },
});
