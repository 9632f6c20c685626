import type { Annotation, TextEdit } from '@/domain/annotations';
import { BoundedCache } from '@/domain/BoundedCache';
import { editedRuns } from '@/domain/editedRuns';
import { isStored, type PlanPage } from '@/domain/editPlan';
import type { TextRun } from '@/domain/textRuns';
import type { CallOptions } from '@/engine/protocol';

import { extractText } from './engine';

/** About a hundred pages of a book. */
const MAX_CACHED_RUNS = 20_000;

const extracted = new BoundedCache<TextRun[]>(MAX_CACHED_RUNS, (runs) => runs.length + 1);

async function storedRunsOf({ source }: PlanPage, options?: Partial<CallOptions>): Promise<TextRun[]> {
  if (!isStored(source) || source.picture) return [];
  const key = `${source.pageIndex} ${source.path}`;
  const runs = extracted.get(key) ?? (await extractText(source, options));
  extracted.set(key, runs);
  return runs;
}

/** The page's text as it stands, with its text edits applied. `annotations` may hold other pages' too. */
export async function runsOf(
  page: PlanPage,
  annotations: readonly Annotation[],
  options?: Partial<CallOptions>,
): Promise<readonly TextRun[]> {
  const edits = annotations.filter(
    (annotation): annotation is TextEdit => annotation.type === 'textEdit' && annotation.pageId === page.id,
  );
  return editedRuns(await storedRunsOf(page, options), edits);
}
