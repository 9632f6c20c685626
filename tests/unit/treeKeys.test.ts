import { ROOT_ID } from '@/domain/items';
import { treeKeyEffect, typeAheadMatch } from '@/domain/treeKeys';

import { TestLibrary } from '../support/testLibrary';

const id = { Library: ROOT_ID };
let rows;

// The rows are Library, Bank, École, Tax, 2023, 2024 and Travel. Bank is closed.
beforeAll(async () => {
  const storage = await TestLibrary.open();
  for (const path of ['Bank', 'Bank/Old', 'École', 'Tax', 'Tax/2023', 'Tax/2024', 'Travel']) {
    const folder = await storage.folder(path);
    id[folder.name] = folder.id;
  }
  const { tree } = storage.library;
  const openIds = new Set([ROOT_ID, id.Tax]);
  rows = { tree, openIds, ids: tree.subtreeIds(ROOT_ID, (folderId) => openIds.has(folderId)) };
});

test.each([
  ['ArrowDown', 'Bank', 'École'],
  ['ArrowDown', 'Travel', 'Travel'],
  ['ArrowUp', 'Travel', '2024'],
  ['ArrowUp', 'Library', 'Library'],
  ['Home', 'Tax', 'Library'],
  ['End', 'Tax', 'Travel'],
  ['ArrowRight', 'Tax', '2023'],
  ['ArrowRight', 'Travel', 'Travel'],
  ['ArrowLeft', '2024', 'Tax'],
  ['ArrowLeft', 'Bank', 'Library'],
])('%s on %s goes to %s', (key, from, to) => {
  expect(treeKeyEffect(rows, id[from], key)).toEqual({ focus: id[to] });
});

test('arrows open and close, a star opens the siblings, and other keys are left alone', () => {
  expect(treeKeyEffect(rows, id.Bank, 'ArrowRight')).toEqual({ open: [id.Bank] });
  expect(treeKeyEffect(rows, id.Tax, 'ArrowLeft')).toEqual({ close: id.Tax });
  expect(treeKeyEffect(rows, id.Tax, '*')).toEqual({ open: [id.Bank, id.École, id.Tax, id.Travel] });
  expect(treeKeyEffect(rows, id.Tax, 'F2')).toBeUndefined();
});

test.each([
  ['t', 'Tax', 'Travel'],
  ['tt', 'Travel', 'Tax'],
  ['ta', 'Tax', 'Tax'],
  ['E', 'Tax', 'École'],
  ['l', 'Tax', 'Library'],
  ['2024', '2023', '2024'],
  ['old', 'Bank', 'nothing'],
])('typing "%s" on %s finds %s', (typed, from, to) => {
  expect(typeAheadMatch(rows, id[from], typed)).toBe(id[to]);
});
