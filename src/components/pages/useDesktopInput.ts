import { type RefObject, useEffect } from 'react';
import type { View } from 'react-native';

import { scrolled, zoomedAround } from '@/domain/camera';
import type { Point } from '@/domain/pageGeometry';
import { focusView, listenToKeys } from '@/platform/input';
import { listenToWheel } from '@/platform/wheel';

import { cameraOf, leastZoomOf, place, type Rig } from './rig';

const ARROW_STEP = 64;

function scrollFor(key: string, screenful: number): Point | undefined {
  const across = { ArrowLeft: -ARROW_STEP, ArrowRight: ARROW_STEP }[key];
  const down = {
    ArrowUp: -ARROW_STEP,
    ArrowDown: ARROW_STEP,
    PageUp: -screenful,
    PageDown: screenful,
    Home: -Infinity,
    End: Infinity,
  }[key];
  return (across ?? down) === undefined ? undefined : { x: across ?? 0, y: down ?? 0 };
}

/** Scrolling and zooming by wheel, trackpad and keys. */
export function useDesktopInput(view: RefObject<View | null>, rig: Rig): void {
  useEffect(() => {
    const onScroll = (by: Point): void => place(rig, scrolled(cameraOf(rig), by));
    const stopWheel = listenToWheel(view.current, {
      onScroll,
      onZoom: (factor, around) =>
        place(rig, zoomedAround(cameraOf(rig), around, rig.zoom.get() * factor, leastZoomOf(rig))),
    });
    const stopKeys = listenToKeys(({ key, command, typing }) => {
      const by = scrollFor(key, rig.viewport.get().height - ARROW_STEP);
      if (!by || command || typing) return false;
      onScroll(by);
      return true;
    }, view.current);
    focusView(view.current);
    return () => {
      stopWheel();
      stopKeys();
    };
  }, [view, rig]);
}
