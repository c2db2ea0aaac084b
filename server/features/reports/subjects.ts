// What can be reported: whatever the reporter can see, but for their own.
import type { Context } from '#server/context';
import { readAd } from '#server/features/ads/read';
import { hasPublicPage } from '#server/features/members/publicPage';
import type { Row } from '#server/infra/db/schema';
import { notFound, Refusal } from '#server/infra/errors';
import type { ReportKind } from '#src/utils/rules/moderation/moderationTerms';
import type { Evidence } from '#src/utils/rules/moderation/moderationViews';
import { copyEvidence, copyMessages } from './evidence';

export interface Subject extends Pick<Row<'cases'>, 'kind' | 'subjectId' | 'memberId' | 'adId'> {
  evidence: Evidence;
}

/** `reporterId` is 0 for a visitor. */
type Finder = (context: Context, id: number, reporterId: number) => Promise<Subject>;

export async function adSubject({ db }: Context, id: number, sellerId: number): Promise<Subject> {
  return { kind: 'ad', subjectId: id, memberId: sellerId, adId: id, evidence: await copyEvidence(db, sellerId, id) };
}

export const SUBJECT_FINDERS: Record<ReportKind, Finder> = {
  async ad(context, id, reporterId) {
    const sellerId = Number((await readAd(context, id, reporterId)).sellerId);
    if (sellerId === reporterId) throw new Refusal(403, 'refusal.reportOwnAd');
    return adSubject(context, id, sellerId);
  },

  async member({ db }, id, reporterId) {
    if (id === reporterId) throw new Refusal(403, 'refusal.reportSelf');
    const shown = db.selectFrom('users').select('id').where('displayName', 'is not', null).where(hasPublicPage(db, id));
    if (!(await shown.where('id', '=', id).executeTakeFirst())) throw notFound('member');
    return { kind: 'member', subjectId: id, memberId: id, adId: null, evidence: await copyEvidence(db, id, null) };
  },

  async conversation({ db }, id, reporterId) {
    const row = await db.selectFrom('conversations').selectAll().where('id', '=', id).executeTakeFirst();
    if (!row || ![row.sellerId, row.buyerId].includes(reporterId)) throw notFound('conversation');
    const isAboutSeller = reporterId === row.buyerId;
    const memberId = isAboutSeller ? row.sellerId : row.buyerId;
    const evidence = await copyEvidence(db, memberId, row.adId, await copyMessages(db, row, memberId));
    return { kind: 'conversation', subjectId: id, memberId, adId: isAboutSeller ? row.adId : null, evidence };
  },

  async rating({ db }, id, reporterId) {
    const shown = db.selectFrom('ratings').select(['raterId', 'positive', 'text']).where('isCounted', '=', 1);
    const row = await shown.where('id', '=', id).executeTakeFirst();
    if (!row) throw notFound('rating');
    if (row.raterId === reporterId) throw new Refusal(403, 'refusal.reportSelf');
    const rating = { positive: Boolean(row.positive), text: row.text };
    const evidence = { ...(await copyEvidence(db, row.raterId, null)), rating };
    return { kind: 'rating', subjectId: id, memberId: row.raterId, adId: null, evidence };
  },
};
