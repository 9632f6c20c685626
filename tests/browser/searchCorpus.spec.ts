import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { countMatches, patternOf, searchableTextOf } from '@/domain/textSearch';

import { startEngine } from '../support/enginePage';
import { corpusPdfs } from '../support/pdfCorpus';

/** For files whose manifest entry has no word. Each holds a ligature. */
const MORE_WORDS = {
  'arabic-cid-font.pdf': { word: 'الخطوط العربية', wordPages: [1] },
  'ligatures-offset-cropbox.pdf': { word: 'fiflffi', wordPages: [1] },
};

test("each corpus PDF's known word is found on exactly its pages", async ({ page }) => {
  const samples = corpusPdfs
    .filter(({ encryption }) => encryption !== 'user')
    .map((sample) => ({ ...sample, ...MORE_WORDS[sample.file] }));
  test.skip(samples.length === 0, 'PDF_CORPUS_DIR names no corpus');
  test.slow();
  const engine = await startEngine(
    page,
    Object.fromEntries(samples.map(({ path }) => [path, readFileSync(path)])),
  );
  for (const { path, file, pages, hasText, word, wordPages } of samples) {
    const texts = await Promise.all(
      Array.from({ length: pages }, (_, pageIndex) =>
        engine.call('extractText', { path, pageIndex }).then(searchableTextOf),
      ),
    );
    expect
      .soft(
        texts.some(({ folded }) => folded.trim() !== ''),
        file,
      )
      .toBe(hasText);
    if (!word) continue;
    const found = texts.flatMap((text, index) => (countMatches(text, patternOf(word)) > 0 ? index + 1 : []));
    expect.soft(found, file).toEqual(wordPages);
  }
});
