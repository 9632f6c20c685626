export * from './calls';
export * from './channel';
export type * from './images';
export type * from './jobs';
export type * from './resizing';
export type * from './textEdits';
