import dns from 'node:dns';
import net from 'node:net';
import ipaddr from 'ipaddr.js';
import { Agent, buildConnector, fetch } from 'undici';

// For addresses that others have chosen, which must not reach into the network that the server is on.

interface Options {
  /** Hosts that may be on a private network, each as `name` or `name:port`. */
  privateHosts: string[];
  userAgent: string;
  bytes: number;
  timeMs: number;
}

export class RefusedDownload extends Error {
  constructor(
    message: string,
    /** Asking again soon would not help. */
    readonly isMissing: boolean,
  ) {
    super(message);
  }
}

export function isPublicAddress(address: string): boolean {
  return ipaddr.process(address).range() === 'unicast';
}

const onPrivateNetwork = (host: string): Error =>
  new Error(`${host} is on a private network, and PICTURE_HOSTS does not name it`);

/** The addresses that it checks are those that are connected to, so a name cannot answer differently in between. */
const lookUpPublic: net.LookupFunction = (host, options, done) =>
  dns.lookup(host, { ...options, all: true }, (error, found) => {
    if (error) return done(error, []);
    if (!found.every(({ address }) => isPublicAddress(address))) return done(onPrivateNetwork(host), []);
    return options.all ? done(null, found) : done(null, found[0].address, found[0].family);
  });

const toAnyHost = buildConnector({});
const toPublicHost = buildConnector({ lookup: lookUpPublic });
const agents = new WeakMap<string[], Agent>();

/** It checks each connection, so it checks each redirect too. */
function agentFor(privateHosts: string[]): Agent {
  const connect: buildConnector.connector = (target, done) => {
    const { hostname, port } = target;
    if (privateHosts.includes(hostname) || privateHosts.includes(`${hostname}:${port}`)) return toAnyHost(target, done);
    // An address is not looked up.
    if (net.isIP(hostname) && !isPublicAddress(hostname)) return done(onPrivateNetwork(hostname), null);
    return toPublicHost(target, done);
  };
  const agent = agents.get(privateHosts) ?? new Agent({ connect });
  agents.set(privateHosts, agent);
  return agent;
}

export async function* downloadFromOutside(
  url: string,
  { privateHosts, userAgent, bytes, timeMs }: Options,
): AsyncGenerator<Buffer> {
  const response = await fetch(url, {
    dispatcher: agentFor(privateHosts),
    headers: { 'user-agent': userAgent },
    signal: AbortSignal.timeout(timeMs),
  }).catch((error: Error) => Promise.reject(error.cause ?? error));
  if (!response.ok) {
    await response.body?.cancel();
    throw new RefusedDownload(`it answered ${response.status}`, response.status === 404 || response.status === 410);
  }
  let received = 0;
  for await (const chunk of response.body ?? []) {
    if ((received += chunk.length) > bytes) throw new RefusedDownload('it is too large', true);
    yield Buffer.from(chunk);
  }
}
