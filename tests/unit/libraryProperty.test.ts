import assert from 'node:assert/strict';

import * as fc from 'fast-check';

import { Refusal } from '@/domain/errors';
import { FolderTree } from '@/domain/folderTree';
import { ROOT_ID, TRASH_ID } from '@/domain/items';
import { writeFile } from '@/platform/fileStore';
import { LibraryStorage } from '@/services/library/LibraryStorage';
import { readListing } from '@/services/library/listing';
import { readDocuments, readFolders } from '@/services/library/reads';

import { LibraryModel, Refused } from '../support/libraryModel';
import { quietTask, TestLibrary } from '../support/testLibrary';

const STEPS = Number(process.env.LIBRARY_STEPS ?? 1000);
const SEED = Number(process.env.LIBRARY_SEED ?? 20270106);
const STEPS_PER_RUN = 100;
const CROWDED = 40;

const ACTIONS =
  'create create create import import rename move move move duplicate delete delete restore restore purge undo undo';
const pick = fc.noBias(fc.nat(9999));
const operation = fc.record({
  action: fc.noBias(fc.constantFrom(...ACTIONS.split(' '))),
  name: fc.constantFrom('a', 'A', 'a (2)', 'a (3)', 'b', 'É', 'é', '税 😀'),
  picks: fc.array(pick, { minLength: 1, maxLength: 3 }),
  target: pick,
});
/** A step's operations all start before any has ended. */
const step = fc.oneof(
  { weight: 3, arbitrary: fc.tuple(operation) },
  { weight: 1, arbitrary: fc.array(operation, { minLength: 2, maxLength: 4 }) },
);

const tally = {};

class Run {
  model = new LibraryModel();
  /** The chain of folders that brings some runs near the depth limit. Only its end is ever picked. */
  scaffold = new Set();
  undoable = [];
  imports = 0;

  constructor(readonly test: TestLibrary) {}

  async buildScaffold() {
    let parent = this.model.root;
    for (let depth = 0; depth < 98; depth++) {
      const { id } = await this.test.library.createFolder(parent.id, 'deep', 'indigo');
      this.scaffold.add((parent = Object.assign(this.model.create(parent, 'folder', 'deep'), { id })));
    }
  }

  /** Pairs a call to the app with the model's. The model of a slow one returns what happens when it commits. */
  plan({ action, name, picks, target }) {
    const { model, test } = this;
    const { library } = test;
    const all = [...model.nodes].filter((node) => !this.scaffold.has(node));
    const wanted = all.filter(action === 'restore' || action === 'purge' ? model.isEntry : model.isLive);
    // Now and then the pick is something that the action does not apply to.
    const pool = target % 16 === 0 ? all : wanted;
    const nodes = [...new Set(picks.map((index) => pool[index % pool.length]))];
    const refs = nodes.map((node) => node && { ...node, parentId: node.parent.id });
    const folders = [
      model.root,
      ...[...this.scaffold].slice(-1),
      ...pool.filter(({ kind }) => kind === 'folder'),
    ];
    const folder = folders[(target >> 4) % folders.length];

    if (action === 'create')
      return [
        () => library.createFolder(folder.id, name, 'teal'),
        () => model.create(folder, 'folder', name),
      ];
    if (action === 'import') {
      const content = `document ${this.imports++}`;
      const details = { parentId: folder.id, name: `${name}.pdf`, kind: 'pdf', estimatedBytes: 1 };
      const write = (path) =>
        writeFile(test.files, path, Buffer.from(content)).then(() => ({ pageCount: 1, isProtected: false }));
      return [
        () => library.addDocument(details, write),
        () => () => model.create(folder, 'pdf', details.name, content),
      ];
    }
    if (action === 'undo') {
      const earlier = this.undoable.at(-1 - (target % 6));
      return earlier && [() => library.undo(earlier.done), () => model.undo(earlier.record)];
    }
    if (pool.length === 0 || (action === 'duplicate' && all.length > CROWDED)) return undefined;
    return {
      rename: [() => library.rename(refs[0], name), () => model.rename(nodes[0], name)],
      move: [() => library.move(refs, folder.id), () => model.move(nodes, folder)],
      delete: [() => library.move(refs, TRASH_ID), () => model.move(nodes, model.trash, test.time)],
      duplicate: [() => library.duplicate(refs[0], quietTask()), () => model.duplicate(nodes[0])],
      restore: [() => library.restore(refs), () => model.restore(nodes)],
      purge: [() => library.purge(refs), () => model.purge(nodes)],
    }[action];
  }

