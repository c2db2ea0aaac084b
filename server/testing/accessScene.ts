// Who may call each route, and a marketplace in which each has something to name.
import { savePhoto } from '#server/features/photos/store';
import { signUp } from './client';
import { jpeg } from './fixtures';
import type { InMemoryMarketplace } from './inMemory';
import { signUpModerator } from './moderators';

// The owner owns whatever the route names: the ad, or the side of the offer that may take the action.
export const ACCESS = [
  // route, visitor, another member, one whom the seller has blocked, a suspended one, a moderator, owner
  ['GET /health', 200, 200, 200, 200, 200, 200],
  ['GET /meta', 200, 200, 200, 200, 200, 200],
  ['GET /openapi.json', 200, 200, 200, 200, 200, 200],
  ['GET /robots.txt', 200, 200, 200, 200, 200, 200],
  ['GET /sitemap.xml', 200, 200, 200, 200, 200, 200],
  ['GET /legal/terms', 200, 200, 200, 200, 200, 200],
  ['GET /legal/privacy', 200, 200, 200, 200, 200, 200],
  ['GET /legal/imprint', 200, 200, 200, 200, 200, 200],
  ['GET /places', 200, 200, 200, 200, 200, 200],
  ['GET /places/:id', 200, 200, 200, 200, 200, 200],
  ['GET /games/search', 200, 200, 200, 200, 200, 200],
  ['GET /games/:id', 200, 200, 200, 200, 200, 200],
  ['GET /games/:id/market', 200, 200, 200, 200, 200, 200],
  ['GET /ads/search', 200, 200, 200, 200, 200, 200],
  ['GET /ads/:id', 200, 200, 200, 200, 200, 200],
  ['GET /members/:id', 200, 200, 200, 200, 200, 200],
  ['GET /members/:id/ads', 200, 200, 200, 200, 200, 200],
  ['GET /members/:id/ratings', 200, 200, 200, 200, 200, 200],
  ['GET /photos/:id', 200, 200, 200, 200, 200, 200],
  ['GET /photos/:id/thumbnail', 200, 200, 200, 200, 200, 200],
  ['GET /demo/art/:id/:picture', 200, 200, 200, 200, 200, 200],
  ['GET /demo/banner', 200, 200, 200, 200, 200, 200],
  ['POST /auth/code', 200, 200, 200, 200, 200, 200],
  ['POST /auth/verify', 422, 422, 422, 422, 422, 422],
  ['GET /auth/code/:id', 404, 404, 404, 404, 404, 404],
  ['POST /auth/link', 422, 422, 422, 422, 422, 422],
  ['POST /auth/signout', 401, 204, 204, 204, 204, 204],
  ['GET /me', 401, 200, 200, 200, 200, 200],
  ['PATCH /me', 401, 200, 200, 403, 200, 200],
  ['DELETE /me', 401, 204, 204, 204, 204, 204],
  ['GET /me/export', 401, 200, 200, 200, 200, 200],
  ['GET /me/export.zip', 401, 200, 200, 200, 200, 200],
  ['GET /me/sessions', 401, 200, 200, 200, 200, 200],
  ['DELETE /me/sessions', 401, 204, 204, 204, 204, 204],
  ['POST /me/email', 401, 200, 200, 403, 200, 200],
  ['POST /me/email/confirm', 401, 422, 422, 403, 422, 422],
  ['POST /me/contact-email', 401, 200, 200, 403, 200, 200],
  ['POST /me/contact-email/confirm', 401, 422, 422, 403, 422, 422],
  ['GET /me/blocks', 401, 200, 200, 200, 200, 200],
  ['PUT /me/blocks/:id', 401, 204, 204, 204, 204, 403],
  ['DELETE /me/blocks/:id', 401, 204, 204, 204, 204, 204],
  ['GET /me/ads', 401, 200, 200, 200, 200, 200],
  ['GET /me/ads/count', 401, 422, 422, 422, 422, 422],
  ['GET /me/ads/offerable', 401, 200, 200, 200, 200, 200],
  ['GET /me/ads/published', 401, 422, 422, 422, 422, 422],
  ['POST /me/ads/move', 401, 204, 204, 403, 204, 204],
  ['POST /me/ads/renew', 401, 204, 204, 403, 204, 204],
  ['GET /me/offers', 401, 200, 200, 200, 200, 200],
  ['GET /me/inbox', 401, 200, 200, 200, 200, 200],
  ['GET /me/negotiations', 401, 200, 200, 200, 200, 200],
  ['GET /me/events', 401, 200, 200, 200, 200, 200],
  ['GET /me/activity', 401, 200, 200, 200, 200, 200],
  ['POST /me/alerts/seen', 401, 204, 204, 204, 204, 204],
  ['POST /me/swaps/seen', 401, 204, 204, 204, 204, 204],
  ['PUT /me/push', 401, 422, 422, 422, 422, 422],
  ['DELETE /me/push', 401, 204, 204, 204, 204, 204],
  ['GET /offers/:id', 401, 404, 404, 404, 404, 200],
  ['POST /conversations/:id/seen', 401, 404, 404, 404, 404, 204],
  ['GET /me/conversations', 401, 200, 200, 200, 200, 200],
  ['PUT /ads/:id/conversation', 401, 200, 409, 403, 200, 403],
  ['POST /ads/:id/messages', 401, 201, 409, 403, 201, 403],
  ['PUT /offers/:id/conversation', 401, 404, 404, 403, 404, 200],
  ['GET /conversations/:id', 401, 404, 404, 404, 404, 200],
  ['GET /conversations/:id/messages', 401, 404, 404, 404, 404, 200],
  ['POST /conversations/:id/messages', 401, 404, 404, 403, 404, 201],
  ['GET /me/swaps', 401, 200, 200, 200, 200, 200],
  ['GET /me/wishlist', 401, 200, 200, 200, 200, 200],
  ['POST /me/wishlist', 401, 201, 201, 403, 201, 201],
  ['GET /me/wishlist/:id', 401, 404, 404, 404, 404, 200],
  ['PATCH /me/wishlist/:id', 401, 404, 404, 403, 404, 200],
  ['DELETE /me/wishlist/:id', 401, 404, 404, 403, 404, 204],
  ['GET /me/wishlist/:id/ads', 401, 404, 404, 404, 404, 200],
  ['GET /me/alerts', 401, 200, 200, 200, 200, 200],
  ['GET /unsubscribe/:token', 404, 404, 404, 404, 404, 404],
  ['POST /unsubscribe/:token', 404, 404, 404, 404, 404, 404],
  ['POST /games', 401, 201, 200, 403, 200, 200],
  ['POST /games/requests', 401, 201, 201, 403, 201, 201],
  ['POST /photos', 401, 201, 201, 403, 201, 201],
  ['POST /ads', 401, 201, 201, 403, 201, 201],
  ['PUT /ads/:id', 401, 403, 403, 403, 403, 200],
  ['DELETE /ads/:id', 401, 403, 403, 403, 403, 204],
  ['POST /ads/:id/pause', 401, 403, 403, 403, 403, 200],
  ['POST /ads/:id/resume', 401, 403, 403, 403, 403, 200],
  ['POST /ads/:id/sold', 401, 403, 403, 403, 403, 200],
  ['POST /ads/:id/offers', 401, 201, 409, 403, 201, 403],
  ['POST /offers/:id/rating', 401, 422, 422, 403, 422, 422],
  ['POST /offers/:id/accept', 401, 404, 404, 403, 404, 200],
  ['POST /offers/:id/counter', 401, 404, 404, 403, 404, 201],
  ['POST /offers/:id/decline', 401, 404, 404, 403, 404, 200],
  ['POST /offers/:id/withdraw', 401, 404, 404, 403, 404, 200],
  ['POST /reports', 201, 201, 201, 201, 201, 403],
  ['GET /moderation/summary', 401, 403, 403, 403, 200, 403],
  ['GET /moderation/log', 401, 403, 403, 403, 200, 403],
  ['GET /moderation/reports', 401, 403, 403, 403, 200, 403],
  ['GET /moderation/reports/:id', 401, 403, 403, 403, 200, 403],
  ['GET /moderation/reports/:id/reports', 401, 403, 403, 403, 200, 403],
  ['POST /moderation/reports/:id/hide', 401, 403, 403, 403, 200, 403],
  ['POST /moderation/reports/:id/suspend', 401, 403, 403, 403, 200, 403],
  ['POST /moderation/reports/:id/dismiss', 401, 403, 403, 403, 200, 403],
  ['POST /moderation/ads/:id/hide', 401, 403, 403, 403, 200, 403],
  ['POST /moderation/ads/:id/restore', 401, 403, 403, 403, 200, 403],
  ['POST /moderation/members/:id/suspend', 401, 403, 403, 403, 200, 403],
  ['POST /moderation/members/:id/reinstate', 401, 403, 403, 403, 200, 403],
  ['POST /moderation/ratings/:id/hide', 401, 403, 403, 403, 200, 403],
  ['POST /moderation/ratings/:id/restore', 401, 403, 403, 403, 200, 403],
  ['POST /moderation/games/:id/bar', 401, 403, 403, 403, 200, 403],
  ['POST /moderation/games/:id/unbar', 401, 403, 403, 403, 200, 403],
  ['GET /moderation/games', 401, 403, 403, 403, 200, 403],
  ['POST /moderation/games/confirm', 401, 403, 403, 403, 200, 403],
  ['POST /moderation/games/merge', 401, 403, 403, 403, 200, 403],
  ['POST /moderation/games/reject', 401, 403, 403, 403, 200, 403],
] as const;

