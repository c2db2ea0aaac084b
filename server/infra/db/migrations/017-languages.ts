import { sql, type Kysely } from 'kysely';

/** What 0.2.0 wrote into the jobs that end offers and tell of it. */
const ENDINGS = {
  'The game has been sold.': 'sold',
  'The game that was offered in exchange has been sold.': 'offeredSold',
  'The game was sold to someone else.': 'soldElsewhere',
  'The game that was offered in exchange was sold to someone else.': 'offeredSoldElsewhere',
  'The seller deleted the ad.': 'deleted',
  'The ad that was offered in exchange was deleted.': 'offeredDeleted',
  'The ad was taken down.': 'hidden',
  'The ad that was offered in exchange was taken down.': 'offeredHidden',
  'The seller changed the ad’s game, platform or condition.': 'changed',
  'The ad that was offered in exchange has another game, platform or condition now.': 'offeredChanged',
  'The marketplace has suspended their account. Send them no money and no game.': 'suspended',
  'They have deleted their account.': 'accountDeleted',
};

const FINDINGS = {
  'A new member’s ad holds a link.': 'link',
  'A new member’s ad holds a phone number.': 'phoneNumber',
  'A new member’s ad holds a link and a phone number.': 'linkAndPhoneNumber',
};

interface Tables {
  jobs: { name: string; payload: string };
  reports: { source: string; note: string };
}

/** Members get a language, and stored sentences become codes. */
export async function up(db: Kysely<Tables>): Promise<void> {
  await db.schema.alterTable('users').addColumn('language', 'text').execute();
  await db.schema
    .alterTable('users')
    .addColumn('isLanguageChosen', 'integer', column => column.notNull().defaultTo(0))
    .execute();
  await db.schema.alterTable('reports').addColumn('visitorLanguage', 'text').execute();

  for (const [sentence, code] of Object.entries(ENDINGS)) {
    await db
      .updateTable('jobs')
      .set({ payload: sql`replace(payload, ${`"reason":"${sentence}"`}, ${`"reason":"${code}"`})` })
      .where('name', 'in', ['offer mail', 'decline offers', 'withdraw offers'])
      .execute();
  }
  for (const [sentence, note] of Object.entries(FINDINGS))
    await db
      .updateTable('reports')
      .set({ note })
      .where('source', '=', 'automatic')
      .where('note', '=', sentence)
      .execute();
}
