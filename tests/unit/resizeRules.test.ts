import * as fc from 'fast-check';

import { mapRect, viewSize } from '@/domain/pageGeometry';
import { PAPER_SIZES } from '@/domain/paper';
import { fitToPaper, readMillimetres } from '@/domain/resizing';
import { sampleOf } from '@/engine/writer/resizing/sampling';

test.each([
  ['210,5', 210.5],
  ['210.5', 210.5],
  ['  210.5 ', 210.5],
  ['210,', 210],
  ['148 mm', 148],
  ['50', 50],
  ['1000', 1000],
  ['1,000', 1000],
  ['٢١٠٫٥', 210.5],
  ['２１０', 210],
])('"%s" is %d mm', (typed, value) => expect(readMillimetres(typed)).toEqual({ value }));

test.each(['49.9', '1000,1', '0', '-100', '9'.repeat(400)])('"%s" is out of range', (typed) =>
  expect(readMillimetres(typed)).toEqual({ error: 'Use 50 to 1000 mm' }),
);

test.each(['', ' ', 'A4', '1e2', '0x80', '210,5,1', '2 10', '8 in', '.'])('"%s" is no number', (typed) =>
  expect(readMillimetres(typed)).toEqual({ error: 'Enter a number, such as 210.5' }),
);

test('any page fills the paper one way, is centred, and stays landscape', () => {
  const [place, side] = [fc.integer({ min: -900, max: 900 }), fc.integer({ min: 3, max: 14400 })];
  const pages = fc.record({
    box: fc.record({ x: place, y: place, width: side, height: side }),
    rotation: fc.constantFrom(0, 90, 180, 270),
    userUnit: fc.constantFrom(1, 5),
  });
  const property = fc.property(pages, (page) => {
    const { size, matrix } = fitToPaper(page, PAPER_SIZES.Letter);
    const before = viewSize(page);
    expect(viewSize({ box: { x: 0, y: 0, ...size }, rotation: page.rotation, userUnit: 1 })).toEqual(
      before.width > before.height ? { width: 792, height: 612 } : { width: 612, height: 792 },
    );
    const { x, y, width, height } = mapRect(matrix, page.box);
    expect([2 * x + width, 2 * y + height, Math.min(x, y)]).toEqual(
      [size.width, size.height, 0].map((value) => expect.closeTo(value)),
    );
    expect(matrix[0]).toBe(matrix[3]);
  });
  fc.assert(property, { seed: 5 });
});

test('a custom size that is wider than it is tall is used as typed', () => {
  const page = { box: { x: 0, y: 0, width: 300, height: 400 }, rotation: 0, userUnit: 1 };
  expect(fitToPaper(page, { width: 800, height: 200 }).size).toEqual({ width: 800, height: 200 });
});

test('a few images stand for every byte of a large file, and each kind for its own', () => {
  const scans = Array.from({ length: 500 }, (_, index) => ({
    bytes: 4e5 + index,
    pixels: 4e6,
    isJpeg: true,
  }));
  const lossless = { bytes: 2e7, pixels: 8e6, isJpeg: false };
  const sample = sampleOf([...scans, lossless]);
  expect(sample.size).toBeLessThan(10);
  expect(sample.get(lossless)).toBe(lossless.bytes);
  const sum = (values) => values.reduce((total, value) => total + value);
  expect(sum([...sample.values()])).toBeCloseTo(sum([...scans, lossless].map(({ bytes }) => bytes)));
});
