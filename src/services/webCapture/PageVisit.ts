import { v4 as uuid } from 'uuid';
import { createStore } from 'zustand/vanilla';

import { Refusal } from '@/domain/errors';
import { LOAD_FAILURES, LOAD_LIMIT_SECONDS, type LoadFailure } from '@/domain/loadFailures';
import { isSecure, secureFormOf, webAddressOf, withoutCredentials } from '@/domain/webAddress';
import { isOffline } from '@/platform/network';
import type { PageListener, PageRequest } from '@/platform/pageListener';
import { captureScript, SHOWS_WEBPAGES } from '@/platform/webPage';

/** After these, and no others, the same page may be offered over plain http. */
const WORTH_TRYING_PLAIN: readonly LoadFailure[] = ['unreachable', 'timeout', 'onlyPlain'];

export type VisitState = {
  address: string;
  /** What the view was told to load. A new key is a new view, which remembers nothing. */
  view: { key: number; url: string } | null;
} & (
  { stage: 'empty' | 'loading' | 'shown' } | { stage: 'failed'; failure: LoadFailure; offersPlain: boolean }
);

interface Capture {
  token: string;
  resolve(json: string): void;
  reject(error: Error): void;
}

const withoutFragment = (address: string): string => address.split('#')[0] ?? '';

/** One person's way through webpages: what may load, and what went wrong. */
export class PageVisit implements PageListener {
  readonly state = createStore<VisitState>(() => ({ stage: 'empty', address: '', view: null }));
  /** Hosts that the person has agreed to load without encryption. */
  private readonly plainHosts = new Set<string>();
  /** The http addresses whose https form this load has tried, the last of them first. */
  private upgraded: URL[] = [];
  /** Where the current load leads, and what the view last held. */
  private target: URL | null = null;
  private held: URL | null = null;
  private views = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private run: (script: string) => void = () => undefined;
  private capture: Capture | null = null;

  constructor(private readonly onBlockedLink: () => void) {}

  /** Starts afresh in a new view. */
  async open(address: URL): Promise<void> {
    this.close();
    const turn = this.views;
    this.upgraded = [];
    const target = this.isAllowed(address) ? address : this.upgrade(address);
    this.startLoading(target, null);
    const failure = (await isOffline()) ? 'offline' : SHOWS_WEBPAGES ? null : 'needsTablet';
    if (turn !== this.views) return;
    if (failure) this.onFail(failure);
    else this.load(target);
  }

  async retry(): Promise<void> {
    const address = this.plainAlternative() ?? this.target;
    if (address) await this.open(address);
  }

  /** The person agrees to the offer of plain http. */
  async openPlain(): Promise<void> {
    const address = this.plainAlternative();
    if (!address) return;
    this.plainHosts.add(address.host);
    await this.open(address);
  }

  /** Gives up the view, and stops waiting for anything from it. */
  close(): void {
    this.views++;
    this.held = null;
    this.stopTimer();
    this.capture?.reject(new Refusal(LOAD_FAILURES.crashed.title));
  }

  /** The page's copy of itself, unread. Until it comes or `signal` aborts, the page cannot go elsewhere. */
  requestCopy(signal: AbortSignal): Promise<string> {
    return new Promise((resolve, reject) => {
      if (this.state.getState().stage !== 'shown')
        throw new Refusal('The page has changed. Save it again once it has loaded.');
      const capture = { token: uuid(), resolve, reject };
      this.capture = capture;
      signal.addEventListener('abort', () => {
        if (this.capture === capture) this.capture = null;
      });
      this.run(captureScript(capture.token));
    });
  }

  onAttach(run: (script: string) => void): void {
    this.run = run;
  }

