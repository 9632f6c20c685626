import type { ComponentType, Ref } from 'react';

import type { Fit } from '@/domain/camera';
import type { PlanPage } from '@/domain/editPlan';
import type { StrokePhase } from '@/domain/fingers';
import type { PageGeometry, Point, Rect } from '@/domain/pageGeometry';

/** An overlay fills a view of `viewSize(geometry, scale)`, and `pageToView(geometry, scale)` maps into it. */
export interface PageOverlayProps {
  page: PlanPage;
  /** With the extra rotation included. */
  geometry: PageGeometry;
  scale: number;
  /** The part of that view on or near the screen. Draw no more: a whole page at 400% is past a tablet's bitmap limit. */
  visible: Rect;
}

/** A point of a page's own space. */
export interface PageSpot {
  page: PlanPage;
  /** With the extra rotation included. */
  geometry: PageGeometry;
  point: Point;
}

/** A step of one finger's stroke, on the page where it began. `point` may leave that page. */
export interface ToolEvent extends PageSpot {
  phase: StrokePhase;
  zoom: number;
}

export interface CanvasPosition {
  pageIndex: number;
  zoom: number;
  /** Where zooming out ends on this page. */
  leastZoom: number;
}

export interface PageCanvasHandle {
  stepZoom(direction: 1 | -1): void;
  fit(fit: Fit): void;
  /** Shows the top of the page, or centres a rectangle of its page space. */
  scrollTo(pageId: string, rect?: Rect): Promise<void>;
  /** The middle of what shows of the page being read. Null while that page has not been measured. */
  spotInView(): PageSpot | null;
}

export interface PageCanvasProps {
  ref?: Ref<PageCanvasHandle>;
  /** At least one. */
  pages: readonly PlanPage[];
  Overlay?: ComponentType<PageOverlayProps>;
  /** While this is given, one finger belongs to it. Two fingers still scroll and zoom. */
  onTool?(event: ToolEvent): void;
  onPosition?(position: CanvasPosition): void;
}
