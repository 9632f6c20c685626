import { type ReactElement, type ReactNode, type RefObject, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture, PointerType } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { guardDrag } from '@/platform/input';

import type { Point } from '../measure';
import { isPointerHeld, movePointer, releasePointer } from './dragLoop';
import { dragPointer } from './pointer';

const HOLD_MS = 350;
const MOUSE_SLOP = 6;

interface DragSurfaceProps {
  /** Receives the surface's view, for measuring. */
  view: RefObject<View | null>;
  /** A hold or a mouse drag began at this point of the surface. Call `startDrag` if something is there. */
  onLift(point: Point, inWindow: Point): void;
  children: ReactNode;
}

function followPointer(point: Point): void {
  dragPointer.set(point);
  movePointer(point);
}

/** One detector around a whole list, because the row that a drag began on may scroll away. A swipe still scrolls. */
export function DragSurface({ view, onLift, children }: DragSurfaceProps): ReactElement {
  const pressedAt = useSharedValue({ x: 0, y: 0, absoluteX: 0, absoluteY: 0 });
  useEffect(() => guardDrag(view.current, isPointerHeld, followPointer), [view]);

  const dragging = (pan: PanGesture): PanGesture =>
    pan
      .maxPointers(1)
      .onBegin(({ x, y, absoluteX, absoluteY }) => {
        'worklet';
        pressedAt.set({ x, y, absoluteX, absoluteY });
      })
      .onStart((event) => {
        'worklet';
        const { x, y, absoluteX, absoluteY } = pressedAt.get();
        dragPointer.set({ x: event.absoluteX, y: event.absoluteY });
        scheduleOnRN(onLift, { x, y }, { x: absoluteX, y: absoluteY });
      })
      .onUpdate((event) => {
        'worklet';
        const point = { x: event.absoluteX, y: event.absoluteY };
        dragPointer.set(point);
        scheduleOnRN(movePointer, point);
      })
      .onEnd((_event, isDropped) => {
        'worklet';
        scheduleOnRN(releasePointer, isDropped);
      });

  const afterHold = dragging(Gesture.Pan().activateAfterLongPress(HOLD_MS));
  const withMouse = dragging(Gesture.Pan().manualActivation(true))
    .onTouchesDown((event, gesture) => {
      'worklet';
      if (event.pointerType !== PointerType.MOUSE) gesture.fail();
    })
    .onTouchesMove(({ allTouches: [touch], pointerType }, gesture) => {
      'worklet';
      if (!touch || pointerType !== PointerType.MOUSE) return;
      const { absoluteX, absoluteY } = pressedAt.get();
      if (Math.hypot(touch.absoluteX - absoluteX, touch.absoluteY - absoluteY) > MOUSE_SLOP)
        gesture.activate();
    });

  return (
    <GestureDetector gesture={Gesture.Race(afterHold, withMouse)} touchAction="pan-y">
      <View ref={view} collapsable={false} style={styles.surface}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1 } });
