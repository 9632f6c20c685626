import 'core-js/actual/typed-array/to-base64';

import { Cancelled, Refusal } from '@/domain/errors';
import { stopIfCancelled } from '@/domain/task';

import { embeddedBytes } from './embedded';
import { encodeJpeg } from './encodeJpeg';
import { host, readRange } from './host';
import { CHUNK_BYTES, type JobRequest } from './protocol';
import type { FromWorker, Question, ToWorker } from './writer/messages';
import { releaseWriter, takeWriter } from './writerPool';

/** pdf-lib can be silent for longer than the app waits for a sign of life. */
const HEARTBEAT_MS = 5000;
/** The id of a job that the engine runs for itself. It can write no file. */
const OWN_JOB = 0;
const READS_AT_ONCE = 3;

/** The next chunk is encoded while the app stores the last. */
async function writeOut(jobId: number, path: string, bytes: Uint8Array, signal: AbortSignal): Promise<void> {
  let lastWrite = Promise.resolve();
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const end = offset + CHUNK_BYTES;
    const chunk = bytes.subarray(offset, end).toBase64();
    const write = host.call('write', { jobId, path, chunk, isLast: end >= bytes.length }, { signal });
    write.catch(() => undefined);
    await lastWrite;
    lastWrite = write;
  }
  await lastWrite;
}

/** Several chunks are under way at once, so that reading, encoding and decoding overlap. */
async function readWhole(path: string, signal: AbortSignal): Promise<Uint8Array> {
  const bytes = new Uint8Array(await host.call('sizeOf', { path }));
  let next = 0;
  async function readOn(): Promise<void> {
    while (next < bytes.length) {
      const begin = next;
      next = Math.min(begin + CHUNK_BYTES, bytes.length);
      bytes.set(await readRange(path, begin, next, signal), begin);
    }
  }
  await Promise.all(Array.from({ length: READS_AT_ONCE }, readOn));
  return bytes;
}

async function answer(question: Question, jobId: number, signal: AbortSignal): Promise<Uint8Array> {
  switch (question.type) {
    case 'read':
      return readWhole(question.path, signal);
    case 'embedded':
      return embeddedBytes(question.name);
    case 'encodeJpeg':
      return encodeJpeg(question.pixels, question.quality).catch(() => new Uint8Array());
    case 'write':
      await writeOut(jobId, question.path, question.bytes, signal);
      return new Uint8Array();
  }
}

/** A job has its worker to itself. Ending the worker cancels the work at once, and frees all of its memory. */
export async function runJob(request: JobRequest, signal: AbortSignal, jobId = OWN_JOB): Promise<unknown> {
  stopIfCancelled(signal);
  const { promise, resolve, reject } = Promise.withResolvers<unknown>();
  const writer = takeWriter();
  const { worker } = writer;
  const send = (message: ToWorker, transfer: Transferable[] = []): void =>
    worker.postMessage(message, transfer);
  let fractionDone = 0;
  let hasSucceeded = false;
  const report = (): void => void host.call('report', { jobId, fractionDone }).catch(reject);
  const heartbeat = setInterval(report, HEARTBEAT_MS);
  signal.addEventListener('abort', () => reject(new Cancelled()));

  worker.onerror = () => reject(new Error('The PDF engine stopped'));
  worker.onmessage = ({ data: message }: MessageEvent<FromWorker>) => {
    if (message.type === 'result') return resolve(message.output);
    if (message.type === 'failure') return reject(new (message.isRefusal ? Refusal : Error)(message.message));
    if (message.type === 'report') {
      fractionDone = message.fractionDone;
      return report();
    }
    answer(message, jobId, signal)
      .then((bytes) => {
        writer.bytesRead += bytes.length;
        send({ type: 'answer', id: message.id, bytes }, [bytes.buffer as ArrayBuffer]);
      })
      .catch(reject);
  };
  send({ type: 'start', request });
  try {
    const output = await promise;
    hasSucceeded = true;
    if (request.name === 'prepareFile') writer.preparedPath = request.input.path;
    return output;
  } finally {
    clearInterval(heartbeat);
    releaseWriter(writer, hasSucceeded);
  }
}
