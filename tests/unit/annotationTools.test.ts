import * as fc from 'fast-check';

import { withAnnotation, withoutAnnotations } from '@/domain/annotationEdits';
import { runOf } from '@/domain/annotations';
import { distanceToSegment } from '@/domain/distances';
import { boxAround, frameOf, handleAt, handlesOf, moved, resized } from '@/domain/frames';
import { annotationAt, annotationsAlong, textAt } from '@/domain/hitTesting';
import { simplified } from '@/domain/simplify';

const PAGE = { box: { x: 50, y: 20, width: 500, height: 700 }, rotation: 0, userUnit: 1 };
const at = (x, y) => ({ x, y });
const record = (id, more) => ({ id, pageId: '0', color: '#000000', createdAt: 0, ...more });
const shape = (kind) =>
  record(kind, { type: 'shape', shape: kind, from: at(100, 100), to: at(300, 200), strokeWidth: 2 });
const ink = record('ink', { type: 'ink', points: [at(100, 400), at(200, 400)], strokeWidth: 4 });
const signature = record('signature', {
  type: 'signature',
  rect: { x: 100, y: 500, width: 160, height: 40 },
  rotation: 0,
});
const note = record('note', {
  type: 'note',
  rect: { x: 400, y: 500, width: 24, height: 24 },
  rotation: 90,
  text: 'Hi',
});
const line = { origin: at(100, 600), angle: 0, length: 60, ascent: 8, descent: 2 };
const highlight = record('highlight', { type: 'highlight', lines: [line] });
const replaced = { ...line, text: 'Rent 900', fontSize: 10 };
const edit = record('edit', { type: 'textEdit', replaced, text: 'Rent 9500 a year', length: 100, font: {} });

describe('what a finger touches', () => {
  const found = (annotations, x, y) => annotationAt(annotations, at(x, y), 5)?.id;

  test('a stroke counts with its width, and a diagonal not by its bounding box', () => {
    expect([found([ink], 150, 406), found([ink], 150, 408)]).toEqual(['ink', undefined]);
    expect([found([shape('line')], 200, 152), found([shape('line')], 110, 190)]).toEqual(['line', undefined]);
  });

  test('the topmost wins, and the inside of a shape only when nothing else is there', () => {
    expect(found([signature, { ...signature, id: 'upper' }], 150, 520)).toBe('upper');
    const around = { ...shape('rectangle'), from: at(60, 300), to: at(400, 480) };
    expect([found([ink, around], 150, 400), found([ink, around], 300, 350)]).toEqual(['ink', 'rectangle']);
  });

  test('the eraser finds what lies between two far points, and nothing from inside an ellipse', () => {
    const all = [shape('ellipse'), ink, signature, highlight];
    const swept = (from, to) => annotationsAlong(all, from, to, 5).map(({ id }) => id);
    expect(swept(at(150, 300), at(150, 700))).toEqual(['ink', 'signature', 'highlight']);
    expect(swept(at(160, 150), at(240, 150))).toEqual([]);
    expect(swept(at(271, 185), at(271, 185))).toEqual(['ellipse']);
  });

  test('a tap on edited text finds the edit, even one that left no text', () => {
    const other = { ...replaced, origin: at(100, 588) };
    const runs = [runOf(edit), other];
    expect(textAt(runs, [edit], at(190, 603), 5)).toBe(edit);
    expect(textAt(runs, [edit], at(120, 591), 5)).toBe(other);
    const emptied = { ...edit, text: '', length: 0 };
    expect(textAt([runOf(emptied)], [emptied], at(150, 603), 5)).toBe(emptied);
    expect(textAt([{ ...other, text: ' ' }], [], at(120, 591), 5)).toBeUndefined();
  });
});

