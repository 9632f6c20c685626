import { PDFName } from 'pdf-lib';

import { assemble, serialize } from '@/engine/writer/assembly';

import { assembled, fieldsOf, objectsOf, pagePrints } from '../support/assembling';
import { filledForm, textsOf } from '../support/assemblyFixtures';
import { makePdf } from '../support/pdfFixtures';
import { damageOf, holdsText } from '../support/pdfReaders';
import { link, rawPdf, stream, threePages } from '../support/rawPdf';

test('pages keep what they inherited, and turn modulo 360', async () => {
  const main = rawPdf(
    threePages({
      pages: '<< /Type /Pages /Count 3 /Kids [@p1 @branch] /MediaBox [0 0 300 200] /Resources @resources >>',
      branch: '<< /Type /Pages /Parent @pages /Count 2 /Kids [@p2 @p3] /Rotate -90 /CropBox [5 5 250 190] >>',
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
  const result = await assemble({ main: { path: 'main', pageCount: 3 }, pages }, { read: async () => main });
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
    rawPdf(threePages({ catalog: `/AcroForm << /Fields [] /XFA @xfa >> ${entries}`, xfa: stream('<tax/>') }));
  const turned = await assembled({ main: withXfa('') }, [{ pageIndex: 0, rotation: 90 }, 1, 2]);
  expect(holdsText(turned, '<tax/>')).toBe(true);
  const main = withXfa('/NeedsRendering true');
  await expect(assembled({ main }, [0])).rejects.toThrow('This is an XFA form');
});
