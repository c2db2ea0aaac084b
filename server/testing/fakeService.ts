import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

export interface Received {
  path: string;
  headers: http.IncomingHttpHeaders;
  body: string;
  at: number;
}

/** `hang` never answers; `drop` cuts the connection. */
export type Reply = { status?: number; body: unknown; headers?: Record<string, string> } | 'hang' | 'drop';

export interface FakeService {
  url: string;
  received: Received[];
  close: () => void;
}

/** A local HTTP server that stands in for an outside service. */
export async function startFakeService(answer: (request: Received) => Reply | Promise<Reply>): Promise<FakeService> {
  const received: Received[] = [];
  const server = http.createServer(async (request, response) => {
    const entry = {
      path: request.url ?? '',
      headers: request.headers,
      at: Date.now(),
      body: (await buffer(request)).toString(),
    };
    received.push(entry);
    const reply = await answer(entry);
    if (reply === 'drop') request.socket.destroy();
    if (typeof reply === 'string') return;
    response.writeHead(reply.status ?? 200, { 'content-type': 'application/json', ...reply.headers });
    response.end(
      ArrayBuffer.isView(reply.body) || typeof reply.body === 'string' ? reply.body : JSON.stringify(reply.body),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    received,
    close: () => server.close().closeAllConnections(),
  };
}
