import { readdirSync, readFileSync } from 'node:fs';

import { casesOf, STORAGE } from '../contracts/cases';
import { openMemoryDatabase } from '../support/memoryDatabase';
import { MemoryFiles } from '../support/memoryFiles';

test.each(casesOf(STORAGE).map((each) => [each.title, each]))(
  'in memory, %s',
  async (_title, { run, expected }) => {
    expect(await run({ files: new MemoryFiles(), database: await openMemoryDatabase() })).toEqual(expected);
  },
);

test('the compiler compares every browser module with its twin', () => {
  const checked = readFileSync('tests/contracts/twins.ts', 'utf8');
  const modules = readdirSync('src/platform').flatMap((name) => /^\w+\.web/.exec(name) ?? []);
  expect(modules).toContain('files.web');
  expect(modules.filter((name) => !checked.includes(`'@/platform/${name}'`))).toEqual([]);
});
