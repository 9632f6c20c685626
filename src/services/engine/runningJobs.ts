import { toByteArray } from 'base64-js';

import type { Task } from '@/domain/task';
import type { Handlers, HostCalls } from '@/engine/protocol';
import type { FileStore, FileWriter } from '@/platform/fileStore';

interface RunningJob {
  files: FileStore;
  task: Task;
  /** Each can be written once. The engine reads untrusted files, so it may write no others. */
  unwrittenPaths: Set<string>;
  writers: Map<string, FileWriter>;
  lastWrite: Promise<void>;
}

const jobs = new Map<number, RunningJob>();
let lastId = 0;

async function writeChunk(job: RunningJob, path: string, chunk: string, isLast: boolean): Promise<void> {
  if (job.unwrittenPaths.delete(path)) job.writers.set(path, await job.files.create(path));
  const writer = job.writers.get(path);
  if (!writer) throw new Error('The PDF engine may not write that file');
  await writer.write(toByteArray(chunk));
  if (!isLast) return;
  await writer.finish();
  job.writers.delete(path);
}

export const jobHandlers: Handlers<Pick<HostCalls, 'write' | 'report'>> = {
  async write({ jobId, path, chunk, isLast }) {
    const job = jobs.get(jobId);
    if (!job) throw new Error('The work has ended');
    job.lastWrite = job.lastWrite.then(() => writeChunk(job, path, chunk, isLast));
    await job.lastWrite;
  },
  report: async ({ jobId, fractionDone }) => jobs.get(jobId)?.task.report(fractionDone),
};

/** Lets the engine write `outputPaths` and report to `task` for as long as `run` lasts. */
export async function asRunningJob<Result>(
  files: FileStore,
  outputPaths: readonly string[],
  task: Task,
  run: (jobId: number) => Promise<Result>,
): Promise<Result> {
  const jobId = ++lastId;
  const job: RunningJob = {
    files,
    task,
    unwrittenPaths: new Set(outputPaths),
    writers: new Map(),
    lastWrite: Promise.resolve(),
  };
  jobs.set(jobId, job);
  try {
    return await run(jobId);
  } finally {
    jobs.delete(jobId);
    // A write still under way could otherwise put its file in place after the caller has tidied up.
    await job.lastWrite.catch(() => undefined);
    for (const writer of job.writers.values()) await writer.abandon().catch(() => undefined);
  }
}
