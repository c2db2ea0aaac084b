import type { Context } from '#server/context';
import { type Marketplace, type Member, signUp } from './client';

export async function signUpModerator(
  market: Marketplace & { context: Context },
  name: string = 'Mo',
): Promise<Member> {
  const member = await signUp(market, name);
  await market.context.db
    .updateTable('users')
    .set({ isModerator: 1 })
    .where('id', '=', Number(member.user.id))
    .execute();
  return member;
}
