/** Data can grow a thousandfold, and a decompressor takes each piece whole. */
const PIECE_BYTES = 16 * 1024;

function piecesOf(bytes: Uint8Array): ReadableStream<BufferSource> {
  let offset = 0;
  return new ReadableStream({
    pull(controller): void {
      if (offset >= bytes.length) return controller.close();
      controller.enqueue(bytes.slice(offset, (offset += PIECE_BYTES)));
    },
  });
}

export async function deflate(bytes: Uint8Array): Promise<Uint8Array> {
  const compressed = piecesOf(bytes).pipeThrough(new CompressionStream('deflate'));
  return new Uint8Array(await new Response(compressed).arrayBuffer());
}

/** Returns a function that fills its argument with the next bytes, and says whether there were enough. */
export function inflater(compressed: Uint8Array): (target: Uint8Array) => Promise<boolean> {
  const reader = piecesOf(compressed).pipeThrough(new DecompressionStream('deflate')).getReader();
  let unread: Uint8Array = new Uint8Array();
  return async (target) => {
    for (let filled = 0; filled < target.length;) {
      if (unread.length === 0) {
        const next = await reader.read().catch(() => undefined);
        if (!next?.value) return false;
        unread = next.value;
      }
      const taken = unread.subarray(0, target.length - filled);
      target.set(taken, filled);
      filled += taken.length;
      unread = unread.subarray(taken.length);
    }
    return true;
  };
}
