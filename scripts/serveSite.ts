import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

/** Serves a built site on loopback as a plain file host would, with its 404.html for the rest. */
export function serveSite(root: string, port = 0) {
  const notFound = path.join(root, '404.html');
  const app = new Hono()
    .use(serveStatic({ root }))
    .notFound(c =>
      c.html(existsSync(notFound) ? readFileSync(notFound, 'utf8') : '', 404),
    );
  return new Promise<{ url: string; close: () => void }>(resolve => {
    const server = serve(
      { fetch: app.fetch, hostname: '127.0.0.1', port },
      info =>
        resolve({
          url: `http://127.0.0.1:${info.port}`,
          close: () => server.close(),
        }),
    );
  });
}
