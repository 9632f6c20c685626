import { createServer } from 'node:http';

import sirv from 'sirv';

/** Serves a folder on a free local port, with no special headers. */
export async function serve(directory) {
  const server = createServer(sirv(directory, { dev: true }));
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
