import { useEffect, useState } from 'react';

import { messageOf } from '@/domain/errors';
import type { ResizeOptions } from '@/domain/resizing';
import { getEditSession } from '@/services/editing';
import { estimateResize, type SizeEstimate } from '@/services/resizePdf';

/** A slider that is moving, or a number half typed, starts no work. */
const SETTLE_MS = 250;

type Estimate = SizeEstimate | { error: string } | 'working';

/** The estimate for these options, never for earlier ones. While `isPaused`, none is worked out. */
export function useEstimate(options: ResizeOptions | null, isPaused: boolean): Estimate {
  // The options as text, so that equal ones are the same to the effect.
  const key = options && JSON.stringify(options);
  const [last, setLast] = useState<{ key: string; estimate: Estimate }>();
  const estimate = last?.key === key ? last.estimate : 'working';
  const isWanted = estimate === 'working' && !isPaused;

  useEffect(() => {
    if (key === null || !isWanted) return;
    const controller = new AbortController();
    const timer = setTimeout(async () => {
      const result = await estimateResize(getEditSession(), JSON.parse(key), controller.signal).catch(
        (error: unknown) => ({ error: messageOf(error) }),
      );
      if (!controller.signal.aborted) setLast({ key, estimate: result });
    }, SETTLE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [key, isWanted]);

  return estimate;
}
