import { toByteArray } from 'base64-js';

import { Channel, CHUNK_BYTES, type EngineCalls, type Handlers, type HostCalls } from './protocol';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

function post(frame: string): void {
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(frame);
  else window.parent.postMessage(frame, '*');
}

const handlers = {} as Handlers<EngineCalls>;

/** The app, as the engine sees it. */
export const host = new Channel<HostCalls, EngineCalls>(post, handlers);

export function serve(calls: Handlers<EngineCalls>): void {
  Object.assign(handlers, calls);
  // Android dispatches on the document without bubbling, and iOS on the window. Capturing hears both.
  window.addEventListener(
    'message',
    ({ data, source }) => {
      if (typeof data === 'string' && (source === null || source === window.parent)) host.receive(data);
    },
    { capture: true },
  );
  void host.call('ready', null);
}

export async function readRange(
  path: string,
  begin: number,
  end: number,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(end - begin);
  for (let offset = begin; offset < end; offset += CHUNK_BYTES) {
    const length = Math.min(CHUNK_BYTES, end - offset);
    const chunk = toByteArray(await host.call('read', { path, offset, length }, { signal }));
    if (chunk.length !== length) throw new Error('The file could not be read');
    bytes.set(chunk, offset - begin);
  }
  return bytes;
}
