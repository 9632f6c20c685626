import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect } from '@playwright/test';

import { FOLDER_COLORS, ROOT_ID } from '@/domain/items';
import { livePlacement } from '@/domain/placement';

import { makePdf } from './pdfFixtures';
import { TestLibrary } from './testLibrary';

/** Every seeded document shares these two files, so deleting one forever takes the others' bytes too. */
const SHARED = { filePath: 'documents/seed.pdf', thumbnailPath: 'thumbnails/seed.jpg' };
const BATCH = 5000;

/** Builds a database with the app's own code. `folderIds` maps paths such as "Tax/2024" to ids. */
async function buildDatabase(paths, now, sizeBytes) {
  const folderIds = new Map([['', ROOT_ID]]);
  const [folders, documents] = [[], []];
  const folderAt = (parts) => {
    const path = parts.join('/');
    if (!folderIds.has(path)) {
      const parentId = folderAt(parts.slice(0, -1));
      const color = FOLDER_COLORS[folders.length % FOLDER_COLORS.length];
      folders.push({ id: randomUUID(), parentId, name: parts.at(-1), color });
      folderIds.set(path, folders.at(-1).id);
    }
    return folderIds.get(path);
  };
  for (const path of paths) {
    const parts = path.split('/');
    const name = parts.pop();
    const parentId = folderAt(parts);
    if (!name) continue;
    documents.push({
      ...livePlacement(parentId, name),
      ...SHARED,
      id: randomUUID(),
      kind: 'pdf',
      sizeBytes,
      basePath: null,
      pageCount: 1,
      isProtected: false,
      source: 'import',
      sourceUrl: null,
      createdAt: now,
      updatedAt: now,
    });
  }

  const seed = await TestLibrary.open();
  seed.time = now;
  await seed.library.change(async (transaction) => {
    await transaction.addFolders(folders);
    for (let start = 0; start < documents.length; start += BATCH)
      await transaction.addDocuments(documents.slice(start, start + BATCH));
  });
  const bytes = seed.database.connection.export();
  seed.database.connection.close();
  return { bytes, folderIds };
}

/** Runs in a page of the app's origin while the app is closed. */
async function install(input, { filePath, thumbnailPath, view }) {
  const [database, pdf] = input.files;
  const root = await navigator.storage.getDirectory();
  const write = async (handle, parts) => new Blob(parts).stream().pipeTo(await handle.createWritable());
  const store = async (path, blob) => {
    const [directory, name] = path.split('/');
    const parent = await root.getDirectoryHandle(directory, { create: true });
    await write(await parent.getFileHandle(name, { create: true }), [blob]);
  };

  // expo-sqlite keeps a pool of files, each with a header that names the path whose data follows.
  for await (const handle of (await root.getDirectoryHandle('expo-sqlite')).values()) {
    const header = await (await handle.getFile()).slice(0, 4096).arrayBuffer();
    const [path] = new TextDecoder().decode(header).split('\0');
    if (path) await write(handle, path.endsWith('library.db') ? [header, database] : [header]);
  }

  const canvas = new OffscreenCanvas(226, 320);
  const pen = canvas.getContext('2d');
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.fillStyle = 'silver';
  for (let y = 32; y < 290; y += 16) pen.fillRect(24, y, 178, 5);
  await store(thumbnailPath, await canvas.convertToBlob({ type: 'image/jpeg' }));
  await store(filePath, pdf);
  for (const [field, value] of Object.entries(view))
    localStorage.setItem(`library.${field}`, JSON.stringify(value));
}

/**
 * Replaces the library of a started app, and restarts it. "Tax/2024/" is a folder and "Tax/2024/a.pdf" a
 * document. `open` lists the folders that start open, or is 'all'; `current` is the folder to start in.
 */
export async function seedLibrary(app, paths, { open = [], current = '', now = Date.now() } = {}) {
  const { page, origin } = app;
  const pdf = await makePdf(1);
  const { bytes, folderIds } = await buildDatabase(paths, now, pdf.length);
  const idOf = (path) => {
    const id = folderIds.get(path.replace(/\/$/, ''));
    if (!id) throw new Error(`No seeded folder is at "${path}"`);
    return id;
  };
  const view = {
    currentFolderId: idOf(current),
    openFolderIds: open === 'all' ? [...folderIds.values()] : [ROOT_ID, ...open.map(idOf)],
  };

  // A file input hands a large database to the page without passing it through the test's connection.
  const directory = await mkdtemp(join(tmpdir(), 'seed-'));
  try {
    const inputs = [join(directory, 'library.db'), join(directory, 'seed.pdf')];
    await Promise.all([writeFile(inputs[0], bytes), writeFile(inputs[1], pdf)]);
    const body = '<link rel="icon" href="data:,"><input type="file" multiple>';
    await page.route(`${origin}/seed`, (route) => route.fulfill({ contentType: 'text/html', body }), {
      times: 1,
    });
    await page.goto(`${origin}/seed`);
    const input = page.locator('input');
    await input.setInputFiles(inputs);
    // The closed app's worker lets go of the database a moment after its page has gone.
    await expect(() => input.evaluate(install, { ...SHARED, view })).toPass({ timeout: 60_000 });
  } finally {
    await rm(directory, { recursive: true });
  }
  await app.start();
}
