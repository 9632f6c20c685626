import type { EditPlan } from '@/domain/editPlan';

import { host } from './host';
import type { JobRequest } from './protocol';
import { runJob } from './runJob';
import { replaceSpareWriter, spareWriter, WORN_AT_BYTES } from './writerPool';

// Reading and parsing a file are most of a save, and need not wait for the tap on Save. The spare writer holds
// the result, so it goes when that worker does.

let reading: { path: string; work: AbortController; done: Promise<void> } | undefined;

async function read(file: EditPlan['main'], signal: AbortSignal): Promise<void> {
  const size = await host.call('sizeOf', { path: file.path }, { signal });
  // A worker that is worn afterwards would be ended with what it has read.
  if (size >= WORN_AT_BYTES) return;
  if ((spareWriter()?.bytesRead ?? 0) + size >= WORN_AT_BYTES) replaceSpareWriter();
  await runJob({ name: 'prepareFile', input: file }, signal);
}

export async function readAhead(file: EditPlan['main']): Promise<void> {
  if (reading?.path === file.path) return reading.done;
  if (spareWriter()?.preparedPath === file.path) return;
  reading?.work.abort();
  const work = new AbortController();
  reading = { path: file.path, work, done: read(file, work.signal) };
  await reading.done.finally(() => reading?.work === work && (reading = undefined));
}

export function forgetFile(path: string): void {
  if (reading?.path === path) reading.work.abort();
  if (spareWriter()?.preparedPath === path) replaceSpareWriter();
}

/** A second worker would only read the same file again. */
export async function runAfterReading(
  request: JobRequest,
  signal: AbortSignal,
  jobId?: number,
): Promise<unknown> {
  await reading?.done.catch(() => undefined);
  return runJob(request, signal, jobId);
}
