import { findMarker, hasMarkerAt, numberAt } from './bytes';
import { splitExtension } from './nameKeys';
import { fitDocumentName, tidyName } from './names';

export type ImageType = 'jpeg' | 'png' | 'heic';
export type FileType = 'pdf' | ImageType;

/** How much of a file's start `detectFileType` needs. Mail and download tools put their own lines before a PDF. */
export const HEAD_BYTES = 8192;

/** The first of each is the usual one. */
const EXTENSIONS: Record<FileType, readonly [string, ...string[]]> = {
  pdf: ['.pdf'],
  jpeg: ['.jpg', '.jpeg', '.jpe', '.jfif'],
  png: ['.png'],
  heic: ['.heic', '.heif', '.hif'],
};
/** Endings that name a type, and so give way to the right one. Any other, as in "Bill 2024.03", is part of the name. */
const TYPE_ENDINGS = [
  ...Object.values(EXTENSIONS).flat(),
  ...['.bin', '.dat', '.tmp', '.txt', '.doc', '.docx', '.gif', '.bmp', '.tif', '.tiff', '.webp'],
];
const HEIC_BRANDS = ['heic', 'heix', 'heim', 'heis', 'hevc', 'hevx'];

function hasHeicBrand(head: Uint8Array): boolean {
  const brands = head.subarray(8, numberAt(head, 0, 4));
  return hasMarkerAt(head, 4, 'ftyp') && HEIC_BRANDS.some((brand) => findMarker(brands, brand) >= 0);
}

export function detectFileType(head: Uint8Array): FileType | null {
  if (hasMarkerAt(head, 0, '\xff\xd8\xff')) return 'jpeg';
  if (hasMarkerAt(head, 0, '\x89PNG\r\n\x1a\n')) return 'png';
  if (hasHeicBrand(head)) return 'heic';
  // An archive of PDFs shows the first one's header too, and would pass for that one.
  if (hasMarkerAt(head, 0, 'PK\x03\x04') || hasMarkerAt(head, 257, 'ustar')) return null;
  return findMarker(head, '%PDF-') >= 0 ? 'pdf' : null;
}

/** The document name for a file stored as `type`: its own extension if that fits, otherwise the right one. */
export function importedName(fileName: string, type: FileType): string {
  const name = tidyName(fileName);
  const { stem, extension } = splitExtension(name, 'pdf');
  const ending = extension.toLowerCase();
  if (EXTENSIONS[type].includes(ending)) return fitDocumentName(stem, extension);
  return fitDocumentName(
    TYPE_ENDINGS.includes(ending) ? stem : name.replace(/\.+$/, ''),
    EXTENSIONS[type][0],
  );
}

/** A stored document's extension always fits its content. */
export function storedTypeOf(name: string): 'pdf' | 'jpeg' | 'png' {
  const ending = splitExtension(name, 'pdf').extension.toLowerCase();
  return (['jpeg', 'png'] as const).find((type) => EXTENSIONS[type].includes(ending)) ?? 'pdf';
}
