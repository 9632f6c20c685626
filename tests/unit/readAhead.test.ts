import { pagesOf } from '@/domain/editPlan';

import { performJob } from '../support/nodeEngine';
import { damageOf, holdsText } from '../support/pdfReaders';
import { rawPdf, threePages } from '../support/rawPdf';

const TAGGED = rawPdf(
  threePages({
    catalog: '/StructTreeRoot @tags',
    tags: '<< /Type /StructTreeRoot /K [@first @second] >>',
    first: '<< /Type /StructElem /S /P /P @tags /Pg @p1 /K 0 >>',
    second: '<< /Type /StructElem /S /P /P @tags /Pg @p2 /K 0 /Alt (HIDDEN-7) >>',
  }),
);
const NOTE = { id: 'n', pageId: '0', type: 'note', text: 'NOTE-9', color: '#FACC15', createdAt: 0 };
const BOX = { rect: { x: 10, y: 10, width: 80, height: 60 }, rotation: 0 };

async function saved(main, change, files) {
  const plan = change({ main, pages: pagesOf(main), annotations: [] });
  return (await performJob('compose', { plan, outputPath: 'output' }, files)).written.output;
}

test('saves of a file that was read ahead are as they would be without it, whatever came before', async () => {
  const [ahead, unread] = ['ahead', 'unread'].map((path) => ({ path, pageCount: 3 }));
  await performJob('prepareFile', ahead, { ahead: TAGGED });
  const unchanged = (plan) => plan;
  for (const [change, texts] of [
    [(plan) => ({ ...plan, annotations: [{ ...NOTE, ...BOX }] }), ['SECRET-42', 'HIDDEN-7', 'NOTE-9']],
    [unchanged, ['SECRET-42', 'HIDDEN-7']],
    [(plan) => ({ ...plan, pages: plan.pages.filter(({ id }) => id !== '1') }), []],
    [unchanged, ['SECRET-42', 'HIDDEN-7']],
  ]) {
    // There is no file to read again.
    const output = await saved(ahead, change, {});
    expect(['SECRET-42', 'HIDDEN-7', 'NOTE-9'].filter((text) => holdsText(output, text))).toEqual(texts);
    expect(damageOf(output)).toBe(0);
    if (!texts.includes('NOTE-9')) expect(output).toEqual(await saved(unread, change, { unread: TAGGED }));
  }
});
