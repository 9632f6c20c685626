import { PDFDocument, StandardFonts } from 'pdf-lib';

import { expect, test } from '../support/app';
import { exported, leave, save } from '../support/editing';
import { changedEdges, Editor, expectNear } from '../support/editorScreen';
import { holdsText, pageTexts } from '../support/pdfReaders';
import { coloursAt } from '../support/transfers';

/** The colour on screen at a place of the page, each channel as 0 or 255. */
async function colourAt(editor, place) {
  const { x, y } = editor.onScreen(place);
  const [colour] = await coloursAt(editor.app.page, { x: x - 2, y: y - 2, width: 4, height: 4 }, [
    [0.5, 0.5],
  ]);
  return colour;
}
const [WHITE, BLUE] = [
  [255, 255, 255],
  [0, 0, 255],
];

test('7: Undo twice removes a stroke and a highlight, and Redo restores them', async ({ app, page }) => {
  const editor = await Editor.open(app, 3);
  await editor.face(1);
  await expect(app.button('Undo')).toBeDisabled();
  await expect(app.button('Redo')).toBeDisabled();
  await editor.use('Freehand pen', [100, 340], [200, 340], [260, 360]);
  await editor.use('Highlight', [60, 136], [520, 136]);
  await editor.expectEdges(editor.marks('highlight'), [72, 131, 461, 142], 2);
  await editor.expectEdges(editor.marks('ink'), [100, 340, 260, 360]);
  expect(await colourAt(editor, [150, 340])).toEqual(BLUE);

  await app.button('Undo').tap();
  await expect(editor.marks('highlight')).toHaveCount(0);
  await app.button('Undo').tap();
  await expect(editor.marks()).toHaveCount(0);
  await expect(app.button('Undo')).toBeDisabled();
  expect(await colourAt(editor, [150, 340])).toEqual(WHITE);

  // Redo retraces the steps in order: the stroke, then the highlight.
  await app.button('Redo').tap();
  await expect(editor.marks('ink')).toHaveCount(1);
  await app.button('Redo').tap();
  await expect(editor.marks('highlight')).toHaveCount(1);
  await expect(app.button('Redo')).toBeDisabled();

  await page.keyboard.press('Control+z');
  await expect(editor.marks()).toHaveCount(1);
  await page.keyboard.press('Meta+Shift+Z');
  await expect(editor.marks()).toHaveCount(2);
});

test('11: a signature placed on page 2 is in the same place after saving and reopening', async ({
  app,
  page,
}) => {
  const editor = await Editor.open(app, 3);
  const showPage2 = async () => {
    await app.button('Fit page').tap();
    await editor.viewer.area.press('PageDown');
    await expect(editor.viewer.indicator).toHaveText('2 of 3');
    await editor.face(2);
  };
  await showPage2();
  await app.button('Signature').tap();
  await app.button('Add signature').tap();
  await app.button('Draw signature').tap();
  const pad = await page.getByRole('img', { name: 'Signature pad' }).boundingBox();
  await app.finger.down({ x: pad.x + 40, y: pad.y + 100 });
  await app.finger.moveTo({ x: pad.x + 120, y: pad.y + 40 });
  await app.finger.moveTo({ x: pad.x + 260, y: pad.y + 110 });
  await app.finger.up();
  await app.button('Save signature').tap();
  await expect(app.button('Save signature')).toBeHidden();
  await app.button('Back').tap();
  await app.button('Signature 1', app.dialog).tap();
  await expect(page.getByRole('img', { name: 'Selected signature' })).toBeVisible();

  const signature = editor.marks('signature').locator('image');
  const [left, top, right, bottom] = await editor.edgesOf(signature);
  const [width, height] = [right - left, bottom - top];
  await editor.drag([left + width / 2, top + height / 2], [100 + width / 2, 500 + height / 2]);
  await editor.expectEdges(signature, [100, 500, 100 + width, 500 + height]);
  await editor.drag([100 + width, 500 + height], [100 + width * 1.5, 500 + height * 1.5]);
  const edges = [100, 500, 100 + width * 1.5, 500 + height * 1.5];
  await editor.expectEdges(signature, edges);
  await save(app);
  await leave(app);

  const signed = await exported(app, editor.name);
  // The picture has a thin clear margin around its ink.
  expectNear(changedEdges(editor.pdf, signed, 2), edges, 8);
  expect(changedEdges(editor.pdf, signed, 1)).toBeNull();
  await app.start();
  await editor.reopen();
  await showPage2();
  await editor.expectEdges(signature, edges);
});

