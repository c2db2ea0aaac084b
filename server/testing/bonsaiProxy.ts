import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

/** What Bonsai's documentation says that it refuses. */
const FORBIDDEN =
  /\/(_reindex|_update_by_query|_delete_by_query|_tasks|_snapshot|_cluster|_nodes|_scripts)\b|^DELETE .*(\*|%2A|_all)/i;

export interface ProxiedCall {
  /** The method and the path. */
  line: string;
  body: string;
  authorization?: string;
}

/** A status to refuse with, no answer, a cut connection, or a real call whose answer is lost. */
export type Trouble = number | 'hang' | 'drop' | 'lose answer' | undefined;

export interface BonsaiProxy {
  url: string;
  calls: ProxiedCall[];
  forbidden: string[];
  /** The most calls that were open at once. */
  mostAtOnce: number;
  trouble: (call: ProxiedCall) => Trouble | Promise<Trouble>;
  close: () => void;
}

/** Stands in front of a real OpenSearch, with Bonsai's restrictions and whatever trouble a test asks for. */
export async function startBonsaiProxy(target: string): Promise<BonsaiProxy> {
  let open = 0;
  const server = http.createServer(async (request, response) => {
    proxy.mostAtOnce = Math.max(proxy.mostAtOnce, ++open);
    response.on('close', () => open--);
    const { method, url, headers } = request;
    const body = await text(request).catch(() => '');
    const call = { line: `${method} ${url}`, body, authorization: headers.authorization };
    proxy.calls.push(call);
    const isForbidden = FORBIDDEN.test(call.line);
    if (isForbidden) proxy.forbidden.push(call.line);
    const trouble = isForbidden ? 403 : await proxy.trouble(call);
    const reply = (status: number, json: string): void =>
      void response.writeHead(status, { 'content-type': 'application/json' }).end(json);

    if (trouble === 'hang') return;
    if (trouble === 'drop') return void response.destroy();
    if (typeof trouble === 'number') return reply(trouble, JSON.stringify({ code: trouble, message: 'Refused' }));
    const forwarded = http.request(`${target}${url}`, {
      method,
      headers: { 'content-type': headers['content-type'] ?? 'application/json' },
    });
    forwarded.on('error', () => response.destroy()).end(body);
    forwarded.on('response', async answer => {
      const json = await text(answer);
      if (trouble) response.destroy();
      else reply(answer.statusCode ?? 502, json);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxy: BonsaiProxy = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    calls: [],
    forbidden: [],
    mostAtOnce: 0,
    trouble: () => undefined,
    close: () => server.close().closeAllConnections(),
  };
  return proxy;
}
