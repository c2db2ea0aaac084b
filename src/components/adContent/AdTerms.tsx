import type { ReactNode } from 'react';
import { MemberLink } from '#src/components/member/MemberLink';
import { Icon, type IconName } from '#src/components/ui/Icon';
import { Row, Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { offerRangeText, titleOn } from '#src/utils/format/ad';
import { longDate } from '#src/utils/format/time';
import { conditionsOn, HANDOVERS } from '#src/utils/rules/ad/adTerms';
import type { Ad } from '#src/utils/rules/ad/adViews';
import { dotted } from '#src/utils/rules/ad/adWording';
import { formatMoney } from '#src/utils/rules/core/money';
import { RADIUS, SPACE } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';

export type Terms = Pick<
  Ad,
  | 'platformId'
  | 'condition'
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

function linesOf(ad: Terms): Line[] {
  const { label, hint } = conditionsOn(ad.platformId)[ad.condition];
  const distance = typeof ad.distanceKm === 'number' && `${ad.distanceKm} km away`;
  const lines: (Line | false)[] = [
    { icon: 'disc', title: label, detail: hint },
    {
      icon: 'tag',
      title: ad.priceMode === 'fixed' ? 'Fixed price' : 'Open to offers',
      // The heading has the price, or the lowest offer where there is none.
      detail: ad.price === null ? undefined : offerRangeText({ price: null, minOffer: ad.minOffer }),
    },
    ad.exchangeMode !== 'off' && {
      icon: 'repeat',
      title: `Exchange for ${ad.exchangeGame ? titleOn(ad.exchangeGame.title, ad.exchangePlatformId) : 'any game'}`,
      detail: ad.topUpAmount ? `The ${ad.topUpPayer} adds ${formatMoney(ad.topUpAmount)}` : undefined,
    },
    ad.inPerson && { icon: 'map-pin', title: HANDOVERS.in_person, detail: ad.town },
    ad.codEnabled && {
      icon: 'truck',
      title: HANDOVERS.cod,
      detail: ad.deliveryCost ? `Delivery costs ${formatMoney(ad.deliveryCost)}` : 'Free delivery',
    },
    {
      icon: 'user',
      // A preview has no seller's id, and no way out of the wizard.
      title: <MemberLink id={ad.sellerId ?? null} name={ad.sellerName} standing={ad.sellerStanding} />,
      detail: dotted(ad.town, distance, `Posted ${longDate(ad.createdAt)}`),
    },
  ];
  return lines.filter(line => line !== false);
}

export function AdTerms({ ad }: { ad: Terms }): ReactNode {
  return (
    <Stack gap="l" style={useStyles().panel}>
      {linesOf(ad).map(({ icon, title, detail }) => (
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
