import { TRASH_ID } from '@/domain/items';
import { daysLeft, returnPath } from '@/domain/trash';

import { DAY, TestLibrary } from '../support/testLibrary';

// Tax/2024 holds a.pdf and old.pdf. First old.pdf is deleted, and a day later Tax.
let app, library, kept, old, tax;
beforeEach(async () => {
  app = await TestLibrary.open();
  ({ library } = app);
  kept = await app.document('Tax/2024/a.pdf');
  old = await app.document('Tax/2024/old.pdf');
  tax = await app.folder('Tax');
  await library.move([old], TRASH_ID);
  app.time += DAY;
  await library.move([tax], TRASH_ID);
});

test('a folder and its contents are one entry', async () => {
  expect(await app.trash()).toEqual(['Tax', 'old.pdf']);
  expect(await app.paths()).toEqual([]);
  await expect(library.restore([kept])).rejects.toThrow('"a.pdf" is not in Trash');
});

test('an entry knows where it came from and its days left', async () => {
  const entry = await library.document(old.id);
  expect(returnPath(library.tree, entry).map(({ name }) => name)).toEqual(['Tax', '2024']);
  expect([0, 1, 29.5, 31].map((days) => daysLeft(entry.deletedAt, entry.deletedAt + days * DAY))).toEqual([
    30, 29, 1, 0,
  ]);
});

test('a trashed name is free, and Trash can hold it twice', async () => {
  const again = await app.folder('Tax');
  expect(again.name).toBe('Tax');
  await library.move([again], TRASH_ID);
  expect(await app.trash()).toEqual(['Tax', 'Tax', 'old.pdf']);
});

test('restoring old.pdf alone brings back its path', async () => {
  await library.restore([old]);
  expect(await app.paths()).toEqual(['Tax/', 'Tax/2024/', 'Tax/2024/old.pdf']);
  expect(await app.paths(TRASH_ID)).toEqual(['Tax/', 'Tax/2024/', 'Tax/2024/a.pdf']);
});

test('restoring Tax beside a new Tax numbers it, and old.pdf stays in Trash', async () => {
  await app.folder('Tax');
  await library.restore([tax]);
  expect(await app.paths()).toEqual(['Tax (2)/', 'Tax (2)/2024/', 'Tax (2)/2024/a.pdf', 'Tax/']);
  expect(await app.trash()).toEqual(['old.pdf']);
});

test('restoring both puts old.pdf into the restored folder', async () => {
  await library.restore([old, tax]);
  expect(await app.paths()).toEqual(['Tax/', 'Tax/2024/', 'Tax/2024/a.pdf', 'Tax/2024/old.pdf']);
});

test('an entry follows its folder through a rename and a move', async () => {
  await library.restore([tax]);
  await library.rename(tax, 'Taxes');
  await library.move([tax], (await app.folder('Home')).id);
  await library.restore([old]);
  expect(await app.paths()).toContain('Home/Taxes/2024/old.pdf');
});

test('purging Tax leaves old.pdf restorable', async () => {
  await library.purge([tax]);
  expect(app.documentFiles()).toEqual([old.filePath]);
  await library.restore([old]);
  expect(await app.paths()).toEqual(['Tax/', 'Tax/2024/', 'Tax/2024/old.pdf']);
});

test('purging old.pdf leaves Tax restorable', async () => {
  await library.purge([old]);
  expect(app.documentFiles()).toEqual([kept.filePath]);
  await library.restore([tax]);
  expect(await app.paths()).toEqual(['Tax/', 'Tax/2024/', 'Tax/2024/a.pdf']);
});

test('what has been restored meanwhile is not purged', async () => {
  await library.restore([tax]);
  await expect(library.purge([old, tax])).rejects.toThrow('"Tax" is not in Trash');
  expect(app.documentFiles()).toHaveLength(2);
});

test('start-up purges each entry after its own 30 days, with its files and thumbnails', async () => {
  const live = await app.document('live.pdf');
  app.files.contents.set(kept.thumbnailPath, new Uint8Array(1));
  const afterDays = async (days) => {
    app.time += days * DAY;
    await app.restart();
    return app.trash();
  };
  expect(await afterDays(28.9)).toEqual(['Tax', 'old.pdf']);
  expect(await afterDays(0.2)).toEqual(['Tax']);
  expect(await afterDays(1)).toEqual([]);
  expect(app.documentFiles()).toEqual([live.filePath]);
  expect(await app.files.list('thumbnails')).toEqual([]);
});

test('emptying Trash leaves none of its names in the database file', async () => {
  await library.emptyTrash();
  expect(Buffer.from(app.database.connection.export()).includes('old.pdf')).toBe(false);
});
