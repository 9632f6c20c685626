import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { scrolled } from '@/domain/camera';
import { followFingers, slipped, type StrokePhase, type Touch } from '@/domain/fingers';
import type { Point } from '@/domain/pageGeometry';
import { TRACKPAD_PANS } from '@/platform/wheel';

import { cameraOf, fling, leastZoomOf, place, type Rig } from './rig';

/** Fingers that changed the zoom by more than this were pinching, and their parting is no fling. */
const PINCH_THRESHOLD = 0.15;

/**
 * One gesture reads every finger, so scrolling, pinching and a tool never compete for a touch.
 * The recogniser itself adds only the velocity at the end, and a trackpad's scrolling.
 */
export function usePageGesture(
  rig: Rig,
  hasTool: boolean,
  onStroke: (phase: StrokePhase, at: Point) => void,
): PanGesture {
  const touch = useSharedValue<Touch>({ owner: 'nobody' });
  /** The zoom when the fingers landed, and whether they have moved the camera. Null for a trackpad. */
  const session = useSharedValue<{ zoom: number; isScrolling: boolean } | null>(null);

  const follow = (fingers: readonly Point[]): void => {
    'worklet';
    const before = touch.get();
    const camera = cameraOf(rig);
    const step = followFingers(before, fingers, camera, hasTool, leastZoomOf(rig));
    if (fingers.length > 0) {
      const zoom = before.owner === 'nobody' ? camera.zoom : (session.get()?.zoom ?? camera.zoom);
      session.set({ zoom, isScrolling: step.touch.owner === 'camera' });
      place(rig, step.camera ?? camera);
    }
    touch.set(slipped(step.touch, fingers, cameraOf(rig)));
    if (step.stroke) scheduleOnRN(onStroke, step.stroke.phase, step.stroke.at);
  };
  const abandon = (): void => {
    'worklet';
    const last = touch.get();
    if (last.owner === 'tool') scheduleOnRN(onStroke, 'cancel', last.at);
    touch.set({ owner: 'nobody' });
  };

  return Gesture.Pan()
    .averageTouches(true)
    .enableTrackpadTwoFingerGesture(TRACKPAD_PANS)
    .onTouchesDown(({ allTouches }) => {
      'worklet';
      follow(allTouches);
    })
    .onTouchesMove(({ allTouches }) => {
      'worklet';
      if (touch.get().owner !== 'nobody') follow(allTouches);
    })
    .onTouchesUp(({ allTouches, changedTouches }) => {
      'worklet';
      follow(allTouches.filter(({ id }) => !changedTouches.some((lifted) => lifted.id === id)));
    })
    .onTouchesCancelled(abandon)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      if (session.get() === null) place(rig, scrolled(cameraOf(rig), { x: -changeX, y: -changeY }));
    })
    .onEnd(({ velocityX, velocityY }, isComplete) => {
      'worklet';
      const fingers = session.get();
      const glides =
        !fingers ||
        (fingers.isScrolling && Math.abs(Math.log(rig.zoom.get() / fingers.zoom)) < PINCH_THRESHOLD);
      if (isComplete && glides) fling(rig, { x: velocityX, y: velocityY });
    })
    .onFinalize(() => {
      'worklet';
      session.set(null);
    });
}
