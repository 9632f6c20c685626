import { ROOT_ID } from '@/domain/items';
import { nameKey, searchKey } from '@/domain/nameKeys';
import { acceptName, fitDocumentName, SiblingNames } from '@/domain/names';
import { readListing } from '@/services/library/listing';

import { TestLibrary } from '../support/testLibrary';

async function withFolders(names) {
  const test = await TestLibrary.open();
  const folders = [];
  for (const name of names) folders.push(await test.library.createFolder(ROOT_ID, name, 'indigo'));
  return { test, library: test.library, folders };
}

describe('a new folder', () => {
  it.each([
    [['Tax'], 'tax', 'tax (2)'],
    [['Tax', 'tax (2)'], 'TAX', 'TAX (3)'],
    [['Tax', 'Tax (3)'], 'Tax', 'Tax (2)'],
    [['Tax', 'Tax (2)'], 'Tax (2)', 'Tax (3)'],
    [['Report (2024)'], 'Report (2024)', 'Report (2024) (2)'],
    [['Tax'], '  Tax\u00a0', 'Tax (2)'],
    [['Tax returns'], 'Tax \t returns\n', 'Tax returns (2)'],
    [['\u00dcbung'], 'U\u0308bung', '\u00dcbung (2)'],
    [['Ärzte'], 'ärzte', 'ärzte (2)'],
    [['Straße'], 'STRASSE', 'STRASSE (2)'],
    [['Resume'], 'Résumé', 'Résumé'],
    [['v1.2'], 'v1.2', 'v1.2 (2)'],
    [[], '2024/25: "final"? 100%_', '2024/25: "final"? 100%_'],
    [['Tax (1)'], 'Tax (1)', 'Tax (1) (2)'],
    [['Tax (02)'], 'Tax (02)', 'Tax (02) (2)'],
    [['Tax (999)'], 'Tax (999)', 'Tax (1000)'],
    [['Tax'], '\u200eTa\u200bx\ufeff', 'Tax (2)'],
    [[], "'); DROP TABLE folders; --", "'); DROP TABLE folders; --"],
    [['a'.repeat(100), `${'a'.repeat(96)} (2)`], 'A'.repeat(100), `${'A'.repeat(96)} (3)`],
    [[`${'a'.repeat(94)}👨‍👩‍👧`], `${'a'.repeat(94)}👨‍👩‍👧`, `${'a'.repeat(94)} (2)`],
    [[], '😀'.repeat(100), '😀'.repeat(100)],
  ])('beside %j, %j is saved as %j', async (siblings, typed, saved) => {
    const { library } = await withFolders(siblings);
    expect(await library.previewFolderName(ROOT_ID, typed)).toBe(saved);
    expect((await library.createFolder(ROOT_ID, typed, 'red')).name).toBe(saved);
  });

  it.each([
    ['   ', 'Enter a name'],
    ['\u200b\u200d', 'Enter a name'],
    ['a'.repeat(101), 'Use at most 100 characters'],
  ])('%j is refused with %j', async (typed, reason) => {
    const { test, library } = await withFolders([]);
    await expect(library.createFolder(ROOT_ID, typed, 'red')).rejects.toThrow(reason);
    expect(await test.paths()).toEqual([]);
  });

  it('cannot get a taken name past the database, at the root either', async () => {
    const { library } = await withFolders(['Ärzte']);
    const twin = { id: 'twin', parentId: ROOT_ID, name: 'ÄRZTE', color: 'red' };
    await expect(library.change((transaction) => transaction.addFolders([twin]))).rejects.toThrow('UNIQUE');
  });
});

describe('a new document', () => {
  it.each([
    [['scan.pdf'], 'Scan.PDF', 'Scan (2).PDF'],
    [['scan.pdf'], 'scan.jpg', 'scan.jpg'],
    [['a.b.pdf', 'a.b (2).pdf'], 'a.b.pdf', 'a.b (3).pdf'],
    [[`${'文'.repeat(146)}.pdf`], `${'文'.repeat(146)}.pdf`, `${'文'.repeat(142)} (2).pdf`],
  ])('beside %j, %j is saved as %j', async (siblings, file, saved) => {
    const test = await TestLibrary.open();
    for (const sibling of siblings) await test.document(sibling);
    expect((await test.document(file)).name).toBe(saved);
  });

  it('gets a valid name from any text', () => {
    expect(fitDocumentName(' \n', '.pdf')).toBe('Untitled.pdf');
    expect(fitDocumentName('é'.repeat(400), '.pdf')).toBe(`${'é'.repeat(146)}.pdf`);
  });

  it('numbers thousands of equal newcomers distinctly', () => {
    const names = new SiblingNames(['scan.pdf']);
    expect(Array.from({ length: 3000 }, () => names.claim('scan.pdf', 'pdf')).at(-1)).toBe('scan (3001).pdf');
  });
});

describe('renaming', () => {
  it('allows a change of case alone', async () => {
    const { test, library, folders } = await withFolders(['tax']);
    await library.rename(folders[0], 'Tax');
    expect(await test.paths()).toEqual(['Tax/']);
  });

  it('refuses a taken name', async () => {
    const { library, folders } = await withFolders(['Meeting', 'Date']);
    await expect(library.rename(folders[0], 'date')).rejects.toThrow('"Date" already exists here');
  });

  it.each([
    ['lease', 'lease.pdf'],
    ['lease.PDF', 'lease.PDF'],
    ['lease.jpg', 'lease.jpg.pdf'],
    ['lease v1.2', 'lease v1.2.pdf'],
  ])('keeps a document’s extension when %j is typed', (typed, saved) => {
    expect(acceptName(typed, 'pdf', '.pdf')).toBe(saved);
  });

  it('refuses an extension alone', () => {
    expect(() => acceptName(' .pdf', 'pdf', '.pdf')).toThrow('Enter a name');
  });
});

it.each([
  ['ΟΔΟΣ', 'οδος'],
  ['STRAẞE', 'strasse'],
  ['İSTANBUL', 'istanbul'],
  ['НАЛОГИ', 'налоги'],
])('%s and %s are the same name', (a, b) => {
  expect(nameKey(a)).toBe(nameKey(b));
});

it('searches without accents, but keeps marks that make another letter', () => {
  expect(searchKey('Łódź Résumé ｔａｘ')).toBe(searchKey('lodz resume tax'));
  expect(searchKey('が')).not.toContain(searchKey('か'));
});

it('sorts folders and documents in natural order, both ways', async () => {
  const sorted = [
    '2',
    '10',
    'Ärzte',
    'chapter 1',
    'Chapter 2',
    'Chapter 10',
    'Tax',
    'tax (2)',
    'Tax (10)',
    'Zoo',
  ];
  const shuffled = [7, 2, 9, 0, 5, 8, 1, 6, 4, 3].map((index) => sorted[index]);
  const { test, library } = await withFolders(shuffled);
  for (const name of shuffled) await test.document(`${name}.pdf`);
  for (const descending of [false, true]) {
    const listing = await readListing(library, {
      folderId: ROOT_ID,
      filter: '',
      order: { field: 'name', descending },
    });
    const expected = descending ? [...sorted].reverse() : sorted;
    expect(listing.folders.map(({ name }) => name)).toEqual(expected);
    expect(listing.documents.map(({ name }) => name)).toEqual(expected.map((name) => `${name}.pdf`));
  }
});
