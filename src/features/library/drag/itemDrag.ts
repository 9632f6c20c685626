import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { SHAKE_MS } from '@/components/drag/DragGhost';
import { type Drag, edgeScrollSpeed, startDrag } from '@/components/drag/dragLoop';
import type { Point } from '@/components/measure';
import { hideToast, showToast } from '@/components/overlay/Toast';
import { isFolder, type Item, type ItemRef } from '@/domain/items';
import { moveJudge, type MoveVerdict, topmostItems } from '@/domain/moves';
import { tick } from '@/platform/haptics';
import { getLibrary } from '@/services/library';

import { moveItems } from '../store/changes';
import { expandFolders, revealFolder } from '../store/place';
import { withSelection } from '../store/selection';
import { measureZones, zoneAt, type ZoneKind } from './dropZones';

const OPEN_AFTER_MS = 600;
/** Rows that rush past faster than this, in points a second, are no target: nobody can aim at them. */
const RESTING_SPEED = 120;

interface DropTarget {
  zone: ZoneKind;
  folderId: string;
  verdict: MoveVerdict;
}

interface ItemDrag {
  /** The item under the finger, and the size of the stack that it leads. */
  lifted: { item: Item; count: number } | null;
  /** The dragged items and every folder inside them. */
  carriedIds: ReadonlySet<string>;
  target: DropTarget | null;
  isRejected: boolean;
}

export const useItemDrag = create<ItemDrag>(() => ({
  lifted: null,
  carriedIds: new Set(),
  target: null,
  isRejected: false,
}));

export type DropLight = 'allowed' | 'refused' | undefined;

export function lightOf(target: DropTarget | null, folderId: string): DropLight {
  if (target?.folderId !== folderId || target.verdict.outcome === 'unchanged') return undefined;
  return target.verdict.outcome;
}

/** The target, while it is in this kind of zone. */
export function useDropTarget(zone: ZoneKind): DropTarget | null {
  return useItemDrag(({ target }) => (target?.zone === zone ? target : null));
}

let shakeTimer: ReturnType<typeof setTimeout> | undefined;

function reset(): void {
  clearTimeout(shakeTimer);
  useItemDrag.setState(useItemDrag.getInitialState());
}

/** The rows stay dimmed and lit until the move shows, so that each is drawn again once and not twice. */
async function land(items: readonly ItemRef[], folderId: string): Promise<void> {
  const { carriedIds } = useItemDrag.getState();
  const settle = (): void => {
    // Another drag may have begun meanwhile.
    if (useItemDrag.getState().carriedIds === carriedIds) reset();
  };
  useItemDrag.setState({ lifted: null });
  const stopWatching = getLibrary().state.subscribe(settle);
  await moveItems(items, folderId);
  stopWatching();
  settle();
}

function drop(items: readonly ItemRef[], target: DropTarget | null): void {
  if (target?.verdict.outcome === 'refused') {
    useItemDrag.setState({ isRejected: true });
    showToast({ message: target.verdict.reason, isError: true });
    shakeTimer = setTimeout(reset, SHAKE_MS);
    return;
  }
  if (target?.verdict.outcome === 'allowed') void land(items, target.folderId);
  else reset();
}

/** A folder of the contents pane opens in the tree, because the person stays where they are during a drag. */
function springOpen({ zone, folderId }: DropTarget): void {
  if (zone !== 'tree' && zone !== 'contents') return;
  if (zone === 'contents' && getLibrary().tree.find(folderId)?.childIds.length) revealFolder(folderId);
  expandFolders([folderId]);
}

function beginItemDrag(item: Item): Drag {
  const { tree } = getLibrary();
  const items = withSelection(item);
  const movers = topmostItems(tree, items);
  const judge = moveJudge(tree, movers);
  const carriedIds = new Set(
    movers.flatMap((mover) => (isFolder(mover) ? tree.subtreeIds(mover.id) : mover.id)),
  );

  reset();
  // Either could cover a target.
  hideToast();
  Keyboard.dismiss();
  measureZones();
  useItemDrag.setState({ lifted: { item, count: movers.length }, carriedIds });

  let target: DropTarget | null = null;
  let rest = { since: 0, hasTicked: false, hasOpened: false };
  let isRushing = false;

  return {
    hover(point, elapsedSeconds) {
      const zone = zoneAt(point);
      if (elapsedSeconds > 0) {
        const speed = zone ? edgeScrollSpeed(zone.rect, point.y) : 0;
        const hasScrolled = speed !== 0 && zone?.scrollBy(speed * elapsedSeconds) === true;
        isRushing = hasScrolled && Math.abs(speed) > RESTING_SPEED;
        // Opening a folder under a moving list would change what is coming.
        if (hasScrolled) rest.since = Date.now();
      }

      const folderId = isRushing
        ? undefined
        : zone?.folderAt({ x: point.x - zone.rect.x, y: point.y - zone.rect.y });
      if (folderId !== target?.folderId || (target && zone?.kind !== target.zone)) {
        target =
          zone && folderId !== undefined ? { zone: zone.kind, folderId, verdict: judge(folderId) } : null;
        rest = { since: Date.now(), hasTicked: false, hasOpened: false };
        useItemDrag.setState({ target });
      }
      if (!target) return;

      if (!rest.hasTicked && target.verdict.outcome === 'allowed') {
        rest.hasTicked = true;
        tick();
      }
      if (!rest.hasOpened && Date.now() - rest.since >= OPEN_AFTER_MS) {
        rest.hasOpened = true;
        if (!carriedIds.has(target.folderId)) springOpen(target);
      }
    },
    // The drop takes the lit target and does not look again, so the two cannot differ.
    end: (isDropped) => drop(items, isDropped ? target : null),
  };
}

/** Lifts an item, with the rest of the selection if it is selected. The root and Trash entries stay put. */
export function liftItem(item: Item | undefined, inWindow: Point): void {
  if (item && getLibrary().tree.isLive(item.parentId)) startDrag(inWindow, () => beginItemDrag(item));
}
