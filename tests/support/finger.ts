export async function centreOf(target) {
  if ('x' in target) return target;
  await target.waitFor();
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Real touch events. A target is a locator or a point. */
export class Finger {
  at = { x: 0, y: 0 };

  constructor(
    readonly page,
    readonly session,
  ) {}

  static async on(page) {
    return new Finger(page, await page.context().newCDPSession(page));
  }

  /** Sends one event for any number of fingers. */
  send(type, points) {
    return this.session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
    });
  }

  async down(target) {
    this.at = await centreOf(target);
    await this.send('touchStart', [this.at]);
  }

  async moveTo(target, steps = 8) {
    const [from, to] = [this.at, await centreOf(target)];
    for (let step = 1; step <= steps; step++) {
      this.at = {
        x: from.x + ((to.x - from.x) * step) / steps,
        y: from.y + ((to.y - from.y) * step) / steps,
      };
      await this.send('touchMove', [this.at]);
    }
  }

  up() {
    return this.send('touchEnd', []);
  }

  async swipe(from, to) {
    await this.down(from);
    await this.moveTo(to);
    await this.up();
  }

  /** Holds until the item is lifted. */
  async lift(target) {
    await this.down(target);
    await this.page.getByTestId('dragged').waitFor();
  }

  async drag(source, target) {
    await this.lift(source);
    await this.moveTo(target);
    await this.up();
  }
}
