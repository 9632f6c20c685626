import type { Size } from '@/domain/pageGeometry';

/** An image in a form that a PDF can hold, with nothing of its file but the pixels and their colours. */
export interface PdfImage extends Size {
  data: Uint8Array;
  filter: 'DCTDecode' | 'FlateDecode';
  decodeParameters?: Record<string, number>;
  bitsPerComponent: number;
  /** Of the colour space: grey, RGB or CMYK. */
  channels: 1 | 3 | 4;
  /** RGB triples. With them, each pixel is an index. */
  palette?: Uint8Array;
  iccProfile?: Uint8Array;
  /** A sample of 0 is full ink. */
  isInverted?: boolean;
  alpha?: PdfImage;
  /** The TIFF structure of the file's EXIF data. It is read for the orientation, and never written. */
  exif?: Uint8Array;
}
