import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import type { ByteSource } from '@/domain/bytes';
import type { Size } from '@/domain/pageGeometry';

import { deleteIfPresent, readRange } from './localFile';

/**
 * Prints to a temporary PDF. It may never settle, and cannot be stopped.
 * `htmlWith` is given the margin that the HTML itself must set, since only iOS takes one as an option.
 */
export async function printToPdf(
  htmlWith: (margin: number) => string,
  { width, height }: Size,
  margin: number,
): Promise<ByteSource & { discard(): void }> {
  const { uri } = await printToFileAsync({
    html: htmlWith(Platform.OS === 'ios' ? 0 : margin),
    // Android takes whole points.
    width: Math.round(width),
    height: Math.round(height),
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android would otherwise print at the tablet's own text size.
    textZoom: 100,
  });
  const file = new File(uri);
  return {
    size: file.size,
    read: async (offset, length) => readRange(file, offset, length),
    discard: () => deleteIfPresent(file),
  };
}

/** Android makes the file before it prints, and leaves it when that fails. */
export function clearPrintedFiles(): void {
  deleteIfPresent(new Directory(Paths.cache, 'Print'));
}
