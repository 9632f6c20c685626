import { Refusal } from '@/domain/errors';
import { ROOT_ID, TRASH_ID } from '@/domain/items';
import type { Database } from '@/platform/database';

const PLACEMENT_COLUMNS = `
  name TEXT NOT NULL,
  name_key TEXT NOT NULL,
  sort_key TEXT NOT NULL,
  search_key TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  deleted_at INTEGER CHECK ((deleted_at IS NOT NULL) = (parent_id IS '${TRASH_ID}')),
  origin TEXT`;

/** Each entry takes the database from the version before it. A released entry never changes. */
const MIGRATIONS = [
  `CREATE TABLE folders (
     id TEXT PRIMARY KEY NOT NULL,
     parent_id TEXT REFERENCES folders CHECK ((parent_id IS NULL) = (id IN ('${ROOT_ID}', '${TRASH_ID}'))),
     ${PLACEMENT_COLUMNS},
     color TEXT NOT NULL,
     document_count INTEGER NOT NULL DEFAULT 0,
     document_bytes INTEGER NOT NULL DEFAULT 0
   );
   CREATE INDEX folders_by_parent ON folders (parent_id);
   CREATE UNIQUE INDEX folder_names ON folders (parent_id, name_key) WHERE deleted_at IS NULL;
   INSERT INTO folders (id, name, name_key, sort_key, search_key, created_at, updated_at, color)
   VALUES ('${ROOT_ID}', 'Library', '', '', '', 0, 0, 'indigo'), ('${TRASH_ID}', 'Trash', '', '', '', 0, 0, 'slate');

   CREATE TABLE documents (
     id TEXT PRIMARY KEY NOT NULL,
     parent_id TEXT NOT NULL REFERENCES folders,
     ${PLACEMENT_COLUMNS},
     kind TEXT NOT NULL CHECK (kind IN ('pdf', 'image')),
     file_path TEXT NOT NULL,
     thumbnail_path TEXT NOT NULL,
     size_bytes INTEGER NOT NULL,
     page_count INTEGER,
     is_protected INTEGER NOT NULL,
     source TEXT NOT NULL,
     source_url TEXT
   );
   CREATE UNIQUE INDEX document_names ON documents (parent_id, name_key) WHERE deleted_at IS NULL;
   CREATE INDEX documents_by_name ON documents (parent_id, sort_key);
   CREATE INDEX documents_by_date ON documents (parent_id, updated_at);
   CREATE INDEX documents_by_size ON documents (parent_id, size_bytes);
   CREATE INDEX documents_by_deletion ON documents (deleted_at) WHERE deleted_at IS NOT NULL;
   CREATE INDEX search_by_name ON documents (sort_key, search_key, parent_id);
   CREATE INDEX search_by_date ON documents (updated_at, search_key, parent_id);
   CREATE INDEX search_by_size ON documents (size_bytes, search_key, parent_id);

   CREATE TRIGGER count_added AFTER INSERT ON documents BEGIN
     UPDATE folders SET document_count = document_count + 1, document_bytes = document_bytes + new.size_bytes
     WHERE id = new.parent_id;
   END;
   CREATE TRIGGER count_removed AFTER DELETE ON documents BEGIN
     UPDATE folders SET document_count = document_count - 1, document_bytes = document_bytes - old.size_bytes
     WHERE id = old.parent_id;
   END;
   CREATE TRIGGER count_changed AFTER UPDATE OF parent_id, size_bytes ON documents BEGIN
     UPDATE folders SET document_count = document_count - 1, document_bytes = document_bytes - old.size_bytes
     WHERE id = old.parent_id;
     UPDATE folders SET document_count = document_count + 1, document_bytes = document_bytes + new.size_bytes
     WHERE id = new.parent_id;
   END;

   CREATE TABLE loose_files (path TEXT PRIMARY KEY NOT NULL) WITHOUT ROWID;`,

  `ALTER TABLE documents ADD COLUMN base_path TEXT;

   CREATE TABLE annotations (
     id TEXT PRIMARY KEY NOT NULL,
     document_id TEXT NOT NULL REFERENCES documents ON DELETE CASCADE,
     position INTEGER NOT NULL,
     page INTEGER NOT NULL,
     type TEXT NOT NULL,
     color TEXT NOT NULL,
     details TEXT NOT NULL,
     image_path TEXT,
     created_at INTEGER NOT NULL
   );
   CREATE INDEX annotations_by_document ON annotations (document_id, position);
   CREATE INDEX annotations_by_image ON annotations (image_path) WHERE image_path IS NOT NULL;

   CREATE TABLE bookmarks (
     id TEXT PRIMARY KEY NOT NULL,
     document_id TEXT NOT NULL REFERENCES documents ON DELETE CASCADE,
     page INTEGER NOT NULL,
     label TEXT NOT NULL,
     created_at INTEGER NOT NULL
   );
   CREATE INDEX bookmarks_by_document ON bookmarks (document_id);

   CREATE TABLE signatures (
     id TEXT PRIMARY KEY NOT NULL,
     image_path TEXT NOT NULL,
     width INTEGER NOT NULL,
     height INTEGER NOT NULL,
     created_at INTEGER NOT NULL
   );`,
];

export async function inTransaction<Result>(
  database: Database,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    await database.execute('BEGIN IMMEDIATE');
    const result = await work();
    await database.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, a full disk among them.
    await database.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Sets the connection up and brings the schema to this version. */
export async function prepareDatabase(database: Database): Promise<{ wasCreated: boolean }> {
  // An exclusive lock lets the write-ahead log work without shared memory, which the browser lacks.
  await database.execute('PRAGMA locking_mode = EXCLUSIVE');
  const version =
    (await database.query<{ user_version: number }>('PRAGMA user_version'))[0]?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Refusal('This library was saved by a newer version of the app. Update the app to open it.');
  }
  // On Apple's systems only a full sync orders a checkpoint's writes, so that losing power cannot damage the file.
  await database.execute(
    `PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA checkpoint_fullfsync = ON; PRAGMA foreign_keys = ON;
     PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY; PRAGMA cache_size = -32000`,
  );
  if (version < MIGRATIONS.length) {
    await inTransaction(database, () =>
      database.execute(`${MIGRATIONS.slice(version).join('\n')} PRAGMA user_version = ${MIGRATIONS.length}`),
    );
  }
  return { wasCreated: version === 0 };
}
