// Builds src/engine into one HTML file that needs no network: generated/engine.html.
// Also bundles the scripts that Web to PDF injects, since Hermes keeps no source to inject: generated/webPage.json.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

import { build } from 'esbuild';

import { pdfjsPatches } from './pdfjs-patches.mjs';

const PDFJS = 'node_modules/pdfjs-dist';
// The script interpreter (quickjs) is left out: a PDF's scripts never run.
const DATA = { cmaps: /\.bcmap$/, standard_fonts: /\.(pfb|ttf)$/, wasm: /^(jbig2|openjpeg)\.wasm$/ };

async function bundle(entry) {
  const { outputFiles } = await build({
    entryPoints: [`src/engine/${entry}.ts`],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: ['safari16.4', 'chrome110'],
    define: { 'import.meta.url': '"about:blank"' },
    plugins: [pdfjsPatches],
  });
  // esbuild escapes "</script". A comment opener would also change how HTML reads the element.
  return outputFiles[0].text.replaceAll('<!--', '\\x3C!--');
}

const inert = (name, text) => `<script type="text/plain" id="${name}">${text}</script>`;

const workerNames = readdirSync('src/engine')
  .filter((name) => name.endsWith('.worker.ts'))
  .map((name) => name.replace(/\.ts$/, ''));
const [main, ...workers] = await Promise.all([
  bundle('main'),
  ...workerNames.map(async (name) => inert(name, await bundle(name))),
]);
const data = Object.entries(DATA).flatMap(([directory, pattern]) =>
  readdirSync(`${PDFJS}/${directory}`)
    .filter((name) => pattern.test(name))
    .map((name) => inert(name, readFileSync(`${PDFJS}/${directory}/${name}`, 'base64'))),
);

const policy = [
  "default-src 'none'",
  `script-src 'sha256-${createHash('sha256').update(main).digest('base64')}' 'wasm-unsafe-eval'`,
  'worker-src blob:',
  'img-src blob: data:',
  'font-src data:',
  "style-src 'unsafe-inline'",
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

const html = `<!doctype html>
<html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<title>PDF engine</title></head><body>
${[...workers, ...data].join('\n')}
<script>${main}</script>
</body></html>
`;

const [guard, capture] = await Promise.all([bundle('webPage/guard'), bundle('webPage/capture')]);

mkdirSync('generated', { recursive: true });
for (const [path, text] of [
  ['generated/engine.html', html],
  ['generated/webPage.json', JSON.stringify({ guard, capture })],
]) {
  // An untouched file keeps a running dev server from reloading.
  if (!existsSync(path) || readFileSync(path, 'utf8') !== text) writeFileSync(path, text);
}
