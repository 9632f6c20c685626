import { startTransition, useEffect, useRef, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { messageOf } from '@/domain/errors';
import type { Item } from '@/domain/items';
import { filterKey } from '@/domain/names';
import { getLibrary } from '@/services/library';
import { listedFolders, type Listing, type ListingQuery, readListing } from '@/services/library/listing';

import { useTree } from '../useTree';

/** The window of documents in memory moves a step at a time, and reaches well past the view on both sides. */
const WINDOW = { step: 30, size: 150 };

interface LiveListing {
  /** The previous one stays until the next has been read, so nothing blinks. */
  listing: Listing | undefined;
  problem: string | undefined;
  onFirstIndexChange(index: number): void;
}

/** Undefined for a document outside the window that has been read. */
export function itemAt({ folders, documents, firstDocumentIndex }: Listing, index: number): Item | undefined {
  return folders[index] ?? documents[index - folders.length - firstDocumentIndex];
}

/** Unchanged documents keep their identity, so that their cells are not drawn again. */
function reuseUnchanged(previous: Listing | undefined, next: Listing): Listing {
  const known = new Map(previous?.documents.map((each) => [each.id, each]));
  const documents = next.documents.map((fresh) => {
    const old = known.get(fresh.id);
    return old && shallow(old, fresh) ? old : fresh;
  });
  return { ...next, documents };
}

/**
 * Keeps a listing true to the library and to the scroll position. Only one read is under way, and the newest
 * wish wins. A covered listing lets changes pass, and catches up when it is shown again.
 */
export function useListing(query: ListingQuery, isCovered: boolean = false): LiveListing {
  const tree = useTree();
  const [stored, setStored] = useState<Listing>();
  const [problem, setProblem] = useState<string>();
  const [scrolled, setScrolled] = useState({ query, first: 0 });
  const lastRead = useRef(Promise.resolve());
  const first = scrolled.query === query ? scrolled.first : 0;
  // A change to a document replaces its folder's record. A filter's hits can change with any folder.
  const revision = filterKey(query.filter) ? tree : tree.find(query.folderId)?.folder;
  const isPaused = isCovered && stored?.query === query;

  useEffect(() => {
    if (isPaused) return;
    let isWanted = true;
    const read = async (): Promise<void> => {
      if (!isWanted) return;
      const next = await readListing(getLibrary(), query, first, WINDOW.size);
      const show = (): void => setStored((previous) => reuseUnchanged(previous, next));
      setProblem(undefined);
      // Drawing hits must give way to the next keystroke.
      if (next.isFiltered) startTransition(show);
      else show();
    };
    lastRead.current = lastRead.current.then(read).catch((error: unknown) => setProblem(messageOf(error)));
    return () => {
      isWanted = false;
    };
  }, [query, first, revision, isPaused]);

  // Subfolders are in memory, so they change in the same frame as the tree.
  const listing =
    stored?.isFiltered === false ? { ...stored, folders: listedFolders(tree, stored.query) } : stored;

  const onFirstIndexChange = (index: number): void => {
    if (listing?.query !== query) return;
    const wanted = Math.max(0, Math.floor((index - listing.folders.length) / WINDOW.step) - 1) * WINDOW.step;
    if (wanted !== first) setScrolled({ query, first: wanted });
  };

  return { listing, problem, onFirstIndexChange };
}
