// What PDF.js uses and Safari 16.4 lacks, beyond what its legacy build brings. Loaded in the page and in workers.
import 'core-js/actual/array-buffer/transfer-to-fixed-length';
import 'core-js/actual/promise/with-resolvers';

AbortSignal.any ??= (signals) => {
  const any = new AbortController();
  for (const signal of signals) {
    if (signal.aborted) any.abort(signal.reason);
    signal.addEventListener('abort', () => any.abort(signal.reason), { signal: any.signal });
  }
  return any.signal;
};

async function* readAll(this: ReadableStream): AsyncGenerator {
  const reader = this.getReader();
  try {
    for (let step = await reader.read(); !step.done; step = await reader.read()) yield step.value;
  } finally {
    reader.releaseLock();
  }
}

if (!(Symbol.asyncIterator in ReadableStream.prototype))
  Object.assign(ReadableStream.prototype, { [Symbol.asyncIterator]: readAll });
