import { Refusal } from '@/domain/errors';
import { type CallOptions, Channel, type EngineCalls, type HostCalls } from '@/engine/protocol';
import type { EngineLink } from '@/platform/enginePage';
import type { FileStore } from '@/platform/fileStore';

import { jobHandlers } from './runningJobs';

/** A page that says nothing for this long while calls wait has hung, or has died unannounced. */
const SILENCE_LIMIT_SECONDS = 45;

/** One life of the engine page, from loading until it dies. */
export class EngineConnection implements EngineLink {
  private readonly channel: Channel<EngineCalls, HostCalls>;
  private post: (message: string) => void = () => undefined;
  /** What was sent before the page was ready. Null afterwards. */
  private backlog: string[] | null = [];
  private pendingCalls = 0;
  private silentSeconds = 0;
  private watchdog?: ReturnType<typeof setInterval>;
  private isGone = false;

  constructor(
    readonly id: number,
    files: FileStore,
    private readonly onEnd: () => void,
  ) {
    this.channel = new Channel<EngineCalls, HostCalls>(
      (frame) => (this.backlog ? this.backlog.push(frame) : this.post(frame)),
      {
        ready: async () => {
          if (!this.backlog) return this.onGone();
          this.backlog.forEach((frame) => this.post(frame));
          this.backlog = null;
        },
        broken: async () => this.onGone(),
        async sizeOf({ path }) {
          const size = await files.sizeOf(path);
          if (size === null) throw new Refusal('The file is missing');
          return size;
        },
        read: ({ path, offset, length }) => files.readBase64(path, offset, length),
        ...jobHandlers,
      },
    );
  }

  async call<Name extends keyof EngineCalls>(
    name: Name,
    input: Parameters<EngineCalls[Name]>[0],
    options?: Partial<CallOptions>,
  ): Promise<ReturnType<EngineCalls[Name]>> {
    // Ticks are counted, not clock time, so that a suspended app does not blame the engine when it wakes.
    if (this.pendingCalls++ === 0)
      this.watchdog = setInterval(() => ++this.silentSeconds > SILENCE_LIMIT_SECONDS && this.onGone(), 1000);
    try {
      return await this.channel.call(name, input, options);
    } finally {
      if (--this.pendingCalls === 0) clearInterval(this.watchdog);
    }
  }

  onAttach = (post: (message: string) => void): void => {
    this.post = post;
  };

  onMessage = (message: string): void => {
    this.silentSeconds = 0;
    if (!this.isGone) this.channel.receive(message);
  };

  onGone = (): void => {
    if (this.isGone) return;
    this.isGone = true;
    this.onEnd();
    this.channel.disconnect(new Error('The PDF engine stopped'));
  };
}
