// Builds src/engine into one HTML file that needs no network: generated/engine.html.
// Also bundles the scripts that Web to PDF injects, since Hermes keeps no source to inject: generated/webPage.json.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

import { build } from 'esbuild';

const PDFJS = 'node_modules/pdfjs-dist';
// The script interpreter (quickjs) is left out: a PDF's scripts never run.
const DATA = { cmaps: /\.bcmap$/, standard_fonts: /\.(pfb|ttf)$/, wasm: /^(jbig2|openjpeg)\.wasm$/ };

// To find any page, PDF.js reads every page of a flat page tree, and those may be spread over the whole file.
// Where a long list has one entry for each page that it counts, go straight to the entry.
const PAGE_LIST_WALK = 'for (let last = kids.length - 1; last >= 0; last--) {\n        const lastKid';
const PAGE_LIST_SHORTCUT = `if (count === kids.length && count > 64) {
  const kid = kids[pageIndex - currentPageIndex];
  const entry = kid instanceof Ref ? await xref.fetchAsync(kid) : null;
  if (entry instanceof Dict && !entry.has("Kids")) return [entry, kid];
}`;

const pageListShortcut = {
  name: 'page-list-shortcut',
  setup(bundler) {
    bundler.onLoad({ filter: /pdf\.worker\.mjs$/ }, ({ path }) => {
      const parts = readFileSync(path, 'utf8').split(PAGE_LIST_WALK);
      if (parts.length !== 2) throw new Error('PDF.js has changed getPageDict: revise PAGE_LIST_SHORTCUT.');
      return { contents: parts.join(PAGE_LIST_SHORTCUT + PAGE_LIST_WALK) };
    });
  },
};

async function bundle(entry) {
  const { outputFiles } = await build({
    entryPoints: [`src/engine/${entry}.ts`],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: ['safari16.4', 'chrome110'],
    define: { 'import.meta.url': '"about:blank"' },
    plugins: [pageListShortcut],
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
