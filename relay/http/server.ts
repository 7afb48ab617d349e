import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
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
  const server = createServer(
    // The app's own deadline starts only once the headers are in.
    { headersTimeout: 10_000, connectionsCheckingInterval: 1000 },
    getRequestListener(respond),
  );
  const underWay = new Set<ServerResponse>();
  server.prependListener('request', (_, response) => {
    // While stopping, a kept-alive connection must not go on bringing work.
    response.shouldKeepAlive &&= server.listening;
    underWay.add(response);
    response.once('close', () => underWay.delete(response));
  });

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
      for (const response of underWay) {
        await once(response, 'close');
      }
      server.closeAllConnections();
    },
  };
}
