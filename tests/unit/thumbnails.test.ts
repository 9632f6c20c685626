import { Cancelled } from '@/domain/errors';
import { TRASH_ID } from '@/domain/items';
import { renderThumbnail } from '@/services/engine';
import { getLibrary } from '@/services/library';
import { thumbnailUri, watchThumbnail } from '@/services/thumbnails';

import { TestLibrary } from '../support/testLibrary';

jest.mock('@/services/engine', () => ({ renderThumbnail: jest.fn() }));
jest.mock('@/services/library', () => ({ getLibrary: jest.fn() }));
jest.mock('@/platform/images', () => ({}));

let home;
/** The drawings that the engine has been asked for. */
let drawings;
const settle = () => new Promise((resolve) => setImmediate(resolve));
const show = (item) => watchThumbnail(item, () => undefined);

async function finish(index) {
  await settle();
  drawings[index].finish();
  await settle();
}

async function purge(item) {
  await home.library.move([item], TRASH_ID);
  await home.library.emptyTrash();
}

beforeEach(async () => {
  home = await TestLibrary.open();
  getLibrary.mockReturnValue(home.library);
  drawings = [];
  renderThumbnail.mockImplementation(
    (path, _longSide, signal) =>
      new Promise((resolve, reject) => {
        drawings.push({ path, finish: () => resolve(Uint8Array.of(1, 2, 3)) });
        signal.addEventListener('abort', () => reject(new Cancelled()));
      }),
  );
});

test('a thumbnail is drawn once for all who watch it, stored, and then known at once', async () => {
  const item = await home.document('a.pdf');
  const watchers = [jest.fn(), jest.fn()];
  for (const watcher of watchers) watchThumbnail(item, watcher);
  await finish(0);
  show(item);
  await settle();
  expect(drawings).toHaveLength(1);
  for (const watcher of watchers) expect(watcher).toHaveBeenCalledTimes(1);
  expect(thumbnailUri(item.thumbnailPath)).toBe(`memory:///${item.thumbnailPath}`);
});

test('two are drawn at a time, a stored one does not wait, and what scrolled away is not drawn', async () => {
  const items = [];
  for (const name of 'abcde') items.push(await home.document(`${name}.pdf`));
  home.files.contents.set(items[4].thumbnailPath, Uint8Array.of(1));
  const hide = items.map(show);
  await settle();
  expect(drawings).toHaveLength(2);
  expect(thumbnailUri(items[4].thumbnailPath)).toBeDefined();
  hide[2]();
  hide[0]();
  await finish(1);
  await finish(2);
  expect(drawings.map(({ path }) => path)).toEqual([0, 1, 3].map((index) => items[index].filePath));
  expect(await home.files.list('thumbnails')).toHaveLength(3);
});

test('one that scrolls away and straight back is still drawn', async () => {
  const item = await home.document('a.pdf');
  const hide = show(item);
  await settle();
  hide();
  show(item);
  await finish(1);
  expect(thumbnailUri(item.thumbnailPath)).toBeDefined();
});

test('none is left for a document purged while it is drawn or written', async () => {
  const [early, late] = [await home.document('a.pdf'), await home.document('b.pdf')];
  show(early);
  await settle();
  await purge(early);
  await finish(0);
  const create = home.files.create.bind(home.files);
  home.files.create = (path) => purge(late).then(() => create(path));
  show(late);
  await finish(1);
  expect(await home.paths(TRASH_ID)).toEqual([]);
  expect(await home.files.list('thumbnails')).toEqual([]);
});
