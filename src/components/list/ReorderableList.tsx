import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { countOf, formatNumber } from '@/domain/format';
import { gapAfterStep, type Identified } from '@/domain/reorder';
import { announce, listenToKeys } from '@/platform/input';
import type { KeyPress } from '@/platform/keyPress';

import { DraggedCard } from '../drag/DraggedCard';
import { cancelDrag, startDrag } from '../drag/dragLoop';
import { DragSurface } from '../drag/DragSurface';
import { type IconName, IconTile } from '../Icon';
import { Label } from '../Label';
import type { Point, Rect } from '../measure';
import { useTheme } from '../theme';
import type { Section, Spacing } from './CellLayout';
import { beginReorderDrag, positionAfterMove, useReorderDrag } from './reorderDrag';
import type { SpokenAction } from './spokenActions';
import { cellPosition, type ListHandle, VirtualList } from './VirtualList';

const MARK_THICKNESS = 4;
const KEY_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** What a cell needs from the list. None of it changes as the list scrolls, so a cell can be memoised. */
export interface ReorderableCell extends Rect {
  index: number;
  isCarried: boolean;
  onStep(item: Identified, distance: number): void;
  onFocus(item: Identified): void;
}

/** How a screen reader moves a cell. */
export function stepActions(item: Identified, onStep: ReorderableCell['onStep']): SpokenAction[] {
  return [
    { label: 'Move earlier', onPress: () => onStep(item, -1) },
    { label: 'Move later', onPress: () => onStep(item, 1) },
    { label: 'Move to start', onPress: () => onStep(item, -Infinity) },
    { label: 'Move to end', onPress: () => onStep(item, Infinity) },
  ];
}

interface ReorderableListProps<Item> {
  label: string;
  /** What one item is called, as in "3 pages". */
  noun: string;
  items: readonly Item[];
  nameOf(item: Item, index: number): string;
  spacing: Spacing;
  cells(width: number): Omit<Section, 'count'>;
  /** Moving one of these moves them all. */
  selectedIds?: ReadonlySet<string>;
  /** An item to scroll to. A new object is a new request. */
  revealed?: Identified;
  /** Returns a keyed element. */
  renderCell(item: Item, cell: ReorderableCell): ReactNode;
  /** `gap` is as in `movedTo`. */
  onMove(ids: ReadonlySet<string>, gap: number): void;
}

/**
 * A list or grid whose order changes by dragging, by Shift with an arrow key, and by a screen reader's actions.
 * Its screen must hold a `ReorderGhost`.
 */
export function ReorderableList<Item extends Identified>(props: ReorderableListProps<Item>): ReactElement {
  const { label, noun, items, nameOf, spacing, cells, selectedIds, revealed, renderCell, onMove } = props;
  const surface = useRef<View>(null);
  const list = useRef<ListHandle>(null);
  const carriedIds = useReorderDrag((drag) => drag.carriedIds);
  const [focused, setFocused] = useState<Identified>();
  const [stepped, setStepped] = useState<Identified>();

  const indexOf = (wanted: Identified | undefined): number => items.findIndex(({ id }) => id === wanted?.id);
  const groupOf = ({ id }: Identified): ReadonlySet<string> =>
    selectedIds?.has(id) ? selectedIds : new Set([id]);

  const lift = (point: Point, inWindow: Point): void => {
    const index = list.current?.indexAt(point) ?? -1;
    const item = items[index];
    if (!item) return;
    const ids = groupOf(item);
    startDrag(inWindow, () =>
      beginReorderDrag({
        items,
        carriedIds: ids,
        title: ids.size > 1 ? countOf(ids.size, noun) : nameOf(item, index),
        surface: surface.current,
        list: () => list.current,
        onDrop: (gap) => onMove(ids, gap),
      }),
    );
  };
  // A drag's gaps belong to the items that it began with, and another finger can change those.
  useEffect(() => cancelDrag, [items]);

  const step = (item: Identified, distance: number): void => {
    const ids = groupOf(item);
    const gap = gapAfterStep(items, ids, distance);
    const position = positionAfterMove(items, ids, gap);
    if (position === null) return;
    onMove(ids, gap);
    setStepped({ id: item.id });
    announce(`Moved to position ${position} of ${items.length}`);
  };
  const handleKey = useEffectEvent(({ key, shift }: KeyPress): boolean => {
    const distance = KEY_STEPS[key];
    if (!shift || !distance || !focused) return false;
    step(focused, distance);
    return true;
  });
  useEffect(() => listenToKeys((keyPress) => handleKey(keyPress), surface.current), []);

  const reveal = useEffectEvent((item: Identified | undefined) => list.current?.reveal(indexOf(item)));
  useEffect(() => reveal(revealed), [revealed]);
  useEffect(() => reveal(stepped), [stepped]);

  return (
    <DragSurface view={surface} onLift={lift}>
      <VirtualList
        ref={list}
        role="list"
        label={label}
        spacing={spacing}
        sections={(width) => [{ count: items.length, ...cells(width) }]}
        keptIndex={indexOf(focused)}
        onReady={() => list.current?.reveal(indexOf(revealed))}
        renderCell={(index, frame) => {
          const item = items[index];
          if (!item) return null;
          const isCarried = carriedIds.has(item.id);
          return renderCell(item, { ...frame, index, isCarried, onStep: step, onFocus: setFocused });
        }}
      >
        <InsertionMark />
      </VirtualList>
    </DragSurface>
  );
}

function InsertionMark(): ReactElement | null {
  const { accent } = useTheme();
  const line = useReorderDrag((drag) => drag.target?.line);
  if (!line) return null;
  const frame = {
    x: line.x - MARK_THICKNESS / 2,
    y: line.y - MARK_THICKNESS / 2,
    width: line.width + MARK_THICKNESS,
    height: line.height + MARK_THICKNESS,
  };
  return (
    <View
      aria-hidden
      testID="insertion mark"
      style={[styles.mark, cellPosition(frame), { backgroundColor: accent }]}
    />
  );
}

/** What a `ReorderableList` is dragging. It belongs at the root of the screen, outside any safe area. */
export function ReorderGhost({ icon }: { icon: IconName }): ReactElement | null {
  const { tones } = useTheme();
  const { title, carriedIds, target } = useReorderDrag();
  if (title === null) return null;
  return (
    <DraggedCard tile={<IconTile name={icon} tone={tones.indigo} />} title={title} count={carriedIds.size}>
      <Label variant="label" color={target ? 'accent' : 'secondaryText'} numberOfLines={1}>
        {target ? `Move to position ${formatNumber(target.position)}` : 'Drag to a new place'}
      </Label>
    </DraggedCard>
  );
}

const styles = StyleSheet.create({ mark: { borderRadius: MARK_THICKNESS / 2, pointerEvents: 'none' } });
