import type { EditPlan } from '@/domain/editPlan';
import type { LibraryDocument } from '@/domain/items';
import { splitExtension } from '@/domain/nameKeys';
import { fitDocumentName } from '@/domain/names';
import { picturePathsOf, resizedPlan, type ResizeOptions } from '@/domain/resizing';
import type { Task } from '@/domain/task';
import type { SizeEstimate } from '@/engine/protocol';

import type { EditSession } from './editing';
import { inputBytesOf, requirePageCount } from './editing/writePlan';
import { runJob } from './engine';
import { newScratchPath } from './library/paths';

export type { SizeEstimate } from '@/engine/protocol';

/** The share of the progress bar that resizing takes. Saving takes the rest. */
const RESIZING_SHARE = 0.7;

function partOf(task: Task, from: number, to: number): Task {
  return { ...task, report: (fractionDone) => task.report(from + (to - from) * fractionDone) };
}

export async function estimateResize(
  { library, plan }: EditSession,
  options: ResizeOptions,
  signal: AbortSignal,
): Promise<SizeEstimate> {
  await inputBytesOf(library, plan);
  return runJob('estimateResize', { plan, ...options }, [], { signal, report: () => undefined });
}

/** Resizes into scratch files, and gives `save` the plan on them. They stay only if the session takes that plan. */
async function withResizedPlan<Result>(
  { library, plan }: EditSession,
  options: ResizeOptions,
  task: Task,
  save: (resized: EditPlan, task: Task) => Promise<Result>,
): Promise<Result> {
  const outputPath = newScratchPath('pdf');
  const pictures = options.quality === null ? [] : picturePathsOf(plan.pages);
  const picturePaths = Object.fromEntries(pictures.map((path) => [path, newScratchPath('jpg')]));
  const paths = [outputPath, ...Object.values(picturePaths)];
  // The scratch file and the saved one, and a base file when there are annotations.
  const copies = plan.annotations.length > 0 ? 3 : 2;
  return library.withNewFiles(paths, (await inputBytesOf(library, plan)) * copies, async () => {
    const request = { plan: { main: plan.main, pages: plan.pages }, ...options, outputPath, picturePaths };
    const outcome = await runJob('resize', request, paths, partOf(task, 0, RESIZING_SHARE));
    await requirePageCount(outputPath, plan.pages.length);
    return save(resizedPlan(plan, outputPath, outcome), partOf(task, RESIZING_SHARE, 1));
  });
}

/** Saves at once, as one step for Undo. */
export function resizeInPlace(session: EditSession, options: ResizeOptions, task: Task): Promise<void> {
  return withResizedPlan(session, options, task, (plan, saving) => session.save(saving, plan));
}

export function resizeAsNew(
  session: EditSession,
  options: ResizeOptions,
  task: Task,
): Promise<LibraryDocument> {
  const { stem } = splitExtension(session.state.getState().item.name, 'pdf');
  const name = fitDocumentName(stem, ' resized.pdf');
  return withResizedPlan(session, options, task, (plan, saving) => session.saveAsNew(name, plan, saving));
}
