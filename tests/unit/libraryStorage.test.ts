import { MEGABYTE } from '@/domain/format';
import { ROOT_ID, TRASH_ID } from '@/domain/items';

import { quietTask, TestLibrary } from '../support/testLibrary';

let app;
beforeEach(async () => {
  app = await TestLibrary.open();
  await app.library.tidy();
});

describe('a full disk', () => {
  let scan, tax;
  beforeEach(async () => {
    scan = await app.document('scan.pdf');
    tax = await app.folder('Tax');
  });

  test.each([
    ['a new folder', () => app.folder('New')],
    ['an import', () => app.document('new.pdf')],
    ['a rename', () => app.library.rename(scan, 'new')],
    ['a new colour', () => app.library.recolor(tax, 'red')],
    ['a move', () => app.library.move([scan], tax.id)],
    ['a duplicate', () => app.library.duplicate(scan, quietTask())],
  ])('refuses %s with less than 10 MB free', async (_, write) => {
    app.files.fill(10 * MEGABYTE - 1);
    const { writes } = app.faults;
    await expect(write()).rejects.toThrow('Not enough storage');
    expect(app.faults.writes).toBe(writes);
  });

  test('a file needs its own size as well', async () => {
    app.files.fill(11 * MEGABYTE);
    await expect(app.document('big.pdf', new Uint8Array(MEGABYTE + 1))).rejects.toThrow('Not enough storage');
    await expect(app.document('big.pdf', new Uint8Array(MEGABYTE))).resolves.toMatchObject({
      name: 'big.pdf',
    });
  });

  test.each([
    ['deleting', () => app.library.move([tax], TRASH_ID), ['Tax', 'scan.pdf'], 1],
    ['restoring', () => app.library.restore([scan]), [], 1],
    ['purging', () => app.library.purge([scan]), [], 0],
    ['emptying Trash', () => app.library.emptyTrash(), [], 0],
  ])('%s works with 0 bytes free', async (_, change, trash, fileCount) => {
    await app.library.move([scan], TRASH_ID);
    app.files.fill();
    await change();
    expect(await app.trash()).toEqual(trash);
    expect(app.documentFiles()).toHaveLength(fileCount);
  });

  test('a Trash too large to log in one transaction is emptied all the same', async () => {
    const bytes = new Uint8Array(200_000);
    for (let index = 0; index < 300; index++) await app.document(`Tax/${index}.pdf`, bytes);
    await app.library.move([tax], TRASH_ID);
    app.files.fill();
    // Here the log takes 60 KB for each document removed.
    const { query, connection } = app.database;
    app.database.query = async (sql, values) => {
      const rows = await query(sql, values);
      if (sql.startsWith('DELETE FROM documents') && connection.getRowsModified() * 60_000 > app.files.free)
        throw new Error('database or disk is full');
      return rows;
    };
    await app.library.emptyTrash();
    expect(await app.trash()).toEqual([]);
    expect(app.documentFiles()).toEqual([scan.filePath]);
  });

  test('the app starts on it, and it can be freed a second time without a restart', async () => {
    const big = await app.document('big.pdf', new Uint8Array(20 * MEGABYTE));
    app.files.fill();
    await app.restart();
    for (const item of [big, scan]) {
      app.files.fill();
      await app.library.move([item], TRASH_ID);
      await app.library.emptyTrash();
    }
    expect(app.documentFiles()).toEqual([]);
  });
});

