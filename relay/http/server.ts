import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { nameOfError } from '../log';

export interface RunningServer {
  /** With no trailing slash. */
  url: string;
  /** Takes no new connection, and resolves once the requests under way are answered. */
  close(): Promise<void>;
}

export async function listen(
  respond: Parameters<typeof getRequestListener>[0],
  host: string,
  port: number,
): Promise<RunningServer> {
  const handle = getRequestListener(respond);
  const underWay = new Set<Promise<void>>();
  const server = createServer(
    // The app's own deadline starts only once the headers are in.
    { headersTimeout: 10_000, connectionsCheckingInterval: 1000 },
    async (request, response) => {
      // While stopping, a kept-alive connection must not go on bringing work.
      response.shouldKeepAlive &&= server.listening;
      const handling = handle(request, response);
      underWay.add(handling);
      await handling;
      underWay.delete(handling);
    },
  );

  await once(server.listen(port, host), 'listening').catch(error => {
    throw new Error(
      `RELAY_HOST and RELAY_PORT cannot be used: ${host}:${port} gave ${nameOfError(error)}`,
    );
  });

  const bound = server.address() as AddressInfo;
  const address =
    bound.family === 'IPv6' ? `[${bound.address}]` : bound.address;
  return {
    url: `http://${address}:${bound.port}`,
    async close() {
      server.close();
      for (const handling of underWay) {
        await handling;
      }
      server.closeAllConnections();
    },
  };
}
