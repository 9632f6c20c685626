import { createStore, type StoreApi } from 'zustand/vanilla';

import { Cancelled, messageOf, Refusal } from '@/domain/errors';
import type { FolderTree } from '@/domain/folderTree';
import { MEGABYTE } from '@/domain/format';
import type { Database } from '@/platform/database';
import { type FileStore, writeFile } from '@/platform/fileStore';

import { IN_LIST, readAll, readFolders } from './reads';
import { inTransaction } from './schema';
import { Transaction } from './Transaction';

const SPARE_BYTES = 10 * MEGABYTE;
/** Even a delete has to write to the database's log. This file gives way to it on a full disk. */
const BALLAST = { path: 'reserve/ballast', bytes: 4 * MEGABYTE };

export class NotEnoughStorage extends Refusal {
  constructor() {
    super('Not enough storage');
  }
}

export interface Facilities {
  database: Database;
  files: FileStore;
  now(): number;
}

/** The mechanics under every library operation: one queue, transactions, free space and crash-safe files. */
export class LibraryStorage {
  readonly files: FileStore;
  readonly now: () => number;
  /** Gets a new tree after every change, whether or not a folder changed. */
  readonly state: StoreApi<{ tree: FolderTree }>;
  private readonly database: Database;
  private lastTurn: Promise<unknown> = Promise.resolve();
  private isBallastSpent = false;
  private readonly holds = new Set<ReadonlySet<string>>();

  constructor({ database, files, now }: Facilities, tree: FolderTree) {
    this.database = database;
    this.files = files;
    this.now = now;
    this.state = createStore(() => ({ tree }));
  }

  get tree(): FolderTree {
    return this.state.getState().tree;
  }

  /** Runs `work` when all earlier work has ended, so that it sees a library that stands still. It must not queue more. */
  read<Result>(work: (database: Database) => Promise<Result>): Promise<Result> {
    const result = this.lastTurn.then(() => work(this.database));
    this.lastTurn = result.catch(() => undefined);
    return result;
  }

  /** Plans and writes in one turn and one transaction. The tree follows once it is committed. */
  change<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    return this.read(async () => {
      await this.requireSpace(0);
      await this.replaceSpentBallast();
      return this.commit(work).catch((error: unknown) => this.explain(error));
    });
  }

  /** Like `change`, for what must also work on a full disk. `work` may run twice. */
  changeEvenIfFull<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    return this.read(() =>
      this.commit(work).catch(async (error: unknown) => {
        if (!(await this.isLackOfSpace(error))) throw error;
        await this.files.remove(BALLAST.path);
        this.isBallastSpent = true;
        return this.commit(work).catch((again: unknown) => this.explain(again));
      }),
    );
  }

  async requireSpace(estimatedBytes: number): Promise<void> {
    if (!(await this.hasSpace(estimatedBytes))) throw new NotEnoughStorage();
  }

  /**
   * For work that writes new files and then commits records that keep them. Those that it does not keep
   * are deleted when it ends, or at the next start if the app dies first.
   */
  async withNewFiles<Result>(
    paths: readonly string[],
    estimatedBytes: number,
    work: () => Promise<Result>,
  ): Promise<Result> {
    await this.requireSpace(estimatedBytes);
    await this.change((transaction) => transaction.loosenFiles(paths));
    try {
      return await work().catch((error: unknown) => this.explain(error));
    } finally {
      await this.deleteLooseFiles(paths);
    }
  }

  /** Loose files in `paths`, now or later, are not deleted until the function that this returns is called. */
  holdFiles(paths: ReadonlySet<string>): () => Promise<void> {
    this.holds.add(paths);
    return () => {
      this.holds.delete(paths);
      return this.deleteLooseFiles([...paths]);
    };
  }

  /** Deletes those of `paths` that are marked loose. What cannot be deleted now stays marked for the next start. */
  async deleteLooseFiles(paths: readonly string[]): Promise<void> {
    try {
      const loose = await this.read((database) =>
        readAll<string>(database, 'path', `loose_files WHERE path ${IN_LIST}`, [JSON.stringify(paths)]),
      );
      const deleted: string[] = [];
      for (const path of loose) {
        if ([...this.holds].some((held) => held.has(path))) continue;
        await this.files.remove(path).then(
          () => deleted.push(path),
          () => undefined,
        );
      }
      if (deleted.length > 0)
        await this.read((database) => new Transaction(database, this.now()).keepFiles(deleted));
    } catch {
      // The change itself is complete, so there is nothing to report.
    }
  }

  /** Removed rows stay in the log. If it cannot be emptied now, later writes overwrite it. */
  async emptyLog(): Promise<void> {
    await this.read((database) => database.execute('PRAGMA wal_checkpoint(TRUNCATE)')).catch(() => undefined);
  }

  protected async restoreBallast(): Promise<void> {
    if ((await this.files.sizeOf(BALLAST.path)) === BALLAST.bytes || !(await this.hasSpace(BALLAST.bytes)))
      return;
    await this.files.remove(BALLAST.path);
    await writeFile(this.files, BALLAST.path, new Uint8Array(BALLAST.bytes));
    this.isBallastSpent = false;
  }

  /** The disk can fill up again long before the next start. A failure here leaves it for the next change. */
  async replaceSpentBallast(): Promise<void> {
    if (this.isBallastSpent) await this.restoreBallast().catch(() => undefined);
  }

  private async hasSpace(estimatedBytes: number): Promise<boolean> {
    return (await this.files.freeBytes()) >= estimatedBytes + SPARE_BYTES;
  }

  /** A write that fails on a disk that has filled up meanwhile gets the same message as one that was refused. */
  private async explain(error: unknown): Promise<never> {
    throw (await this.isLackOfSpace(error)) ? new NotEnoughStorage() : error;
  }

  /** SQLite's own word counts too: a large transaction can fail with more than the spare bytes free. */
  private async isLackOfSpace(error: unknown): Promise<boolean> {
    if (error instanceof Refusal || error instanceof Cancelled) return false;
    return messageOf(error).includes('disk is full') || !(await this.hasSpace(0));
  }

  private async commit<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    const transaction = new Transaction(this.database, this.now());
    const { result, touched } = await inTransaction(this.database, async () => {
      const outcome = await work(transaction);
      const ids = [...transaction.touchedFolderIds];
      return { result: outcome, touched: ids.length > 0 ? await readFolders(this.database, ids) : [] };
    });
    if (touched.length > 0 || transaction.removedFolderIds.length > 0) {
      this.state.setState({ tree: this.tree.with(touched, transaction.removedFolderIds) });
    }
    return result;
  }
}
