import type { Standing } from '#src/utils/rules/member/memberViews';
import type { Translator } from '#src/utils/text/translator';
import type { Db } from '#server/infra/db/schema';

/** A deleted account has no name. */
export function shownName(t: Translator, displayName: string | null): string {
  return displayName || t('member.former');
}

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
