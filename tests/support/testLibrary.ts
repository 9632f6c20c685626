import { ROOT_ID, TRASH_ID } from '@/domain/items';
import { writeFile } from '@/platform/fileStore';
import { Library } from '@/services/library/Library';

import { Faults } from './faults';
import { openMemoryDatabase } from './memoryDatabase';
import { MemoryFiles } from './memoryFiles';

export const DAY = 24 * 60 * 60 * 1000;

/** A Task that nobody watches or cancels. */
export const quietTask = () => ({ signal: new AbortController().signal, report() {} });

/** A library on in-memory storage, with a clock that the test sets. */
export class TestLibrary {
  faults = new Faults();
  files = new MemoryFiles(this.faults);
  time = Date.UTC(2027, 0, 6);
  database;
  library: Library;

  static async open() {
    const test = new TestLibrary();
    await test.start();
    return test;
  }

  /** Drops whatever was not committed, starts again and does the start-up work. */
  async restart() {
    this.faults.clear();
    const bytes = this.database.connection.export();
    this.database.connection.close();
    await this.start(bytes);
    await this.library.tidy();
  }

  async start(bytes = undefined) {
    this.database = await openMemoryDatabase({
      faults: this.faults,
      bytes,
      isFull: () => this.files.free <= 0,
    });
    this.library = await Library.open({ database: this.database, files: this.files, now: () => this.time });
  }

  /** Makes the folders of a path such as "Tax/2024" that are not there yet, and returns the last. */
  async folder(path) {
    let folder = this.library.tree.node(ROOT_ID).folder;
    for (const name of path.split('/').filter(Boolean)) {
      folder =
        this.library.tree.childrenOf(folder.id).find((child) => child.name === name) ??
        (await this.library.createFolder(folder.id, name, 'indigo'));
    }
    return folder;
  }

  /** Adds a document at a path such as "Tax/a.pdf". Unless `bytes` are given, it holds its own path. */
  async document(path, bytes = new Uint8Array(Buffer.from(path))) {
    const parts = path.split('/');
    const name = parts.pop();
    const parent = await this.folder(parts.join('/'));
    const kind = /\.pdf$/i.test(name) ? 'pdf' : 'image';
    return this.library.addDocument(
      { parentId: parent.id, name, kind, estimatedBytes: bytes.length },
      async (filePath) => {
        await writeFile(this.files, filePath, bytes);
        return { pageCount: kind === 'pdf' ? 1 : null, isProtected: false };
      },
    );
  }

  /** The names of the entries in Trash, sorted. */
  async trash() {
    const folders = this.library.tree.childrenOf(TRASH_ID);
    return [...folders, ...(await this.library.documentsIn([TRASH_ID]))].map(({ name }) => name).sort();
  }

  /** The stored files of documents, sorted. */
  documentFiles() {
    return [...this.files.contents.keys()].filter((path) => path.startsWith('documents/')).sort();
  }

  /** Every path under a folder, sorted; folders end in "/". */
  async paths(topId = ROOT_ID) {
    const { tree } = this.library;
    const prefixOf = (id) =>
      tree
        .pathTo(id)
        .slice(tree.depthOf(topId) + 1)
        .map(({ name }) => `${name}/`)
        .join('');
    const folderIds = tree.subtreeIds(topId);
    const documents = await this.library.documentsIn(folderIds);
    return [
      ...folderIds.slice(1).map(prefixOf),
      ...documents.map(({ parentId, name }) => prefixOf(parentId) + name),
    ].sort();
  }
}
