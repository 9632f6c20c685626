import { edgeScrollSpeed } from '@/components/drag/dragLoop';

jest.mock('react-native', () => ({}));

const pane = { x: 0, y: 100, width: 300, height: 600 };

test('a pane rests until the pointer is within 72 points of an edge', () => {
  expect([172, 400, 628].map((y) => edgeScrollSpeed(pane, y))).toEqual([0, 0, 0]);
});

test('it scrolls faster nearer the edge, up to 900 points a second', () => {
  expect([664, 700, 900].map((y) => edgeScrollSpeed(pane, y))).toEqual([225, 900, 900]);
  expect([136, 100, 0].map((y) => edgeScrollSpeed(pane, y))).toEqual([-225, -900, -900]);
});

test('a short pane keeps its middle third still', () => {
  expect([130, 160].map((y) => edgeScrollSpeed({ ...pane, height: 90 }, y))).toEqual([0, 0]);
});
