import type { View } from 'react-native';

import { type MenuItem, showMenu } from '@/components/overlay/Menu';
import { exportItems } from '@/components/transfer';
import { type Item, type ItemRef, ROOT_ID, TRASH_ID } from '@/domain/items';

import { askForColor } from './dialogs/ColorDialog';
import { askWhereToMove } from './dialogs/MoveDialog';
import { askForNewFolder } from './dialogs/NewFolderDialog';
import { askForNewName } from './dialogs/RenameDialog';
import { deleteForever, duplicateItem, moveItems, restoreItems } from './store/changes';

/** What can be done to one item or to several at once. */
export function groupActions(
  items: readonly ItemRef[],
  isInTrash: boolean,
): Record<string, MenuItem & { onPress(): Promise<void> }> {
  return isInTrash
    ? {
        restore: { label: 'Restore', icon: 'restore', onPress: () => restoreItems(items) },
        remove: {
          label: 'Delete forever',
          icon: 'delete-forever-outline',
          danger: true,
          onPress: () => deleteForever(items),
        },
      }
    : {
        move: { label: 'Move', icon: 'folder-move-outline', onPress: () => askWhereToMove(items) },
        export: { label: 'Export', icon: 'export-variant', onPress: () => exportItems(items) },
        remove: {
          label: 'Delete',
          icon: 'trash-can-outline',
          danger: true,
          onPress: () => moveItems(items, TRASH_ID),
        },
      };
}

/** An item's menu. Screen readers get the same entries as actions on the item. */
export function actionsFor(item: Item): MenuItem[] {
  const isInTrash = item.parentId === TRASH_ID;
  const shared = groupActions([item], isInTrash);
  if (isInTrash) return Object.values(shared);

  const newFolder: MenuItem | undefined =
    item.kind === 'folder'
      ? {
          label: 'New folder inside',
          icon: 'folder-plus-outline',
          onPress: () => void askForNewFolder(item.id),
        }
      : undefined;
  const entries: (MenuItem | undefined)[] =
    item.id === ROOT_ID
      ? [newFolder, shared.export]
      : [
          newFolder,
          { label: 'Rename', icon: 'pencil-outline', onPress: () => askForNewName(item) },
          item.kind === 'folder'
            ? { label: 'Colour', icon: 'palette-outline', onPress: () => void askForColor(item) }
            : undefined,
          shared.move,
          { label: 'Duplicate', icon: 'content-copy', onPress: () => void duplicateItem(item) },
          shared.export,
          shared.remove,
        ];
  return entries.filter((entry) => entry !== undefined);
}

export function showItemMenu(item: Item, anchor: View | null): void {
  void showMenu(anchor, `Actions for ${item.name}`, actionsFor(item));
}

/** The keys that act on the focused item. `group` is what Delete takes with it. */
export function handleItemKey(item: Item, group: readonly ItemRef[], key: string): boolean {
  if (item.id === ROOT_ID) return false;
  const isInTrash = item.parentId === TRASH_ID;
  if (key === 'F2' && !isInTrash) askForNewName(item);
  else if (key === 'Delete' || key === 'Backspace') void groupActions(group, isInTrash).remove?.onPress();
  else return false;
  return true;
}
