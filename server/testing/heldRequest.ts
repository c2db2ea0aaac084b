import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import type { Answer, Caller } from './client';

interface HeldRequest {
  /** Resolves once the body has left. */
  release: () => Promise<void>;
  answer: Promise<Omit<Answer, 'headers'>>;
}

/** A request whose headers the server has taken, and whose body it is waiting for. */
export async function holdRequest(caller: Caller, method: string, path: string, body: object): Promise<HeldRequest> {
  const encoded = body instanceof FormData ? new Response(body) : Response.json(body);
  const bytes = Buffer.from(await encoded.arrayBuffer());
  const request = http.request(caller.url + path, {
    method,
    headers: {
      authorization: `Bearer ${caller.token}`,
      'content-type': encoded.headers.get('content-type')!,
      'content-length': bytes.length,
      expect: '100-continue',
    },
  });
  const answer = once(request, 'response').then(async ([response]) => ({
    status: response.statusCode,
    body: response.statusCode === 204 ? undefined : await json(response),
  }));
  await once(request, 'continue');
  return { answer, release: () => new Promise(resolve => request.end(bytes, resolve)) };
}