  async step(operations) {
    this.test.time += 1000;
    // Which of two slow operations commits first is not defined, so a step has at most one.
    const isSlow = ({ action }) => action === 'import' || action === 'duplicate';
    const calls = operations
      .filter((each, index) => !isSlow(each) || operations.findIndex(isSlow) === index)
      .map((each) => ({ action: each.action, pair: this.plan(each) }))
      .filter(({ pair }) => pair);
    const outcomes = await Promise.allSettled(calls.map(({ pair }) => pair[0]()));

    const attempt = (work) => {
      try {
        return work();
      } catch (error) {
        if (error instanceof Refused) return error;
        throw error;
      }
    };
    const started = calls.map(({ pair }) => attempt(pair[1]));
    outcomes.forEach(({ status, value, reason }, index) => {
      const { action } = calls[index];
      if (status === 'rejected' && !(reason instanceof Refusal)) throw reason;
      // A purge may or may not get to a file before a duplicate has copied it.
      if (/before it could be copied/.test(reason?.message) && calls.some((call) => call.action === 'purge'))
        return;
      const expected = typeof started[index] === 'function' ? attempt(started[index]) : started[index];
      assert.equal(
        status === 'rejected',
        expected instanceof Refused,
        `${action}: ${reason?.message ?? 'done'}`,
      );
      if (Array.isArray(expected) && expected.length > 0)
        this.undoable.push({ done: value, record: expected });
      const outcome = `${action} ${reason ? 'refused' : 'done'}`;
      tally[outcome] = (tally[outcome] ?? 0) + 1;
    });
    await this.check(operations[0]);
  }

  async check({ target }) {
    const { model } = this;
    const { database, files, library } = this.test;
    const folders = await readFolders(database);
    const documents = await readDocuments(database, 'documents');
    const records = [...folders.filter(({ parentId }) => parentId), ...documents];

    for (const node of model.nodes) {
      node.id ??= records.find(
        ({ parentId, name, kind }) => parentId === node.parent.id && name === node.name && kind === node.kind,
      )?.id;
    }
    const contentOf = ({ filePath }) => filePath && Buffer.from(files.bytesOf(filePath)).toString();
    same(
      records
        .map((each) => [each.id, each.parentId, each.name, each.deletedAt, contentOf(each)].join())
        .sort(),
      [...model.nodes]
        .map((each) => [each.id, each.parent.id, each.name, each.deletedAt, each.content].join())
        .sort(),
    );
    same([...files.contents.keys()].sort(), documents.map(({ filePath }) => filePath).sort());
    const places = records
      .filter(({ parentId }) => parentId !== TRASH_ID)
      .map(({ parentId, kind, name }) => [parentId, kind, name.toLowerCase()].join());
    assert.equal(new Set(places).size, places.length, 'two siblings have one name');

    const fresh = FolderTree.of(folders);
    const nodesOf = (tree) =>
      [ROOT_ID, TRASH_ID].flatMap((id) => tree.subtreeIds(id)).map((id) => tree.node(id));
    assert.equal(nodesOf(fresh).length, folders.length, 'a cycle or an orphan hides a folder');
    same(nodesOf(library.tree), nodesOf(fresh));

    const modelFolders = [model.root, model.trash, ...model.nodes].filter(({ kind }) => kind === 'folder');
    const modelDocuments = [...model.nodes].filter(({ kind }) => kind === 'pdf');
    for (const folder of modelFolders) {
      const inside = modelDocuments.filter((node) => model.isUnder(node, folder));
      const { totalDocuments, totalBytes } = library.tree.node(folder.id);
      same(
        [totalDocuments, totalBytes],
        [inside.length, inside.map(({ content }) => content).join('').length],
      );
    }

    const shown = modelFolders[target % modelFolders.length];
    const filter = shown !== model.trash && target % 3 === 0 ? 'a' : '';
    const query = { folderId: shown.id, filter, order: { field: 'size', descending: target % 2 === 0 } };
    const listing = await readListing(library, query);
    same(listing, await readListing(new LibraryStorage({ database, files, now: Date.now }, fresh), query));
    same(
      [...listing.folders, ...listing.documents].map(({ id }) => id).sort(),
      (filter ? model.below(shown).filter(({ name }) => /a/i.test(name)) : model.children(shown))
        .map(({ id }) => id)
        .sort(),
    );
  }
}

/** Much quicker than `toEqual`, which is left to describe a difference. */
function same(actual, expected) {
  if (JSON.stringify(actual) !== JSON.stringify(expected)) expect(actual).toEqual(expected);
}

test(
  `${STEPS} random steps, some of overlapping operations, agree with a simple model`,
  async () => {
    const steps = fc.array(step, { minLength: STEPS_PER_RUN, maxLength: STEPS_PER_RUN });
    await fc.assert(
      fc.asyncProperty(steps, pick, async (run, start) => {
        const current = new Run(await TestLibrary.open());
        if (start % 8 === 0) await current.buildScaffold();
        for (const operations of run) await current.step(operations);
        current.test.database.connection.close();
      }),
      { seed: SEED, numRuns: Math.ceil(STEPS / STEPS_PER_RUN), endOnFailure: true },
    );
    if (process.env.LIBRARY_STEPS) console.info(tally);
    for (const action of ACTIONS.split(' ')) expect(tally[`${action} done`]).toBeGreaterThan(0);
    for (const action of ['rename', 'move', 'undo']) expect(tally[`${action} refused`]).toBeGreaterThan(0);
  },
  60_000 + STEPS * 50,
);
