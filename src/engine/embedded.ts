import { toByteArray } from 'base64-js';

/** The build puts each file into an inert script element, which costs nothing until it is read. */
function embeddedText(name: string): string {
  const text = document.getElementById(name)?.textContent;
  if (!text) throw new Error(`The PDF engine has no ${name}`);
  return text;
}

export function embeddedBytes(name: string): Uint8Array {
  return toByteArray(embeddedText(name));
}

/** Starts the bundle of `src/engine/<name>.worker.ts`. A classic blob worker also runs in a page without an origin. */
export function startWorker(name: string, onError: () => void): Worker {
  const source = new Blob([embeddedText(`${name}.worker`)], { type: 'text/javascript' });
  const worker = new Worker(URL.createObjectURL(source));
  worker.addEventListener('error', onError);
  return worker;
}
