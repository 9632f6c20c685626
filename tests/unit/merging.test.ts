import { perform } from '@/engine/writer/jobs';

import {
  assembled,
  fieldsOf,
  linksOf,
  merged,
  objectsOf,
  outlineOf,
  pagePrints,
} from '../support/assembling';
import { book, filledForm, rewritten, SAMPLE, textsOf } from '../support/assemblyFixtures';
import { makePdf } from '../support/pdfFixtures';
import { damageOf, runOn } from '../support/pdfReaders';
import { HELVETICA, outline, rawPdf, stream, threePages, words } from '../support/rawPdf';

const layered = (view) =>
  rawPdf(
    threePages({
      catalog: `/OCProperties << /OCGs [@shown @hidden] /D << ${view} /Order [@shown [(Drafts) @hidden]] >> >>`,
      resources: '/Properties << /A @shown /B @hidden >>',
      c1: stream(`/OC /A BDC ${words('Shown')} EMC /OC /B BDC 0 0 99 99 re f EMC`),
      shown: '<< /Type /OCG /Name (Shown) >>',
      hidden: '<< /Type /OCG /Name (Hidden) >>',
    }),
  );

test('outlines, links, named destinations and attachments carry over, though names clash', async () => {
  const output = await merged(book('First'), book('Second'));
  const after = objectsOf(output);
  expect(textsOf(output)).toEqual([...SAMPLE, ...SAMPLE]);
  expect(linksOf(after)).toEqual([[3, 2, 1], [], [], [6, 5, 4], [], []]);
  expect(outlineOf(after)).toEqual(['First > 1', ' End > 3', 'Second > 4', ' End > 6']);
  const listed = runOn(output, 'pdfinfo', (path) => ['-dests', path]).output.toString();
  const names = [...listed.matchAll(/(\d+) \[.*"(.+)"/g)].map(([, page, name]) => `${name} > ${page}`);
  expect(names).toEqual(['old > 2', 'end > 3', 'old-2 > 5', 'end-2 > 6']);
  expect(Object.keys(after.attachments)).toHaveLength(2);
  expect(damageOf(output)).toBe(0);
});

test.each([true, false])('fields of one name keep their values and fonts (drawn: %s)', async (isDrawn) => {
  const font = HELVETICA.replace('Helvetica', 'Courier');
  const sources = [filledForm('Ada', { isDrawn }), filledForm('Grace', { isDrawn, font })];
  const output = await merged(...sources);
  expect(fieldsOf(objectsOf(output))).toEqual(['1: person.name = u:Ada', '4: person-2.name = u:Grace']);
  expect(textsOf(output)[3]).toBe('One Grace');
  expect(pagePrints(output)).toEqual(sources.flatMap((source) => pagePrints(source)));
});

test('hidden layers stay hidden, in merged and in inserted pages', async () => {
  const sources = [layered('/BaseState /OFF /ON [@shown]'), layered('/OFF [@hidden]')];
  const [print] = pagePrints(sources[0], 1, 1);
  expect(pagePrints(layered(''), 1, 1)).not.toEqual([print]);
  const prints = pagePrints(await merged(...sources));
  expect([prints[0], prints[3]]).toEqual([print, print]);
  const inserted = await assembled({ main: sources[0], other: sources[1] }, [
    0,
    { path: 'other', pageIndex: 0 },
  ]);
  expect(pagePrints(inserted)).toEqual([print, print]);
});

test('a font that pages share is copied once', async () => {
  const source = await makePdf(20);
  const fonts = objectsOf(await merged(source, source)).all.filter((object) => object?.['/BaseFont']);
  expect(fonts).toHaveLength(2);
});

test('a long outline does not overflow the stack', async () => {
  const entries = Array.from({ length: 5000 }, (_, index) => [`Entry ${index}`, '/Dest [@p3 /Fit]']);
  const source = rawPdf(threePages({ catalog: '/Outlines @outline', ...outline(entries) }));
  expect(outlineOf(objectsOf(await merged(await makePdf(1), source))).at(-1)).toBe('Entry 4999 > 4');
});

test('it reports progress, and gives the page count of each source', async () => {
  const files = [await makePdf(2), await makePdf(3), await makePdf(1)];
  const sources = files.map((_, path) => ({ path, name: '' }));
  const reports = [];
  const io = { read: async (path) => files[path], write() {}, report: (done) => reports.push(done) };
  expect(await perform({ name: 'merge', input: { sources } }, io)).toEqual([2, 3, 1]);
  expect(reports).toEqual([0.25, 0.5, 0.75]);
});

test('a protected or unreadable source is refused by name', async () => {
  // pdf-lib logs each object that it cannot read.
  jest.spyOn(console, 'warn').mockImplementation();
  const sound = await makePdf(1);
  const locked = rewritten(sound, '--linearize', '--encrypt', '', 'owner', '256', '--');
  await expect(merged(sound, locked)).rejects.toThrow('"File 2": Remove the password first');
  await expect(merged(Buffer.from('%PDF-1.7'), sound)).rejects.toThrow(
    '"File 1": Part of the file is damaged',
  );
});
