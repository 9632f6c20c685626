import type { TextEdit } from '@/domain/annotations';
import type { PlanPage } from '@/domain/editPlan';
import { stopIfCancelled } from '@/domain/task';
import type { FoldedText } from '@/domain/textFolding';
import { countMatches, searchableTextOf } from '@/domain/textSearch';
import { workingAhead } from '@/domain/workingAhead';

import { runsOf } from './pageText';

/** Enough to keep the engine busy while answers travel, and few enough to waste little when the query changes. */
const PAGES_IN_FLIGHT = 8;
const REPORT_EVERY_MS = 100;
/** Pages that were read before need no waiting, so the search gives way to the interface by itself. */
const GIVE_WAY_EVERY_MS = 12;

/** A page with matches. Only their number is kept: one letter may have hundreds of thousands. */
export interface PageHits {
  page: PlanPage;
  pageNumber: number;
  text: FoldedText;
  /** How many matches the pages before it have. */
  firstMatch: number;
}

export interface SearchProgress {
  hits: readonly PageHits[];
  matchCount: number;
  pagesSearched: number;
  /** One of those pages has text. */
  hasText: boolean;
}

/** By the plan's own objects, so that a document's text is freed when it closes. */
const texts = new WeakMap<PlanPage['source'], { edits: readonly TextEdit[]; text: FoldedText }>();

async function textOf(
  page: PlanPage,
  allEdits: readonly TextEdit[],
  signal: AbortSignal,
): Promise<FoldedText> {
  const edits = allEdits.filter(({ pageId }) => pageId === page.id);
  const known = texts.get(page.source);
  if (known?.edits.length === edits.length && known.edits.every((edit, index) => edit === edits[index]))
    return known.text;
  const text = searchableTextOf(await runsOf(page, edits, { signal, priority: 'nearby' }));
  texts.set(page.source, { edits, text });
  return text;
}

/** Searches the pages in order, and reports as it goes and when it ends, also by a failure. */
export async function searchPages(
  pages: readonly PlanPage[],
  edits: readonly TextEdit[],
  pattern: RegExp,
  signal: AbortSignal,
  report: (progress: SearchProgress) => void,
): Promise<void> {
  const hits: PageHits[] = [];
  const totals = { matchCount: 0, pagesSearched: 0, hasText: false };
  const reading = workingAhead(pages, PAGES_IN_FLIGHT - 1, (page) => textOf(page, edits, signal));
  let [reportedAt, gaveWayAt] = [Date.now(), Date.now()];

  try {
    for (const [index, page, coming] of reading) {
      const text = await coming;
      stopIfCancelled(signal);
      const count = countMatches(text, pattern);
      if (count > 0) hits.push({ page, pageNumber: index + 1, text, firstMatch: totals.matchCount });
      totals.matchCount += count;
      totals.pagesSearched++;
      totals.hasText ||= /\S/.test(text.folded);

      const isFirstHit = count > 0 && hits.length === 1;
      if (isFirstHit || Date.now() - reportedAt >= REPORT_EVERY_MS) {
        report({ ...totals, hits: [...hits] });
        reportedAt = Date.now();
      }
      if (Date.now() - gaveWayAt >= GIVE_WAY_EVERY_MS && totals.pagesSearched < pages.length) {
        await new Promise((resume) => setTimeout(resume));
        gaveWayAt = Date.now();
      }
    }
  } finally {
    if (!signal.aborted) report({ ...totals, hits });
  }
}
