import { Cancelled, messageOf, Refusal } from '@/domain/errors';

import type { Priority } from './calls';

type Calls = Record<string, (input: never) => unknown>;

export interface CallOptions {
  signal: AbortSignal;
  priority: Priority;
}

export type Handlers<Served extends Calls> = {
  [Name in keyof Served]: (
    input: Parameters<Served[Name]>[0],
    options: CallOptions,
  ) => Promise<ReturnType<Served[Name]>>;
};

type Message =
  | { type: 'call'; id: number; name: string; input: unknown; priority: Priority }
  | { type: 'cancel'; id: number }
  | { type: 'result'; id: number; output: unknown }
  | { type: 'failure'; id: number; message: string; isRefusal: boolean };

/** A longer message is cut into frames. Each frame starts with a mark that says whether more follow. */
const FRAME_LENGTH = 1024 * 1024;
const MORE = '+';
const LAST = '.';

/** Half of a surrogate pair, as a cut may leave, would not survive the native bridge. */
function escapeSurrogates(json: string): string {
  return json.replace(/[\ud800-\udfff]/g, (half) => `\\u${half.charCodeAt(0).toString(16)}`);
}

/** Typed, cancellable calls in both directions over ordered string messages. The app and the engine each hold one. */
export class Channel<Asked extends Calls, Served extends Calls> {
  private nextId = 1;
  private received = '';
  private readonly waiting = new Map<
    number,
    { resolve(output: unknown): void; reject(error: Error): void }
  >();
  private readonly serving = new Map<number, AbortController>();

  constructor(
    private readonly post: (frame: string) => void,
    private readonly handlers: Handlers<Served>,
  ) {}

  call<Name extends keyof Asked & string>(
    name: Name,
    input: Parameters<Asked[Name]>[0],
    { signal, priority = 'visible' }: Partial<CallOptions> = {},
  ): Promise<ReturnType<Asked[Name]>> {
    if (signal?.aborted) return Promise.reject(new Cancelled());
    const id = this.nextId++;
    const cancel = (): void => {
      this.send({ type: 'cancel', id });
      this.waiting.get(id)?.reject(new Cancelled());
    };
    signal?.addEventListener('abort', cancel);
    return new Promise<ReturnType<Asked[Name]>>((resolve, reject) => {
      this.waiting.set(id, { resolve, reject });
      this.send({ type: 'call', id, name, input, priority });
    }).finally(() => {
      this.waiting.delete(id);
      signal?.removeEventListener('abort', cancel);
    });
  }

  receive(frame: string): void {
    this.received += frame.slice(1);
    if (frame.startsWith(MORE)) return;
    const json = this.received;
    this.received = '';
    const message = JSON.parse(json) as Message;
    switch (message.type) {
      case 'call':
        return void this.serve(message);
      case 'cancel':
        return this.serving.get(message.id)?.abort();
      case 'result':
        return this.waiting.get(message.id)?.resolve(message.output);
      case 'failure':
        return this.waiting
          .get(message.id)
          ?.reject(new (message.isRefusal ? Refusal : Error)(message.message));
    }
  }

  /** The other side has gone: what waits for it fails, and what it asked for is cancelled. */
  disconnect(reason: Error): void {
    this.waiting.forEach((call) => call.reject(reason));
    this.serving.forEach((work) => work.abort());
  }

  private async serve({ id, name, input, priority }: Message & { type: 'call' }): Promise<void> {
    const work = new AbortController();
    this.serving.set(id, work);
    let answer: Message;
    try {
      const handler = this.handlers[name as keyof Served];
      answer = {
        type: 'result',
        id,
        output: await handler(input as never, { signal: work.signal, priority }),
      };
    } catch (error) {
      answer = { type: 'failure', id, message: messageOf(error), isRefusal: error instanceof Refusal };
    }
    this.serving.delete(id);
    if (!work.signal.aborted) this.send(answer);
  }

  private send(message: Message): void {
    let json = JSON.stringify(message);
    if (json.length > FRAME_LENGTH) json = escapeSurrogates(json);
    for (let start = 0; start < json.length; start += FRAME_LENGTH) {
      const end = start + FRAME_LENGTH;
      this.post((end < json.length ? MORE : LAST) + json.slice(start, end));
    }
  }
}
