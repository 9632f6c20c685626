import { useEffect, useEffectEvent } from 'react';

import type { PlanPage } from '@/domain/editPlan';

import type { Measures } from './useMeasures';

/** Has the page measured, unless the caller goes away first. */
export function useMeasuring(page: PlanPage | undefined, measures: Measures): void {
  const unmeasured = page && !measures.of(page) ? page : undefined;
  const take = useEffectEvent((wanted: PlanPage, signal: AbortSignal) => measures.take(wanted, signal));
  useEffect(() => {
    if (!unmeasured) return;
    const work = new AbortController();
    void take(unmeasured, work.signal);
    return () => work.abort();
  }, [unmeasured]);
}
