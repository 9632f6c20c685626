import { ROOT_ID, TRASH_ID } from '@/domain/items';
import { SORT_FIELDS } from '@/domain/sorting';
import { documentIndexIn, readListing } from '@/services/library/listing';
import { replacePageRecords } from '@/services/library/pageRecords';

import { quietTask, TestLibrary } from '../support/testLibrary';

const BY_NAME = { field: 'name', descending: false };
const ORDERS = SORT_FIELDS.flatMap((field) => [false, true].map((descending) => ({ field, descending })));

let app;

async function shown(folderId, filter, order = BY_NAME) {
  const { folders, documents } = await readListing(app.library, { folderId, filter, order });
  return [...folders, ...documents].map(({ name }) => name);
}

/** Adds "scan 0.pdf" and so on, with many equal dates and sizes. */
async function addScans(path, count) {
  const first = await app.document(`${path}/scan 0.pdf`);
  const others = Array.from({ length: count - 1 }, (_, index) => ({
    ...first,
    id: `${path}/${index}`,
    name: `scan ${index + 1}.pdf`,
    sizeBytes: 1 + (index % 7),
    updatedAt: index % 5,
  }));
  await app.library.change((transaction) => transaction.addDocuments(others));
}

// The filter takes another way through the database once its scope holds 2,000 documents.
describe.each([
  ['small', 30],
  ['large', 2100],
])('in a %s library', (_, scanCount) => {
  let home;
  beforeAll(async () => {
    app = await TestLibrary.open();
    await addScans('Home/Pile', scanCount);
    await addScans('Home/Pile 2', 10);
    const names = ['Résumé.pdf', '100%.pdf', '1000.pdf', 'a_b.pdf', 'axb.pdf', 'Łódź 😀.png', "it's.pdf"];
    for (const name of names) await app.document(`Home/Deep/${name}`);
    await app.document('Work/resume 2.pdf');
    await app.folder('Home/RESUMES');
    await app.document('Home/Old resumes/Inner resumes/resume 3.pdf');
    await app.library.move(
      [await app.folder('Home/Old resumes'), await app.document('Home/resume 4.pdf')],
      TRASH_ID,
    );
    home = await app.folder('Home');
  });

  test('the filter searches the folder and everything under it, but nothing in Trash', async () => {
    expect(await shown(home.id, 'resume')).toEqual(['RESUMES', 'Résumé.pdf']);
    expect(await shown(ROOT_ID, 'resume')).toEqual(['RESUMES', 'Résumé.pdf', 'resume 2.pdf']);
    expect(await shown(home.id, 'home')).toEqual([]);
  });

  test('in Trash it searches the entries', async () => {
    expect(await shown(TRASH_ID, 'resume')).toEqual(['Old resumes', 'resume 4.pdf']);
  });

  test.each([
    [' RÉSUMÉ. ', 'Résumé.pdf'],
    ['re\u0301sume\u0301.', 'Résumé.pdf'],
    ['lodz', 'Łódź 😀.png'],
    ['😀', 'Łódź 😀.png'],
    ['%', '100%.pdf'],
    ['a_b', 'a_b.pdf'],
    ['it’s', "it's.pdf"],
  ])('"%s" finds only %s', async (filter, name) => {
    expect(await shown(home.id, filter)).toEqual([name]);
  });

  test.each(ORDERS)('windows join up when sorted by %o', async (order) => {
    const pile = await app.folder('Home/Pile');
    const measure = {
      name: ({ name }) => parseInt(name.slice('scan '.length)),
      date: ({ updatedAt }) => updatedAt,
      size: ({ sizeBytes }) => sizeBytes,
    }[order.field];
    const size = Math.ceil(scanCount / 7);
    for (const [folderId, filter, count] of [
      [pile.id, '', scanCount],
      [home.id, 'scan', scanCount + 10],
      [ROOT_ID, 'scan', scanCount + 10],
    ]) {
      const joined = [];
      for (let first = 0; first < count + size; first += size)
        joined.push(...(await readListing(app.library, { folderId, filter, order }, first, size)).documents);
      expect([joined.length, new Set(joined.map(({ id }) => id)).size]).toEqual([count, count]);
      const measures = joined.map(measure);
      expect(measures).toEqual([...measures].sort((a, b) => (order.descending ? b - a : a - b)));
    }
  });

  test.each(ORDERS)('a document is found at its place when sorted by %o', async (order) => {
    const query = { folderId: (await app.folder('Home/Pile')).id, filter: '', order };
    const { documents } = await readListing(app.library, query);
    for (const index of [0, 1, 17, scanCount - 1])
      expect(await documentIndexIn(app.library, query, documents[index].id)).toBe(index);
    expect(await documentIndexIn(app.library, { folderId: home.id, order }, documents[0].id)).toBeUndefined();
  });
});

