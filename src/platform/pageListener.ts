import type { LoadFailure } from '@/domain/loadFailures';

export interface PageRequest {
  url: string;
  /** For a frame inside the page. */
  isFrame: boolean;
  /** The system might hand it to the app that claims its site, unless it is loaded as a new source. */
  mayOpenApp: boolean;
}

/** The app's end of the view that shows a webpage. */
export interface PageListener {
  /** Gives the way to run a script in the page. */
  onAttach(run: (script: string) => void): void;
  /** Android does not ask about forms that post, nor wait over 250 ms for the answer. */
  mayLoad(request: PageRequest): boolean;
  onNewWindow(url: string): void;
  /** The view now holds this address, whether or not it asked. */
  onArrive(url: string): void;
  /** Android also reports a load that was stopped or is about to fail. */
  onFinish(url: string): void;
  onFail(failure: LoadFailure): void;
  /** Android cannot always tell a page's bad certificate from that of something in it. */
  onBadCertificate(url: string): void;
  onMessage(message: string): void;
}

export interface WebPageViewProps {
  url: string;
  listener: PageListener;
}
