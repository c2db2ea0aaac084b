import type { Context } from '#server/context';
import { hasMailService } from '#server/settings';
import { OPENING_NEEDS, type OpeningNeed } from '#src/utils/rules/moderation/moderationViews';

/** A few more than the starter catalogue has. */
const STARTER_GAMES = 2_200;

/** What the operator has yet to set up. */
export async function missingForOpening({ db, settings }: Context): Promise<OpeningNeed[]> {
  const games = db.selectFrom('games').select('id').where('isProvisional', '=', 0).limit(1);
  const has: Record<OpeningNeed, unknown> = {
    address: settings.publicUrl,
    mail: hasMailService(settings),
    operator: Object.values(settings.operator).every(Boolean),
    moderator: await db
      .selectFrom('users')
      .select('id')
      .where('isModerator', '=', 1)
      .where('email', 'is not', null)
      .limit(1)
      .executeTakeFirst(),
    postcodes: await db.selectFrom('places').select('id').where('postcode', 'is not', null).limit(1).executeTakeFirst(),
    catalogue:
      (await games.offset(STARTER_GAMES).executeTakeFirst()) ??
      (await games.where('coverUrl', 'is not', null).executeTakeFirst()),
  };
  return OPENING_NEEDS.filter(need => !has[need]);
}
