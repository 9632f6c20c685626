import { Refusal, refusalAbout } from '@/domain/errors';

import { Binder, createPdf, parse, serialize } from './assembly';
import type { Jobs } from './io';

export const merge: Jobs<'merge'>['merge'] = async ({ sources, outputPath }, io) => {
  const pdf = await createPdf();
  const binder = new Binder(pdf);
  const pageCounts: number[] = [];
  const reads: Promise<Uint8Array>[] = [];
  for (const [index, { path, name }] of sources.entries()) {
    try {
      const bytes = await (reads[index] ?? io.read(path));
      // The next file arrives while this one is worked on.
      const next = sources[index + 1];
      if (next) reads[index + 1] = io.read(next.path);
      pageCounts.push(binder.add(await parse(bytes)));
    } catch (error) {
      throw error instanceof Refusal ? refusalAbout(name, error.message) : error;
    }
    io.report(pageCounts.length / (sources.length + 1));
  }
  binder.finish();
  await io.write(outputPath, await serialize(pdf));
  return pageCounts;
};
