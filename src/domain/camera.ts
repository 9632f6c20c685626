// What part of the page stack is on screen. Worklets run on the interface thread, and must be
// defined before the worklets that call them.
import type { Point, Rect, Size } from './pageGeometry';
import { PAGE_GAP } from './pageStack';

const MIN_ZOOM = 0.25;
/** Shows a page some 25 metres long. Any further out, a document's ordinary pages would all be on screen at once. */
const MIN_FITTING_ZOOM = 0.01;
export const MAX_ZOOM = 4;
const ZOOM_STEPS = [MIN_ZOOM, 0.35, 0.5, 0.75, 1, 1.25, 1.5, 2, 3, MAX_ZOOM];

/** The point of stack space at the viewport's top left. At zoom 1 a page's point is a screen point. */
export interface Camera extends Point {
  zoom: number;
}

export type Fit = 'width' | 'page';

export function clampZoom(zoom: number, least: number): number {
  'worklet';
  return Math.min(MAX_ZOOM, Math.max(least, zoom));
}

/** Where the camera may be along one axis. What is smaller than the viewport is centred. */
export function travel(start: number, length: number, shown: number): [number, number] {
  'worklet';
  const slack = length - shown;
  return slack > 0 ? [start, start + slack] : [start + slack / 2, start + slack / 2];
}

export function confine({ x, y, zoom }: Camera, bounds: Rect, viewport: Size): Camera {
  'worklet';
  const across = travel(bounds.x, bounds.width, viewport.width / zoom);
  const down = travel(bounds.y, bounds.height, viewport.height / zoom);
  return {
    x: Math.min(across[1], Math.max(across[0], x)),
    y: Math.min(down[1], Math.max(down[0], y)),
    zoom,
  };
}

export function screenToStack(camera: Camera, point: Point): Point {
  'worklet';
  return { x: camera.x + point.x / camera.zoom, y: camera.y + point.y / camera.zoom };
}

/** The camera that shows a point of the stack at a point of the screen. */
export function aim(stackPoint: Point, screenPoint: Point, zoom: number): Camera {
  'worklet';
  return { x: stackPoint.x - screenPoint.x / zoom, y: stackPoint.y - screenPoint.y / zoom, zoom };
}

export function scrolled(camera: Camera, byScreen: Point): Camera {
  'worklet';
  const { x, y } = screenToStack(camera, byScreen);
  return { x, y, zoom: camera.zoom };
}

export function zoomedAround(camera: Camera, screenPoint: Point, zoom: number, least: number): Camera {
  return aim(screenToStack(camera, screenPoint), screenPoint, clampZoom(zoom, least));
}

export function centreOf({ x = 0, y = 0, width, height }: Size & Partial<Point>): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

/** The part of the stack on screen, and `margin` screen points around it. */
export function areaShown({ x, y, zoom }: Camera, viewport: Size, margin = 0): Rect {
  return {
    x: x - margin / zoom,
    y: y - margin / zoom,
    width: (viewport.width + 2 * margin) / zoom,
    height: (viewport.height + 2 * margin) / zoom,
  };
}

/** The next step up or down that makes a visible difference. Below the listed steps it doubles or halves. */
export function steppedZoom(zoom: number, direction: 1 | -1): number {
  if (direction > 0) return Math.min(zoom * 2, ZOOM_STEPS.find((step) => step > zoom * 1.03) ?? MAX_ZOOM);
  return ZOOM_STEPS.filter((step) => step < zoom / 1.03).pop() ?? zoom / 2;
}

export function fittingZoom(fit: Fit, page: Size, viewport: Size): number {
  const across = viewport.width / (page.width + 2 * PAGE_GAP);
  const down = viewport.height / (page.height + 2 * PAGE_GAP);
  return clampZoom(fit === 'width' ? across : Math.min(across, down), MIN_FITTING_ZOOM);
}

/** Zooming out ends at 25%, or further out where the page needs that to be seen whole. */
export function leastZoomFor(page: Size, viewport: Size): number {
  return Math.min(MIN_ZOOM, fittingZoom('page', page, viewport));
}

/** The camera that has the stack's row `y` at the top, and the pages centred. */
export function fromRow(y: number, zoom: number, viewport: Size): Camera {
  return aim({ x: 0, y }, { x: viewport.width / 2, y: 0 }, zoom);
}
