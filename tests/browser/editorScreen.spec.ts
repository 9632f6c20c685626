import { expect, test } from '../support/app';
import { expectAccessible } from '../support/axe';
import { exported, leave, save } from '../support/editing';
import { changedEdges, Editor, expectNear } from '../support/editorScreen';
import { makePdf } from '../support/pdfFixtures';
import { damageOf, runOn } from '../support/pdfReaders';
import { storedFiles } from '../support/transfers';

test('leaving with unsaved changes asks first', async ({ app, page }) => {
  const editor = await Editor.open(app, 1);
  const answer = async (label) => {
    await app.button('Back').tap();
    await app.button(label, app.dialog).tap();
  };
  await editor.face(1);
  await editor.use('Freehand pen', [100, 340], [200, 340]);
  await answer('Cancel');
  const prompt = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  expect((await prompt).type()).toBe('beforeunload');
  await (await prompt).dismiss();
  await expect(editor.marks()).toHaveCount(1);

  await answer('Discard');
  await editor.reopen();
  await expect(editor.marks()).toHaveCount(0);
  await editor.use('Freehand pen', [100, 340], [200, 340]);
  await answer('Save');
  await editor.reopen();
  await expect(editor.marks()).toHaveCount(1);
  await editor.use('Eraser', [150, 340]);
  await app.button('Undo').tap();
  await leave(app);
});

test('the library under the editor draws a thumbnail only once it is shown again', async ({ app, page }) => {
  const editor = await Editor.open(app, 1);
  await editor.face(1);
  await editor.use('Freehand pen', [100, 340], [200, 340]);
  const thumbnails = async () =>
    (await storedFiles(page, 'thumbnails')).filter((name) => name.endsWith('.jpg'));
  await expect.poll(thumbnails).toHaveLength(1);
  const [old] = await thumbnails();
  const added = async () => (await thumbnails()).filter((name) => name !== old);
  await save(app);
  await editor.use('Freehand pen', [100, 440], [200, 440]);
  await save(app);
  expect(await added()).toEqual([]);
  await leave(app);
  await expect.poll(added).toHaveLength(1);
});

test('an engine that dies during Save leaves the old document whole and the work on screen', async ({
  app,
  page,
}) => {
  const editor = await Editor.open(app, 2);
  const saveAndKillEngine = async () => {
    // The engine dies as it hands over the new file.
    await page.evaluate(() => {
      const kill = (event) => {
        if (!event.data.includes?.('"name":"write"')) return;
        window.removeEventListener('message', kill);
        document.querySelector('iframe').setAttribute('src', 'about:blank');
      };
      window.addEventListener('message', kill);
    });
    await app.button('Save').tap();
    await expect(app.alert.filter({ hasText: 'The PDF engine stopped' })).toBeVisible();
    await expect(editor.marks('ink')).toHaveCount(1);
  };
  await editor.face(1);
  await editor.use('Freehand pen', [100, 340], [200, 340]);
  await saveAndKillEngine();
  await app.button('Back').tap();
  await app.button('Discard').tap();
  expect((await exported(app, editor.name)).equals(editor.pdf)).toBe(true);

  await editor.reopen();
  await editor.use('Freehand pen', [100, 340], [200, 340]);
  await saveAndKillEngine();
  await save(app);
  await leave(app);
  const saved = await exported(app, editor.name);
  expect(damageOf(saved)).toBe(0);
  expectNear(changedEdges(editor.pdf, saved, 1), [99, 339, 201, 341], 1);
});

test('the canvas follows pages that are turned, deleted and resized under it, and Undo', async ({
  app,
  page,
}) => {
  const editor = await Editor.open(app, 3);
  const organize = async (action) => {
    await app.button('Pages').tap();
    const first = page.getByRole('list', { name: 'Pages' }).getByRole('listitem').first();
    await first.tap();
    await app.button(action).tap();
    await app.button('Done').tap();
  };
  await editor.face(1);
  const fitted = editor.box.width;
  await editor.use('Shape', [100, 300], [200, 350]);
  await organize('Rotate right');
  await editor.face(1, 842);
  expect(editor.box.width / fitted).toBeCloseTo(1, 1);
  await editor.expectEdges(editor.marks('shape'), [492, 100, 542, 200]);

  await organize('Delete');
  await expect(editor.viewer.indicator).toHaveText('1 of 2');
  await expect(editor.marks()).toHaveCount(0);
  await app.button('Undo').tap();
  await app.button('Undo').tap();
  await expect(editor.viewer.indicator).toContainText('of 3');
  await editor.viewer.area.press('Home');
  await editor.face(1);
  await editor.expectEdges(editor.marks('shape'), [100, 300, 200, 350]);

  // The editor's keys do nothing while another screen covers it.
  await app.button('Resize').tap();
  await page.getByRole('radio', { name: 'A5' }).tap();
  await page.keyboard.press('Control+z');
  await page.keyboard.press('End');
  await app.button('Overwrite').tap();
  await expect(editor.viewer.indicator).toHaveText('1 of 3');
  // Measured as if it were still A4, a smaller page that fits the width again looks the same.
  await expect(async () => {
    await editor.face(1);
    expect(editor.box.width / fitted).toBeCloseTo(1, 1);
  }).toPass();
  await editor.expectEdges(editor.marks('shape'), [100, 300, 200, 350], 2);
});

test('every button is accessible, and whole on screen in landscape, portrait and a narrow window', async ({
  app,
  page,
}) => {
  await Editor.open(app, 1);
  const names = `Select,Edit Text,Highlight,Underline,Strikeout,Note,Shape,Freehand pen,Eraser,Signature,Undo,Redo,Search,Bookmarks,Thumbnails,Pages,Filters,Resize,Save`;
  await app.button('Shape').tap();
  await expectAccessible(page);
  for (const [width, height] of [
    [1133, 744],
    [820, 1180],
    [500, 820],
    [320, 820],
  ]) {
    await page.setViewportSize({ width, height });
    for (const name of [...names.split(','), 'Rectangle', 'Line'])
      await expect(app.button(name), `${name} at ${width}`).toBeInViewport({ ratio: 0.99 });
  }
  await app.button('Colour and width').tap();
  await expect(app.dialog.getByRole('radio', { name: 'Blue' })).toBeChecked();
});

test('a file with an owner password can be read, and its tools say why they are off', async ({
  app,
  page,
}) => {
  const locked = runOn(await makePdf(1), 'qpdf', (path) => [
    '--encrypt',
    '',
    'owner',
    '256',
    '--',
    path,
    '-',
  ]).output;
  const editor = await Editor.open(app, locked);
  await expect(page.getByRole('note')).toContainText('Remove the password first');
  await expectAccessible(page);
  for (const name of ['Freehand pen', 'Signature', 'Pages']) {
    await app.button(name).tap();
    await expect(app.alert).toContainText('Remove the password first');
    await app.button('Dismiss').tap();
  }
  await editor.face(1);
  await editor.drag([100, 300], [100, 200]);
  expect((await editor.viewer.restingBox(1)).y).toBeLessThan(editor.box.y);
  await expect(editor.marks()).toHaveCount(0);
  await leave(app);
});
