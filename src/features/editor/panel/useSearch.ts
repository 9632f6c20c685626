import { useEffect, useState } from 'react';

import { messageOf } from '@/domain/errors';
import { patternOf } from '@/domain/textSearch';
import { searchPages, type SearchProgress } from '@/services/documentSearch';
import { useEditState } from '@/services/editing';

import { useTextEdits } from './store';

export interface Search extends SearchProgress {
  pattern: RegExp;
  pageCount: number;
  /** Why it stopped before the last page. */
  failure?: string;
}

/** Searches the plan as it stands, again whenever its pages or their text change. Null without a query. */
export function useSearch(query: string): [search: Search | null, retry: () => void] {
  const pages = useEditState((state) => state.plan.pages);
  const edits = useTextEdits();
  const [attempt, setAttempt] = useState(0);
  const [search, setSearch] = useState<Search | null>(null);

  useEffect(() => {
    const pattern = patternOf(query);
    if (!pattern) return;
    const work = new AbortController();
    const report = (progress: SearchProgress): void =>
      setSearch({ ...progress, pattern, pageCount: pages.length });
    searchPages(pages, edits, pattern, work.signal, report).catch((error: unknown) => {
      if (work.signal.aborted) return;
      work.abort();
      setSearch((last) => last && { ...last, failure: messageOf(error) });
    });
    return () => {
      work.abort();
      setSearch(null);
    };
  }, [query, pages, edits, attempt]);

  const pattern = patternOf(query);
  const starting = { hits: [], matchCount: 0, pagesSearched: 0, hasText: false, pageCount: pages.length };
  return [pattern && (search ?? { ...starting, pattern }), () => setAttempt(attempt + 1)];
}
