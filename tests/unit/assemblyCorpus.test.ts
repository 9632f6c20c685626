import { readFileSync } from 'node:fs';

import {
  assembled,
  fieldsOf,
  linksOf,
  merged,
  objectsOf,
  outlineOf,
  pagePrints,
} from '../support/assembling';
import { corpusPdfs } from '../support/pdfCorpus';
import { makePdf } from '../support/pdfFixtures';
import { damageOf, pageTexts, runOn } from '../support/pdfReaders';

const withCorpus = corpusPdfs.length > 0 ? describe : describe.skip;
const samples = (isWanted) => (corpusPdfs.length > 0 ? corpusPdfs.filter(isWanted) : [{ file: 'none' }]);
const range = (count) => [...Array(count).keys()];
const firstTexts = (pdf, count) =>
  runOn(pdf, 'pdftotext', (path) => ['-cropbox', '-l', String(count), path, '-'])
    .output.toString()
    .split('\f')
    .slice(0, -1);

withCorpus('over the corpus', () => {
  // pdf-lib logs each encrypted object stream as invalid.
  beforeAll(() => jest.spyOn(console, 'warn').mockImplementation());

  describe.each(samples(({ encryption }) => encryption === 'none'))('$file', ({ path, pages: count }) => {
    const shown = Math.min(count, 3);
    let main, prints, texts;
    beforeAll(() => {
      main = readFileSync(path);
      [prints, texts] = [pagePrints(main, 1, shown), firstTexts(main, shown)];
    });
    function expectSound(output) {
      const damage = damageOf(output);
      if (damage > 0) expect(damage).toBeLessThanOrEqual(damageOf(main));
    }

    test('pages are deleted, reordered, duplicated, turned and inserted', async () => {
      const last = shown - 1;
      const kept = [last, 0, 0, { path: 'other', pageIndex: last }];
      const output = await assembled({ main, other: main }, [...kept, { pageIndex: 0, rotation: 90 }], count);
      const turned = runOn(main, 'qpdf', (file) => [
        file,
        '--pages',
        '.',
        '1',
        '--',
        '--rotate=+90',
        '-',
      ]).output;
      const order = [last, 0, 0, last];
      expect(pagePrints(output)).toEqual([...order.map((index) => prints[index]), ...pagePrints(turned)]);
      expect(pageTexts(output).slice(0, 4)).toEqual(order.map((index) => texts[index]));
      expectSound(output);
    });

    test('it comes whole through a save, and then a merge', async () => {
      const saved = await assembled({ main }, range(count), count);
      expect(saved.length).toBeLessThan(main.length * 1.1);
      const output = await merged(await makePdf(2), saved);
      const [before, after] = [objectsOf(main), objectsOf(output)];
      expect(linksOf(after)).toEqual([
        [],
        [],
        ...linksOf(before).map((to) => to.map((page) => page && page + 2)),
      ]);
      expect(outlineOf(after)).toEqual(
        outlineOf(before).map((line) => line.replace(/[1-9]\d*$/, (page) => +page + 2)),
      );
      expect(fieldsOf(after)).toEqual(
        fieldsOf(before).map((line) => line.replace(/^\d+/, (page) => +page + 2)),
      );
      expect(pagePrints(output, 3, shown + 2)).toEqual(prints);
      expect(firstTexts(output, shown + 2).slice(2)).toEqual(texts);
      expect(output.length).toBeLessThan(main.length * 1.1 + 3000);
      expectSound(output);
    });
  });

  test.each(samples(({ encryption }) => encryption !== 'none'))(
    '$file is refused by name',
    async ({ path }) => {
      await expect(merged(await makePdf(1), readFileSync(path))).rejects.toThrow(
        '"File 2": Remove the password first',
      );
    },
  );

  test('a 55-page book cut to one page keeps no image of the others', async () => {
    const main = readFileSync(corpusPdfs.find(({ file }) => file === 'openoffice-book-links.pdf').path);
    const imagesIn = (pdf) => objectsOf(pdf).all.filter((object) => object?.['/Subtype'] === '/Image').length;
    const drawnIn = (pdf) =>
      runOn(pdf, 'pdfimages', (path) => ['-list', path])
        .output.toString()
        .split('\n').length - 3;
    const cut = await assembled({ main }, [0], 55);
    const inserted = await assembled({ main: await makePdf(1), book: main }, [
      0,
      { path: 'book', pageIndex: 0 },
    ]);
    expect(imagesIn(main)).toBeGreaterThan(drawnIn(cut) + 5);
    expect([imagesIn(cut), imagesIn(inserted)]).toEqual([drawnIn(cut), drawnIn(cut)]);
  });
});
