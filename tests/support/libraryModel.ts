import { ROOT_ID, TRASH_ID } from '@/domain/items';

const MAX_DEPTH = 100;

export class Refused extends Error {}

function demand(condition) {
  if (!condition) throw new Refused();
}

/**
 * The library's rules over plain linked objects, sharing no logic with the app. It knows short names only.
 * A new node has no id until the test finds the record that the app made for it.
 */
export class LibraryModel {
  root = { id: ROOT_ID, kind: 'folder', parent: null };
  trash = { id: TRASH_ID, kind: 'folder', parent: null };
  nodes = new Set();

  children = (folder) => [...this.nodes].filter((node) => node.parent === folder);
  ancestors = (node) => (node.parent ? [...this.ancestors(node.parent), node.parent] : []);
  isUnder = (node, folder) => node.parent === folder || (!!node.parent && this.isUnder(node.parent, folder));
  below = (folder) => [...this.nodes].filter((node) => this.isUnder(node, folder));
  isLive = (node) => node === this.root || (this.nodes.has(node) && this.isUnder(node, this.root));
  isEntry = (node) => this.nodes.has(node) && node.parent === this.trash;
  depth = (node) => this.ancestors(node).length;
  /** The levels of folders that a node takes up. */
  levels = (node) => (node.kind === 'folder' ? 1 + Math.max(0, ...this.children(node).map(this.levels)) : 0);

  holder(parent, kind, name) {
    return this.children(parent).find(
      (node) => node.kind === kind && node.name.toLowerCase() === name.toLowerCase(),
    );
  }

  freeName(parent, kind, name) {
    const [, base, counter = '1', extension = ''] = /^(.*?)(?: \((\d+)\))?(\.pdf)?$/.exec(name);
    let free = name;
    for (let number = Number(counter) + 1; this.holder(parent, kind, free); number++)
      free = `${base} (${number})${extension}`;
    return free;
  }

  create(parent, kind, name, content = undefined) {
    demand(this.isLive(parent) && (kind !== 'folder' || this.depth(parent) < MAX_DEPTH));
    const node = { kind, parent, name: this.freeName(parent, kind, name), content };
    this.nodes.add(node);
    return node;
  }

  /** Runs a change, and returns what `undo` needs to take it back. */
  recorded(nodes, change) {
    const placeOf = ({ parent, name, deletedAt }) => ({ parent, name, deletedAt });
    const before = nodes.map(placeOf);
    change();
    return nodes.map((node, index) => ({ node, from: before[index], to: placeOf(node) }));
  }

  rename(node, stem) {
    const name = node.kind === 'pdf' ? `${stem}.pdf` : stem;
    demand(this.isLive(node) && (this.holder(node.parent, node.kind, name) ?? node) === node);
    return this.recorded(name === node.name ? [] : [node], () => (node.name = name));
  }

  /** Those whose names are free go first, and keep them. */
  place(arrivals) {
    const clashing = [];
    for (const [node, parent] of arrivals) {
      if (this.holder(parent, node.kind, node.name)) clashing.push([node, parent]);
      else Object.assign(node, { parent, deletedAt: undefined });
    }
    for (const [node, parent] of clashing)
      Object.assign(node, {
        name: this.freeName(parent, node.kind, node.name),
        parent,
        deletedAt: undefined,
      });
  }

  move(nodes, target, now) {
    demand(nodes.every(this.isLive));
    const movers = nodes.filter(
      (node) => node.parent !== target && !nodes.some((other) => this.isUnder(node, other)),
    );
    if (target === this.trash) {
      return this.recorded(movers, () => {
        for (const node of movers) {
          const origin = this.ancestors(node).map((folder) => ({ folder, name: folder.name }));
          Object.assign(node, { origin, parent: target, deletedAt: now });
        }
      });
    }
    demand(this.isLive(target));
    for (const node of movers) {
      demand(node !== target && !this.isUnder(target, node));
      demand(this.depth(target) + this.levels(node) <= MAX_DEPTH);
    }
    return this.recorded(movers, () => this.place(movers.map((node) => [node, target])));
  }

  undo(record) {
    for (const { node, from, to } of record) {
      demand(this.isLive(node) || this.isEntry(node));
      demand(node.parent === to.parent && node.name === to.name && node.deletedAt === to.deletedAt);
      demand(this.isLive(from.parent) && (this.holder(from.parent, node.kind, from.name) ?? node) === node);
    }
    for (const { node, from } of record) Object.assign(node, from);
    const isSound = [...this.nodes].every((start) => {
      let depth = 0;
      for (let node = start; node.parent && depth <= MAX_DEPTH; node = node.parent)
        depth += Number(node.kind === 'folder');
      return depth <= MAX_DEPTH;
    });
    if (!isSound) for (const { node, to } of record) Object.assign(node, to);
    demand(isSound);
  }

  restore(entries) {
    demand(entries.every(this.isEntry));
    const holds = (entry, folder) =>
      this.nodes.has(folder) && (folder === entry || this.isUnder(folder, entry));
    const ready = entries.filter(
      (entry) =>
        !entries.some((other) => other !== entry && entry.origin.some(({ folder }) => holds(other, folder))),
    );
    const now = ready.length > 0 ? ready : entries;
    this.place(now.map((entry) => [entry, this.wayBack(entry)]));
    if (now.length < entries.length) this.restore(entries.filter((entry) => !now.includes(entry)));
  }

  wayBack(entry) {
    const deepest = MAX_DEPTH - this.levels(entry);
    const nearest = entry.origin.findLastIndex(({ folder }) => this.isLive(folder));
    let parent = entry.origin[nearest].folder;
    while (this.depth(parent) > deepest) parent = parent.parent;
    for (const { name } of entry.origin.slice(nearest + 1)) {
      if (this.depth(parent) < deepest)
        parent = this.holder(parent, 'folder', name) ?? this.create(parent, 'folder', name);
    }
    return parent;
  }

  purge(entries) {
    demand(entries.every((entry) => this.isEntry(entry) || !this.nodes.has(entry)));
    for (const node of entries.flatMap((entry) => [entry, ...this.below(entry)])) this.nodes.delete(node);
  }

  /** A duplicate is of the node as it is when asked for. The returned function adds it. */
  duplicate(node) {
    demand(this.isLive(node));
    const capture = (each) => ({ ...each, inside: this.children(each).map(capture) });
    const add = (parent, { kind, name, content, inside }) => {
      const copy = this.create(parent, kind, name, content);
      for (const child of inside) add(copy, child);
    };
    const [captured, levels] = [capture(node), this.levels(node)];
    return () => {
      demand(this.depth(captured.parent) + levels <= MAX_DEPTH);
      add(captured.parent, captured);
    };
  }
}
