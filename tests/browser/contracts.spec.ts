// The browser's version of each platform interface, on Chromium's own storage, file chooser and downloads.
import { expect, test } from '@playwright/test';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { build } from 'esbuild';
import { PNG } from 'pngjs';

import { casesOf, CONTRACTS, OFFERED } from '../contracts/cases';
import { serve } from '../support/serve';

test('the browser keeps every contract', async ({ page }) => {
  const directory = mkdtempSync(join(tmpdir(), 'contracts-'));
  await build({
    entryPoints: { page: 'tests/contracts/browserPage.ts', worker: 'node_modules/expo-sqlite/web/worker.ts' },
    outdir: directory,
    bundle: true,
    // As Metro resolves for the web, without the start-up code of Expo's index.
    resolveExtensions: ['.web.ts', '.web.js', '.ts', '.tsx', '.js'],
    alias: { 'react-native': 'react-native-web', expo: 'expo-modules-core' },
    external: ['expo-asset', 'expo/devtools'],
    loader: { '.wasm': 'file', '.js': 'jsx' },
    define: { __DEV__: 'false', global: 'globalThis', 'process.env.EXPO_OS': '"web"' },
    logLevel: 'error',
  });
  writeFileSync(
    join(directory, 'index.html'),
    '<!doctype html><meta charset="utf-8"><script src="page.js"></script>',
  );
  const server = await serve(directory);
  try {
    const downloads = [];
    page.on('download', (download) => downloads.push(download));
    page.on('filechooser', (chooser) =>
      chooser.setFiles(OFFERED.map(({ name, text }) => ({ name, mimeType: '', buffer: Buffer.from(text) }))),
    );
    await page.exposeFunction('received', async () => {
      await expect.poll(() => downloads.length).toBe(1);
      const download = downloads.pop();
      return { name: download.suggestedFilename(), text: readFileSync(await download.path(), 'utf8') };
    });
    page.on('pageerror', (error) => expect.soft(error).toBeUndefined());
    // Metro would have rewritten this address.
    await page.route('**/worker', (route) => route.fulfill({ path: join(directory, 'worker.js') }));
    await page.goto(server.origin);

    const png = [...PNG.sync.write(new PNG({ width: 40, height: 20 }))];
    for (const [index, { title, expected }] of casesOf(CONTRACTS).entries()) {
      const result = await page.evaluate((input) => window.runCase(...input).catch(String), [index, png]);
      expect.soft(result, title).toEqual(expected);
    }
  } finally {
    server.close();
    rmSync(directory, { recursive: true });
  }
});
