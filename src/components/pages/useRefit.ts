import { useEffect, useEffectEvent, useRef } from 'react';

import { fittingZoom, fromRow } from '@/domain/camera';
import type { PlanPage } from '@/domain/editPlan';
import type { Size } from '@/domain/pageGeometry';
import { PAGE_GAP, pageRect } from '@/domain/pageStack';

import { place } from './rig';
import type { Measures } from './useMeasures';
import type { StackView } from './useStack';

/**
 * What fitted before the tablet was turned or a panel was opened fits afterwards too.
 * So does the page being read when an edit turns or resizes it, and it is then shown from its top.
 */
export function useRefit(
  pages: readonly PlanPage[],
  measures: Measures,
  viewport: Size,
  { stack, rig, pageIndex }: StackView,
): void {
  const reading = { pages, viewport, id: pages[pageIndex]?.id, rect: pageRect(stack, pageIndex) };
  const last = useRef(reading);

  const follow = useEffectEvent(() => {
    const before = last.current;
    const isEdited = before.pages !== pages;
    const found = isEdited ? pages.findIndex(({ id }) => id === before.id) : -1;
    const index = found < 0 ? pageIndex : found;
    const page = pages[index];
    // A page that comes from a new file has no size until it has been measured.
    if (isEdited && page && !measures.of(page)) return;
    last.current = reading;

    const rect = pageRect(stack, index);
    const was = isEdited ? before.rect : rect;
    const isReshaped = was.width !== rect.width || was.height !== rect.height;
    const zoom = rig.zoom.get();
    const fit = (['width', 'page'] as const).find((kind) => fittingZoom(kind, was, before.viewport) === zoom);
    const fitted = fit ? fittingZoom(fit, rect, viewport) : zoom;
    if (isReshaped) place(rig, fromRow(rect.y - PAGE_GAP, fitted, viewport));
    else if (fit && before.viewport !== viewport) place(rig, fromRow(rig.y.get(), fitted, viewport));
  });
  useEffect(() => follow(), [pages, measures, viewport, pageIndex]);
}
