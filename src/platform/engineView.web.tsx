import { type CSSProperties, type ReactElement, useEffect, useRef } from 'react';

import { type EngineLink, enginePageAsset } from './enginePage';

const HIDDEN: CSSProperties = {
  position: 'fixed',
  top: 0,
  left: 0,
  width: 1,
  height: 1,
  border: 0,
  opacity: 0,
  pointerEvents: 'none',
};

/** The engine page in a sandbox without an origin, so it cannot reach the app's storage. */
export function EngineView({ link }: { link: EngineLink }): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const loads = useRef(0);

  useEffect(() => {
    link.onAttach((message) => frame.current?.contentWindow?.postMessage(message, '*'));
    const receive = ({ source, data }: MessageEvent): void => {
      if (source === frame.current?.contentWindow && typeof data === 'string') link.onMessage(data);
    };
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [link]);

  return (
    <iframe
      ref={frame}
      title="PDF engine"
      src={enginePageAsset().uri}
      sandbox="allow-scripts"
      aria-hidden
      tabIndex={-1}
      style={HIDDEN}
      onLoad={() => {
        // A second load means that the page which held the pending calls has gone.
        if (++loads.current > 1) link.onGone();
      }}
    />
  );
}
