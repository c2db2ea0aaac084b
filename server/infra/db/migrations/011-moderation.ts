import { type Kysely, sql } from 'kysely';
import { link, required, serial, zero } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  const index = (name: string, on: string, columns: string[]) => db.schema.createIndex(name).on(on).columns(columns);
  const whereSet = (name: string, on: string, columns: string[], set: string = columns[0]) =>
    index(name, on, columns).where(sql.ref(set), 'is not', null);
  const [users, ads] = [db.schema.alterTable('users'), db.schema.alterTable('ads')];
  const steps = [
    // Members
    users.addColumn('isModerator', 'integer', zero),
    users.addColumn('suspendedAt', 'bigint'),
    users.addColumn('suspensionReason', 'text'),
    users.addColumn('suspendedEmailHash', 'text'),
    whereSet('usersBySuspendedEmail', 'users', ['suspendedEmailHash']),

    // Terms
    users.addColumn('termsVersion', 'text'),
    users.addColumn('termsAcceptedAt', 'bigint'),

    // The export reads a member's rows in an order that no change can disturb
    index('adsBySellerAndDate', 'ads', ['sellerId', 'createdAt', 'id']),
    index('photosByOwnerAndDate', 'photos', ['ownerId', 'createdAt', 'id']),
    index('conversationsBySellerAndAd', 'conversations', ['sellerId', 'adId', 'id']),
    index('conversationsByBuyerAndAd', 'conversations', ['buyerId', 'adId', 'id']),

    // Takedowns
    ads.addColumn('hiddenReason', 'text'),
    ads.addColumn('hiddenFrom', 'text'),
    ads.addColumn('hiddenExpiredAt', 'bigint'),
    ads.addColumn('hiddenPhotoIds', 'text'),
    ads.addColumn('hiddenFingerprint', 'text'),
    ads.addColumn('isHiddenWithSeller', 'integer', zero),
    whereSet('adsByHiddenFingerprint', 'ads', ['hiddenFingerprint', 'gameId']),
    whereSet('fingerprintsByAge', 'ads', ['hiddenAt'], 'hiddenFingerprint'),
    index('adsHiddenWithSeller', 'ads', ['sellerId', 'isHiddenWithSeller']).where(
      sql.ref('isHiddenWithSeller'),
      '=',
      1,
    ),
    index('adsBySellerAndGame', 'ads', ['sellerId', 'gameId', 'status']),
    db.schema.alterTable('photos').addColumn('isHidden', 'integer', zero),
    db.schema.alterTable('photos').addColumn('contentHash', 'text'),
    users.addColumn('suspensionKeptUntil', 'bigint'),
    whereSet('usersBySuspensionEnd', 'users', ['suspensionKeptUntil']),

    // Reports
    db.schema
      .createTable('cases')
      .addColumn('id', 'integer', serial)
      .addColumn('kind', 'text', required)
      .addColumn('subjectId', 'integer', required)
      .addColumn('memberId', 'integer', link('users'))
      .addColumn('adId', 'integer')
      .addColumn('title', 'text')
      .addColumn('firstReportId', 'integer')
      .addColumn('reportCount', 'integer', zero)
      .addColumn('status', 'text', required)
      .addColumn('decision', 'text')
      .addColumn('openedAt', 'bigint', required)
      .addColumn('decidedAt', 'bigint')
      .addColumn('keptUntil', 'bigint'),
    index('oneOpenCase', 'cases', ['kind', 'subjectId', 'memberId']).unique().where(sql.ref('decidedAt'), 'is', null),
    index('casesBySubject', 'cases', ['kind', 'subjectId']),
    index('casesByMember', 'cases', ['memberId', 'decidedAt']),
    index('casesByCount', 'cases', ['status', 'reportCount desc', 'id']),
    whereSet('casesByDecision', 'cases', ['status', 'decidedAt desc', 'id'], 'decidedAt'),
    whereSet('casesToErase', 'cases', ['keptUntil', 'id']),
    db.schema
      .createTable('reports')
      .addColumn('id', 'integer', serial)
      .addColumn('caseId', 'integer', link('cases'))
      .addColumn('reporterId', 'integer', column => column.references('users.id'))
      .addColumn('reporterEmail', 'text')
      .addColumn('mailboxHash', 'text')
      .addColumn('source', 'text', column => column.notNull().defaultTo('member'))
      .addColumn('isAnswered', 'integer', zero)
      .addColumn('reason', 'text', required)
      .addColumn('note', 'text', required)
      .addColumn('createdAt', 'bigint', required)
      .addColumn('evidence', 'text'),
    index('reportsByCase', 'reports', ['caseId', 'id']),
    index('reportsBySource', 'reports', ['caseId', 'source']),
    whereSet('oneReportPerMember', 'reports', ['reporterId', 'caseId']).unique(),
    whereSet('oneReportPerMailbox', 'reports', ['mailboxHash', 'caseId']).unique(),
    whereSet('mailedVisitors', 'reports', ['mailboxHash', 'createdAt'], 'reporterEmail'),
    db.schema
      .createTable('heldPhotos')
      .addColumn('photoId', 'text', required)
      .addColumn('caseId', 'integer', link('cases'))
      .addPrimaryKeyConstraint('oneHoldPerCase', ['photoId', 'caseId']),
    index('heldPhotosByCase', 'heldPhotos', ['caseId']),
    // The summary counts from these alone.
    whereSet('countedMembers', 'users', ['id', 'email'], 'email'),
    whereSet('countedAds', 'ads', ['id', 'expiresAt'], 'expiresAt'),
    whereSet('countedDeals', 'offers', ['id', 'completedAt'], 'completedAt'),
    index('retriedJobs', 'jobs', ['attempts', 'lane']).where(sql.ref('attempts'), '>', 1),

    // Blocks
    db.schema
      .createTable('blocks')
      .addColumn('id', 'integer', serial)
      .addColumn('blockerId', 'integer', link('users'))
      .addColumn('blockedId', 'integer', link('users'))
      .addColumn('createdAt', 'bigint', required),
    index('oneBlockPerPair', 'blocks', ['blockerId', 'blockedId']).unique(),
    index('blocksByBlocked', 'blocks', ['blockedId']),
    index('offersByPair', 'offers', ['sellerId', 'buyerId', 'id']),

    // Requested games
    db.schema.alterTable('games').addColumn('isRejected', 'integer', zero),
    index('requestsByTitle', 'gameRequests', ['titleKey']),

    // The log
    db.schema
      .createTable('moderationLog')
      .addColumn('id', 'integer', serial)
      .addColumn('moderatorId', 'integer', column => column.references('users.id'))
      .addColumn('action', 'text', required)
      .addColumn('memberId', 'integer', column => column.references('users.id'))
      .addColumn('adId', 'integer')
      .addColumn('gameId', 'integer')
      .addColumn('reportId', 'integer')
      .addColumn('reason', 'text', required)
      .addColumn('at', 'bigint', required),
    whereSet('logByMember', 'moderationLog', ['memberId', 'id']),
    whereSet('logByModerator', 'moderationLog', ['moderatorId', 'id']),
  ];
  for (const step of steps) await step.execute();
}
