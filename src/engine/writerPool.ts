import { MEGABYTE } from '@/domain/format';

import { startWorker } from './embedded';

// Starting a worker and warming up pdf-lib take longer than most jobs do, so one worker is kept waiting.

/** A worker that has read more is ended, which gives back its memory and pdf-lib's pools of names. */
export const WORN_AT_BYTES = 32 * MEGABYTE;
/** Lets the pages that the person is waiting for go first. */
const START_DELAY_MS = 1000;

interface Writer {
  worker: Worker;
  bytesRead: number;
  /** The file that it has read ahead. */
  preparedPath?: string;
}

let spare: Writer | undefined;

function startWriter(): Writer {
  const writer: Writer = {
    worker: startWorker('writer', () => {
      if (spare === writer) spare = undefined;
    }),
    bytesRead: 0,
  };
  return writer;
}

export function prepareWriter(): void {
  setTimeout(() => (spare ??= startWriter()), START_DELAY_MS);
}

export function takeWriter(): Writer {
  const writer = spare ?? startWriter();
  spare = undefined;
  return writer;
}

export function spareWriter(): Readonly<Writer> | undefined {
  return spare;
}

export function replaceSpareWriter(): void {
  if (spare) releaseWriter(takeWriter(), false);
}

/** Only a worker whose job succeeded is known to have stopped working. */
export function releaseWriter(writer: Writer, hasSucceeded: boolean): void {
  if (hasSucceeded && writer.bytesRead < WORN_AT_BYTES && spare?.preparedPath === undefined) {
    spare?.worker.terminate();
    spare = writer;
    return;
  }
  writer.worker.terminate();
  prepareWriter();
}
