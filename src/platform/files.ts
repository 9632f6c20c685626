import type { FileStore } from './fileStore';

export declare const files: FileStore;
