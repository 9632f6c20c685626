import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import Pad from 'signature_pad';

import { PEN, type SignaturePadProps } from './signaturePadTypes';

/** Canvas pixels to a point, so that a signature drawn on a coarse screen is sharp in print. */
const DENSITY = 2;

export function SignaturePad({ ref, ink, onInkedChange, onRead }: SignaturePadProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const padRef = useRef<Pad>(null);
  useImperativeHandle(ref, () => ({
    clear() {
      padRef.current?.clear();
      onInkedChange(false);
    },
    read: () => padRef.current && onRead(padRef.current.toDataURL()),
  }));

  const reportStroke = useEffectEvent(() => onInkedChange(true));
  useEffect(() => {
    const canvas = canvasRef.current as HTMLCanvasElement;
    const pad = new Pad(canvas, PEN);
    padRef.current = pad;
    pad.addEventListener('beginStroke', () => reportStroke());
    const sizing = new ResizeObserver(() => {
      canvas.width = canvas.clientWidth * DENSITY;
      canvas.height = canvas.clientHeight * DENSITY;
      canvas.getContext('2d')?.scale(DENSITY, DENSITY);
      pad.redraw();
    });
    sizing.observe(canvas);
    return () => {
      sizing.disconnect();
      pad.off();
    };
  }, []);

  useEffect(() => {
    const pad = padRef.current as Pad;
    pad.penColor = ink;
    pad.fromData(pad.toData().map((stroke) => ({ ...stroke, penColor: ink })));
  }, [ink]);

  return <canvas ref={canvasRef} style={{ position: 'absolute', width: '100%', height: '100%' }} />;
}
