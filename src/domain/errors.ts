/** A request that the app turns down. Its message is written for the person, and nothing has changed. */
export class Refusal extends Error {
  override name = 'Refusal';
}

/** Work that the person cancelled, or that nothing waits for any more. It is never reported. */
export class Cancelled extends Error {
  override name = 'Cancelled';
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
