import { type RefObject, useEffect, useEffectEvent } from 'react';
import type { View } from 'react-native';

import { contains, measureView, type Point, type Rect } from '@/components/measure';

/** In the order in which they lie on top of each other: the tree's pane can be a drawer over the rest. */
const ZONE_KINDS = ['tree', 'trash', 'treePane', 'breadcrumb', 'contents'] as const;
export type ZoneKind = (typeof ZONE_KINDS)[number];

interface ZoneBehaviour {
  /** The folder under a point of the zone. */
  folderAt(point: Point): string | undefined;
  /** Returns false when it cannot scroll that way. */
  scrollBy?(distance: number): boolean;
}

interface DropZone extends Required<ZoneBehaviour> {
  kind: ZoneKind;
  view: RefObject<View | null>;
  rect?: Rect;
}

const zones = new Set<DropZone>();

async function measure(zone: DropZone): Promise<void> {
  zone.rect = await measureView(zone.view.current);
}

/** Nothing moves on screen during a drag, so zones are measured when it starts, or when they appear. */
export function measureZones(): void {
  for (const zone of zones) void measure(zone);
}

export function zoneAt(point: Point): (DropZone & { rect: Rect }) | undefined {
  const hits = [...zones].filter(
    (zone): zone is DropZone & { rect: Rect } => !!zone.rect && contains(zone.rect, point),
  );
  return hits.sort((a, b) => ZONE_KINDS.indexOf(a.kind) - ZONE_KINDS.indexOf(b.kind))[0];
}

export function useDropZone(kind: ZoneKind, view: RefObject<View | null>, behaviour: ZoneBehaviour): void {
  const folderAt = useEffectEvent((point: Point) => behaviour.folderAt(point));
  const scrollBy = useEffectEvent((distance: number) => behaviour.scrollBy?.(distance) ?? false);
  useEffect(() => {
    const zone: DropZone = {
      kind,
      view,
      folderAt: (point) => folderAt(point),
      scrollBy: (distance) => scrollBy(distance),
    };
    zones.add(zone);
    void measure(zone);
    return () => void zones.delete(zone);
  }, [kind, view]);
}
