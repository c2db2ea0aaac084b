import { dotted } from '#src/utils/text/isolate';
import type { Translator } from '#src/utils/text/translator';
import type { Standing } from './memberViews';

/** A bad rating is never left out, and never hidden in a percentage. */
function ratingsText(t: Translator, { positive, negative }: Standing['ratings']): string {
  const good = t('member.goodRatings', { count: positive });
  if (negative === 0) return positive === 0 ? t('member.noRatings') : good;
  return positive === 0
    ? t('member.badRatings', { count: negative })
    : t('member.mixedRatings', { good, count: negative });
}

export function standingText(t: Translator, { deals, ratings }: Standing): string {
  if (deals + ratings.positive + ratings.negative === 0) return t('member.noRecord');
  return dotted(deals === 0 ? t('member.noDeals') : t('member.deals', { count: deals }), ratingsText(t, ratings));
}
