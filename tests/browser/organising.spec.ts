import { expect, named, test } from '../support/app';
import { expectContents, expectTree } from '../support/libraryScreen';
import { makePdf, pdfFile } from '../support/pdfFixtures';
import { seedLibrary } from '../support/seedLibrary';

const nameField = (app) => app.page.getByRole('textbox', { name: 'Name' });
const filter = (within) => within.getByRole('textbox', { name: 'Filter' });

test('a tree row’s menu creates, renames, colours, duplicates and deletes', async ({ app, page }) => {
  await seedLibrary(app, ['Date/', 'Tax/a.pdf']);
  const tree = page.getByRole('tree');
  await app.choose('Tax', 'New folder inside', tree);
  await nameField(app).fill('2024');
  await nameField(app).press('Enter');
  await expect(app.treeRow('2024')).toHaveAttribute('aria-level', '3');

  await app.choose('Tax', 'Rename', tree);
  await nameField(app).fill('date');
  await app.button('Rename').tap();
  await expect(app.dialog).toContainText('"Date" already exists here');
  await nameField(app).fill('Taxes');
  await app.button('Rename').tap();

  await app.choose('Taxes', 'Colour', tree);
  await page.getByRole('radio', { name: 'Green' }).tap();
  await expect(app.treeRow('Taxes').locator('> [aria-hidden]')).toHaveCSS('color', 'rgb(21, 128, 61)');

  await app.choose('Taxes', 'Duplicate', tree);
  await expect(app.treeRow('Taxes (2)')).toHaveAccessibleName('Taxes (2), 1 document');
  await app.choose('Date', 'Delete', tree);
  await expectContents(app, ['Taxes', 'Taxes (2)']);
  await app.button('Undo').tap();
  await expectContents(app, ['Date', 'Taxes', 'Taxes (2)']);
});

test('an undo that a later change made impossible is refused with the reason', async ({ app, page }) => {
  await seedLibrary(app, ['Tax/']);
  await app.choose('Tax', 'Delete');
  await app.createFolder('TAX');
  await page.keyboard.press('Control+z');
  await expect(app.alert).toContainText('Can\'t undo: "TAX" already exists in "Library"');
  await expectContents(app, ['TAX']);
});

test('open folders and the current folder survive a restart, until Collapse all', async ({ app }) => {
  await seedLibrary(app, ['Bills/Gas/', 'Tax/2024/a.pdf']);
  await app.button('Expand Bills').tap();
  await app.treeRow('Tax').tap();
  await app.treeRow('2024').tap();
  await app.start();
  await expectTree(app, ['Library', 'Bills', 'Gas', 'Tax', '2024']);
  await expect(app.treeRow('2024')).toHaveAttribute('aria-selected', 'true');
  await expectContents(app, ['a.pdf']);
  await app.treeRow('Library').tap();
  await app.button('Collapse all').tap();
  await expectTree(app, ['Library', 'Bills', 'Tax']);
});

test('documents sort by name, date and size, both ways, in the list too', async ({ app, page }) => {
  for (const [name, pages] of [
    ['10.pdf', 5],
    ['2.pdf', 9],
    ['3.pdf', 1],
  ]) {
    await app.pick([pdfFile(name, await makePdf(pages))]);
    await app.item(name).waitFor();
  }
  await expectContents(app, ['2.pdf', '3.pdf', '10.pdf']);
  await app.button('List view').tap();
  for (const [entry, order] of [
    ['Descending', ['10.pdf', '3.pdf', '2.pdf']],
    ['Date', ['3.pdf', '2.pdf', '10.pdf']],
    ['Size', ['2.pdf', '10.pdf', '3.pdf']],
    ['Ascending', ['3.pdf', '10.pdf', '2.pdf']],
  ]) {
    await app.button('Sort').tap();
    await page.getByRole('menuitem', { name: entry }).tap();
    await expectContents(app, order);
  }
});

