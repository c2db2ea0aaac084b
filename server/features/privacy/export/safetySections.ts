// Blocks, reports and decisions. None may tell who reported or blocked the member, or which moderator acted.
import { mailboxHash } from '#server/features/reports/mailbox';
import { idsOf } from '#server/infra/jobs/stages';
import { RESTRICTIONS } from '#src/utils/rules/moderation/moderationTerms';
import type { Section } from './section';
import { adTitle, nameOf } from './tradeSections';
import { walk } from './walk';

export const SAFETY_SECTIONS = {
  blocks({ db }, member) {
    const blocks = db
      .selectFrom('blocks')
      .select(['id', 'blockedId', nameOf('blocks.blockedId').as('name'), 'createdAt']);
    return walk(blocks.where('blockerId', '=', member.id), 'blocks.blockedId');
  },
  async *reportsByYou({ db }, member) {
    const reports = db
      .selectFrom('reports')
      .innerJoin('cases', 'cases.id', 'reports.caseId')
      .select(['reports.id', 'caseId', 'kind', 'subjectId', 'source', 'reason', 'note', 'createdAt'])
      .select(['followsId', 'visitorLanguage', 'status', 'decidedAt']);
    const signedOut = reports
      .where('mailboxHash', '=', mailboxHash(member.email))
      .where('reporterEmail', '=', member.email);
    for (const own of [reports.where('reporterId', '=', member.id), signedOut])
      for await (const first of walk(own, 'reports.caseId')) {
        yield first;
        yield* walk(reports.where('followsId', 'in', idsOf(first)), 'reports.id');
      }
  },
  /** That a conversation was reported, or when, would name its other party. */
  async *reportsAboutYou({ db }, member) {
    const cases = db
      .selectFrom('cases')
      .select(['id', 'kind', 'adId', 'title', 'status', 'decision', 'decidedAt'])
      .where('memberId', '=', member.id)
      .where('decidedAt', 'is not', null);
    for await (const rows of walk(cases, 'cases.decidedAt'))
      yield rows.map(({ kind, adId, title, status, decision, decidedAt }) => ({
        ...(kind === 'ad' && { adId, title }),
        status,
        decision,
        decidedAt,
      }));
  },
  async *decisionsAboutYou({ db }, member) {
    const entries = db
      .selectFrom('moderationLog')
      .select(['id', 'action', 'adId', adTitle('moderationLog.adId').as('title'), 'gameId', 'ratingId', 'reason', 'at'])
      .where('memberId', '=', member.id)
      // Those are among the reports above. Here, one could name the ad of a reported conversation.
      .where('action', '!=', 'dismiss');
    for await (const rows of walk(entries, 'moderationLog.id'))
      yield rows.map(entry => ({ ...entry, reason: RESTRICTIONS.includes(entry.action) ? entry.reason : null }));
  },
  decisionsByYou({ db }, member) {
    const entries = db
      .selectFrom('moderationLog')
      .select(['id', 'action', 'adId', 'gameId', 'title', 'ratingId', 'reason', 'at']);
    return walk(entries.where('moderatorId', '=', member.id), 'moderationLog.id');
  },
} satisfies Record<string, Section>;
