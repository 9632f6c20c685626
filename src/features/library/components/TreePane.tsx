import { type ReactElement, useRef } from 'react';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/Button';
import { DragSurface } from '@/components/drag/DragSurface';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import type { ListHandle } from '@/components/list/VirtualList';
import type { Point } from '@/components/measure';
import { RADIUS, SHADOW, themedStyles, useTheme } from '@/components/theme';
import { useTree, useTreeFact } from '@/components/useTree';
import { countOf, formatNumber } from '@/domain/format';
import { type Folder, TRASH_ID } from '@/domain/items';
import { countTrashEntries } from '@/domain/trash';
import { type TreeRows, visibleRows } from '@/domain/treeKeys';

import { useDropZone } from '../drag/dropZones';
import { liftItem, lightOf, useDropTarget, useItemDrag } from '../drag/itemDrag';
import { actionsFor, handleItemKey, showItemMenu } from '../itemMenu';
import {
  collapseAll,
  collapseFolder,
  expandFolders,
  openFolder,
  useBrowsing,
  useCurrentFolderId,
  useOpenFolderIds,
} from '../store/place';
import { FolderTreeView } from './FolderTreeView';
import { useHighlights } from '@/components/list/highlights';

const HANDLERS = {
  onPress: openFolder,
  onOpen: expandFolders,
  onClose: collapseFolder,
  menu: { show: showItemMenu, entriesFor: actionsFor },
};

export function TreePane({ width, isDrawer }: { width: number; isDrawer?: boolean }): ReactElement {
  const styles = useStyles();
  const view = useRef<View>(null);
  // Covers whatever lies under the drawer.
  useDropZone('treePane', view, { folderAt: () => undefined });
  return (
    <View ref={view} collapsable={false} style={[styles.pane, isDrawer && styles.drawer, { width }]}>
      <View style={styles.heading}>
        <Label variant="label" color="secondaryText">
          Folders
        </Label>
        <Button label="Collapse all" icon="unfold-less-horizontal" iconOnly onPress={collapseAll} />
      </View>
      <LibraryTree />
      <TrashButton />
    </View>
  );
}

function LibraryTree(): ReactElement {
  return <DraggableTree rows={visibleRows(useTree(), useOpenFolderIds())} />;
}

function DraggableTree({ rows }: { rows: TreeRows }): ReactElement {
  const surface = useRef<View>(null);
  const list = useRef<ListHandle>(null);
  const currentId = useCurrentFolderId();
  const revealed = useBrowsing((browsing) => browsing.revealed);
  const carriedIds = useItemDrag((drag) => drag.carriedIds);
  const target = useDropTarget('tree');

  const folderAt = (point: Point): Folder | undefined =>
    rows.tree.find(rows.ids[list.current?.indexAt(point) ?? -1] ?? '')?.folder;
  useDropZone('tree', surface, {
    folderAt: (point) => folderAt(point)?.id,
    scrollBy: (distance) => list.current?.scrollBy(distance) ?? false,
  });

  return (
    <DragSurface view={surface} onLift={(point, inWindow) => liftItem(folderAt(point), inWindow)}>
      <FolderTreeView
        list={list}
        label="Folders"
        rows={rows}
        selectedId={currentId}
        revealed={revealed}
        handlers={HANDLERS}
        stateOf={(id) => ({ isCarried: carriedIds.has(id), light: lightOf(target, id) })}
        onKey={(folder, key) => handleItemKey(folder, [folder], key)}
      />
    </DragSurface>
  );
}

function TrashButton(): ReactElement {
  const styles = useStyles();
  const highlights = useHighlights();
  const theme = useTheme();
  const view = useRef<View>(null);
  const entries = useTreeFact(countTrashEntries);
  const isCurrent = useCurrentFolderId() === TRASH_ID;
  const light = lightOf(useDropTarget('trash'), TRASH_ID);
  useDropZone('trash', view, { folderAt: () => TRASH_ID });

  return (
    <View style={styles.footer}>
      <Pressable
        ref={view}
        role="button"
        aria-label="Trash"
        accessibilityHint={countOf(entries, 'item')}
        aria-current={isCurrent}
        onPress={() => openFolder(TRASH_ID)}
        style={({ pressed }) => [
          styles.trash,
          pressed && highlights.pressed,
          isCurrent && highlights.current,
          light && highlights[light],
        ]}
      >
        <Icon name="trash-can-outline" color={isCurrent ? theme.accent : theme.secondaryText} />
        <Label variant="row" color={isCurrent ? 'accent' : 'text'} style={styles.trashName}>
          Trash
        </Label>
        <Label variant="detail" color="secondaryText">
          {entries > 0 ? formatNumber(entries) : ''}
        </Label>
      </Pressable>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  pane: {
    borderRadius: RADIUS.header,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
    boxShadow: SHADOW.card,
  },
  drawer: { boxShadow: SHADOW.floating },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 16,
    paddingRight: 2,
    paddingTop: 4,
  },
  footer: { padding: 6, borderTopWidth: 1, borderColor: theme.border },
  trash: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 30,
    paddingRight: 32,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  trashName: { flex: 1 },
}));
