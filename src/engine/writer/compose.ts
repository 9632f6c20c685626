import type { ComposeRequest } from '../protocol';
import { assemble, openCounted, prepare, serialize } from './assembly';
import { flatten } from './flattening';
import type { JobIo, Jobs } from './io';

export const prepareFile: Jobs<'prepareFile'>['prepareFile'] = async (file, io) => {
  await prepare(file.path, io);
  // A rehearsal, after which the objects that a save leaves alone are already compressed.
  await serialize(await openCounted(file, io));
};

export async function compose({ plan, outputPath, basePath }: ComposeRequest, io: JobIo): Promise<void> {
  const { pdf, pages } = await assemble(plan, io);
  io.report(0.4);
  if (basePath) await io.write(basePath, await serialize(pdf));
  io.report(0.6);
  await flatten(pdf, pages, plan.annotations, io);
  await io.write(outputPath, await serialize(pdf));
}
