/** A request that the app turns down. Its message is written for the person, and nothing has changed. */
export class Refusal extends Error {
  override name = 'Refusal';
}

/** For work on several files, where the person must learn which one is meant. */
export function refusalAbout(name: string, reason: string): Refusal {
  return new Refusal(`"${name}": ${reason}`);
}

/** Work that the person cancelled, or that nothing waits for any more. It is never reported. */
export class Cancelled extends Error {
  override name = 'Cancelled';
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
