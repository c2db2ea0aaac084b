import { mailJob } from '#server/infra/mail/mailJob';
import { count } from '#server/infra/text/terminal';
import { AD_LIFETIME_DAYS, expiredText } from '#src/utils/rules/ad/adStates';
import { PAGE_PATHS } from '#src/utils/rules/core/pagePaths';
import { DAY } from '#src/utils/rules/core/time';
import { platformName } from '#src/utils/rules/game/platforms';
import { isReserved } from './offerSql';
import { countAds, expiredAdsOf } from './store';

const NAMED_ADS = 20;

/** Tells a seller of the ads that expired in a span of time, and are still waiting to be renewed. */
export const expiryMail = mailJob<{ sellerId: number; from: number; until: number }>({
  name: 'expiry mail',
  // A backlog can give thousands at once, and no offer should wait behind them.
  lane: 'alerts',
  lifetime: 7 * DAY,
  async compose(context, { sellerId, from, until }) {
    const { email } = await context.db
      .selectFrom('users')
      .select('email')
      .where('id', '=', sellerId)
      .executeTakeFirstOrThrow();
    const expired = expiredAdsOf(context, sellerId).where('expiredAt', '>=', from).where('expiredAt', '<=', until);
    const named = await expired
      .innerJoin('games', 'games.id', 'ads.gameId')
      .select(['title', 'platformId', isReserved.as('reserved')])
      .orderBy('expiredAt')
      .orderBy('ads.id')
      .limit(NAMED_ADS)
      .execute();
    if (!email || named.length === 0) return null;

    const total = named.length < NAMED_ADS ? named.length : await countAds(expired);
    const subject = total === 1 ? `Your ad for ${named[0].title} has expired` : expiredText(total);
    const lines = named.map(
      ({ title, platformId, reserved }) =>
        `- ${title} (${platformName(platformId)})${reserved ? ', reserved: mark it sold once you have handed it over' : ''}`,
    );
    if (total > named.length) lines.push(`- and ${count(total - named.length)} more`);
    const text = [
      `An ad is paused after ${AD_LIFETIME_DAYS} days, and buyers no longer find it. Its offers and any deal stay as they are.`,
      lines.join('\n'),
      `Still for sale? Choose “Renew all” for another ${AD_LIFETIME_DAYS} days:\n${context.publicUrl()}${PAGE_PATHS.MyAds}?tab=paused`,
    ].join('\n\n');
    return { recipient: email, subject, text };
  },
});
