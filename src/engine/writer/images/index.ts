import type { ImageJobs } from '../../protocol';
import type { Jobs } from '../io';

export const imageJobs: Jobs<keyof ImageJobs> = {
  imagesToPdf: async () => {
    throw new Error('Not built');
  },
};
