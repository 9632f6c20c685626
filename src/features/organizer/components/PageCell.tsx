import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Label } from '@/components/Label';
import { CellCard, SelectionMark } from '@/components/list/CellCard';
import { columnsFor, type Section, type Spacing } from '@/components/list/CellLayout';
import { type ReorderableCell, stepActions } from '@/components/list/ReorderableList';
import type { Rect } from '@/components/measure';
import { PageThumbnail } from '@/components/pages/PageThumbnail';
import { TOUCH_TARGET } from '@/components/theme';
import type { PlanPage } from '@/domain/editPlan';
import { formatNumber } from '@/domain/format';

/** Around the thumbnail, with the card's border. */
const INSET = 10;
/** The thumbnail's box is this much taller than wide, as a sheet of paper roughly is. */
const TALLNESS = 1.3;

export function pageCells(width: number, minCellWidth: number, spacing: Spacing): Omit<Section, 'count'> {
  return {
    columns: columnsFor(width, minCellWidth, spacing),
    cellHeight: Math.round((minCellWidth - INSET) * TALLNESS) + INSET + TOUCH_TARGET,
  };
}

export function pageName(index: number): string {
  return `Page ${index + 1}`;
}

interface PageCellProps extends Rect, Partial<Omit<ReorderableCell, keyof Rect>> {
  page: PlanPage;
  index: number;
  isSelected: boolean;
  onPress(page: PlanPage): void;
}

export const PageCell = memo(function PageCell(props: PageCellProps): ReactElement {
  const { page, index, width, height, isSelected, isCarried, onPress, onStep, onFocus } = props;
  return (
    <CellCard
      frame={props}
      label={pageName(index)}
      actions={onStep && stepActions(page, onStep)}
      isSelected={isSelected}
      isCarried={isCarried}
      onPress={() => onPress(page)}
      onFocus={() => onFocus?.(page)}
    >
      <View style={styles.picture}>
        <PageThumbnail
          page={page}
          box={{ width: width - 2 * INSET, height: height - INSET - TOUCH_TARGET - 2 }}
        />
      </View>
      <View style={styles.caption}>
        <Label variant="row" numberOfLines={1} style={styles.number}>
          {formatNumber(index + 1)}
        </Label>
        <SelectionMark isSelected={isSelected} />
      </View>
    </CellCard>
  );
});

const styles = StyleSheet.create({
  picture: {
    flex: 1,
    marginTop: INSET - 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  caption: { flexDirection: 'row', alignItems: 'center', paddingLeft: INSET },
  number: { flex: 1, userSelect: 'none' },
});
