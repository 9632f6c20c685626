import type { Rect, Size } from './pageGeometry';

/** Red, green, blue and alpha, row by row. */
interface Pixels extends Size {
  data: Uint8ClampedArray;
}

/** An image has a transparent ground when this share of it is clear. Rounded corners on a screenshot are less. */
const CLEAR_SHARE = 0.05;
/** How much darker than its paper a pixel is where ink starts to show, and where it is solid. */
const INK = { faint: 0.14, solid: 0.4 };
/** No pen stroke is wider than this share of a photo's longer side. */
const WIDEST_STROKE = 1 / 20;
/** A ground this much darker than the lightest is the table that the paper lies on. */
const TABLE_LIGHTNESS = 0.45;
/** Ink beyond a gap of this share of the image is dirt when it is less than that share of all ink. */
const SPECK = { gap: 0.04, share: 0.004 };
const LEAST_ALPHA = 24;

function hasTransparentGround({ data }: Pixels): boolean {
  let clear = 0;
  for (let at = 3; at < data.length; at += 4) if ((data[at] as number) < LEAST_ALPHA) clear++;
  return clear >= (CLEAR_SHARE * data.length) / 4;
}

/** As if the image lay on white. */
function lightnessOf({ data }: Pixels): Uint8Array {
  return new Uint8Array(data.length / 4).map((_, index) => {
    const channel = (offset: number): number => data[index * 4 + offset] as number;
    const lightness = 0.3 * channel(0) + 0.59 * channel(1) + 0.11 * channel(2);
    return Math.round(255 - ((255 - lightness) * channel(3)) / 255);
  });
}

/** Gives each value the greatest (or the least) within `reach` along its row, and swaps rows for columns. */
function spread(values: Uint8Array, rowLength: number, reach: number, sign: 1 | -1): Uint8Array {
  const result = new Uint8Array(values.length);
  const rowCount = values.length / rowLength;
  // The places that may yet hold the extreme, the most extreme first.
  const queue = new Int32Array(rowLength);
  for (let row = 0; row < rowCount; row++) {
    const valueAt = (place: number): number => values[row * rowLength + place] as number;
    let [head, tail] = [0, 0];
    for (let next = 0; next < rowLength + reach; next++) {
      if (next < rowLength) {
        while (tail > head && sign * valueAt(queue[tail - 1] as number) <= sign * valueAt(next)) tail--;
        queue[tail++] = next;
      }
      const place = next - reach;
      if ((queue[head] as number) < place - reach) head++;
      if (place >= 0) result[place * rowCount + row] = valueAt(queue[head] as number);
    }
  }
  return result;
}

/** How light the paper is at each pixel, also under the ink. */
function paperOf(lightness: Uint8Array, { width, height }: Size): Uint8Array {
  const rim = lightness
    .filter((_, index) => index < width || index >= width * (height - 1) || (index + 1) % width < 2)
    .sort();
  // A scan's paper is white all round, and whatever is darker within is ink, however broad.
  const darkestRim = rim[Math.floor(rim.length / 10)] as number;
  if (darkestRim >= 240) return lightness.map(() => darkestRim);
  // In a photo, spreading the light and then the dark wipes out strokes but keeps the edges of shadows.
  const reach = Math.ceil((Math.max(width, height) * WIDEST_STROKE) / 2);
  const bothWays = (values: Uint8Array, sign: 1 | -1): Uint8Array =>
    spread(spread(values, width, reach, sign), height, reach, sign);
  return bothWays(bothWays(lightness, 1), -1);
}

function clearPaper(image: Pixels): void {
  const lightness = lightnessOf(image);
  const paper = paperOf(lightness, image);
  const table = TABLE_LIGHTNESS * paper.reduce((most, value) => Math.max(most, value));
  paper.forEach((ground, index) => {
    const darkness = ground > table ? 1 - (lightness[index] as number) / ground : 0;
    const alpha = (darkness - INK.faint) / (INK.solid - INK.faint);
    // Nothing of the photo stays hidden in clear pixels.
    if (alpha <= 0) image.data.fill(0, index * 4, index * 4 + 4);
    else image.data[index * 4 + 3] = 255 * alpha;
  });
}

/** From the first place with ink to the last, without outlying clusters of less than `leastInk`. */
function inkedSpan(inkAt: Uint32Array, leastInk: number): [start: number, length: number] | null {
  const clusters: { first: number; last: number; ink: number }[] = [];
  inkAt.forEach((ink, place) => {
    if (ink === 0) return;
    const open = clusters.at(-1);
    if (open && place - open.last <= SPECK.gap * inkAt.length)
      Object.assign(open, { last: place, ink: open.ink + ink });
    else clusters.push({ first: place, last: place, ink });
  });
  const kept = clusters.filter(({ ink }) => ink >= leastInk);
  const [first, last] = [kept[0], kept.at(-1)];
  return first && last ? [first.first, last.last + 1 - first.first] : null;
}

function boundsOfInk({ data, width, height }: Pixels, speckShare: number): Rect | null {
  const [columns, rows] = [new Uint32Array(width), new Uint32Array(height)];
  let total = 0;
  for (let index = 0; index < width * height; index++) {
    const alpha = data[index * 4 + 3] as number;
    if (alpha < LEAST_ALPHA) continue;
    (columns[index % width] as number) += alpha;
    (rows[Math.floor(index / width)] as number) += alpha;
    total += alpha;
  }
  const [across, down] = [inkedSpan(columns, speckShare * total), inkedSpan(rows, speckShare * total)];
  return across && down && { x: across[0], y: down[0], width: across[1], height: down[1] };
}

/** Makes the paper transparent in place, unless the ground is already. Gives the ink's bounds, or null for none. */
export function isolateInk(image: Pixels): Rect | null {
  if (hasTransparentGround(image)) return boundsOfInk(image, 0);
  clearPaper(image);
  return boundsOfInk(image, SPECK.share);
}
