import { readFileSync, writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import { expect, test } from '@playwright/test';

import { Channel } from '@/engine/protocol';

/** What react-native-webview gives a page before its scripts run. Here the frames wait to be collected. */
const BRIDGE = `window.outbox = [];
window.ReactNativeWebView = { postMessage(frame) { outbox.push(String(frame)); window.wake?.(); } };`;

/**
 * Runs in the page. Hands it frames, on the window as iOS does or on the document as Android does, and collects its own.
 * WebDriver takes one command at a time, so this waits only briefly for them.
 */
async function exchange({ frames, isIos }) {
  for (const data of frames) (isIos ? window : document).dispatchEvent(new MessageEvent('message', { data }));
  if (window.outbox.length === 0) await new Promise((wake) => setTimeout((window.wake = wake), 20));
  return window.outbox.splice(0);
}

/** WebDriver cannot run a script before a page's own, so a copy of the page has it ahead of its security policy. */
function pageWith(prelude) {
  const path = test.info().outputPath('engine.html');
  const html = readFileSync('generated/engine.html', 'utf8')
    .replace('<meta charset="utf-8">', (start) => `${start}<script>${prelude}${BRIDGE}</script>`)
    .replace(/<script type="text\/plain" id="\w+\.worker">("use strict";)?/g, (start) => start + prelude);
  writeFileSync(path, html);
  return pathToFileURL(path).href;
}

/**
 * The built engine page, spoken to as a tablet's WebView does. `files` holds bytes by path, and gets what jobs write.
 * `prelude` is a script that runs first in the page and in each worker.
 */
export async function startEngine(page, files, prelude = '') {
  let onReady;
  let onFailure;
  const ready = new Promise((resolve, reject) => ([onReady, onFailure] = [resolve, reject]));
  const frames = [];
  const fail = (error) => {
    onFailure(error);
    engine.disconnect(error);
  };
  const engine = new Channel((frame) => frames.push(frame), {
    ready: async () => onReady(),
    broken: async () => fail(new Error("One of the engine's workers has failed")),
    sizeOf: async ({ path }) => files[path].length,
    read: async ({ path, offset, length }) => files[path].toString('base64', offset, offset + length),
    write: async ({ path, chunk }) =>
      void (files[path] = Buffer.concat([files[path] ?? Buffer.alloc(0), Buffer.from(chunk, 'base64')])),
    report: async () => undefined,
  });
  async function carryFrames() {
    for (;;) {
      const answers = await page.evaluate(exchange, { frames: frames.splice(0), isIos: page.isWebKit });
      answers.forEach((frame) => engine.receive(frame));
      // What those frames cause is sent in the next exchange.
      await new Promise(setImmediate);
    }
  }
  if (!page.isWebKit)
    page.on('request', (request) => expect.soft(request.url()).toMatch(/^(file|blob|data):/));
  await page.goto(pageWith(prelude));
  // It ends when the page closes.
  carryFrames().catch(fail);
  await ready;
  return engine;
}
