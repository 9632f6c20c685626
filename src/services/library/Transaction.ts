import type { DocumentFile, FolderColor, ItemKind, LibraryDocument, Placement } from '@/domain/items';
import { nameKey, searchKey, sortKey } from '@/domain/nameKeys';
import { livePlacement, type Relocation } from '@/domain/placement';
import type { NewFolder } from '@/domain/trash';
import type { Database, SqlValue } from '@/platform/database';

import { IN_LIST, readAll, tableOf } from './reads';

type Row = Record<string, SqlValue>;

function placementRow({ parentId, name, deletedAt, origin }: Placement, kind: ItemKind): Row {
  return {
    parent_id: parentId,
    name,
    name_key: nameKey(name),
    sort_key: sortKey(name, kind),
    search_key: searchKey(name),
    deleted_at: deletedAt,
    origin: origin && JSON.stringify(origin),
  };
}

function fileRow(file: DocumentFile): Row {
  return {
    file_path: file.filePath,
    base_path: file.basePath,
    thumbnail_path: file.thumbnailPath,
    size_bytes: file.sizeBytes,
    page_count: file.pageCount,
    is_protected: Number(file.isProtected),
  };
}

/** The files that hold a document's pages. */
export function pageFilesOf({ filePath, basePath }: Pick<DocumentFile, 'filePath' | 'basePath'>): string[] {
  return basePath ? [filePath, basePath] : [filePath];
}

/** The writes of one change to the library. It notes which folders they touch, for the tree to follow. */
export class Transaction {
  readonly touchedFolderIds = new Set<string>();
  readonly removedFolderIds: string[] = [];

  constructor(
    readonly database: Database,
    readonly now: number,
  ) {}

  /** Any number of rows in one statement. They all have the first one's columns. */
  async insert(table: string, rows: readonly Row[]): Promise<void> {
    const columns = Object.keys(rows[0] ?? {});
    if (columns.length === 0) return;
    await this.database.query(
      `INSERT INTO ${table} (${columns.join()})
       SELECT ${columns.map((_, index) => `value ->> ${index}`).join()} FROM json_each(?)`,
      [JSON.stringify(rows.map(Object.values))],
    );
  }

  /** Sets the other columns of each row that has this `id`. */
  async update(table: string, rows: readonly (Row & { id: string })[]): Promise<void> {
    const columns = Object.keys(rows[0] ?? {});
    if (columns.length === 0) return;
    const assignments = columns.flatMap((column, index) =>
      column === 'id' ? [] : `${column} = change.value ->> ${index}`,
    );
    await this.database.query(
      `UPDATE ${table} SET ${assignments.join()} FROM json_each(?) AS change
       WHERE ${table}.id = change.value ->> ${columns.indexOf('id')}`,
      [JSON.stringify(rows.map(Object.values))],
    );
  }

  async addFolders(folders: readonly NewFolder[]): Promise<void> {
    for (const { id } of folders) this.touchedFolderIds.add(id);
    await this.insert(
      'folders',
      folders.map(({ id, parentId, name, color }) => ({
        id,
        ...placementRow(livePlacement(parentId, name), 'folder'),
        color,
        created_at: this.now,
        updated_at: this.now,
      })),
    );
  }

  async addDocuments(documents: readonly LibraryDocument[]): Promise<void> {
    for (const { parentId } of documents) this.touchedFolderIds.add(parentId);
    await this.insert(
      'documents',
      documents.map((added) => ({
        id: added.id,
        ...placementRow(added, added.kind),
        kind: added.kind,
        ...fileRow(added),
        source: added.source,
        source_url: added.sourceUrl,
        created_at: added.createdAt,
        updated_at: added.updatedAt,
      })),
    );
    await this.keepFiles(documents.flatMap(pageFilesOf));
  }

  /** Switches a document to new files. Returns its old ones, of which those that it no longer uses are now loose. */
  async replaceFiles(before: LibraryDocument, file: DocumentFile): Promise<string[]> {
    this.touchedFolderIds.add(before.parentId);
    await this.update('documents', [{ id: before.id, ...fileRow(file), updated_at: this.now }]);
    const oldPaths = [...pageFilesOf(before), before.thumbnailPath];
    await this.loosenFiles(oldPaths);
    await this.keepFiles(pageFilesOf(file));
    return oldPaths;
  }

  async relocate(relocations: readonly Relocation[]): Promise<void> {
    for (const { id, kind, from, to } of relocations) {
      for (const folderId of kind === 'folder' ? [id] : [from.parentId, to.parentId])
        this.touchedFolderIds.add(folderId);
    }
    for (const table of ['folders', 'documents']) {
      const ofTable = relocations.filter((relocation) => tableOf(relocation) === table);
      await this.update(
        table,
        ofTable.map(({ id, kind, to }) => ({ id, ...placementRow(to, kind) })),
      );
    }
  }

  async recolor(id: string, color: FolderColor): Promise<void> {
    this.touchedFolderIds.add(id);
    await this.update('folders', [{ id, color, updated_at: this.now }]);
  }

  /** Removes these folders with their documents, and these documents. Returns the files that are now loose. */
  async remove(folderIds: readonly string[], documents: readonly LibraryDocument[]): Promise<string[]> {
    for (const { parentId } of documents) this.touchedFolderIds.add(parentId);
    for (const id of folderIds) this.removedFolderIds.push(id);
    const doomed = `documents WHERE parent_id ${IN_LIST} OR id ${IN_LIST}`;
    const lists = [JSON.stringify(folderIds), JSON.stringify(documents.map(({ id }) => id))];
    const paths = (
      await readAll<string[]>(
        this.database,
        'json_array(file_path, ifnull(base_path, file_path), thumbnail_path)',
        doomed,
        lists,
      )
    ).flatMap((ofDocument) => [...new Set(ofDocument)]);
    const images = await this.imagesIn(`SELECT id FROM ${doomed}`, lists);
    await this.loosenFiles(paths);
    await this.database.query(`DELETE FROM ${doomed}`, lists);
    await this.database.query(`DELETE FROM folders WHERE id ${IN_LIST}`, lists.slice(0, 1));
    await this.loosenUnusedImages(images);
    return [...paths, ...images];
  }

  /** The signature images that are placed in the documents whose ids `idQuery` selects. */
  imagesIn(idQuery: string, values: readonly SqlValue[]): Promise<string[]> {
    const placed = `annotations WHERE image_path IS NOT NULL AND document_id IN (${idQuery})`;
    return readAll(this.database, 'image_path', placed, values);
  }

  /** A signature's image is shared by the saved signature and every annotation made from it, and goes with the last. */
  async loosenUnusedImages(paths: readonly string[]): Promise<void> {
    if (paths.length === 0) return;
    await this.database.query(
      `INSERT OR IGNORE INTO loose_files SELECT value FROM json_each(?)
       WHERE value NOT IN (SELECT image_path FROM signatures)
         AND NOT EXISTS (SELECT 1 FROM annotations WHERE image_path = value)`,
      [JSON.stringify(paths)],
    );
  }

  /** Marks files that no record needs. They are the only files that the app ever deletes. */
  async loosenFiles(paths: readonly string[]): Promise<void> {
    await this.database.query('INSERT OR IGNORE INTO loose_files SELECT value FROM json_each(?)', [
      JSON.stringify(paths),
    ]);
  }

  async keepFiles(paths: readonly string[]): Promise<void> {
    await this.database.query(`DELETE FROM loose_files WHERE path ${IN_LIST}`, [JSON.stringify(paths)]);
  }
}
