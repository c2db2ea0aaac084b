import type { ReactNode } from 'react';
import { MemberLink } from '#src/components/member/MemberLink';
import { Icon, type IconName } from '#src/components/ui/Icon';
import { Row, Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { offerRangeText } from '#src/utils/format/ad';
import { longDate } from '#src/utils/format/time';
import { useT } from '#src/utils/hooks/useT';
import type { Ad } from '#src/utils/rules/ad/adViews';
import { conditionOn, manualText } from '#src/utils/rules/ad/adWording';
import { REGION_NAMES } from '#src/utils/rules/ad/copyFacts';
import { isForAdults, ratingName } from '#src/utils/rules/game/ageRatings';
import { titleOn } from '#src/utils/rules/game/platforms';
import { dotted } from '#src/utils/text/isolate';
import type { Translator } from '#src/utils/text/translator';
import { RADIUS, SPACE } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';

export type Terms = Pick<
  Ad,
  | 'platformId'
  | 'condition'
  | 'region'
  | 'hasManual'
  | 'ageRating'
  | 'priceMode'
  | 'price'
  | 'minOffer'
  | 'exchangeMode'
  | 'exchangeGame'
  | 'exchangePlatformId'
  | 'topUpAmount'
  | 'topUpPayer'
  | 'inPerson'
  | 'codEnabled'
  | 'deliveryCost'
  | 'town'
  | 'sellerName'
  | 'createdAt'
> &
  Partial<Pick<Ad, 'distanceKm' | 'sellerId' | 'sellerStanding'>>;

interface Line {
  icon: IconName;
  title: ReactNode;
  detail?: string;
}

/** What a buyer wants to know first. */
function copyLines(t: Translator, ad: Terms): (Line | false)[] {
  const { label, hint } = conditionOn(t, ad.platformId, ad.condition);
  const distance = typeof ad.distanceKm === 'number' && t('ad.kmAway', { km: ad.distanceKm });
  return [
    {
      icon: 'disc',
      title: dotted(label, ad.region && REGION_NAMES[ad.region], manualText(t, ad.hasManual)),
      detail: hint,
    },
    {
      icon: 'user',
      // A preview has no seller's id, and no way out of the wizard.
      title: <MemberLink id={ad.sellerId ?? null} name={ad.sellerName} standing={ad.sellerStanding} />,
      detail: dotted(ad.town, distance, t('ad.posted', { date: longDate(t, ad.createdAt) })),
    },
    ad.ageRating !== null && {
      icon: 'shield',
      title: ratingName(ad.ageRating),
      detail: isForAdults(ad) ? t('ad.adultsOnly') : undefined,
    },
  ];
}

function dealLines(t: Translator, ad: Terms): (Line | false)[] {
  return [
    {
      icon: 'tag',
      title: t(`ad.priceMode.${ad.priceMode}`),
      // The heading has the price, or the lowest offer where there is none.
      detail: ad.price === null ? undefined : offerRangeText(t, { price: null, minOffer: ad.minOffer }),
    },
    ad.exchangeMode !== 'off' && {
      icon: 'repeat',
      title: ad.exchangeGame
        ? t('ad.exchangeFor', { game: titleOn(t, ad.exchangeGame.title, ad.exchangePlatformId) })
        : t('ad.exchangeForAny'),
      detail:
        ad.topUpAmount && ad.topUpPayer ? t(`ad.topUpBy.${ad.topUpPayer}`, { amount: ad.topUpAmount }) : undefined,
    },
    ad.inPerson && { icon: 'map-pin', title: t('method.in_person'), detail: ad.town },
    ad.codEnabled && {
      icon: 'truck',
      title: t('method.cod'),
      detail: ad.deliveryCost ? t('ad.deliveryCosts', { amount: ad.deliveryCost }) : t('ad.freeDelivery'),
    },
  ];
}

export function AdTerms({ ad, part }: { ad: Terms; part: 'copy' | 'deal' }): ReactNode {
  const t = useT();
  return (
    <Stack gap="l" style={useStyles().panel}>
      {(part === 'copy' ? copyLines : dealLines)(t, ad)
        .filter(line => line !== false)
        .map(({ icon, title, detail }) => (
          <Row key={icon} gap="l">
            <Icon name={icon} tone={icon === 'repeat' ? 'exchange' : 'muted'} />
            <Stack fill>
              {typeof title === 'string' ? <Text strong>{title}</Text> : title}
              {detail ? (
                <Text size="small" tone="muted">
                  {detail}
                </Text>
              ) : null}
            </Stack>
          </Row>
        ))}
    </Stack>
  );
}

const useStyles = themed(colors => ({
  panel: { padding: SPACE.l, borderRadius: RADIUS.sheet, backgroundColor: colors.surface },
}));
