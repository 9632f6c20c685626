import { createServer } from 'node:http';

import { PDFDocument, PDFName, PDFString } from 'pdf-lib';

import { expect, test } from '../support/app';
import { makePdf, pdfFile } from '../support/pdfFixtures';

/** A PDF that asks, in every way that the format has, to run something or to fetch from `origin`. */
async function makeActivePdf(origin, openAction) {
  const pdf = await PDFDocument.load(await makePdf(1));
  const { context, catalog } = pdf;
  const address = (name) => PDFString.of(`${origin}/${name}`);
  const remote = (name) => ({ Type: 'Filespec', FS: 'URL', F: address(name) });
  const script = `app.alert('ran'); app.launchURL('${origin}/script'); this.submitForm('${origin}/form');`;
  const actions = {
    script: { S: 'JavaScript', JS: PDFString.of(script) },
    launch: { S: 'Launch', F: remote('launch') },
    uri: { S: 'URI', URI: address('uri') },
    remote: { S: 'GoToR', F: remote('other.pdf'), D: [0, 'Fit'] },
  };
  catalog.set(PDFName.of('OpenAction'), context.obj(actions[openAction]));
  catalog.set(
    PDFName.of('Names'),
    context.obj({ JavaScript: { Names: [PDFString.of('a'), actions.script] } }),
  );

  const page = pdf.getPage(0);
  page.node.set(PDFName.of('AA'), context.obj({ O: { ...actions.script, Next: Object.values(actions) } }));
  const link = { Type: 'Annot', Subtype: 'Link', Rect: [0, 0, 595, 842], A: actions[openAction] };
  page.node.addAnnot(context.register(context.obj(link)));
  const streams = {
    Picture: { Subtype: 'Image', Width: 1, Height: 1, ColorSpace: 'DeviceGray', BitsPerComponent: 8 },
    Reference: { Subtype: 'Form', BBox: [0, 0, 1, 1], Ref: { F: remote('page.pdf'), Page: 0 } },
  };
  for (const [name, entries] of Object.entries(streams)) {
    const stream = context.stream(' ', { ...entries, F: remote(name) });
    page.node.setXObject(PDFName.of(name), context.register(stream));
    page.node.addContentStream(context.register(context.stream(`/${name} Do`)));
  }
  return Buffer.from(await pdf.save());
}

test('a PDF runs no script and causes no request, when imported, opened and tapped', async ({
  app,
  page,
  context,
}) => {
  const effects = [];
  const server = createServer((request, response) => {
    effects.push(request.url);
    response.end();
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  context.on('dialog', (dialog) => effects.push(dialog.message()));
  context.on('page', (opened) => effects.push(opened.url()));
  try {
    const origin = `http://127.0.0.1:${server.address().port}`;
    const actions = ['script', 'launch', 'uri', 'remote'];
    await app.pick(
      await Promise.all(
        actions.map(async (name) => pdfFile(`${name}.pdf`, await makeActivePdf(origin, name))),
      ),
    );
    await expect(app.status).toContainText('Imported 4 files');
    for (const name of actions) {
      await app.item(`${name}.pdf`).tap();
      const sheet = page.getByRole('img', { name: 'Page 1', exact: true }).first();
      await expect(sheet.locator('img').first()).toHaveAttribute('src', /^data:image/);
      await sheet.tap({ position: { x: 100, y: 100 }, force: true });
      await page.getByRole('button', { name: 'Back', exact: true }).filter({ visible: true }).tap();
    }
    expect(effects).toEqual([]);
  } finally {
    server.close();
  }
});
