import { expect } from './app';
import { exported, leave, save } from './editing';
import { Editor, expectNear } from './editorScreen';
import { applyChosenFilter, chooseFilter } from './filters';
import { framedPdf, landmarksOf, OLD_WORD, picturesHoldOldWord, twoTonePng } from './landmarks';
import { Organizer } from './organizer';
import { wordsPdf } from './pageOrder';
import { damageOf, holdsText, pageTexts, structureOf } from './pdfReaders';
import { importAll, upload } from './transfers';

const OTHER = 'other.pdf';

/**
 * Takes one edited, marked and signed page through the app's features, and keeps track of what should become of it.
 * Every step starts and ends in the editor.
 */
export class Journey {
  /** `{ isMarked, rotation }` for each page. */
  pages = [{ isMarked: true, rotation: 0 }, {}];
  earlier = [];

  constructor(
    readonly app,
    readonly editor,
  ) {}

  static async start(app) {
    await importAll(app, [upload(OTHER, await wordsPdf(['Other']))]);
    const editor = await Editor.open(app, await framedPdf());
    await app.button('Fit page').tap();
    await editor.face(1);
    await editor.use('Edit Text');
    for (const [place, text] of [
      [[140, 92], 'Rent 950'],
      [[140, 152], ''],
    ]) {
      await editor.tap(place);
      await editor.type('Replacement text', text);
      await app.dialog.waitFor({ state: 'hidden' });
    }
    await editor.use('Highlight', [100, 250], [300, 290]);
    await editor.use('Note', [450, 120]);
    await editor.type('Note', 'Ask first');
    await editor.use('Freehand pen');
    await app.page.getByRole('slider', { name: 'Width', exact: true }).press('End');
    await editor.drag([100, 600], [200, 650]);
    await app.button('Signature').tap();
    await app.button('Add signature').tap();
    const chooser = app.page.waitForEvent('filechooser');
    await app.button('Import image').tap();
    await (await chooser).setFiles([upload('signature.png', twoTonePng())]);
    await expect(app.status).toContainText('added');
    await app.button('Back').tap();
    await app.button('Signature 1').tap();

    const journey = new Journey(app, editor);
    await journey.reopen();
    return journey;
  }

  get marked() {
    return this.pages.findIndex(({ isMarked }) => isMarked);
  }

  change(pages = this.pages) {
    this.earlier.push(this.pages);
    this.pages = pages;
  }

  async open(name) {
    this.editor.name = name;
    this.earlier = [];
    await this.editor.reopen();
  }

  /** Judges the exported file. The first one shows where everything belongs. */
  async judge(name = this.editor.name) {
    const pdf = await exported(this.app, name);
    const texts = pageTexts(pdf);
    expect(texts).toHaveLength(this.pages.length);
    expect(damageOf(pdf)).toBe(0);
    expect(texts.join()).not.toMatch(/900|SECRET/);
    expect([holdsText(pdf, OLD_WORD), holdsText(pdf, '900)'), picturesHoldOldWord(pdf)]).not.toContain(true);
    const objects = JSON.stringify(structureOf(pdf, 'qpdf'));
    expect(objects.match(/Ask first/g)).toHaveLength(this.pages.filter(({ isMarked }) => isMarked).length);
    for (const [index, { isMarked, rotation }] of this.pages.entries()) {
      expect(texts[index].match(/Rent 950/g) ?? []).toHaveLength(isMarked ? 1 : 0);
      if (!isMarked) continue;
      const landmarks = landmarksOf(pdf, index + 1, rotation);
      expectNear(landmarks, (this.landmarks ??= landmarks), 0.7);
    }
  }

  save() {
    return save(this.app);
  }

  async close() {
    await this.save();
    await leave(this.app);
    await this.judge();
  }

  async reopen() {
    await this.close();
    await this.open(this.editor.name);
  }

  async undo() {
    await this.app.button('Undo').tap();
    this.pages = this.earlier.pop();
  }

  async filter() {
    await chooseFilter(this.app, 'Enhance', 'All pages');
    await applyChosenFilter(this.app);
    this.change();
  }

