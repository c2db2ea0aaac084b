import type { Member } from './client';

/** An ad that swaps for the named game, or for any. */
export async function listForSwap(seller: Member, title: string, wanted: string | null, changes: object = {}) {
  const terms = wanted
    ? { exchangeMode: 'specific', exchangeGameId: (await seller.game(wanted)).id }
    : { exchangeMode: 'any' };
  return seller.publish({ title, ...terms, ...changes });
}

export async function wishFor(member: Member, title: string, terms: object = {}) {
  return member.ok('POST', '/me/wishlist', { gameId: (await member.game(title)).id, ...terms });
}
