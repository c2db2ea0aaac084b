import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';

/** `pass` hands the request on, `hang` never answers, and `drop` cuts the connection. */
export type Treatment = 'pass' | 'hang' | 'drop' | { status: number; body?: string };

export interface FlakyProxy {
  /** The service's address, by way of the proxy. */
  url: string;
  treat: (request: http.IncomingMessage) => Treatment | Promise<Treatment>;
  close: () => void;
}

/** Stands in front of a real HTTP service. The Host header is kept, so signatures still fit. */
export async function startFlakyProxy(serviceUrl: string): Promise<FlakyProxy> {
  const { origin, pathname } = new URL(serviceUrl);
  const server = http.createServer(async (request, response) => {
    const treatment = await proxy.treat(request);
    if (treatment === 'drop') request.socket.destroy();
    if (typeof treatment === 'object') response.writeHead(treatment.status).end(treatment.body);
    if (treatment !== 'pass') return;
    const { method, headers } = request;
    const onward = http.request(origin + request.url, { method, headers }, answer =>
      answer.pipe(response.writeHead(answer.statusCode!, answer.headers)),
    );
    request.pipe(onward.on('error', () => response.destroy()));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxy: FlakyProxy = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}${pathname}`,
    treat: () => 'pass',
    close: () => server.close().closeAllConnections(),
  };
  return proxy;
}
