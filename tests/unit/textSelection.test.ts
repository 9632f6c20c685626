import { rowsOf } from '@/domain/textRows';
import { draggedBox, draggedText, tappedText } from '@/domain/textSelection';
import { pointOnLine } from '@/domain/textRuns';

const REACH = 5;

/** Ten-point monospaced text, so that each character is 6 wide. */
const run = (text, x, y, more = {}) => ({
  text,
  origin: { x, y },
  angle: 0,
  length: text.length * 6,
  ascent: 8,
  descent: 2,
  fontSize: 10,
  fontFamily: 'monospace',
  isRightToLeft: false,
  endsLine: false,
  ...more,
});
const column = (x, lengths = [20, 20, 20, 20]) =>
  lengths.map((length, line) => run('m'.repeat(length), x, 700 - line * 12));
/** Each line as [left, right, baseline]. */
const spans = (lines) =>
  lines?.map(({ origin, length }) => [origin.x, origin.x + length, origin.y].map(Math.round));
const drag = (runs, [x, y], [toX, toY]) =>
  spans(draggedText(rowsOf(runs), { x, y }, { x: toX, y: toY }, REACH));

test('a drag along a line snaps to characters, in either direction and with a wandering finger', () => {
  const expected = [[112, 160, 688]];
  expect(drag(column(100), [113, 691], [161, 691])).toEqual(expected);
  expect(drag(column(100), [161, 691], [113, 691])).toEqual(expected);
  expect(drag(column(100), [113, 694], [161, 685])).toEqual(expected);
  expect(drag(column(100), [40, 691], [400, 691])).toEqual([[100, 220, 688]]);
});

test('a drag over several lines takes the rest of the first, all between and the start of the last', () => {
  const expected = [
    [160, 220, 700],
    [100, 220, 688],
    [100, 130, 676],
  ];
  expect(drag(column(100), [160, 703], [130, 679])).toEqual(expected);
  expect(drag(column(100), [130, 679], [160, 703])).toEqual(expected);
});

describe.each([
  ['one after the other', [...column(100, [20, 20, 5, 20]), ...column(232)]],
  ['line by line', column(100, [20, 20, 5, 20]).flatMap((left, line) => [left, column(232)[line]])],
])('with two columns written %s', (_order, runs) => {
  test('a drag stays in its column, also when it ends beyond a short line', () => {
    expect(drag(runs, [160, 703], [218, 679])).toEqual([
      [160, 220, 700],
      [100, 220, 688],
      [100, 130, 676],
    ]);
    expect(drag(runs, [244, 691], [256, 679])).toEqual([
      [244, 352, 688],
      [232, 256, 676],
    ]);
  });
});

test('a drag from the foot of one column to the head of the next follows the text', () => {
  expect(drag([...column(100), ...column(232)], [160, 667], [256, 691])).toEqual([
    [160, 220, 664],
    [232, 352, 700],
    [232, 256, 688],
  ]);
});

test('runs of one line are marked as one, under a footnote mark too, but not across a table', () => {
  const mark = run('1', 130, 703, { ascent: 5, descent: 1, fontSize: 6 });
  const runs = [
    run('Total', 100, 700),
    mark,
    run('due', 142, 700),
    run(' ', 160, 700, { length: 140 }),
    run('900', 300, 700),
  ];
  expect(drag(runs, [95, 703], [330, 703])).toEqual([
    [100, 160, 700],
    [300, 318, 700],
  ]);
});

test('right-to-left lines are taken from the right', () => {
  const runs = [700, 688].map((y) => run('ש'.repeat(20), 100, y, { isRightToLeft: true }));
  expect(drag(runs, [160, 703], [190, 691])).toEqual([
    [100, 160, 700],
    [190, 220, 688],
  ]);
});

test.each([90, 180, 270, 30])(
  'text at %d degrees is followed, and text that crosses it is left',
  (degrees) => {
    const angle = (degrees * Math.PI) / 180;
    const at = (along, above) => pointOnLine({ origin: { x: 300, y: 300 }, angle }, along, above);
    const runs = [0, -12].map((above) => run('m'.repeat(20), 0, 0, { origin: at(0, above), angle }));
    const crossing = run('DRAFT', 0, 0, { origin: at(100, -20), angle: angle + 1 });
    const lines = draggedText(rowsOf([runs[0], crossing, runs[1]]), at(60, 3), at(30, -9), REACH);
    expect(lines.map(({ length }) => Math.round(length))).toEqual([60, 30]);
    expect(lines.map((line) => line.angle)).toEqual([angle, angle]);
    expect(lines[0].origin.x).toBeCloseTo(at(60, 0).x);
    expect(lines[1].origin.y).toBeCloseTo(at(0, -12).y);
  },
);

test('a tap takes the word under it, and nothing away from text', () => {
  const rows = rowsOf([run('Rent is d', 100, 700), run('ue today', 154, 700)]);
  expect(spans(tappedText(rows, { x: 150, y: 703 }, REACH))).toEqual([[148, 166, 700]]);
  expect(tappedText(rows, { x: 150, y: 600 }, REACH)).toEqual([]);
});

test('a drag that touches no text is left to be a box', () => {
  expect(drag(column(100), [100, 400], [200, 300])).toBeUndefined();
  expect(drag([], [100, 400], [200, 300])).toBeUndefined();
});

test('a box is upright as the page is shown, and at least a line high', () => {
  const page = (rotation, userUnit = 1) => ({
    box: { x: 0, y: 0, width: 600, height: 800 },
    rotation,
    userUnit,
  });
  const [from, to] = [
    { x: 100, y: 400 },
    { x: 200, y: 360 },
  ];
  expect(draggedBox(from, to, page(0))).toEqual([
    { origin: { x: 100, y: 360 }, angle: 0, length: 100, ascent: 40, descent: 0 },
  ]);
  expect(draggedBox(from, to, page(90))).toMatchObject([
    { origin: { x: 200, y: 360 }, angle: Math.PI / 2, length: 40, ascent: 100 },
  ]);
  expect(draggedBox(from, { x: 200, y: 400 }, page(0, 2))).toMatchObject([{ origin: { y: 397 }, ascent: 6 }]);
  expect(draggedBox(from, from, page(0))).toEqual([]);
});
