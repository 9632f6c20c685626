import { stopIfCancelled } from '@/domain/task';

import { type CallOptions, PRIORITIES, type Priority } from './protocol';

/** A job starts only while fewer than this many run, so lesser work always leaves room for what is on screen. */
const RUNNING_LIMIT: Record<Priority, number> = { visible: 3, nearby: 2, background: 1 };

const waiting: Record<Priority, (() => void)[]> = { visible: [], nearby: [], background: [] };
let running = 0;

function startJobs(): void {
  for (const priority of PRIORITIES) {
    while (running < RUNNING_LIMIT[priority] && waiting[priority].length > 0) {
      running++;
      waiting[priority].shift()?.();
    }
  }
}

/** Makes a handler wait for its turn. One that is cancelled meanwhile never runs. */
export function scheduled<Input, Output>(
  job: (input: Input, signal: AbortSignal) => Promise<Output>,
): (input: Input, options: CallOptions) => Promise<Output> {
  return async (input, { signal, priority }) => {
    await new Promise<void>((start) => {
      waiting[priority].push(start);
      startJobs();
    });
    try {
      stopIfCancelled(signal);
      return await job(input, signal);
    } finally {
      running--;
      startJobs();
    }
  };
}
