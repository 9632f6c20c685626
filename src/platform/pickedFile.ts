import type { ByteSource } from '@/domain/bytes';

/** The last lets a file without an extension be picked. */
export const IMAGE_TYPES = [
  'image/jpeg',
  'image/png',
  'image/heic',
  'image/heif',
  'application/octet-stream',
];
export const PICKABLE_TYPES = ['application/pdf', ...IMAGE_TYPES];

export interface OpenedFile extends ByteSource {
  /** An address that the image decoder can read. */
  uri: string;
}

export interface PickedFile {
  name: string;
  /** Null when the file's provider does not say. */
  size: number | null;
  open(): Promise<OpenedFile>;
  /** Removes the app's temporary copy, never the person's file. It may be called again. */
  discard(): void;
}