  async resize(size, action) {
    await this.app.button('Resize').tap();
    for (const name of [size, 'Compress'])
      await this.app.page.getByRole('radio', { name, exact: true }).tap();
    await this.app.button(action).tap();
    await this.editor.viewer.area.waitFor();
    await expect(this.app.status).toContainText('Saved');
  }

  async overwrite() {
    await this.resize('A5', 'Overwrite');
    this.change();
  }

  async resizeAsNew() {
    await this.resize('Letter', 'Save as new file');
    const [, name] = /"(.*)"/.exec(await this.app.status.textContent());
    await this.close();
    await this.judge(name);
    await this.open(name);
  }

  async organize(work) {
    const organizer = await Organizer.fromEditor(this.app);
    await organizer.select(this.marked + 1);
    this.change(await work(organizer, this.pages[this.marked]));
    await this.app.button('Done').tap();
  }

  rotate() {
    return this.organize(async (_, page) => {
      await this.app.button('Rotate right').tap();
      return this.pages.with(this.marked, { ...page, rotation: (page.rotation + 90) % 360 });
    });
  }

  duplicatePage() {
    return this.organize(async (_, page) => {
      await this.app.button('Duplicate').tap();
      return this.pages.toSpliced(this.marked, 0, page);
    });
  }

  reorder() {
    return this.organize(async (organizer, page) => {
      const isLast = this.marked === this.pages.length - 1;
      const gap = await organizer.beside(...(isLast ? [1, 'before'] : [this.marked + 2, 'after']));
      await this.app.finger.drag(organizer.cell(this.marked + 1), gap);
      return this.pages.toSpliced(this.marked, 1).toSpliced(isLast ? 0 : this.marked + 1, 0, page);
    });
  }

  /** Goes on in the other document, with the marked page at its end. */
  async insertIntoOther() {
    const { name } = this.editor;
    await this.close();
    await this.open(OTHER);
    const organizer = await Organizer.fromEditor(this.app);
    await organizer.insert('Pages from another PDF');
    await organizer.offered(name).tap();
    await organizer.offered(`Page ${this.marked + 1}`).tap();
    await this.app.button('Insert', this.app.dialog).tap();
    await expect(organizer.cells).toHaveCount(2);
    await this.app.button('Done').tap();
    this.pages = [{}, this.pages[this.marked]];
  }

  /** Goes on in the result. */
  async merge() {
    await this.close();
    await this.app.button('Select').tap();
    for (const name of [OTHER, this.editor.name]) await this.app.item(name).tap();
    await this.app.button('Merge').tap();
    await this.app.page.getByRole('list', { name: 'PDFs to merge' }).waitFor();
    await this.app.button('Merge').tap();
    await expect(this.app.status).toContainText('Merged');
    this.pages = [{}, ...this.pages];
    await this.open(/"(.*)"/.exec(await this.app.status.textContent())[1]);
  }

  /** Goes on in a duplicate that has been in Trash, and whose original is gone for good. */
  async duplicateAndTrash() {
    const { app, editor } = this;
    await this.close();
    await app.choose(editor.name, 'Duplicate');
    await expect(app.status).toContainText('Created');
    const [, copy] = /"(.*)"/.exec(await app.status.textContent());
    for (const name of [editor.name, copy]) await app.choose(name, 'Delete');
    await app.button('Trash').tap();
    await expect(app.item(copy)).toHaveAccessibleName(/days left/);
    await app.choose(copy, 'Restore');
    await expect(app.status).toContainText('Restored');
    await app.button('Clear trash').tap();
    await app.dialog.getByRole('button').last().tap();
    await expect(app.status).toContainText('Trash is empty');
    await app.treeRow('Library').tap();
    await this.open(copy);
  }

  async deleteSignature() {
    for (const name of ['Signature', 'Manage', 'Delete signature 1']) await this.app.button(name).tap();
    await this.app.button('Delete', this.app.dialog).tap();
    await expect(this.app.status).toContainText('Signature deleted');
    await this.app.button('Back').tap();
  }
}
