import type { EditPlan } from '@/domain/editPlan';

import type { ImageJobs } from './images';
import type { ResizeJobs } from './resizing';
import type { TextEditJobs } from './textEdits';

export interface ComposeRequest {
  plan: Omit<EditPlan, 'bookmarks'>;
  outputPath: string;
  /** Where to write the same pages without the plan's annotations, too. */
  basePath?: string;
}

/** What pdf-lib does, in a worker. */
export type WriterJobs = ImageJobs &
  ResizeJobs &
  TextEditJobs & {
    compose(input: ComposeRequest): void;
    /** The worker keeps the parsed file for later jobs. Refuses a file that `compose` would refuse to open. */
    prepareFile(input: EditPlan['main']): void;
    /** Gives the page count of each source. A Refusal about one source uses its name. */
    merge(input: { sources: readonly { path: string; name: string }[]; outputPath: string }): number[];
  };

export type JobName = keyof WriterJobs;
export type JobInput<Name extends JobName> = Parameters<WriterJobs[Name]>[0];
export type JobOutput<Name extends JobName> = ReturnType<WriterJobs[Name]>;
export type JobRequest = { [Name in JobName]: { name: Name; input: JobInput<Name> } }[JobName];
