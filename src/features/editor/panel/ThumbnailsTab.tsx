import { memo, type ReactElement, useEffect, useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Label } from '@/components/Label';
import { columnsFor, type Section } from '@/components/list/CellLayout';
import { useHighlights } from '@/components/list/highlights';
import { cellPosition, type ListHandle, VirtualList } from '@/components/list/VirtualList';
import type { Rect } from '@/components/measure';
import { PageThumbnail } from '@/components/pages/PageThumbnail';
import { RADIUS } from '@/components/theme';
import { useLayout } from '@/components/useLayout';
import type { PlanPage } from '@/domain/editPlan';
import { useEditState } from '@/services/editing';

import { type Jump, SPACING, type TabProps } from './tabs';

const LEAST_CELL_WIDTH = 130;
const PICTURE_HEIGHT = 168;
/** The border and the padding of a cell, on each side. */
const INSET = 10;

export function ThumbnailsTab({ pageIndex, onJump }: TabProps): ReactElement {
  const pages = useEditState((state) => state.plan.pages);
  const { textScale } = useLayout();
  const list = useRef<ListHandle>(null);
  useEffect(() => list.current?.reveal(pageIndex), [pageIndex]);

  const sections = (width: number): Section[] => [
    {
      count: pages.length,
      columns: columnsFor(width, LEAST_CELL_WIDTH, SPACING),
      cellHeight: PICTURE_HEIGHT + 2 * INSET + 20 * textScale,
    },
  ];
  return (
    <VirtualList
      ref={list}
      role="list"
      label="Thumbnails"
      spacing={SPACING}
      sections={sections}
      onReady={() => list.current?.reveal(pageIndex)}
      renderCell={(index, frame) => {
        const page = pages[index] as PlanPage;
        const isCurrent = index === pageIndex;
        return (
          <PageCell
            key={page.id}
            {...frame}
            page={page}
            number={index + 1}
            isCurrent={isCurrent}
            onJump={onJump}
          />
        );
      }}
    />
  );
}

interface PageCellProps extends Rect {
  page: PlanPage;
  number: number;
  isCurrent: boolean;
  onJump: Jump;
}

const PageCell = memo(function PageCell({ page, number, isCurrent, onJump, ...frame }: PageCellProps) {
  const highlights = useHighlights();
  return (
    <Pressable
      role="listitem"
      aria-label={`Page ${number}`}
      aria-current={isCurrent}
      accessibilityState={{ selected: isCurrent }}
      onPress={() => onJump(page.id)}
      style={({ pressed }) => [
        styles.cell,
        cellPosition(frame),
        pressed && highlights.pressed,
        isCurrent && highlights.allowed,
      ]}
    >
      <PageThumbnail page={page} box={{ width: frame.width - 2 * INSET, height: PICTURE_HEIGHT }} />
      <Label variant="detail" color={isCurrent ? 'accent' : 'secondaryText'} style={styles.number}>
        {number}
      </Label>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    gap: 6,
    padding: INSET - 2,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  number: { userSelect: 'none' },
});
