import type { JobInput, JobName, JobOutput } from '../protocol';

/** All that a job can reach. It runs in a worker, so it has no DOM. */
export interface JobIo {
  read(path: string): Promise<Uint8Array>;
  /** Takes `bytes` away: their buffer is empty afterwards. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** A file that is built into the engine page, such as a font. */
  embedded(name: string): Promise<Uint8Array>;
  report(fractionDone: number): void;
}

export type Jobs<Name extends JobName> = {
  [Each in Name]: (input: JobInput<Each>, io: JobIo) => Promise<JobOutput<Each>>;
};
