import type { Db } from '#server/infra/db/schema';
import type { Standing } from '#src/utils/rules/member/memberViews';

export const FORMER_MEMBER = 'A former member';

export function toStanding(deals: number, positive: number, negative: number): Standing {
  return { deals, ratings: { positive, negative } };
}

export async function countDeal(db: Db, partyIds: number[]): Promise<void> {
  await db
    .updateTable('users')
    .set(user => ({ deals: user('deals', '+', 1) }))
    .where('id', 'in', partyIds)
    .execute();
}
