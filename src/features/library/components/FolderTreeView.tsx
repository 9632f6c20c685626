import { type ReactElement, type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ListHandle, VirtualList } from '@/components/list/VirtualList';
import { useLayout } from '@/components/useLayout';
import type { Folder } from '@/domain/items';
import { treeKeyEffect, type TreeRows, typeAheadMatch } from '@/domain/treeKeys';
import { listenToKeys } from '@/platform/input';
import type { KeyPress } from '@/platform/keyPress';

import { TreeRow, type TreeRowHandlers, type TreeRowState } from './TreeRow';

const SPACING = { padding: 6, gap: 0 };
const TYPE_AHEAD_MS = 700;

interface FolderTreeViewProps {
  list: RefObject<ListHandle | null>;
  label: string;
  rows: TreeRows;
  /** The rows are a filter's hits, shown without levels. */
  isFlat?: boolean;
  selectedId: string;
  /** A row to scroll to. A new object is a new request. */
  revealed: { id: string } | null;
  handlers: Omit<TreeRowHandlers, 'onFocus'>;
  stateOf(id: string): TreeRowState;
  /** For the keys that the tree pattern leaves. Returns true when it has used the key. */
  onKey?(folder: Folder, key: string): boolean;
}

/** The folder tree of the side pane and of the Move dialog, with the keyboard behaviour of the WAI-ARIA tree pattern. */
export function FolderTreeView(props: FolderTreeViewProps): ReactElement {
  const { list, label, rows, isFlat, selectedId, revealed, handlers, stateOf, onKey } = props;
  const { tree, ids, openIds } = rows;
  const { textScale } = useLayout();
  const view = useRef<View>(null);
  const typed = useRef({ text: '', at: 0 });
  const [focusedId, setFocusedId] = useState(selectedId);
  const [focusRequest, setFocusRequest] = useState<{ id: string }>();

  const focusedIndex = ids.indexOf(focusedId);
  const tabStopIndex = focusedIndex >= 0 ? focusedIndex : Math.max(0, ids.indexOf(selectedId));
  const tabStopId = ids[tabStopIndex];

  const onFocus = (id: string): void => {
    setFocusedId(id);
    setFocusRequest(undefined);
  };
  const rowHandlers = { ...handlers, onFocus };

  const reveal = (id: string): void => list.current?.reveal(ids.indexOf(id));
  const revealRequested = useEffectEvent(reveal);
  useEffect(() => {
    if (revealed) revealRequested(revealed.id);
  }, [revealed]);

  const moveFocus = (id: string | undefined): void => {
    if (id === undefined || id === tabStopId) return;
    setFocusedId(id);
    setFocusRequest({ id });
    reveal(id);
  };

  const handleKey = useEffectEvent(({ key, command }: KeyPress): boolean => {
    if (command || tabStopId === undefined) return false;
    const effect = treeKeyEffect(rows, tabStopId, key);
    const isTyping = Date.now() - typed.current.at < TYPE_AHEAD_MS;
    if (effect) {
      if ('focus' in effect) moveFocus(effect.focus);
      else if ('open' in effect) handlers.onOpen(effect.open);
      else handlers.onClose(effect.close);
    } else if (key === ' ' && !isTyping) {
      if (!stateOf(tabStopId).isDisabled) handlers.onPress(tabStopId);
    } else if ([...key].length === 1) {
      typed.current = { text: (isTyping ? typed.current.text : '') + key, at: Date.now() };
      moveFocus(typeAheadMatch(rows, tabStopId, typed.current.text));
    } else {
      const { folder } = tree.node(tabStopId);
      if (!onKey?.(folder, key)) return false;
      // The focus must not go to Trash with its row.
      if (key !== 'F2') moveFocus(ids[tabStopIndex - 1]);
    }
    return true;
  });
  useEffect(() => listenToKeys((press) => handleKey(press), view.current), []);

  return (
    <View ref={view} style={styles.fill}>
      <VirtualList
        ref={list}
        role="tree"
        label={label}
        spacing={SPACING}
        sections={() => [{ count: ids.length, columns: 1, cellHeight: 40 * textScale + 8 }]}
        keptIndex={tabStopIndex}
        contentKey={isFlat ? ids[0] : undefined}
        onReady={() => reveal(selectedId)}
        renderCell={(index, frame) => {
          const node = tree.find(ids[index] ?? '');
          if (!node) return null;
          const { id, parentId } = node.folder;
          return (
            <TreeRow
              key={id}
              {...frame}
              {...stateOf(id)}
              node={node}
              siblingIds={isFlat ? ids : tree.find(parentId)?.childIds}
              depth={isFlat ? 0 : tree.depthOf(id)}
              isOpen={isFlat || node.childIds.length === 0 ? undefined : openIds.has(id)}
              isSelected={id === selectedId}
              isTabStop={index === tabStopIndex}
              focusRequest={focusRequest?.id === id ? focusRequest : undefined}
              handlers={rowHandlers}
            />
          );
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
