import type { Jobs } from './io';

export const merge: Jobs<'merge'>['merge'] = async () => {
  throw new Error('Not built');
};
