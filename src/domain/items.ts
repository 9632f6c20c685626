/** The library's root and Trash are rows of their own, so that every other item has a parent. */
export const ROOT_ID = '00000000-0000-0000-0000-000000000000';
export const TRASH_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

export const FOLDER_COLORS = [
  'indigo',
  'blue',
  'teal',
  'green',
  'amber',
  'orange',
  'red',
  'pink',
  'violet',
  'slate',
] as const;
export type FolderColor = (typeof FOLDER_COLORS)[number];

export type DocumentKind = 'pdf' | 'image';
export type ItemKind = 'folder' | DocumentKind;

/** One folder of the path that a Trash entry was deleted from. */
export interface OriginStep {
  id: string;
  name: string;
  color: FolderColor;
}

/** Where an item is and what it is called: all that a move, rename, delete or restore changes. */
export interface Placement {
  parentId: string;
  name: string;
  /** Set on Trash entries only. What a deleted folder holds stays inside it. */
  deletedAt: number | null;
  /** The folders from below the root down to the entry's old parent. Set on Trash entries only. */
  origin: readonly OriginStep[] | null;
}

/** Enough of an item to select it, drag it and judge where it may go. */
export interface ItemRef {
  id: string;
  kind: ItemKind;
  parentId: string;
  name: string;
}

interface Stored extends Placement {
  id: string;
  createdAt: number;
  updatedAt: number;
}

export interface Folder extends Stored {
  kind: 'folder';
  color: FolderColor;
  sortKey: string;
  searchKey: string;
  /** The documents directly inside, and their bytes. */
  documentCount: number;
  documentBytes: number;
}

/** What describes a document's stored bytes. Paths are relative to the app's document directory. */
export interface DocumentFile {
  filePath: string;
  /** The same pages without the annotations that are drawn into the file. Null when it has none. */
  basePath: string | null;
  /** Where the thumbnail is kept once it has been drawn. */
  thumbnailPath: string;
  sizeBytes: number;
  pageCount: number | null;
  /** The PDF opens without a password but has an owner password, so it can only be read. */
  isProtected: boolean;
}

export interface LibraryDocument extends Stored, DocumentFile {
  kind: DocumentKind;
  source: 'import' | 'web' | 'merge' | 'created';
  sourceUrl: string | null;
}

export type Item = Folder | LibraryDocument;

export function isFolder(item: { kind: ItemKind }): boolean {
  return item.kind === 'folder';
}
