import { confine, screenToStack, steppedZoom } from '@/domain/camera';
import { followFingers, slipped } from '@/domain/fingers';
import { currentPage, pageRect, pagesIn, pinned, stackPages, tilesCovering } from '@/domain/pageStack';

const SHEET = { width: 600, height: 800 };
const rows = (y, height) => ({ x: -300, y, width: 600, height });

describe('the page stack', () => {
  const stack = stackPages(Array(1000).fill(SHEET));

  test('only the pages in view and their neighbours are listed', () => {
    expect(pagesIn(stack, rows(pageRect(stack, 500).y + 700, 400), 1)).toEqual([499, 500, 501, 502]);
    expect(pagesIn(stack, rows(-50, 100), 1)).toEqual([0, 1]);
  });

  test('a pinned page stays put when a page above it turns out to be larger', () => {
    const grown = stackPages(
      stack.sizes.map((size, index) => (index === 3 ? { width: 2000, height: 5000 } : size)),
    );
    const page = pageRect(stack, 500);
    expect(pageRect(pinned(grown, 500, page.y), 500)).toEqual(page);
  });

  test('the current page is the one most in view, and the last at the end', () => {
    expect(currentPage(stack, rows(0, 3000))).toBe(0);
    expect(currentPage(stack, rows(700, 400))).toBe(1);
    expect(currentPage(stack, rows(stack.bounds.height - 3000, 3000))).toBe(999);
  });

  test('tiles cover the part in view and end at the edge of the page', () => {
    expect(
      tilesCovering(SHEET, { x: 500, y: 780, width: 100, height: 20 }, { width: 2400, height: 3200 }),
    ).toEqual([
      { x: 1024, y: 3072, width: 1024, height: 128 },
      { x: 2048, y: 3072, width: 352, height: 128 },
    ]);
  });
});

describe('the camera', () => {
  test('it centres what is narrower than the screen, and stops at the end of what is longer', () => {
    const bounds = { x: -100, y: 0, width: 200, height: 2000 };
    expect(confine({ x: 999, y: Infinity, zoom: 2 }, bounds, { width: 1000, height: 800 })).toEqual({
      x: -250,
      y: 1600,
      zoom: 2,
    });
  });

  test('zoom steps end at 400%, and halve or double below 25%', () => {
    expect([
      steppedZoom(0.25, -1),
      steppedZoom(0.02, 1),
      steppedZoom(1.1, -1),
      steppedZoom(1.1, 1),
      steppedZoom(4, 1),
    ]).toEqual([0.125, 0.04, 1, 1.25, 4]);
  });
});

describe('fingers', () => {
  const START = { x: 0, y: 1000, zoom: 2 };
  /** Each moment lists the fingers that are down, as [x, y]. */
  function play(hasTool, ...moments) {
    let [touch, camera] = [{ owner: 'nobody' }, START];
    const strokes = [];
    for (const moment of moments) {
      const fingers = moment.map(([x, y]) => ({ x, y }));
      const step = followFingers(touch, fingers, camera, hasTool, 0.25);
      camera = step.camera ?? camera;
      touch = slipped(step.touch, fingers, camera);
      if (step.stroke) strokes.push(`${step.stroke.phase} ${step.stroke.at.x},${step.stroke.at.y}`);
    }
    return { camera, strokes };
  }
  const pair = (y, apart = 100) => [-1, 1].map((side) => [300 + (side * apart) / 2, y]);

  test('one scrolls when there is no tool', () => {
    expect(play(false, [[100, 300]], [[80, 100]], [])).toEqual({
      camera: { x: 10, y: 1100, zoom: 2 },
      strokes: [],
    });
  });

  test('one belongs to the tool, and moves nothing', () => {
    expect(play(true, [[100, 300]], [[80, 100]], [])).toEqual({
      camera: START,
      strokes: ['start 50,1150', 'move 40,1050', 'end 40,1050'],
    });
  });

  test('a second cancels the stroke and scrolls, and the one left behind does not draw', () => {
    expect(play(true, [[250, 300]], pair(300), pair(100), [[250, 100]], [[250, 80]], [])).toEqual({
      camera: { x: 0, y: 1110, zoom: 2 },
      strokes: ['start 125,1150', 'cancel 125,1150'],
    });
  });

  test('two keep hold of the point between them, also at the zoom limit', () => {
    const { camera } = play(true, pair(300), pair(200, 500));
    expect(camera.zoom).toBe(4);
    expect(screenToStack(camera, { x: 300, y: 200 })).toEqual(screenToStack(START, { x: 300, y: 300 }));
  });
});
