import type { FileWriter } from './fileStore';

/** How long an export stays when nothing tells the app that its receiver has read it. */
export const KEEP_EXPORT_MS = 60 * 60 * 1000;

/** Opens the share sheet, or starts the download. */
export type HandOver = () => Promise<void>;

/** A temporary file, to be handed over once it is finished. */
export interface OutgoingFile extends FileWriter {
  handOver: HandOver;
}