describe('starting', () => {
  const plant = async (sql) => {
    app.database.connection.exec(`PRAGMA foreign_keys = OFF; ${sql}`);
    await app.restart();
  };

  test('a database from a newer version is left untouched', async () => {
    await app.document('a.pdf');
    app.database.connection.exec('PRAGMA user_version = 999');
    const bytes = app.database.connection.export();
    await expect(app.start(bytes.slice())).rejects.toThrow('saved by a newer version of the app');
    expect(Buffer.from(app.database.connection.export()).equals(bytes)).toBe(true);
    expect(app.documentFiles()).toHaveLength(1);
  });

  test('a missing or unreadable database deletes no file', async () => {
    const { filePath } = await app.document('a.pdf');
    await expect(app.start(new Uint8Array(8192).fill(7))).rejects.toThrow('not a database');
    await app.start();
    expect(app.library.wasCreated).toBe(true);
    await app.restart();
    expect(app.documentFiles()).toEqual([filePath]);
  });

  test.each([
    ['a folder that is its own parent', 'A'],
    ['a cycle', 'C'],
    ['a missing parent', 'gone'],
  ])('%s hides nothing', async (_, parentName) => {
    await app.document('A/B/C/a.pdf');
    await plant(
      `UPDATE folders SET parent_id = ifnull((SELECT id FROM folders WHERE name = '${parentName}'), 'gone') WHERE name = 'A'`,
    );
    expect(await app.paths()).toEqual(['A/', 'A/B/', 'A/B/C/', 'A/B/C/a.pdf']);
  });

  test('what a lost folder held goes to the root, under free names', async () => {
    for (const path of ['a.pdf', 'Tax/b.pdf', 'Lost/a.pdf', 'Lost/Tax/c.pdf']) await app.document(path);
    await plant("DELETE FROM folders WHERE name = 'Lost'");
    expect(await app.paths()).toEqual([
      'Tax (2)/',
      'Tax (2)/c.pdf',
      'Tax/',
      'Tax/b.pdf',
      'a (2).pdf',
      'a.pdf',
    ]);
    expect(app.library.tree.node(ROOT_ID).totalDocuments).toBe(4);
  });

  test('the database itself refuses two equal names, at the root too', async () => {
    for (const path of ['a.pdf', 'b.pdf', 'A/c.pdf', 'B/c.pdf']) await app.document(path);
    for (const table of ['folders', 'documents']) {
      expect(() =>
        app.database.connection.exec(`UPDATE ${table} SET name_key = 'X' WHERE parent_id = '${ROOT_ID}'`),
      ).toThrow('UNIQUE');
    }
  });
});

describe.each([
  ['an error that passes', false],
  ['a crash', true],
])('%s at each write in turn leaves the state before or after', (_, crash) => {
  const deleted = async () => {
    const old = await app.document('Tax/2024/old.pdf');
    for (const path of ['Tax/2024/a.pdf', 'Tax/b.pdf', 'kept.pdf']) await app.document(path);
    const entries = [
      old,
      await app.folder('Tax'),
      await app.document('Bills/c.pdf'),
      await app.folder('Bills'),
    ];
    for (const entry of entries) await app.library.move([entry], TRASH_ID);
    return entries;
  };
  const scenarios = {
    async 'a move of 50 items'() {
      const items = [];
      for (let index = 0; index < 25; index++)
        items.push(await app.document(`Inbox/${index}.pdf`), await app.folder(`Inbox/${index}`));
      const { parentId } = await app.document('Tax/7.pdf');
      return () => app.library.move(items, parentId);
    },
    async 'an import'() {
      return () => app.document('a.pdf');
    },
    async 'a duplicate'() {
      for (const path of ['Tax/2024/a.pdf', 'Tax/2024/b.pdf', 'Tax/c.pdf']) await app.document(path);
      const tax = await app.folder('Tax');
      return () => app.library.duplicate(tax, quietTask());
    },
    async 'a purge'() {
      const entries = await deleted();
      return () => app.library.purge(entries);
    },
    async 'a restore of entries inside each other'() {
      const entries = await deleted();
      return () => app.library.restore(entries.slice(0, 3));
    },
  };
  const records = async () => ({ live: await app.paths(), trash: await app.paths(TRASH_ID) });

  test.each(Object.keys(scenarios))('%s', async (name) => {
    const change = await scenarios[name]();
    const before = await records();
    const saved = { bytes: app.database.connection.export(), files: new Map(app.files.contents) };
    const rewind = () => {
      app.files.contents = new Map(saved.files);
      return app.start(saved.bytes.slice());
    };
    await rewind();
    const firstWrite = app.faults.writes;
    await change();
    const writeCount = app.faults.writes - firstWrite;
    const after = await records();
    expect(after).not.toEqual(before);
    expect(writeCount).toBeGreaterThan(2);

    for (let nth = 1; nth <= writeCount; nth++) {
      await rewind();
      app.faults.failWrite(nth, { crash });
      const expected = await change().then(
        () => after,
        () => before,
      );
      expect(app.faults.fired).toBe(true);
      expect(await records()).toEqual(expected);

      await app.restart();
      expect(await records()).toEqual(expected);
      const documents = await app.database.query('SELECT file_path FROM documents ORDER BY 1');
      expect(app.documentFiles()).toEqual(documents.map((row) => row.file_path));
      expect(await app.database.query('SELECT * FROM loose_files')).toEqual([]);
    }
  });
});
