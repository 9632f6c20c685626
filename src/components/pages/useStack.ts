import { useEffect, useLayoutEffect, useMemo, useState } from 'react';

import { areaShown, type Camera, fittingZoom, fromRow, leastZoomFor } from '@/domain/camera';
import type { PlanPage } from '@/domain/editPlan';
import { mapPoint, type Point, type Size, viewToPage } from '@/domain/pageGeometry';
import { currentPage, PAGE_GAP, pageRect, type PageStack, pinned, stackPages } from '@/domain/pageStack';

import { type Rig, useRig } from './rig';
import type { PageSpot } from './types';
import type { Measures } from './useMeasures';

/** Tiles are drawn anew once the zoom has rested this long. */
const ZOOM_REST_MS = 120;

export interface StackView {
  stack: PageStack;
  rig: Rig;
  camera: Camera;
  /** The page being read. */
  pageIndex: number;
  restingZoom: number;
  leastZoom: number;
  /** A point of the stack, in the space of one page. Null while that page has not been measured. */
  spotOn(pageIndex: number, at: Point): PageSpot | null;
}

/** Lays the pages out and follows the camera over them. It starts on the first page, fitted to the width. */
export function useStack(pages: readonly PlanPage[], measures: Measures, viewport: Size): StackView {
  // Memoised by hand, as the only work here that grows with the document.
  const unpinned = useMemo(() => stackPages(pages.map(measures.sizeOf)), [pages, measures]);

  // The page being read stays where it is while others are measured, added or removed.
  const [pin, setPin] = useState({ id: pages[0]?.id, index: 0, top: PAGE_GAP });
  const found = pages[pin.index]?.id === pin.id ? pin.index : pages.findIndex(({ id }) => id === pin.id);
  const stack = pinned(unpinned, found < 0 ? Math.min(pin.index, pages.length - 1) : found, pin.top);

  const start = fromRow(0, fittingZoom('width', pageRect(stack, 0), viewport), viewport);
  const [rig, camera] = useRig(start, stack.bounds, viewport);
  useLayoutEffect(() => {
    rig.bounds.set(stack.bounds);
    rig.viewport.set(viewport);
  }, [rig, stack.bounds, viewport]);

  const pageIndex = currentPage(stack, areaShown(camera, viewport));
  const id = pages[pageIndex]?.id;
  if (id !== pin.id || pageIndex !== pin.index)
    setPin({ id, index: pageIndex, top: pageRect(stack, pageIndex).y });

  const leastZoom = leastZoomFor(pageRect(stack, pageIndex), viewport);
  useLayoutEffect(() => rig.leastZoom.set(leastZoom), [rig, leastZoom]);

  const [restingZoom, setRestingZoom] = useState(camera.zoom);
  useEffect(() => {
    const timer = setTimeout(() => setRestingZoom(camera.zoom), ZOOM_REST_MS);
    return () => clearTimeout(timer);
  }, [camera.zoom]);

  const spotOn = (index: number, at: Point): PageSpot | null => {
    const page = pages[index];
    const geometry = page && measures.of(page)?.geometry;
    if (!page || !geometry) return null;
    const { x, y } = pageRect(stack, index);
    return { page, geometry, point: mapPoint(viewToPage(geometry), { x: at.x - x, y: at.y - y }) };
  };

  return { stack, rig, camera, pageIndex, restingZoom, leastZoom, spotOn };
}
