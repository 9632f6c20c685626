import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { type Role, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Point, Rect } from '../measure';
import { CellLayout, type Gap, type Section, type Spacing } from './CellLayout';

/** Cells are drawn this far beyond the view, and redrawn each time it has scrolled a step. */
const OVERSCAN = 240;
const STEP = 48;
/** Scroll events arrive late, and within this time of a drag's scrolling they report where the list was. */
const ECHO_MS = 120;

export interface ListHandle {
  /** The cell under a point of the list's view. */
  indexAt(point: Point): number | undefined;
  /** The gap nearest to a point of the list's view. Its line is placed as cells are. */
  gapAt(point: Point): Gap | undefined;
  /** Returns false when it is at that end already. */
  scrollBy(distance: number): boolean;
  /** Scrolls no further than it takes to show the cell. */
  reveal(index: number): void;
}

interface VirtualListProps {
  ref?: Ref<ListHandle>;
  role: Role;
  label: string;
  spacing: Spacing;
  sections(width: number): readonly Section[];
  /** Returns a keyed element that places itself with `cellPosition`. */
  renderCell(index: number, frame: Rect): ReactNode;
  /** A cell that stays mounted when it is out of view, because it has the focus. */
  keptIndex?: number;
  /** The list returns to its top when this changes. */
  contentKey?: unknown;
  onFirstIndexChange?(index: number): void;
  /** The list has its size, so its handle can be used. */
  onReady?(): void;
  /** Drawn over the cells, and scrolled with them. */
  children?: ReactNode;
}

export function cellPosition({ x, y, width, height }: Rect): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}

/** A list or grid of fixed-size cells that draws only those near the view, and that a drag can hit-test and scroll. */
export function VirtualList(props: VirtualListProps): ReactElement {
  const {
    ref,
    role,
    label,
    spacing,
    sections,
    renderCell,
    keptIndex = -1,
    contentKey,
    onFirstIndexChange,
    onReady,
    children,
  } = props;
  const scroller = useRef<ScrollView>(null);
  const position = useRef({ offset: 0, setAt: 0 });
  const beforeResize = useRef<{ layout: CellLayout; offset: number }>(undefined);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [drawn, setDrawn] = useState({ step: 0, contentKey });
  if (drawn.contentKey !== contentKey) setDrawn({ step: 0, contentKey });

  const layout = new CellLayout(sections(size.width), size.width, spacing);
  const maxOffset = Math.max(0, layout.height - size.height);
  const isReady = size.width > 0;

  const follow = (offset: number): void => {
    position.current.offset = offset;
    const step = Math.floor(offset / STEP);
    if (step !== drawn.step) setDrawn({ step, contentKey });
  };

  const offset = (): number => Math.min(position.current.offset, maxOffset);
  const scrollTo = (wanted: number): boolean => {
    const y = Math.max(0, Math.min(wanted, maxOffset));
    if (y === offset()) return false;
    scroller.current?.scrollTo({ y, animated: false });
    follow(y);
    return true;
  };

  useImperativeHandle(ref, () => ({
    indexAt: ({ x, y }) => layout.indexAt({ x, y: y + offset() }),
    gapAt: ({ x, y }) => layout.gapAt({ x, y: y + offset() }),
    scrollBy(distance) {
      const hasScrolled = scrollTo(offset() + distance);
      if (hasScrolled) position.current.setAt = Date.now();
      return hasScrolled;
    },
    reveal(index) {
      if (!isReady || index < 0 || index >= layout.count) return;
      const { y, height } = layout.frameOf(index);
      scrollTo(Math.min(y - spacing.padding, Math.max(offset(), y + height + spacing.padding - size.height)));
    },
  }));

  // Turning the tablet changes the number of columns, and the same cells must stay in view.
  const keepPlace = useEffectEvent(() => {
    if (!beforeResize.current) return;
    const y = layout.matching(beforeResize.current.layout, beforeResize.current.offset);
    beforeResize.current = undefined;
    scrollTo(y);
  });
  useLayoutEffect(() => keepPlace(), [size.width]);

  useLayoutEffect(() => {
    if (position.current.offset === 0) return;
    position.current.offset = 0;
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [contentKey]);

  const top = Math.min(drawn.step * STEP, maxOffset);
  const [first, end] = isReady
    ? layout.rangeBetween(top - OVERSCAN, top + STEP + size.height + OVERSCAN)
    : [0, 0];
  useEffect(() => onFirstIndexChange?.(first), [first, onFirstIndexChange]);

  const reportReady = useEffectEvent(() => onReady?.());
  useEffect(() => {
    if (isReady) reportReady();
  }, [isReady]);

  const indexes = Array.from({ length: end - first }, (_, place) => first + place);
  if (isReady && keptIndex >= 0 && keptIndex < first) indexes.unshift(keptIndex);
  if (isReady && keptIndex >= end && keptIndex < layout.count) indexes.push(keptIndex);

  return (
    <ScrollView
      ref={scroller}
      testID={`${label} scroller`}
      style={styles.scroller}
      scrollEventThrottle={1}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent: { layout: box } }) => {
        // A screen behind another one has no size in the browser.
        if (box.width === 0) return;
        if (isReady && box.width !== size.width) beforeResize.current = { layout, offset: offset() };
        setSize({ width: box.width, height: box.height });
      }}
      onScroll={({ nativeEvent }) => {
        if (Date.now() - position.current.setAt >= ECHO_MS) follow(nativeEvent.contentOffset.y);
      }}
    >
      <View role={role} aria-label={label} collapsable={false} style={{ height: layout.height }}>
        {indexes.map((index) => renderCell(index, layout.frameOf(index)))}
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scroller: { flex: 1 } });
