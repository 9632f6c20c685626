import type { FolderTree } from '@/domain/folderTree';
import { countOf, describeItems, formatDate, formatSize } from '@/domain/format';
import { type Item, ROOT_ID, TRASH_ID } from '@/domain/items';
import type { Relocation } from '@/domain/placement';
import { daysLeft, returnPath } from '@/domain/trash';

const NEW_NAMES_SHOWN = 3;
const PATH_PARTS_SHOWN = 3;

/** A long path keeps its end, which tells the most. */
function describePath(steps: readonly { name: string }[]): string {
  const names = steps.slice(-PATH_PARTS_SHOWN).map(({ name }) => name);
  return (steps.length > PATH_PARTS_SHOWN ? ['…', ...names] : names).join(' › ');
}

export function describeFolderPath(tree: FolderTree, folderId: string): string {
  return describePath(tree.pathTo(folderId));
}

function describeArrival(tree: FolderTree, done: readonly Relocation[]): string {
  const [first] = done;
  const items = describeItems(done.map(({ from }) => from));
  if (!first) return items;
  const isOnePlace = done.every(({ to }) => to.parentId === first.to.parentId);
  const folderName =
    first.to.parentId === TRASH_ID ? 'Trash' : `"${tree.find(first.to.parentId)?.folder.name}"`;
  const arrival = isOnePlace ? `${items} to ${folderName}` : items;

  const newNames = done.filter(({ from, to }) => from.name !== to.name).map(({ to }) => `"${to.name}"`);
  if (newNames.length === 0) return arrival;
  if (done.length === 1) return `${arrival} as ${newNames[0]}`;
  const more = newNames.length > NEW_NAMES_SHOWN ? ` and ${newNames.length - NEW_NAMES_SHOWN} more` : '';
  return `${arrival}. Renamed to ${newNames.slice(0, NEW_NAMES_SHOWN).join(', ')}${more}`;
}

export function describeMove(tree: FolderTree, done: readonly Relocation[]): string {
  return `Moved ${describeArrival(tree, done)}`;
}

export function describeRestore(tree: FolderTree, done: readonly Relocation[]): string {
  return `Restored ${describeArrival(tree, done)}`;
}

/** The facts under an item's name, such as "3 pages", "176 KB" and "6 Jan". */
export function factsOf(tree: FolderTree, item: Item): string[] {
  const facts =
    item.kind === 'folder'
      ? [countOf(tree.find(item.id)?.totalDocuments ?? 0, 'document')]
      : [item.pageCount === null ? 'Image' : countOf(item.pageCount, 'page'), formatSize(item.sizeBytes)];
  if (item.deletedAt !== null)
    return [...facts, `${countOf(daysLeft(item.deletedAt, Date.now()), 'day')} left`];
  return item.kind === 'folder' ? facts : [...facts, formatDate(item.updatedAt)];
}

/** Where a filter's hit is, or where a Trash entry came from. */
export function whereaboutsOf(tree: FolderTree, item: Item): string {
  return item.deletedAt === null
    ? describeFolderPath(tree, item.parentId)
    : `From ${describePath([tree.node(ROOT_ID).folder, ...returnPath(tree, item)])}`;
}
