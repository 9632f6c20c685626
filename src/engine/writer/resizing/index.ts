import type { ResizeJobs } from '../../protocol';
import type { Jobs } from '../io';

export const resizeJobs: Jobs<keyof ResizeJobs> = {
  resize: async () => {
    throw new Error('Not built');
  },
};
