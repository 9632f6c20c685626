import { expect, test } from '../support/app';
import { corpusPdfs } from '../support/pdfCorpus';
import { Viewer } from '../support/pdfViewer';
import { importAll } from '../support/transfers';

const BATCH = 8;
/** Images whose data is corrupt have no right picture: PDF.js fills them black, and poppler white. */
const CORRUPT_IMAGES = {
  'pdf20-utf8-outline.pdf': (x, y) => x > 0.11 && x < 0.43 && y > 0.188 && y < 0.306,
};
const readable = corpusPdfs.filter(({ encryption }) => encryption !== 'user');

test.skip(readable.length === 0, 'PDF_CORPUS_DIR names no corpus');

for (let start = 0; start < Math.max(readable.length, 1); start += BATCH) {
  test(`corpus PDFs from number ${start + 1} import and draw their first page as poppler does`, async ({
    app,
  }) => {
    test.slow();
    const batch = readable.slice(start, start + BATCH);
    const viewer = new Viewer(app);
    await importAll(
      app,
      batch.map(({ path }) => path),
    );
    await expect(app.contents.getByRole('listitem')).toHaveCount(batch.length);
    for (const { file, path, pages } of batch) {
      await test.step(file, async () => {
        await expect(app.item(file)).toHaveAccessibleName(new RegExp(`, ${pages} pages?,`));
        await app.item(file).tap();
        await expect(viewer.indicator).toHaveText(`1 of ${pages}`);
        await viewer.expectToShow(path, 1, CORRUPT_IMAGES[file]);
        await app.button('Back').tap();
      });
    }
  });
}
