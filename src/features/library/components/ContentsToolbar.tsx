import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { clearTrash } from '@/components/clearTrash';
import { FilterField } from '@/components/FilterField';
import type { IconName } from '@/components/Icon';
import { showMenu } from '@/components/overlay/Menu';
import { useLayout } from '@/components/useLayout';
import { useTreeFact } from '@/components/useTree';
import { TRASH_ID } from '@/domain/items';
import { SORT_FIELDS, type SortField, type SortOrder } from '@/domain/sorting';
import { countTrashEntries } from '@/domain/trash';
import { useSettings } from '@/services/settings';

import { useBrowsing, useCurrentFolderId } from '../store/place';
import { endSelecting } from '../store/selection';
import { Breadcrumb } from './Breadcrumb';

const ONE_LINE_FROM = 720;
const CONTROLS_WIDTH = 340;
const CRUMB_WIDTH = 120;

const SORT_ENTRIES: Record<SortField, { label: string; icon: IconName }> = {
  name: { label: 'Name', icon: 'alphabetical-variant' },
  date: { label: 'Date', icon: 'calendar-blank-outline' },
  size: { label: 'Size', icon: 'weight' },
};

function showSortMenu(anchor: View | null): void {
  const { sortOrder } = useSettings.getState();
  const sortBy = (order: SortOrder) => () => useSettings.setState({ sortOrder: order });
  void showMenu(anchor, 'Sort', [
    // Dates and sizes start with the newest and the largest.
    ...SORT_FIELDS.map((field) => ({
      ...SORT_ENTRIES[field],
      checked: field === sortOrder.field,
      onPress: sortBy({
        field,
        descending: field === sortOrder.field ? !sortOrder.descending : field !== 'name',
      }),
    })),
    {
      label: 'Ascending',
      icon: 'sort-ascending',
      checked: !sortOrder.descending,
      onPress: sortBy({ ...sortOrder, descending: false }),
    },
    {
      label: 'Descending',
      icon: 'sort-descending',
      checked: sortOrder.descending,
      onPress: sortBy({ ...sortOrder, descending: true }),
    },
  ]);
}

export function ContentsToolbar({ width }: { width: number }): ReactElement {
  const { isNarrow, rowDirection, textScale } = useLayout();
  const isOneLine = width >= ONE_LINE_FROM * textScale;
  const trailWidth = width - (isOneLine ? CONTROLS_WIDTH : 44);
  return (
    <View style={[styles.toolbar, isOneLine && styles.oneLine]}>
      <View style={[styles.group, isOneLine && styles.fill, { flexDirection: rowDirection }]}>
        {isNarrow && (
          <Button
            label="Folders"
            icon="file-tree-outline"
            iconOnly
            onPress={() => useBrowsing.setState({ isDrawerOpen: true })}
          />
        )}
        <Breadcrumb maxParts={Math.max(2, Math.floor(trailWidth / (CRUMB_WIDTH * textScale)))} />
      </View>
      <View style={[styles.group, isOneLine && { width: CONTROLS_WIDTH * textScale }]}>
        <View style={styles.fill}>
          <LibraryFilter />
        </View>
        {useCurrentFolderId() === TRASH_ID ? <ClearTrashButton /> : <ViewButtons />}
      </View>
    </View>
  );
}

function LibraryFilter(): ReactElement {
  return (
    <FilterField
      value={useBrowsing((browsing) => browsing.filter)}
      onChange={(filter) => useBrowsing.setState({ filter })}
    />
  );
}

function ClearTrashButton(): ReactElement {
  const isEmpty = useTreeFact(countTrashEntries) === 0;
  const clear = (): void => {
    endSelecting();
    void clearTrash();
  };
  return <Button label="Clear trash" variant="secondary" disabled={isEmpty} onPress={clear} />;
}

function ViewButtons(): ReactElement {
  const isGrid = useSettings((settings) => settings.viewMode === 'grid');
  return (
    <>
      <Button label="Sort" icon="sort" iconOnly onPress={showSortMenu} />
      <Button
        label={isGrid ? 'List view' : 'Grid view'}
        icon={isGrid ? 'format-list-bulleted' : 'view-grid-outline'}
        iconOnly
        onPress={() => useSettings.setState({ viewMode: isGrid ? 'list' : 'grid' })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: 4, paddingHorizontal: 4, paddingBottom: 6 },
  oneLine: { flexDirection: 'row', gap: 12 },
  group: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  fill: { flex: 1 },
});
