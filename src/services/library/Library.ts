import { v4 as uuid } from 'uuid';

import { Refusal } from '@/domain/errors';
import type { FolderTree } from '@/domain/folderTree';
import {
  type DocumentFile,
  type Folder,
  type FolderColor,
  type ItemRef,
  type LibraryDocument,
  TRASH_ID,
} from '@/domain/items';
import { planMove } from '@/domain/moves';
import { acceptName } from '@/domain/names';
import {
  livePlacement,
  type Relocation,
  requireDestination,
  requireRoomForSubfolder,
} from '@/domain/placement';
import { planRename, requireFreeNames } from '@/domain/rename';
import type { Task } from '@/domain/task';
import { purgeCutoff } from '@/domain/trash';
import { planUndo } from '@/domain/undo';
import type { Database } from '@/platform/database';

import { duplicateItem } from './duplicate';
import { type Facilities, LibraryStorage } from './LibraryStorage';
import { freeNameIn, namesAtDestinations, relocateUnderFreeNames } from './naming';
import { type PageRecords, readPageRecords, replacePageRecords } from './pageRecords';
import { newDocumentPaths } from './paths';
import { purgeEntries } from './purge';
import { readAll, readDocuments, readDocumentsWhere, readExistingItems, readItem, readItems } from './reads';
import { readRepairedTree, rescueStrandedDocuments } from './repair';
import { restoreEntries } from './restore';
import { prepareDatabase } from './schema';
import type { Transaction } from './Transaction';

type NewDocument = Pick<LibraryDocument, 'parentId' | 'name' | 'kind'> &
  Partial<Pick<LibraryDocument, 'source' | 'sourceUrl'>>;
type FileFacts = Pick<DocumentFile, 'pageCount' | 'isProtected'> &
  Partial<Pick<DocumentFile, 'basePath'>> & { records?: PageRecords };

/** Everything that can be done to folders and documents. Each operation happens whole or not at all. */
export class Library extends LibraryStorage {
  private constructor(
    facilities: Facilities,
    tree: FolderTree,
    /** There was no database, as on a first start. */
    readonly wasCreated: boolean,
    /** What the last run left unfinished. */
    private readonly leftoverPaths: readonly string[],
  ) {
    super(facilities, tree);
  }

  static async open(facilities: Facilities): Promise<Library> {
    const { database } = facilities;
    const { wasCreated } = await prepareDatabase(database);
    const tree = await readRepairedTree(database, facilities.now());
    return new Library(facilities, tree, wasCreated, await readAll<string>(database, 'path', 'loose_files'));
  }

  /** The start-up work that the first screen need not wait for. */
  async tidy(): Promise<void> {
    await this.deleteLooseFiles(this.leftoverPaths);
    await this.purgeDeletedBefore(purgeCutoff(this.now()));
    await rescueStrandedDocuments(this);
    await this.read(() => this.restoreBallast());
  }

  async document(id: string): Promise<LibraryDocument> {
    const [found] = await this.documentsById([id]);
    if (!found) throw new Refusal('That document no longer exists');
    return found;
  }

  documentsById(ids: readonly string[]): Promise<LibraryDocument[]> {
    return this.read((database) => readDocumentsWhere(database, 'id', ids));
  }

  documentsIn(folderIds: readonly string[]): Promise<LibraryDocument[]> {
    return this.read((database) => readDocumentsWhere(database, 'parent_id', folderIds));
  }

  pageRecordsOf(documentId: string): Promise<PageRecords> {
    return this.read((database) => readPageRecords(database, documentId));
  }

  /** The name that `createFolder` would give now. */
  previewFolderName(parentId: string, typed: string): Promise<string> {
    return this.read((database) => this.nameNewFolder(database, parentId, typed));
  }

  async createFolder(parentId: string, typed: string, color: FolderColor): Promise<Folder> {
    const id = uuid();
    await this.change(async (transaction) => {
      const name = await this.nameNewFolder(transaction.database, parentId, typed);
      await transaction.addFolders([{ id, parentId, name, color }]);
    });
    return this.tree.node(id).folder;
  }

  recolor(folder: ItemRef, color: FolderColor): Promise<void> {
    return this.change(async (transaction) => {
      await transaction.recolor((await readItem(transaction.database, this.tree, folder)).id, color);
    });
  }

  /** What `rename` would do now, or its refusal. */
  previewRename(item: ItemRef, typed: string): Promise<Relocation[]> {
    return this.read((database) => this.checkRename(database, item, typed));
  }

