// A new table or column fails here until it is exported and erased, or this file says why it is not.
import { sql } from 'kysely';
import { addressHash } from '#server/features/members/person';
import { digest } from '#server/features/members/sessions';
import { mailboxHash } from '#server/features/reports/mailbox';
import { inTransaction } from '#server/infra/db/transaction';
import { busyMember, CONTACT, EMAIL, MARK } from '#server/testing/busyMember';
import { marketForEachTest } from '#server/testing/eachTest';
import { memberColumns } from '#server/testing/linkedColumns';
import { everythingStored } from '#server/testing/stored';
import { DAY, HOUR } from '#src/utils/rules/core/time';
import { OBJECTION_DAYS, SUSPENSION_KEPT_DAYS } from '#src/utils/rules/moderation/moderationTerms';

const market = marketForEachTest();

const NOT_ABOUT_MEMBERS = [
  'requestCounts',
  'facts',
  'places',
  'games',
  'gameNames',
  'pictures',

  'wishCounts',
  'searchKeys',
  'heldPhotos',
  'jobs',
];
/** Keyed hashes that last two hours at most, as the privacy text says. */
const SHORT_LIVED = ['recentActivity'];

/** They name no member, and are exported and kept with their offer. */
const PARTS_OF_OFFERS = ['offerItems', 'reservations'];

const OTHERS_RECORD = 'the other side’s record, without the member’s name or words';
const MAIL_TIMES = { withheld: 'only paces mail about messages, which are exported', kept: OTHERS_RECORD };

/** Each column's rows are `in` a section of the export or `withheld`, and go with the account unless they are `kept`. */
const TREATMENTS: Record<string, { in?: string; withheld?: string; kept?: string }> = {
  'users.email': { in: 'profile' },
  'users.contactEmail': { in: 'profile' },
  'users.addressHash': { in: 'profile', kept: 'deleting is no escape from a block or a suspension' },
  'addressChanges.userId': { in: 'addressChanges' },
  'addressChanges.address': { in: 'addressChanges' },
  'sessions.userId': { in: 'sessions' },
  'signInCodes.email': { in: 'signInCodes' },
  'signInRequests.email': { in: 'signInRequests' },
  'wrongCodes.emailHash': { in: 'wrongCodes' },
  'gameRequests.userId': { in: 'gameRequests' },
  'ads.sellerId': { in: 'ads', kept: OTHERS_RECORD },
  'expiryNotices.sellerId': { in: 'expiryNotices' },
  'photos.ownerId': { in: 'photos' },
  'offers.sellerId': { in: 'offers', kept: OTHERS_RECORD },
  'offers.buyerId': { in: 'offers', kept: OTHERS_RECORD },
  'parcels.recipientId': { in: 'parcels' },
  'ratings.raterId': { in: 'ratings', kept: OTHERS_RECORD },
  'ratings.ratedId': { in: 'ratings' },
  'conversations.sellerId': { in: 'conversations', kept: OTHERS_RECORD },
  'conversations.buyerId': { in: 'conversations', kept: OTHERS_RECORD },
  'messages.senderId': { in: 'messages', kept: 'for 30 days, so that they can be reported' },
  'messageNotices.readerId': MAIL_TIMES,
  'messageNotices.senderId': MAIL_TIMES,
  'activity.memberId': { in: 'activity' },
  'activity.otherId': { withheld: 'is what the other side has seen', kept: OTHERS_RECORD },
  'wishes.userId': { in: 'wishlist' },
  'searches.userId': { in: 'savedSearches' },
  'watches.userId': { in: 'watchedAds' },
  'alerts.userId': { in: 'alerts' },
  'blocks.blockerId': { in: 'blocks' },
  'blocks.blockedId': { withheld: 'would tell who blocked them', kept: 'for as long as the address’s hash' },
  'cases.memberId': { in: 'reportsAboutYou', kept: 'deleting does not remove evidence' },
  'reports.reporterId': { in: 'reportsByYou' },
  'reports.reporterEmail': { in: 'reportsByYou' },
  'reports.mailboxHash': { in: 'reportsByYou' },
  'moderationLog.memberId': { in: 'decisionsAboutYou', kept: 'the record of decisions' },
  'moderationLog.moderatorId': { in: 'decisionsByYou', kept: 'the record of decisions' },
};

