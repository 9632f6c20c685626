import type { FolderTree } from '@/domain/folderTree';
import { type Folder, type LibraryDocument, ROOT_ID, TRASH_ID } from '@/domain/items';
import { filterKey } from '@/domain/names';
import { type SortField, sortFolders, type SortOrder } from '@/domain/sorting';
import type { Database, SqlValue } from '@/platform/database';

import type { LibraryStorage } from './LibraryStorage';
import { IN_LIST, readAll, readDocuments } from './reads';

const SORT_COLUMNS: Record<SortField, string> = { name: 'sort_key', date: 'updated_at', size: 'size_bytes' };
/** A filter over fewer documents than this reads them all and sorts the hits; a larger one walks a sorted index. */
const SMALL_SCOPE = 2000;

export interface ListingQuery {
  folderId: string;
  /** When not blank, names are matched in the folder and everything under it. */
  filter: string;
  order: SortOrder;
}

/** What a folder or a filter shows: all of its folders, then a window of its documents. */
export interface Listing {
  query: ListingQuery;
  isFiltered: boolean;
  folders: readonly Folder[];
  /** A filter's hits are counted only as far as the window reaches. */
  documentCount: number;
  firstDocumentIndex: number;
  documents: readonly LibraryDocument[];
}

export function listedFolders(tree: FolderTree, { folderId, filter, order }: ListingQuery): Folder[] {
  if (!tree.find(folderId)) return [];
  const key = filterKey(filter);
  const folders =
    key && folderId !== TRASH_ID
      ? tree.search(folderId, key)
      : tree.childrenOf(folderId).filter((folder) => folder.searchKey.includes(key));
  return sortFolders(tree, folders, order);
}

interface DocumentSelection {
  source: string;
  values: SqlValue[];
  sortColumns: string[];
}

function selectDocuments(
  tree: FolderTree,
  { folderId, order }: ListingQuery,
  key: string,
): DocumentSelection {
  const column = SORT_COLUMNS[order.field];
  if (folderId === TRASH_ID) {
    // Both conditions pick the same rows. Each leads to the index that has them in this order.
    const isByDate = order.field === 'date';
    return {
      source: `documents WHERE ${isByDate ? 'deleted_at IS NOT NULL' : `parent_id = '${TRASH_ID}'`} AND instr(search_key, ?)`,
      values: [key],
      sortColumns: [isByDate ? 'deleted_at' : column],
    };
  }
  if (!key) return { source: 'documents WHERE parent_id = ?', values: [folderId], sortColumns: [column] };

  const isSmall = tree.node(folderId).totalDocuments < SMALL_SCOPE;
  // The root holds nearly every folder, so it is quicker to name those that it does not hold.
  const byExclusion = folderId === ROOT_ID && !isSmall;
  const index = isSmall ? 'documents_by_name' : `search_by_${order.field}`;
  return {
    source: `documents INDEXED BY ${index} WHERE instr(search_key, ?) AND parent_id ${byExclusion ? 'NOT' : ''} ${IN_LIST}`,
    values: [key, JSON.stringify(tree.subtreeIds(byExclusion ? TRASH_ID : folderId))],
    sortColumns: [column, 'search_key', 'parent_id'],
  };
}

async function readFromTree(
  database: Database,
  tree: FolderTree,
  query: ListingQuery,
  first: number,
  limit: number,
): Promise<Listing> {
  const key = filterKey(query.filter);
  const empty = {
    query,
    isFiltered: key !== '',
    folders: [],
    documentCount: 0,
    firstDocumentIndex: first,
    documents: [],
  };
  const node = tree.find(query.folderId);
  if (!node) return empty;

  const { source, values, sortColumns } = selectDocuments(tree, query, key);
  const orderBy = [...sortColumns, 'rowid']
    .map((column) => `${column} ${query.order.descending ? 'DESC' : 'ASC'}`)
    .join();
  const documents = await readDocuments(
    database,
    `(SELECT * FROM ${source} ORDER BY ${orderBy} LIMIT ? OFFSET ?)`,
    [...values, limit, first],
  );
  return {
    ...empty,
    folders: listedFolders(tree, query),
    documentCount: key ? first + documents.length : node.folder.documentCount,
    documents,
  };
}

/** Without a `limit`, reads every document from `first` on. */
export function readListing(
  storage: LibraryStorage,
  query: ListingQuery,
  first: number = 0,
  limit: number = -1,
): Promise<Listing> {
  return storage.read((database) => readFromTree(database, storage.tree, query, first, limit));
}

/** A document's place among those of a folder, counted in an index. Undefined when it is not in that folder. */
export async function documentIndexIn(
  storage: LibraryStorage,
  { folderId, order }: Omit<ListingQuery, 'filter'>,
  id: string,
): Promise<number | undefined> {
  const column = SORT_COLUMNS[order.field];
  const earlier = `(SELECT count(*) FROM documents WHERE parent_id = sought.parent_id
    AND (${column}, rowid) ${order.descending ? '>' : '<'} (sought.${column}, sought.rowid))`;
  const [index] = await storage.read((database) =>
    readAll<number>(database, earlier, 'documents AS sought WHERE id = ? AND parent_id = ?', [id, folderId]),
  );
  return index;
}
