import { countOf, describeItems, formatDate, formatSize, MEGABYTE } from '@/domain/format';

test.each([
  [0, '0 B'],
  [999, '999 B'],
  [1000, '1 KB'],
  [1536, '2 KB'],
  [MEGABYTE - 1, '1 MB'],
  [1.25 * MEGABYTE, '1.3 MB'],
  [9.99 * MEGABYTE, '10 MB'],
  [200 * MEGABYTE, '200 MB'],
  [2048 * MEGABYTE, '2 GB'],
])('%d bytes read as %s', (bytes, text) => {
  expect(formatSize(bytes)).toBe(text);
});

test('a date is local, and has its year only when that is not the current one', () => {
  const now = new Date(2027, 0, 6).getTime();
  expect(formatDate(new Date(2027, 0, 1, 0, 5).getTime(), now)).toBe('1 Jan');
  expect(formatDate(new Date(2026, 11, 31, 23, 55).getTime(), now)).toBe('31 Dec 2026');
});

test('counts have separators and the right plural', () => {
  expect([0, 1, 999, 1200, 1234567].map((count) => countOf(count, 'page'))).toEqual([
    '0 pages',
    '1 page',
    '999 pages',
    '1,200 pages',
    '1,234,567 pages',
  ]);
});

test('one item is described by its name, several by their number', () => {
  expect(describeItems([{ name: 'Tax' }])).toBe('"Tax"');
  expect(describeItems([{ name: 'Tax' }, { name: 'a.pdf' }])).toBe('2 items');
});
