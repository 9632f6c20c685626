import { Cancelled } from '@/domain/errors';
import { MEGABYTE } from '@/domain/format';
import { TRASH_ID } from '@/domain/items';
import { reencodeImage } from '@/platform/images';
import { EditSession } from '@/services/editing/EditSession';
import { insertablePagesOf, insertAt, insertLibraryImage, insertPickedImages } from '@/services/insertPages';

import { heicOutline, quadrantPng, sourceOf } from '../support/imageFixtures';
import { nodeEngine } from '../support/nodeEngine';
import { addWordsPdf, shapesIn, wordsIn } from '../support/pageOrder';
import { rawPdf, threePages } from '../support/rawPdf';
import { quietTask, TestLibrary } from '../support/testLibrary';

jest.mock('@/services/engine', () => jest.requireActual('../support/nodeEngine').nodeEngine);
jest.mock('@/platform/images', () => ({ reencodeImage: jest.fn() }));

const PNG = quadrantPng(400, 200);
const picked = (name, content) => ({
  name,
  size: content.length,
  open: async () => ({ ...sourceOf(Buffer.from(content)), uri: name }),
  discard: jest.fn(),
});

let home, session;
const scratch = () => home.files.list('scratch');

async function saved() {
  await session.save(quietTask());
  return home.files.bytesOf(session.state.getState().item.filePath);
}

beforeEach(async () => {
  home = await TestLibrary.open();
  nodeEngine.files = home.files;
  session = await EditSession.open(home.library, (await addWordsPdf(home, 'a.pdf', ['A1', 'A2'])).id);
  // It stands in for the device's decoder. The writer goes by content, so a PNG can play the converted photo.
  reencodeImage.mockReset().mockResolvedValue(new Uint8Array(quadrantPng(200, 400)));
});

test('picked images become pages in one step, a HEIC converted, and no copy outlasts the document', async () => {
  const files = [picked('wide.png', PNG), picked('tall.heic', heicOutline(200, 400))];
  await insertPickedImages(session, 1, files, quietTask());
  expect(session.state.getState().undoStack).toHaveLength(1);
  expect(shapesIn(await saved()).map(({ width }) => width)).toEqual([300, 144, 72, 300]);
  expect(await scratch()).toEqual([expect.stringMatching(/\.pdf$/)]);
  for (const { discard } of files) expect(discard).toHaveBeenCalled();
  await session.close();
  expect(await scratch()).toEqual([]);
});

test.each([
  ['cut.png', PNG.subarray(0, 60), /damaged/],
  ['empty.jpg', '', /empty/],
  ['form.pdf', '%PDF-1.7', /This is a PDF/],
])('%s among the picked images is named, and nothing is inserted', async (name, content, reason) => {
  const files = [picked('good.png', PNG), picked(name, content)];
  const { message } = await insertPickedImages(session, 0, files, quietTask()).catch((error) => error);
  expect(message).toMatch(`"${name}": `);
  expect(message).toMatch(reason);
  expect(session.plan.pages).toHaveLength(2);
  expect(await scratch()).toEqual([]);
  for (const { discard } of files) expect(discard).toHaveBeenCalled();
});

test('a full disk and Cancel leave nothing', async () => {
  const image = await home.document('photo.png', new Uint8Array(PNG));
  const controller = new AbortController();
  const cancelling = { signal: controller.signal, report: () => controller.abort() };
  await expect(insertLibraryImage(session, 0, image, cancelling)).rejects.toBeInstanceOf(Cancelled);
  home.files.fill(10 * MEGABYTE);
  await expect(insertLibraryImage(session, 0, image, quietTask())).rejects.toThrow('Not enough storage');
  expect(session.plan.pages).toHaveLength(2);
  expect(await scratch()).toEqual([]);
});

test('a protected, read-only or too large source is refused before its pages are offered', async () => {
  const other = await addWordsPdf(home, 'b.pdf', ['B1']);
  const offer = (facts) => insertablePagesOf(session, { ...other, ...facts });
  await expect(offer({ isProtected: true })).rejects.toThrow('"b.pdf": Remove the password first');
  await expect(offer({ sizeBytes: 201 * MEGABYTE })).rejects.toThrow(
    '"b.pdf": Files over 200 MB are read-only',
  );
  home.files.sizeOf = async () => 201 * MEGABYTE;
  await expect(offer({})).rejects.toThrow('These files come to 402 MB');
});

test('inserted pages can still be saved after their source is deleted for good', async () => {
  const other = await addWordsPdf(home, 'b.pdf', ['B1', 'B2']);
  await insertAt(session, 0, (await insertablePagesOf(session, other)).slice(1), quietTask());
  await home.library.move([other], TRASH_ID);
  await home.library.emptyTrash();
  expect(wordsIn(await saved())).toEqual(['B2', 'A1', 'A2']);
  await session.close();
  expect(home.documentFiles()).toHaveLength(1);
});

test.each([
  ['a damaged font', { font: '<< /Type /Font ) >>' }],
  ['fewer pages than the viewer shows', { pages: '<< /Type /Pages /Count 3 /Kids [@p1 @p3] >>' }],
])('an inserted file with %s is named when Save refuses it', async (_, objects) => {
  const other = await home.document('b.pdf', new Uint8Array(rawPdf(threePages(objects))));
  const [page] = await insertablePagesOf(session, { ...other, pageCount: 3 });
  await insertAt(session, 0, [page], quietTask());
  await expect(saved()).rejects.toThrow('"b.pdf": Part of the file is damaged');
});
