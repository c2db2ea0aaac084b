import { createECDH, ECDH, hash } from 'node:crypto';
import { generateRequestDetails, type PushSubscription } from 'web-push';
import type { Context } from '#server/context';
import { openSecret } from '#server/infra/db/facts';
import type { Db } from '#server/infra/db/schema';
import type { PushNotice } from '#src/utils/rules/member/pushInput';
import { failureOf, post, type PushOutcome } from './answer';

const BROWSERS =
  /^(fcm\.googleapis\.com|jmt17\.google\.com|updates\.push\.services\.mozilla\.com|.+\.notify\.windows\.com|.+\.push\.apple\.com)$/;

/** The address comes from a client, and must not have the server call anything else. */
export function isPushService(endpoint: string, furtherHosts: string[]): boolean {
  const { protocol, host, username, password } = new URL(endpoint);
  if (username || password) return false;
  return furtherHosts.includes(host) ? /^https?:$/.test(protocol) : protocol === 'https:' && BROWSERS.test(host);
}

/** The marketplace's own pair, by which push services know it (RFC 8292). */
export async function vapidKeys(db: Db): Promise<{ publicKey: string; privateKey: string }> {
  const privateKey = await openSecret(db, 'pushKey');
  const pair = createECDH('prime256v1');
  pair.setPrivateKey(privateKey, 'base64url');
  return { publicKey: pair.getPublicKey('base64url'), privateKey };
}

export async function sendWebPush(
  { db, settings, publicUrl }: Context,
  subscription: PushSubscription,
  notice: PushNotice,
  lifetime: number,
): Promise<PushOutcome> {
  if (!isPushService(subscription.endpoint, settings.pushHosts)) return 'gone';
  // A service wants a way to reach the sender, and takes only these two kinds.
  const subject = settings.operator.email
    ? `mailto:${settings.operator.email}`
    : publicUrl().replace(/^http:/, 'https:');
  const options = {
    vapidDetails: { subject, ...(await vapidKeys(db)) },
    TTL: lifetime / 1_000,
    urgency: 'high' as const,
    // Hashed, since the service can read it.
    topic: hash('sha256', subscription.keys.auth + notice.tag, 'base64url').slice(0, 32),
  };
  const { endpoint, headers, body } = generateRequestDetails(subscription, JSON.stringify(notice), options);
  const answer = await post(endpoint, headers, new Uint8Array(body));
  await answer.body?.cancel();
  if (answer.ok) return 'sent';
  if (answer.status === 404 || answer.status === 410) return 'gone';
  throw failureOf('A browser’s push service', answer.status);
}

/** Whether a browser's public key is a point of the curve, without which nothing can be encrypted for it. */
export function isUsableKey(p256dh: string): boolean {
  try {
    return Boolean(ECDH.convertKey(p256dh, 'prime256v1', 'base64url'));
  } catch {
    return false;
  }
}
