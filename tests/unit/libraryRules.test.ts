import { Cancelled, Refusal } from '@/domain/errors';
import { ROOT_ID, TRASH_ID } from '@/domain/items';
import { moveJudge } from '@/domain/moves';

import { quietTask, TestLibrary } from '../support/testLibrary';

let app, library;
beforeEach(async () => {
  app = await TestLibrary.open();
  ({ library } = app);
});

const TOO_DEEP = 'Folders can be nested at most 100 deep';
const chain = (depth) => 'd/'.repeat(depth);
const namesGiven = (relocations) => relocations.map(({ to }) => to.name);

async function expectRefusal(attempt, message) {
  const everything = async () => [await app.paths(), await app.paths(TRASH_ID), app.documentFiles()];
  const before = await everything();
  const error = await attempt().catch((thrown) => thrown);
  expect(error).toBeInstanceOf(Refusal);
  expect(error.message).toBe(message);
  expect(await everything()).toEqual(before);
}

describe('moving', () => {
  test('a folder cannot go into itself or a descendant, and then nothing that is with it goes', async () => {
    const [scan, tax, deep] = [
      await app.document('scan.pdf'),
      await app.folder('Tax'),
      await app.folder('Tax/2024/Q1'),
    ];
    await expectRefusal(() => library.move([scan, tax], tax.id), 'Can\'t move "Tax" into itself');
    await expectRefusal(() => library.move([scan, tax], deep.id), 'Can\'t move "Tax" into its own subfolder');
  });

  test('of two crossing moves made at once, the second is refused', async () => {
    const [a, b] = [await app.folder('A'), await app.folder('B')];
    const outcomes = await Promise.allSettled([library.move([a], b.id), library.move([b], a.id)]);
    expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
    expect(await app.paths()).toEqual(['B/', 'B/A/']);
  });

  test('nothing goes when one item or the target has been deleted meanwhile', async () => {
    const [a, b, tax] = [await app.document('a.pdf'), await app.document('b.pdf'), await app.folder('Tax')];
    await library.move([b], TRASH_ID);
    await expectRefusal(() => library.move([a, b], tax.id), '"b.pdf" is in Trash');
    await library.emptyTrash();
    await expectRefusal(() => library.move([a, b], tax.id), '"b.pdf" no longer exists');
    await library.move([tax], TRASH_ID);
    await expectRefusal(() => library.move([a], tax.id), '"Tax" is in Trash');
  });

  test('folders of one name are numbered and never merged', async () => {
    await app.document('Tax/a.pdf');
    await app.document('Old/tax/a.pdf');
    await library.move([await app.folder('Old/tax')], ROOT_ID);
    expect(await app.paths()).toEqual(['Old/', 'Tax/', 'Tax/a.pdf', 'tax (2)/', 'tax (2)/a.pdf']);
  });

  test('items moved together are numbered among themselves, and a free name is kept', async () => {
    await app.document('a.pdf');
    const movers = [
      await app.document('X/a.pdf'),
      await app.document('Y/A.pdf'),
      await app.document('Y/a (2).pdf'),
    ];
    expect(namesGiven(await library.move(movers, ROOT_ID))).toEqual(['a (3).pdf', 'A (4).pdf', 'a (2).pdf']);
  });

  test('a selected folder carries its selected descendants', async () => {
    const selection = [
      await app.document('Tax/2024/a.pdf'),
      await app.folder('Tax/2024'),
      await app.folder('Tax'),
    ];
    await library.move(selection, (await app.folder('Old')).id);
    expect(await app.paths()).toEqual(['Old/', 'Old/Tax/', 'Old/Tax/2024/', 'Old/Tax/2024/a.pdf']);
    expect(library.tree.node((await app.folder('Old')).id).totalDocuments).toBe(1);
  });

  test('a move to the current parent changes nothing', async () => {
    const scan = await app.document('Tax/a.pdf');
    expect(moveJudge(library.tree, [scan])(scan.parentId)).toEqual({ outcome: 'unchanged' });
    expect(await library.move([scan], scan.parentId)).toEqual([]);
  });
});

describe('depth', () => {
  test('folders nest 100 deep, and the last holds documents only', async () => {
    const deepest = await app.folder(chain(100));
    await library.move([await app.document('a.pdf')], deepest.id);
    await expectRefusal(() => library.createFolder(deepest.id, 'more', 'red'), TOO_DEEP);
    await app.restart();
    expect(await app.paths()).toContain(`${chain(100)}a.pdf`);
  });

  test('a move counts the levels that the folder brings along', async () => {
    await app.folder('Tax/2024');
    const [tax, tooDeep] = [await app.folder('Tax'), await app.folder(chain(99))];
    await expectRefusal(() => library.move([tax], tooDeep.id), TOO_DEEP);
    await library.move([tax], tooDeep.parentId);
    expect(await app.paths()).toContain(`${chain(98)}Tax/2024/`);
  });

  test('an undo may not pass the limit, and a restore stops short of it', async () => {
    const last = await app.folder(`${chain(99)}last`);
    const moved = await library.move([last], ROOT_ID);
    await app.folder('last/inner');
    await expectRefusal(() => library.undo(moved), TOO_DEEP);

    const year = await app.folder('Tax/2024');
    await library.move([year], TRASH_ID);
    await library.move([await app.folder('Tax')], last.parentId);
    await library.restore([year]);
    expect(await app.paths()).toContain(`${chain(99)}2024/`);
  });
});

