import { useEffect, useEffectEvent, useState } from 'react';

import { aim, areaShown, centreOf, fittingZoom, fromRow, steppedZoom, zoomedAround } from '@/domain/camera';
import type { PlanPage } from '@/domain/editPlan';
import { mapRect, pageToView, type Rect, type Size } from '@/domain/pageGeometry';
import { PAGE_GAP, pageRect, partIn } from '@/domain/pageStack';

import { cameraOf, leastZoomOf, place } from './rig';
import type { PageCanvasHandle } from './types';
import type { Measures } from './useMeasures';
import type { StackView } from './useStack';

interface Target {
  pageId: string;
  rect?: Rect;
}

/** The camera moves that the canvas's owner can ask for. */
export function useCommands(
  pages: readonly PlanPage[],
  measures: Measures,
  viewport: Size,
  { stack, rig, pageIndex, spotOn }: StackView,
): PageCanvasHandle {
  const page = pageRect(stack, pageIndex);

  // A jump waits for the layout that has its page's true size.
  const [target, setTarget] = useState<Target | null>(null);
  const jump = useEffectEvent(({ pageId, rect }: Target) => {
    const index = pages.findIndex(({ id }) => id === pageId);
    const wanted = pages[index];
    if (!wanted) return;
    const { x, y } = pageRect(stack, index);
    const geometry = measures.of(wanted)?.geometry;
    if (!rect || !geometry) return place(rig, fromRow(y - PAGE_GAP, rig.zoom.get(), viewport));
    const centre = centreOf(mapRect(pageToView(geometry), rect));
    place(rig, aim({ x: x + centre.x, y: y + centre.y }, centreOf(viewport), rig.zoom.get()));
  });
  useEffect(() => {
    if (target) jump(target);
  }, [target]);

  return {
    stepZoom(direction) {
      const camera = cameraOf(rig);
      // At the start of the document its top stays in view.
      const around = { x: viewport.width / 2, y: camera.y <= stack.bounds.y ? 0 : viewport.height / 2 };
      place(rig, zoomedAround(camera, around, steppedZoom(camera.zoom, direction), leastZoomOf(rig)));
    },
    fit(fit) {
      const zoom = fittingZoom(fit, page, viewport);
      const top = page.y - PAGE_GAP;
      place(rig, fromRow(fit === 'page' ? top : Math.max(top, cameraOf(rig).y), zoom, viewport));
    },
    async scrollTo(pageId, rect) {
      const index = pages.findIndex(({ id }) => id === pageId);
      await Promise.all(pages.slice(Math.max(0, index - 1), index + 1).map((near) => measures.take(near)));
      setTarget({ pageId, rect });
    },
    spotInView() {
      const shown = partIn(page, areaShown(cameraOf(rig), viewport));
      const { x, y } = centreOf(shown ?? { width: page.width, height: page.height });
      return spotOn(pageIndex, { x: page.x + x, y: page.y + y });
    },
  };
}
