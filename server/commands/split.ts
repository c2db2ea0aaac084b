import { splitGame } from '#server/features/curation/splitGame';
import { inTransaction } from '#server/infra/db/transaction';
import { UserError } from '#server/infra/errors';
import { quoted } from '#server/infra/text/textFile';
import type { Settings } from '#server/settings';
import { platformNamed } from '#src/utils/rules/game/platformNames';
import { PLATFORM_IDS } from '#src/utils/rules/game/platforms';
import { gameSplit } from '#src/utils/rules/moderation/moderationInput';
import { changeCatalogue } from './changeCatalogue';
import { firstProblemIn } from './firstProblemIn';

export function split(settings: Settings, id: number, names: string[], releaseYear?: number): Promise<void> {
  const platforms = names
    .flatMap(name => name.split(',').filter(Boolean))
    .map(name => {
      const platformId = platformNamed(name);
      if (!platformId)
        throw new UserError(`${quoted(name)} is not a platform. The platforms are ${PLATFORM_IDS.join(', ')}`);
      return platformId;
    });
  const { data: input, error } = gameSplit.safeParse({ platforms, releaseYear });
  if (error) throw new UserError(firstProblemIn(error));
  return changeCatalogue(settings, true, async context => {
    const newId = await inTransaction(context, transaction =>
      splitGame(transaction, id, input, { moderatorId: null, reason: '' }),
    );
    return `Game ${id} is split. Game ${newId} now has ${platforms.join(', ')}`;
  });
}