test('every tool leaves its mark, which is drawn once after reopening and leaves no trace when deleted', async ({
  app,
  page,
}) => {
  const editor = await Editor.open(app, 1);
  await app.button('Fit page').tap();
  await editor.face(1);
  await editor.use('Underline', [200, 150], [300, 178]);
  await expect(editor.marks('underline').locator('path')).toHaveCount(3);
  await editor.use('Strikeout', [140, 220]);
  await editor.expectEdges(editor.marks('strikeout'), [126.4, 220.5, 152, 220.5], 2);
  await editor.use('Highlight', [100, 700], [300, 760]);
  await editor.expectEdges(editor.marks('highlight'), [100, 700, 300, 760]);
  await app.button('Shape').tap();
  await page.getByRole('radio', { name: 'Red' }).tap();
  await page.getByRole('slider', { name: 'Width', exact: true }).press('ArrowRight');
  for (const [index, shape] of ['Rectangle', 'Ellipse', 'Arrow', 'Line'].entries())
    await editor.use(shape, [60 + index * 120, 400], [160 + index * 120, 480]);
  await editor.expectEdges(editor.marks('shape').nth(1), [180, 400, 280, 480]);
  await expect(editor.marks('shape').nth(2).locator('path')).toHaveCount(2);
  await expect(editor.marks('shape').last().locator('path')).toHaveAttribute('stroke', '#DC2626');
  await expect(editor.marks('shape').last().locator('path')).toHaveAttribute('stroke-width', '3');
  await editor.use('Note', [500, 600]);
  await expect(app.dialog.getByRole('textbox')).toBeFocused();
  await editor.type('Note text', 'Ask about the deposit');

  await editor.use('Eraser', [320, 440], [540, 440]);
  await expect(editor.marks('shape')).toHaveCount(2);
  await app.button('Undo').tap();
  await expect(editor.marks('shape')).toHaveCount(4);
  await editor.use('Select', [100, 440], [-200, 540]);
  await editor.expectEdges(editor.marks('shape').first(), [0, 500, 100, 580]);
  await editor.drag([100, 580], [200, 620]);
  await editor.expectEdges(editor.marks('shape').first(), [0, 500, 200, 620]);
  await save(app);
  await expect(app.button('Undo')).toBeEnabled();
  await leave(app);
  expect(holdsText(await exported(app, editor.name), 'deposit')).toBe(true);

  await editor.reopen();
  await expect(app.button('Undo')).toBeDisabled();
  await app.button('Fit page').tap();
  await editor.face(1);
  await expect(editor.marks()).toHaveCount(8);
  await app.button('Note, Ask about the deposit').tap();
  await expect(app.dialog.getByRole('textbox')).toHaveValue('Ask about the deposit');
  await editor.type('Note text', 'Settled');
  await editor.use('Select', [500, 600]);
  await expect(page.getByText('Settled')).toBeVisible();
  await app.button('Delete').tap();
  await editor.use('Eraser', [140, 100], [140, 300], [100, 730], [100, 440], [580, 440]);
  await expect(editor.marks()).toHaveCount(0);
  await editor.viewer.expectToShow(editor.pdf, 1);
  await save(app);
  await leave(app);
  const cleaned = await exported(app, editor.name);
  expect(changedEdges(editor.pdf, cleaned, 1)).toBeNull();
  expect(['deposit', 'Settled'].filter((text) => holdsText(cleaned, text))).toEqual([]);
});

