import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from '../support/app';
import { expectContents, expectTree, numbered } from '../support/libraryScreen';
import { seedLibrary } from '../support/seedLibrary';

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
    const scan = async (state) => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      expect
        .soft(
          violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`)),
          state,
        )
        .toEqual([]);
    };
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
}
