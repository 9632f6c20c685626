import { create } from 'zustand';

import type { ItemRef } from '@/domain/items';

interface Selection {
  isSelecting: boolean;
  /** By id, in the order picked. It lasts across folders and filters. */
  items: ReadonlyMap<string, ItemRef>;
}

export const useSelection = create<Selection>(() => ({ isSelecting: false, items: new Map() }));

export function startSelecting(): void {
  useSelection.setState({ isSelecting: true });
}

export function endSelecting(): void {
  useSelection.setState(useSelection.getInitialState());
}

export function selectedItems(): ItemRef[] {
  return [...useSelection.getState().items.values()];
}

export function select(added: readonly ItemRef[]): void {
  useSelection.setState(({ items }) => ({
    items: new Map([...items, ...added.map((item) => [item.id, item] as const)]),
  }));
}

export function deselect(shouldGo: (item: ItemRef) => boolean): void {
  const { items } = useSelection.getState();
  if (items.size > 0)
    useSelection.setState({ items: new Map([...items].filter(([, item]) => !shouldGo(item))) });
}

export function toggleSelected(item: ItemRef): void {
  if (useSelection.getState().items.has(item.id)) deselect(({ id }) => id === item.id);
  else select([item]);
}

/** What a drag or a key on this item acts on: the whole selection if the item is part of it. */
export function withSelection(item: ItemRef): ItemRef[] {
  return useSelection.getState().items.has(item.id) ? selectedItems() : [item];
}
