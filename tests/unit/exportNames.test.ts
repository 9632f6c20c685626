import * as fc from 'fast-check';

import { portableName, withPortableNames } from '@/domain/exportNames';
import { nameKey } from '@/domain/nameKeys';

test.each([
  ['Café 税 (2).pdf', 'pdf', 'Café 税 (2).pdf'],
  ['2024/25: "final"?.pdf', 'pdf', '2024_25_ _final__.pdf'],
  ['..', 'folder', '_'],
  ['...pdf', 'pdf', '_.pdf'],
  ['../..\\x', 'folder', '__.._x'],
  ['.hidden.png', 'image', '_hidden.png'],
  ['Acme Inc.', 'folder', 'Acme Inc_'],
  ['con.pdf', 'pdf', '_con.pdf'],
  ['LPT1.old.pdf', 'pdf', '_LPT1.old.pdf'],
  ['Contracts', 'folder', 'Contracts'],
  [`${'a'.repeat(146)}.pdf`, 'pdf', `${'a'.repeat(146)}.pdf`],
  [`${'税'.repeat(146)}.pdf`, 'pdf', `${'税'.repeat(75)}.pdf`],
  ['👨‍👩‍👧'.repeat(20), 'folder', '👨‍👩‍👧'.repeat(12)],
])('%j is exported as a valid name', (name, kind, portable) =>
  expect(portableName(name, kind)).toBe(portable),
);

test('a name that needs no change is kept, and folders and files do not collide', () => {
  const items = [
    { name: 'a/b', kind: 'folder' },
    { name: 'A_B', kind: 'folder' },
    { name: 'x.pdf', kind: 'folder' },
    { name: 'X.PDF', kind: 'pdf' },
    { name: 'x (2).pdf', kind: 'pdf' },
  ];
  expect(withPortableNames(items).map(({ name }) => name)).toEqual([
    'a_b (2)',
    'A_B',
    'x.pdf',
    'X (3).PDF',
    'x (2).pdf',
  ]);
});

test('any siblings get valid and distinct names', () => {
  const piece = fc.constantFrom(
    'a',
    'A',
    '.',
    ' ',
    '/',
    ':',
    '_',
    'nul',
    ' (2)',
    '.pdf',
    '税'.repeat(40),
    '😀',
  );
  const item = fc
    .tuple(fc.array(piece, { minLength: 1, maxLength: 4 }), fc.constantFrom('folder', 'pdf'))
    .map(([pieces, kind]) => ({ kind, name: pieces.join('') + (kind === 'pdf' ? '.pdf' : '') }));
  fc.assert(
    fc.property(fc.array(item, { maxLength: 40 }), (items) => {
      const names = withPortableNames(items).map(({ name }) => name);
      expect(new Set(names.map(nameKey)).size).toBe(items.length);
      for (const name of names) {
        expect(name).not.toMatch(/^$|^\.|[/:]|[. ]$|^nul *(\.|$)/i);
        expect(Buffer.byteLength(name)).toBeLessThanOrEqual(244);
      }
    }),
    { seed: 1, numRuns: 200 },
  );
});
