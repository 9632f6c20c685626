import type { Point, Rect } from './pageGeometry';
import { placeOnLine, type TextLine } from './textRuns';

export function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}

export function distanceBetween(one: Point, other: Point): number {
  return Math.hypot(one.x - other.x, one.y - other.y);
}

/** The point that is `share` of the way from one to the other. */
export function pointBetween(from: Point, to: Point, share: number): Point {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

export function distanceToSegment(point: Point, from: Point, to: Point): number {
  const [x, y] = [to.x - from.x, to.y - from.y];
  const share = ((point.x - from.x) * x + (point.y - from.y) * y) / (x * x + y * y || 1);
  return distanceBetween(point, pointBetween(from, to, clamp(share, 0, 1)));
}

export function nearestPointIn({ x, y, width, height }: Rect, point: Point): Point {
  return { x: clamp(point.x, x, x + width), y: clamp(point.y, y, y + height) };
}

/** Zero inside it. */
export function distanceToRect(point: Point, rect: Rect): number {
  return distanceBetween(point, nearestPointIn(rect, point));
}

/** Zero on its glyphs. */
export function distanceToLine(point: Point, line: TextLine): number {
  const { along, above } = placeOnLine(line, point);
  const box = { x: 0, y: -line.descent, width: line.length, height: line.ascent + line.descent };
  return distanceToRect({ x: along, y: above }, box);
}

/** The first of the nearest, unless none is within reach. */
export function nearest<Item>(
  items: readonly Item[],
  distanceTo: (item: Item) => number,
  reach = Infinity,
): Item | undefined {
  let best: { item: Item; distance: number } | undefined;
  for (const item of items) {
    const distance = distanceTo(item);
    if (distance <= reach && (!best || distance < best.distance)) best = { item, distance };
  }
  return best?.item;
}
