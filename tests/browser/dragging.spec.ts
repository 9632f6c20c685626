import { expect, test } from '../support/app';
import { centreOf } from '../support/finger';
import { dragged, expectContents, mirror, numbered, scroller, scrollTopOf } from '../support/libraryScreen';
import { seedLibrary } from '../support/seedLibrary';

test('a selection drags as one stack, a taken name is numbered, and Undo restores both', async ({ app }) => {
  await seedLibrary(app, ['Bills/Gas/', 'Tax/a.pdf', 'a.pdf', 'b.pdf']);
  await app.button('Select').tap();
  await app.button('Select all').tap();
  await expect(app.page.getByText('4 selected')).toBeVisible();
  await app.item('Tax').tap();
  await app.button('Expand Bills').tap();
  await app.finger.lift(app.item('a.pdf'));
  await expect(dragged(app)).toContainText('3 items');
  await expect(app.treeRow('Gas')).toHaveCSS('opacity', '0.4');
  await app.finger.moveTo(app.treeRow('Tax'));
  await app.finger.up();
  await expect(app.status).toContainText('Moved 3 items to "Tax". Renamed to "a (2).pdf"');
  await expectContents(app, ['Tax']);
  await expect(app.treeRow('Tax')).toHaveAccessibleName('Tax, 3 documents');
  await app.button('Undo').tap();
  await expectContents(app, ['Bills', 'Tax', 'a.pdf', 'b.pdf']);
});

test('a folder in the contents, a breadcrumb part, the root and Trash all take a drop', async ({
  app,
  page,
}) => {
  await seedLibrary(app, ['Tax/2024/Old/', ...['a', 'b', 'c', 'd'].map((name) => `Tax/2024/${name}.pdf`)]);
  await app.item('Tax').tap();
  await app.item('2024').tap();
  for (const [name, target, place] of [
    ['a.pdf', app.item('Old'), '"Old"'],
    ['b.pdf', page.getByRole('link', { name: 'Tax' }), '"Tax"'],
    ['c.pdf', app.treeRow('Library'), '"Library"'],
    ['d.pdf', app.button('Trash'), 'Trash'],
  ]) {
    await app.finger.drag(app.item(name), target);
    await expect(app.status).toContainText(`Moved "${name}" to ${place}`);
    await expect(app.item(name)).toBeHidden();
  }
  await expectContents(app, ['Old']);
});

test('a drag scrolls through 300 folders, opens a closed one and lands in its child', async ({ app }) => {
  await seedLibrary(app, [...numbered(300, 'All/F#/'), 'All/F300/Child/', 'scan.pdf'], { open: ['All'] });
  const pane = await scroller(app, 'Folders').boundingBox();
  await app.finger.lift(app.item('scan.pdf'));
  await app.finger.moveTo({ x: pane.x + 150, y: pane.y + pane.height - 8 });
  await app.treeRow('F300').waitFor({ timeout: 90_000 });
  await app.treeRow('Child').waitFor();
  await expect(dragged(app)).toContainText('Move to Child');
  await app.finger.up();
  await expect(app.status).toContainText('Moved "scan.pdf" to "Child"');
  await expect(app.treeRow('Child')).toHaveAccessibleName('Child, 1 document');
});

test('resting on a folder in the contents opens it in the tree', async ({ app }) => {
  await seedLibrary(app, ['Tax/2024/', 'a.pdf']);
  await app.finger.lift(app.item('a.pdf'));
  await app.finger.moveTo(app.item('Tax'));
  await app.finger.moveTo(app.treeRow('2024'));
  await app.finger.up();
  await expect(app.status).toContainText('Moved "a.pdf" to "2024"');
  await expectContents(app, ['Tax']);
});

test('a drag survives its source scrolling away, and lands on the lit row', async ({ app, page }) => {
  await seedLibrary(app, numbered(120, 'F#/'));
  const pane = await scroller(app, 'Folders').boundingBox();
  await app.finger.lift(app.treeRow('F002'));
  await app.finger.moveTo({ x: pane.x + 150, y: pane.y + pane.height - 2 });
  await expect(app.treeRow('F002')).toBeHidden();
  await app.finger.moveTo({ x: pane.x + 150, y: pane.y + 300 });
  await page.waitForTimeout(300);
  const under = await page.evaluate(
    ({ x, y }) => document.elementFromPoint(x, y).closest('[role=treeitem]').ariaLabel.split(',')[0],
    app.finger.at,
  );
  await expect(app.treeRow(under)).toHaveCSS('border-top-color', 'rgb(79, 70, 229)');
  await app.finger.up();
  await expect(app.status).toContainText(`Moved "F002" to "${under}"`);
});

