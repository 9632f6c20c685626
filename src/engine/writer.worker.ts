import './polyfills';

import { messageOf, Refusal } from '@/domain/errors';

import type { JobIo } from './writer/io';
import { perform } from './writer/jobs';
import type { FromWorker, Question, ToWorker } from './writer/messages';

const answers = new Map<number, (bytes: Uint8Array) => void>();
let lastId = 0;

function send(message: FromWorker, transfer: Transferable[] = []): void {
  self.postMessage(message, { transfer });
}

/** A question that fails is never answered: the page ends the worker. */
function ask(question: Question, transfer?: Transferable[]): Promise<Uint8Array> {
  return new Promise((resolve) => {
    answers.set(++lastId, resolve);
    send({ ...question, id: lastId }, transfer);
  });
}

const io: JobIo = {
  read: (path) => ask({ type: 'read', path }),
  write: async (path, bytes) =>
    void (await ask({ type: 'write', path, bytes }, [bytes.buffer as ArrayBuffer])),
  embedded: (name) => ask({ type: 'embedded', name }),
  encodeJpeg: (pixels, quality) => ask({ type: 'encodeJpeg', pixels, quality }, [pixels.bytes.buffer]),
  report: (fractionDone) => send({ type: 'report', fractionDone }),
};

self.onmessage = ({ data: message }: MessageEvent<ToWorker>) => {
  if (message.type === 'answer') {
    answers.get(message.id)?.(message.bytes);
    answers.delete(message.id);
    return;
  }
  perform(message.request, io).then(
    (output) => send({ type: 'result', output }),
    (error) => send({ type: 'failure', message: messageOf(error), isRefusal: error instanceof Refusal }),
  );
};
