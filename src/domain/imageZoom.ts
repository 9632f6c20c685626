export interface Extent {
  width: number;
  height: number;
}

/** A scale over the fitted picture, and its centre's offset from the centre of the frame. */
interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export const FITTED: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 8;

export function fitInside(frame: Extent, aspectRatio: number): Extent {
  const width = Math.min(frame.width, frame.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Keeps the picture centred along an axis where it fits, and leaves no gap beside it where it does not. */
export function keepInFrame({ scale, x, y }: Zoom, picture: Extent, frame: Extent): Zoom {
  'worklet';
  const slackX = Math.max(0, (picture.width * scale - frame.width) / 2);
  const slackY = Math.max(0, (picture.height * scale - frame.height) / 2);
  return { scale, x: Math.min(slackX, Math.max(-slackX, x)), y: Math.min(slackY, Math.max(-slackY, y)) };
}

/** Scales by `factor`, within the limits, so that what lies under the frame's point stays there. */
export function zoomAround(zoom: Zoom, factor: number, pointX: number, pointY: number, frame: Extent): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor));
  const growth = scale / zoom.scale;
  const x = pointX - frame.width / 2;
  const y = pointY - frame.height / 2;
  return { scale, x: x + (zoom.x - x) * growth, y: y + (zoom.y - y) * growth };
}
