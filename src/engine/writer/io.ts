import type { Size } from '@/domain/pageGeometry';

import type { JobInput, JobName, JobOutput } from '../protocol';

/** With a size, rows of RGBA samples. Without one, a JPEG. The bytes fill their buffer. */
export interface Pixels {
  bytes: Uint8Array<ArrayBuffer>;
  size?: Size;
}

/** All that a job can reach. It runs in a worker, so it has no DOM, and in WebKit it cannot read a Blob. */
export interface JobIo {
  read(path: string): Promise<Uint8Array>;
  /** Takes `bytes` away: their buffer is empty afterwards. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** A file that is built into the engine page, such as a font. */
  embedded(name: string): Promise<Uint8Array>;
  /** Takes the pixels away. `quality` is in percent. Gives no bytes when they cannot be decoded or drawn. */
  encodeJpeg(pixels: Pixels, quality: number): Promise<Uint8Array>;
  report(fractionDone: number): void;
}

export type Jobs<Name extends JobName> = {
  [Each in Name]: (input: JobInput<Each>, io: JobIo) => Promise<JobOutput<Each>>;
};
