import { useState } from 'react';

import type { PlanPage } from '@/domain/editPlan';
import { Cancelled, messageOf } from '@/domain/errors';
import { type PageGeometry, rotated, type Size, viewSize } from '@/domain/pageGeometry';
import { measurePage } from '@/services/engine';

const A4: Size = { width: 595, height: 842 };

type Measure = { geometry: PageGeometry; failure?: never } | { geometry?: never; failure: string };

/** What is known of the pages' geometry. A page is measured only when it comes near the screen. */
export interface Measures {
  /** With the page's extra rotation. Undefined until the page has been measured or has failed. */
  of(page: PlanPage): Measure | undefined;
  /** A page that has not been measured is taken to be like the first that was. */
  sizeOf(page: PlanPage): Size;
  /** Never rejects: a failure is recorded as the page's measure. */
  take(page: PlanPage, signal?: AbortSignal): Promise<void>;
  forgetFailures(): void;
}

function keyOf({ source }: PlanPage): string {
  return 'blank' in source ? '' : `${source.pageIndex} ${source.path}`;
}

export function useMeasures(): Measures {
  const [known, setKnown] = useState<ReadonlyMap<string, Measure>>(new Map());
  const [usual, setUsual] = useState<PageGeometry | null>(null);

  const of = (page: PlanPage): Measure | undefined => {
    const measure = 'blank' in page.source ? { geometry: page.source.blank } : known.get(keyOf(page));
    return measure?.geometry ? { geometry: rotated(measure.geometry, page.rotation) } : measure;
  };
  const record = (page: PlanPage, measure: Measure): void =>
    setKnown((before) => new Map(before).set(keyOf(page), measure));

  return {
    of,
    sizeOf(page) {
      const geometry = of(page)?.geometry ?? (usual && rotated(usual, page.rotation));
      return geometry ? viewSize(geometry) : A4;
    },
    async take(page, signal) {
      if ('blank' in page.source || of(page)) return;
      await measurePage(page.source, { signal }).then(
        (geometry) => {
          record(page, { geometry });
          setUsual((first) => first ?? geometry);
        },
        (error) => {
          if (!(error instanceof Cancelled)) record(page, { failure: messageOf(error) });
        },
      );
    },
    forgetFailures: () =>
      setKnown((before) => new Map([...before].filter(([, measure]) => measure.geometry))),
  };
}
