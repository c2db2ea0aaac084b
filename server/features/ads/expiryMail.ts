import { TITLE, titleIn } from '#server/features/catalogue/games';
import { mailJob } from '#server/infra/mail/mailJob';
import { findReader } from '#server/infra/mail/readers';
import { AD_LIFETIME_DAYS } from '#src/utils/rules/ad/adStates';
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
    const { email, t } = await findReader(context, sellerId);
    const expired = expiredAdsOf(context, sellerId).where('expiredAt', '>=', from).where('expiredAt', '<=', until);
    const named = await expired
      .innerJoin('games', 'games.id', 'ads.gameId')
      .select([...TITLE, 'platformId', isReserved.as('reserved')])
      .orderBy('expiredAt')
      .orderBy('ads.id')
      .limit(NAMED_ADS)
      .execute();
    if (!email || named.length === 0) return null;

    const total = named.length < NAMED_ADS ? named.length : await countAds(expired);
    const subject =
      total === 1 ? t('mail.expiry.subject', { title: titleIn(t, named[0]) }) : t('ad.expiredCount', { count: total });
    const lines = named.map(({ platformId, reserved, ...game }) =>
      t(reserved ? 'mail.expiry.reservedLine' : 'mail.expiry.line', {
        title: titleIn(t, game),
        platform: platformName(t, platformId),
      }),
    );
    if (total > named.length) lines.push(t('mail.andMore', { count: total - named.length }));
    const link = `${context.publicUrl()}${PAGE_PATHS.MyAds}?tab=paused`;
    const text = t('mail.expiry.text', { days: AD_LIFETIME_DAYS, ads: lines.join('\n'), link });
    return { recipient: email, subject, text };
  },
});
