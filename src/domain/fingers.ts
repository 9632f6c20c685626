// What fingers on the pages do. One finger scrolls, or belongs to the tool when there is one.
// Two always scroll and zoom, and a second finger takes the touch away from the tool for good.
import { aim, type Camera, clampZoom, screenToStack } from './camera';
import type { Point } from './pageGeometry';

export type StrokePhase = 'start' | 'move' | 'end' | 'cancel';

/** The fingers' hold on the stack. */
interface Grip {
  fingers: number;
  /** The point of the stack between the fingers. */
  held: Point;
  spread: number;
  zoom: number;
}

export type Touch = { owner: 'nobody' } | { owner: 'tool'; at: Point } | { owner: 'camera'; grip: Grip };

interface TouchStep {
  touch: Touch;
  camera?: Camera;
  /** For the tool, in stack space. */
  stroke?: { phase: StrokePhase; at: Point };
}

function middleOf(fingers: readonly Point[]): Point {
  'worklet';
  return {
    x: fingers.reduce((sum, finger) => sum + finger.x, 0) / fingers.length,
    y: fingers.reduce((sum, finger) => sum + finger.y, 0) / fingers.length,
  };
}

function spreadOf(fingers: readonly Point[]): number {
  'worklet';
  const { x, y } = middleOf(fingers);
  return Math.max(
    1,
    fingers.reduce((sum, finger) => sum + Math.hypot(finger.x - x, finger.y - y), 0),
  );
}

function gripping(fingers: readonly Point[], camera: Camera): Touch {
  'worklet';
  const held = screenToStack(camera, middleOf(fingers));
  return {
    owner: 'camera',
    grip: { fingers: fingers.length, held, spread: spreadOf(fingers), zoom: camera.zoom },
  };
}

/** Takes the screen points of all the fingers that are down, after any of them has landed, moved or lifted. */
export function followFingers(
  touch: Touch,
  fingers: readonly Point[],
  camera: Camera,
  hasTool: boolean,
  leastZoom: number,
): TouchStep {
  'worklet';
  if (fingers.length === 0) {
    const stroke = touch.owner === 'tool' ? { phase: 'end' as const, at: touch.at } : undefined;
    return { touch: { owner: 'nobody' }, stroke };
  }
  const middle = middleOf(fingers);
  if (hasTool && fingers.length === 1 && touch.owner !== 'camera') {
    const at = screenToStack(camera, middle);
    return { touch: { owner: 'tool', at }, stroke: { phase: touch.owner === 'tool' ? 'move' : 'start', at } };
  }
  if (touch.owner !== 'camera' || touch.grip.fingers !== fingers.length) {
    const stroke = touch.owner === 'tool' ? { phase: 'cancel' as const, at: touch.at } : undefined;
    return { touch: gripping(fingers, camera), stroke };
  }
  const { held, spread, zoom } = touch.grip;
  return { touch, camera: aim(held, middle, clampZoom((zoom * spreadOf(fingers)) / spread, leastZoom)) };
}

/** A lone finger that has dragged past an edge takes a new hold, so that the pages follow at once when it turns back. */
export function slipped(touch: Touch, fingers: readonly Point[], confined: Camera): Touch {
  'worklet';
  return touch.owner === 'camera' && fingers.length === 1 ? gripping(fingers, confined) : touch;
}
