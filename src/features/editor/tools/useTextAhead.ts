import { useEffect } from 'react';

import type { PlanPage } from '@/domain/editPlan';
import { runsOf } from '@/services/pageText';

import { type Tool, useTools } from './toolState';

const TEXT_TOOLS: readonly (Tool | null)[] = ['editText', 'highlight', 'underline', 'strikeout'];

/** Has a page's text ready while a tool that needs it is in use. A failure is left for the touch to meet and report. */
export function useTextAhead(page: PlanPage): void {
  const isNeeded = useTools((state) => TEXT_TOOLS.includes(state.tool));
  useEffect(() => {
    if (!isNeeded) return;
    const work = new AbortController();
    runsOf(page, [], { signal: work.signal, priority: 'nearby' }).catch(() => undefined);
    return () => work.abort();
  }, [isNeeded, page]);
}
