import { PDFName } from 'pdf-lib';

import { Refusal } from '@/domain/errors';
import { parse, serialize } from '@/engine/writer/assembly';

import { assembled, fieldsOf, linksOf, objectsOf, outlineOf } from '../support/assembling';
import { book, filledForm, rewritten, SAMPLE, textsOf } from '../support/assemblyFixtures';
import { makePdf } from '../support/pdfFixtures';
import { damageOf, holdsText } from '../support/pdfReaders';
import { form, rawPdf, stream, threePages, words } from '../support/rawPdf';

const saved = (main) => assembled({ main }, [0, 1, 2], 3);

// pdf-lib logs each object that it cannot read.
beforeAll(() => jest.spyOn(console, 'warn').mockImplementation());

test('objects that stay packed keep what they refer to, and nothing that their strings seem to', async () => {
  const parts = {
    catalog: '/Extra [@extra @c2]',
    extra: '<< /A (\\) (1) 9 0 R) /R1 1 /B1 [2 @deep] >>',
    deep: stream('Kept'),
  };
  const packed = rewritten(
    rawPdf(threePages(parts)),
    '--object-streams=generate',
    '--stream-data=uncompress',
  );
  const [secret] = objectsOf(packed).pages[1].contents;
  packed.write(secret.padStart(6), packed.indexOf(' 9 0 R)'));
  const pdf = await parse(packed);
  pdf.getPage(1).node.delete(PDFName.Contents);
  pdf.catalog.lookup(PDFName.of('Extra')).remove(1);
  const output = await serialize(pdf);
  expect([secret, 'Kept', 'SECRET-42'].map((text) => holdsText(output, text))).toEqual([true, true, false]);
});

test('a document can be serialized, changed and serialized again', async () => {
  const pdf = await parse(rawPdf(threePages()));
  const before = await serialize(pdf);
  pdf.getPage(1).node.delete(PDFName.Contents);
  const after = await serialize(pdf);
  expect([textsOf(before), textsOf(after)]).toEqual([SAMPLE, ['One', '', 'Three']]);
  expect([holdsText(after, 'SECRET-42'), damageOf(after)]).toEqual([false, 0]);
});

test("an ordinary save keeps the file's links, outline, fields and attachments", async () => {
  for (const main of [book('First'), filledForm('Ada')]) {
    const [before, after] = [objectsOf(main), objectsOf(await saved(main))];
    for (const part of [
      linksOf,
      outlineOf,
      fieldsOf,
      ({ attachments }) => attachments,
      ({ catalog }) => catalog,
    ])
      expect(part(after)).toEqual(part(before));
  }
});

test('an earlier revision does not survive', async () => {
  const original = rawPdf(threePages());
  const number = Object.keys(threePages()).indexOf('c2') + 1;
  const object = `${number} 0 obj\n${stream(words('Public'))}\nendobj\n`;
  const table = `xref\n${number} 1\n${String(original.length).padStart(10, '0')} 00000 n \n`;
  const trailer = `trailer\n<< /Size 11 /Root 1 0 R /Prev ${original.indexOf('xref')} >>`;
  const update = `${object}${table}${trailer}\nstartxref\n${original.length + object.length}\n%%EOF\n`;
  const output = await saved(Buffer.concat([original, Buffer.from(update)]));
  expect(textsOf(output)).toEqual(['One', 'Public', 'Three']);
  expect(holdsText(output, 'SECRET-42')).toBe(false);
});

test('a stale version of an object does not replace the one that the cross-references name', async () => {
  const stale = stream(words('Stale'));
  expect(textsOf(await saved(rawPdf(threePages(), [['c1', stale]])))).toEqual(SAMPLE);

  const packed = rewritten(rawPdf(threePages()), '--object-streams=generate');
  const { object, contents } = objectsOf(packed).pages[0];
  const strays = [`${object} << /Type /Page >>`, `${contents[0]} ${stale}`]
    .map((each) => `${each.replace(' R ', ' obj ')}\nendobj\n`)
    .join('');
  const end = packed.lastIndexOf('startxref');
  const main = Buffer.concat([packed.subarray(0, end), Buffer.from(strays), packed.subarray(end)]);
  expect(textsOf(await saved(main))).toEqual(SAMPLE);
});

const misleading = `${words('Upstream')} % endstream endobj\n`;
test.each(
  Object.entries({
    'an indirect length': {
      c1: `<< /Length @n >>\nstream\n${misleading}\nendstream`,
      n: `${misleading.length}`,
    },
    'a wrong length': { c1: `<< /Length 5 >>\nstream\n${words('Upstream')}\nendstream` },
    'lower-case escapes in a name': {
      resources: '/XObject << /a#2fb @x >>',
      c1: stream('/a#2fb Do'),
      x: form(words('Upstream')),
    },
    'a page without a type': {
      pages: threePages().pages.replace('@p1', '@bare'),
      bare: '<< /Contents @c1 >>',
      c1: stream(words('Upstream')),
    },
    'an empty object and an unused broken one': {
      p1: '/Extra @e',
      e: '',
      junk: '<< /A ) >>',
      c1: stream(words('Upstream')),
    },
  }),
)('a file with %s is saved whole', async (_, parts) => {
  const output = await saved(rawPdf(threePages(parts)));
  expect([textsOf(output), damageOf(output)]).toEqual([['Upstream', 'SECRET-42', 'Three'], 0]);
});

test('a lone page in place of the page tree is read', async () => {
  const pages = '<< /Type /Page /Contents @c1 /Resources @resources >>';
  expect(textsOf(await assembled({ main: rawPdf(threePages({ pages })) }, [0, 0], 1))).toEqual([
    'One',
    'One',
  ]);
});

test('a linearized file keeps its properties, and PDF 2.0 its version', async () => {
  const main = rewritten(await makePdf(3), '--linearize', '--object-streams=generate', '--force-version=2.0');
  const [before, after] = [objectsOf(main), objectsOf(await saved(main))];
  expect(after.at(after.trailer['/Info'])).toEqual(before.at(before.trailer['/Info']));
  expect(after.qpdf[0].pdfversion).toBe('2.0');
});

test('a reference to a missing object does not come to mean a new one', async () => {
  const next = Object.keys(threePages()).length + 1;
  const main = rawPdf(threePages({ catalog: `/Extra [${next} 0 R ${next + 1} 0 R]` }));
  const { catalog, qpdf } = objectsOf(await assembled({ main }, [0, 0, 1, 2]));
  expect(catalog['/Extra'].map((ref) => qpdf[1][`obj:${ref}`]?.value ?? null)).toEqual([null, null]);
});

test('what cannot be read whole is refused', async () => {
  const sound = rawPdf(threePages());
  const packed = rewritten(sound, '--object-streams=generate');
  const inObjectStream = packed.indexOf('stream\n', packed.indexOf('/ObjStm')) + 7;
  for (const main of [
    Buffer.from('not a PDF'),
    sound.subarray(0, sound.indexOf('SECRET')),
    rawPdf(threePages({ font: '<< /Type /Font ) >>' })),
    rawPdf(threePages({ pages: '<< /Type /Pages /Count 3 /Kids [@p1 @pages] >>' })),
    rawPdf(threePages({ pages: '<< /Type /Pages /Count 3 /Kids [@p1 @p2] >>' })),
    packed.fill(0, inObjectStream, inObjectStream + 20),
  ])
    await expect(saved(main)).rejects.toEqual(
      new Refusal('Part of the file is damaged, so it cannot be rewritten safely'),
    );
});
