import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';
import type { BaseContext } from '../context.ts';
import { OperationalError } from '../logging/OperationalError.ts';

/** Exceeds the 60 s idle timeout of common load balancers, which would otherwise reuse a closed socket. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

interface ListeningAddress {
  host: string;
  port: number;
  /** Named in the error when the address cannot be bound. */
  variableNames: string;
}

/** Serves `app` until `context.resources` is disposed. Returns the bound port. */
export async function listenForRequests(
  context: BaseContext,
  app: Hono,
  { host, port, variableNames }: ListeningAddress,
): Promise<number> {
  const handleRequest = getRequestListener(app.fetch);
  // A handler outlives its connection when the client disconnects, and must still store its answer.
  const activeRequests = new Set<Promise<void>>();
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, (request, response) => {
    if (!server.listening) response.setHeader('Connection', 'close');
    const activeRequest = handleRequest(request, response).finally(() =>
      activeRequests.delete(activeRequest),
    );
    activeRequests.add(activeRequest);
  });

  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    throw new OperationalError(`${(error as Error).message}. Check ${variableNames}.`, { cause: error });
  }
  context.resources.defer(async () => {
    server.close();
    while (activeRequests.size > 0) await Promise.allSettled(activeRequests);
    server.closeAllConnections();
  });
  return (server.address() as AddressInfo).port;
}