describe('undo', () => {
  test.each([
    ['a move that gave a number', (item) => library.move([item], ROOT_ID)],
    ['a rename', (item) => library.rename(item, 'b')],
    ['a change of case', (item) => library.rename(item, 'A')],
    ['a delete', (item) => library.move([item], TRASH_ID)],
  ])('of %s restores place and name', async (_, change) => {
    await app.document('a.pdf');
    const scan = await app.document('Tax/a.pdf');
    const done = await change(scan);
    expect(await library.document(scan.id)).not.toEqual(scan);
    await library.undo(done);
    expect(await library.document(scan.id)).toEqual(scan);
  });

  test('is refused whole when one old name has been taken', async () => {
    const done = await library.move(
      [await app.document('Tax/a.pdf'), await app.document('Tax/b.pdf')],
      ROOT_ID,
    );
    await app.document('Tax/B.pdf');
    await expectRefusal(() => library.undo(done), '"B.pdf" already exists in "Tax"');
  });

  test('is refused when the item has changed since', async () => {
    const scan = await app.document('Tax/a.pdf');
    const done = await library.move([scan], ROOT_ID);
    await library.rename(scan, 'b');
    await expectRefusal(() => library.undo(done), '"b.pdf" has been moved or renamed since');
    await library.move([scan], TRASH_ID);
    await expectRefusal(() => library.undo(done), '"b.pdf" is in Trash');
    await library.emptyTrash();
    await expectRefusal(() => library.undo(done), '"a.pdf" was deleted forever');
  });

  test('is refused when the old folder has been deleted', async () => {
    const done = await library.move([await app.document('Tax/a.pdf')], ROOT_ID);
    await library.move([await app.folder('Tax')], TRASH_ID);
    await expectRefusal(() => library.undo(done), 'the folder that held "a.pdf" has been deleted');
  });

  test('is refused when the old folder is now inside the moved one', async () => {
    const inner = await app.folder('Outer/Inner');
    const done = await library.move([inner], ROOT_ID);
    await library.move([await app.folder('Outer')], inner.id);
    await expectRefusal(() => library.undo(done), '"Inner" would end up inside itself');
  });

  test('is refused for two folders that form a cycle only together', async () => {
    const [a, b] = [await app.folder('P/A'), await app.folder('Q/B')];
    const done = await library.move([a, b], ROOT_ID);
    await library.move([await app.folder('P')], b.id);
    await library.move([await app.folder('Q')], a.id);
    await expectRefusal(() => library.undo(done), '"A" would end up inside itself');
    await library.undo(done.slice(0, 1));
    expect(await app.paths()).toEqual(['B/', 'B/P/', 'B/P/A/', 'B/P/A/Q/']);
  });
});

describe('duplicating', () => {
  let tax;
  beforeEach(async () => {
    await app.document('Tax/2024/a.pdf');
    await app.document('Tax/b.png');
    await app.folder('Tax/Empty');
    tax = await app.folder('Tax');
  });

  test('a copy has the same structure and files of its own', async () => {
    const copy = await library.duplicate(tax, quietTask());
    await library.move([tax], TRASH_ID);
    await library.emptyTrash();
    expect(copy.name).toBe('Tax (2)');
    expect(await app.paths(copy.id)).toEqual(['2024/', '2024/a.pdf', 'Empty/', 'b.png']);
    const [image] = await library.documentsIn([copy.id]);
    expect(Buffer.from(app.files.bytesOf(image.filePath)).toString()).toBe('Tax/b.png');
  });

  test('cancelling half way leaves no copy and no file', async () => {
    const before = [await app.paths(), app.documentFiles()];
    const control = new AbortController();
    const task = { signal: control.signal, report: (fraction) => fraction > 0 && control.abort() };
    await expect(library.duplicate(tax, task)).rejects.toBeInstanceOf(Cancelled);
    expect([await app.paths(), app.documentFiles()]).toEqual(before);
  });

  test('a disk that fills half way leaves no copy and no file', async () => {
    const task = { ...quietTask(), report: (fraction) => fraction > 0 && app.files.fill() };
    await expectRefusal(() => library.duplicate(tax, task), 'Not enough storage');
  });

  test('an original that goes meanwhile is named', async () => {
    const scan = await app.document('scan.pdf');
    const task = { ...quietTask(), report: () => app.files.contents.delete(scan.filePath) };
    await expect(library.duplicate(scan, task)).rejects.toThrow(
      '"scan.pdf" was changed or deleted before it could be copied',
    );
  });
});
