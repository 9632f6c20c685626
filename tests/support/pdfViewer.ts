import { PNG } from 'pngjs';

import { expect } from './app';
import { pictureDifference, popplerPicture } from './pdfJudges';
import { importAll } from './transfers';

/** An open PDF, as a person sees it. */
export class Viewer {
  constructor(readonly app) {}

  /** Imports the file, which is a path or a `pdfFile`, and opens it. */
  static async open(app, file, name = file.name) {
    await importAll(app, [file]);
    await app.item(name).tap();
    const viewer = new Viewer(app);
    await viewer.drawn(1);
    return viewer;
  }

  get pages() {
    return this.area.getByRole('img', { name: /^Page \d+$/ });
  }

  get zoom() {
    return this.app.page.getByText(/^\d+%$/);
  }

  get indicator() {
    return this.app.page.getByText(/^[\d,]+ of [\d,]+$/);
  }

  get area() {
    return this.app.page.getByRole('group', { name: 'Document' });
  }

  sheet(number) {
    return this.area.getByRole('img', { name: `Page ${number}`, exact: true });
  }

  drawn(number) {
    return this.sheet(number).locator('img').first().waitFor();
  }

  /** The page's box once it has stopped moving. */
  async restingBox(number) {
    let last;
    await expect
      .poll(
        async () => {
          const before = last;
          last = await this.sheet(number).boundingBox();
          return JSON.stringify(before) === JSON.stringify(last);
        },
        { intervals: [200] },
      )
      .toBe(true);
    return last;
  }

  async screenshot(clip) {
    return PNG.sync.read(await this.app.page.screenshot({ clip }));
  }

  /** Two fingers side by side, whose middle and distance go from one `{ x, y, apart }` to another. */
  async pinch(from, to) {
    const fingersAt = (share) => {
      const [x, y, apart] = ['x', 'y', 'apart'].map((key) => from[key] + (to[key] - from[key]) * share);
      return [-1, 1].map((side) => ({ x: x + (side * apart) / 2, y }));
    };
    await this.app.finger.send('touchStart', fingersAt(0));
    for (let step = 1; step <= 8; step++) await this.app.finger.send('touchMove', fingersAt(step / 8));
    await this.app.finger.up();
  }

  /** Fits the page being read, and waits until it looks as poppler draws it, apart from any `ignored` part. */
  async expectToShow(pdf, number, ignored = undefined) {
    await this.app.button('Fit page').tap();
    await this.drawn(number);
    const box = await this.restingBox(number);
    const expected = popplerPicture(pdf, number, 2 * Math.max(box.width, box.height));
    await expect
      .poll(async () => pictureDifference(await this.screenshot(box), expected, ignored), {
        message: `page ${number}`,
      })
      .toBeNull();
  }
}
