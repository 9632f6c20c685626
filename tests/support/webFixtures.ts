// Two small sites on this machine, served over TLS with a throwaway certificate, and a third without.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createServer as createPlainServer } from 'node:http';
import { createServer } from 'node:https';

import { PNG } from 'pngjs';

/** Each thing that must reach the PDF is a patch of its own colour. */
export const PATCHES = {
  'relative image': [255, 0, 0],
  'image from a second origin': [0, 255, 0],
  'lazy image': [0, 0, 255],
  'image loaded by an observer': [128, 0, 128],
  canvas: [255, 0, 255],
  srcset: [0, 255, 255],
  'background in a stylesheet': [255, 128, 0],
  'background in an import': [128, 255, 0],
  'rule added by script': [0, 128, 255],
  'sheet adopted by a shadow root': [255, 0, 128],
  'stylesheet from a second origin': [0, 128, 0],
  'shorthand with a variable': [128, 0, 0],
  'icon from a sprite file': [0, 0, 128],
  'rule for screens': [128, 128, 0],
};

const TITLE = 'Q1: <costs> / "income" | 50%?*';

const rgb = (name) => `rgb(${PATCHES[name]})`;

function png(name, side = 60) {
  const image = new PNG({ width: side, height: side });
  image.data.fill(Buffer.from([...PATCHES[name], 255]));
  return ['image/png', PNG.sync.write(image)];
}

const article = ({ second }) => `<!doctype html><html lang="en"><meta charset="utf-8">
<title>${TITLE.replace('<', '&lt;')}</title>
<link rel="stylesheet" href="../css/site.css" media="screen">
<link rel="stylesheet" href="${second}/other.css">
<style id="empty"></style>
<style>p { --ink: ${rgb('shorthand with a variable')} } .variable { background: var(--ink); background-size: cover }</style>
<header style="position: fixed; top: 0; right: 0">Pinned banner</header>
<h1>Static &lt;heading&gt;</h1><noscript>Scripts are off</noscript>
<img src="red.png"><img src="${second}/green.png"><img srcset="dense.png 2x"><canvas width="60" height="60"></canvas>
<svg width="60" height="60"><use href="../sprite.svg#square"/></svg>
${['sheet', 'import', 'script', 'other', 'variable', 'screen'].map((name) => `<p class="patch ${name}"></p>`).join('')}
<fancy-card>Slotted words</fancy-card><iframe src="frame.html"></iframe>
<input id="name"><input type="password" id="secret"><textarea></textarea>
<select><option>First option<option>Second option</select><p class="font">Own typeface</p><a href="next.html">Next</a>
<div style="height: 5000px"></div>
<img loading="lazy" src="lazy.png" width="60" height="60"><img id="late" width="60" height="60"><p>Last words</p>
<script>
  document.body.append('Built by script');
  empty.sheet.insertRule('.script { background: ${rgb('rule added by script')} }');
  Object.assign(document.querySelector('canvas').getContext('2d'), { fillStyle: '${rgb('canvas')}' }).fillRect(0, 0, 60, 60);
  new IntersectionObserver(([entry]) => entry.isIntersecting && (late.src = 'late.png')).observe(late);
  customElements.define('fancy-card', class extends HTMLElement {
    connectedCallback() {
      const sheet = new CSSStyleSheet();
      sheet.replaceSync('div { width: 60px; height: 60px; background: ${rgb('sheet adopted by a shadow root')} }');
      Object.assign(this.attachShadow({ mode: 'open' }), { innerHTML: '<div></div>Shadow words <slot></slot>', adoptedStyleSheets: [sheet] });
    }
  });
</script>`;

const SITE_CSS = `@import "parts/more.css" screen;
@font-face { font-family: Own; src: url(own.ttf) }
.font { font-family: Own } .patch { display: inline-block; width: 60px; height: 60px }
.sheet { background: url('orange.png') } :not(:defined) { display: none }
h1::after { content: " url(kept) </style>" }
@media screen { .screen { background: ${rgb('rule for screens')} } } @media print { h1 { display: none } }`;

const paragraphs = Array.from({ length: 120 }, (_, index) => `<p>Paragraph ${index + 1}.</p>`).join('');

function filesOf(origins) {
  const html = (text) => ['text/html', text];
  return {
    '/news/article.html': html(article(origins)),
    '/news/frame.html': html('<p>Framed words'),
    '/news/red.png': png('relative image'),
    '/news/dense.png': png('srcset', 120),
    '/news/lazy.png': png('lazy image'),
    '/news/late.png': png('image loaded by an observer'),
    '/green.png': png('image from a second origin'),
    '/css/site.css': ['text/css', SITE_CSS],
    '/css/orange.png': png('background in a stylesheet'),
    '/css/parts/more.css': ['text/css', '.import { background: url(lime.png) }'],
    '/css/parts/lime.png': png('background in an import'),
    '/css/own.ttf': [
      'font/ttf',
      readFileSync('node_modules/@expo-google-fonts/inter/900Black/Inter_900Black.ttf'),
    ],
    '/other.css': ['text/css', `.other { background: ${rgb('stylesheet from a second origin')} }`],
    '/sprite.svg': [
      'image/svg+xml',
      `<svg xmlns="http://www.w3.org/2000/svg"><symbol id="square"><rect width="60" height="60" fill="${rgb('icon from a sprite file')}"/></symbol></svg>`,
    ],
    '/latin.html': [
      'text/html; charset=windows-1252',
      Buffer.from(
        '<title>Caf\xe9</title><style>@page { size: A6 }</style><p>Cr\xe8me br\xfbl\xe9e, 5 \x80',
        'latin1',
      ),
    ],
    '/strict.html': html(
      `<!doctype html><meta http-equiv="Content-Security-Policy" content="connect-src 'none'; require-trusted-types-for 'script'">
       <link rel="stylesheet" href="css/site.css"><img src="news/red.png"><p class="patch import"></p>`,
    ),
    '/shell.html': html(
      `<!doctype html><body style="margin: 0; height: 100vh; overflow: hidden">
       <main style="position: fixed; inset: 0; overflow: auto">${paragraphs}</main>`,
    ),
    // The image is written by script, or Chromium would fetch it while looking ahead, before the guard has run.
    '/guarded.html': html(
      `<!doctype html><script>${origins.guard}</script>
       <script>document.write('<img src="${origins.plain}/green.png">')</script>
       <img id="secure" src="green.png"><input type="file"><script>document.title = eval('"ran"')</script>`,
    ),
  };
}

/** `guard` is the script that a WebView would run before the page's own. */
export async function serveWebFixtures(guard) {
  const command = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -days 1 -keyout - -out -';
  const pem = execFileSync('openssl', command.split(' '), { stdio: 'pipe' });
  const site = { guard, plainRequests: [] };
  const respond = (request, response) => {
    if (!request.socket.encrypted) site.plainRequests.push(request.url);
    const [type, body] = filesOf(site)[request.url] ?? ['text/plain', ''];
    response.writeHead(200, { 'content-type': type }).end(body);
  };
  const servers = {
    first: createServer({ key: pem, cert: pem }, respond),
    second: createServer({ key: pem, cert: pem }, respond),
    plain: createPlainServer(respond),
  };
  for (const [name, server] of Object.entries(servers)) {
    await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
    site[name] = `${name === 'plain' ? 'http' : 'https'}://127.0.0.1:${server.address().port}`;
  }
  site.close = (names = Object.keys(servers)) => {
    for (const name of names) servers[name].close().closeAllConnections();
  };
  return site;
}
