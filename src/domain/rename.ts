import { Refusal } from './errors';
import type { FolderTree } from './folderTree';
import type { Item } from './items';
import { nameKey, splitExtension } from './nameKeys';
import { acceptName } from './names';
import { livePlacement, type NamesIn, relocate, type Relocation, requireLive } from './placement';

/** Nothing to do when the name stays as it is. */
export function planRename(tree: FolderTree, item: Item, typed: string): Relocation[] {
  requireLive(tree, [item]);
  const name = acceptName(typed, item.kind, splitExtension(item.name, item.kind).extension);
  return name === item.name ? [] : [relocate(item, livePlacement(item.parentId, name))];
}

/** For changes that must get exactly the name they ask for. An item never clashes with itself. */
export function requireFreeNames(
  relocations: readonly Relocation[],
  namesIn: NamesIn,
  describePlace: (parentId: string) => string,
): void {
  for (const { kind, from, to } of relocations) {
    if (from.parentId === to.parentId && nameKey(from.name) === nameKey(to.name)) continue;
    const holder = namesIn(to.parentId, kind).holderOf(to.name);
    if (holder !== undefined) throw new Refusal(`"${holder}" already exists ${describePlace(to.parentId)}`);
  }
}
