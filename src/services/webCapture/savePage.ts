import type { ByteSource } from '@/domain/bytes';
import { Cancelled, messageOf, Refusal } from '@/domain/errors';
import type { LibraryDocument } from '@/domain/items';
import type { Size } from '@/domain/pageGeometry';
import { stopIfCancelled, type Task } from '@/domain/task';
import { capturedName, printableHtml, readSnapshot, type Snapshot } from '@/domain/webSnapshot';
import { clearPrintedFiles, printToPdf } from '@/platform/printer';

import { inspectPdf } from '../engine';
import { storeBytes } from '../importFiles';
import type { Library } from '../library';
import type { PageVisit } from './PageVisit';

/** For copying the page, and again for printing it. */
const STEP_LIMIT_MS = 60_000;
/** In points. */
const MARGIN = 28;

/** Waits for work that may never end. The signal that it is given aborts once nothing waits any more. */
async function withinLimit<Result>(
  work: (signal: AbortSignal) => Promise<Result>,
  tooSlow: string,
  cancelSignal: AbortSignal,
): Promise<Result> {
  stopIfCancelled(cancelSignal);
  const waiting = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    return await new Promise((resolve, reject) => {
      timer = setTimeout(() => reject(new Refusal(tooSlow)), STEP_LIMIT_MS);
      cancelSignal.addEventListener('abort', () => reject(new Cancelled()));
      work(waiting.signal).then(resolve, reject);
    });
  } finally {
    clearTimeout(timer);
    waiting.abort();
  }
}

async function print(snapshot: Snapshot, paper: Size, signal: AbortSignal): Promise<ByteSource> {
  const printed = await printToPdf((margin) => printableHtml(snapshot, paper, margin), paper, MARGIN).catch(
    (error: unknown) => {
      throw new Refusal(`The page couldn't be printed: ${messageOf(error)}`);
    },
  );
  if (signal.aborted) printed.discard();
  return printed;
}

async function countPages(path: string): Promise<number> {
  const { pageCount } = await inspectPdf(path).catch((error: unknown) => {
    if (error instanceof Refusal) return { pageCount: 0 };
    throw error;
  });
  if (!pageCount) throw new Refusal('Printing gave no usable PDF, so nothing was saved');
  return pageCount;
}

/** Makes a document of the page that `visit` shows, or throws and leaves no file. */
export async function savePage(
  library: Library,
  folderId: string,
  visit: PageVisit,
  paper: Size,
  task: Task,
): Promise<LibraryDocument> {
  const { address } = visit.state.getState();
  await library.requireSpace(0);
  task.report(0.1, 'Reading the page');
  const snapshot = readSnapshot(
    await withinLimit((signal) => visit.requestCopy(signal), "The page didn't respond", task.signal),
  );
  // The printed file and its copy in the library exist side by side.
  await library.requireSpace(snapshot.html.length * 2);
  task.report(0.5, 'Printing');
  try {
    const printed = await withinLimit(
      (signal) => print(snapshot, paper, signal),
      'Printing took too long, so nothing was saved',
      task.signal,
    );
    task.report(0.9, 'Saving');
    const name = capturedName(snapshot.title, address);
    return await library.addDocument(
      {
        parentId: folderId,
        name,
        kind: 'pdf',
        source: 'web',
        sourceUrl: address,
        estimatedBytes: printed.size,
      },
      async (path) => {
        await storeBytes(printed, library.files, path, { signal: task.signal, report: () => undefined });
        const pageCount = await countPages(path);
        stopIfCancelled(task.signal);
        return { pageCount, isProtected: false };
      },
    );
  } finally {
    try {
      clearPrintedFiles();
    } catch {
      // The next start tries again, and the outcome stands.
    }
  }
}
