import { fromByteArray } from 'base64-js';

import { Cancelled, Refusal } from '@/domain/errors';

import { embeddedBytes, startWorker } from './embedded';
import { host, readRange } from './host';
import { CHUNK_BYTES, type JobRequest } from './protocol';
import type { FromWorker, Question, ToWorker } from './writer/messages';

/** pdf-lib can be silent for longer than the app waits for a sign of life. */
const HEARTBEAT_MS = 5000;
/** The id of a job that the engine runs for itself. It can write no file. */
const OWN_JOB = 0;

async function writeOut(jobId: number, path: string, bytes: Uint8Array, signal: AbortSignal): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const end = offset + CHUNK_BYTES;
    const chunk = fromByteArray(bytes.subarray(offset, end));
    await host.call('write', { jobId, path, chunk, isLast: end >= bytes.length }, { signal });
  }
}

async function answer(question: Question, jobId: number, signal: AbortSignal): Promise<Uint8Array> {
  switch (question.type) {
    case 'read':
      return readRange(question.path, 0, await host.call('sizeOf', { path: question.path }), signal);
    case 'embedded':
      return embeddedBytes(question.name);
    case 'write':
      await writeOut(jobId, question.path, question.bytes, signal);
      return new Uint8Array();
  }
}

/** Each job has a worker of its own. Ending it cancels the work at once, and frees all of its memory. */
export function runJob(request: JobRequest, signal: AbortSignal, jobId = OWN_JOB): Promise<unknown> {
  const { promise, resolve, reject } = Promise.withResolvers<unknown>();
  const worker = startWorker('writer', () => reject(new Error('The PDF engine stopped')));
  const send = (message: ToWorker, transfer: Transferable[] = []): void =>
    worker.postMessage(message, transfer);
  let fractionDone = 0;
  const report = (): void => void host.call('report', { jobId, fractionDone }).catch(reject);
  const heartbeat = setInterval(report, HEARTBEAT_MS);
  signal.addEventListener('abort', () => reject(new Cancelled()));

  worker.onmessage = ({ data: message }: MessageEvent<FromWorker>) => {
    if (message.type === 'result') return resolve(message.output);
    if (message.type === 'failure') return reject(new (message.isRefusal ? Refusal : Error)(message.message));
    if (message.type === 'report') {
      fractionDone = message.fractionDone;
      return report();
    }
    answer(message, jobId, signal)
      .then((bytes) => send({ type: 'answer', id: message.id, bytes }, [bytes.buffer as ArrayBuffer]))
      .catch(reject);
  };
  send({ type: 'start', request });
  return promise.finally(() => {
    clearInterval(heartbeat);
    worker.terminate();
  });
}
