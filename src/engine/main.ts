import './polyfills';
import './frames';

import { viewSize, withLongSide } from '@/domain/pageGeometry';

import { drawPage, geometryOf } from './drawing';
import { serve } from './host';
import { briefly, closeFile, keptOpen } from './openFiles';
import { forgetFile, readAhead, runAfterReading } from './readAhead';
import { scheduled } from './scheduler';
import { cutOutInk } from './signature';
import { textRunsOf } from './text';
import { textEditHandlers } from './textEdits';
import { prepareWriter } from './writerPool';

serve({
  inspect: scheduled(({ path }) =>
    briefly(path, async (file) => {
      // A file whose first page is missing has nothing to show.
      await file.usePage(0, async () => undefined);
      return file.use(async (pdf) => {
        const info = (await pdf.getMetadata()).info as { EncryptFilterName?: string | null };
        return { pageCount: pdf.numPages, isProtected: Boolean(info.EncryptFilterName) };
      });
    }),
  ),
  renderThumbnail: scheduled(({ path, longSide }, signal) =>
    briefly(path, (file) =>
      file.usePage(0, (page) =>
        drawPage(page, { rotation: 0, size: withLongSide(viewSize(geometryOf(page)), longSide) }, signal),
      ),
    ),
  ),
  measurePage: scheduled(({ path, pageIndex }) =>
    keptOpen(path).usePage(pageIndex, async (page) => geometryOf(page)),
  ),
  renderPage: scheduled((request, signal) =>
    keptOpen(request.path).usePage(request.pageIndex, (page) => drawPage(page, request, signal)),
  ),
  extractText: scheduled(async ({ path, pageIndex, picture }) =>
    picture ? [] : keptOpen(path).usePage(pageIndex, textRunsOf),
  ),
  cutOutInk: scheduled(cutOutInk),
  readAhead,
  async close({ path }) {
    closeFile(path);
    forgetFile(path);
  },
  runJob: ({ jobId, ...request }, { signal }) => runAfterReading(request, signal, jobId),
  ...textEditHandlers,
});
prepareWriter();
