import { getDocumentAsync } from 'expo-document-picker';

import { PICKABLE_TYPES, type PickedFile } from './pickedFile';

function toPickedFile(file: File, uri: string): PickedFile {
  const read = async (offset: number, length: number): Promise<Uint8Array> =>
    new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
  return {
    name: file.name,
    size: file.size,
    open: async () => ({ uri, size: file.size, read }),
    discard: () => URL.revokeObjectURL(uri),
  };
}

export async function pickFiles(types: string[] = PICKABLE_TYPES): Promise<PickedFile[]> {
  // Unless told not to, the picker reads every file whole into a data URL.
  const { assets } = await getDocumentAsync({ type: types, multiple: true, base64: false });
  return (assets ?? []).flatMap(({ file, uri }) => (file ? [toPickedFile(file, uri)] : []));
}

/** The browser reads picked files where they are. */
export function clearPickedFiles(): void {}
