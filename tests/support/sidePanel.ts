import { PDFDocument, StandardFonts } from 'pdf-lib';

import { expect, named } from './app';
import { A4 } from './pdfFixtures';

/** A PDF with a page for each list of lines. A line is `[text, x, y]`. */
export async function textPdf(pages) {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const lines of pages) {
    const page = pdf.addPage(A4);
    for (const [text, x, y] of lines) page.drawText(text, { x, y, size: 16, font });
  }
  return Buffer.from(await pdf.save({ objectsPerTick: Infinity }));
}

/** The editor's side panel, as a person sees it. */
export class SidePanel {
  constructor(readonly app) {}

  get area() {
    return this.app.page.getByRole('complementary', { name: 'Side panel' });
  }

  get grip() {
    return this.app.page.getByRole('slider', { name: 'Panel width' });
  }

  get field() {
    return this.area.getByRole('textbox', { name: 'Search text' });
  }

  get results() {
    return this.rows('Search results');
  }

  rows(list) {
    return this.area.getByRole('list', { name: list }).getByRole('listitem');
  }

  row(name) {
    return this.area.getByRole('listitem', { name: named(name) });
  }

  /** Types the query, and waits for the search to end. */
  async search(query) {
    if (!(await this.field.isVisible())) await this.app.button('Search').tap();
    await this.field.fill(query);
    await expect(this.area).toContainText(/results? on [\d,]+ page|No matches|No searchable text/, {
      timeout: 90_000,
    });
  }

  async addBookmark(label = undefined) {
    await this.app.button('Add bookmark').tap();
    if (label) await this.app.dialog.getByRole('textbox', { name: 'Name' }).fill(label);
    await this.app.button('Add', this.app.dialog).tap();
    await this.app.dialog.waitFor({ state: 'hidden' });
  }
}
