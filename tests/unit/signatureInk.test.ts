import { isolateInk } from '@/domain/signatureInk';

const [WIDTH, HEIGHT] = [400, 300];
const BLUE = [30, 40, 120, 255];
const STROKES = { x: 100, y: 120, width: 200, height: 60 };

const isStroke = (x, y) => x >= 100 && x < 300 && y >= 120 && y < 180 && (y < 124 || (x >= 200 && x < 204));

function imageOf(colourAt) {
  const data = new Uint8ClampedArray(WIDTH * HEIGHT * 4);
  for (let y = 0; y < HEIGHT; y++)
    for (let x = 0; x < WIDTH; x++) data.set(colourAt(x, y), (y * WIDTH + x) * 4);
  return { data, width: WIDTH, height: HEIGHT };
}

const pixel = ({ data }, x, y) => [...data.subarray((y * WIDTH + x) * 4, (y * WIDTH + x) * 4 + 4)];

/** Grainy, yellowish, darker to the right, and with the hard shadow of a hand across the bottom. */
function paperAt(x, y) {
  const light = (225 - x / 8) * (y > 160 ? 0.7 : 1) + ((x * 7 + y * 13) % 9);
  return [light, light - 6, light - 24, 255];
}

test("a photo loses its paper, its shadows, the table and a speck, and keeps the ink's colour", () => {
  const photo = imageOf((x, y) => {
    if (x < 40) return [y % 5 ? 70 : 20, 40, 20, 255];
    return isStroke(x, y) || (x === 380 && y === 20) ? BLUE : paperAt(x, y);
  });
  expect(isolateInk(photo)).toEqual(STROKES);
  expect(pixel(photo, 150, 121)).toEqual(BLUE);
  expect(pixel(photo, 201, 175)).toEqual(BLUE);
  expect(pixel(photo, 150, 161)).toEqual([0, 0, 0, 0]);
});

test('broad ink on a white scan stays solid', () => {
  const scan = imageOf((x, y) => (x >= 100 && x < 300 && y >= 120 && y < 180 ? BLUE : [255, 255, 255, 255]));
  expect(isolateInk(scan)).toEqual(STROKES);
  expect(pixel(scan, 200, 150)).toEqual(BLUE);
});

test('a transparent image is only cropped, and keeps a far dot and pale colours', () => {
  const pale = [250, 250, 200, 128];
  const drawing = imageOf((x, y) => (isStroke(x, y) || (x === 380 && y === 20) ? pale : [0, 0, 0, 0]));
  expect(isolateInk(drawing)).toEqual({ x: 100, y: 20, width: 281, height: 160 });
  expect(pixel(drawing, 150, 121)).toEqual(pale);
});

test('bare paper, a black photo and a clear image have no ink', () => {
  const images = [paperAt, () => [0, 0, 0, 255], () => [0, 0, 0, 0]].map(imageOf);
  expect(images.map(isolateInk)).toEqual([null, null, null]);
});
