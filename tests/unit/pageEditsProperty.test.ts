import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import { deletePages, duplicatePages, insertPages, movePages, rotatePages } from '@/domain/pageEdits';
import { EditSession } from '@/services/editing/EditSession';
import { insertablePagesOf, insertAt } from '@/services/insertPages';

import { nodeEngine } from '../support/nodeEngine';
import { addWordsPdf, bookmarkOn, boxOn, shapesIn, wordsIn } from '../support/pageOrder';
import { quietTask, TestLibrary } from '../support/testLibrary';

jest.mock('@/services/engine', () => jest.requireActual('../support/nodeEngine').nodeEngine);
jest.mock('@/platform/images', () => ({}));

const SEED = Number(process.env.PAGES_SEED ?? 5);
const RUNS = Number(process.env.PAGES_RUNS ?? 8);
const WORDS = ['A0', 'A1', 'A2', 'A3'];
const OTHER_WORDS = ['B0', 'B1', 'B2'];
const BLANK = { box: { x: 0, y: 0, width: 300, height: 400 }, rotation: 0, userUnit: 1 };

/** The model of a page: what it says, how it is turned and what is on it. */
const sheet = (word) => ({ word, rotation: 0, boxes: 0, labels: [] });
const changing = (model, chosen, change) =>
  model.flatMap((page, index) => (chosen.has(index) ? change(page) : page));

/** Each does its work on the session, and returns the model after it. `chosen` are indexes, and `ids` their pages. */
const OPERATIONS = {
  rotate({ session, model, chosen, ids, number }) {
    const degrees = number % 2 ? 90 : -90;
    session.apply((plan) => rotatePages(plan, ids, degrees));
    return changing(model, chosen, (page) => ({ ...page, rotation: (page.rotation + degrees + 360) % 360 }));
  },
  delete({ session, model, chosen, ids }) {
    const apply = () => session.apply((plan) => deletePages(plan, ids));
    if (chosen.size === model.length) {
      expect(apply).toThrow('A PDF needs at least one page');
      return model;
    }
    apply();
    return changing(model, chosen, () => []);
  },
  duplicate({ session, model, chosen, ids }) {
    session.apply((plan) => duplicatePages(plan, ids, randomUUID));
    return changing(model, chosen, (page) => [page, { ...page, labels: [] }]);
  },
  move({ session, model, chosen, ids, gap }) {
    session.apply((plan) => movePages(plan, ids, gap));
    const place = (index) => (chosen.has(index) ? gap - 0.5 : index);
    return [...model.keys()].sort((a, b) => place(a) - place(b)).map((index) => model[index]);
  },
  insertBlank({ session, model, gap }) {
    session.apply((plan) =>
      insertPages(plan, [{ id: randomUUID(), source: { blank: BLANK }, rotation: 0 }], gap),
    );
    return model.toSpliced(gap, 0, sheet(''));
  },
  async insertOther({ session, model, gap, number, other }) {
    const first = number % OTHER_WORDS.length;
    await insertAt(session, gap, (await insertablePagesOf(session, other)).slice(first), quietTask());
    return model.toSpliced(gap, 0, ...OTHER_WORDS.slice(first).map(sheet));
  },
  mark({ session, model, chosen, ids, number }) {
    const fresh = (record) => ({ ...record, id: randomUUID() });
    session.apply((plan) => ({
      ...plan,
      annotations: [...plan.annotations, ...[...ids].map((id) => fresh(boxOn(id)))],
      bookmarks: [...plan.bookmarks, ...[...ids].map((id) => fresh(bookmarkOn(id, `#${number}`)))],
    }));
    return changing(model, chosen, (page) => ({
      ...page,
      boxes: page.boxes + 1,
      labels: [...page.labels, `#${number}`],
    }));
  },
  async save({ session, model }) {
    await saveAndCheck(session, model);
    return model;
  },
};

async function saveAndCheck(session, model) {
  await session.save(quietTask());
  const { library } = session;
  const item = await library.document(session.state.getState().item.id);
  const pdf = library.files.bytesOf(item.filePath);
  const { annotations, bookmarks } = await library.pageRecordsOf(item.id);
  const shapes = shapesIn(pdf);
  const on = (records, index) => records.filter(({ pageId }) => pageId === String(index));
  const saved = wordsIn(pdf).map((word, index) => ({
    word,
    rotation: shapes[index].rotation,
    boxes: on(annotations, index).length,
    labels: on(bookmarks, index)
      .map(({ label }) => label)
      .sort(),
  }));
  expect(saved).toEqual(model.map((page) => ({ ...page, labels: page.labels.toSorted() })));
  expect(item.pageCount).toBe(model.length);
}

const step = fc.record({
  name: fc.constantFrom(...Object.keys(OPERATIONS), 'delete', 'move'),
  picks: fc.array(fc.nat(99), { minLength: 1, maxLength: 3 }),
  number: fc.nat(999),
});

test(
  `up to 50 operations with saves among them undo to the start and redo to the end (seed ${SEED})`,
  async () => {
    const steps = fc.oneof(
      fc.array(step, { maxLength: 50, size: 'max' }),
      fc.array(step, { minLength: 50, maxLength: 50 }),
    );
    const property = fc.asyncProperty(steps, async (sequence) => {
      const home = await TestLibrary.open();
      nodeEngine.files = home.files;
      const item = await addWordsPdf(home, 'a.pdf', WORDS);
      const other = await addWordsPdf(home, 'b.pdf', OTHER_WORDS);
      const session = await EditSession.open(home.library, item.id);
      const start = session.plan;

      let model = WORDS.map(sheet);
      for (const { name, picks, number } of sequence) {
        const chosen = new Set(picks.map((pick) => pick % model.length));
        const ids = new Set([...chosen].map((index) => session.plan.pages[index].id));
        model = await OPERATIONS[name]({
          session,
          model,
          chosen,
          ids,
          number,
          other,
          gap: number % (model.length + 1),
        });
      }
      const end = session.plan;

      sequence.forEach(() => session.undo());
      expect(session.plan).toBe(start);
      await saveAndCheck(session, WORDS.map(sheet));
      sequence.forEach(() => session.redo());
      expect(session.plan).toBe(end);
      await saveAndCheck(session, model);

      await session.close();
      expect(home.documentFiles()).toEqual(
        [(await home.library.document(item.id)).filePath, other.filePath].sort(),
      );
    });
    await fc.assert(property, { seed: SEED, numRuns: RUNS, endOnFailure: true });
  },
  30_000 * RUNS,
);
