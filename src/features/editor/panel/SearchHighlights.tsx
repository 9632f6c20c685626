import type { ReactElement } from 'react';

import type { PageOverlayProps } from '@/components/pages';
import { Marks } from '@/components/pages/Marks';

import { usePanel } from './store';

/** Highlights the chosen search result on its page. */
export function SearchHighlights({ page, ...view }: PageOverlayProps): ReactElement | null {
  const highlight = usePanel(({ chosen }) =>
    chosen?.highlight.pageId === page.id ? chosen.highlight : null,
  );
  return highlight && <Marks {...view} annotations={[highlight]} />;
}
