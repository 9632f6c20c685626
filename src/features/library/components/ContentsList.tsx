import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import type { View } from 'react-native';

import { DragSurface } from '@/components/drag/DragSurface';
import { cellHeights, FACT_SEPARATOR, ItemCell } from '@/components/items/ItemCell';
import { itemAt } from '@/components/items/useListing';
import { factsOf, whereaboutsOf } from '@/components/items/wording';
import { columnsFor, type Section } from '@/components/list/CellLayout';
import { type ListHandle, VirtualList } from '@/components/list/VirtualList';
import type { Point } from '@/components/measure';
import type { ScreenProps } from '@/components/routes';
import { useLayout } from '@/components/useLayout';
import { useTree } from '@/components/useTree';
import { type Item, TRASH_ID } from '@/domain/items';
import { listenToKeys } from '@/platform/input';
import type { KeyPress } from '@/platform/keyPress';
import type { Listing } from '@/services/library/listing';
import { useSettings } from '@/services/settings';

import { useDropZone } from '../drag/dropZones';
import { liftItem, lightOf, useDropTarget, useItemDrag } from '../drag/itemDrag';
import { actionsFor, handleItemKey, showItemMenu } from '../itemMenu';
import { openFolder } from '../store/place';
import { toggleSelected, useSelection, withSelection } from '../store/selection';
import { useArrival } from '../store/useArrival';

const GRID_SPACING = { padding: 4, gap: 12, tail: 80 };
const LIST_SPACING = { ...GRID_SPACING, gap: 8 };
const MIN_WIDTH = { folder: 220, card: 170 };

interface ContentsListProps {
  listing: Listing;
  onFirstIndexChange(index: number): void;
}

export function ContentsList({ listing, onFirstIndexChange }: ContentsListProps): ReactElement {
  const navigation = useNavigation<ScreenProps<'Library'>['navigation']>();
  const tree = useTree();
  const { textScale } = useLayout();
  const { isSelecting, items: selected } = useSelection();
  const carriedIds = useItemDrag((drag) => drag.carriedIds);
  const target = useDropTarget('contents');
  const surface = useRef<View>(null);
  const list = useRef<ListHandle>(null);
  const focused = useRef<Item>(undefined);

  const isTrash = listing.query.folderId === TRASH_ID;
  const isGrid = useSettings((settings) => settings.viewMode === 'grid') && !isTrash;
  const hasWhereabouts = isTrash || listing.isFiltered;
  const spacing = isGrid ? GRID_SPACING : LIST_SPACING;

  const sections = (width: number): Section[] => {
    const heights = cellHeights(textScale, hasWhereabouts);
    const columns = (minWidth: number): number =>
      isGrid ? columnsFor(width, minWidth * textScale, spacing) : 1;
    return [
      { count: listing.folders.length, columns: columns(MIN_WIDTH.folder), cellHeight: heights.row },
      {
        count: listing.documentCount,
        columns: columns(MIN_WIDTH.card),
        cellHeight: isGrid ? heights.card : heights.row,
      },
    ];
  };

  const indexAt = (point: Point): number => list.current?.indexAt(point) ?? -1;
  useDropZone('contents', surface, {
    folderAt: (point) => (isTrash ? undefined : listing.folders[indexAt(point)]?.id),
    scrollBy: (distance) => list.current?.scrollBy(distance) ?? false,
  });

  useArrival(listing, (index) => list.current?.reveal(index));

  const press = (item: Item, anchor: View | null): void => {
    if (useSelection.getState().isSelecting) toggleSelected(item);
    else if (item.parentId === TRASH_ID) showItemMenu(item, anchor);
    else if (item.kind === 'folder') openFolder(item.id);
    else navigation.navigate(item.kind === 'pdf' ? 'Editor' : 'ImageViewer', { documentId: item.id });
  };
  const noteFocus = (item: Item): void => {
    focused.current = item;
  };

  const handleKey = useEffectEvent(({ key }: KeyPress): boolean => {
    const item = [...listing.folders, ...listing.documents].find(({ id }) => id === focused.current?.id);
    return item !== undefined && handleItemKey(item, withSelection(item), key);
  });
  useEffect(() => listenToKeys((keyPress) => handleKey(keyPress), surface.current), []);

  return (
    <DragSurface
      view={surface}
      onLift={(point, inWindow) => liftItem(itemAt(listing, indexAt(point)), inWindow)}
    >
      <VirtualList
        ref={list}
        role="list"
        label="Contents"
        spacing={spacing}
        sections={sections}
        contentKey={listing.query}
        onFirstIndexChange={onFirstIndexChange}
        renderCell={(index, frame) => {
          const item = itemAt(listing, index);
          return (
            item && (
              <ItemCell
                key={item.id}
                {...frame}
                item={item}
                isCard={isGrid && item.kind !== 'folder'}
                facts={factsOf(tree, item).join(FACT_SEPARATOR)}
                whereabouts={hasWhereabouts ? whereaboutsOf(tree, item) : undefined}
                isSelected={isSelecting ? selected.has(item.id) : undefined}
                isCarried={carriedIds.has(item.id) || carriedIds.has(item.parentId)}
                light={lightOf(target, item.id)}
                actionsFor={actionsFor}
                onPress={press}
                onMenu={showItemMenu}
                onFocus={noteFocus}
              />
            )
          );
        }}
      />
    </DragSurface>
  );
}
