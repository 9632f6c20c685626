import { useEffect, useState } from 'react';
import {
  cancelAnimation,
  makeMutable,
  ReduceMotion,
  type SharedValue,
  useAnimatedReaction,
  withDecay,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type Camera, confine, travel } from '@/domain/camera';
import type { Point, Rect, Size } from '@/domain/pageGeometry';

/** React hears of scrolling once in this many screen points. */
export const REPORT_DISTANCE = 48;

/** The camera and its limits, on the interface thread, so that pages follow the fingers while React is busy. */
export interface Rig {
  x: SharedValue<number>;
  y: SharedValue<number>;
  zoom: SharedValue<number>;
  /** For the page being read. */
  leastZoom: SharedValue<number>;
  bounds: SharedValue<Rect>;
  viewport: SharedValue<Size>;
}

export function cameraOf(rig: Rig): Camera {
  'worklet';
  return confine(
    { x: rig.x.get(), y: rig.y.get(), zoom: rig.zoom.get() },
    rig.bounds.get(),
    rig.viewport.get(),
  );
}

/** Never above the present zoom, so that scrolling from a poster to an ordinary page does not jump. */
export function leastZoomOf(rig: Rig): number {
  'worklet';
  return Math.min(rig.leastZoom.get(), rig.zoom.get());
}

/** Also stops any momentum. */
export function place(rig: Rig, camera: Camera): void {
  'worklet';
  const { x, y, zoom } = confine(camera, rig.bounds.get(), rig.viewport.get());
  rig.x.set(x);
  rig.y.set(y);
  rig.zoom.set(zoom);
}

/** Lets the pages glide on from a finger that left at `velocity`, in screen points a second. */
export function fling(rig: Rig, velocity: Point): void {
  'worklet';
  const [bounds, viewport, zoom] = [rig.bounds.get(), rig.viewport.get(), rig.zoom.get()];
  const glide = (speed: number, clamp: [number, number]): number =>
    withDecay({ velocity: -speed / zoom, clamp, reduceMotion: ReduceMotion.Never });
  rig.x.set(glide(velocity.x, travel(bounds.x, bounds.width, viewport.width / zoom)));
  rig.y.set(glide(velocity.y, travel(bounds.y, bounds.height, viewport.height / zoom)));
}

/** Gives the rig, and the camera as React last heard of it. */
export function useRig(start: Camera, bounds: Rect, viewport: Size): [Rig, Camera] {
  const [seen, setSeen] = useState(() => confine(start, bounds, viewport));
  const [rig] = useState<Rig>(() => ({
    x: makeMutable(seen.x),
    y: makeMutable(seen.y),
    zoom: makeMutable(seen.zoom),
    leastZoom: makeMutable(seen.zoom),
    bounds: makeMutable(bounds),
    viewport: makeMutable(viewport),
  }));

  useAnimatedReaction(
    () => {
      const { x, y, zoom } = cameraOf(rig);
      const limits = rig.bounds.get();
      const ends = travel(limits.y, limits.height, rig.viewport.get().height / zoom);
      const step = REPORT_DISTANCE / zoom;
      return [Math.round(x / step), Math.round(y / step), zoom, y < ends[0] + 1, y > ends[1] - 1].join();
    },
    (spot, previous) => {
      if (spot !== previous) scheduleOnRN(setSeen, cameraOf(rig));
    },
    [rig],
  );
  useEffect(() => () => [rig.x, rig.y].forEach((axis) => cancelAnimation(axis)), [rig]);

  return [rig, seen];
}
