import type { Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { hasLink } from '#server/infra/text/contactDetails';
import { hasPhoneNumber } from '#server/infra/text/phoneNumbers';
import { LIMITS } from '#src/utils/rules/core/limits';
import { DAY } from '#src/utils/rules/core/time';
import { addReport } from './cases';
import { adSubject } from './subjects';

const SIGNS = { 'a link': hasLink, 'a phone number': hasPhoneNumber };

/** Reports a new member's ad that leads buyers away from the marketplace, once. The ad stays up meanwhile. */
export async function screenAd(context: Transaction, ad: Row<'ads'>): Promise<void> {
  const { db, now } = context;
  const game = await db
    .selectFrom(['users', 'games'])
    .select(['title', 'isProvisional'])
    .where('users.id', '=', ad.sellerId)
    .where('users.createdAt', '>', now() - LIMITS.newMemberDays * DAY)
    .where('games.id', '=', ad.gameId)
    .executeTakeFirst();
  if (!game) return;
  // A provisional game's title is a member's words too.
  const words = [ad.description, ad.edition ?? '', game.isProvisional ? game.title : ''];
  const found = Object.entries(SIGNS).flatMap(([sign, isIn]) => (words.some(isIn) ? [sign] : []));
  if (found.length === 0 || (await wasReportedAutomatically(context, ad.id))) return;
  await addReport(context, await adSubject(context, ad.id, ad.sellerId), {
    source: 'automatic',
    reason: 'other',
    note: `A new member’s ad holds ${found.join(' and ')}.`,
  });
}

async function wasReportedAutomatically({ db }: Transaction, adId: number): Promise<boolean> {
  const cases = db.selectFrom('cases').select('id').where('kind', '=', 'ad').where('subjectId', '=', adId);
  const reports = db.selectFrom('reports').select('id').where('caseId', 'in', cases);
  return Boolean(await reports.where('source', '=', 'automatic').executeTakeFirst());
}