  rename(item: ItemRef, typed: string): Promise<Relocation[]> {
    return this.change(async (transaction) => {
      const relocations = await this.checkRename(transaction.database, item, typed);
      await transaction.relocate(relocations);
      return relocations;
    });
  }

  /** A move to Trash is a delete. */
  move(refs: readonly ItemRef[], targetId: string): Promise<Relocation[]> {
    const work = async (transaction: Transaction): Promise<Relocation[]> => {
      const items = await readItems(transaction.database, this.tree, refs);
      return relocateUnderFreeNames(transaction, planMove(this.tree, items, targetId, transaction.now));
    };
    return targetId === TRASH_ID ? this.changeEvenIfFull(work) : this.change(work);
  }

  /** Takes back a move, a rename or a delete. */
  undo(done: readonly Relocation[]): Promise<void> {
    return this.changeEvenIfFull(async (transaction) => {
      const { database } = transaction;
      const inverse = planUndo(this.tree, done, await readExistingItems(database, this.tree, done));
      const describePlace = (parentId: string): string => `in "${this.tree.node(parentId).folder.name}"`;
      requireFreeNames(inverse, await namesAtDestinations(database, inverse), describePlace);
      await transaction.relocate(inverse);
    });
  }

  /** Works on a full disk too, so that an entry can be saved before Trash is emptied. */
  restore(refs: readonly ItemRef[]): Promise<Relocation[]> {
    return this.changeEvenIfFull(async (transaction) =>
      restoreEntries(transaction, this.tree, await readItems(transaction.database, this.tree, refs)),
    );
  }

  /** An entry that is gone already is no error. */
  purge(refs: readonly ItemRef[]): Promise<void> {
    return purgeEntries(this, (database) => readExistingItems(database, this.tree, refs));
  }

  emptyTrash(): Promise<void> {
    return this.purgeDeletedBefore(Number.MAX_SAFE_INTEGER);
  }

  duplicate(item: ItemRef, task: Task): Promise<{ id: string; name: string }> {
    return duplicateItem(this, item, task);
  }

  /** `write` fills the path that it is given. The document appears, under a free name, only once it has. */
  addDocument(
    details: NewDocument & { estimatedBytes: number },
    write: (path: string) => Promise<FileFacts>,
  ): Promise<LibraryDocument> {
    const { filePath } = newDocumentPaths(details.name, details.kind);
    return this.withNewFiles([filePath], details.estimatedBytes, async () =>
      this.adoptFile(details, filePath, await write(filePath)),
    );
  }

  /** Makes a document of a file that is already stored. */
  async adoptFile(details: NewDocument, filePath: string, facts: FileFacts): Promise<LibraryDocument> {
    const { parentId, kind, source = 'import', sourceUrl = null } = details;
    const sizeBytes = await this.files.sizeOf(filePath);
    if (!sizeBytes) throw new Error('The file was not written');
    return this.change(async (transaction) => {
      requireDestination(this.tree, parentId);
      const name = await freeNameIn(transaction.database, parentId, acceptName(details.name, kind), kind);
      const added: LibraryDocument = {
        ...livePlacement(parentId, name),
        ...newDocumentPaths(name, kind),
        id: uuid(),
        kind,
        filePath,
        basePath: facts.basePath ?? null,
        sizeBytes,
        pageCount: facts.pageCount,
        isProtected: facts.isProtected,
        source,
        sourceUrl,
        createdAt: transaction.now,
        updatedAt: transaction.now,
      };
      await transaction.addDocuments([added]);
      if (facts.records) await replacePageRecords(transaction, added.id, facts.records);
      return added;
    });
  }

  private async nameNewFolder(database: Database, parentId: string, typed: string): Promise<string> {
    requireRoomForSubfolder(this.tree, parentId);
    return freeNameIn(database, parentId, acceptName(typed, 'folder'), 'folder');
  }

  private async checkRename(database: Database, ref: ItemRef, typed: string): Promise<Relocation[]> {
    const relocations = planRename(this.tree, await readItem(database, this.tree, ref), typed);
    requireFreeNames(relocations, await namesAtDestinations(database, relocations), () => 'here');
    return relocations;
  }

  private purgeDeletedBefore(time: number): Promise<void> {
    return purgeEntries(this, async (database) => [
      ...this.tree.childrenOf(TRASH_ID).filter(({ deletedAt }) => deletedAt !== null && deletedAt < time),
      ...(await readDocuments(database, 'documents WHERE deleted_at < ?', [time])),
    ]);
  }
}