test("a folder's record is replaced when its documents change, and only then", async () => {
  app = await TestLibrary.open();
  const { library } = app;
  const [scan, inner] = [await app.document('Tax/scan.pdf'), await app.folder('Tax/2024')];
  const other = await app.folder('Other');
  const replaces = async (change, folderId = scan.parentId) => {
    const before = library.tree.node(folderId).folder;
    await change();
    return library.tree.node(folderId).folder !== before;
  };
  expect(await replaces(() => app.document('Tax/2024/bill.pdf'))).toBe(false);
  expect(await replaces(() => library.move([inner], other.id))).toBe(false);
  for (const change of [
    () => library.rename(scan, 'bill'),
    () => library.change((transaction) => transaction.replaceFiles(scan, scan)),
    () => library.duplicate(scan, quietTask()),
    () => library.move([scan], TRASH_ID),
    () => library.restore([scan]),
  ])
    expect(await replaces(change)).toBe(true);
  expect(await replaces(() => library.move([scan], TRASH_ID), TRASH_ID)).toBe(true);
  expect(await replaces(() => library.emptyTrash(), TRASH_ID)).toBe(true);
});

test('folders sort in natural order, by date, and by the size of all that they hold', async () => {
  app = await TestLibrary.open();
  for (const [path, size] of [
    ['Box 10/a.pdf', 2],
    ['box 9/Inner/a.pdf', 3],
    ['Äpfel/a.pdf', 1],
  ]) {
    await app.document(path, new Uint8Array(size));
    app.time++;
  }
  expect(await shown(ROOT_ID, '')).toEqual(['Äpfel', 'box 9', 'Box 10']);
  expect(await shown(ROOT_ID, '', { field: 'date', descending: false })).toEqual([
    'Box 10',
    'box 9',
    'Äpfel',
  ]);
  expect(await shown(ROOT_ID, '', { field: 'size', descending: true })).toEqual(['box 9', 'Box 10', 'Äpfel']);
});

describe('query plans', () => {
  let pile;
  beforeAll(async () => {
    app = await TestLibrary.open();
    await addScans('Pile', 3000);
    pile = await app.folder('Pile');
  });

  /** The steps of the statements run by `work` that read a whole table or index, or sort. `documents_by_deletion` holds only Trash. */
  async function costlySteps(work) {
    const { query } = app.database;
    const spy = jest.spyOn(app.database, 'query');
    await work();
    const statements = [...spy.mock.calls];
    spy.mockRestore();
    expect(statements.length).toBeGreaterThan(0);
    const steps = [];
    for (const [sql, values] of statements) {
      for (const { detail } of await query(`EXPLAIN QUERY PLAN ${sql}`, values))
        if (
          /^SCAN (folders|documents|annotations|bookmarks|loose_files)|image_path>|TEMP B-TREE|AUTOMATIC/.test(
            detail,
          ) &&
          !detail.includes('documents_by_deletion')
        )
          steps.push(`${detail}: ${sql}`);
    }
    return steps;
  }

  test('no everyday change scans a table', async () => {
    const { library } = app;
    const changes = async () => {
      const scan = await app.document('Inbox/scan 5.pdf');
      const inbox = await app.folder('Inbox');
      const placed = { id: '', pageId: '0', createdAt: 0 };
      const records = {
        annotations: [{ ...placed, type: 'signature', color: '#000000', imagePath: 'signatures/a.png' }],
        bookmarks: [{ ...placed, label: 'Start' }],
      };
      await library.change((transaction) => replacePageRecords(transaction, scan.id, records));
      await library.duplicate(scan, quietTask());
      await library.undo(await library.move([scan, await app.folder('Other')], pile.id));
      await library.rename(scan, 'bill');
      await library.rename(inbox, 'In');
      await library.recolor(inbox, 'red');
      await library.duplicate(inbox, quietTask());
      await library.move([scan], TRASH_ID);
      await library.move([inbox], TRASH_ID);
      await library.restore([scan, inbox]);
      await library.move([inbox], TRASH_ID);
      await library.emptyTrash();
    };
    expect(await costlySteps(changes)).toEqual([]);
  });

  test.each(ORDERS)('a folder, Trash and a large filter are read in index order by %o', async (order) => {
    const list = (folderId, filter) => () => readListing(app.library, { folderId, filter, order }, 0, 60);
    expect(await costlySteps(list(pile.id, ''))).toEqual([]);
    expect(
      await costlySteps(() => documentIndexIn(app.library, { folderId: pile.id, order }, 'Pile/9')),
    ).toEqual([]);
    expect(await costlySteps(list(TRASH_ID, ''))).toEqual([]);
    // A filter has to look at names until its window is full, and does so in an index that holds them.
    for (const folderId of [ROOT_ID, pile.id]) {
      expect(await costlySteps(list(folderId, 'scan'))).toEqual([
        expect.stringMatching(`^SCAN documents USING INDEX search_by_${order.field}:`),
      ]);
    }
  });
});
