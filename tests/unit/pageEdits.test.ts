import { pagesOf } from '@/domain/editPlan';
import {
  blankLike,
  deletePages,
  duplicatePages,
  insertPages,
  movePages,
  rotatePages,
} from '@/domain/pageEdits';
import { gapAfterStep, gapBeside } from '@/domain/reorder';

import { bookmarkOn, boxOn } from '../support/pageOrder';

const main = { path: 'a.pdf', pageCount: 5 };
const plan = { main, pages: pagesOf(main), annotations: [boxOn('1')], bookmarks: [bookmarkOn('1', 'One')] };
const ids = (digits) => new Set(digits);
const orderOf = ({ pages }) => pages.map(({ id }) => id).join('');
const letters = () => {
  const unused = [...'abcdef'];
  return () => unused.shift();
};

test.each([
  ['0', 5, '12340'],
  ['4', 0, '40123'],
  ['0', 2, '10234'],
  ['30', 2, '10324'],
  ['13', 1, '01324'],
])('pages %s moved to gap %i give %s', (moved, gap, order) => {
  expect(orderOf(movePages(plan, ids(moved), gap))).toBe(order);
});

test('gaps lie beside the selection, at the end without one, and never past either end', () => {
  expect(['before', 'after'].map((side) => gapBeside(plan.pages, ids('31'), side))).toEqual([1, 4]);
  expect(['before', 'after'].map((side) => gapBeside(plan.pages, ids(''), side))).toEqual([5, 5]);
  const steps = [-Infinity, -1, 1, Infinity];
  expect(steps.map((step) => gapAfterStep(plan.pages, ids('2'), step))).toEqual([0, 1, 4, 5]);
});

test('rotation is kept modulo 360', () => {
  const turned = (...turns) =>
    turns
      .reduce((so, degrees) => rotatePages(so, ids('1'), degrees), plan)
      .pages.map(({ rotation }) => rotation);
  expect(turned(-90)).toEqual([0, 270, 0, 0, 0]);
  expect(turned(90, 90, 90, 90, 90)).toEqual([0, 90, 0, 0, 0]);
});

test("a page's annotations and bookmarks go with it, and no others", () => {
  expect(deletePages(plan, ids('1'))).toMatchObject({ annotations: [], bookmarks: [] });
  const without = deletePages(plan, ids('04'));
  expect(orderOf(without)).toBe('123');
  expect(without.annotations).toBe(plan.annotations);
  expect(without.bookmarks).toBe(plan.bookmarks);
});

test('the last page cannot be deleted', () => {
  expect(() => deletePages(plan, ids('01234'))).toThrow('A PDF needs at least one page');
});

test('a duplicate follows its original, with copies of its annotations but no bookmark', () => {
  const copied = duplicatePages(rotatePages(plan, ids('1'), 90), ids('13'), letters());
  expect(orderOf(copied)).toBe('01a23b4');
  expect(copied.pages[2]).toEqual({ id: 'a', source: { path: 'a.pdf', pageIndex: 1 }, rotation: 90 });
  expect(copied.annotations).toEqual([boxOn('1'), { ...boxOn('1'), id: 'c', pageId: 'a' }]);
  expect(copied.bookmarks).toBe(plan.bookmarks);
});

test('a blank page is upright, at the size that its neighbour is shown at', () => {
  const neighbour = { box: { x: 20, y: 30, width: 200, height: 500 }, rotation: 270, userUnit: 2 };
  expect(blankLike(neighbour)).toEqual({
    box: { x: 0, y: 0, width: 500, height: 200 },
    rotation: 0,
    userUnit: 2,
  });
});

test('an operation that changes nothing returns the same plan', () => {
  for (const same of [
    movePages(plan, ids('12'), 1),
    movePages(plan, ids('12'), 2),
    movePages(plan, ids('12'), 3),
    movePages(plan, ids('01234'), 0),
    rotatePages(plan, ids('9'), 90),
    deletePages(plan, ids('')),
    duplicatePages(plan, ids('9'), letters()),
    insertPages(plan, [], 2),
  ])
    expect(same).toBe(plan);
});
