import { Cancelled, Refusal } from '@/domain/errors';
import { Channel } from '@/engine/protocol';
import { scheduled } from '@/engine/scheduler';
import { EngineConnection } from '@/services/engine/connection';

import { MemoryFiles } from '../support/memoryFiles';

/** The app's connection, joined to an engine with these handlers by a bridge that carries UTF-8. */
function connect(handlers) {
  const [files, onEnd, frames] = [new MemoryFiles(), jest.fn(), []];
  const connection = new EngineConnection(1, files, onEnd);
  const bridge = (receive) => (frame) => {
    frames.push(frame);
    void Promise.resolve(Buffer.from(frame).toString()).then(receive);
  };
  const page = new Channel(bridge(connection.onMessage), handlers);
  connection.onAttach(bridge((frame) => page.receive(frame)));
  return { connection, page, files, onEnd, frames, load: () => page.call('ready', null) };
}
const never = () => new Promise(() => undefined);
const settle = () => new Promise((resolve) => setTimeout(resolve));

afterEach(() => jest.useRealTimers());

test('a call made before the page has loaded waits for it, and can read byte ranges', async () => {
  const { connection, page, files, load } = connect({
    inspect: ({ path }) => page.call('read', { path, offset: 1, length: 2 }),
  });
  files.contents.set('documents/a', new Uint8Array([1, 2, 3, 4]));
  const answer = connection.call('inspect', { path: 'documents/a' });
  await load();
  expect([...Buffer.from(await answer, 'base64')]).toEqual([2, 3]);
});

test.each(['', 'x'])(
  'a long result travels in frames of 1 MB and arrives whole, after "%s"',
  async (lead) => {
    const text = lead + '😀'.repeat(600_000);
    const { connection, frames, load } = connect({ extractText: async () => text });
    await load();
    expect((await connection.call('extractText', {})) === text).toBe(true);
    expect(Math.max(...frames.map((frame) => frame.length))).toBe(2 ** 20 + 1);
  },
);

test('a refusal stays a refusal on its way through the engine', async () => {
  const { connection, page, load } = connect({ inspect: (input) => page.call('sizeOf', input) });
  await load();
  await expect(connection.call('inspect', { path: 'documents/gone' })).rejects.toStrictEqual(
    new Refusal('The file is missing'),
  );
});

test('visible pages go before thumbnails, and what is cancelled while it waits never runs', async () => {
  const [started, finish, scrolledAway] = [[], [], new AbortController()];
  const renderPage = scheduled(
    (name) => new Promise((resolve) => started.push(name) && finish.push(resolve)),
  );
  const { connection, load } = connect({ renderPage });
  await load();
  const calls = [
    connection.call('renderPage', 'thumbnail 1', { priority: 'background' }),
    connection.call('renderPage', 'thumbnail 2', { priority: 'background' }),
    ...[1, 2, 3].map((tile) => connection.call('renderPage', `tile ${tile}`)),
  ];
  const dropped = connection.call('renderPage', 'tile 4', { signal: scrolledAway.signal });
  scrolledAway.abort();
  await expect(dropped).rejects.toBeInstanceOf(Cancelled);
  for (await settle(); finish.length > 0; await settle()) finish.shift()();
  await Promise.all(calls);
  expect(started).toEqual(['thumbnail 1', 'tile 1', 'tile 2', 'tile 3', 'thumbnail 2']);
});

test.each([
  ['its process dies', ({ connection }) => connection.onGone()],
  ['a worker fails', ({ page }) => page.call('broken', null)],
  ['the page loads again', ({ load }) => load()],
  ['it stays silent', () => jest.advanceTimersByTime(46_000)],
])('pending calls fail and the engine is given up when %s', async (_, kill) => {
  jest.useFakeTimers();
  const engine = connect({ inspect: never });
  await engine.load();
  const pending = engine.connection.call('inspect', {});
  void kill(engine);
  await expect(pending).rejects.toThrow('The PDF engine stopped');
  expect(engine.onEnd).toHaveBeenCalledTimes(1);
});
