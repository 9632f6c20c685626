import { expect, named } from './app';
import { exported, leave, save } from './editing';

/** The Page Organizer, as a person sees it. */
export class Organizer {
  constructor(readonly app) {}

  /** Opens a document of the library, and then its pages. */
  static async open(app, name) {
    await app.item(name).tap();
    return Organizer.fromEditor(app);
  }

  static async fromEditor(app) {
    await app.button('Pages').tap();
    const organizer = new Organizer(app);
    await organizer.cells.first().waitFor();
    return organizer;
  }

  get list() {
    return this.app.page.getByRole('list', { name: 'Pages', exact: true });
  }

  get cells() {
    return this.list.getByRole('listitem');
  }

  cell(number) {
    return this.list.getByRole('listitem', { name: named(`Page ${number}`) });
  }

  /** A point in the half of a cell that aims at the gap "before" or "after" it. */
  async beside(number, side) {
    const { x, y, width, height } = await this.cell(number).boundingBox();
    return { x: x + width * (side === 'before' ? 0.2 : 0.8), y: y + height / 2 };
  }

  /** Selects these pages and no others. */
  async select(...numbers) {
    const none = this.app.button('Select none');
    if (await none.isEnabled()) await none.tap();
    for (const number of numbers) await this.cell(number).tap();
    await expect(this.app.page.getByText(`${numbers.length} selected`)).toBeVisible();
  }

  /** `position` is the name of a choice, such as "Before page 2". */
  async insert(content, position = undefined) {
    await this.app.button('Insert').tap();
    if (position) await this.app.dialog.getByRole('radio', { name: position }).tap();
    await this.app.button(content, this.app.dialog).tap();
  }

  /** An item of the open picker. */
  offered(name) {
    return this.app.dialog.getByRole('listitem', { name: named(name) });
  }

  /** Saves, goes back to the library, and gives the bytes that Export gives. */
  async finish(name) {
    await this.app.button('Done').tap();
    await save(this.app);
    await leave(this.app);
    return exported(this.app, name);
  }
}
