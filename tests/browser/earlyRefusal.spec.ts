import { expect, test } from '../support/app';
import { Editor } from '../support/editorScreen';
import { rawPdf, threePages } from '../support/rawPdf';

test('a PDF that shows but cannot be rewritten says so at the first change', async ({ app }) => {
  const editor = await Editor.open(
    app,
    rawPdf(threePages({ catalog: '/Extra @extra', extra: '<< /A ) >>' })),
  );
  await editor.face(1, 300);
  await editor.use('Freehand pen', [50, 50], [150, 80]);
  await expect(app.alert).toContainText(/Changes to this PDF can't be saved.*Part of the file is damaged/);
  await expect(editor.marks()).toHaveCount(1);
});
