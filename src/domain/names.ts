import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { Refusal } from './errors';
import type { ItemKind } from './items';
import { nameKey, searchKey, splitExtension } from './nameKeys';

/** In Unicode code points. */
const NAME_LIMITS: Record<ItemKind, number> = { folder: 100, pdf: 150, image: 150 };
const LONGEST_COUNTER = ' (9999999)'.length;

// Control characters, and the invisible marks that arrive with pasted text. Joiners stay: scripts and emoji need them.
const UNPRINTABLE =
  /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff\ud800-\udfff]/gu;
const VISIBLE = /[^\s\u200c\u200d\ufe00-\ufe0f]/;
const COUNTER = / \(([2-9]|[1-9]\d{1,2})\)$/;

function lengthOf(text: string): number {
  return [...text].length;
}

/** Cuts to at most `limit` code points, between whole characters. */
export function shorten(text: string, limit: number): string {
  if (lengthOf(text) <= limit) return text;
  let kept = '';
  let room = limit;
  for (const character of splitGraphemes(text)) {
    room -= lengthOf(character);
    if (room < 0) break;
    kept += character;
  }
  return (kept || [...text].slice(0, limit).join('')).trimEnd();
}

export function tidyName(typed: string): string {
  const name = typed.replace(UNPRINTABLE, '').replace(/\s+/g, ' ').trim().normalize('NFC');
  return VISIBLE.test(name) ? name : '';
}

/** The name to store for what a person typed. A document's name gets `extension` unless it ends with it. */
export function acceptName(typed: string, kind: ItemKind, extension: string = ''): string {
  const tidy = tidyName(typed);
  const stem =
    extension && nameKey(splitExtension(tidy, kind).extension) === nameKey(extension)
      ? tidy.slice(0, -extension.length)
      : tidy;
  if (!stem) throw new Refusal('Enter a name');
  const name = stem === tidy ? tidy + extension : tidy;
  if (lengthOf(name) > NAME_LIMITS[kind]) throw new Refusal(`Use at most ${NAME_LIMITS[kind]} characters`);
  return name;
}

/** A valid document name from text that nobody typed here, such as a file's name or a page's title. */
export function fitDocumentName(stem: string, extension: string): string {
  return shorten(tidyName(stem) || 'Untitled', NAME_LIMITS.pdf - extension.length) + extension;
}

interface Numbering {
  base: string;
  extension: string;
  firstNumber: number;
}

function numberingOf(name: string, kind: ItemKind): Numbering {
  const { stem, extension } = splitExtension(name, kind);
  const counter = COUNTER.exec(stem);
  return counter
    ? { base: stem.slice(0, counter.index), extension, firstNumber: Number(counter[1]) + 1 }
    : { base: stem, extension, firstNumber: 2 };
}

/** Every numbered form of `name` has a key that starts with this, so a lookup need not read a whole folder. */
export function numberedKeyPrefix(name: string, kind: ItemKind): string {
  const { base, extension } = numberingOf(name, kind);
  const kept = shorten(base, NAME_LIMITS[kind] - extension.length - LONGEST_COUNTER);
  return nameKey(kept === base ? `${base} (` : kept);
}

/** The names in use among one folder's subfolders, or among its documents. */
export class SiblingNames {
  private readonly nameByKey = new Map<string, string>();
  /** Where each search for a free number stopped, so that many equal newcomers take linear time. */
  private readonly nextNumberByKey = new Map<string, number>();

  constructor(names: Iterable<string> = []) {
    for (const name of names) this.add(name);
  }

  add(name: string): void {
    this.nameByKey.set(nameKey(name), name);
  }

  /** The sibling's own spelling of `name`, if it is taken. */
  holderOf(name: string): string | undefined {
    return this.nameByKey.get(nameKey(name));
  }

  /** `name` if it is free, otherwise its next free " (n)" form. */
  freeName(name: string, kind: ItemKind): string {
    if (this.holderOf(name) === undefined) return name;
    const { base, extension, firstNumber } = numberingOf(name, kind);
    const key = nameKey(name);
    for (let number = this.nextNumberByKey.get(key) ?? firstNumber; ; number++) {
      const ending = ` (${number})${extension}`;
      const candidate = shorten(base, NAME_LIMITS[kind] - ending.length) + ending;
      if (this.holderOf(candidate) === undefined) {
        this.nextNumberByKey.set(key, number);
        return candidate;
      }
    }
  }

  /** Takes the free name, so that the next newcomer cannot have it. */
  claim(name: string, kind: ItemKind): string {
    const free = this.freeName(name, kind);
    this.add(free);
    return free;
  }
}

/** What a typed filter is matched by. Empty when there is nothing to match. */
export function filterKey(typed: string): string {
  return searchKey(tidyName(typed));
}
