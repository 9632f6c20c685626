import type { Task } from '@/domain/task';

import { runJob } from './engine';

/** Writes a PDF with one page for each stored image. */
export function writeImagesAsPdf(
  imagePaths: readonly string[],
  outputPath: string,
  task: Task,
): Promise<void> {
  return runJob('imagesToPdf', { imagePaths, outputPath }, [outputPath], task);
}
