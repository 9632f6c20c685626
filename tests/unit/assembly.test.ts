import { PDFName } from 'pdf-lib';

import { Refusal } from '@/domain/errors';
import { assemble, parse, serialize } from '@/engine/writer/assembly';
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
import { makePdf } from '../support/pdfFixtures';
import { damageOf, holdsText, pageTexts, runOn } from '../support/pdfReaders';
import {
  appearance,
  form,
  HELVETICA,
  link,
  outline,
  rawPdf,
  stream,
  threePages,
  widget,
  words,
} from '../support/rawPdf';

const textsOf = (pdf) => pageTexts(pdf).map((text) => text.trim().replace(/\s+/g, ' '));
const saved = (main) => assembled({ main }, [0, 1, 2], 3);
const rewritten = (pdf, ...options) => runOn(pdf, 'qpdf', (path) => [...options, path, '-']).output;
const SAMPLE = ['One', 'SECRET-42', 'Three'];

/** A form whose field "name" holds `value`. Without an appearance, the reader draws it with the form's font. */
function filledForm(value, { font = HELVETICA, isDrawn = true } = {}) {
  const defaults = `/DA (/Helv 12 Tf 0 g) /DR << /Font << /Helv ${font} >> >> /NeedAppearances ${!isDrawn}`;
  return rawPdf(
    threePages({
      catalog: `/AcroForm << /Fields [@person] ${defaults} >>`,
      p1: '/Annots [@field]',
      person: '<< /T (person) /FT /Tx /Kids [@field] >>',
      field: widget(`/Parent @person /P @p1 /T (name) /V (${value}) ${isDrawn ? '/AP << /N @shown >>' : ''}`),
      shown: appearance(value),
    }),
  );
}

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

const book = (title) =>
  rawPdf(
    threePages({
      catalog: `/Outlines @outline /Dests << /old [@p2 /Fit] >> /Names << /Dests << /Names [(end) [@p3 /Fit]] >>
          /EmbeddedFiles << /Names [(notes.txt) << /Type /Filespec /F (notes.txt) /EF << /F @notes >> >>] >> >>`,
      p1: `/Annots [${['/Dest (end)', '/A << /S /GoTo /D /old >>', '/Dest [0 /Fit]'].map(link).join(' ')}]`,
      notes: stream(title),
      ...outline([[title, '/Dest [@p1 /Fit]', [['End', '/A << /S /GoTo /D (end) >>']]]]),
    }),
  );

describe('arranging pages', () => {
  test('pages keep what they inherited, and turn modulo 360', async () => {
    const main = rawPdf(
      threePages({
        pages:
          '<< /Type /Pages /Count 3 /Kids [@p1 @branch] /MediaBox [0 0 300 200] /Resources @resources >>',
        branch:
          '<< /Type /Pages /Parent @pages /Count 2 /Kids [@p2 @p3] /Rotate -90 /CropBox [5 5 250 190] >>',
      }),
    );
    const output = await assembled({ main }, [
      2,
      0,
      { pageIndex: 1, rotation: 180 },
      { pageIndex: 1, rotation: 90 },
    ]);
    const [one, , three] = pagePrints(main);
    expect(pagePrints(output, 1, 2)).toEqual([three, one]);
    const { pages, at } = objectsOf(output);
    expect(pages.slice(2).map(({ object }) => at(object)['/Rotate'])).toEqual([90, 0]);
  });

  test('a blank page has the geometry that it was given', async () => {
    const blank = { box: { x: 10, y: 20, width: 100, height: 200 }, rotation: 90, userUnit: 2 };
    const output = await assembled({ main: await makePdf(1) }, [{ blank, rotation: 90 }, 0]);
    const { pages, at } = objectsOf(output);
    expect(at(pages[0].object)).toMatchObject({
      '/MediaBox': [10, 20, 110, 220],
      '/Rotate': 180,
      '/UserUnit': 2,
    });
    expect(damageOf(output)).toBe(0);
  });

  test('changing a page never changes its duplicate, or a page that shared its arrays', async () => {
    const shared = '/Annots @annotations /Contents @contents';
    const main = rawPdf(
      threePages({ p1: shared, p2: shared, annotations: `[${link('')}]`, contents: '[@c1]' }),
    );
    const pages = [0, 0, 1].map((pageIndex, id) => ({
      id,
      rotation: 0,
      source: { path: 'main', pageIndex },
    }));
    const result = await assemble(
      { main: { path: 'main', pageCount: 3 }, pages },
      { read: async () => main },
    );
    const page = result.pages.get(0);
    page.drawText('Added', { x: 20, y: 50 });
    page.node.MediaBox().set(2, result.pdf.context.obj(250));
    page.node.Annots().lookup(0).lookup(PDFName.of('Rect')).set(0, result.pdf.context.obj(0));

    const output = await serialize(result.pdf);
    expect(textsOf(output)).toEqual(['One Added', 'One', 'One']);
    const { pages: written, at } = objectsOf(output);
    const measures = written
      .map(({ object }) => at(object))
      .map((each) => [each['/MediaBox'][2], at(each['/Annots'][0])['/Rect'][0]]);
    expect(measures.join(' ')).toBe('250,0 300,10 300,10');
  });

  test('duplicated and inserted fields show their values, and are fields of their own', async () => {
    const files = { main: filledForm('Ada'), other: filledForm('Grace') };
    const output = await assembled(files, [0, 0, { path: 'other', pageIndex: 0 }]);
    expect(textsOf(output)).toEqual(['One Ada', 'One Ada', 'One Grace']);
    expect(fieldsOf(objectsOf(output))).toEqual([
      '1: person.name = u:Ada',
      '2: person-2.name = u:Ada',
      '3: person-3.name = u:Grace',
    ]);
  });

  test('an XFA form keeps its data until pages change, which is refused when XFA is all there is', async () => {
    const withXfa = (entries) =>
      rawPdf(
        threePages({ catalog: `/AcroForm << /Fields [] /XFA @xfa >> ${entries}`, xfa: stream('<tax/>') }),
      );
    const turned = await assembled({ main: withXfa('') }, [{ pageIndex: 0, rotation: 90 }, 1, 2]);
    expect(holdsText(turned, '<tax/>')).toBe(true);
    const main = withXfa('/NeedsRendering true');
    await expect(assembled({ main }, [0])).rejects.toThrow('This is an XFA form');
  });
});

describe('reading and writing', () => {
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
    const main = rewritten(
      await makePdf(3),
      '--linearize',
      '--object-streams=generate',
      '--force-version=2.0',
    );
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
});

describe('merging', () => {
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
    const sound = await makePdf(1);
    const locked = rewritten(sound, '--linearize', '--encrypt', '', 'owner', '256', '--');
    await expect(merged(sound, locked)).rejects.toThrow('"File 2": Remove the password first');
    await expect(merged(Buffer.from('%PDF-1.7'), sound)).rejects.toThrow(
      '"File 1": Part of the file is damaged',
    );
  });
});
