import { Refusal } from '@/domain/errors';

import { Binder, createPdf, parse, serialize } from './assembly';
import type { Jobs } from './io';

export const merge: Jobs<'merge'>['merge'] = async ({ sources, outputPath }, io) => {
  const pdf = await createPdf();
  const binder = new Binder(pdf);
  const pageCounts: number[] = [];
  for (const { path, name } of sources) {
    try {
      pageCounts.push(binder.add(await parse(await io.read(path))));
    } catch (error) {
      throw error instanceof Refusal ? new Refusal(`${name}: ${error.message}`) : error;
    }
    io.report(pageCounts.length / (sources.length + 1));
  }
  binder.finish();
  await io.write(outputPath, await serialize(pdf));
  return pageCounts;
};
