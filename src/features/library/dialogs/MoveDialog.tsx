import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { FilterField } from '@/components/FilterField';
import { describeFolderPath } from '@/components/items/wording';
import { Label } from '@/components/Label';
import type { ListHandle } from '@/components/list/VirtualList';
import { Dialog } from '@/components/overlay/Dialog';
import { showOverlay } from '@/components/overlay/overlays';
import { useTree } from '@/components/useTree';
import { compareByName, type FolderTree } from '@/domain/folderTree';
import { describeItems } from '@/domain/format';
import { type ItemRef, ROOT_ID } from '@/domain/items';
import { moveJudge } from '@/domain/moves';
import { filterKey } from '@/domain/names';
import { type TreeRows, visibleRows } from '@/domain/treeKeys';
import { getLibrary } from '@/services/library';

import { FolderTreeView } from '../components/FolderTreeView';
import type { TreeRowState } from '../components/TreeRow';
import { moveItems } from '../store/changes';
import { ancestorIds } from '../store/place';
import { askForNewFolder } from './NewFolderDialog';

export async function askWhereToMove(items: readonly ItemRef[]): Promise<void> {
  const targetId = await showOverlay<string>((close) => <MoveDialog items={items} close={close} />);
  if (targetId !== undefined) await moveItems(items, targetId);
}

function rowsFor(tree: FolderTree, openIds: ReadonlySet<string>, key: string): TreeRows {
  if (!key) return visibleRows(tree, openIds);
  const ids = tree
    .search(ROOT_ID, key)
    .sort(compareByName)
    .map(({ id }) => id);
  return { tree, ids, openIds };
}

function MoveDialog({
  items,
  close,
}: {
  items: readonly ItemRef[];
  close(targetId?: string): void;
}): ReactElement {
  const tree = useTree();
  const list = useRef<ListHandle>(null);
  const [filter, setFilter] = useState('');
  const [chosenId, setChosenId] = useState(items[0]?.parentId ?? ROOT_ID);
  const [revealed, setRevealed] = useState<{ id: string } | null>(null);
  const [openIds, setOpenIds] = useState<ReadonlySet<string>>(
    () => new Set([...ancestorIds(tree, chosenId), chosenId]),
  );

  const key = filterKey(filter);
  const rows = rowsFor(tree, openIds, key);
  const judge = moveJudge(tree, items);

  const open = (ids: readonly string[]): void => setOpenIds((old) => new Set([...old, ...ids]));
  const choose = (id: string): void => {
    setChosenId(id);
    open([...ancestorIds(getLibrary().tree, id), id]);
  };
  const handlers = {
    onPress: choose,
    onOpen: open,
    onClose: (id: string) => setOpenIds((old) => new Set([...old].filter((openId) => openId !== id))),
  };

  const stateOf = (id: string): TreeRowState => {
    const verdict = judge(id);
    if (verdict.outcome === 'refused') return { isDisabled: true, note: verdict.reason };
    // Still choosable, so that a new folder can be made in it.
    if (verdict.outcome === 'unchanged') return { note: 'Already here' };
    return key ? { note: describeFolderPath(tree, tree.node(id).folder.parentId) } : {};
  };

  const createFolder = async (): Promise<void> => {
    const created = await askForNewFolder(chosenId);
    if (!created) return;
    setFilter('');
    choose(created.id);
    setRevealed({ id: created.id });
  };

  const canMove = judge(chosenId).outcome === 'allowed';
  return (
    <Dialog
      title={`Move ${describeItems(items)}`}
      holdsList
      buttons={[
        { label: 'Cancel', onPress: () => close() },
        { label: 'Move', variant: 'primary', disabled: !canMove, onPress: () => close(chosenId) },
      ]}
    >
      <FilterField value={filter} onChange={setFilter} />
      <View style={styles.tree}>
        {rows.ids.length === 0 ? (
          <Label color="secondaryText" style={styles.noMatch}>
            No folder has that in its name.
          </Label>
        ) : (
          <FolderTreeView
            list={list}
            label="Folders"
            rows={rows}
            isFlat={key !== ''}
            selectedId={chosenId}
            revealed={revealed}
            handlers={handlers}
            stateOf={stateOf}
          />
        )}
      </View>
      <View style={styles.footer}>
        <Label variant="label" color="secondaryText" numberOfLines={2} style={styles.destination}>
          {canMove ? `To ${describeFolderPath(tree, chosenId)}` : 'Choose a folder'}
        </Label>
        <Button label="New folder" icon="folder-plus-outline" onPress={() => void createFolder()} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  tree: { flex: 1, marginHorizontal: -12, marginVertical: -10 },
  noMatch: { padding: 24, textAlign: 'center' },
  footer: { flexDirection: 'row', alignItems: 'center', marginBottom: -8 },
  destination: { flex: 1 },
});
