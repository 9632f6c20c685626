import { v4 as uuid } from 'uuid';

import type { Annotation } from '@/domain/annotations';
import { type Bookmark, type EditPlan, signatureImagesOf } from '@/domain/editPlan';
import type { Database, SqlValue } from '@/platform/database';

import { IN_LIST, readAll } from './reads';
import type { Transaction } from './Transaction';

/** A document's annotations and bookmarks. Each `pageId` is the page's index in the saved file, as in `pagesOf`. */
export type PageRecords = Pick<EditPlan, 'annotations' | 'bookmarks'>;

const COLUMNS = {
  annotations: ['position', 'page', 'type', 'color', 'details', 'image_path', 'created_at'],
  bookmarks: ['page', 'label', 'created_at'],
};
const PLACED = `'id', id, 'pageId', CAST(page AS TEXT), 'createdAt', created_at`;

export async function readPageRecords(database: Database, documentId: string): Promise<PageRecords> {
  // A patch leaves out the keys whose values are null.
  const annotation = `json_patch(details, json_object(${PLACED}, 'type', type, 'color', color, 'imagePath', image_path))`;
  const ofDocument = (table: string, order: string): string =>
    `(SELECT * FROM ${table} WHERE document_id = ? ORDER BY ${order})`;
  return {
    annotations: await readAll<Annotation>(database, annotation, ofDocument('annotations', 'position'), [
      documentId,
    ]),
    bookmarks: await readAll<Bookmark>(
      database,
      `json_object(${PLACED}, 'label', label)`,
      ofDocument('bookmarks', 'page, created_at'),
      [documentId],
    ),
  };
}

/** Returns the signature images that the document had, of which those that nothing uses any more are now loose. */
export async function replacePageRecords(
  transaction: Transaction,
  documentId: string,
  { annotations, bookmarks }: PageRecords,
): Promise<string[]> {
  const oldImages = await transaction.imagesIn('?', [documentId]);
  for (const table of Object.keys(COLUMNS))
    await transaction.database.query(`DELETE FROM ${table} WHERE document_id = ?`, [documentId]);
  const placed = ({ pageId, createdAt }: Bookmark | Annotation): Record<string, SqlValue> => ({
    // The same plan can be saved to two documents, so its own ids would not be unique.
    id: uuid(),
    document_id: documentId,
    page: Number(pageId),
    created_at: createdAt,
  });
  await transaction.insert(
    'annotations',
    annotations.map((annotation, position) => {
      const { id, pageId, createdAt, type, color, imagePath, ...details } = {
        imagePath: null,
        ...annotation,
      };
      return {
        ...placed(annotation),
        position,
        type,
        color,
        details: JSON.stringify(details),
        image_path: imagePath,
      };
    }),
  );
  await transaction.insert(
    'bookmarks',
    bookmarks.map((bookmark) => ({ ...placed(bookmark), label: bookmark.label })),
  );
  await transaction.keepFiles(signatureImagesOf(annotations));
  await transaction.loosenUnusedImages(oldImages);
  return oldImages;
}

/** Gives each copy, by its original's id, records like the original's. */
export async function copyPageRecords(
  transaction: Transaction,
  copyIds: ReadonlyMap<string, string>,
): Promise<void> {
  for (const [table, columns] of Object.entries(COLUMNS)) {
    const rows = await readAll<{ document_id: string }>(
      transaction.database,
      `json_object(${['document_id', ...columns].map((column) => `'${column}', ${column}`).join()})`,
      `${table} WHERE document_id ${IN_LIST}`,
      [JSON.stringify([...copyIds.keys()])],
    );
    await transaction.insert(
      table,
      rows.map((row) => ({ ...row, id: uuid(), document_id: copyIds.get(row.document_id) ?? null })),
    );
  }
}