  mayLoad({ url, isFrame, mayOpenApp }: PageRequest): boolean {
    const address = webAddressOf(url);
    // Pages fill empty frames by script, and those are not loaded from anywhere.
    if (isFrame) return address ? this.mayFrame(address) : /^about:(blank|srcdoc)/.test(url);
    if (this.capture) return false;
    if (!address || !this.isAllowed(address) || (mayOpenApp && address.host !== this.held?.host)) {
      this.onNewWindow(url);
      return false;
    }
    const isWithinPage =
      address.hash && withoutFragment(address.href) === withoutFragment(this.held?.href ?? '');
    if (!isWithinPage) this.startLoading(address, this.state.getState().view);
    return true;
  }

  /** Follows a link in the one view that there is. */
  onNewWindow(url: string): void {
    const address = webAddressOf(url);
    if (this.capture || url === 'about:blank') return;
    if (!address) return this.onBlockedLink();
    if (this.state.getState().stage === 'shown') this.upgraded = [];
    if (this.isAllowed(address)) this.load(address);
    else if (this.upgraded.some(({ href }) => href === address.href)) this.offerPlain(address);
    else this.load(this.upgrade(address));
  }

  onArrive(url: string): void {
    const address = webAddressOf(url);
    if (!address) return;
    if (!this.isAllowed(address)) return this.offerPlain(address);
    this.held = address;
    if (this.state.getState().stage !== 'shown') return;
    this.target = address;
    this.state.setState({ address: withoutCredentials(address) });
  }

  onFinish(url: string): void {
    const { view } = this.state.getState();
    const address = webAddressOf(url);
    if (!view || !this.held || !address || !this.isAllowed(address)) return;
    this.stopTimer();
    this.state.setState({ stage: 'shown', address: withoutCredentials(this.held), view }, true);
  }

  onFail(failure: LoadFailure): void {
    if (!this.target || this.state.getState().stage === 'failed') return;
    this.close();
    const address = withoutCredentials(this.target);
    const offersPlain = WORTH_TRYING_PLAIN.includes(failure) && this.plainAlternative() !== undefined;
    this.state.setState({ stage: 'failed', address, view: null, failure, offersPlain }, true);
    if (failure !== 'offline') void this.blameConnection();
  }

  onBadCertificate(url: string): void {
    const isOfPage = withoutFragment(url) === withoutFragment(this.target?.href ?? '');
    if (isOfPage && this.state.getState().stage === 'loading') this.onFail('certificate');
  }

  onMessage(message: string): void {
    if (typeof message !== 'string') return;
    // A page can post at any time, and so can its frames. Only the script that was run knows the token.
    if (this.capture && message.startsWith(this.capture.token))
      this.capture.resolve(message.slice(this.capture.token.length));
  }

  private isAllowed(address: URL): boolean {
    return isSecure(address.href) || this.plainHosts.has(address.host);
  }

  private mayFrame(address: URL): boolean {
    return isSecure(address.href) || !isSecure(this.state.getState().address);
  }

  private upgrade(address: URL): URL {
    this.upgraded.unshift(address);
    return secureFormOf(address);
  }

  /** The http address that the target stands in for. */
  private plainAlternative(): URL | undefined {
    return this.upgraded.find((address) => secureFormOf(address).href === this.target?.href);
  }

  private offerPlain(address: URL): void {
    this.target = this.upgrade(address);
    this.onFail('onlyPlain');
  }

  private load(address: URL): void {
    // A view ignores a source that it was given before.
    if (this.state.getState().view?.url === address.href) this.close();
    this.startLoading(address, { key: this.views, url: address.href });
  }

  /** Redirects share one time limit. */
  private startLoading(address: URL, view: VisitState['view']): void {
    this.target = address;
    this.timer ??= setTimeout(() => this.onFail('timeout'), LOAD_LIMIT_SECONDS * 1000);
    this.state.setState({ stage: 'loading', address: withoutCredentials(address), view }, true);
  }

  private stopTimer(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  /** A connection that is lost during a load shows as any kind of failure. */
  private async blameConnection(): Promise<void> {
    const failed = this.state.getState();
    if ((await isOffline()) && this.state.getState() === failed)
      this.state.setState({ ...failed, stage: 'failed', failure: 'offline', offersPlain: false }, true);
  }
}