/** The other columns of exported rows that the export does not have under their own names, by reason. */
const WITHHELD_COLUMNS = {
  secret: [
    'users.unsubscribeToken',
    'sessions.tokenHash',
    'signInCodes.seed',
    'addressChanges.seed',
    'signInRequests.id',
    'signInRequests.linkHashes',
    'signInRequests.networkHash',
    'wrongCodes.networkHash',
  ],
  derivedFromWhatIsExported: [
    'gameRequests.titleKey',
    'ads.photoIds',
    'ads.hiddenPhotoIds',
    'ads.hiddenFingerprint',
    'photos.contentHash',
    'cases.keptUntil',
    'wishes.isRepeat',
    'searches.reading',
    'activity.keptUntil',
    ...['isSellerDue', 'isBuyerDue', 'dueAt', 'isStalled', 'isMeetingReminded'].map(name => `offers.${name}`),
  ],
  bookkeeping: ['ads.revision', 'ads.idempotencyKey', 'messages.idempotencyKey', 'reports.isAnswered'],
  reachesTheDevice: ['sessions.pushAddress', 'sessions.pushKeys'],
  setOnlyAfterDeletion: ['users.suspensionKeptUntil', 'users.wordsKeptUntil'],
  aboutAnotherPerson: ['reports.evidence'],
  couldTellWhoReported: [
    ...['id', 'kind', 'subjectId', 'firstReportId', 'reportCount', 'openedAt'].map(name => `cases.${name}`),
    'moderationLog.reportId',
  ],
};

/** The words by which the privacy page tells of each table about members. */
const DECLARED_AS = {
  users: 'Your sign-in address',
  sessions: 'A session lasts',
  signInCodes: 'a sign-in code',
  signInRequests: 'Requests for codes',
  wrongCodes: 'wrong tries',
  addressChanges: 'A new address that you do not confirm',
  gameRequests: 'game titles that you ask for',
  ads: 'Your ads and photos',
  expiryNotices: 'An ad pauses after',
  photos: 'Your ads and photos',
  offers: 'Offers and messages',
  parcels: 'A postal address',
  ratings: 'the ratings that you give',
  conversations: 'Offers and messages',
  messages: 'Offers and messages',
  messageNotices: 'the dates of your conversations',
  activity: 'What has happened',
  wishes: 'Your wishlist, alerts and blocks',
  searches: 'saved searches',
  watches: 'watched ads',
  alerts: 'Your wishlist, alerts and blocks',
  blocks: 'Your wishlist, alerts and blocks',
  cases: 'Reports:',
  reports: 'Reports:',
  moderationLog: 'Moderators’ decisions',
  recentActivity: 'a keyed hash',
};

test('the privacy page tells of every table about members', async () => {
  const page = JSON.stringify(await market.visitor.get('/legal/privacy'));
  const tables = [...SHORT_LIVED, ...Object.keys(TREATMENTS).map(link => link.split('.')[0])];
  expect(tables.filter(table => !page.includes(DECLARED_AS[table] ?? 'nothing is declared'))).toEqual([]);
});

async function rowsOf(member, link: string): Promise<Record<string, unknown>[]> {
  const [table, column] = link.split('.');
  const hash = await inTransaction(market.context, context => addressHash(context, EMAIL));
  const values = column.endsWith('Id')
    ? [Number(member.user.id)]
    : [EMAIL, CONTACT, digest(EMAIL), mailboxHash(EMAIL), hash];
  const query = sql`select * from ${sql.table(table)} where ${sql.ref(column)} in (${sql.join(values)})`;
  return (await query.execute(market.context.db)).rows as never;
}

async function linksWithRows(member) {
  const links: string[] = [];
  for (const link of Object.keys(TREATMENTS)) if ((await rowsOf(member, link)).length > 0) links.push(link);
  return links;
}

