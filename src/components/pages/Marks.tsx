import type { ReactElement } from 'react';

import type { Annotation } from '@/domain/annotations';

import type { PageOverlayProps } from './types';

/** Draws a page's annotations over it. */
export function Marks(
  props: Omit<PageOverlayProps, 'page'> & { annotations: readonly Annotation[] },
): ReactElement | null {
  return null;
}
