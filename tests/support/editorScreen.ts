import { expect } from './app';
import { makePdf, pdfFile } from './pdfFixtures';
import { popplerPicture } from './pdfJudges';
import { Viewer } from './pdfViewer';

/** Works on one page of the open PDF. Places are `[x, y]`, in points from the top left of the page as it is shown. */
export class Editor {
  constructor(
    readonly app,
    readonly name,
  ) {
    this.viewer = new Viewer(app);
  }

  /** `content` is a PDF, or what `makePdf` takes. */
  static async open(app, content) {
    const editor = new Editor(app, 'lease.pdf');
    editor.pdf = Buffer.isBuffer(content) ? content : await makePdf(content);
    await Viewer.open(app, pdfFile(editor.name, editor.pdf));
    return editor;
  }

  async reopen() {
    await this.app.item(this.name).tap();
    await this.viewer.drawn(1);
  }

  /** Finds the page on screen. Call it again when the page has moved. `width` is the page's own, in points. */
  async face(number, width = 595) {
    this.box = await this.viewer.restingBox(number);
    this.scale = this.box.width / width;
  }

  onScreen([x, y]) {
    return { x: this.box.x + x * this.scale, y: this.box.y + y * this.scale };
  }

  async drag(first, ...rest) {
    await this.app.finger.down(this.onScreen(first));
    for (const place of rest) await this.app.finger.moveTo(this.onScreen(place), 3);
    await this.app.finger.up();
  }

  tap(place) {
    return this.drag(place);
  }

  async use(tool, ...places) {
    await this.app.button(tool).tap();
    if (places.length > 0) await this.drag(...places);
  }

  async type(label, text) {
    await this.app.dialog.getByRole('textbox', { name: label }).fill(text);
    await this.app.button('Apply', this.app.dialog).tap();
  }

  /** The annotations of one type, or of all, that are drawn over the pages. */
  marks(type = '') {
    return this.viewer.area.getByTestId(new RegExp(`${type} mark$`));
  }

  /** Where an element lies on the page, as `[left, top, right, bottom]` without the width of its strokes. */
  async edgesOf(mark) {
    const { left, top, right, bottom } = await mark.evaluate((each) => each.getBoundingClientRect().toJSON());
    const { x, y } = this.box;
    return [left - x, top - y, right - x, bottom - y].map((edge) => edge / this.scale);
  }

  async expectEdges(mark, edges, tolerance = 1) {
    await expect(async () => expectNear(await this.edgesOf(mark), edges, tolerance)).toPass({
      timeout: 20_000,
    });
  }
}

export function expectNear(actual, expected, tolerance) {
  const errors = expected.map((value, index) => Math.abs(actual[index] - value));
  expect(
    Math.max(...errors),
    `${actual.map((value) => value.toFixed(1))} against ${expected}`,
  ).toBeLessThanOrEqual(tolerance);
}

/** Where Poppler draws two versions of a page differently, as `[left, top, right, bottom]` in points, or null. */
export function changedEdges(before, after, number, longSide = 842) {
  const [one, other] = [before, after].map((pdf) => popplerPicture(pdf, number, 2 * longSide));
  const edges = [Infinity, Infinity, -Infinity, -Infinity];
  for (let index = 0; index < one.data.length; index++) {
    if (Math.abs(one.data[index] - other.data[index]) < 40) continue;
    const [x, y] = [(index >> 2) % one.width, Math.floor((index >> 2) / one.width)];
    edges.splice(
      0,
      4,
      Math.min(edges[0], x),
      Math.min(edges[1], y),
      Math.max(edges[2], x + 1),
      Math.max(edges[3], y + 1),
    );
  }
  return edges[0] === Infinity ? null : edges.map((edge) => edge / 2);
}
