import { type Folder, ROOT_ID, TRASH_ID } from './items';

export interface FolderNode {
  folder: Folder;
  /** In natural name order. */
  childIds: readonly string[];
  /** Documents here and in every folder below, and their bytes. */
  totalDocuments: number;
  totalBytes: number;
  /** Levels of folders below this one. */
  height: number;
}

export function compareByName(a: Folder, b: Folder): number {
  if (a.sortKey !== b.sortKey) return a.sortKey < b.sortKey ? -1 : 1;
  if (a.name !== b.name) return a.name < b.name ? -1 : 1;
  return a.id < b.id ? -1 : 1;
}

/**
 * Every folder, indexed in memory. A change replaces only the nodes on the paths that it touches, and
 * returns a new tree that shares the index with the old one: keep the newest, and drop the rest.
 */
export class FolderTree {
  private constructor(private readonly nodes: Map<string, FolderNode>) {}

  /** Every folder must lead up to the root or Trash; see `strandedFolders`. */
  static of(folders: readonly Folder[]): FolderTree {
    return new FolderTree(new Map()).with(folders, []);
  }

  /** A tree with an index of its own, whose changes leave this one as it is. */
  copy(): FolderTree {
    return new FolderTree(new Map(this.nodes));
  }

  find(id: string): FolderNode | undefined {
    return this.nodes.get(id);
  }

  node(id: string): FolderNode {
    const node = this.nodes.get(id);
    if (!node) throw new Error(`No folder has the id ${id}`);
    return node;
  }

  childrenOf(id: string): Folder[] {
    return this.node(id).childIds.map((childId) => this.node(childId).folder);
  }

  /** From the root (or Trash) down to the folder itself. Empty for an unknown id. */
  pathTo(id: string): Folder[] {
    const path: Folder[] = [];
    for (let node = this.nodes.get(id); node; node = this.nodes.get(node.folder.parentId))
      path.push(node.folder);
    return path.reverse();
  }

  /** The root is at depth 0. */
  depthOf(id: string): number {
    return this.pathTo(id).length - 1;
  }

  /** The folder exists and is not in Trash. */
  isLive(id: string): boolean {
    return this.pathTo(id)[0]?.id === ROOT_ID;
  }

  /** The nearest of `ids` that is this folder or holds it. */
  nearestOf(ids: ReadonlySet<string>, id: string): Folder | undefined {
    return this.pathTo(id).findLast((folder) => ids.has(folder.id));
  }

  /** The folder and those below it, each before its children. `isOpen` limits which are looked into. */
  subtreeIds(id: string, isOpen: (id: string) => boolean = () => true): string[] {
    const ids: string[] = [];
    const visit = (visitedId: string): void => {
      ids.push(visitedId);
      const { childIds, height } = this.node(visitedId);
      if (height === 0 || !isOpen(visitedId)) return;
      for (const childId of childIds) {
        // Most folders hold no others, and those need not be looked up.
        if (height === 1) ids.push(childId);
        else visit(childId);
      }
    };
    visit(id);
    return ids;
  }

  /** The folders below `id` whose search key contains `key`, in no particular order. */
  search(id: string, key: string): Folder[] {
    const hits: Folder[] = [];
    for (const { folder } of this.nodes.values()) {
      if (!folder.searchKey.includes(key)) continue;
      let ancestor = this.nodes.get(folder.parentId);
      while (ancestor && ancestor.folder.id !== id) ancestor = this.nodes.get(ancestor.folder.parentId);
      if (ancestor) hits.push(folder);
    }
    return hits;
  }

  with(changed: readonly Folder[], removedIds: readonly string[]): FolderTree {
    // The parents whose list of children changes, each with the children that join it.
    const arrivals = new Map<string, string[]>();
    const arrivalsOf = (parentId: string): string[] => {
      const list = arrivals.get(parentId) ?? [];
      arrivals.set(parentId, list);
      return list;
    };
    for (const id of removedIds) {
      arrivalsOf(this.node(id).folder.parentId);
      this.nodes.delete(id);
    }
    for (const folder of changed) {
      const old = this.nodes.get(folder.id);
      if (old?.folder.parentId !== folder.parentId) arrivalsOf(folder.parentId).push(folder.id);
      if (old && (old.folder.parentId !== folder.parentId || old.folder.name !== folder.name)) {
        arrivalsOf(old.folder.parentId);
      }
      this.nodes.set(folder.id, {
        folder,
        childIds: old?.childIds ?? [],
        totalDocuments: 0,
        totalBytes: 0,
        height: 0,
      });
    }
    for (const [parentId, arrivedIds] of arrivals) this.relink(parentId, arrivedIds);
    this.recount([...changed.map((folder) => folder.id), ...arrivals.keys()]);
    return new FolderTree(this.nodes);
  }

  private relink(parentId: string, arrivedIds: readonly string[]): void {
    const parent = this.nodes.get(parentId);
    if (!parent) return;
    const children: Folder[] = [];
    for (const id of parent.childIds.concat(arrivedIds)) {
      const child = this.nodes.get(id)?.folder;
      if (child?.parentId === parentId) children.push(child);
    }
    this.nodes.set(parentId, { ...parent, childIds: children.sort(compareByName).map((child) => child.id) });
  }

  private recount(touchedIds: readonly string[]): void {
    const stale = new Set<string>();
    for (const touchedId of touchedIds) {
      let node = this.nodes.get(touchedId);
      for (; node && !stale.has(node.folder.id); node = this.nodes.get(node.folder.parentId))
        stale.add(node.folder.id);
    }
    const count = (id: string): FolderNode => {
      const node = this.node(id);
      if (!stale.has(id)) return node;
      const { folder, childIds } = node;
      const fresh = {
        folder,
        childIds,
        totalDocuments: folder.documentCount,
        totalBytes: folder.documentBytes,
        height: 0,
      };
      for (const childId of childIds) {
        const child = count(childId);
        fresh.totalDocuments += child.totalDocuments;
        fresh.totalBytes += child.totalBytes;
        fresh.height = Math.max(fresh.height, child.height + 1);
      }
      this.nodes.set(id, fresh);
      return fresh;
    };
    count(ROOT_ID);
    count(TRASH_ID);
  }
}

/** The folders to put back under the root so that all are reachable: those with a missing parent, and one of each cycle. */
export function strandedFolders(folders: readonly Folder[]): Folder[] {
  const byId = new Map(folders.map((folder) => [folder.id, folder]));
  const walkThatReached = new Map<string, number>([
    [ROOT_ID, -1],
    [TRASH_ID, -1],
  ]);
  const stranded: Folder[] = [];
  folders.forEach((start, walk) => {
    for (let folder = start; !walkThatReached.has(folder.id);) {
      walkThatReached.set(folder.id, walk);
      const parent = byId.get(folder.parentId);
      if (!parent || walkThatReached.get(parent.id) === walk) stranded.push(parent ?? folder);
      else folder = parent;
    }
  });
  return stranded;
}
