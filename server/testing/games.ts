import type { Caller, Member } from './client';

const GAMES = 100;

/** Takes turns among the first games, since a member can have only so many active ads for one. */
export async function nthGame(caller: Caller, turn: number): Promise<{ gameId: string; platformId: string }> {
  const { id, platforms } = await caller.get(`/games/${1 + (turn % GAMES)}`);
  return { gameId: id, platformId: platforms[0] };
}

export async function adBodies(seller: Member, count: number): Promise<object[]> {
  const [body, bodies] = [await seller.adBody(), [] as object[]];
  while (bodies.length < count) bodies.push({ ...body, ...(await nthGame(seller, bodies.length)) });
  return bodies;
}
