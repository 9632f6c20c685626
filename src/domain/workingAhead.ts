/** Gives each item with its work, while the work on the next `lead` items is under way too. */
export function* workingAhead<Item, Result>(
  items: readonly Item[],
  lead: number,
  work: (item: Item) => Promise<Result>,
): Generator<[index: number, item: Item, result: Promise<Result>]> {
  const started: [number, Item, Promise<Result>][] = [];
  for (const [index, item] of items.entries()) {
    const result = work(item);
    // Its failure is met in its turn, or never when the caller has stopped.
    result.catch(() => undefined);
    if (started.push([index, item, result]) > lead) yield started.shift()!;
  }
  yield* started;
}
