import type { Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { hasLink } from '#server/infra/text/contactDetails';
import { hasPhoneNumber } from '#server/infra/text/phoneNumbers';
import { LIMITS } from '#src/utils/rules/core/limits';
import { DAY } from '#src/utils/rules/core/time';
import type { Catalogue } from '#src/utils/text/keys';
import type { Translator } from '#src/utils/text/translator';
import { addReport, addToCase } from './cases';
import { copyEvidence } from './evidence';
import { adSubject } from './subjects';

const WORDS = ['description', 'edition', 'gameId'] as const;
const EVIDENCE = [...WORDS, 'platformId', 'condition', 'price', 'photoIds'] as const;
const MOST_VERSIONS = 10;

type Finding = keyof Catalogue['answer']['finding'];

/** A report's note as a moderator reads it. */
export function noteOf(t: Translator, { source, note }: Pick<Row<'reports'>, 'source' | 'note'>): string {
  return (source === 'automatic' || source === 'edit') && note ? t(`answer.finding.${note as Finding}`) : note;
}

function findingIn(words: string[]): Finding | null {
  const [link, phoneNumber] = [words.some(hasLink), words.some(hasPhoneNumber)];
  if (link) return phoneNumber ? 'linkAndPhoneNumber' : 'link';
  return phoneNumber ? 'phoneNumber' : null;
}

/**
 * Reports an ad that leads buyers away from the marketplace, if its seller is new or it has been reported before. The ad
 * stays up meanwhile. An edit of an ad whose case is open joins that case.
 */
export async function screenAd(context: Transaction, ad: Row<'ads'>, before: Row<'ads'> | null): Promise<void> {
  const { db, now } = context;
  const hasChanged = (columns: readonly (keyof Row<'ads'>)[]): boolean =>
    columns.some(name => ad[name] !== before?.[name]);
  if (!hasChanged(EVIDENCE)) return;
  const { title, isProvisional, createdAt, caseId, decidedAt } = await db
    .selectFrom('users')
    .innerJoin('games', join => join.on('games.id', '=', ad.gameId))
    .leftJoin('cases', join => join.on('kind', '=', 'ad').on('subjectId', '=', ad.id))
    .select(['games.title', 'isProvisional', 'users.createdAt', 'cases.id as caseId', 'decidedAt'])
    .where('users.id', '=', ad.sellerId)
    .orderBy('cases.id', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();
  if (!caseId && createdAt <= now() - LIMITS.newMemberDays * DAY) return;
  // A provisional game's title is a member's words too.
  const note = findingIn([ad.description, ad.edition ?? '', isProvisional ? title : '']);
  if (caseId && decidedAt === null) await addVersion(context, caseId, ad, note);
  else if (note && hasChanged(WORDS))
    await addReport(context, await adSubject(context, ad.id, ad.sellerId), {
      source: 'automatic',
      reason: 'other',
      note,
    });
}

/** Past the limit the newest version is replaced, so that a seller cannot bury the reports. */
async function addVersion(context: Transaction, caseId: number, ad: Row<'ads'>, note: Finding | null): Promise<void> {
  const { db } = context;
  const edits = db.selectFrom('reports').select('id').where('caseId', '=', caseId).where('source', '=', 'edit');
  await db
    .deleteFrom('reports')
    .where(
      'id',
      'in',
      edits
        .orderBy('id')
        .limit(1)
        .offset(MOST_VERSIONS - 1),
    )
    .execute();
  await addToCase(context, caseId, await copyEvidence(db, ad.sellerId, ad.id), {
    source: 'edit',
    reason: 'other',
    note: note ?? '',
  });
}
