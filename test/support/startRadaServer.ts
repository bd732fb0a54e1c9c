import { once } from 'node:events';
import { createServer, type IncomingMessage, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createRadaSource, type LegislationSource } from '@legal-rights/legislation/sources';
import { onTestFinished } from 'vitest';

export interface RadaServer {
  /** Bodies or handlers by decoded path. Any other path gives 404. */
  responses: Record<string, string | RequestListener>;
  requests: IncomingMessage[];
  source: LegislationSource;
}

/** Starts a loopback stand-in for the Rada API for the current test. */
export async function startRadaServer(responses: RadaServer['responses']): Promise<RadaServer> {
  const requests: IncomingMessage[] = [];
  const server = createServer((request, response) => {
    requests.push(request);
    const body = responses[decodeURI(request.url ?? '')];
    if (typeof body === 'function') body(request, response);
    else
      response
        .writeHead(body === undefined ? 404 : 200, { 'last-modified': 'Thu, 01 Jan 2026 00:00:00 GMT' })
        .end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { responses, requests, source: createRadaSource({ baseUrl, requestIntervalMs: 0 }) };
}
