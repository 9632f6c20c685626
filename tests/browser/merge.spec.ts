import { expect, named, test } from '../support/app';
import { expectAccessible } from '../support/axe';
import { exported } from '../support/editing';
import { quadrantPng } from '../support/imageFixtures';
import { numbered, scroller } from '../support/libraryScreen';
import { wordsIn, wordsPdf } from '../support/pageOrder';
import { damageOf, runOn } from '../support/pdfReaders';
import { seedLibrary } from '../support/seedLibrary';
import { importAll, upload } from '../support/transfers';

const twoPdfs = async () => [
  upload('a.pdf', await wordsPdf(['A1', 'A2'])),
  upload('b.pdf', await wordsPdf(['B1', 'B2', 'B3'])),
];
const sources = (app) => app.page.getByRole('list', { name: 'PDFs to merge' });
const source = (app, name) => sources(app).getByRole('listitem', { name: named(name) });
const nameField = (app) => app.page.getByRole('textbox', { name: 'Name' });

test('10: PDFs of 2 and 3 pages merge into a new one of 5, and both stay', async ({ app, page }) => {
  // Enough documents that the new one lies far below the screen.
  await seedLibrary(app, numbered(2100, 'm#.pdf'));
  const files = await twoPdfs();
  await importAll(app, files);
  await app.button('Select').tap();
  await app.item('a.pdf').tap();
  await app.item('b.pdf').tap();
  await app.button('Merge').tap();
  await expect(nameField(app)).toHaveValue('a merged');
  await expectAccessible(page);

  const { x, y } = await source(app, 'a.pdf').boundingBox();
  await app.finger.drag(source(app, 'b.pdf'), { x: x + 200, y: y + 5 });
  await expect(sources(app).getByRole('listitem').first()).toHaveAccessibleName(named('b.pdf'));
  await nameField(app).fill('Whole');
  await app.button('Merge').tap();

  await expect(app.status).toContainText('Merged 2 PDFs into "Whole.pdf"');
  await expect(app.item('Whole.pdf')).toHaveAccessibleName(/5 pages/);
  await expect(app.item('Whole.pdf')).toBeInViewport({ ratio: 1 });
  const pdf = await exported(app, 'Whole.pdf');
  expect(wordsIn(pdf)).toEqual(['B1', 'B2', 'B3', 'A1', 'A2']);
  expect(damageOf(pdf)).toBe(0);
  await scroller(app, 'Contents').evaluate((element) => (element.scrollTop = 0));
  for (const { name, buffer } of files) expect(await exported(app, name)).toEqual(buffer);
});

test('in a narrow window, a wrong selection or name is explained and can be put right', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 500, height: 1000 });
  const locking = (path) => ['--encrypt', '', 'owner', '256', '--', path, '-'];
  const locked = runOn(await wordsPdf(['L']), 'qpdf', locking).output;
  await importAll(app, [
    ...(await twoPdfs()),
    upload('locked.pdf', locked),
    upload('photo.png', quadrantPng()),
  ]);
  const toggleAndMerge = async (...names) => {
    for (const name of names) await app.item(name).tap();
    await app.button('Merge').tap();
  };

  await app.button('Select').tap();
  await toggleAndMerge('a.pdf');
  await expect(app.status).toContainText('Select 2 or more PDFs');
  await toggleAndMerge('photo.png');
  await expect(app.status).toContainText(`"photo.png" isn't a PDF`);
  await toggleAndMerge('photo.png', 'locked.pdf');
  await expect(app.alert).toContainText('"locked.pdf": Remove the password first');
  await toggleAndMerge('locked.pdf', 'b.pdf');

  await nameField(app).fill(' ');
  await app.button('Merge').tap();
  await expect(page.getByText('Enter a name')).toBeVisible();
  await app.button('Move a.pdf down').tap();
  await nameField(app).fill('A');
  await app.button('Back').tap();
  await expect(app.dialog).toHaveAccessibleName('Discard this merge?');
  await app.button('Cancel', app.dialog).tap();
  await nameField(app).press('Enter');
  await expect(app.status).toContainText('into "A (2).pdf"');
  expect(wordsIn(await exported(app, 'A (2).pdf'))[0]).toBe('B1');
});
