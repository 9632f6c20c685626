export { PageCanvas } from './PageCanvas';
export type * from './types';
