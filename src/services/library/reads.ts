import { Refusal } from '@/domain/errors';
import type { FolderTree } from '@/domain/folderTree';
import { type Folder, isFolder, type Item, type ItemKind, type LibraryDocument } from '@/domain/items';
import { nameKey } from '@/domain/nameKeys';
import { numberedKeyPrefix, SiblingNames } from '@/domain/names';
import type { NamesIn } from '@/domain/placement';
import type { Database, SqlValue } from '@/platform/database';

// Rows cross to the app as one JSON value, which is several times quicker than a column at a time.
// Lists cross the other way as JSON too, so a statement's text never depends on its values.

/** Matches against a list of values, bound as JSON. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

const PLACEMENT_FIELDS = `'id', id, 'parentId', ifnull(parent_id, ''), 'name', name, 'createdAt', created_at,
  'updatedAt', updated_at, 'deletedAt', deleted_at, 'origin', json(origin)`;

const FOLDER = `json_object(${PLACEMENT_FIELDS}, 'kind', 'folder', 'color', color, 'sortKey', sort_key,
  'searchKey', search_key, 'documentCount', document_count, 'documentBytes', document_bytes)`;

const DOCUMENT = `json_object(${PLACEMENT_FIELDS}, 'kind', kind, 'filePath', file_path,
  'basePath', base_path, 'thumbnailPath', thumbnail_path, 'sizeBytes', size_bytes, 'pageCount', page_count,
  'isProtected', json(iif(is_protected, 'true', 'false')), 'source', source, 'sourceUrl', source_url)`;

/** The value of `expression` for each row of `source`, in its order. */
export async function readAll<Value>(
  database: Database,
  expression: string,
  source: string,
  values: readonly SqlValue[] = [],
): Promise<Value[]> {
  const rows = await database.query<{ list: string }>(
    `SELECT json_group_array(${expression}) AS list FROM ${source}`,
    values,
  );
  return JSON.parse(rows[0]?.list ?? '[]') as Value[];
}

export function readFolders(database: Database, ids?: readonly string[]): Promise<Folder[]> {
  return ids
    ? readAll(database, FOLDER, `folders WHERE id ${IN_LIST}`, [JSON.stringify(ids)])
    : readAll(database, FOLDER, 'folders');
}

/** `source` is the documents table with a condition, or a subquery of it. */
export function readDocuments(
  database: Database,
  source: string,
  values?: readonly SqlValue[],
): Promise<LibraryDocument[]> {
  return readAll(database, DOCUMENT, source, values);
}

export async function readDocumentsWhere(
  database: Database,
  column: 'id' | 'parent_id',
  list: readonly string[],
): Promise<LibraryDocument[]> {
  return list.length === 0
    ? []
    : readDocuments(database, `documents WHERE ${column} ${IN_LIST}`, [JSON.stringify(list)]);
}

/** The items as they are now, each once and in the order given. Those that no longer exist are left out. */
export async function readExistingItems(
  database: Database,
  tree: FolderTree,
  refs: readonly Pick<Item, 'id' | 'kind'>[],
): Promise<Item[]> {
  const documentIds = refs.filter((ref) => !isFolder(ref)).map(({ id }) => id);
  const documents = new Map(
    (await readDocumentsWhere(database, 'id', documentIds)).map((found) => [found.id, found]),
  );
  return [...new Set(refs.map(({ id }) => id))].flatMap(
    (id) => documents.get(id) ?? tree.find(id)?.folder ?? [],
  );
}

/** Like `readExistingItems`, but refuses when one is gone. */
export async function readItems(
  database: Database,
  tree: FolderTree,
  refs: readonly Pick<Item, 'id' | 'kind' | 'name'>[],
): Promise<Item[]> {
  const items = await readExistingItems(database, tree, refs);
  const foundIds = new Set(items.map(({ id }) => id));
  const gone = refs.find(({ id }) => !foundIds.has(id));
  if (gone) throw new Refusal(`"${gone.name}" no longer exists`);
  return items;
}

export async function readItem(
  database: Database,
  tree: FolderTree,
  ref: Pick<Item, 'id' | 'kind' | 'name'>,
): Promise<Item> {
  return (await readItems(database, tree, [ref]))[0] as Item;
}

export function tableOf(item: { kind: ItemKind }): 'folders' | 'documents' {
  return isFolder(item) ? 'folders' : 'documents';
}

/** Reads only the sibling names that these newcomers, or their numbered forms, could clash with. */
export async function readNamesNear(
  database: Database,
  newcomers: readonly { parentId: string; name: string; kind: ItemKind }[],
): Promise<NamesIn> {
  const namesByPlace = new Map<string, SiblingNames>();
  const namesIn: NamesIn = (parentId, kind) => {
    const place = `${tableOf({ kind })}/${parentId}`;
    const names = namesByPlace.get(place) ?? new SiblingNames();
    namesByPlace.set(place, names);
    return names;
  };

  for (const kind of ['folder', 'pdf'] as const) {
    const table = tableOf({ kind });
    const ranges = new Set<string>();
    for (const newcomer of newcomers.filter((each) => tableOf(each) === table)) {
      const [key, prefix] = [nameKey(newcomer.name), numberedKeyPrefix(newcomer.name, kind)];
      ranges.add(JSON.stringify([newcomer.parentId, key, key]));
      ranges.add(JSON.stringify([newcomer.parentId, prefix, `${prefix}\u{10FFFF}`]));
    }
    if (ranges.size === 0) continue;
    const siblings = await readAll<[string, string]>(
      database,
      'json_array(parent_id, name)',
      `json_each(?) AS range CROSS JOIN ${table}
       WHERE parent_id = range.value ->> 0 AND name_key BETWEEN range.value ->> 1 AND range.value ->> 2
         AND deleted_at IS NULL`,
      [`[${[...ranges].join(',')}]`],
    );
    for (const [parentId, name] of siblings) namesIn(parentId, kind).add(name);
  }
  return namesIn;
}
