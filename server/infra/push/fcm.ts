import { sign } from 'jws';
import type { Context } from '#server/context';
import { FinalFailure } from '#server/infra/jobs/job';
import { MINUTE } from '#src/utils/rules/core/time';
import type { PushNotice } from '#src/utils/rules/member/pushInput';
import { failureOf, post, type PushOutcome } from './answer';
import type { FcmSettings } from './serviceAccount';

// Firebase Cloud Messaging's HTTP v1 API, with a service account's OAuth token.

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

const accessTokens = new WeakMap<FcmSettings, { token: string; expiresAt: number }>();

export async function accessToken(fcm: FcmSettings, now: number): Promise<string> {
  const known = accessTokens.get(fcm);
  if (known && known.expiresAt > now + MINUTE) return known.token;
  const { client_email: iss, private_key: privateKey, token_uri: aud } = fcm.account;
  const iat = Math.floor(now / 1_000);
  const assertion = sign({
    header: { alg: 'RS256', typ: 'JWT' },
    payload: { iss, scope: SCOPE, aud, iat, exp: iat + 3_600 },
    privateKey,
  });
  const answer = await post(
    aud,
    {},
    new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
  );
  // It lasts until the operator mends the credentials, and the push is worth sending then.
  if (!answer.ok) throw new Error(`Google refused FCM_CREDENTIALS with ${answer.status}`);
  const { access_token: token, expires_in: seconds } = (await answer.json()) as {
    access_token: string;
    expires_in: number;
  };
  accessTokens.set(fcm, { token, expiresAt: now + seconds * 1_000 });
  return token;
}

export async function sendFcm(
  { settings: { fcm }, now }: Context,
  token: string,
  { title, body, path, tag }: PushNotice,
  lifetime: number,
): Promise<PushOutcome> {
  if (!fcm) throw new FinalFailure('FCM_CREDENTIALS is no longer set');
  const message = {
    token,
    notification: { title, body },
    data: { path },
    android: { priority: 'high', ttl: `${lifetime / 1_000}s`, notification: { tag } },
    apns: {
      headers: { 'apns-collapse-id': tag, 'apns-expiration': String(Math.floor((now() + lifetime) / 1_000)) },
      payload: { aps: { sound: 'default' } },
    },
  };
  const headers = { authorization: `Bearer ${await accessToken(fcm, now())}`, 'content-type': 'application/json' };
  const answer = await post(
    `${fcm.url}/v1/projects/${fcm.account.project_id}/messages:send`,
    headers,
    JSON.stringify({ message }),
  );
  const text = await answer.text();
  if (answer.ok) return 'sent';
  // Any other 404 is a wrong project, and a 400 may only mean a bad payload.
  if (answer.status === 404 && text.includes('UNREGISTERED')) return 'gone';
  if (answer.status !== 401) throw failureOf('FCM', answer.status);
  accessTokens.delete(fcm);
  throw new Error('FCM answered 401');
}
