import { Cancelled } from './errors';

/** What long work is given, so that it can show progress and be cancelled. */
export interface Task {
  signal: AbortSignal;
  report(fractionDone: number, detail?: string): void;
}

export function stopIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new Cancelled();
}
