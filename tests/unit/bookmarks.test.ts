import { acceptLabel, inPageOrder, withLabel } from '@/domain/bookmarks';
import { pagesOf } from '@/domain/editPlan';

test('a label has 1 to 80 characters, counted after it is tidied', () => {
  expect(acceptLabel('  Cafe\u0301\n  <b>\u200b ')).toBe('Café <b>');
  expect(acceptLabel('x')).toBe('x');
  expect(acceptLabel('😀'.repeat(80))).toBe('😀'.repeat(80));
  expect(acceptLabel('e\u0301'.repeat(80))).toBe('é'.repeat(80));
  expect(() => acceptLabel('x'.repeat(81))).toThrow('Use at most 80 characters');
  expect(() => acceptLabel(' \u200b')).toThrow('Enter a name');
});

test('bookmarks are listed by where their pages are now, and an unchanged label is no edit', () => {
  const plan = {
    pages: pagesOf({ path: 'a.pdf', pageCount: 3 }).reverse(),
    bookmarks: [
      { id: 'a', pageId: '0', label: 'Cover', createdAt: 1 },
      { id: 'b', pageId: '2', label: 'Index', createdAt: 2 },
    ],
  };
  expect(inPageOrder(plan).map(({ bookmark, pageNumber }) => [bookmark.label, pageNumber])).toEqual([
    ['Index', 1],
    ['Cover', 3],
  ]);
  expect(withLabel(plan, 'a', ' Cover ')).toBe(plan);
});