test('every table, and every column that refers to a member, has a stated treatment', async () => {
  const { db } = market.context;
  // A real server drops it before it first listens.
  await db.schema.dropTable('unmovedPhotos').ifExists().execute();
  expect((await memberColumns(db)).sort()).toEqual(Object.keys(TREATMENTS).sort());
  const stated = new Set([
    ...NOT_ABOUT_MEMBERS,
    ...PARTS_OF_OFFERS,
    ...SHORT_LIVED,
    ...Object.keys(TREATMENTS).map(link => link.split('.')[0]),
  ]);
  expect((await db.introspection.getTables()).map(table => table.name).sort()).toEqual([...stated].sort());
});

test('a new foreign key to members is found, whatever it is called', async () => {
  const { db } = market.context;
  await db.schema
    .alterTable('games')
    .addColumn('champion', 'integer', column => column.references('users.id'))
    .execute();
  expect(await memberColumns(db)).toContain('games.champion');
});

test('the export has every row and column about the member, even while they are suspended', async () => {
  const zora = await busyMember(market);
  expect(await linksWithRows(zora)).toEqual(Object.keys(TREATMENTS));
  const exported = await zora.get('/me/export');
  const excused = [...Object.keys(TREATMENTS), ...Object.values(WITHHELD_COLUMNS).flat()];

  const missing: string[] = [];
  for (const [link, treatment] of Object.entries(TREATMENTS)) {
    if (treatment.withheld) continue;
    const [table] = link.split('.');
    const [rows, items] = [await rowsOf(zora, link), [exported[treatment.in!] ?? []].flat()];
    const hasIds = 'id' in rows[0] && !excused.includes(`${table}.id`);
    const isWhole = hasIds
      ? rows.every(row => items.some(item => item.id === String(row.id)))
      : items.length === rows.length;
    if (!isWhole) missing.push(`rows by ${link}`);
    for (const column of Object.keys(rows[0]))
      if (!excused.includes(`${table}.${column}`) && !items.some(item => column in item))
        missing.push(`${table}.${column}`);
  }
  expect(missing).toEqual([]);
});

test('the export has no secret, no other address, and no reporter, blocker or moderator', async () => {
  const zora = await busyMember(market);
  const text = JSON.stringify(await zora.get('/me/export'));
  expect(new Set(text.match(/[\w.]+@[\w.]+/g))).toEqual(new Set([EMAIL, CONTACT]));
  expect(text).not.toMatch(/Cleo|Morgan|moderatorId|reporterId|blockerId/);
  for (const secret of WITHHELD_COLUMNS.secret) {
    const [table, column] = secret.split('.');
    const [row] = await rowsOf(
      zora,
      Object.keys(TREATMENTS).find(link => link.startsWith(`${table}.`))!,
    );
    expect(text).not.toContain(row[column]);
  }
});

test('deletion leaves only what is stated, and in time none of the member’s words', async () => {
  const zora = await busyMember(market);
  await zora.ok('DELETE', '/me');
  expect(await linksWithRows(zora)).toEqual(Object.keys(TREATMENTS).filter(link => TREATMENTS[link].kept));
  const [account] = await rowsOf(zora, 'users.addressHash');
  expect(
    Object.keys(account)
      .filter(column => account[column])
      .sort(),
  ).toEqual([
    'addressHash',
    'createdAt',
    'deals',
    'id',
    'suspendedAt',
    'suspensionKeptUntil',
    'suspensionReason',
    'wordsKeptUntil',
  ]);
  const rows = JSON.parse(await everythingStored(market.context)).flat();
  const marked = rows.flatMap(row =>
    Object.keys(row).filter(column => String(row[column]).toLowerCase().includes(MARK)),
  );
  expect(new Set(marked)).toEqual(new Set(['evidence', 'note', 'text', 'message']));

  market.wait((Math.max(OBJECTION_DAYS, SUSPENSION_KEPT_DAYS) + 1) * DAY);
  await market.runJobs('chores');
  expect((await everythingStored(market.context)).toLowerCase()).not.toContain(MARK);
  market.wait(HOUR);
  await market.runJobs('chores');
  for (const link of ['users.addressHash', 'messages.senderId', 'blocks.blockedId'])
    expect(await rowsOf(zora, link)).toEqual([]);
});
