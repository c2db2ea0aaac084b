// Stand-ins for a browser's push service (RFC 8030, 8291 and 8292) and for FCM's HTTP v1 API with Google's OAuth.
import {
  createDecipheriv,
  createECDH,
  createPublicKey,
  generateKeyPairSync,
  hkdfSync,
  randomBytes,
  verify,
} from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { DAY } from '#src/utils/rules/core/time';
import { scratchFolder, writeInto } from './fixtures';

async function serving(answer: (request: http.IncomingMessage, body: Buffer) => [number, object?]) {
  const server = http.createServer(async (request, response) => {
    const [status, body] = answer(request, await buffer(request));
    response.writeHead(status, { location: '/elsewhere' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const host = `127.0.0.1:${server.address().port}`;
  return { host, url: `http://${host}`, close: () => void server.close().closeAllConnections() };
}

/** Null if the signature is not that key's. */
function claimsOf(jwt: string, key) {
  const [header, claims, signature] = jwt.split('.');
  const isSigned = verify(
    'sha256',
    Buffer.from(`${header}.${claims}`),
    { key, dsaEncoding: 'ieee-p1363' },
    Buffer.from(signature, 'base64url'),
  );
  return isSigned ? JSON.parse(Buffer.from(claims, 'base64url').toString()) : null;
}

function vapidKeyOf(point: string) {
  const [x, y] = [1, 33].map(start =>
    Buffer.from(point, 'base64url')
      .subarray(start, start + 32)
      .toString('base64url'),
  );
  return createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } });
}

/** As RFC 8291 says, and not with the sender's own library. */
function decrypt(body: Buffer, { pair, auth }) {
  const [salt, sender, sealed] = [body.subarray(0, 16), body.subarray(21, 86), body.subarray(86)];
  const derive = (key, ownSalt, info, length) => Buffer.from(hkdfSync('sha256', key, ownSalt, info, length));
  const secret = derive(
    pair.computeSecret(sender),
    auth,
    Buffer.concat([Buffer.from('WebPush: info\0'), pair.getPublicKey(), sender]),
    32,
  );
  const [key, nonce] = [
    derive(secret, salt, 'Content-Encoding: aes128gcm\0', 16),
    derive(secret, salt, 'Content-Encoding: nonce\0', 12),
  ];
  const decipher = createDecipheriv('aes-128-gcm', key, nonce).setAuthTag(sealed.subarray(-16));
  const padded = Buffer.concat([decipher.update(sealed.subarray(0, -16)), decipher.final()]);
  return JSON.parse(padded.subarray(0, padded.lastIndexOf(2)).toString());
}

export async function startPushService() {
  const browsers = new Map();
  const service = await serving(({ url, headers }, body) => {
    const browser = browsers.get(url);
    if (!browser) return [404];
    browser.tries++;
    const [, jwt, key] = /^vapid t=(\S+), k=(\S+)$/.exec(headers.authorization ?? '') ?? [];
    const claims = key === browser.serverKey && claimsOf(jwt, vapidKeyOf(key));
    if (claims?.aud !== service.url || !/^(mailto|https):/.test(claims.sub) || claims.exp * 1_000 > Date.now() + DAY)
      return [403];
    if (!headers.ttl || headers['content-encoding'] !== 'aes128gcm' || !/^[\w-]{0,32}$/.test(headers.topic ?? ''))
      return [400];
    if (body.length > 4_096) return [413];
    if (browser.failures.length > 0) return [browser.failures.shift()];
    browser.notices.push(decrypt(body, browser));
    return [201];
  });

  /** `failures` are the statuses that its next pushes get. */
  function subscribe(serverKey: string) {
    const [pair, auth, path] = [createECDH('prime256v1'), randomBytes(16), `/push/${browsers.size}`];
    const keys = { p256dh: pair.generateKeys('base64url'), auth: auth.toString('base64url') };
    const subscription = { endpoint: service.url + path, expirationTime: null, keys };
    const browser = { pair, auth, serverKey, subscription, notices: [], failures: [], tries: 0 };
    browsers.set(path, browser);
    return browser;
  }
  return { ...service, subscribe };
}

export async function startFcm() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const state = { messages: [], failures: [], grants: 0 };
  const service = await serving(({ url, headers }, body) => {
    if (url === '/token') {
      const form = new URLSearchParams(body.toString());
      const claims =
        form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
        claimsOf(form.get('assertion')!, publicKey);
      const isRight =
        claims?.aud === `${service.url}/token` &&
        claims.scope.endsWith('/firebase.messaging') &&
        claims.exp - claims.iat <= 3_600;
      return isRight
        ? [200, { access_token: `token-${++state.grants}`, expires_in: 3_599, token_type: 'Bearer' }]
        : [400, { error: 'invalid_grant' }];
    }
    if (url !== '/v1/projects/sample/messages:send') return [404];
    if (headers.authorization !== `Bearer token-${state.grants}`) return [401];
    const [status, errorCode] = state.failures.shift() ?? [];
    if (status) return [status, { error: { code: status, details: [{ errorCode }] } }];
    const { message } = JSON.parse(body.toString());
    if (!Object.values(message.data).every(value => typeof value === 'string') || !/^\d+s$/.test(message.android.ttl))
      return [400];
    state.messages.push(message);
    return [200, { name: 'projects/sample/messages/1' }];
  });
  const account = {
    type: 'service_account',
    project_id: 'sample',
    client_email: 'push@sample.example',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${service.url}/token`,
  };
  const folder = scratchFolder();
  const env = { FCM_URL: service.url, FCM_CREDENTIALS: writeInto(folder, 'account.json', JSON.stringify(account)) };
  return Object.assign(state, {
    env,
    close() {
      service.close();
      fs.rmSync(folder, { recursive: true });
    },
  });
}
