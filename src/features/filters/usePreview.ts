import { useEffect, useState } from 'react';

import type { PlanPage } from '@/domain/editPlan';
import { messageOf } from '@/domain/errors';
import type { Filter } from '@/domain/filters';
import type { PageGeometry } from '@/domain/pageGeometry';
import { type FilterPreview, preparePreview } from '@/services/filters';

/** Painting holds up the script, so it waits for the slider to pause. */
const PAUSE_MS = 60;

type Preview =
  | { status: 'loading' }
  | { status: 'failed'; reason: string }
  | { status: 'ready'; geometry: PageGeometry; uri: string | null };

/** The last picture stays until the next is painted. */
export function usePreview(
  page: PlanPage,
  { name, threshold }: Filter,
): [preview: Preview, retry: () => void] {
  const [prepared, setPrepared] = useState<FilterPreview | null>(null);
  const [preview, setPreview] = useState<Preview>({ status: 'loading' });
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const work = new AbortController();
    preparePreview(page, work.signal).then(setPrepared, (error: unknown) => {
      if (!work.signal.aborted) setPreview({ status: 'failed', reason: messageOf(error) });
    });
    return () => work.abort();
  }, [page, attempt]);

  useEffect(() => {
    if (!prepared) return;
    const timer = setTimeout(() => {
      try {
        setPreview({
          status: 'ready',
          geometry: prepared.geometry,
          uri: prepared.paint({ name, threshold }),
        });
      } catch (error) {
        setPreview({ status: 'failed', reason: messageOf(error) });
      }
    }, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [prepared, name, threshold]);

  const retry = (): void => {
    setPreview({ status: 'loading' });
    setAttempt(attempt + 1);
  };
  return [preview, retry];
}
