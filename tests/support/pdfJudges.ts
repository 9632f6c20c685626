import { execFileSync } from 'node:child_process';

import { PNG } from 'pngjs';

/** One page as poppler draws it, `longSide` pixels along its longer side. `pdf` is a path or bytes. */
export function popplerPicture(pdf, pageNumber, longSide) {
  const [source, input] = typeof pdf === 'string' ? [pdf] : ['-', pdf];
  const page = ['-f', pageNumber, '-l', pageNumber, '-singlefile'];
  const options = ['-png', '-cropbox', '-scale-to', Math.round(longSide), ...page, source].map(String);
  return PNG.sync.read(execFileSync('pdftoppm', options, { input, maxBuffer: 2 ** 28, stdio: 'pipe' }));
}

/** Cells along each side. They are coarse enough that two renderers' smoothing and font hinting even out. */
const GRID = 24;
/** Pixels left out at the edges, where a screenshot takes in what lies behind the page. */
const RIM = 2;

/** The mean darkness, 0 to 255, of each colour channel in each cell. */
function inkByCell({ width, height, data }, ignored) {
  const sums = new Float64Array(GRID * GRID * 3);
  const counts = new Float64Array(GRID * GRID);
  for (let y = RIM; y < height - RIM; y++)
    for (let x = RIM; x < width - RIM; x++) {
      if (ignored?.(x / width, y / height)) continue;
      const cell = Math.floor((y * GRID) / height) * GRID + Math.floor((x * GRID) / width);
      counts[cell]++;
      for (let channel = 0; channel < 3; channel++)
        sums[cell * 3 + channel] += 255 - data[(y * width + x) * 4 + channel];
    }
  return sums.map((sum, index) => sum / (counts[Math.floor(index / 3)] || 1));
}

/**
 * How two pictures of a page differ, or null when they show the same.
 * A blank page differs by all of the ink, and a missing image by much in a few cells.
 * `ignored` picks out points, given as fractions of the page, that are not compared.
 */
export function pictureDifference(actual, expected, ignored = undefined) {
  const shape = actual.width / actual.height / (expected.width / expected.height);
  if (Math.abs(shape - 1) > 0.02) return `the proportions differ by a factor of ${shape.toFixed(2)}`;
  const [drawn, wanted] = [inkByCell(actual, ignored), inkByCell(expected, ignored)];
  const errors = drawn.map((ink, index) => Math.abs(ink - wanted[index]));
  const sum = (values) => values.reduce((total, value) => total + value, 0);
  const share = sum(errors) / Math.max(sum(wanted), 1);
  const worst = Math.max(...errors);
  return share > 0.45 || worst > 64
    ? `${Math.round(share * 100)}% of the ink differs, and one cell by ${Math.round(worst)} of 255`
    : null;
}

/** Of the pixels that are not paper, the share that is solid ink. Text scaled up from a small picture has few. */
export function sharpness({ data }) {
  let [inked, solid] = [0, 0];
  for (let index = 1; index < data.length; index += 4) {
    if (data[index] < 224) inked++;
    if (data[index] < 32) solid++;
  }
  return solid / Math.max(inked, 1);
}
