import type { TextEditJobs } from '../../protocol';
import type { Jobs } from '../io';

export const textEditJobs: Jobs<keyof TextEditJobs> = {
  tryTextEdit: async () => {
    throw new Error('Not built');
  },
};
