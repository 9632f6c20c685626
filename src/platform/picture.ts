import type { ImageProps } from 'expo-image';

export const JPEG_QUALITY = 0.9;

/** An upright image, ready for an image view until it is released. */
export interface Picture {
  source: ImageProps['source'];
  /** Width over height. */
  aspectRatio: number;
  release(): void;
}
