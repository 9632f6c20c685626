import * as fc from 'fast-check';

import {
  mapPoint,
  mapRect,
  pageToView,
  rotated,
  viewSize,
  viewToPage,
  withLongSide,
} from '@/domain/pageGeometry';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const points = fc.record({ x: between(-2000, 2000), y: between(-2000, 2000) });
const rects = fc.record({
  x: between(-500, 500),
  y: between(-500, 500),
  width: between(3, 3000),
  height: between(3, 3000),
});
const pages = fc.record({
  box: rects,
  rotation: fc.constantFrom(0, 90, 180, 270),
  userUnit: between(0.5, 20),
});
const scales = between(0.25, 8);
const near = (values) =>
  Object.fromEntries(Object.entries(values).map(([key, value]) => [key, expect.closeTo(value, 5)]));

test('points and rectangles come back from the screen to where they were on the page', () => {
  fc.assert(
    fc.property(pages, scales, points, rects, (page, scale, point, rect) => {
      const [there, back] = [pageToView(page, scale), viewToPage(page, scale)];
      expect(mapPoint(back, mapPoint(there, point))).toEqual(near(point));
      expect(mapRect(back, mapRect(there, rect))).toEqual(near(rect));
    }),
  );
});

test('the crop box fills the view exactly', () => {
  fc.assert(
    fc.property(pages, scales, (page, scale) => {
      expect(mapRect(pageToView(page, scale), page.box)).toEqual(
        near({ x: 0, y: 0, ...viewSize(page, scale) }),
      );
    }),
  );
});

test.each([
  [0, { x: 20, y: 360 }],
  [90, { x: 40, y: 20 }],
  [180, { x: 180, y: 40 }],
  [270, { x: 360, y: 180 }],
])('turned %i degrees clockwise, a point near the bottom left corner is shown at %j', (rotation, shown) => {
  const page = { box: { x: 50, y: 70, width: 100, height: 200 }, rotation, userUnit: 2 };
  expect(mapPoint(pageToView(page), { x: 60, y: 90 })).toEqual(shown);
});

test('rotations add up modulo 360, either way', () => {
  const page = { box: { x: 0, y: 0, width: 1, height: 2 }, rotation: 270, userUnit: 1 };
  expect([90, 180, -360, -450].map((degrees) => rotated(page, degrees).rotation)).toEqual([0, 90, 270, 180]);
});

test('a very thin page is still one pixel wide', () => {
  expect(withLongSide({ width: 3, height: 14400 }, 300)).toEqual({ width: 1, height: 300 });
});
