import { createStore, type StoreApi } from 'zustand/vanilla';

import { afterEdit, afterRedo, afterUndo, type EditHistory } from '@/domain/editHistory';
import { type EditPlan, filesOf, pagesOf } from '@/domain/editPlan';
import { Refusal } from '@/domain/errors';
import type { DocumentFile, LibraryDocument } from '@/domain/items';
import { readOnlyReason } from '@/domain/pdfLimits';
import type { Task } from '@/domain/task';

import { closePdf, readAhead } from '../engine';
import type { Library } from '../library';
import { replacePageRecords } from '../library/pageRecords';
import { readItem } from '../library/reads';
import { recordsOf, writePlan } from './writePlan';

export interface SessionState extends EditHistory {
  /** The document's record, as last saved. */
  item: LibraryDocument;
  savedPlan: EditPlan;
  /** Why the writer will not take the file, once that is known. */
  writerRefusal?: string;
}

export function hasUnsavedChanges({ plan, savedPlan }: SessionState): boolean {
  return plan !== savedPlan;
}

function looksTheSame(one: EditPlan, other: EditPlan): boolean {
  return one.pages === other.pages && one.annotations === other.annotations;
}

/** One open document. Operations change its plan, and only a save touches what is stored. */
export class EditSession {
  readonly state: StoreApi<SessionState>;
  /** Why only bookmarks can be changed, or null. */
  readonly readOnlyReason: string | null;
  /** Every file that a plan has used. A save deletes none of them, because Undo may lead back to one. */
  private readonly usedFiles = new Set<string>();
  private readonly releaseFiles: () => Promise<void>;
  private lastSave: Promise<unknown> = Promise.resolve();

  private constructor(
    readonly library: Library,
    item: LibraryDocument,
    plan: EditPlan,
  ) {
    this.state = createStore<SessionState>(() => ({
      item,
      plan,
      savedPlan: plan,
      undoStack: [],
      redoStack: [],
    }));
    this.readOnlyReason = readOnlyReason(item);
    this.releaseFiles = library.holdFiles(this.usedFiles);
    this.holdFilesOf(plan);
  }

  /** The page count comes from the record, so the plan is there before the engine has read a byte. */
  static async open(library: Library, documentId: string): Promise<EditSession> {
    const item = await library.document(documentId);
    const main = { path: item.basePath ?? item.filePath, pageCount: item.pageCount ?? 1 };
    return new EditSession(library, item, {
      main,
      pages: pagesOf(main),
      ...(await library.pageRecordsOf(documentId)),
    });
  }

  get plan(): EditPlan {
    return this.state.getState().plan;
  }

  /** One step for Undo. `change` may throw a Refusal, or return the plan that it was given to do nothing. */
  apply(change: (plan: EditPlan) => EditPlan): void {
    const plan = this.allowed(change(this.plan));
    const isRedrawn = !looksTheSame(plan, this.plan);
    this.step(plan);
    if (isRedrawn) this.expectWriting();
  }

  /** Lets the writer read the file while the person works. Any other failure than a refusal is left for Save. */
  expectWriting(): void {
    if (this.state.getState().writerRefusal !== undefined) return;
    readAhead(this.plan.main).catch((error: unknown) => {
      if (error instanceof Refusal) this.state.setState({ writerRefusal: error.message });
    });
  }

  undo(): void {
    this.state.setState(afterUndo);
  }

  redo(): void {
    this.state.setState(afterRedo);
  }

  /** Another plan than the current one becomes a step for Undo, but only once it has been saved. */
  async save(task: Task, other?: EditPlan): Promise<void> {
    const saving = this.lastSave.then(async () => {
      const plan = this.allowed(other ?? this.plan);
      const { savedPlan } = this.state.getState();
      if (plan === savedPlan) return [];
      const { item, oldPaths } = await (looksTheSame(plan, savedPlan)
        ? this.record(plan)
        : writePlan(this.library, plan, task, (file) => this.record(plan, file)));
      if (other) this.step(other);
      this.state.setState({ item, savedPlan: plan });
      return oldPaths;
    });
    // The person need not wait for this. The old files are marked loose, so the next start would delete them too.
    this.lastSave = saving.then(
      async (oldPaths) => {
        await this.library.deleteLooseFiles(oldPaths);
        await this.library.emptyLog();
      },
      () => undefined,
    );
    await saving;
  }

  /** Saves a plan as a new document beside this one, under a free name. This one stays as it is. */
  saveAsNew(name: string, plan: EditPlan, task: Task): Promise<LibraryDocument> {
    const details = {
      parentId: this.state.getState().item.parentId,
      name,
      kind: 'pdf',
      source: 'created',
    } as const;
    return writePlan(this.library, this.allowed(plan), task, (file) =>
      this.library.adoptFile(details, file.filePath, { ...file, records: recordsOf(plan) }),
    );
  }

  /** Deletes the files that only this session needed. */
  async close(): Promise<void> {
    await this.lastSave;
    for (const path of this.usedFiles) if (path.endsWith('.pdf')) closePdf(path);
    await this.releaseFiles();
  }

  private step(plan: EditPlan): void {
    this.holdFilesOf(plan);
    this.state.setState((state) => afterEdit(state, plan));
  }

  private allowed(plan: EditPlan): EditPlan {
    if (this.readOnlyReason !== null && !looksTheSame(plan, this.plan))
      throw new Refusal(this.readOnlyReason);
    return plan;
  }

  private holdFilesOf(plan: EditPlan): void {
    for (const path of filesOf(plan)) this.usedFiles.add(path);
  }

  /** The one transaction that makes a save count. */
  private async record(
    plan: EditPlan,
    file?: DocumentFile,
  ): Promise<{ item: LibraryDocument; oldPaths: string[] }> {
    const { library } = this;
    const recorded = await library.change(async (transaction) => {
      const before = (await readItem(
        transaction.database,
        library.tree,
        this.state.getState().item,
      )) as LibraryDocument;
      const oldImages = await replacePageRecords(transaction, before.id, recordsOf(plan));
      if (!file) return { item: before, oldPaths: oldImages };
      const oldFiles = await transaction.replaceFiles(before, file);
      return {
        item: { ...before, ...file, updatedAt: transaction.now },
        oldPaths: [...oldImages, ...oldFiles],
      };
    });
    this.holdFilesOf(plan);
    return recorded;
  }
}
