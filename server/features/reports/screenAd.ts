import { LIMITS } from '#src/utils/rules/core/limits';
import { DAY } from '#src/utils/rules/core/time';
import type { Catalogue } from '#src/utils/text/keys';
import type { Translator } from '#src/utils/text/translator';
import type { Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { hasLink } from '#server/infra/text/contactDetails';
import { hasPhoneNumber } from '#server/infra/text/phoneNumbers';
import { addReport } from './cases';
import { adSubject } from './subjects';

type Finding = keyof Catalogue['answer']['finding'];

/** A report's note as a moderator reads it. */
export function noteOf(t: Translator, { source, note }: Pick<Row<'reports'>, 'source' | 'note'>): string {
  return source === 'automatic' && note ? t(`answer.finding.${note as Finding}`) : note;
}

function findingIn(words: string[]): Finding | null {
  const [link, phoneNumber] = [words.some(hasLink), words.some(hasPhoneNumber)];
  if (link) return phoneNumber ? 'linkAndPhoneNumber' : 'link';
  return phoneNumber ? 'phoneNumber' : null;
}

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
  const note = findingIn(words);
  if (!note || (await wasReportedAutomatically(context, ad.id))) return;
  await addReport(context, await adSubject(context, ad.id, ad.sellerId), {
    source: 'automatic',
    reason: 'other',
    note,
  });
}

async function wasReportedAutomatically({ db }: Transaction, adId: number): Promise<boolean> {
  const cases = db.selectFrom('cases').select('id').where('kind', '=', 'ad').where('subjectId', '=', adId);
  const reports = db.selectFrom('reports').select('id').where('caseId', 'in', cases);
  return Boolean(await reports.where('source', '=', 'automatic').executeTakeFirst());
}
