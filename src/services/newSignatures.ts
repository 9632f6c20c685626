import { fromByteArray } from 'base64-js';

import { Refusal } from '@/domain/errors';
import { stopIfCancelled } from '@/domain/task';
import { reencodeImage } from '@/platform/images';
import type { PickedFile } from '@/platform/pickedFile';

import { cutOutInk } from './engine';
import { readPickedFile } from './importFiles';
import type { Library } from './library';
import { addSignature } from './signatures';

/** Twice what is kept, because the signature is often a small part of the photo. */
const WORKING_LONG_SIDE = 1800;

async function keepInkOf(library: Library, base64: string, signal: AbortSignal): Promise<void> {
  const { png, size } = await cutOutInk(base64, signal);
  stopIfCancelled(signal);
  await addSignature(library, png, size);
}

/** `drawing` is the pad's PNG, in a data address. */
export function addDrawnSignature(library: Library, drawing: string, signal: AbortSignal): Promise<void> {
  return keepInkOf(library, drawing.slice(drawing.indexOf(',') + 1), signal);
}

export async function addPickedSignature(
  library: Library,
  picked: PickedFile,
  signal: AbortSignal,
): Promise<void> {
  const { type, uri } = await readPickedFile(library, picked);
  if (type === 'pdf') throw new Refusal('Choose a JPEG, PNG or HEIC image');
  await keepInkOf(library, fromByteArray(await reencodeImage(uri, WORKING_LONG_SIDE, type)), signal);
}
