import { Refusal } from '@/domain/errors';
import type { LibraryDocument } from '@/domain/items';
import { splitExtension } from '@/domain/nameKeys';
import { fitDocumentName } from '@/domain/names';
import { requireWorkableSize } from '@/domain/pdfLimits';
import { stopIfCancelled, type Task } from '@/domain/task';

import { requirePageCount } from './editing/writePlan';
import { runJob } from './engine';
import type { Library } from './library';

/** A PNG that has to be compressed again can come out larger. */
const GROWTH = 1.5;

/** Writes a PDF with one page for each stored image. */
export function writeImagesAsPdf(
  imagePaths: readonly string[],
  outputPath: string,
  task: Task,
): Promise<void> {
  return runJob('imagesToPdf', { imagePaths, outputPath }, [outputPath], task);
}

/** Adds a PDF of the image beside it, under a free name. The image stays. */
export async function convertToPdf(
  library: Library,
  image: LibraryDocument,
  task: Task,
): Promise<LibraryDocument> {
  const imageBytes = await library.files.sizeOf(image.filePath);
  if (imageBytes === null) throw new Refusal("The image's file is missing");
  requireWorkableSize(imageBytes);
  const name = fitDocumentName(splitExtension(image.name, 'image').stem, '.pdf');
  return library.addDocument(
    { parentId: image.parentId, name, kind: 'pdf', source: 'created', estimatedBytes: imageBytes * GROWTH },
    async (path) => {
      await writeImagesAsPdf([image.filePath], path, task);
      await requirePageCount(path, 1);
      stopIfCancelled(task.signal);
      return { pageCount: 1, isProtected: false };
    },
  );
}
