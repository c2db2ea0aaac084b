import type { Context } from '#server/context';
import { starterGames } from '#server/features/catalogue/starter/starterGames';
import { hasMailService } from '#server/settings';
import { OPENING_NEEDS, type OpeningNeed } from '#src/utils/rules/moderation/moderationViews';

/** Moderators add a few games to the starter catalogue, and an import adds more. */
const FEW_GAMES = 100;
let starterSize: number | undefined;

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
      (await games.offset((starterSize ??= starterGames().length) + FEW_GAMES).executeTakeFirst()) ??
      (await games.where('coverUrl', 'is not', null).executeTakeFirst()),
  };
  return OPENING_NEEDS.filter(need => !has[need]);
}
