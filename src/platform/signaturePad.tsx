import { type ReactElement, useEffect, useImperativeHandle, useRef, useState } from 'react';
import SignatureView, { type SignatureViewRef } from 'react-native-signature-canvas';

import { PEN, type SignaturePadProps } from './signaturePadTypes';

/** In place of the library's page, which has buttons of its own and no policy against the network. */
function padPage(script: string): string {
  return `<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">
<style>* { display: block; width: 100%; height: 100%; margin: 0; overflow: hidden; -webkit-user-select: none; }
head, script { display: none; }</style>
</head><body><div id="signature-pad"><canvas></canvas></div><script>${script}</script></body></html>`;
}

/** Fills its parent. */
export function SignaturePad({ ref, ink, onInkedChange, onRead }: SignaturePadProps): ReactElement {
  const pad = useRef<SignatureViewRef>(null);
  const [loads, setLoads] = useState(0);
  useImperativeHandle(ref, () => ({
    clear: () => pad.current?.clearSignature(),
    read: () => pad.current?.readSignature(),
  }));

  // A new `penColor` would load the page again, and lose the drawing.
  useEffect(() => {
    if (loads === 0) return;
    pad.current?.changePenColor(ink);
    pad.current?.getData();
  }, [ink, loads]);
  // The pad also reports the strokes that it is given, which are then all in this ink.
  const recolour = (json: string): void => {
    const strokes = JSON.parse(json) as { color: string }[];
    if (strokes.some(({ color }) => color !== ink))
      pad.current?.fromData(strokes.map((stroke) => ({ ...stroke, color: ink })));
  };

  return (
    <SignatureView
      ref={pad}
      {...PEN}
      customHtml={padPage}
      webviewProps={{ onRenderProcessGone: () => pad.current?.reinitialize() }}
      onLoadEnd={() => {
        // It loads again, empty, after the system has ended its process.
        onInkedChange(false);
        setLoads((count) => count + 1);
      }}
      onBegin={() => onInkedChange(true)}
      onClear={() => onInkedChange(false)}
      onEmpty={() => onInkedChange(false)}
      onGetData={recolour}
      onOK={onRead}
    />
  );
}
