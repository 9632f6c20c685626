import type { View } from 'react-native';

import type { Point, Rect } from '@/domain/pageGeometry';

export type { Point, Rect };

/** A view's place in the window, in the coordinates that gestures report. */
export function measureView(view: View | null): Promise<Rect> {
  return new Promise((resolve) => {
    if (view) view.measure((_x, _y, width, height, x, y) => resolve({ x, y, width, height }));
    else resolve({ x: 0, y: 0, width: 0, height: 0 });
  });
}

export function contains(rect: Rect, { x, y }: Point): boolean {
  return x >= rect.x && x < rect.x + rect.width && y >= rect.y && y < rect.y + rect.height;
}