describe('moving and resizing', () => {
  test('a corner follows the finger while the opposite one stays, and the stroke keeps its width', () => {
    const larger = resized(shape('rectangle'), 2, at(50, 20), PAGE);
    expect(larger).toMatchObject({ from: at(100, 100), to: at(350, 220), strokeWidth: 2 });
    expect(resized(shape('arrow'), 0, at(250, 0), PAGE)).toMatchObject({
      from: at(350, 100),
      to: at(300, 200),
    });
    expect(resized(ink, 2, at(100, 30), PAGE).points).toEqual([at(100, 400), at(300, 400)]);
  });

  test('the middle of a small note moves it, and its corner resizes it', () => {
    expect([handleAt(note, at(413, 511), 22), handleAt(note, at(430, 530), 22)]).toEqual([undefined, 2]);
  });

  test('a text edit stays where its text was', () => {
    expect([moved(edit, at(9, 9), PAGE), handlesOf(edit)]).toEqual([edit, []]);
  });

  test('no drags take anything off the page, make it vanish, or distort a signature', () => {
    const distance = fc.integer({ min: -2000, max: 2000 });
    const drags = fc.array(
      fc.record({ handle: fc.option(fc.nat(3)), by: fc.record({ x: distance, y: distance }) }),
    );
    const kinds = fc.constantFrom(shape('ellipse'), shape('arrow'), ink, signature, note, highlight);
    fc.assert(
      fc.property(kinds, drags, (first, steps) => {
        const last = steps.reduce(
          (each, { handle, by }) =>
            handle === null ? moved(each, by, PAGE) : resized(each, handle, by, PAGE),
          first,
        );
        const { x, y, width, height } = frameOf(last);
        expect(Math.min(x - 50, y - 20, 550 - x - width, 720 - y - height)).toBeGreaterThan(-0.001);
        if (last.shape !== 'arrow') expect(Math.max(width, height)).toBeGreaterThan(7.999);
        if (last.rect) expect(width / height).toBeCloseTo(first.rect.width / first.rect.height);
      }),
    );
  });

  test('a new box is upright, sized in points and wholly on the page', () => {
    const size = { width: 160, height: 40 };
    expect(boxAround(at(300, 300), size, PAGE).rect).toEqual({ x: 220, y: 280, ...size });
    const small = { box: { x: 0, y: 0, width: 300, height: 400 }, rotation: 270, userUnit: 2 };
    expect(boxAround(at(0, 400), size, small)).toEqual({
      rect: { x: 0, y: 320, width: 20, height: 80 },
      rotation: 270,
    });
    const label = { ...PAGE, box: { x: 0, y: 0, width: 80, height: 80 } };
    expect(boxAround(at(40, 40), size, label).rect).toEqual({ x: 20, y: 35, width: 40, height: 10 });
  });
});

test('a simplified stroke keeps its ends and stays within the tolerance', () => {
  const straight = Array.from({ length: 50 }, (_, step) => at(step, step));
  expect(simplified(straight, 0.3)).toEqual([at(0, 0), at(49, 49)]);
  expect(simplified([at(1, 1)], 0.3)).toEqual([at(1, 1)]);
  const point = fc.record({ x: fc.nat(30), y: fc.nat(30) });
  fc.assert(
    fc.property(fc.array(point, { minLength: 2 }), (points) => {
      const kept = simplified(points, 2);
      expect([kept[0], kept.at(-1)]).toEqual([points[0], points.at(-1)]);
      for (const each of points)
        expect(
          Math.min(...kept.slice(1).map((to, index) => distanceToSegment(each, kept[index], to))),
        ).toBeLessThanOrEqual(2);
    }),
  );
});

test('a change keeps the drawing order, new text goes beneath, and no change is no step', () => {
  const plan = { pages: [{ id: '0' }], annotations: [highlight, ink] };
  const ids = ({ annotations }) => annotations.map(({ id }) => id);
  expect(ids(withAnnotation(withAnnotation(plan, note), edit))).toEqual(['edit', 'highlight', 'ink', 'note']);
  expect(ids(withAnnotation(plan, { ...highlight }))).toEqual(['highlight', 'ink']);
  expect(withAnnotation(plan, { ...note, pageId: 'deleted' })).toBe(plan);
  expect(withoutAnnotations(plan, new Set(['note']))).toBe(plan);
});