test('the filter looks under the current folder, and its hits show their path and drag', async ({
  app,
  page,
}) => {
  await seedLibrary(app, ['Jobs/Old/Résumé.pdf', 'Jobs/Resumes/', 'Jobs/100%.pdf', 'resume 2.pdf']);
  await app.item('Jobs').tap();
  await filter(page).fill('%');
  await expectContents(app, ['100%.pdf']);
  await filter(page).fill('_');
  await expect(page.getByText('No matches')).toBeVisible();
  await filter(page).fill('RESUME');
  await expectContents(app, ['Resumes', 'Résumé.pdf']);
  await expect(app.item('Résumé.pdf')).toContainText('Library › Jobs › Old');
  await app.finger.drag(app.item('Résumé.pdf'), app.item('Resumes'));
  await expect(app.item('Résumé.pdf')).toContainText('Library › Jobs › Resumes');
});

test('the Move dialog disables impossible targets, filters, and makes a folder', async ({ app }) => {
  await seedLibrary(app, ['A/B/', 'Tax/2024/']);
  await app.choose('A', 'Move');
  await expect(app.treeRow('A', app.dialog)).toBeDisabled();
  await expect(app.treeRow('A', app.dialog)).toContainText('Can\'t move "A" into itself');
  await expect(app.button('Move', app.dialog)).toBeDisabled();
  await filter(app.dialog).fill('b');
  await expect(app.treeRow('B', app.dialog)).toContainText('its own subfolder');
  await filter(app.dialog).fill('202');
  await app.treeRow('2024', app.dialog).tap();
  await app.button('New folder', app.dialog).tap();
  await nameField(app).fill('Q1');
  await app.button('Create').tap();
  await expect(app.treeRow('Q1', app.dialog)).toHaveAttribute('aria-selected', 'true');
  await app.button('Move', app.dialog).tap();
  await expect(app.status).toContainText('Moved "A" to "Q1"');
  await expectContents(app, ['Tax']);
});

test('Trash shows origins and days left, restores paths and deletes forever', async ({ app, page }) => {
  await seedLibrary(app, ['Tax/2024/a.pdf', 'Tax/2024/old.pdf']);
  await app.item('Tax').tap();
  await app.item('2024').tap();
  await app.choose('old.pdf', 'Delete');
  await app.choose('Tax', 'Delete', page.getByRole('tree'));
  await expect(app.treeRow('Library')).toHaveAttribute('aria-selected', 'true');
  await app.button('Trash').tap();
  await expect(app.item('old.pdf')).toContainText('30 days left');
  await expect(app.item('old.pdf')).toContainText('From Library › Tax › 2024');
  await app.choose('old.pdf', 'Restore');
  await expect(app.treeRow('Tax')).toHaveAccessibleName('Tax, 1 document');
  await app.choose('Tax', 'Restore');
  await expect(app.status).toContainText('as "Tax (2)"');

  await app.choose('Tax (2)', 'Delete', page.getByRole('tree'));
  await app.choose('Tax (2)', 'Delete forever');
  await app.button('Delete forever', app.dialog).tap();
  await expect(page.getByText('Trash is empty')).toBeVisible();
  await expectTree(app, ['Library', 'Tax']);
});

test('start-up purges what was deleted more than 30 days ago', async ({ app, page }) => {
  await seedLibrary(app, ['Tax/']);
  await app.choose('Tax', 'Delete');
  await app.button('Trash').tap();
  await expectContents(app, ['Tax']);
  await page.clock.setSystemTime(Date.now() + 31 * 24 * 3600 * 1000);
  await app.start();
  await expect(page.getByText('Trash is empty')).toBeVisible();
});

test('a tree 100 deep stays readable, and refuses one more level', async ({ app, page }) => {
  const levels = Array.from({ length: 100 }, (_, index) => `Level ${index + 1}`);
  await seedLibrary(app, [`${levels.join('/')}/`]);
  await filter(page).fill('Level 100');
  await app.item('Level 100').tap();
  await expect(app.treeRow('Level 100')).toBeInViewport();
  expect((await app.treeRow('Level 100').getByText('Level 100').boundingBox()).width).toBeGreaterThan(80);
  await expect(page.getByRole('link', { name: named('Level 100') })).toBeInViewport({ ratio: 1 });
  await app.button('New folder').tap();
  await nameField(app).fill('One more');
  await app.button('Create').tap();
  await expect(app.dialog).toContainText('Folders can be nested at most 100 deep');
  await app.button('Cancel').tap();
  await app.button('Parent folders').tap();
  await page.getByRole('menuitem', { name: 'Level 95' }).tap();
  await expectContents(app, ['Level 96']);
});