test('on a turned, cropped page with a unit, marks follow the text and are saved where they were put', async ({
  app,
}) => {
  // Shown 800 points wide and 1,000 high, with its lines running down.
  const editor = await Editor.open(app, [{ rotation: 90, cropBox: [50, 420, 500, 400], userUnit: 2 }]);
  await app.button('Fit page').tap();
  await editor.face(1, 800);
  await editor.use('Highlight', [570, 10], [542, 980]);
  await expect(editor.marks('highlight').locator('path')).toHaveCount(2);
  await editor.expectEdges(editor.marks('highlight'), [531, 44, 582, 822], 3);
  await app.button('Undo').tap();
  await editor.use('Shape', [40, 100], [160, 300]);
  await save(app);
  await leave(app);
  // The pen is 2 points wide.
  expectNear(changedEdges(editor.pdf, await exported(app, editor.name), 1, 1000), [39, 99, 161, 301], 1);
});

test('two fingers zoom and draw nothing, one scrolls once the tool is put down, and a mouse draws', async ({
  app,
  page,
}) => {
  const editor = await Editor.open(app, 3);
  await editor.face(1);
  await app.button('Freehand pen').tap();
  await app.finger.down({ x: 500, y: 500 });
  await app.finger.moveTo({ x: 550, y: 500 });
  await expect(editor.marks('ink')).toHaveCount(1);
  await editor.viewer.pinch({ x: 650, y: 500, apart: 200 }, { x: 650, y: 400, apart: 300 });
  const zoomed = await editor.viewer.restingBox(1);
  expect(zoomed.width / editor.box.width).toBeCloseTo(1.5, 1);
  await expect(editor.marks()).toHaveCount(0);

  await app.button('Freehand pen').tap();
  await app.finger.swipe({ x: 600, y: 600 }, { x: 600, y: 400 });
  expect((await editor.viewer.restingBox(1)).y).toBeLessThan(zoomed.y - 190);
  await expect(app.button('Undo')).toBeDisabled();

  await app.button('Freehand pen').tap();
  await page.mouse.move(500, 500);
  await page.mouse.down();
  await page.mouse.move(600, 600, { steps: 4 });
  await page.mouse.up();
  await expect(app.button('Undo')).toBeEnabled();
  await expect(editor.marks('ink')).toHaveCount(1);
});

test('"Rent 900" becomes "Rent 950", and the export holds no 900', async ({ app }) => {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const sheet = pdf.addPage([595, 842]);
  sheet.drawText('Rent 900', { x: 72, y: 742, size: 14, font });
  sheet.drawText('Due monthly', { x: 72, y: 724, size: 14, font });
  pdf.addPage([595, 842]);
  const editor = await Editor.open(app, Buffer.from(await pdf.save()));
  await editor.face(1);
  const field = app.dialog.getByRole('textbox', { name: 'Replacement text' });

  await editor.use('Edit Text', [100, 95]);
  await expect(field).toHaveValue('Rent 900');
  await editor.type('Replacement text', 'Rent 🏠');
  await expect(field).toHaveAttribute('aria-invalid', 'true');
  await expect(app.dialog.locator('[aria-live]')).toContainText('🏠');
  await expect(field).toHaveValue('Rent 🏠');
  await field.press('Escape');
  await app.button('Cancel', app.page.getByRole('dialog', { name: 'Discard your text?' })).tap();
  await editor.type('Replacement text', 'Rent 925');
  await expect(editor.marks('textEdit')).toHaveText('Rent 925');
  await editor.tap([100, 95]);
  await expect(field).toHaveValue('Rent 925');
  await editor.type('Replacement text', 'Rent 950');
  await expect(editor.marks('textEdit')).toHaveText(['Rent 950']);

  await editor.viewer.area.press('End');
  await editor.face(2);
  await editor.tap([300, 700]);
  await expect(app.status).toContainText('This page has no text to edit');
  await save(app);
  await leave(app);
  const edited = await exported(app, editor.name);
  expect(pageTexts(edited)[0].trim().split(/\n+/)).toEqual(['Rent 950', 'Due monthly']);
  expect(['Rent 900', 'Rent 925'].filter((text) => holdsText(edited, text))).toEqual([]);
});
