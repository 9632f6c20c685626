import { distanceToSegment } from './distances';
import type { Point } from './pageGeometry';

/** Fewer points, on a line that strays no further than `tolerance` from the given one (Ramer-Douglas-Peucker). */
export function simplified(points: readonly Point[], tolerance: number): Point[] {
  const kept = new Set([0, points.length - 1]);
  // A list and not recursion, because a long scribble would overflow the stack.
  const spans: [number, number][] = [[0, points.length - 1]];
  for (let span = spans.pop(); span; span = spans.pop()) {
    const [first, last] = span;
    let farthest = { index: first, distance: tolerance };
    for (let index = first + 1; index < last; index++) {
      const distance = distanceToSegment(points[index]!, points[first]!, points[last]!);
      if (distance > farthest.distance) farthest = { index, distance };
    }
    if (farthest.index === first) continue;
    kept.add(farthest.index);
    spans.push([first, farthest.index], [farthest.index, last]);
  }
  return points.filter((_, index) => kept.has(index));
}
