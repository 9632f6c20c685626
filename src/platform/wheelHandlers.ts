import type { Point } from '@/domain/pageGeometry';

/** In screen points, relative to the view. */
export interface WheelHandlers {
  onScroll(by: Point): void;
  onZoom(factor: number, around: Point): void;
}
