import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { v4 as uuid } from 'uuid';

import { deleteIfPresent, readRange } from './localFile';
import { PICKABLE_TYPES, type PickedFile } from './pickedFile';

const STAGING = 'picked';

/** iOS hands over a copy made for the app. Android hands over the person's own file, perhaps as a stream. */
function toPickedFile({ name, size, uri }: DocumentPickerAsset): PickedFile {
  const isCopy = Platform.OS === 'ios';
  const copy = isCopy ? new File(uri) : new File(Paths.cache, STAGING, uuid());
  return {
    name,
    size: size ?? null,
    async open() {
      if (!isCopy) {
        copy.parentDirectory.create({ intermediates: true, idempotent: true });
        await new File(uri).copy(copy);
      }
      return {
        uri: copy.uri,
        size: copy.size,
        read: async (offset, length) => readRange(copy, offset, length),
      };
    },
    discard: () => deleteIfPresent(copy),
  };
}

/** Empty when the person picks nothing. */
export async function pickFiles(types: string[] = PICKABLE_TYPES): Promise<PickedFile[]> {
  // The picker's own copying takes every file at once, on the main thread, before any can be refused.
  const { assets } = await getDocumentAsync({
    type: types,
    multiple: true,
    copyToCacheDirectory: false,
  });
  return (assets ?? []).map(toPickedFile);
}

/** Removes the copies that an interrupted import left. */
export function clearPickedFiles(): void {
  deleteIfPresent(new Directory(Paths.cache, STAGING));
  if (Platform.OS !== 'ios') return;
  const temporary = new Directory(Paths.document.parentDirectory, 'tmp');
  const inboxes = temporary.exists ? temporary.list().filter(({ name }) => name.endsWith('-Inbox')) : [];
  for (const inbox of inboxes) for (const copy of new Directory(inbox.uri).list()) copy.delete();
}
