// PDF.js draws a slice of a page on each animation frame. A hidden page gets no frames and slow timers,
// but its messages arrive at once, and cancellations still get their turn between them.
const callbacks = new Map<number, FrameRequestCallback>();
const { port1, port2 } = new MessageChannel();
let lastId = 0;

port1.onmessage = ({ data: id }: MessageEvent<number>) => {
  const callback = callbacks.get(id);
  callbacks.delete(id);
  callback?.(performance.now());
};

window.requestAnimationFrame = (callback) => {
  callbacks.set(++lastId, callback);
  port2.postMessage(lastId);
  return lastId;
};
window.cancelAnimationFrame = (id) => void callbacks.delete(id as number);
