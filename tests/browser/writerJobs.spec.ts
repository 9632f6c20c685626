import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { pagesOf } from '@/domain/editPlan';
import { Cancelled, Refusal } from '@/domain/errors';

import { startEngine } from '../support/enginePage';
import { makePdf, writeScan } from '../support/pdfFixtures';
import { damageOf, pageTexts } from '../support/pdfReaders';

test("the writer's worker moves large files whole, and works on after a refusal and a cancellation", async ({
  page,
}, testInfo) => {
  const scanPath = testInfo.outputPath('scan.pdf');
  writeScan(scanPath, 3, 1000);
  const files = { scan: readFileSync(scanPath), short: await makePdf(2), junk: Buffer.from('%PDF-1.7') };
  const engine = await startEngine(page, files);
  let jobId = 0;
  const merge = (paths, outputPath, signal) => {
    const input = { sources: paths.map((path) => ({ path, name: path })), outputPath };
    return engine.call('runJob', { name: 'merge', input, jobId: ++jobId }, { signal });
  };

  await expect(merge(['short', 'junk'], 'refused')).rejects.toBeInstanceOf(Refusal);

  const work = new AbortController();
  Object.defineProperty(files, 'cancelling', { get: () => (work.abort(), files.scan) });
  await expect(merge(['short', 'cancelling'], 'cancelled', work.signal)).rejects.toBeInstanceOf(Cancelled);

  const both = [merge(['scan', 'short'], 'first'), merge(['short', 'short'], 'second')];
  expect(await Promise.all(both)).toEqual([
    [3, 2],
    [2, 2],
  ]);
  // This one runs in a worker that has been used.
  await merge(['second', 'first'], 'third');

  expect(
    pageTexts(files.third)
      .map((text) => /Sheet (\d)/.exec(text)[1])
      .join(''),
  ).toBe('121212312');
  expect(files.third.length).toBeGreaterThan(3_000_000);
  expect(damageOf(files.third)).toBe(0);
  expect([files.refused, files.cancelled]).toEqual([undefined, undefined]);
});

test('a file that is read ahead is read once for all jobs, until it is closed', async ({ page }) => {
  const lease = await makePdf(3);
  let reads = 0;
  const files = {
    lease: Object.assign(Buffer.from(lease), { toString: (...range) => (reads++, lease.toString(...range)) }),
  };
  const engine = await startEngine(page, files);
  const main = { path: 'lease', pageCount: 3 };
  const save = async (outputPath, pages) => {
    const input = { plan: { main, pages, annotations: [] }, outputPath };
    await engine.call('runJob', { name: 'compose', input, jobId: 1 });
    return pageTexts(files[outputPath]).length;
  };

  // The first job arrives while the file is still being read.
  const [, pageCount] = await Promise.all([
    engine.call('readAhead', main),
    save('short', pagesOf(main).slice(1)),
  ]);
  await engine.call('readAhead', main);
  expect([pageCount, await save('whole', pagesOf(main)), reads]).toEqual([2, 3, 1]);
  await engine.call('close', main);
  expect([await save('again', pagesOf(main)), reads]).toEqual([3, 2]);
});
