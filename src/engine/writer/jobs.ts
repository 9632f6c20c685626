import type { JobName, JobRequest } from '../protocol';
import { compose, prepareFile } from './compose';
import { imageJobs } from './images';
import type { JobIo, Jobs } from './io';
import { merge } from './merge';
import { resizeJobs } from './resizing';
import { textEditJobs } from './textEdits';

const JOBS: Jobs<JobName> = { compose, prepareFile, merge, ...imageJobs, ...resizeJobs, ...textEditJobs };

export function perform({ name, input }: JobRequest, io: JobIo): Promise<unknown> {
  return JOBS[name](input as never, io);
}
