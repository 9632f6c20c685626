import { expect } from '@playwright/test';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

import { Channel } from '@/engine/protocol';

/** The built engine page, spoken to as a tablet's WebView does. `files` holds bytes by path, and gets what jobs write. */
export async function startEngine(page, files) {
  let onReady;
  const ready = new Promise((done) => (onReady = done));
  const post = (frame) =>
    void page
      .evaluate((data) => document.dispatchEvent(new MessageEvent('message', { data })), frame)
      // The page may close while an answer is on its way.
      .catch(() => undefined);
  const engine = new Channel(post, {
    ready: async () => onReady(),
    sizeOf: async ({ path }) => files[path].length,
    read: async ({ path, offset, length }) => files[path].toString('base64', offset, offset + length),
    write: async ({ path, chunk }) =>
      void (files[path] = Buffer.concat([files[path] ?? Buffer.alloc(0), Buffer.from(chunk, 'base64')])),
    report: async () => undefined,
  });
  page.on('request', (request) => expect.soft(request.url()).toMatch(/^(file|blob|data):/));
  await page.exposeFunction('toApp', (frame) => engine.receive(frame));
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (frame) => window.toApp(frame) }');
  await page.goto(pathToFileURL(resolve('generated/engine.html')).href);
  await ready;
  return engine;
}
