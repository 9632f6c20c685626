import { expect, test } from '../support/app';
import { bluePdf, downloaded, importAll, storedFiles, upload } from '../support/transfers';
import { unzipped } from '../support/unzip';

test('awkward names are exported as valid ones', async ({ app, page }) => {
  const pdf = await bluePdf();
  await importAll(app, [upload('a.pdf', pdf)]);
  let current = 'a.pdf';
  for (const [stem, name] of [
    ['2024/25: "final"?', '2024_25_ _final__.pdf'],
    ['..', '_.pdf'],
    ['税'.repeat(146), `${'税'.repeat(75)}.pdf`],
  ]) {
    await app.choose(current, 'Rename');
    await app.dialog.getByRole('textbox', { name: 'Name' }).fill(stem);
    await app.button('Rename', app.dialog).tap();
    current = `${stem}.pdf`;
    expect(await downloaded(page, () => app.choose(current, 'Export'))).toEqual({ name, bytes: pdf });
  }
});

test('a folder is one ZIP with its structure, and the temporary copy goes at the next start', async ({
  app,
  page,
}) => {
  const [one, two] = [await bluePdf(1), await bluePdf(2)];
  await app.createFolder('Tax: 税');
  await app.item('Tax: 税').tap();
  await app.createFolder('..');
  await app.createFolder('a.pdf');
  await importAll(app, [upload('A.pdf', one)]);
  await app.item('..').tap();
  await importAll(app, [upload('b.pdf', two)]);
  await app.treeRow('Library').tap();

  const { name, bytes } = await downloaded(page, () => app.choose('Tax: 税', 'Export'));
  expect(name).toBe('Tax_ 税.zip');
  expect(unzipped(bytes)).toEqual({
    'Tax_ 税/': null,
    'Tax_ 税/_/': null,
    'Tax_ 税/_/b.pdf': two,
    'Tax_ 税/a.pdf/': null,
    'Tax_ 税/A (2).pdf': one,
  });
  expect(await storedFiles(page, 'exports')).toHaveLength(1);
  await app.start();
  await expect.poll(() => storedFiles(page, 'exports')).toEqual([]);
});