export async function setScene(market: InMemoryMarketplace) {
  const [seller, buyer, other, blocked, suspended, moderator] = [
    await signUp(market, 'Seller'),
    await signUp(market, 'Buyer'),
    await signUp(market, 'Other'),
    await signUp(market, 'Blocked'),
    await signUp(market, 'Suspended'),
    await signUpModerator(market),
  ];
  const [photo, ad] = [
    // Stored directly, since starting a decoder would take longer than the rest of the scene.
    await savePhoto(market.context, Number(seller.user.id), { image: await jpeg(8, 8), thumbnail: await jpeg(8, 8) }),
    await seller.publish({ priceMode: 'offers' }),
  ];
  const offer = await buyer.offer(ad, { message: 'Private words' });
  await buyer.ok('POST', `/ads/${ad.id}/messages`, { text: 'Private words in a message' });
  await seller.ok('POST', '/me/wishlist', { gameId: '2' });
  await blocked.publish();
  await seller.ok('PUT', `/me/blocks/${blocked.user.id}`);
  await moderator.ok('POST', `/moderation/members/${suspended.user.id}/suspend`, { reason: 'Scams' });
  await buyer.ok('POST', '/reports', { adId: ad.id, reason: 'fake' });
  await buyer.ok('POST', '/games/requests', { title: 'A missing game' });
  const body = {
    ...ad,
    email: 'new@example.com',
    code: '000000',
    fromPlaceId: '1',
    title: 'A game',
    text: 'Some words',
    type: 'price',
    amount: 24,
    handover: 'in_person',
    adId: ad.id,
    reason: 'other',
    key: (await moderator.get('/moderation/games')).items[0].key,
    intoGameId: '1',
  };
  const ids: Record<string, string> = { photos: photo.id, ads: ad.id, offers: offer.id };
  const pathOf = (pattern: string): string =>
    pattern.replace(':picture', '1').replace(':id', ids[pattern.split('/')[1]] ?? '1');
  return { seller, buyer, other, blocked, suspended, moderator, ad, offer, body, pathOf };
}