test('a swipe scrolls, and a move keeps the scroll position', async ({ app, page }) => {
  await seedLibrary(app, ['Tax/', ...numbered(200, 'scan #.pdf')]);
  await app.finger.swipe({ x: 700, y: 600 }, { x: 700, y: 300 });
  await expect.poll(() => scrollTopOf(app, 'Contents')).toBeGreaterThan(100);
  await expect(dragged(app)).toBeHidden();

  await app.start();
  await scroller(app, 'Contents').evaluate((element) => (element.scrollTop = 10_000));
  await app.item('scan 170.pdf').waitFor();
  await page.waitForTimeout(300);
  await app.finger.drag(app.item('scan 170.pdf'), app.treeRow('Tax'));
  await expect(app.status).toContainText('Moved "scan 170.pdf" to "Tax"');
  await expect(app.item('scan 170.pdf')).toBeHidden();
  expect(await scrollTopOf(app, 'Contents')).toBe(10_000);
});

test('a mouse drags without a hold, and the drag opens nothing', async ({ app, page }) => {
  await seedLibrary(app, ['Bills/', 'Tax/']);
  const [from, to] = [await centreOf(app.item('Bills')), await centreOf(app.treeRow('Tax'))];
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 12 });
  await expect(dragged(app)).toContainText('Move to Tax');
  await page.mouse.up();
  await expectContents(app, ['Tax']);
  await app.item('Tax').click();
  await expectContents(app, ['Bills']);
});

test('the current parent, nothing, Escape, rotation and leaving the app cancel quietly', async ({
  app,
  page,
}) => {
  await seedLibrary(app, ['Tax/', 'a.pdf']);
  const setVisibility = (state) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  const cancels = [
    () => app.finger.moveTo(app.treeRow('Library')),
    () => app.finger.moveTo({ x: 600, y: 40 }),
    () => page.keyboard.press('Escape'),
    () => setVisibility('hidden').then(() => setVisibility('visible')),
    () => page.setViewportSize({ width: 820, height: 1180 }).then(() => expect(dragged(app)).toBeHidden()),
  ];
  for (const cancel of cancels) {
    await app.finger.lift(app.item('a.pdf'));
    await app.finger.moveTo(app.treeRow('Tax'));
    await expect(dragged(app)).toContainText('Move to Tax');
    await cancel();
    await app.finger.up();
    await expect(dragged(app)).toBeHidden();
  }
  await expect(app.status).toBeEmpty();
  await expect(app.alert).toBeHidden();
  await app.start();
  await expectContents(app, ['Tax', 'a.pdf']);
});

for (const [width, height] of [
  [820, 1180],
  [500, 820],
]) {
  for (const isMirrored of [false, true]) {
    test(`filing works at ${width} pt${isMirrored ? ', mirrored' : ''}`, async ({ app, page }) => {
      await seedLibrary(app, ['Tax/2024/', 'a.pdf']);
      await page.setViewportSize({ width, height });
      if (isMirrored) await mirror(app);
      await expect(app.treeRow('Tax')).toHaveCount(width < 600 ? 0 : 1);
      await page.waitForTimeout(300);
      await app.finger.lift(app.item('a.pdf'));
      await app.finger.moveTo(app.treeRow('Tax'));
      await app.finger.moveTo(app.treeRow('2024'));
      await expect(dragged(app)).toContainText('Move to 2024');
      await app.finger.up();
      await expect(app.status).toContainText('Moved "a.pdf" to "2024"');
      await expect(app.treeRow('Tax')).toHaveCount(width < 600 ? 0 : 1);
      if (width < 600) await app.button('Folders').tap();
      await app.treeRow('2024').tap();
      await expectContents(app, ['a.pdf']);
    });
  }
}

test("a sideways swipe is not taken for the browser's Back", async ({ app, page }) => {
  await app.finger.swipe({ x: 420, y: 250 }, { x: 1100, y: 250 });
  // The browser goes back only when its animation has ended.
  await page.waitForTimeout(1000);
  expect(page.url()).toBe(`${app.origin}/`);
});
