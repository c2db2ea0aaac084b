import { AD_LIFETIME } from '#src/utils/rules/ad/adStates';
import { HOUR } from '#src/utils/rules/core/time';
import { changeAddress, signUp, type Member } from './client';
import { ADDRESS, agreeDeal, BY_POST, completeDeal, rate } from './deals';
import type { InMemoryMarketplace } from './inMemory';
import { ask, write } from './messages';
import { signUpModerator } from './moderators';
import { publishWithPhotos, uploadPhoto } from './trading';

/** In the member's name, addresses and all that they type. */
export const MARK = 'zora';
export const EMAIL = `${MARK}@example.com`;
export const CONTACT = `${MARK}.contact@example.com`;

async function decide(moderator: Member, adId: string, action: string) {
  const { items } = await moderator.get('/moderation/reports');
  const { id } = items.find(item => item.adId === adId);
  await moderator.ok('POST', `/moderation/reports/${id}/${action}`, { reason: 'Against the terms' });
}

/** A member who has done, and undergone, everything that leaves a row. */
export async function busyMember(market: InMemoryMarketplace) {
  const zora = await signUpModerator(market, 'Zora');
  const [ben, cleo, mo] = [
    await signUp(market, 'Ben'),
    await signUp(market, 'Cleo'),
    await signUpModerator(market, 'Morgan'),
  ];
  await zora.ok('PATCH', '/me', { emailAlerts: true });
  await changeAddress(market, zora, CONTACT, '/me/contact-email');

  // The second ad is about to expire too, so the notice of the first stays open.
  await zora.publish();
  market.wait(2 * HOUR);
  await zora.publish();
  market.wait(AD_LIFETIME - HOUR);
  await market.runJobs('chores');

  await zora.ok('POST', '/games/requests', { title: `${MARK} quest` });
  await zora.ok('POST', '/me/wishlist', { gameId: (await zora.adBody()).gameId, maxPrice: 30 });
  await zora.ok('POST', '/me/searches', { q: `${MARK} saga`, lat: 52.5, lng: 13.4, maxKm: 10 });
  const bens = await ben.publish();
  await zora.ok('PUT', `/me/watched/${bens.id}`);
  await market.runJobs('chores');
  await market.runJobs('alerts');
  await uploadPhoto(zora);
  const sale = await completeDeal(zora, ben, { description: `${MARK} sells`, edition: `${MARK} edition` });
  await rate(zora, sale, true, `${MARK} rates`);
  await rate(ben, sale, true, `Thanks, ${MARK}`);
  await agreeDeal(ben, zora);
  const posted = await zora.offer(await ben.publish({ ...BY_POST, price: 34 }), { handover: 'cod' });
  await ben.ok('POST', `/offers/${posted.id}/accept`);
  await zora.ok('PUT', `/offers/${posted.id}/address`, { ...ADDRESS, name: `${MARK} at home` });
  for (const member of [zora, ben]) await member.ok('POST', `/offers/${posted.id}/confirm`);
  await zora.offer(bens, { message: `${MARK} offers` });
  await write(ben, (await ask(zora, bens, `${MARK} asks`)).conversationId);

  const reported = await publishWithPhotos(zora, 1);
  await write(zora, (await ask(ben, reported)).conversationId, `${MARK} answers`);
  await cleo.ok('POST', '/reports', { adId: reported.id, reason: 'fake', note: 'Cleo’s note' });
  await decide(mo, reported.id, 'hide');
  const [first, second] = [await ben.publish({ price: 31 }), await ben.publish({ price: 32 })];
  await zora.ok('POST', '/reports', { adId: first.id, reason: 'fake', note: `${MARK} reports` });
  await market.visitor.ok('POST', '/reports', { adId: second.id, reason: 'other', email: EMAIL });
  for (const ad of [first, second]) await decide(mo, ad.id, 'dismiss');
  await zora.ok('POST', `/moderation/ads/${(await ben.publish({ price: 33 })).id}/hide`, { reason: 'Not a game' });
  await zora.ok('PUT', `/me/blocks/${ben.user.id}`);
  await cleo.publish();
  await cleo.ok('PUT', `/me/blocks/${zora.user.id}`);

  await zora.ok('POST', '/me/email', { email: CONTACT });
  await market.visitor.ok('POST', '/auth/code', { email: EMAIL });
  await market.takeMail('codes');
  await market.visitor.call('POST', '/auth/verify', { email: EMAIL, code: '000000' });
  // A moderator cannot be suspended.
  const role = market.context.db.updateTable('users').where('email', '=', EMAIL);
  await role.set({ isModerator: 0 }).execute();
  await mo.ok('POST', `/moderation/members/${zora.user.id}/suspend`, { reason: 'Repeated scams' });
  return zora;
}
