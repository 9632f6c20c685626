import { v4 as uuid } from 'uuid';
import { create } from 'zustand';

import { Refusal } from '@/domain/errors';
import type { Size } from '@/domain/pageGeometry';
import type { Database } from '@/platform/database';
import { writeFile } from '@/platform/fileStore';

import type { Library } from './library';
import { readAll } from './library/reads';

export const MAX_SIGNATURES = 10;

/** A transparent PNG, with its size in pixels. */
export interface Signature extends Size {
  id: string;
  imagePath: string;
}

/** Oldest first. Null until `loadSignatures` has read them. */
export const useSignatures = create<{ signatures: Signature[] | null }>(() => ({ signatures: null }));

function readSignatures(database: Database): Promise<Signature[]> {
  const signature = `json_object('id', id, 'imagePath', image_path, 'width', width, 'height', height)`;
  return readAll(database, signature, '(SELECT * FROM signatures ORDER BY rowid)');
}

export async function loadSignatures(library: Library): Promise<void> {
  useSignatures.setState({ signatures: await library.read(readSignatures) });
}

export function requireRoomForSignature(signatures: readonly Signature[]): void {
  if (signatures.length >= MAX_SIGNATURES)
    throw new Refusal(`You can keep ${MAX_SIGNATURES} signatures. Delete one first.`);
}

export async function addSignature(
  library: Library,
  png: Uint8Array,
  { width, height }: Size,
): Promise<void> {
  const id = uuid();
  const path = `signatures/${id}.png`;
  await library.withNewFiles([path], png.length, async () => {
    await writeFile(library.files, path, png);
    await library.change(async (transaction) => {
      requireRoomForSignature(await readSignatures(transaction.database));
      await transaction.insert('signatures', [
        { id, image_path: path, width, height, created_at: transaction.now },
      ]);
      await transaction.keepFiles([path]);
    });
  });
  await loadSignatures(library);
}

/** Its image stays for as long as a document carries it. */
export async function deleteSignature(library: Library, { id, imagePath }: Signature): Promise<void> {
  await library.changeEvenIfFull(async (transaction) => {
    await transaction.database.query('DELETE FROM signatures WHERE id = ?', [id]);
    await transaction.loosenUnusedImages([imagePath]);
  });
  await library.deleteLooseFiles([imagePath]);
  await loadSignatures(library);
}
