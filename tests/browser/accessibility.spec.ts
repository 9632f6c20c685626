import { expect, test } from '../support/app';
import { expectAccessible } from '../support/axe';
import { quadrantPng } from '../support/imageFixtures';
import { expectContents, expectTree, numbered } from '../support/libraryScreen';
import { makePdf } from '../support/pdfFixtures';
import { seedLibrary } from '../support/seedLibrary';
import { importAll, upload } from '../support/transfers';

test('the tree follows the WAI-ARIA keys, with F2, Delete and undo', async ({ app, page }) => {
  await seedLibrary(app, ['Bills/Gas/', ...numbered(60, 'F#/'), 'Tax/a.pdf']);
  await app.treeRow('Library').focus();
  for (const [key, focused] of [
    ['ArrowDown', 'Bills'],
    ['ArrowRight', 'Bills'],
    ['ArrowRight', 'Gas'],
    ['ArrowLeft', 'Bills'],
    ['ArrowLeft', 'Bills'],
    ['ArrowDown', 'F001'],
    ['End', 'Tax'],
    ['ArrowUp', 'F060'],
    ['Home', 'Library'],
    ['t', 'Tax'],
  ]) {
    await page.keyboard.press(key);
    await expect(app.treeRow(focused)).toBeFocused();
    await expect(app.treeRow(focused)).toBeInViewport();
  }
  await page.keyboard.press('Enter');
  await expectContents(app, ['a.pdf']);

  await page.keyboard.press('F2');
  await page.getByRole('textbox', { name: 'Name' }).fill('Taxes');
  await page.keyboard.press('Enter');
  await expect(app.treeRow('Taxes')).toBeFocused();
  await page.keyboard.press('Delete');
  await expect(app.status).toContainText('Moved "Taxes" to Trash');
  await expect(app.treeRow('F060')).toBeFocused();
  await page.keyboard.press('Control+z');
  await expect(app.status).toContainText('Put "Taxes" back');
  await page.keyboard.press('Meta+z');
  await expect(app.status).toContainText('Put "Tax" back');
});

test('the keys act on the focused item of the contents, and Escape closes a dialog', async ({
  app,
  page,
}) => {
  await seedLibrary(app, ['Tax/', 'a.pdf']);
  await app.item('a.pdf').focus();
  await page.keyboard.press('F2');
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('a');
  await page.keyboard.press('Escape');
  await expect(app.item('a.pdf')).toBeFocused();
  await page.keyboard.press('Delete');
  await expectContents(app, ['Tax']);
  await expectTree(app, ['Library', 'Tax']);
});

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds no violation in ${colorScheme}`, async ({ app, page }) => {
    const scan = (state) => expectAccessible(page, state);
    await page.emulateMedia({ colorScheme });
    await scan('empty');
    await seedLibrary(app, ['Tax/2024/a.pdf', 'Bills/', 'b.pdf', 'c.pdf'], { open: 'all' });
    await app.choose('c.pdf', 'Delete');
    await scan('library');
    await app.button('Actions for Tax').tap();
    await page.getByRole('menu').waitFor();
    await scan('menu');
    await page.getByRole('menuitem', { name: 'Move' }).tap();
    await scan('Move dialog');
    await app.button('New folder', app.dialog).tap();
    await scan('New folder dialog');
    await page.keyboard.press('Escape');
    await app.button('Cancel').tap();
    await app.button('Select').tap();
    await app.item('b.pdf').tap();
    await scan('selecting');
    await app.button('Trash').tap();
    await scan('Trash');
    await app.button('Settings').tap();
    await scan('Settings');
  });

  test(`axe finds no violation outside the library in ${colorScheme}`, async ({ app, page }) => {
    const scan = (state) => expectAccessible(page, state);
    const tap = (name, role = 'button') =>
      page.getByRole(role, { name, exact: true }).filter({ visible: true }).first().tap();
    await page.emulateMedia({ colorScheme });
    await importAll(app, [
      upload('a.pdf', await makePdf(2)),
      upload('b.pdf', await makePdf(1)),
      upload('c.png', quadrantPng(80, 60)),
    ]);

    await tap('Web to PDF');
    await tap('Load');
    await scan('Web to PDF');
    await page.getByRole('textbox', { name: 'Web address' }).fill('example.com');
    await tap('Load');
    await scan('Web to PDF, not loaded');
    await tap('Back');
    await tap('Settings');
    await tap('Signatures');
    await scan('Signatures');
    await tap('Draw signature');
    await scan('signature pad');
    await tap('Cancel');
    await tap('Back');
    await tap('Back');
    await app.item('c.png').tap();
    await page.getByRole('img', { name: 'c.png' }).first().waitFor();
    await scan('image viewer');
    await tap('Back');

    await app.item('a.pdf').tap();
    await page.getByRole('img', { name: 'Page 1', exact: true }).first().waitFor();
    await scan('editor');
    await tap('Freehand pen');
    await tap('Bookmarks');
    await scan('pen and bookmarks');
    await tap('Search');
    await page.getByRole('textbox', { name: 'Search text' }).fill('sheet');
    await page.getByRole('list', { name: 'Search results' }).getByRole('listitem').first().waitFor();
    await scan('search');
    for (const name of ['Filters', 'Resize']) {
      await tap(name);
      await scan(name);
      await tap('Back');
    }
    await tap('Pages');
    await page.getByRole('list', { name: 'Pages' }).getByRole('listitem').first().tap();
    await scan('organizer');
    await tap('Insert');
    await scan('Insert');
    await page.keyboard.press('Escape');
    await tap('Done');
    await tap('Back');

    await tap('Select');
    await app.item('a.pdf').tap();
    await app.item('b.pdf').tap();
    await tap('Merge');
    await page.getByRole('list', { name: 'PDFs to merge' }).waitFor();
    await scan('Merge');
  });
}
