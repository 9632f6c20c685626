import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

import { test as base } from '@playwright/test';

const RETRY_MS = 50;
const CLOSING_MS = 10_000;
const PORT_TRIES = 5;

const isRunning = (child) => child.exitCode === null && child.signalCode === null;

async function stop(child) {
  if (!isRunning(child)) return;
  child.kill();
  await once(child, 'exit');
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

async function webDriver(method, url, parameters = undefined) {
  const response = await fetch(url, { method, body: JSON.stringify(parameters) });
  const { value } = await response.json();
  if (!response.ok) throw new Error(`WebKit: ${value.error} ${value.message}`);
  return value;
}

/** The driver cannot choose its own port, and ends if another program has taken the free one meanwhile. */
async function startDriver(env) {
  for (let tries = 0; tries < PORT_TRIES; tries++) {
    const port = await freePort();
    const url = `http://127.0.0.1:${port}`;
    const driver = spawn('WebKitWebDriver', [`--port=${port}`], { env, stdio: 'ignore' });
    await once(driver, 'spawn');
    while (isRunning(driver)) {
      await pause(RETRY_MS);
      if ((await webDriver('GET', `${url}/status`).catch(() => null))?.ready) return { driver, url };
    }
  }
  throw new Error('WebKitWebDriver does not start');
}

/** Tests whose `page` is WebKitGTK's. It has only what `startEngine` needs of Playwright's. */
export const webKitTest = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  page: async ({}, provide) => {
    base.skip(process.platform !== 'linux', "WebKitGTK's driver runs only on Linux");
    const home = mkdtempSync(join(tmpdir(), 'webkit-'));
    // Xvfb picks a free display and prints its number. The browser cannot outlive it.
    const screen = spawn('Xvfb', ['-displayfd', '1', '-nolisten', 'tcp'], {
      stdio: ['ignore', 'pipe', 'ignore'],
    });
    let started;
    try {
      await once(screen, 'spawn');
      const [display] = await once(screen.stdout, 'data');
      started = await startDriver({
        PATH: process.env.PATH,
        HOME: home,
        DISPLAY: `:${parseInt(display)}`,
        LANG: 'C.UTF-8',
        // No desktop services, which would stay behind, and no GPU.
        DBUS_SESSION_BUS_ADDRESS: 'disabled:',
        GSETTINGS_BACKEND: 'memory',
        NO_AT_BRIDGE: '1',
        WEBKIT_DISABLE_COMPOSITING_MODE: '1',
      });
      const { sessionId } = await webDriver('POST', `${started.url}/session`, {
        capabilities: { alwaysMatch: { timeouts: { script: base.info().timeout } } },
      });
      // The driver drops a command that arrives while another runs.
      let last = Promise.resolve();
      const command = (method, path, parameters = undefined) => {
        const send = () => webDriver(method, `${started.url}/session/${sessionId}${path}`, parameters);
        return (last = last.then(send, send));
      };
      await provide({
        isWebKit: true,
        goto: (url) => command('POST', '/url', { url }),
        evaluate: (work, input) =>
          command('POST', '/execute/sync', { script: `return (${work})(arguments[0])`, args: [input] }),
      });
      // A page that has hung never answers, and is ended below.
      await Promise.race([
        command('DELETE', '').catch(() => undefined),
        pause(CLOSING_MS, null, { ref: false }),
      ]);
    } finally {
      await stop(screen);
      if (started) await stop(started.driver);
      rmSync(home, { recursive: true, maxRetries: 10 });
    }
  },
});
