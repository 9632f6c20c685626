import type { Ref } from 'react';

/** The stroke's least and greatest radius, and the least distance between its points. */
export const PEN = { minWidth: 1, maxWidth: 3, minDistance: 2 };

export interface SignaturePadHandle {
  clear(): void;
  /** Asks for the drawing, which `onRead` then gets. */
  read(): void;
}

export interface SignaturePadProps {
  ref: Ref<SignaturePadHandle>;
  /** As #RRGGBB. What is drawn already takes it too. */
  ink: string;
  onInkedChange(isInked: boolean): void;
  /** The whole pad as a transparent PNG, in a data address. */
  onRead(png: string): void;
}
