import type { JobRequest } from '../protocol';
import type { Pixels } from './io';

// Between the engine page and the writer's worker. Unlike the protocol's messages, these can carry bytes.

export type ToWorker =
  { type: 'start'; request: JobRequest } | { type: 'answer'; id: number; bytes: Uint8Array };

export type Question =
  | { type: 'read'; path: string }
  | { type: 'write'; path: string; bytes: Uint8Array }
  | { type: 'embedded'; name: string }
  | { type: 'encodeJpeg'; pixels: Pixels; quality: number };

export type FromWorker =
  | (Question & { id: number })
  | { type: 'report'; fractionDone: number }
  | { type: 'result'; output: unknown }
  | { type: 'failure'; message: string; isRefusal: boolean };
