import { memo, type ReactElement, useEffect, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { useHighlights } from '@/components/list/highlights';
import { spokenActions } from '@/components/list/spokenActions';
import { cellPosition } from '@/components/list/VirtualList';
import type { Rect } from '@/components/measure';
import type { MenuItem } from '@/components/overlay/Menu';
import { RADIUS, TOUCH_TARGET, useTheme } from '@/components/theme';
import type { FolderNode } from '@/domain/folderTree';
import { countOf, formatNumber } from '@/domain/format';
import { type Folder, ROOT_ID } from '@/domain/items';
import { focusView, tabIndexFor } from '@/platform/input';

import type { DropLight } from '../drag/itemDrag';

const INDENT = { full: 20, squeezed: 6 };
/** What a row needs besides its indent, for its controls and a readable name. */
const RESERVED_WIDTH = 226;

/** Deep levels step in less, with smaller text, so that names keep their room. The deepest show their level instead. */
function indentOf(
  depth: number,
  width: number,
): { indent: number; isSqueezed: boolean; showsLevel: boolean } {
  const limit = Math.max(INDENT.full, width - RESERVED_WIDTH);
  const fullLevels = Math.min(depth, Math.ceil((limit * 0.6) / INDENT.full));
  const wanted = fullLevels * INDENT.full + (depth - fullLevels) * INDENT.squeezed;
  return { indent: Math.min(wanted, limit), isSqueezed: depth > fullLevels, showsLevel: wanted > limit };
}

/** The same for every row of a tree. */
export interface TreeRowHandlers {
  onPress(id: string): void;
  onOpen(ids: readonly string[]): void;
  onClose(id: string): void;
  onFocus(id: string): void;
  menu?: { show(folder: Folder, anchor: View | null): void; entriesFor(folder: Folder): MenuItem[] };
}

/** What sets one row apart from the rest. */
export interface TreeRowState {
  /** A second line, such as a path or the reason why the row is disabled. */
  note?: string;
  isDisabled?: boolean;
  isCarried?: boolean;
  light?: DropLight;
}

interface TreeRowProps extends Rect, TreeRowState {
  node: FolderNode;
  siblingIds: readonly string[] | undefined;
  depth: number;
  /** Undefined when there is nothing to open. */
  isOpen: boolean | undefined;
  isSelected: boolean;
  isTabStop: boolean;
  /** The row takes the focus each time this is a new object. */
  focusRequest: object | undefined;
  handlers: TreeRowHandlers;
}

export const TreeRow = memo(function TreeRow(props: TreeRowProps): ReactElement {
  const {
    node,
    siblingIds,
    depth,
    isOpen,
    isSelected,
    isTabStop,
    focusRequest,
    handlers,
    note,
    isDisabled,
    isCarried,
    light,
  } = props;
  const { folder, totalDocuments } = node;
  const { id, name } = folder;
  const { menu } = handlers;
  const theme = useTheme();
  const highlights = useHighlights();
  const view = useRef<View>(null);
  useEffect(() => {
    if (focusRequest) focusView(view.current);
  }, [focusRequest]);

  const { indent, isSqueezed, showsLevel } = indentOf(depth, props.width);
  const toggleLabel = `${isOpen ? 'Collapse' : 'Expand'} ${name}`;
  const toggle = (): void => (isOpen ? handlers.onClose(id) : handlers.onOpen([id]));
  return (
    <Pressable
      ref={view}
      role="treeitem"
      aria-label={[name, countOf(totalDocuments, 'document'), note].filter(Boolean).join(', ')}
      aria-level={depth + 1}
      aria-posinset={siblingIds ? siblingIds.indexOf(id) + 1 : undefined}
      aria-setsize={siblingIds?.length}
      aria-expanded={isOpen}
      aria-selected={isSelected}
      accessibilityHint={`Level ${depth + 1}`}
      {...spokenActions([
        ...(isOpen === undefined
          ? []
          : [{ label: toggleLabel, onPress: toggle, name: isOpen ? 'collapse' : 'expand' }]),
        ...(menu?.entriesFor(folder) ?? []),
      ])}
      disabled={isDisabled}
      tabIndex={tabIndexFor(isTabStop)}
      onPress={() => handlers.onPress(id)}
      onFocus={() => handlers.onFocus(id)}
      style={({ pressed }) => [
        styles.row,
        cellPosition(props),
        { paddingLeft: indent, outlineColor: theme.accent },
        pressed && highlights.pressed,
        isSelected && highlights.current,
        isCarried && highlights.carried,
        light && highlights[light],
      ]}
    >
      {showsLevel && (
        <Label
          aria-hidden
          variant="detail"
          color="secondaryText"
          style={[styles.level, { width: indent + 4 }]}
        >
          {depth}
        </Label>
      )}
      {isOpen === undefined ? (
        <View style={styles.chevron} />
      ) : (
        <Button
          label={toggleLabel}
          onPress={toggle}
          icon={isOpen ? 'chevron-down' : 'chevron-right'}
          iconOnly
          tabStop={false}
          style={styles.chevron}
        />
      )}
      <Icon
        name={id === ROOT_ID ? 'bookshelf' : 'folder'}
        color={isDisabled ? theme.border : theme.tones[folder.color].ink}
      />
      <View style={styles.text}>
        <Label
          variant={isSqueezed ? 'label' : 'row'}
          color={isDisabled ? 'secondaryText' : isSelected ? 'accent' : 'text'}
          numberOfLines={note ? 1 : 2}
        >
          {name}
        </Label>
        {note !== undefined && (
          <Label variant="detail" color="secondaryText" numberOfLines={1}>
            {note}
          </Label>
        )}
      </View>
      <Label variant="detail" color="secondaryText" style={!menu && styles.lastInRow}>
        {totalDocuments > 0 ? formatNumber(totalDocuments) : ''}
      </Label>
      {menu && (
        <Button
          label={`Actions for ${name}`}
          icon="dots-vertical"
          iconOnly
          tabStop={isTabStop}
          onPress={(anchor) => menu.show(folder, anchor)}
          style={styles.menu}
        />
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: 'transparent',
    outlineOffset: -2,
  },
  level: { position: 'absolute', left: 0, textAlign: 'right' },
  // Full-size targets that take less of the row than their width.
  chevron: { width: TOUCH_TARGET, marginLeft: -6, marginRight: -8, zIndex: 1 },
  menu: { marginLeft: -6, marginRight: -6 },
  text: { flex: 1, marginLeft: 8, marginRight: 4 },
  lastInRow: { marginRight: 12 },
});
