import * as fc from 'fast-check';

import { CellLayout, columnsFor } from '@/components/list/CellLayout';

const SPACING = { padding: 4, gap: 12, tail: 80 };
const grid = new CellLayout(
  [
    { count: 3, columns: 2, cellHeight: 60 },
    { count: 5, columns: 4, cellHeight: 200 },
  ],
  444,
  SPACING,
);

test('as many columns as fit, and at least one', () => {
  expect([100, 359, 360].map((width) => columnsFor(width, 170, SPACING))).toEqual([1, 1, 2]);
});

test('each section starts on a new row', () => {
  expect(grid.frameOf(1)).toEqual({ x: 228, y: 4, width: 212, height: 60 });
  expect(grid.frameOf(3)).toEqual({ x: 4, y: 148, width: 100, height: 200 });
  expect(grid.height).toBe(644);
  expect(() => grid.frameOf(8)).toThrow(RangeError);
});

test('a gap belongs to the nearer cell, and an empty place to none', () => {
  expect([69, 70].map((y) => grid.indexAt({ x: 10, y }))).toEqual([0, 2]);
  expect(grid.indexAt({ x: 300, y: 100 })).toBeUndefined();
  expect(grid.indexAt({ x: 10, y: 600 })).toBeUndefined();
});

test('every cell is found where it is drawn, and is drawn when in view', () => {
  const section = fc.record({
    count: fc.nat(20),
    columns: fc.integer({ min: 1, max: 5 }),
    cellHeight: fc.integer({ min: 40, max: 240 }),
  });
  fc.assert(
    fc.property(
      fc.array(section, { maxLength: 3 }),
      fc.integer({ min: -300, max: 3000 }),
      (sections, top) => {
        const layout = new CellLayout(sections, 800, SPACING);
        const [first, end] = layout.rangeBetween(top, top + 600);
        expect(end).toBeLessThanOrEqual(layout.count);
        for (let index = 0; index < layout.count; index++) {
          const { x, y, width, height } = layout.frameOf(index);
          expect(layout.indexAt({ x: x + width / 2, y: y + height / 2 })).toBe(index);
          if (y + height > top && y < top + 600) expect(index >= first && index < end).toBe(true);
        }
      },
    ),
    { seed: 1, numRuns: 50 },
  );
});

test('the nearest gap is beside a cell in a grid, above or below it in a list, and found from outside', () => {
  expect(grid.gapAt({ x: 240, y: 30 })).toEqual({ index: 1, line: { x: 222, y: 4, width: 0, height: 60 } });
  expect(grid.gapAt({ x: 900, y: -50 }).index).toBe(2);
  expect(grid.gapAt({ x: 10, y: 9000 }).index).toBe(8);
  const listOf = (count) => new CellLayout([{ count, columns: 1, cellHeight: 60 }], 108, SPACING);
  expect(listOf(3).gapAt({ x: 5, y: 50 })).toEqual({
    index: 1,
    line: { x: 4, y: 70, width: 100, height: 0 },
  });
  expect(listOf(3).gapAt({ x: 99, y: -50 }).index).toBe(0);
  expect(listOf(0).gapAt({ x: 5, y: 5 })).toBeUndefined();
});
